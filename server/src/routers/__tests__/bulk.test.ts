import { randomUUID } from 'node:crypto';
import { readBody, signInUser, type UserClient } from '@tabelou/dev/testing/api-client';
import { importTestTable } from '@tabelou/dev/testing/fipe-tables';
import { insertVehicles } from '@tabelou/dev/testing/insert-rows';
import { createSellingApp, publishAd } from '@tabelou/dev/testing/selling-app';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

const ARGO = '001494-0';
const DRAFT = { status: 'draft', publishedAt: null };
const SOLD = { status: 'sold', soldAt: '2026-01-10', salePriceCentavos: 8_000_000 };

const testApp = await createSellingApp();
await importTestTable(testApp.context, '2026-10', [{}]);
let dealer: UserClient;
beforeEach(async () => {
  dealer = await signInUser(testApp, { plan: 'monthly' });
});
afterAll(() => testApp.close());

async function insertIds(owner, fieldSets) {
  return (await insertVehicles(testApp.context, owner.user.id, fieldSets)).map((row) => row.id);
}

async function runBulk(client, request) {
  return (await readBody(client.post('/vehicles/bulk', request))).results;
}

function listErrorCodes(results) {
  return results.map((result) => result.error?.code ?? null);
}

function readVehicle(id) {
  return readBody(dealer.get(`/vehicles/${id}`));
}

describe('publish, archive and delete', () => {
  it('publishes in request order up to the free limit and reports each vehicle', async () => {
    const seller = await signInUser(testApp);
    const ids = await insertIds(seller, [DRAFT, { ...DRAFT, km: null }, DRAFT, DRAFT, {}]);
    const vehicleIds = [ids[0], ...ids, randomUUID()];
    const results = await runBulk(seller, { action: 'publish', vehicleIds });
    expect(results.map((result) => result.vehicleId)).toEqual(vehicleIds);
    expect(listErrorCodes(results)).toEqual([
      null,
      null,
      'validation_failed',
      null,
      'plan_required',
      null,
      'not_found',
    ]);
    expect(results[2].error.fields).toEqual({ km: 'required' });
    expect((await seller.get('/me/vehicles')).json().statusCounts.active).toBe(3);
  });

  it('stops a paid seller at 300 active ads, also across concurrent requests', async () => {
    const ids = await insertIds(dealer, Array(320).fill(DRAFT));
    const batches = await Promise.all(
      [ids.slice(0, 160), ids.slice(160)].map((vehicleIds) =>
        runBulk(dealer, { action: 'publish', vehicleIds }),
      ),
    );
    const refusals = batches.flat().filter((result) => result.error);
    expect(listErrorCodes(refusals)).toEqual(Array(20).fill('active_ad_limit_reached'));
    const response = await dealer.patch(`/vehicles/${refusals[0].vehicleId}`, { status: 'active' });
    expect(response.statusCode).toBe(409);
    expect((await dealer.get('/me/vehicles')).json().statusCounts.active).toBe(300);
  });

  it('archives without undoing a sale in the selection', async () => {
    const vehicleIds = await insertIds(dealer, [{}, SOLD]);
    const results = await runBulk(dealer, { action: 'archive', vehicleIds });
    expect(listErrorCodes(results)).toEqual([null, 'invalid_status_change']);
    expect(await readVehicle(vehicleIds[0])).toMatchObject({ status: 'archived' });
    expect(await readVehicle(vehicleIds[1])).toMatchObject({ status: 'sold', salePrice: 80_000 });
  });

  it('deletes vehicles with their photo files', async () => {
    const { id, photos } = await publishAd(dealer);
    const [keptId] = await insertIds(dealer, [{}]);
    const results = await runBulk(dealer, { action: 'delete', vehicleIds: [randomUUID(), id] });
    expect(listErrorCodes(results)).toEqual(['not_found', null]);
    expect((await dealer.get('/me/vehicles')).json().items).toMatchObject([{ id: keptId }]);
    expect(await testApp.listPhotoFiles(photos[0].storageKey)).toEqual([]);
  });
});

