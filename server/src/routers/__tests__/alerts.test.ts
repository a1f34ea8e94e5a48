import { randomUUID } from 'node:crypto';
import { buildFipeCode } from '@tabelou/contract';
import { devIdTokenVerifier } from '@tabelou/dev/stand-ins/id-token-verifier';
import { createFakePushSender } from '@tabelou/dev/stand-ins/push-sender';
import { readBody, signInUser } from '@tabelou/dev/testing/api-client';
import { importTestTable } from '@tabelou/dev/testing/fipe-tables';
import { insertVehicles } from '@tabelou/dev/testing/insert-rows';
import { createTestApp } from '@tabelou/dev/testing/test-app';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { connectDatabase } from '../../core/database';
import { generateAlertsJob } from '../../jobs/generate-alerts';
import { users } from '../../models/users';

const ARGO = { fipeCode: '001494-0' };
const HONDA_FIT = { fipeCode: buildFipeCode('014001'), brand: 'Honda', model: 'Fit' };
const HONDA_BIZ = {
  fipeCode: buildFipeCode('811001'),
  type: 'motorcycle',
  brand: 'Honda',
  model: 'Biz',
};
const CITY_IDS = { guarulhos: 3518800, campinas: 3509502, manaus: 1302603 };
const DEFAULT_SETTINGS = { idleDays: 60, opportunityPct: 10, pushEnabled: true };
const FIRST_RUN_TIME = new Date('2026-10-20T09:00:00Z');
const IDLE_VEHICLE = { acquiredAt: '2026-08-20' };
const DEAL = { ...ARGO, askingPriceCentavos: 8_500_000 };

let now = FIRST_RUN_TIME;
let dealer, seller;
const pushSender = createFakePushSender();
const testApp = await createTestApp({
  idTokenVerifier: devIdTokenVerifier,
  pushSender,
  getNow: () => now,
});
const { context } = testApp;
afterAll(testApp.close);

// Every value is R$ 100,000.
await importTestTable(context, '2026-10', [
  ARGO,
  { fipeCode: HONDA_FIT.fipeCode, brandName: 'Honda', versionName: 'Fit EX' },
  { fipeCode: HONDA_BIZ.fipeCode, type: 'motorcycle', brandName: 'HONDA', versionName: 'BIZ 125' },
]);

beforeEach(async () => {
  now = FIRST_RUN_TIME;
  pushSender.sentMessages.length = 0;
  await context.database.delete(users);
  seller = await signInUser(testApp);
  dealer = await signInUser(testApp, { plan: 'annual' });
  await dealer.put('/me/push-token', { pushToken: 'device-1' });
});

function addAds(owner, ...fieldSets) {
  return insertVehicles(
    context,
    owner.user.id,
    fieldSets.map((fields) => ({ createdAt: now, ...fields })),
  );
}

function runJob(overrides = {}) {
  return generateAlertsJob.run({ ...context, ...overrides });
}

/** Reads every page, and checks that the dashboard counts the same alerts. */
async function listAlerts() {
  const items = [];
  for (let query = ''; query !== null;) {
    const page = await readBody(dealer.get(`/alerts${query}`));
    items.push(...page.items);
    query = page.nextCursor && `?cursor=${page.nextCursor}`;
  }
  expect((await readBody(dealer.get('/dashboard'))).openAlertCount).toBe(items.length);
  return items;
}

async function listAlertedIds() {
  return (await listAlerts()).map((alert) => alert.vehicleId);
}

