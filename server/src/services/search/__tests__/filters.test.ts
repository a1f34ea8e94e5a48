import { adSummarySchema, comparePrice, toCentavos } from '@tabelou/contract';
import { importTestTable } from '@tabelou/dev/testing/fipe-tables';
import { insertUser, insertVehicles } from '@tabelou/dev/testing/insert-rows';
import { createTestApp } from '@tabelou/dev/testing/test-app';
import { eq, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { vehicles } from '../../../models/vehicles';
import { listAccessPaths } from '../access-path';
import { resolveCriteria } from '../criteria';
import { createSearchResources } from '../search-ads';
import { buildSearchStatement } from '../search-statement';
import { syncAdSearch } from '../sync-ad-search';
import { requestSearch, searchAllPages, searchIds } from './search-client';

const { app, context, close } = await createTestApp();
const resources = createSearchResources(context);
afterAll(async () => {
  await resources.pool.close();
  await close();
});

const FIPE_CODE = '001494-0';
const REFERENCE_CENTAVOS = 10_000_000;
const SAO_PAULO = 3550308;
const CITIES = new Map([
  [SAO_PAULO, { state: 'SP', kmFromSaoPaulo: 0 }],
  [3518800, { state: 'SP', kmFromSaoPaulo: 14 }],
  [3509502, { state: 'SP', kmFromSaoPaulo: 82 }],
  [3152501, { state: 'MG', kmFromSaoPaulo: 162 }],
  [4106902, { state: 'PR', kmFromSaoPaulo: 339 }],
]);
const pickFrom = (...values) => fc.constantFrom(...values);
const typeArbitrary = pickFrom('car', 'car', 'motorcycle', 'truck');
const brandArbitrary = pickFrom('Fiat', 'Honda');
const modelArbitrary = pickFrom('Argo', 'Argo Trekking', 'Biz');
const yearArbitrary = pickFrom(2018, 2019, 2020, 2021);
const kmArbitrary = pickFrom(0, 40_000, 90_000);
const priceArbitrary = pickFrom(5000, 70_500, 70_501, 90_000.55, 95_500, 95_501, 99_999_999);
const sortArbitrary = pickFrom('newest', 'price', 'price_difference');

const adArbitrary = fc.record({
  status: pickFrom('active', 'active', 'active', 'active', 'draft', 'archived'),
  type: typeArbitrary,
  brand: brandArbitrary,
  model: modelArbitrary,
  version: pickFrom('Drive', 'Precision', null),
  fipeCode: pickFrom(FIPE_CODE, FIPE_CODE, null),
  modelYear: yearArbitrary,
  km: kmArbitrary,
  fuel: pickFrom('flex', 'diesel', null),
  askingPriceCentavos: priceArbitrary.map(toCentavos),
  cityId: pickFrom(...CITIES.keys()),
  publishedAt: fc.nat(30).map((offsetMs) => new Date(1_700_000_000_000 + offsetMs)),
  plate: fc.constant('ABC1D23'),
  purchaseCostCentavos: fc.constant(1_234_567),
});
const optional = (arbitrary) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: 3 }, arbitrary);
const queryArbitrary = fc
  .record({
    sort: sortArbitrary,
    q: optional(pickFrom('drive', 'precision')),
    type: optional(typeArbitrary),
    brand: optional(brandArbitrary),
    model: optional(modelArbitrary),
    yearMin: optional(yearArbitrary),
    yearMax: optional(yearArbitrary),
    priceMin: optional(priceArbitrary),
    priceMax: optional(fc.oneof(priceArbitrary, pickFrom(0, 100_000))),
    kmMax: optional(kmArbitrary),
    fuel: optional(pickFrom('flex', 'diesel')),
    state: optional(pickFrom('SP', 'MG')),
    belowFipeOnly: optional(fc.boolean()),
    location: fc.oneof(
      optional(fc.record({ cityId: pickFrom(...CITIES.keys()) })),
      fc.record({ cityId: pickFrom(SAO_PAULO), radiusKm: pickFrom(5, 30, 100, 200, 1000) }),
    ),
  })
  .map(({ location, ...query }) => ({ ...query, ...location }))
  .filter((query) => !(query.yearMin > query.yearMax || query.priceMin > query.priceMax));

