import { execFileSync } from 'node:child_process';
import { Agent } from 'node:https';
import path from 'node:path';
import { getBusinessDate } from '@tabelou/contract';
import { findPostgresProgram, startOwnPostgres } from '@tabelou/dev/database/own-postgres';
import { startFipeProvider } from '@tabelou/dev/fipe-provider/server';
import { devIdTokenVerifier } from '@tabelou/dev/stand-ins/id-token-verifier';
import { signInUser } from '@tabelou/dev/testing/api-client';
import { buildTestTable } from '@tabelou/dev/testing/fipe-tables';
import { sendApiRequest } from '@tabelou/dev/testing/https-request';
import { insertVehicles } from '@tabelou/dev/testing/insert-rows';
import {
  buildProductionServer,
  getLoopbackSettings,
  startProductionServer,
} from '@tabelou/dev/testing/production-server';
import { startSeaweedFs } from '@tabelou/dev/testing/seaweedfs';
import { createTemporaryDirectory } from '@tabelou/dev/testing/temporary-directory';
import { createTestApp } from '@tabelou/dev/testing/test-app';
import { createTestDatabase } from '@tabelou/dev/testing/test-database';
import { ensureDevCertificate } from '@tabelou/dev/tls/dev-certificate';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { createPhotoStorage } from '../adapters/photos/photo-storage';
import { enqueueJob } from '../core/job-queue';
import { createLogger } from '../core/logger';
import { INITIAL_PRICE, startMixedLoad } from './mixed-load';

// The tests are the steps of one scenario, under one continuous load.

const POLLING = { timeout: 120_000, interval: 200 };
const DAILY_ALERT_COUNT = 21;

buildProductionServer();
const directory = createTemporaryDirectory();
const certificate = await ensureDevCertificate(directory);
const { ca } = certificate;
const agent = new Agent({ keepAlive: true, timeout: 5000 });
let objectStore, postgres, fipeProvider, testApp, load;
const instances = [];

const queryRows = async (text, values = []) =>
  (await testApp.context.database.$client.query(text, values)).rows;
const sendGet = ({ url }, route, token = undefined) =>
  sendApiRequest(url + route, { ca, agent, token });

function getSettings(databaseUrl) {
  return {
    ...getLoopbackSettings(certificate, fipeProvider),
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'https://localhost',
  };
}

async function startInstance(index) {
  const { endpoint, bucket, accessKeyId, secretAccessKey } = objectStore.s3;
  instances[index] = await startProductionServer({
    ...getSettings(`${testApp.databaseUrl}&application_name=${index}`),
    S3_ENDPOINT: endpoint,
    S3_BUCKET: bucket,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
    S3_CA_FILE: certificate.caFile,
  });
}

/** Blocks every write for a user until the returned function is called. */
async function lockUser({ user }) {
  const client = await testApp.context.database.$client.connect();
  await client.query('begin');
  await client.query('select from users where id = $1 for update', [user.id]);
  return () => client.release(true);
}

function waitForBlockedInstance() {
  return vi.waitFor(async () => {
    const [{ index }] = await queryRows(`
      select blocked.application_name::int as index
      from pg_stat_activity blocked
      join pg_stat_activity blocker on blocker.pid = any(pg_blocking_pids(blocked.pid))
      where blocker.application_name = ''`);
    return index;
  }, POLLING);
}

/** Starts the daily job and holds it in mid-run, at a new dealer with one idle vehicle. */
async function startBlockedJob() {
  const dealer = await signInUser(testApp, { plan: 'monthly' });
  await insertVehicles(testApp.context, dealer.user.id, [{ acquiredAt: '2020-01-01' }]);
  const releaseLock = await lockUser(dealer);
  await enqueueJob(
    testApp.context.database,
    'generate-alerts',
    {},
    { queueName: 'generate-alerts' },
  );
  return { dealer, releaseLock, instanceIndex: await waitForBlockedInstance() };
}

async function expectJobAppliedOnce(dealer) {
  await expect
    .poll(
      () => queryRows(`select from graphile_worker.jobs where task_identifier = 'generate-alerts'`),
      POLLING,
    )
    .toEqual([]);
  const counts = await queryRows(`
    select user_id, count(*)::int from alerts
    group by user_id, (created_at at time zone 'America/Sao_Paulo')::date`);
  expect(counts).toContainEqual({ user_id: dealer.user.id, count: DAILY_ALERT_COUNT });
  expect(counts.length).toBeGreaterThan(1);
  expect(counts.filter(({ count }) => count > DAILY_ALERT_COUNT)).toEqual([]);
}

async function waitForLoad() {
  const { successCount } = load;
  await expect.poll(() => load.successCount, POLLING).toBeGreaterThan(successCount + 100);
}

