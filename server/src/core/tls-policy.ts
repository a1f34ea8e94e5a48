import type { ConnectionOptions, SecureContextOptions } from 'node:tls';

/** Mozilla's Intermediate profile without its DHE suites: forward secrecy and AEAD only. */
export const TLS_POLICY = {
  minVersion: 'TLSv1.2',
  maxVersion: 'TLSv1.3',
  ciphers: [
    'TLS_AES_128_GCM_SHA256',
    'TLS_AES_256_GCM_SHA384',
    'TLS_CHACHA20_POLY1305_SHA256',
    'ECDHE-ECDSA-AES128-GCM-SHA256',
    'ECDHE-RSA-AES128-GCM-SHA256',
    'ECDHE-ECDSA-AES256-GCM-SHA384',
    'ECDHE-RSA-AES256-GCM-SHA384',
    'ECDHE-ECDSA-CHACHA20-POLY1305',
    'ECDHE-RSA-CHACHA20-POLY1305',
  ].join(':'),
} as const satisfies SecureContextOptions;

/** For every outbound connection. An explicit `rejectUnauthorized` outranks NODE_TLS_REJECT_UNAUTHORIZED. */
export const TLS_CLIENT_POLICY = {
  ...TLS_POLICY,
  rejectUnauthorized: true,
} as const satisfies ConnectionOptions;
