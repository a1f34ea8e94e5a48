import { randomUUID } from 'node:crypto';
import { signInUser, type UserClient } from '@tabelou/dev/testing/api-client';
import { importTestTable } from '@tabelou/dev/testing/fipe-tables';
import { insertVehicles } from '@tabelou/dev/testing/insert-rows';
import { createSellingApp, publishAd } from '@tabelou/dev/testing/selling-app';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { favorites } from '../../models/favorites';

const testApp = await createSellingApp();
await importTestTable(testApp.context, '2026-10', [{}]);
let buyer: UserClient;
let seller: UserClient;
beforeEach(async () => {
  [buyer, seller] = await Promise.all([signInUser(testApp), signInUser(testApp)]);
});
afterAll(() => testApp.close());

async function listFavorites() {
  return (await buyer.get('/favorites')).json().items;
}

it('saves and unsaves an ad for one user, however often each is repeated', async () => {
  const { id } = await publishAd(seller, { fipeCode: '001494-0' });
  const url = `/favorites/${id}`;
  expect([await buyer.put(url), await buyer.put(url), await seller.delete(url)]).toMatchObject(
    Array(3).fill({ statusCode: 204 }),
  );
  expect(await listFavorites()).toMatchObject([
    { vehicleId: id, status: 'active', ad: { priceComparison: { differencePercent: -10 } } },
  ]);
  expect((await buyer.get('/favorites/ids')).json()).toEqual({ vehicleIds: [id] });
  expect((await seller.get('/favorites/ids')).json()).toEqual({ vehicleIds: [] });
  await buyer.delete(url);
  expect(await listFavorites()).toEqual([]);
});

it('follows an ad through archived, active, sold and deleted', async () => {
  const { id } = await publishAd(seller, { fipeCode: '001494-0' });
  await buyer.put(`/favorites/${id}`);
  const removed = { vehicleId: id, status: 'removed', ad: null, title: 'Fiat Argo 2020' };
  await seller.patch(`/vehicles/${id}`, { status: 'archived' });
  expect(await listFavorites()).toMatchObject([removed]);
  await seller.patch(`/vehicles/${id}`, { status: 'active' });
  expect(await listFavorites()).toMatchObject([{ status: 'active' }]);
  await seller.patch(`/vehicles/${id}`, { status: 'sold', salePrice: 85_000 });
  const [sold] = await listFavorites();
  expect(sold).toMatchObject({ status: 'sold', ad: { askingPrice: 90_000 } });
  expect((await testApp.guest.get(sold.ad.thumbnailUrl)).statusCode).toBe(200);
  await seller.delete(`/vehicles/${id}`);
  expect(await listFavorites()).toMatchObject([removed]);
  await buyer.delete(`/favorites/${id}`);
  expect(await listFavorites()).toEqual([]);
});

it('keeps no text that the seller typed', async () => {
  const { id } = await publishAd(seller, { model: 'Fusca da Ana' });
  await buyer.put(`/favorites/${id}`);
  await seller.delete(`/vehicles/${id}`);
  expect(await listFavorites()).toMatchObject([{ status: 'removed', ad: null, title: null }]);
});

it('pages newest first', async () => {
  const ads = await insertVehicles(testApp.context, seller.user.id, Array(25).fill({}));
  await testApp.context.database.insert(favorites).values(
    ads.map((ad, index) => ({
      userId: buyer.user.id,
      vehicleId: ad.id,
      createdAt: new Date(index),
    })),
  );
  const firstPage = (await buyer.get('/favorites')).json();
  const lastPage = (await buyer.get(`/favorites?cursor=${firstPage.nextCursor}`)).json();
  const listedIds = [...firstPage.items, ...lastPage.items].map((item) => item.ad.id);
  expect(listedIds).toEqual(ads.map((ad) => ad.id).reverse());
  expect(lastPage.nextCursor).toBeNull();
});

it('refuses a favorite past the limit of 2,000', async () => {
  const [last, excess] = await insertVehicles(testApp.context, seller.user.id, [{}, {}]);
  await testApp.context.database
    .insert(favorites)
    .values(
      Array.from({ length: 1999 }, () => ({ userId: buyer.user.id, vehicleId: randomUUID() })),
    );
  expect((await buyer.put(`/favorites/${last.id}`)).statusCode).toBe(204);
  expect((await buyer.put(`/favorites/${last.id}`)).statusCode).toBe(204);
  expect((await buyer.put(`/favorites/${excess.id}`)).json().code).toBe('limit_reached');
});