await importTestTable(context, '2025-01', [{ modelYear: 2019 }, {}, { modelYear: 2021 }]);
const owner = await insertUser(context);
const ads = await insertVehicles(context, owner.id, fc.sample(adArbitrary, 400));

function getComparison(ad) {
  if (!ad.fipeCode || ad.modelYear === 2018) return null;
  return comparePrice(ad.askingPriceCentavos, REFERENCE_CENTAVOS);
}

function matchesQuery(ad, query) {
  const city = CITIES.get(ad.cityId);
  const conditions = {
    q: ad.version?.toLowerCase() === query.q,
    type: ad.type === query.type,
    brand: ad.brand === query.brand,
    model:
      ad.model === query.model ||
      (query.model === 'Argo' && ad.brand === 'Fiat' && ad.model === 'Argo Trekking'),
    yearMin: ad.modelYear >= query.yearMin,
    yearMax: ad.modelYear <= query.yearMax,
    priceMin: ad.askingPriceCentavos / 100 >= query.priceMin,
    priceMax: ad.askingPriceCentavos / 100 <= query.priceMax,
    kmMax: ad.km <= query.kmMax,
    fuel: ad.fuel === query.fuel,
    state: city.state === query.state,
    cityId: query.radiusKm ? city.kmFromSaoPaulo <= query.radiusKm : ad.cityId === query.cityId,
    belowFipeOnly: !query.belowFipeOnly || getComparison(ad)?.priceLevel === 'below',
  };
  return (
    ad.status === 'active' &&
    Object.entries(conditions).every(([name, isMet]) => query[name] === undefined || isMet)
  );
}

function getDealRank(ad) {
  const comparison = getComparison(ad);
  if (!comparison) return 2e9;
  return comparison.isPriceOutlier ? 1e9 : comparison.differencePercent;
}

const compareIds = (left, right) => (left.id < right.id ? -1 : 1);
const COMPARATORS = {
  newest: (left, right) => right.publishedAt - left.publishedAt || compareIds(right, left),
  price: (left, right) =>
    left.askingPriceCentavos - right.askingPriceCentavos || compareIds(left, right),
  price_difference: (left, right) =>
    getDealRank(left) - getDealRank(right) || COMPARATORS.newest(left, right),
};

function listExpectedIds(query) {
  const matches = ads.filter((ad) => matchesQuery(ad, query));
  return matches.sort(COMPARATORS[query.sort]).map((ad) => ad.id);
}

async function listStatements(query) {
  const wordIndex = await resources.wordIndexCache.update({ catalogue: 'any', lastTitleId: 1 });
  const criteria = resolveCriteria(wordIndex, query, 2025);
  if (criteria.cityIds?.size === 0 || criteria.modelIds?.size === 0) return [];
  return listAccessPaths(criteria, query.sort, 2025).map((path) => ({
    path,
    build: (cursorKey) => buildSearchStatement(criteria, query.sort, cursorKey, path),
  }));
}

it('pages through exactly the matching active ads, in order', async () => {
  await fc.assert(
    fc.asyncProperty(queryArbitrary, async (query) => {
      expect(await searchIds(app, query)).toEqual(listExpectedIds(query));
    }),
    { numRuns: 100, examples: Object.keys(COMPARATORS).map((sort) => [{ sort }]) },
  );
});

it('reads the same rows through every access path', async () => {
  await fc.assert(
    fc.asyncProperty(queryArbitrary, async (query) => {
      const expectedIds = listExpectedIds(query);
      for (const { build } of await listStatements(query)) {
        const { rows } = await resources.pool.runStatement(build());
        expect(rows.map((row) => row.id)).toEqual(expectedIds.slice(0, 21));
        if (rows.length < 2) continue;
        const { rows: laterRows } = await resources.pool.runStatement(build(rows[1].sortKey));
        expect(laterRows.map((row) => row.id)).toEqual(expectedIds.slice(2, 23));
      }
    }),
  );
});