beforeAll(async () => {
  objectStore = await startSeaweedFs(certificate);
  postgres = await startOwnPostgres(certificate);
  const table = buildTestTable(getBusinessDate(new Date()).slice(0, 7), [{}]);
  fipeProvider = await startFipeProvider({ port: 0, certificate, tables: [table] });
  vi.stubEnv(
    'DATABASE_URL',
    `${postgres.url}?sslmode=verify-full&sslrootcert=${certificate.caFile}`,
  );
  testApp = await createTestApp({
    idTokenVerifier: devIdTokenVerifier,
    logger: createLogger('silent'),
  });
  await Promise.all([0, 1].map(startInstance));
  await vi.waitUntil(async () => (await queryRows('select from fipe_tables')).length, POLLING);

  // More bargains than a day's 20 opportunity alerts, so a job applied twice would raise more.
  const bargains = Array(100).fill({ fipeCode: '001494-0', askingPriceCentavos: 8_000_000 });
  await insertVehicles(
    testApp.context,
    (await signInUser(testApp, { plan: 'annual' })).user.id,
    bargains,
  );
  const dealers = await Promise.all([1, 2, 3].map(() => signInUser(testApp, { plan: 'annual' })));
  load = startMixedLoad({ dealers, instances, ca });
}, 300_000);

afterAll(async () => {
  void load?.stop();
  await Promise.all(instances.map((instance) => instance.stop('SIGKILL')));
  await Promise.all([objectStore, postgres, fipeProvider].map((service) => service?.close()));
});

it("finishes a killed instance's job on the other instance", async () => {
  await waitForLoad();
  const { dealer, releaseLock, instanceIndex } = await startBlockedJob();
  await instances[instanceIndex].stop('SIGKILL');
  releaseLock();
  await waitForLoad();
  await expectJobAppliedOnce(dealer);
  await startInstance(instanceIndex);
});

it('answers 503 while PostgreSQL is down and then recovers, the interrupted job included', async () => {
  const { dealer, releaseLock } = await startBlockedJob();
  await postgres.stop();
  releaseLock();
  for (const instance of instances) {
    const routes = ['/health/live', '/health/ready', '/vehicles', '/me'];
    const responses = await Promise.all(
      routes.map((route) => sendGet(instance, route, dealer.token)),
    );
    expect(responses.map(({ status }) => status)).toEqual([200, 503, 503, 503]);
  }
  await postgres.start();
  await waitForLoad();
  await expectJobAppliedOnce(dealer);
  for (const instance of instances) expect((await sendGet(instance, '/vehicles')).status).toBe(200);
});

it.each([0, 1])('drains instance %d on SIGTERM while the other one runs jobs', async (index) => {
  const client = await signInUser(testApp);
  const releaseLock = await lockUser(client);
  const options = { ca, method: 'PATCH', token: client.token, payload: { displayName: 'Drained' } };
  const request = sendApiRequest(`${instances[index].url}/me`, options);
  await waitForBlockedInstance();
  const exitCode = instances[index].stop('SIGTERM');
  await expect.poll(instances[index].readLog, POLLING).toContain('Shutting down');
  releaseLock();
  expect(await request).toMatchObject({ status: 200, body: options.payload });
  expect(await exitCode).toBe(0);

  const job = await startBlockedJob();
  job.releaseLock();
  await expectJobAppliedOnce(job.dealer);
  await startInstance(index);
});

async function expectAcknowledgedWrites(instance) {
  for (const { id, dealer, priceChangeCount } of load.ads) {
    const { body: ad } = await sendGet(instance, `/vehicles/${id}`);
    expect(ad).toMatchObject({ askingPrice: INITIAL_PRICE + priceChangeCount, photos: [{}] });
    expect((await sendGet(instance, new URL(ad.photos[0].url).pathname)).status).toBe(200);
    expect(
      JSON.stringify((await sendGet(instance, '/favorites/ids', dealer.token)).body),
    ).toContain(id);
  }
  const { body: page } = await sendGet(instance, '/vehicles?q=argo&sort=price');
  expect(page.items[0].priceComparison.differencePercent).toBe(-20);
}

it('has applied every acknowledged write exactly once', async () => {
  await load.stop();
  expect(load.failures).toEqual([]);
  expect(load.retryCount).toBeGreaterThan(0);
  expect(load.ads.length).toBeGreaterThan(10);
  for (const instance of instances) await expectAcknowledgedWrites(instance);
});

it('serves the same ads, sessions and photos from a restored backup', async () => {
  const dumpFile = path.join(directory, 'tabelou.dump');
  execFileSync(findPostgresProgram('pg_dump'), [
    '--format=custom',
    `--file=${dumpFile}`,
    testApp.databaseUrl,
  ]);
  const bucket = createPhotoStorage({ s3: objectStore.s3 });
  const photoBackup = createPhotoStorage({ directory });
  for (const name of await objectStore.listFileNames())
    await photoBackup.writeFile(name, await bucket.readFile(name));

  const { url } = await createTestDatabase();
  execFileSync(findPostgresProgram('pg_restore'), [
    '--no-owner',
    '--exit-on-error',
    `--dbname=${url}`,
    dumpFile,
  ]);
  const restoredInstance = await startProductionServer({
    ...getSettings(url),
    PHOTO_DIRECTORY: directory,
  });
  onTestFinished(() => restoredInstance.stop());
  await expectAcknowledgedWrites(restoredInstance);
});
