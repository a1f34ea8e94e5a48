import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { createSecureContext, type SecureContextOptions, type Server } from 'node:tls';
import type { Logger } from 'pino';
import { CommandError } from './errors';
import { TLS_POLICY } from './tls-policy';

/** Polling also sees the symbolic-link swaps of certbot and Kubernetes, which `fs.watch` misses. */
const RELOAD_INTERVAL_MS = 2000;

export interface CertificateFiles {
  certFile: string;
  keyFile: string;
}

export interface ServerCertificate {
  tlsOptions: SecureContextOptions;
  expiresAt: Date;
}

/** Reads the PEM file of a setting; `parse` throws unless the text holds `contentName`. */
function readPemFile<Content>(
  settingName: string,
  file: string,
  contentName: string,
  parse: (pem: string) => Content,
): [string, Content] {
  try {
    const pem = readFileSync(file, 'utf8');
    return [pem, parse(pem)];
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new CommandError(
      `${settingName}: cannot read ${contentName} from ${file} (${code}). Set it to a readable PEM file.`,
    );
  }
}

export function readCertificateFile(settingName: string, file: string): [string, X509Certificate] {
  return readPemFile(settingName, file, 'a certificate', (pem) => new X509Certificate(pem));
}

/** `host` is a name or an IP address; an IPv6 address may have a URL's brackets. */
export function coversHost(certificate: X509Certificate, host: string): boolean {
  const address = host.replace(/^\[|\]$/g, '');
  return Boolean(isIP(address) ? certificate.checkIP(address) : certificate.checkHost(host));
}

/** Throws a `CommandError` unless the files hold a valid certificate for `publicHost` and its key. */
export function loadServerCertificate(
  { certFile, keyFile }: CertificateFiles,
  publicHost: string | null,
): ServerCertificate {
  const [cert, certificate] = readCertificateFile('TLS_CERT_FILE', certFile);
  const [key, privateKey] = readPemFile(
    'TLS_KEY_FILE',
    keyFile,
    'an unencrypted private key',
    createPrivateKey,
  );
  const validFrom = new Date(certificate.validFrom);
  const expiresAt = new Date(certificate.validTo);
  if (!certificate.checkPrivateKey(privateKey)) {
    throw new CommandError(
      `TLS_KEY_FILE: ${keyFile} does not match the certificate in ${certFile}. Use the key that it was issued for.`,
    );
  }
  if (expiresAt <= new Date()) {
    throw new CommandError(
      `TLS_CERT_FILE: the certificate in ${certFile} expired at ${expiresAt.toISOString()}. Renew it.`,
    );
  }
  if (validFrom > new Date()) {
    throw new CommandError(
      `TLS_CERT_FILE: the certificate in ${certFile} is not valid before ${validFrom.toISOString()}. Check the system clock.`,
    );
  }
  if (publicHost && !coversHost(certificate, publicHost)) {
    throw new CommandError(
      `TLS_CERT_FILE: the certificate in ${certFile} does not name ${publicHost}. Correct it or PUBLIC_URL, or set TRUSTED_PROXIES behind a load balancer.`,
    );
  }
  const tlsOptions = { ...TLS_POLICY, honorCipherOrder: true, cert, key };
  try {
    createSecureContext(tlsOptions);
  } catch (error) {
    throw new CommandError(
      `TLS_CERT_FILE: OpenSSL rejects the chain in ${certFile} (${(error as Error).message}). Replace it.`,
    );
  }
  return { tlsOptions, expiresAt };
}

/** Serves each valid renewal to new connections and leaves open ones alone. Returns a stop function. */
export function watchServerCertificate(
  server: Server,
  loadCertificate: () => ServerCertificate,
  initialCertificate: ServerCertificate,
  logger: Logger,
): () => void {
  let current = initialCertificate;
  let lastFailure: string | null = null;
  const timer = setInterval(() => {
    try {
      const renewal = loadCertificate();
      lastFailure = null;
      if (renewal.tlsOptions.cert === current.tlsOptions.cert) return;
      // `setSecureContext` resets every option that it is not given, the cipher list included.
      server.setSecureContext(renewal.tlsOptions);
      current = renewal;
      logger.info({ expiresAt: current.expiresAt }, 'Loaded the renewed TLS certificate');
    } catch (error) {
      const { message: reason } = error as Error;
      if (reason === lastFailure) return;
      lastFailure = reason;
      logger.error({ reason, expiresAt: current.expiresAt }, 'Kept the current TLS certificate');
    }
  }, RELOAD_INTERVAL_MS);
  return () => clearInterval(timer);
}
