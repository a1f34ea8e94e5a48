import fc from 'fast-check';
import pg from 'pg';
import { afterEach, expect, it, vi } from 'vitest';
import { buildConnectionOptions } from '../database-connection';

afterEach(() => vi.unstubAllEnvs());

/** What the driver makes of the options. Constructing a client opens no connection. */
function getDriverSettings(url) {
  return new pg.Client(buildConnectionOptions({ url }));
}

function expectVerifiedTls({ ssl }) {
  expect(ssl).toMatchObject({ rejectUnauthorized: true, minVersion: 'TLSv1.2' });
  expect(ssl.checkServerIdentity).toBeUndefined();
}

it('verifies a remote database under every URL parameter and PGSSLMODE', () => {
  const sslModes = ['', 'disable', 'allow', 'prefer', 'require', 'verify-ca', 'no-verify'];
  const parameters = fc.shuffledSubarray([
    ...sslModes.map((mode) => `sslmode=${mode}`),
    'ssl=0',
    'ssl=false',
    'ssl=no-verify',
    'uselibpqcompat=true',
    `connectionString=${encodeURIComponent('postgres://database.test/app?ssl=0')}`,
  ]);
  fc.assert(
    fc.property(parameters, fc.constantFrom(...sslModes), (query, environmentMode) => {
      vi.stubEnv('PGSSLMODE', environmentMode);
      expectVerifiedTls(getDriverSettings(`postgres://app@database.test/app?${query.join('&')}`));
    }),
  );
});

it.each([
  'postgres://localhost/app?host=database.test',
  'postgres://127.0.0.1.database.test/app',
  'postgres://localhost.database.test/app',
  'postgres:///app',
])('treats %s as remote when PGHOST is', (url) => {
  vi.stubEnv('PGHOST', 'database.test');
  expectVerifiedTls(getDriverSettings(url));
});

it.each([
  'postgres://localhost/app',
  'postgres://127.0.0.1/app?sslmode=prefer',
  'postgres://[::1]:5433/app',
  'postgres://app@/app?host=/run/postgresql',
  'postgres://%2Frun%2Fpostgresql/app',
])('needs no TLS for %s', (url) => {
  vi.stubEnv('PGSSLMODE', '');
  expect(getDriverSettings(url).ssl).toBe(false);
});

it.each(['require', 'no-verify'])('verifies a local database with sslmode=%s', (mode) => {
  expectVerifiedTls(getDriverSettings(`postgres://localhost/app?sslmode=${mode}`));
});

it('names a malformed URL without quoting its password', () => {
  expect(() => getDriverSettings('postgres://app:secret#1@localhost/app')).toThrow(
    /^DATABASE_URL is invalid(?!.*secret)/,
  );
});