describe('the daily job', () => {
  it('raises an idle alert once a vehicle reaches the idle limit', async () => {
    const [vehicleAt61Days, vehicleAt60Days] = await addAds(
      dealer,
      { ...IDLE_VEHICLE, purchaseCostCentavos: 7_000_000, extraCostsCentavos: 150_050 },
      { createdAt: new Date('2026-08-22T02:59:59Z') },
      { createdAt: new Date('2026-08-22T03:00:00Z') },
      { ...IDLE_VEHICLE, status: 'draft' },
    );
    await addAds(seller, IDLE_VEHICLE);
    expect(await runJob()).toMatchObject({ dealerCount: 1, idleCount: 2 });
    expect(await listAlerts()).toMatchObject([
      {
        vehicleId: vehicleAt61Days.id,
        kind: 'idle',
        message: 'Fiat Argo 2020 está há 61 dias no estoque.',
      },
      { vehicleId: vehicleAt60Days.id, state: 'open', daysInStock: 60 },
    ]);
    expect((await readBody(dealer.get('/dashboard'))).idleCapital).toBe(71_500.5);
  });

  it("raises opportunities for other sellers' ads of a stocked type and brand", async () => {
    const { askingPriceCentavos } = DEAL;
    await addAds(dealer, { ...HONDA_FIT, askingPriceCentavos }, { ...ARGO, status: 'archived' });
    const [atThreshold, outlier] = await addAds(
      seller,
      {
        ...HONDA_FIT,
        askingPriceCentavos: 9_050_000,
        plate: 'ABC1D23',
        purchaseCostCentavos: 7_654_300,
        ...IDLE_VEHICLE,
      },
      { ...HONDA_FIT, askingPriceCentavos: 6_000_000 },
      { ...HONDA_FIT, askingPriceCentavos: 9_050_100 },
      { ...HONDA_FIT, askingPriceCentavos, fipeCode: null },
      { ...HONDA_BIZ, askingPriceCentavos },
      DEAL,
    );
    await runJob();
    const alerts = await listAlerts();
    expect(alerts).toMatchObject([
      {
        vehicleId: atThreshold.id,
        daysInStock: null,
        message: 'Honda Fit 2020 em São Paulo/SP está 10% abaixo da FIPE.',
      },
      {
        vehicleId: outlier.id,
        kind: 'opportunity',
        message: expect.stringContaining('confirme o valor'),
      },
    ]);
    expect(JSON.stringify(alerts)).not.toMatch(/ABC1D23|:76543|cost/i);
  });

  it('matches a brand that the dealer typed in another spelling', async () => {
    await addAds(dealer, { brand: 'FIAT' });
    const [deal] = await addAds(seller, DEAL);
    await runJob();
    expect(await listAlertedIds()).toEqual([deal.id]);
  });

  it('raises 20 opportunities per São Paulo day, nearest first, in one push', async () => {
    await addAds(dealer, ARGO);
    const buildDeals = (count, cityId) => Array(count).fill({ ...DEAL, cityId });
    await addAds(seller, ...buildDeals(30, CITY_IDS.manaus), ...buildDeals(15, CITY_IDS.campinas));
    const [nearestDeal] = await addAds(seller, ...buildDeals(10, CITY_IDS.guarulhos));
    await runJob();
    expect((await listAlerts()).map((alert) => alert.ad.city)).toEqual([
      ...Array(10).fill('Guarulhos'),
      ...Array(10).fill('Campinas'),
    ]);
    expect(pushSender.sentMessages).toEqual([
      { pushToken: 'device-1', title: 'Novos alertas', body: '20 oportunidades abaixo da FIPE.' },
    ]);

    await seller.delete(`/vehicles/${nearestDeal.id}`);
    for (const [time, opportunityCount] of [
      ['2026-10-21T02:59:59Z', 0],
      ['2026-10-21T03:00:00Z', 20],
      ['2026-10-22T09:00:00Z', 15],
    ]) {
      now = new Date(time);
      expect(await runJob()).toMatchObject({ opportunityCount });
    }
    expect(new Set(await listAlertedIds()).size).toBe(54);
  });

  it('raises no duplicate on two instances at once, or when run again', async () => {
    await addAds(dealer, IDLE_VEHICLE);
    await addAds(seller, ...Array(45).fill(DEAL));
    const database = await connectDatabase({ url: testApp.databaseUrl }, context.logger);
    await Promise.all([runJob(), runJob({ database }), runJob(), runJob({ database })]);
    await database.$client.end();
    expect(await runJob()).toMatchObject({ idleCount: 0, opportunityCount: 0, pushCount: 0 });
    expect(await listAlerts()).toHaveLength(21);
    expect(pushSender.sentMessages).toMatchObject([
      { body: '1 veículo parado no estoque e 20 oportunidades abaixo da FIPE.' },
    ]);
  });

  it('sends no push when pushes are off', async () => {
    await dealer.put('/alert-settings', { ...DEFAULT_SETTINGS, pushEnabled: false });
    await addAds(dealer, IDLE_VEHICLE);
    expect(await runJob()).toMatchObject({ idleCount: 1 });
    expect(pushSender.sentMessages).toEqual([]);
  });

  it('continues with the next dealer after a failed push', async () => {
    const otherDealer = await signInUser(testApp, { plan: 'monthly' });
    await otherDealer.put('/me/push-token', { pushToken: 'device-2' });
    await addAds(dealer, IDLE_VEHICLE);
    await addAds(otherDealer, IDLE_VEHICLE);
    const send = vi.fn().mockRejectedValueOnce(new Error('Vendor unavailable'));
    expect(await runJob({ pushSender: { send } })).toMatchObject({ idleCount: 2, pushCount: 1 });
  });
});

