import { isIPv4 } from 'node:net';
import os from 'node:os';
import type pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import { CommandError } from './errors';
import { readCertificateFile } from './server-certificate';
import { TLS_CLIENT_POLICY } from './tls-policy';

export interface DatabaseConfig {
  url: string;
  /** A PEM file of the authorities to trust instead of Node's root store. */
  caFile?: string;
  poolSize?: number;
}

export const DATABASE_URL_HINT =
  'set it to postgres://USER:PASSWORD@HOST/DATABASE, with the password percent-encoded';
const SSL_MODES_WITHOUT_REQUIRED_TLS = ['disable', 'allow', 'prefer'];

function isLocalHost(host: string): boolean {
  return (
    host.startsWith('/') ||
    host === 'localhost' ||
    host === '::1' ||
    (isIPv4(host) && host.startsWith('127.'))
  );
}

/** Returns `sslmode` apart from the rest, because the driver maps some modes to unverified TLS. */
function parseDatabaseUrl(url: string): { options: pg.ClientConfig; sslMode: string | null } {
  const [address, ...queryParts] = url.split('?');
  const parameters = new URLSearchParams(queryParts.join('?'));
  const sslMode = parameters.get('sslmode');
  parameters.delete('sslmode');
  // The driver would parse this option as a second URL that overrides `host` and `ssl`.
  parameters.delete('connectionString');
  try {
    return { options: parseIntoClientConfig(`${address}?${parameters}`), sslMode };
  } catch (error) {
    throw new CommandError(
      `DATABASE_URL is invalid (${(error as Error).message}): ${DATABASE_URL_HINT}.`,
    );
  }
}

/**
 * A remote database always gets `verify-full`. A local one gets it when a CA or TLS is requested,
 * and otherwise no TLS. No URL parameter or environment variable yields unverified TLS.
 */
export function buildConnectionOptions({ url, caFile }: DatabaseConfig): pg.ClientConfig {
  const { env } = process;
  const { options, sslMode } = parseDatabaseUrl(url);
  const host = options.host || env.PGHOST || 'localhost';
  // psql's default role. The driver's own default is $USER, which a service may not have.
  const user = options.user || env.PGUSER || os.userInfo().username;
  const isTlsRequested =
    Boolean(caFile || options.ssl) ||
    !SSL_MODES_WITHOUT_REQUIRED_TLS.includes(sslMode || env.PGSSLMODE || 'disable');
  if (isLocalHost(host) && !isTlsRequested) return { ...options, host, user, ssl: false };

  const { ca, cert, key } = typeof options.ssl === 'object' ? options.ssl : {};
  const [trustedCa] = caFile ? readCertificateFile('DATABASE_CA_FILE', caFile) : [ca];
  return { ...options, host, user, ssl: { ...TLS_CLIENT_POLICY, ca: trustedCa, cert, key } };
}
