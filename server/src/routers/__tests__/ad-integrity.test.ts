import { randomUUID } from 'node:crypto';
import { signInUser } from '@tabelou/dev/testing/api-client';
import { importTestTable } from '@tabelou/dev/testing/fipe-tables';
import { createCompleteDraft, createSellingApp, publishAd } from '@tabelou/dev/testing/selling-app';
import { afterAll, expect, it } from 'vitest';

const testApp = await createSellingApp({ getNow: () => new Date('2026-10-15') });
const { context, guest } = testApp;
await importTestTable(context, '2026-10', [
  {},
  { fipeCode: '009164-2', brandName: 'Mercedes-Benz', versionName: 'Sprinter 415' },
]);
const seller = await signInUser(testApp, {
  plan: 'monthly',
  profile: { contactPhone: '11900000001' },
});
afterAll(testApp.close);

it.each([
  [2023, { modelYear: 'not_zero_km' }],
  [2024, undefined],
])('publishes a %i model as 0 km with the errors %j', async (modelYear, expected) => {
  const { id } = await createCompleteDraft(seller, { zeroKm: true, km: 0, modelYear });
  expect((await seller.patch(`/vehicles/${id}`, { status: 'active' })).json().fields).toEqual(
    expected,
  );
});

it('keeps a withdrawn ad private when it is sold', async () => {
  const { id } = await publishAd(seller);
  await seller.patch(`/vehicles/${id}`, { status: 'archived' });
  expect((await seller.patch(`/vehicles/${id}`, { status: 'sold', salePrice: 1 })).statusCode).toBe(
    200,
  );
  expect((await guest.get(`/vehicles/${id}`)).statusCode).toBe(404);
});

it('keeps the phone of a seller with active ads', async () => {
  await publishAd(seller);
  expect((await seller.patch('/me', { contactPhone: null })).json().fields).toEqual({
    contactPhone: 'required',
  });
});

it.each(['MERCEDES BENZ', 'mb'])(
  'reads the typed brand %j as the catalogue spells it',
  async (brand) => {
    expect((await seller.post('/vehicles', { type: 'car', brand })).json().brand).toBe(
      'Mercedes-Benz',
    );
    expect((await guest.get(`/catalogue/models?type=car&brand=${brand}`)).json().items).toEqual([
      'Sprinter',
    ]);
  },
);

it('renames a free-text row when it is saved with another text', async () => {
  const id = randomUUID();
  for (const version of ['argo drive', 'sprinter 415']) {
    await seller.post('/vehicles/bulk', { action: 'save', rows: [{ id, type: 'car', version }] });
  }
  expect((await seller.get(`/vehicles/${id}`)).json()).toMatchObject({
    model: 'Sprinter',
    fipeCode: null,
  });
});

it('refuses a thousands separator in a filter', async () => {
  expect((await guest.get('/vehicles?kmMax=50.000&priceMax=90.000')).json().fields).toEqual({
    kmMax: 'invalid',
    priceMax: 'invalid',
  });
});
