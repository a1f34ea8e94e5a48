import { rm } from 'node:fs/promises';
import path from 'node:path';
import { addCalendarDays, getBusinessDate, normalizePhone } from '@tabelou/contract';
import { users } from '@tabelou/server/models/users';
import { vehicles } from '@tabelou/server/models/vehicles';
import { syncFipeTables } from '@tabelou/server/services/fipe/sync-tables';
import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { seedSampleData } from '../../sample-data/seed';
import { sendApiRequest } from '../../testing/https-request';
import { createDevEnvironment } from './dev-environment';

const { env, restartServer, close } = await createDevEnvironment();
afterAll(close);
let server;

// The marketplace under test is seeded after a first attempt that failed in its last inserts.
beforeAll(async () => {
  const { context, dealerSiteUrl } = await restartServer({
    DEV_SEED: 'none',
    DEV_FIPE_SOURCE: 'sample',
  });
  await syncFipeTables(context);
  await context.database.insert(users).values({ authId: 'dev:dealer', displayName: '' });
  await context.database.execute('alter table favorites add constraint failure check (false)');
  const databaseName = new URL(env.DATABASE_URL).pathname.slice(1);
  await expect(seedSampleData(context, { databaseName, dealerSiteUrl })).rejects.toThrow(
    'favorites',
  );
  await context.database.execute('alter table favorites drop constraint failure');
  server = await restartServer();
});

function sendRequest(url, options) {
  return sendApiRequest(new URL(url, server.apiUrl).href, {
    ca: server.certificate.ca,
    ...options,
  });
}

async function getBody(url, token) {
  const { status, body } = await sendRequest(url, { token });
  expect(status).toBe(200);
  return body;
}

async function signIn(idToken) {
  return (await sendRequest('/auth/google', { method: 'POST', payload: { idToken } })).body;
}

it('shows every vehicle type and badge state on the first page', async () => {
  const { items } = await getBody('/vehicles');
  expect(new Set(items.map((ad) => ad.type))).toEqual(new Set(['car', 'motorcycle', 'truck']));
  const expectedStates = [
    { priceLevel: 'below', isPriceOutlier: false },
    { priceLevel: 'near', differencePercent: 3 },
    { differencePercent: 0 },
    { priceLevel: 'above' },
    { isPriceOutlier: true },
    { isOutdated: true },
    { isZeroKmReference: true },
  ];
  expect(items.map((ad) => ad.priceComparison)).toEqual(
    expect.arrayContaining([
      null,
      ...expectedStates.map((state) => expect.objectContaining(state)),
    ]),
  );
});

it('gives an ad photos, a placeholder phone and 12 months of history', async () => {
  const ad = await getBody(
    `/vehicles/${(await getBody('/vehicles?q=corola xei 2020')).items[0].id}`,
  );
  expect(ad.referenceHistory).toHaveLength(12);
  expect(ad.priceComparison.referenceMonth).toBe(getBusinessDate(new Date()).slice(0, 7));
  expect(normalizePhone(ad.seller.contactPhone)).toMatch(/^\+55119000000\d\d$/);
  expect(ad.photos).toHaveLength(3);
  for (const { url, width, height } of ad.photos) {
    expect(await sharp(await getBody(url)).metadata()).toMatchObject({ width, height });
  }
});

it('gives the buyer favorites, one of them sold', async () => {
  const { items } = await getBody('/favorites', (await signIn('dev:buyer')).token);
  expect(items.map((favorite) => favorite.status).sort()).toEqual([
    'active',
    'active',
    'active',
    'sold',
  ]);
});

it('gives the dealer something to show on every screen', async () => {
  const { token } = await signIn('dev:dealer');
  const listAlertKinds = async () =>
    new Set((await getBody('/alerts', token)).items.map((alert) => alert.kind));
  await expect.poll(listAlertKinds, { timeout: 30_000 }).toEqual(new Set(['idle', 'opportunity']));
  expect(Math.min(...Object.values(await getBody('/dashboard', token)))).toBeGreaterThan(0);
  const report = await getBody(
    `/reports?from=${addCalendarDays(getBusinessDate(new Date()), -90)}`,
    token,
  );
  expect(new Set(report.weeklyProfit.map((week) => Math.sign(week.profit)))).toEqual(
    new Set([-1, 0, 1]),
  );
  expect(report.missingCostCount).toBe(1);
  const { items } = await getBody('/me/vehicles?status=active', token);
  expect(items.filter((ad) => ad.previousPriceLevel).length).toBeGreaterThanOrEqual(2);
});

it("keeps a deleted ad deleted and the other ads' photos intact", async () => {
  const { token, user } = await signIn('dev:seller');
  const { items, statusCounts } = await getBody('/me/vehicles?status=active', token);
  expect([user.plan, statusCounts]).toMatchObject(['free', { active: 2, draft: 1 }]);
  const vehicleCount = await server.context.database.$count(vehicles);
  const motorcycle = items.find((ad) => ad.type === 'motorcycle');
  await sendRequest(`/vehicles/${motorcycle.id}`, { method: 'DELETE', token });
  const thumbnailUrls = (await getBody('/vehicles?type=motorcycle')).items.map(
    (ad) => ad.thumbnailUrl,
  );
  const readThumbnails = () =>
    Promise.all(thumbnailUrls.map(async (url) => (await getBody(url)).length));
  const thumbnailSizes = await readThumbnails();

  // A fresh clone on the same database starts without the photo directory.
  await rm(path.join(env.DEV_STATE_DIRECTORY, 'photos'), { recursive: true });
  server = await restartServer();
  expect(await server.context.database.$count(vehicles)).toBe(vehicleCount - 1);
  expect(await readThumbnails()).toEqual(thumbnailSizes);
});
