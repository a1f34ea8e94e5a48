import { randomUUID } from 'node:crypto';
import { buildFipeCode } from '@tabelou/contract';
import { signInUser, type UserClient } from '@tabelou/dev/testing/api-client';
import { importTestTable } from '@tabelou/dev/testing/fipe-tables';
import { insertVehicles } from '@tabelou/dev/testing/insert-rows';
import { createCompleteDraft, createSellingApp, publishAd } from '@tabelou/dev/testing/selling-app';
import { afterAll, afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { removeAd } from '../../services/vehicles/remove-ad';

// 14 October, 23:30 in São Paulo.
const NOW = new Date('2026-10-15T02:30:00Z');
const ARGO = '001494-0';
const [GOL, GOLF, ONIX, ONIX_PLUS, T_CROSS, UNLISTED] = [1, 2, 3, 4, 5, 6].map((digit) =>
  buildFipeCode(`00500${digit}`),
);

const testApp = await createSellingApp({ getNow: () => NOW });
const { context, guest } = testApp;
const TABLE_ROWS = [
  {},
  { fipeCode: GOL, brandName: 'VW - VolksWagen', versionName: 'Gol 1.0 Flex 12V 5p' },
  { fipeCode: GOLF, brandName: 'VW - VolksWagen', versionName: 'Golf GTI 2.0 TSI Aut.' },
  { fipeCode: T_CROSS, brandName: 'VW - VolksWagen', versionName: 'T-Cross 1.0 TSI Flex 5p' },
  { fipeCode: ONIX, brandName: 'GM - Chevrolet', versionName: 'ONIX HATCH LT 1.0 Flex 5p' },
  { fipeCode: ONIX_PLUS, brandName: 'GM - Chevrolet', versionName: 'ONIX SEDAN Plus LT 1.0 4p' },
];
await importTestTable(context, '2026-10', TABLE_ROWS);
let seller: UserClient;
beforeEach(async () => {
  seller = await signInUser(testApp, { profile: { contactPhone: '11987654321' } });
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => testApp.close());

async function searchIds(brand: string) {
  return (await guest.get(`/vehicles?brand=${brand}`)).json().items.map((item) => item.id);
}

describe('POST /vehicles', () => {
  it.each(['NULL', 'Aro 17", {teto\\solar}'])(
    'stores and rewrites the text %s',
    async (description) => {
      const { id } = (await seller.post('/vehicles', { type: 'car', description })).json();
      const response = await seller.patch(`/vehicles/${id}`, { km: 1 });
      expect(response.json()).toMatchObject({
        description,
        colour: null,
        createdAt: NOW.toISOString(),
      });
    },
  );

  it("needs only the type, takes the profile's city and ignores server-owned fields", async () => {
    const response = await seller.post('/vehicles', {
      type: 'truck',
      status: 'active',
      ownerId: randomUUID(),
      sourceUrl: 'https://loja.example',
    });
    expect(response.statusCode).toBe(201);
    expect(response.json()).toMatchObject({
      status: 'draft',
      city: 'São Paulo',
      sourceUrl: null,
      extraCosts: 0,
      daysInStock: 0,
      photos: [],
    });
  });

  it('creates one vehicle per client id, and a late retry undoes no edit', async () => {
    const request = { id: randomUUID(), type: 'car', km: 10 };
    const responses = await Promise.all([1, 2, 3].map(() => seller.post('/vehicles', request)));
    expect(responses.map((response) => response.statusCode)).toEqual([201, 201, 201]);
    await seller.patch(`/vehicles/${request.id}`, { km: 20 });
    expect((await seller.post('/vehicles', request)).json().km).toBe(20);
    expect((await seller.get('/me/vehicles')).json().items).toHaveLength(1);
  });

  it("refuses the id of another user's vehicle, also after its deletion", async () => {
    const other = await signInUser(testApp);
    const { id } = await publishAd(other);
    expect((await seller.post('/vehicles', { id, type: 'car' })).json().code).toBe('conflict');
    expect((await other.delete(`/vehicles/${id}`)).statusCode).toBe(204);
    expect((await seller.post('/vehicles', { id, type: 'car' })).json().code).toBe('conflict');
  });

  it('refuses a vehicle past the limit of 40,000', async () => {
    await context.database.$client.query(
      `insert into vehicles (owner_id, type) select $1, 'car' from generate_series(1, 39999)`,
      [seller.user.id],
    );
    expect((await seller.post('/vehicles', { type: 'car' })).statusCode).toBe(201);
    expect((await seller.post('/vehicles', { type: 'car' })).json().code).toBe('limit_reached');
  });

  it.each([
    [{ km: -1 }, { km: 'too_small' }],
    [{ modelYear: 1949 }, { modelYear: 'too_small' }],
    [{ modelYear: 3000 }, { modelYear: 'too_big' }],
    [{ askingPrice: 10.005 }, { askingPrice: 'invalid' }],
    [{ plate: 'AB-12' }, { plate: 'invalid' }],
    [{ cityId: 1234567 }, { cityId: 'invalid' }],
    [{ description: 'a\0b' }, { description: 'invalid' }],
    [{ zeroKm: true, km: 9000 }, { km: 'not_zero_km' }],
    [{ acquiredAt: '2026-10-15' }, { acquiredAt: 'future_date' }],
  ])('refuses %j', async (request, fields) => {
    const response = await seller.post('/vehicles', { type: 'car', ...request });
    expect(response.json()).toMatchObject({ code: 'validation_failed', fields });
  });
});

describe('fipeCode', () => {
  it.each([
    [{ fipeCode: ARGO }, 'Fiat', 'Argo'],
    [{ fipeCode: ARGO, brand: 'FIAT', model: 'argo drive 1.0' }, 'Fiat', 'Argo'],
    [{ fipeCode: GOL, brand: 'VW', model: 'GOL' }, 'Volkswagen', 'Gol'],
    [{ fipeCode: T_CROSS, brand: 'Wolksvagen', model: 'tcross' }, 'Volkswagen', 'T-Cross'],
    [{ fipeCode: ONIX_PLUS, brand: 'GM - Chevrolet', model: 'Ônix' }, 'Chevrolet', 'Onix Plus'],
  ])('takes the names of %j from the catalogue', async (request, brand, model) => {
    const response = await seller.post('/vehicles', { type: 'car', version: 'Top', ...request });
    expect(response.json()).toMatchObject({ brand, model, version: expect.stringMatching(/1\.0/) });
  });

  it.each([
    [{ fipeCode: ARGO, type: 'motorcycle' }, 'catalogue_mismatch'],
    [{ fipeCode: ARGO, brand: 'Ford' }, 'catalogue_mismatch'],
    [{ fipeCode: ARGO, model: 'Mobi' }, 'catalogue_mismatch'],
    [{ fipeCode: GOLF, model: 'Gol' }, 'catalogue_mismatch'],
    [{ fipeCode: GOL, model: 'Golf' }, 'catalogue_mismatch'],
    [{ fipeCode: ONIX, model: 'Onix Plus' }, 'catalogue_mismatch'],
    [{ fipeCode: UNLISTED }, 'invalid'],
  ])('refuses %j', async (request, fipeCode) => {
    const response = await seller.post('/vehicles', { type: 'car', ...request });
    expect(response.json().fields).toEqual({ fipeCode });
  });

  it('checks an edit against the stored fields', async () => {
    const url = `/vehicles/${(await publishAd(seller, { fipeCode: ARGO })).id}`;
    for (const changes of [{ fipeCode: GOLF }, { model: 'Mobi' }, { type: 'truck' }]) {
      const response = await seller.patch(url, changes);
      expect(response.json().fields).toEqual({ fipeCode: 'catalogue_mismatch' });
    }
    const switched = await seller.patch(url, { fipeCode: GOLF, brand: null, model: null });
    expect(switched.json()).toMatchObject({ status: 'active', model: 'Golf' });
    const typed = await seller.patch(url, { fipeCode: null, model: 'Fusca' });
    expect(typed.json()).toMatchObject({ model: 'Fusca', priceComparison: null });
  });
});

describe('publishing', () => {
  it('shows the ad to others with its badge and the phone, but no private field', async () => {
    const { id } = await publishAd(seller, { fipeCode: ARGO, plate: 'abc-1d23', purchaseCost: 1 });
    const ad = (await guest.get(`/vehicles/${id}`)).json();
    expect(ad).toMatchObject({
      priceComparison: { differencePercent: -10, priceLevel: 'below' },
      referenceHistory: [{ referenceMonth: '2026-10', value: 100_000 }],
      seller: { displayName: 'Ana Souza', contactPhone: '+5511987654321' },
      shareUrl: `https://localhost/ads/${id}`,
    });
    expect(ad).not.toHaveProperty('plate');
    expect(ad).not.toHaveProperty('purchaseCost');
    expect((await seller.get(`/vehicles/${id}`)).json()).toMatchObject({ ...ad, plate: 'ABC1D23' });
  });

  it('names everything that is missing and saves no part of the request', async () => {
    const draft = (await seller.post('/vehicles', { type: 'car', brand: 'Fiat' })).json();
    const url = `/vehicles/${draft.id}`;
    const response = await seller.patch(url, { status: 'active', askingPrice: 0, km: 0 });
    expect(response.json().fields).toEqual({
      model: 'required',
      modelYear: 'required',
      askingPrice: 'too_small',
      photos: 'required',
    });
    expect((await seller.get(url)).json()).toEqual(draft);
  });

  it.each([null, 0])("refuses to set an active ad's price to %s", async (askingPrice) => {
    const url = `/vehicles/${(await publishAd(seller)).id}`;
    expect((await seller.patch(url, { askingPrice })).json().fields).toHaveProperty('askingPrice');
    expect((await guest.get(url)).json().askingPrice).toBe(90_000);
  });

  it('leaves exactly 3 active ads after 20 concurrent publishes by a free seller', async () => {
    const drafts = await insertVehicles(
      context,
      seller.user.id,
      Array(20).fill({ status: 'draft', brand: 'Gurgel' }),
    );
    const responses = await Promise.all(
      drafts.map(({ id }) => seller.patch(`/vehicles/${id}`, { status: 'active' })),
    );
    const statusCodes = responses.map((response) => response.statusCode).sort();
    expect(statusCodes).toEqual([...Array(3).fill(200), ...Array(17).fill(402)]);
    const { statusCounts } = (await seller.get('/me/vehicles')).json();
    expect(statusCounts).toEqual({ active: 3, draft: 17, sold: 0, archived: 0 });
    const [activeId, ...otherIds] = await searchIds('Gurgel');
    expect(otherIds).toHaveLength(2);
    const edit = await seller.patch(`/vehicles/${activeId}`, { status: 'active', km: 1 });
    expect(edit.statusCode).toBe(200);
  });

  it('keeps the rank in the newest sort when an ad is archived and published again', async () => {
    const older = await publishAd(seller, { brand: 'Puma' });
    const getNow = vi.spyOn(context, 'getNow').mockReturnValue(new Date('2026-10-16'));
    const newer = await publishAd(seller, { brand: 'Puma' });
    getNow.mockReturnValue(new Date('2026-10-17'));
    await seller.patch(`/vehicles/${older.id}`, { status: 'archived' });
    expect(await searchIds('Puma')).toEqual([newer.id]);
    expect((await guest.get(`/vehicles/${older.id}`)).statusCode).toBe(404);
    await seller.patch(`/vehicles/${older.id}`, { status: 'active' });
    expect(await searchIds('Puma')).toEqual([newer.id, older.id]);
  });

  it('never shows an ad again after remove-ad', async () => {
    const { id, photos } = await publishAd(seller, { brand: 'Miura' });
    const url = `/vehicles/${id}`;
    await removeAd(context, id);
    expect(await searchIds('Miura')).toEqual([]);
    await seller.patch(url, { status: 'draft' });
    expect((await seller.patch(url, { status: 'active' })).json().code).toBe(
      'invalid_status_change',
    );
    const bulk = await seller.post('/vehicles/bulk', { action: 'publish', vehicleIds: [id] });
    expect(bulk.json().results[0].error.code).toBe('invalid_status_change');
    expect((await seller.patch(url, { status: 'sold', salePrice: 1 })).statusCode).toBe(200);
    expect((await guest.get(url)).statusCode).toBe(404);
    expect((await guest.get(photos[0].url)).statusCode).toBe(404);
    await expect(removeAd(context, randomUUID())).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('selling', () => {
  it("dates the sale in São Paulo's today and shows the ad without the phone", async () => {
    const { id } = await publishAd(seller, { brand: 'Lobini', acquiredAt: '2026-10-04' });
    const sale = await seller.patch(`/vehicles/${id}`, { status: 'sold', salePrice: 88_000.5 });
    expect(sale.json()).toMatchObject({
      soldAt: '2026-10-14',
      salePrice: 88_000.5,
      daysInStock: 10,
    });
    const ad = (await guest.get(`/vehicles/${id}`)).json();
    expect(ad).toMatchObject({ status: 'sold', seller: { contactPhone: null } });
    expect(ad).not.toHaveProperty('salePrice');
    expect(await searchIds('Lobini')).toEqual([]);
  });

  it('hides a sold vehicle that was never published or is no longer complete', async () => {
    const sale = { status: 'sold', salePrice: 1 };
    const draftUrl = `/vehicles/${(await createCompleteDraft(seller)).id}`;
    const adUrl = `/vehicles/${(await publishAd(seller)).id}`;
    expect((await seller.patch(draftUrl, sale)).statusCode).toBe(200);
    expect((await seller.patch(adUrl, { ...sale, km: null })).statusCode).toBe(200);
    expect((await guest.get(draftUrl)).statusCode).toBe(404);
    expect((await guest.get(adUrl)).statusCode).toBe(404);
  });

  it.each([
    [{ status: 'sold' }, { salePrice: 'required' }],
    [{ status: 'sold', salePrice: 1, soldAt: '2026-10-15' }, { soldAt: 'future_date' }],
    [{ status: 'sold', salePrice: 1, soldAt: '2026-09-30' }, { soldAt: 'before_acquisition' }],
    [
      { salePrice: 1, soldAt: '2026-10-02' },
      { salePrice: 'invalid', soldAt: 'invalid' },
    ],
  ])('refuses %j', async (changes, fields) => {
    const { id } = (
      await seller.post('/vehicles', { type: 'car', acquiredAt: '2026-10-01' })
    ).json();
    expect((await seller.patch(`/vehicles/${id}`, changes)).json().fields).toEqual(fields);
  });

  it('keeps the costs and the sale editable, and undoes a sale only to archived', async () => {
    const url = `/vehicles/${(await publishAd(seller)).id}`;
    await seller.patch(url, { status: 'sold', salePrice: 80_000, soldAt: '2026-10-01' });
    const changes = { purchaseCost: 70_000, extraCosts: 1200.75, salePrice: 81_000 };
    expect((await seller.patch(url, changes)).json()).toMatchObject({
      ...changes,
      soldAt: '2026-10-01',
      daysInStock: 0,
    });
    expect((await seller.patch(url, { status: 'active' })).statusCode).toBe(409);
    const undone = await seller.patch(url, { status: 'archived' });
    expect(undone.json()).toMatchObject({ soldAt: null, salePrice: null, purchaseCost: 70_000 });
  });
});

describe('GET /me/vehicles', () => {
  it('counts and lists the ads whose level a new FIPE month changed', async () => {
    const { id } = await publishAd(seller, { fipeCode: ARGO, askingPrice: 94_000 });
    await publishAd(seller, { fipeCode: ARGO, askingPrice: 80_000 });
    vi.spyOn(context, 'getNow').mockReturnValue(new Date('2026-11-03'));
    await importTestTable(context, '2026-11', TABLE_ROWS.with(0, { valueCentavos: 9_500_000 }));
    expect((await seller.get('/me/vehicles?status=draft')).json().levelChangeCount).toBe(1);
    expect((await seller.get('/me/vehicles?levelChangedOnly=true')).json().items).toMatchObject([
      { id, previousPriceLevel: 'below', priceComparison: { priceLevel: 'near' } },
    ]);
  });

  it('pages through vehicles created in the same instant, and filters by status', async () => {
    await insertVehicles(context, seller.user.id, [...Array(204).fill({ status: 'draft' }), {}]);
    const pages = [(await seller.get('/me/vehicles')).json()];
    while (pages.at(-1).nextCursor) {
      pages.push((await seller.get(`/me/vehicles?cursor=${pages.at(-1).nextCursor}`)).json());
    }
    expect(pages.map((page) => page.items.length)).toEqual([100, 100, 5]);
    expect(new Set(pages.flatMap((page) => page.items.map((item) => item.id))).size).toBe(205);
    expect((await seller.get('/me/vehicles?status=active')).json()).toMatchObject({
      items: [{ status: 'active' }],
      statusCounts: { draft: 204, active: 1 },
    });
    expect((await seller.get('/me/vehicles?cursor=x')).json().fields).toEqual({
      cursor: 'invalid',
    });
  });
});