describe('an open alert', () => {
  const SALE = { status: 'sold', salePrice: 80_000 };
  let idleVehicle, deal;

  beforeEach(async () => {
    [idleVehicle] = await addAds(dealer, IDLE_VEHICLE);
    [deal] = await addAds(seller, DEAL);
    await runJob();
  });

  it.each([
    ['the ad is sold', () => seller.patch(`/vehicles/${deal.id}`, SALE), ['idle']],
    [
      'the ad is archived',
      () => seller.patch(`/vehicles/${deal.id}`, { status: 'archived' }),
      ['idle'],
    ],
    [
      'the price rises',
      () => seller.patch(`/vehicles/${deal.id}`, { askingPrice: 91_000 }),
      ['idle'],
    ],
    ['the seller deletes the account', () => seller.delete('/me'), ['idle']],
    [
      'the threshold rises',
      () => dealer.put('/alert-settings', { ...DEFAULT_SETTINGS, opportunityPct: 16 }),
      ['idle'],
    ],
    [
      'the idle limit rises',
      () => dealer.put('/alert-settings', { ...DEFAULT_SETTINGS, idleDays: 62 }),
      ['opportunity'],
    ],
    ["the dealer's last Fiat is sold", () => dealer.patch(`/vehicles/${idleVehicle.id}`, SALE), []],
  ])('disappears at once when %s', async (_event, sendRequest, remainingKinds) => {
    expect((await sendRequest()).statusCode).toBeLessThan(300);
    expect((await listAlerts()).map((alert) => alert.kind)).toEqual(remainingKinds);
  });

  it('is resolved by the job, and raised again when its condition returns', async () => {
    await seller.patch(`/vehicles/${deal.id}`, { askingPrice: 99_000 });
    expect(await runJob()).toMatchObject({ resolvedCount: 1 });
    await seller.patch(`/vehicles/${deal.id}`, { askingPrice: 80_000 });
    expect(await runJob()).toMatchObject({ opportunityCount: 1, pushCount: 1 });
    expect(await listAlertedIds()).toEqual([deal.id, idleVehicle.id]);
  });

  it('is never raised again once dismissed', async () => {
    const alerts = await listAlerts();
    for (const { id } of [...alerts, ...alerts]) {
      expect((await dealer.patch(`/alerts/${id}`, { state: 'dismissed' })).statusCode).toBe(204);
    }
    now = new Date('2026-10-21T09:00:00Z');
    expect(await runJob()).toMatchObject({ idleCount: 0, opportunityCount: 0 });
    expect(await listAlerts()).toEqual([]);
  });

  it('is dismissed only by its owner and a valid request', async () => {
    const [{ id }] = await listAlerts();
    const otherDealer = await signInUser(testApp, { plan: 'monthly' });
    const body = { state: 'dismissed' };
    expect((await otherDealer.patch(`/alerts/${id}`, body)).statusCode).toBe(404);
    expect((await dealer.patch(`/alerts/${randomUUID()}`, body)).statusCode).toBe(404);
    expect((await dealer.patch('/alerts/1', body)).json().fields).toEqual({ id: 'invalid' });
    expect((await dealer.patch(`/alerts/${id}`, { state: 'open' })).json().fields).toEqual({
      state: 'invalid',
    });
    expect(await listAlerts()).toHaveLength(2);
  });
});

it('refuses a malformed cursor', async () => {
  expect((await dealer.get('/alerts?cursor=MWU5OQ')).json().fields).toEqual({ cursor: 'invalid' });
});

it('stores settings within their limits and refuses the others', async () => {
  expect(await readBody(dealer.get('/alert-settings'))).toEqual(DEFAULT_SETTINGS);
  const settings = { idleDays: 7, opportunityPct: 50, pushEnabled: false };
  expect(await readBody(dealer.put('/alert-settings', settings))).toEqual(settings);
  const response = await dealer.put('/alert-settings', {
    idleDays: 6,
    opportunityPct: 51,
    pushEnabled: 'no',
  });
  expect(response.json().fields).toEqual({
    idleDays: 'too_small',
    opportunityPct: 'too_big',
    pushEnabled: 'invalid',
  });
  expect(await readBody(dealer.get('/alert-settings'))).toEqual(settings);
});
