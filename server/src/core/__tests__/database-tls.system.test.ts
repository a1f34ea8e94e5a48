import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { startOwnPostgres } from '@tabelou/dev/database/own-postgres';
import { createTemporaryDirectory } from '@tabelou/dev/testing/temporary-directory';
import { createCertificateAuthority, issueCertificate } from '@tabelou/dev/tls/certificates';
import { afterAll, afterEach, expect, it, vi } from 'vitest';
import { connectDatabase } from '../database';
import { createLogger } from '../logger';

const directory = createTemporaryDirectory();
const authority = await createCertificateAuthority();
const caFile = path.join(directory, 'ca.pem');
const wrongCaFile = path.join(directory, 'wrong-ca.pem');
writeFileSync(caFile, authority.cert);
writeFileSync(wrongCaFile, (await createCertificateAuthority()).cert);
const postgres = await startOwnPostgres(
  await issueCertificate(authority, { hosts: ['127.0.0.1'] }),
);
const { url } = postgres;
afterAll(postgres.close);
afterEach(() => vi.unstubAllEnvs());

async function getTlsVersion(config) {
  const { $client: pool } = await connectDatabase(config, createLogger('silent'));
  const { rows } = await pool.query('select version from pg_stat_ssl where pid = pg_backend_pid()');
  await pool.end();
  return rows[0].version;
}

it('connects over TLS with the right CA, even when told not to', async () => {
  vi.stubEnv('PGSSLMODE', 'disable');
  expect(await getTlsVersion({ url: `${url}?sslmode=disable`, caFile })).toBe('TLSv1.3');
  expect(await getTlsVersion({ url: `${url}?sslrootcert=${caFile}` })).toBe('TLSv1.3');
});

it.each(['', 'sslmode=no-verify', 'ssl=no-verify', 'uselibpqcompat=true&sslmode=prefer'])(
  'refuses the wrong CA with the parameters %j and a permissive environment',
  async (query) => {
    vi.stubEnv('PGSSLMODE', 'no-verify').stubEnv('NODE_TLS_REJECT_UNAUTHORIZED', '0');
    await expect(getTlsVersion({ url: `${url}?${query}`, caFile: wrongCaFile })).rejects.toThrow(
      /unable to verify.*DATABASE_CA_FILE/,
    );
  },
);

it('refuses an unknown CA with sslmode=require', async () => {
  await expect(getTlsVersion({ url: `${url}?sslmode=require` })).rejects.toThrow(
    'unable to verify',
  );
});

it('refuses a certificate for another host with sslmode=verify-ca', async () => {
  const otherUrl = `${url.replace('127.0.0.1', 'localhost')}?uselibpqcompat=true&sslmode=verify-ca`;
  await expect(getTlsVersion({ url: otherUrl, caFile })).rejects.toThrow('does not match');
});

it('does not fall back to cleartext when the server has no TLS', async () => {
  await postgres.stop();
  await postgres.start({ ssl: 'off' });
  await expect(getTlsVersion({ url: `${url}?sslmode=prefer`, caFile })).rejects.toThrow(
    'does not support SSL',
  );
});
