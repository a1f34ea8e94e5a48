import { buildFipeCode, MAX_BULK_ROW_COUNT } from '@tabelou/contract';
import { createTestApp } from '@tabelou/dev/testing/test-app';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { connectDatabase } from '../../core/database';
import { catalogueRevision, fipeVersions } from '../../models/fipe-versions';
import { getCatalogue } from '../../services/catalogue/catalogue';
import { storeCatalogue } from '../../services/catalogue/store-catalogue';

const { app, context, databaseUrl, close } = await createTestApp();
afterAll(close);

function createRows(digits, type, brandName, versionName, yearFuels) {
  const version = { type, fipeCode: buildFipeCode(digits), brandName, versionName };
  return yearFuels.map(([modelYear, fuel]) => ({
    ...version,
    modelYear,
    fuel,
    valueCentavos: 100,
  }));
}

const OCTOBER_TABLE = {
  referenceMonth: '2024-10',
  rows: [
    ...createRows('099001', 'car', 'VW - VolksWagen', 'Gol Praia 1.0', [
      [1995, 'ethanol'],
      [1995, 'gasoline'],
      [2010, 'flex'],
    ]),
    ...createRows('099002', 'car', 'VW - VolksWagen', 'GOL Serra 1.6', [[2012, 'flex']]),
    ...createRows('099003', 'car', 'VW - VolksWagen', 'Aurora 1.0', [[null, 'hybrid']]),
    ...createRows('099004', 'car', 'Citroën', 'C3 Urbano 1.0', [[2020, 'flex']]),
    ...createRows('599001', 'truck', 'VOLKSWAGEN', '9-999 Delivery', [[2020, 'diesel']]),
  ],
};
const SEPTEMBER_TABLE = {
  referenceMonth: '2024-09',
  rows: [
    ...createRows('099002', 'car', 'VW - VolksWagen', 'Gol Ser. 1.6', [[2011, 'flex']]),
    ...createRows('099005', 'car', 'Fiat', 'Uno Urbano 1.0', [[2011, 'flex']]),
  ],
};
const GOL_QUERY = { type: 'car', brand: 'Volkswagen', model: 'Gol' };

function storeTable(table, database = context.database) {
  return database.transaction((transaction) => storeCatalogue(transaction, table));
}

async function clearCatalogue() {
  await context.database.delete(fipeVersions);
  await context.database.delete(catalogueRevision);
}

async function listItems(resource, query) {
  const response = await app.inject({ url: `/catalogue/${resource}`, query });
  expect(response.json()).toEqual({ items: expect.any(Array), nextCursor: null });
  return response.json().items;
}

function postMatches(queries) {
  return app.inject({ method: 'POST', url: '/catalogue/matches', payload: { queries } });
}

beforeEach(async () => {
  await clearCatalogue();
  await storeTable(OCTOBER_TABLE);
});

it('lists brands, models and years in picker order', async () => {
  expect(await listItems('brands', { type: 'car' })).toEqual(['Citroën', 'Volkswagen']);
  expect(await listItems('brands', { type: 'truck' })).toEqual(['Volkswagen']);
  expect(await listItems('models', GOL_QUERY)).toEqual(['Aurora', 'Gol']);
  expect(await listItems('years', GOL_QUERY)).toEqual([2012, 2010, 1995]);
});

it('finds a brand without its case and accents, and lists nothing for an unknown one', async () => {
  expect(await listItems('models', { type: 'car', brand: 'CITROEN' })).toEqual(['C3']);
  expect(await listItems('models', { type: 'car', brand: 'Outra' })).toEqual([]);
});

it("lists a year's versions with that year's fuels", async () => {
  expect(await listItems('versions', { ...GOL_QUERY, modelYear: '1995' })).toEqual([
    {
      ...GOL_QUERY,
      fipeCode: buildFipeCode('099001'),
      version: 'Gol Praia 1.0',
      modelYears: [2010, 1995],
      fuels: ['gasoline', 'ethanol'],
    },
  ]);
  expect(await listItems('versions', GOL_QUERY)).toMatchObject([
    { fuels: ['flex', 'gasoline', 'ethanol'] },
    { fuels: ['flex'] },
  ]);
});

