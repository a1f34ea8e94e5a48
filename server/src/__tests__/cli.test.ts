import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { getBusinessDate } from '@tabelou/contract';
import { startFipeProvider } from '@tabelou/dev/fipe-provider/server';
import { buildTestTable } from '@tabelou/dev/testing/fipe-tables';
import { insertUser, insertVehicles } from '@tabelou/dev/testing/insert-rows';
import { getLoopbackSettings, runEntryPoint } from '@tabelou/dev/testing/production-server';
import { createTemporaryDirectory } from '@tabelou/dev/testing/temporary-directory';
import { createTestApp } from '@tabelou/dev/testing/test-app';
import { createTestDatabase } from '@tabelou/dev/testing/test-database';
import { ensureDevCertificate } from '@tabelou/dev/tls/dev-certificate';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { createProgram } from '../cli/program';
import { createHttpsClient } from '../core/https-client';

const month = getBusinessDate(new Date()).slice(0, 7);
const directory = createTemporaryDirectory();
const certificate = await ensureDevCertificate(directory);
const tables = [
  buildTestTable('2020-01', [{}]),
  buildTestTable(month, [{ valueCentavos: 9_000_000 }]),
];
const fipeProvider = await startFipeProvider({ port: 0, certificate, tables });
afterAll(fipeProvider.close);
const { app, context, databaseUrl, close } = await createTestApp();
afterAll(close);

const user = await insertUser(context);
const [ad] = await insertVehicles(context, user.id, [
  { fipeCode: '001494-0', acquiredAt: '2020-01-01' },
]);

/** Neither PUBLIC_URL nor photo storage is set: no command here uses them. */
const settings = { ...getLoopbackSettings(certificate, fipeProvider), DATABASE_URL: databaseUrl };

async function runProgram(args, overrides = {}) {
  let output;
  await createProgram({ ...settings, ...overrides }, (text) => (output = text)).parseAsync(args, {
    from: 'user',
  });
  return output;
}

const countAds = async (query = '') => (await app.inject(`/vehicles?${query}`)).json().items.length;

it('migrates an empty database for its status', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const status = await runProgram(['status'], { DATABASE_URL: database.url, TLS_CERT_FILE: '' });
  expect(status).toMatch(/^Current FIPE month: none\n[^]*TLS_CERT_FILE is not set$/);
});

it('reprices the ads before an import or a sync returns, and reports the result', async () => {
  const file = path.join(directory, 'table.csv');
  const url = fipeProvider.tableUrlTemplate.replace('{YYYY}', '2020').replace('{MM}', '01');
  writeFileSync(
    file,
    (
      await createHttpsClient({ ca: certificate.ca }).get(url, {
        timeoutMs: 30_000,
        maxBytes: 10_000,
      })
    ).body,
  );
  expect(await runProgram(['import-fipe-table', file])).toContain('2020-01 as the current table');
  expect(await countAds('belowFipeOnly=true')).toBe(1);

  // A process reads NODE_EXTRA_CA_CERTS only when it starts.
  expect(await runEntryPoint('src/cli.ts', ['run-job', 'sync-fipe-table'], settings)).toMatchObject(
    { exitCode: 0, stderr: '' },
  );
  expect(await countAds('belowFipeOnly=true')).toBe(0);

  const status = await runProgram(['status']);
  expect(status).toContain(`Current FIPE month: ${month}, 1 rows`);
  expect(status).toMatch(/Table provider: last success \d{4}-.*last failure never/);
  expect(status).toContain('Quota left: 500 of 500');
  expect(status).toContain('current badge: 1 of 1 (100%)');
  expect(status).toMatch(/TLS certificate: expires \d{4}-.* \(in 8\d days\)/);
});

it('grants a plan, raises its alerts and removes an ad', async () => {
  expect(await runProgram(['grant-plan', user.id, 'annual'])).toContain(
    'has the annual plan until',
  );
  expect(await runProgram(['run-job', 'generate-alerts'])).toContain('"idleCount":1');
  await runProgram(['remove-ad', ad.id]);
  expect(await countAds()).toBe(0);
});

it.each(['expire-plans', 'refresh-reference-values'])('runs the job %s', async (name) => {
  expect(await runProgram(['run-job', name])).toContain(`${name} completed: {`);
});

it.each([
  ['DATABASE_URL is missing', ['status'], { DATABASE_URL: '' }],
  ['missing.csv (ENOENT)', ['import-fipe-table', 'missing.csv']],
  ['No vehicle has id', ['remove-ad', user.id]],
])('fails with "%s"', async (message, args, overrides = {}) => {
  await expect(runProgram(args, overrides)).rejects.toThrow(message);
});

it("fails a sync when the provider's certificate is not trusted", async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  await expect(
    runProgram(['run-job', 'sync-fipe-table'], { DATABASE_URL: database.url }),
  ).rejects.toThrow('sync-fipe-table failed');
});

it.concurrent.for([
  ['Pass a UUID', ['remove-ad', '7']],
  ['No user has id', ['grant-plan', ad.id, 'monthly']],
])('exits with the one line "%s"', async ([message, args], { expect }) => {
  const { exitCode, stderr } = await runEntryPoint('src/cli.ts', args, settings);
  expect([exitCode, stderr.trim().split('\n')]).toEqual([1, [expect.stringContaining(message)]]);
});