describe('price change', () => {
  it.each([
    [{ mode: 'percent', value: -2.5 }, 87_741, -12],
    [{ mode: 'amount', value: 1000.25 }, 90_990.75, -9],
    [{ mode: 'fipe_percent', value: 94.5 }, 94_500, -6],
  ])('previews and applies %j', async (change, newPrice, differencePercent) => {
    const vehicleIds = await insertIds(dealer, [
      { fipeCode: ARGO, askingPriceCentavos: 8_999_050 },
    ]);
    const preview = await runBulk(dealer, { action: 'preview_price_change', vehicleIds, change });
    expect(preview).toMatchObject([
      {
        error: null,
        price: { previousPrice: 89_990.5, newPrice, priceComparison: { differencePercent } },
      },
    ]);
    expect((await readVehicle(vehicleIds[0])).askingPrice).toBe(89_990.5);
    const request = { action: 'change_price', vehicleIds, change, requestId: randomUUID() };
    expect(await runBulk(dealer, request)).toEqual(preview);
    const found = await testApp.guest.get(`/vehicles?priceMin=${newPrice}&priceMax=${newPrice}`);
    expect(found.json().items).toMatchObject([{ id: vehicleIds[0], askingPrice: newPrice }]);
  });

  it('reports each vehicle that cannot take the change', async () => {
    const vehicleIds = await insertIds(dealer, [
      { ...DRAFT, askingPriceCentavos: null, fipeCode: ARGO },
      { askingPriceCentavos: 500_000 },
      SOLD,
    ]);
    const previewChange = (mode, value) =>
      runBulk(dealer, { action: 'preview_price_change', vehicleIds, change: { mode, value } });
    expect(await previewChange('amount', -5000)).toMatchObject([
      { error: { fields: { askingPrice: 'required' } } },
      { error: { fields: { askingPrice: 'too_small' } } },
      { error: { code: 'invalid_status_change' } },
    ]);
    expect((await previewChange('amount', 99_999_999))[1].error.fields).toEqual({
      askingPrice: 'too_big',
    });
    expect(await previewChange('fipe_percent', 100)).toMatchObject([
      { price: { previousPrice: null, newPrice: 100_000 } },
      { error: { code: 'reference_unavailable' } },
      { error: { code: 'invalid_status_change' } },
    ]);
  });

  it('applies a retried request once and refuses its id for another change', async () => {
    const [id] = await insertIds(dealer, [{}]);
    const change = { mode: 'percent', value: -10 };
    const request = {
      action: 'change_price',
      vehicleIds: [id, id],
      change,
      requestId: randomUUID(),
    };
    const [first, ...retries] = await Promise.all([1, 2, 3].map(() => runBulk(dealer, request)));
    expect(retries).toEqual([first, first]);
    const reuse = await dealer.post('/vehicles/bulk', {
      ...request,
      change: { ...change, value: 5 },
    });
    expect(reuse.json().code).toBe('conflict');
    expect((await readVehicle(id)).askingPrice).toBe(81_000);
  });
});

describe('save', () => {
  it('creates and updates the valid rows and names the fields of the others', async () => {
    const [editedId, activeId] = await insertIds(dealer, [SOLD, {}]);
    const rows = [
      { id: randomUUID(), type: 'car', km: -5 },
      { id: editedId, purchaseCost: 61_000, status: 'archived' },
      { id: randomUUID(), type: 'car', fipeCode: ARGO, modelYear: 2020, askingPrice: 90_000 },
      { id: activeId, askingPrice: null },
      { id: randomUUID(), type: 'truck', fipeCode: ARGO },
    ];
    const results = await runBulk(dealer, { action: 'save', rows });
    expect(results.map((result) => [result.vehicleId, result.error?.fields])).toEqual([
      [rows[0].id, { km: 'too_small' }],
      [rows[1].id, undefined],
      [rows[2].id, undefined],
      [rows[3].id, { askingPrice: 'required' }],
      [rows[4].id, { fipeCode: 'catalogue_mismatch' }],
    ]);
    expect(await readVehicle(editedId)).toMatchObject({ purchaseCost: 61_000, status: 'sold' });
    expect(await readVehicle(rows[2].id)).toMatchObject({
      status: 'draft',
      model: 'Argo',
      city: 'São Paulo',
      priceComparison: { differencePercent: -10 },
    });
  });

  it('creates 300 drafts in sequence, once however often it is sent, and refuses 301', async () => {
    const rows = Array.from({ length: 301 }, (_, km) => ({ id: randomUUID(), type: 'car', km }));
    const request = { action: 'save', rows: rows.slice(1) };
    expect(listErrorCodes(await runBulk(dealer, request))).toEqual(Array(300).fill(null));
    expect(listErrorCodes(await runBulk(dealer, request))).toEqual(Array(300).fill(null));
    const { items, statusCounts } = (await dealer.get('/me/vehicles')).json();
    expect(statusCounts.draft).toBe(300);
    expect(items.slice(0, 3).map((item) => item.km)).toEqual([300, 299, 298]);
    const oversized = await dealer.post('/vehicles/bulk', { action: 'save', rows });
    expect(oversized.json().fields).toEqual({ rows: 'too_big' });
  });

  it.each([
    ['car', 'argo 1.0 completo', { brand: 'Fiat', model: 'Argo' }],
    ['truck', 'argo 1.0 completo', { brand: null, model: null }],
    ['car', 'buggy artesanal', { brand: null, model: null }],
  ])(
    'names a new %s row from the text %j without giving it a badge',
    async (type, version, names) => {
      const row = { id: randomUUID(), type, version, modelYear: 2020, askingPrice: 90_000 };
      await runBulk(dealer, { action: 'save', rows: [row] });
      expect(await readVehicle(row.id)).toMatchObject({ ...names, version, priceComparison: null });
    },
  );

  it('refuses two rows with one id', async () => {
    const row = { id: randomUUID(), type: 'car' };
    const response = await dealer.post('/vehicles/bulk', { action: 'save', rows: [row, row] });
    expect(response.json().fields).toEqual({ 'rows.0.id': 'invalid' });
  });
});