it("offers a 0 km-only version as the table's year and the next", async () => {
  const query = { ...GOL_QUERY, model: 'Aurora' };
  expect(await listItems('years', query)).toEqual([2025, 2024]);
  expect(await listItems('versions', { ...query, modelYear: '2025' })).toMatchObject([
    { version: 'Aurora 1.0', fuels: ['hybrid'] },
  ]);
});

it('answers with empty lists before the first import', async () => {
  await clearCatalogue();
  expect(await listItems('brands', { type: 'car' })).toEqual([]);
  expect(await listItems('matches', { q: 'vw gol' })).toEqual([]);
});

it('ranks versions for free text', async () => {
  expect(await listItems('matches', { type: 'car', q: 'vw gol', modelYear: '2010' })).toMatchObject(
    [{ version: 'Gol Praia 1.0', fuels: ['flex'] }, { version: 'GOL Serra 1.6' }],
  );
});

it('answers a full batch in the order of its queries', async () => {
  const queries = Array.from({ length: MAX_BULK_ROW_COUNT }, (_, index) => ({
    q: index % 2 ? 'sem veículo' : 'gol serra',
  }));
  const { results } = (await postMatches(queries)).json();
  expect(results.map((matches) => matches[0]?.version)).toEqual(
    queries.map((_, index) => (index % 2 ? undefined : 'GOL Serra 1.6')),
  );
  expect((await postMatches([...queries, { q: 'gol' }])).json().fields).toEqual({
    queries: 'too_big',
  });
});

it.each([
  ['brands?type=boat', 'type'],
  ['models?type=car', 'brand'],
  ['versions?type=car&brand=Fiat&model=Uno&modelYear=32000', 'modelYear'],
  ['matches?q=%20', 'q'],
  [`matches?q=${'a'.repeat(201)}`, 'q'],
])('names the invalid field of request %#', async (path, field) => {
  const response = await app.inject(`/catalogue/${path}`);
  expect(response.statusCode).toBe(400);
  expect(Object.keys(response.json().fields)).toEqual([field]);
});

it('takes names from the newest month and years from all, in any import order', async () => {
  await storeTable(SEPTEMBER_TABLE);
  const catalogue = await getCatalogue(context);
  expect(catalogue.versionsByCode.get(buildFipeCode('099002'))).toMatchObject({
    version: 'GOL Serra 1.6',
    modelYears: [2012, 2011],
  });

  await clearCatalogue();
  await storeTable(SEPTEMBER_TABLE);
  await storeTable(OCTOBER_TABLE);
  expect(await getCatalogue(context)).toEqual(catalogue);
});

it('keeps one catalogue object until another connection pool stores a table', async () => {
  const [first, second] = await Promise.all([
    getCatalogue(context),
    context.database.transaction((transaction) => getCatalogue(context, transaction)),
  ]);
  expect(second).toBe(first);

  const otherDatabase = await connectDatabase({ url: databaseUrl }, context.logger);
  await storeTable(SEPTEMBER_TABLE, otherDatabase);
  await otherDatabase.$client.end();
  expect(await listItems('brands', { type: 'car' })).toContain('Fiat');
});

it('does not serve a table whose import was rolled back', async () => {
  const failedImport = context.database.transaction(async (transaction) => {
    await storeCatalogue(transaction, SEPTEMBER_TABLE);
    expect((await getCatalogue(context, transaction)).versions).toHaveLength(6);
    transaction.rollback();
  });
  await expect(failedImport).rejects.toThrow('Rollback');
  expect(await listItems('brands', { type: 'car' })).not.toContain('Fiat');
});
