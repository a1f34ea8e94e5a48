import { devIdTokenVerifier } from '@tabelou/dev/stand-ins/id-token-verifier';
import { readBody, signInUser } from '@tabelou/dev/testing/api-client';
import { importTestTable } from '@tabelou/dev/testing/fipe-tables';
import { insertVehicles } from '@tabelou/dev/testing/insert-rows';
import { createTestApp } from '@tabelou/dev/testing/test-app';
import { afterAll, beforeEach, expect, it } from 'vitest';

let now, dealer;
const testApp = await createTestApp({ idTokenVerifier: devIdTokenVerifier, getNow: () => now });
afterAll(testApp.close);

beforeEach(async () => {
  now = new Date('2027-01-20T15:00:00Z');
  dealer = await signInUser(testApp, { plan: 'annual' });
});

function addVehicles(...fieldSets) {
  return insertVehicles(testApp.context, dealer.user.id, fieldSets);
}

function buildSale(brand, soldAt, profit) {
  const purchaseCostCentavos = profit === null ? null : 4_900_000 - profit * 100;
  const amounts = {
    salePriceCentavos: 5_000_000,
    extraCostsCentavos: 100_000,
    purchaseCostCentavos,
  };
  return { status: 'sold', brand, soldAt, ...amounts };
}

it('reports profit by brand and by week, with losses, empty weeks and missing costs', async () => {
  await addVehicles(
    buildSale('Fiat', '2026-12-28', 3000),
    buildSale('Toyota', '2027-01-03', 5000),
    buildSale('Ford', '2027-01-11', -1200),
    buildSale('Jeep', '2027-01-12', null),
    buildSale('Fiat', '2026-12-27', 999),
    buildSale('Fiat', '2027-01-13', 999),
  );
  expect(await readBody(dealer.get('/reports?from=2026-12-28&to=2027-01-12'))).toMatchObject({
    totalProfit: 6800,
    soldCount: 4,
    missingCostCount: 1,
    profitByBrand: [
      { brand: 'Toyota', profit: 5000, soldCount: 1 },
      { brand: 'Fiat', profit: 3000, soldCount: 1 },
      { brand: 'Ford', profit: -1200, soldCount: 1 },
    ],
    weeklyProfit: [
      { week: '2026-W53', startDate: '2026-12-28', profit: 8000, soldCount: 2 },
      { week: '2027-W01', startDate: '2027-01-04', profit: 0, soldCount: 0 },
      { week: '2027-W02', startDate: '2027-01-11', profit: -1200, soldCount: 1 },
    ],
  });
});

it('groups the typed spellings of a brand', async () => {
  await importTestTable(testApp.context, '2027-01', [
    { brandName: 'VW - VolksWagen', versionName: 'Gol 1.0' },
  ]);
  const brands = ['Volkswagen', 'VOLKSWAGEN', 'vw', 'Gurgel', 'Gurgel', 'GURGEL', 'gurgel', null];
  await addVehicles(...brands.map((brand) => buildSale(brand, '2027-01-05', 1000)));
  expect((await readBody(dealer.get('/reports'))).profitByBrand).toEqual([
    { brand: 'Gurgel', profit: 4000, soldCount: 4 },
    { brand: 'Volkswagen', profit: 3000, soldCount: 3 },
    { brand: null, profit: 1000, soldCount: 1 },
  ]);
});

it('starts a new day and month at midnight in São Paulo', async () => {
  const stockedVehicle = { acquiredAt: '2026-11-02', purchaseCostCentavos: 7_000_000 };
  await addVehicles(buildSale('Fiat', '2026-12-31', 3000), stockedVehicle);
  now = new Date('2027-01-01T02:59:59.999Z');
  expect(await readBody(dealer.get('/dashboard'))).toMatchObject({
    monthProfit: 3000,
    averageDaysInStock: 59,
    idleCapital: 0,
  });
  expect(await readBody(dealer.get('/reports'))).toMatchObject({
    from: '2026-12-01',
    to: '2026-12-31',
  });
  now = new Date('2027-01-01T03:00:00Z');
  expect(await readBody(dealer.get('/dashboard'))).toMatchObject({
    monthProfit: 0,
    averageDaysInStock: 60,
    idleCapital: 70_000,
  });
});

it('shows an empty dashboard to a new dealer', async () => {
  expect(await readBody(dealer.get('/dashboard'))).toEqual({
    activeCount: 0,
    stockValue: 0,
    idleCapital: 0,
    averageDaysInStock: null,
    monthProfit: 0,
    openAlertCount: 0,
    missingCostCount: 0,
  });
});

it.each([
  ['to=2026-02-10', 3],
  ['to=9999-12-31', 5],
  ['from=1950-01-01&to=1950-01-01', 1],
])('lists every week of %s', async (query, weekCount) => {
  expect((await readBody(dealer.get(`/reports?${query}`))).weeklyProfit).toHaveLength(weekCount);
});

it.each([
  ['from=2027-02-30', { from: 'invalid' }],
  ['to=20/01/2027', { to: 'invalid' }],
  ['from=', { from: 'invalid' }],
  ['from=0000-01-01', { from: 'too_small' }],
  ['from=2027-01-21', { to: 'too_small' }],
  ['from=2000-01-01&to=2027-01-01', { to: 'too_big' }],
])('names the invalid field of %s', async (query, fields) => {
  const response = await dealer.get(`/reports?${query}`);
  expect([response.statusCode, response.json().fields]).toEqual([400, fields]);
});
