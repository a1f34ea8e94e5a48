import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parseFuel } from '@tabelou/contract';
import { getRealDataPath, readRealAds } from '@tabelou/dev/testing/real-data';
import { createTestContext } from '@tabelou/dev/testing/test-context';
import { sql } from 'drizzle-orm';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { getCatalogue } from '../../catalogue/catalogue';
import { parseFipeTable } from '../../fipe-table-file/parse-fipe-table';
import { importFipeTable } from '../import-table';
import { lookUpValues } from '../lookup';
import { findPriceComparisons } from '../price-comparisons';
import { refreshValue } from '../refresh-value';
import { syncFipeTables } from '../sync-tables';
import { createFipeFixture } from './fipe-fixture';

const fixture = await createFipeFixture();
const { context } = fixture;
const OCTOBER_TIME = '2026-10-15T12:00:00Z';
const [AUGUST, SEPTEMBER, OCTOBER] = [
  'parallelum-2026-08.csv',
  'fipex-2026-09.tsv',
  'fipex-2026-10.tsv',
].map((name) => parseFipeTable(readFileSync(getRealDataPath(`fipe/${name}`))));

async function importOctober() {
  fixture.setNow(OCTOBER_TIME);
  await importFipeTable(context, OCTOBER, 'test');
}

function toVehicle({ fipeCode, modelYear, fuel }) {
  return { fipeCode, modelYear, fuel, zeroKm: modelYear === null, askingPriceCentavos: 100 };
}

it('returns all 51,247 rows of a table downloaded over HTTPS exactly', async () => {
  fixture.setNow(OCTOBER_TIME);
  fixture.provider.tables = [SEPTEMBER, OCTOBER];
  expect((await syncFipeTables(context)).importedMonths).toEqual(['2026-10', '2026-09']);

  // Read without the production parser, so that its errors cannot cancel out.
  const text = readFileSync(getRealDataPath('fipe/fipex-2026-10.tsv'), 'utf8');
  const records = Papa.parse(text, { header: true, skipEmptyLines: true }).data;
  const vehicles = records.map((record) =>
    toVehicle({
      fipeCode: record.codigo_fipe,
      modelYear: Number(record.ano_modelo) || null,
      fuel: parseFuel(record.nome_combustivel),
    }),
  );
  const comparisons = await findPriceComparisons(context, context.database, vehicles);
  const mismatches = records.filter(
    (record, index) =>
      comparisons[index]?.referenceValue !== record.valor_centavos / 100 ||
      comparisons[index].referenceFuel !== vehicles[index].fuel ||
      comparisons[index].referenceMonth !== '2026-10',
  );
  expect([records.length, mismatches]).toEqual([51_247, []]);
});

it('answers the documented examples', async () => {
  await importOctober();
  const examples = [
    [{ fipeCode: '009164-2', modelYear: 2022, fuel: 'flex' }, 194_551],
    [{ fipeCode: '005024-5', modelYear: 1995, fuel: 'gasoline' }, 27_118],
    [{ fipeCode: '005024-5', modelYear: 1995, fuel: 'ethanol' }, 10_240],
    [{ fipeCode: '005024-5', modelYear: 1995, fuel: 'diesel' }, undefined],
    [{ fipeCode: '005556-5', modelYear: 2026, fuel: 'flex' }, 130_474],
    [{ fipeCode: '005556-5', modelYear: 2026, fuel: 'flex', zeroKm: true }, 139_637],
    [{ fipeCode: '009164-2', modelYear: 2018 }, undefined],
  ];
  for (const [query, value] of examples) {
    const response = await fixture.requestReference(query);
    expect([response.statusCode, response.json().value]).toEqual([value ? 200 : 404, value]);
  }
});

it('compares at least 99.5% of the coded real ads', async ({ annotate }) => {
  await importOctober();
  const vehicles = readRealAds()
    .filter((ad) => ad.fipe_code)
    .map((ad) => ({
      fipeCode: ad.fipe_code,
      modelYear: Number(ad.model_year) || null,
      fuel: parseFuel(ad.fuel),
      zeroKm: false,
      askingPriceCentavos: Math.round(Number(ad.price_brl) * 100),
    }));
  const comparisons = await findPriceComparisons(context, context.database, vehicles);
  const comparedCount = comparisons.filter(Boolean).length;
  await annotate(`${comparedCount} of ${vehicles.length} ads have a comparison`);
  expect(comparedCount / vehicles.length).toBeGreaterThanOrEqual(0.995);
});

it('reaches every real kind of code and fuel through the per-vehicle API', async () => {
  fixture.setNow(OCTOBER_TIME);
  fixture.provider.tables = [OCTOBER];
  const getKind = (row) => `${row.fipeCode[0]} ${row.type} ${row.fuel}`;
  const rows = [...new Map(OCTOBER.rows.map((row) => [getKind(row), row])).values()];
  for (const { fipeCode, modelYear } of rows) {
    await refreshValue(context, { fipeCode, modelYear: modelYear ?? 0 }, 'active_ads');
  }
  const results = await lookUpValues(context, context.database, rows.map(toVehicle));
  expect(results.map((result) => result.value?.valueCentavos)).toEqual(
    rows.map((row) => row.valueCentavos),
  );
});

it('imports the three tables in any order to the same result', async () => {
  const vehicles = [AUGUST, SEPTEMBER, OCTOBER].flatMap((table) => table.rows.map(toVehicle));

  async function importAndHash(tables) {
    const { context, close } = await createTestContext({ getNow: () => new Date(OCTOBER_TIME) });
    try {
      for (const table of tables) await importFipeTable(context, table, 'test');
      const { rows } = await context.database.execute(sql`
        select md5(string_agg(stored::text, '' order by stored)) from reference_values as stored`);
      const { versions } = await getCatalogue(context);
      const results = await lookUpValues(context, context.database, vehicles);
      return [rows, versions, results].map((value) => hash('sha256', JSON.stringify(value)));
    } finally {
      await close();
    }
  }

  const expectedHashes = await importAndHash([AUGUST, SEPTEMBER, OCTOBER]);
  for (const tables of [
    [AUGUST, OCTOBER, SEPTEMBER],
    [SEPTEMBER, AUGUST, OCTOBER],
    [SEPTEMBER, OCTOBER, AUGUST],
    [OCTOBER, AUGUST, SEPTEMBER],
    [OCTOBER, SEPTEMBER, AUGUST],
  ]) {
    expect(await importAndHash(tables)).toEqual(expectedHashes);
  }
});