it('makes PostgreSQL scan the index of the access path', async () => {
  await context.database.execute(sql`vacuum analyze ad_search`);
  const keyNames = {
    modelId: 'model_',
    cityId: 'city_',
    modelYear: 'year_',
    type: 'type_',
    fuel: 'fuel_',
  };
  await fc.assert(
    fc.asyncProperty(queryArbitrary, async (query) => {
      for (const { path, build } of await listStatements(query)) {
        const { text, values } = build();
        const plan = await resources.pool.runStatement({
          text: `explain (format json) ${text}`,
          values,
        });
        const order = path.indexOrder === 'price_difference' ? 'deal' : path.indexOrder;
        expect(JSON.stringify(plan)).toContain(
          `ad_search_${keyNames[path.keyField] ?? ''}${order}_index`,
        );
      }
    }),
    { numRuns: 40 },
  );
});

it('returns the badge and no private field', async () => {
  const items = await searchAllPages(app, { sort: 'price_difference' });
  expect(items[0].priceComparison).toMatchObject({ differencePercent: -29, priceLevel: 'below' });
  expect(adSummarySchema.array().parse(items)).toEqual(items);
  expect(JSON.stringify(items)).not.toMatch(/ABC1D23|12345\.67|plate|cost|owner|phone/i);
});

const encodeCursor = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');

it.each([
  [{ cursor: '' }, 'cursor'],
  [{ cursor: 'not a cursor' }, 'cursor'],
  [{ cursor: encodeCursor(null) }, 'cursor'],
  [{ cursor: encodeCursor(['newest', 1.5, owner.id]) }, 'cursor'],
  [{ cursor: encodeCursor(['newest', 1e30, owner.id]) }, 'cursor'],
  [{ cursor: encodeCursor(['newest', 1, 'id']) }, 'cursor'],
  [{ cursor: encodeCursor(['price', 1, owner.id]) }, 'cursor'],
  [
    { cursor: encodeCursor(['price_difference', 40_000, 1, owner.id]), sort: 'price_difference' },
    'cursor',
  ],
  [{ sort: 'km' }, 'sort'],
  [{ type: 'boat' }, 'type'],
  [{ yearMin: 2021, yearMax: 2020 }, 'yearMax'],
  [{ priceMax: '1e400' }, 'priceMax'],
  [{ kmMax: -1 }, 'kmMax'],
  [{ cityId: 1_000_001 }, 'cityId'],
  [{ radiusKm: 50 }, 'cityId'],
  [{ q: 'a\0b' }, 'q'],
  [{ q: 'a'.repeat(201) }, 'q'],
])('refuses malformed query %# and names its field', async (query, field) => {
  const response = await requestSearch(app, query);
  expect(response.statusCode).toBe(400);
  expect(Object.keys(response.json().fields)).toEqual([field]);
});

it('continues without a gap or a repeat after ads are published and archived', async () => {
  const expectedIds = listExpectedIds({ sort: 'newest' });
  const { nextCursor } = (await requestSearch(app, {})).json();
  const [published] = await insertVehicles(context, owner.id, [{}]);
  const archivedId = expectedIds[19];
  await context.database.transaction(async (transaction) => {
    await transaction
      .update(vehicles)
      .set({ status: 'archived' })
      .where(eq(vehicles.id, archivedId));
    await syncAdSearch(context, transaction, [archivedId]);
  });

  const { items } = (await requestSearch(app, { cursor: nextCursor })).json();
  expect(items.map((item) => item.id)).toEqual(expectedIds.slice(20, 40));
  expect(await searchIds(app, {})).toEqual([published.id, ...expectedIds.toSpliced(19, 1)]);
});
