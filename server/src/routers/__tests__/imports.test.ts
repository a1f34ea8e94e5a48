import { FEATURED_STOCK, FULL_STOCK } from '@tabelou/dev/dealer-site/stock';
import { buildSampleTables } from '@tabelou/dev/sample-data/catalogue';
import { readBody, signInUser } from '@tabelou/dev/testing/api-client';
import { addDays, addHours } from 'date-fns';
import { eq } from 'drizzle-orm';
import { describe, expect, it, onTestFinished } from 'vitest';
import { cleanUpImportsJob } from '../../jobs/clean-up-imports';
import { fetchImportPhotosJob } from '../../jobs/fetch-import-photos';
import { runImportJob } from '../../jobs/run-import';
import { startJobRunner } from '../../jobs/runner';
import { importJobs } from '../../models/imports';
import { vehicles } from '../../models/vehicles';
import { createAllDrafts, createImportTestApp } from './import-test-app';

const POLL_OPTIONS = { timeout: 50_000, interval: 200 };
const testApp = await createImportTestApp(buildSampleTables(new Date()).at(-1));
const { context, siteUrl, importPath } = testApp;

function signInDealer() {
  return signInUser(testApp, { plan: 'monthly' });
}

function describeStock(stock) {
  return stock.map(({ version: { brand, fuel }, modelYear, km, colour, price }) => ({
    brand,
    fuel,
    modelYear,
    km,
    colour,
    askingPrice: price,
  }));
}

it('creates 5 drafts with photos and badges through the queue, and 0 the second time', async () => {
  const runner = await startJobRunner(context, [runImportJob, fetchImportPhotosJob]);
  onTestFinished(runner.stop);
  const dealer = await signInDealer();
  const response = await dealer.post('/imports', { url: siteUrl.replace('https:', 'http:') });
  expect(response.statusCode).toBe(202);
  const getJob = () => readBody(dealer.get(`/imports/${response.json().id}`));
  await expect
    .poll(getJob, POLL_OPTIONS)
    .toMatchObject({ state: 'done', foundCount: 5, readPageCount: 6 });

  expect(await createAllDrafts(dealer, await getJob())).toEqual({
    createdCount: 5,
    skippedCount: 0,
  });
  await expect
    .poll(getJob, POLL_OPTIONS)
    .toMatchObject({ pendingPhotoCount: 0, failedPhotoCount: 0 });
  const rows = await context.database
    .select()
    .from(vehicles)
    .where(eq(vehicles.ownerId, dealer.user.id))
    .orderBy(vehicles.createdAt);
  const drafts = await Promise.all(rows.map(({ id }) => readBody(dealer.get(`/vehicles/${id}`))));
  expect(drafts).toMatchObject(describeStock(FEATURED_STOCK));
  for (const draft of drafts) {
    expect(draft).toMatchObject({
      status: 'draft',
      photos: { length: 3 },
      priceComparison: { referenceValue: expect.any(Number) },
    });
  }

  const secondJob = await importPath(dealer, '/');
  expect(secondJob.items.map(({ isImported }) => isImported)).toEqual(Array(5).fill(true));
  expect(await createAllDrafts(dealer, secondJob)).toEqual({ createdCount: 0, skippedCount: 5 });
});

it('reads a paginated stock of 80, suggests each version and adds it once under concurrent requests', async () => {
  const dealer = await signInDealer();
  const job = await importPath(dealer, '/estoque-completo');
  expect(job).toMatchObject({ isPartial: false, items: describeStock(FULL_STOCK) });
  expect(job.items.map(({ suggestions }) => suggestions[0].fipeCode)).toEqual(
    FULL_STOCK.map(({ version }) => version.fipeCode),
  );

  const results = await Promise.all([1, 2, 3].map(() => createAllDrafts(dealer, job)));
  expect(results.map(({ createdCount }) => createdCount).sort()).toEqual([0, 0, 80]);
  expect(await readBody(dealer.get(`/imports/${job.id}`))).toMatchObject({
    pendingPhotoCount: 240,
  });
});

it("answers 402 to a free seller and 404 for another dealer's import", async () => {
  const { id } = await readBody((await signInDealer()).post('/imports', { url: siteUrl }));
  async function listStatusCodes(client) {
    const responses = await Promise.all([
      client.post('/imports', { url: siteUrl }),
      client.get(`/imports/${id}`),
      client.post(`/imports/${id}/drafts`, { items: [{ id }] }),
    ]);
    return responses.map(({ statusCode }) => statusCode);
  }
  expect(await listStatusCodes(await signInUser(testApp))).toEqual([402, 402, 402]);
  expect(await listStatusCodes(await signInDealer())).toEqual([202, 404, 404]);
});

it.each(['minha loja', 'ftp://loja.example', 'https://user:secret@loja.example'])(
  'refuses the address %j',
  async (url) => {
    const response = await (await signInDealer()).post('/imports', { url });
    expect([response.statusCode, response.json().fields]).toEqual([400, { url: 'invalid' }]);
  },
);

it('returns the same job to a repeated request and limits unfinished imports', async () => {
  const dealer = await signInDealer();
  const postPath = (path) => dealer.post('/imports', { url: siteUrl + path });
  const [first, repeated] = await Promise.all([postPath('/a'), postPath('/a'), postPath('/b')]);
  expect(repeated.json().id).toBe(first.json().id);
  expect((await postPath('/c')).json().code).toBe('limit_reached');
});

describe('an import that a restart left running', () => {
  async function createAbandonedImport() {
    const dealer = await signInDealer();
    const { id } = await readBody(dealer.post('/imports', { url: `${siteUrl}/veiculo/101` }));
    await context.database
      .update(importJobs)
      .set({ state: 'running' })
      .where(eq(importJobs.id, id));
    return { id, getJob: async () => (await dealer.get(`/imports/${id}`)).json() };
  }

  it('finishes when its job is delivered again', async () => {
    const { id, getJob } = await createAbandonedImport();
    await runImportJob.run(context, { id });
    expect(await getJob()).toMatchObject({
      state: 'done',
      items: describeStock(FEATURED_STOCK.slice(0, 1)),
    });
  });

  it('is interrupted when overdue and deleted after a week', async () => {
    const { id, getJob } = await createAbandonedImport();
    await cleanUpImportsJob.run({ ...context, getNow: () => addHours(new Date(), 1) }, {});
    await runImportJob.run(context, { id });
    expect(await getJob()).toMatchObject({ state: 'failed', error: 'interrupted' });

    await cleanUpImportsJob.run({ ...context, getNow: () => addDays(new Date(), 8) }, {});
    expect(await getJob()).toMatchObject({ code: 'not_found' });
  });
});
