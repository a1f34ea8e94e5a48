import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { readBody, signInUser } from '@tabelou/dev/testing/api-client';
import { buildTestTable } from '@tabelou/dev/testing/fipe-tables';
import { createTemporaryDirectory } from '@tabelou/dev/testing/temporary-directory';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { expect, it, onTestFinished } from 'vitest';
import { fetchImportPhotosJob } from '../../jobs/fetch-import-photos';
import { startJobRunner } from '../../jobs/runner';
import { vehicles } from '../../models/vehicles';
import { createAllDrafts, createImportTestApp } from './import-test-app';

const directory = createTemporaryDirectory();
const testApp = await createImportTestApp(buildTestTable('2025-01', [{}]), directory);
const { context, importPath } = testApp;

function publishFile(name, content) {
  writeFileSync(path.join(directory, name), content);
}

async function importFile(name, content) {
  publishFile(name, content);
  const dealer = await signInUser(testApp, { plan: 'monthly' });
  return { dealer, job: await importPath(dealer, `/${name}`) };
}

function buildFeed(fields) {
  return `<ADS><AD><ID>1</ID><TITLE>Fiat Argo Drive</TITLE><YEAR>2020</YEAR><PRICE>90000.00</PRICE>${fields}</AD></ADS>`;
}

async function getOnlyDraft(dealer) {
  const rows = await context.database
    .select()
    .from(vehicles)
    .where(eq(vehicles.ownerId, dealer.user.id));
  expect(rows).toHaveLength(1);
  return readBody(dealer.get(`/vehicles/${rows[0].id}`));
}

it("preselects a feed's FIPE code but stores only the one that the seller confirms", async () => {
  const { dealer, job } = await importFile('coded.xml', buildFeed('<FIPE>001494-0</FIPE>'));
  expect(job.items).toMatchObject([
    { fipeCode: '001494-0', suggestions: [{ fipeCode: '001494-0' }] },
  ]);
  const [{ id }] = job.items;
  const postItems = async (items) =>
    (await dealer.post(`/imports/${job.id}/drafts`, { items })).json();

  expect((await postItems([{ id }, { id: randomUUID() }])).fields).toEqual({
    'items.1.id': 'invalid',
  });
  expect((await postItems([{ id, fipeCode: '004001-0' }])).fields).toEqual({
    'items.0.fipeCode': 'invalid',
  });
  expect(await postItems([{ id }, { id }])).toEqual({ createdCount: 1, skippedCount: 1 });
  expect(await getOnlyDraft(dealer)).toMatchObject({
    brand: 'Fiat',
    version: 'Argo Drive',
    km: null,
    fipeCode: null,
    priceComparison: null,
  });
});

it('recognises a vehicle by its id when the URL changes, and by its URL without the id', async () => {
  const { dealer, job } = await importFile(
    'feed.xml',
    buildFeed('<URL>/argo/?utm_source=feed</URL>'),
  );
  await createAllDrafts(dealer, job);
  publishFile('feed.xml', buildFeed('<URL>/argo-renamed</URL>'));
  publishFile('list.html', '<p><a href="/argo">Argo 1.0 2020</a> R$ 88.000</p>');
  for (const pagePath of ['/feed.xml', '/list.html']) {
    expect((await importPath(dealer, pagePath)).items).toMatchObject([{ isImported: true }]);
  }
});

it("keeps the photos' order over batches and a storage failure, and reports the skipped ones", async () => {
  const widths = Array.from({ length: 15 }, (_, index) => 300 + index);
  for (const width of widths) {
    const image = sharp({ create: { width, height: 300, channels: 3, background: 'red' } });
    publishFile(`${width}.jpg`, await image.jpeg().toBuffer());
  }
  publishFile('text.jpg', 'Not an image');
  const links = [
    '/missing.jpg',
    '/text.jpg',
    'https://cdn.example/1.jpg',
    ...widths.map((width) => `/${width}.jpg`),
  ];
  const images = links.map((link) => `<IMAGE_URL>${link}</IMAGE_URL>`).join('');
  const { dealer, job } = await importFile('photos.xml', buildFeed(`<IMAGES>${images}</IMAGES>`));
  await createAllDrafts(dealer, job);

  const photoStorage = { writeFile: () => Promise.reject(new Error('The disk is full.')) };
  const logger = context.logger.child({}, { level: 'silent' });
  await expect(fetchImportPhotosJob.run({ ...context, photoStorage, logger }, job)).rejects.toThrow(
    'could not be stored',
  );

  onTestFinished((await startJobRunner(context, [fetchImportPhotosJob])).stop);
  await expect
    .poll(() => readBody(dealer.get(`/imports/${job.id}`)), { timeout: 50_000, interval: 200 })
    .toMatchObject({ pendingPhotoCount: 0, failedPhotoCount: 3 });
  expect((await getOnlyDraft(dealer)).photos.map(({ width }) => width)).toEqual(widths);
});

it.each([
  ['blocked-403.html', '<h1>Acesso negado</h1>', 'site_unreachable'],
  [
    'parts.html',
    '<div><img src="/1.jpg"><h2>Jogo de rodas</h2>R$ 4.500</div>',
    'no_vehicles_found',
  ],
])('fails on %s', async (name, markup, error) => {
  expect((await importFile(name, markup)).job).toMatchObject({
    state: 'failed',
    error,
    foundCount: 0,
    items: [],
  });
});
