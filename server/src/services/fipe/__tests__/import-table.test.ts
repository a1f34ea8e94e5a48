import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { buildFipeCode } from '@tabelou/contract';
import { buildTestTable, importTestTable } from '@tabelou/dev/testing/fipe-tables';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { runPendingRepricing } from '../../search/repricing';
import { importFipeTable, listStoredMonths } from '../import-table';
import { refreshValue } from '../refresh-value';
import { syncFipeTables } from '../sync-tables';
import { ARGO, createFipeFixture, GOL } from './fipe-fixture';

const fixture = await createFipeFixture();
const { app, context, readStoredRows } = fixture;
const { database } = context;
const MAY_ROWS = [ARGO, { ...GOL, valueCentavos: 9_000_000 }];
const JUNE_ROWS = [{ ...ARGO, valueCentavos: 9_000_000 }, GOL];

function buildCodeRows(codeCount) {
  return Array.from({ length: codeCount }, (_, index) => ({
    fipeCode: buildFipeCode(String(index).padStart(6, '0')),
  }));
}

async function searchAdIds(query) {
  return (await app.inject({ url: '/vehicles', query })).json().items.map((item) => item.id);
}

it('requires 99% of the codes of the nearest table that is not newer', async () => {
  await importTestTable(context, '2025-03', buildCodeRows(100));
  await importTestTable(context, '2025-06', buildCodeRows(200));
  const storedRows = await readStoredRows();

  await expect(importTestTable(context, '2025-05', buildCodeRows(98))).rejects.toThrow(
    'has 98 of the 100 FIPE codes of the stored 2025-03 table',
  );
  await expect(importTestTable(context, '2025-06', buildCodeRows(197))).rejects.toThrow(
    'has 197 of the 200 FIPE codes of the stored 2025-06 table',
  );
  expect(await readStoredRows()).toEqual(storedRows);

  await importTestTable(context, '2025-05', buildCodeRows(99));
  await importTestTable(context, '2025-01', buildCodeRows(1));
  expect(await listStoredMonths(database)).toEqual(['2025-06', '2025-05', '2025-03', '2025-01']);
});

it('refuses a month that would outrank every real one', async () => {
  await expect(importTestTable(context, '2052-06', [{}])).rejects.toThrow('is in the future');
});

it('replaces a month that is imported again', async () => {
  await importTestTable(context, '2025-06', [{}, { fuel: 'diesel' }]);
  await importTestTable(context, '2025-06', [{ valueCentavos: 500 }]);
  expect(await readStoredRows()).toMatchObject([{ fuel: 'flex', valueCentavos: 500 }]);
});

it('keeps the newest month current when imports overlap', async () => {
  const months = ['2025-06', '2025-04', '2025-06', '2025-05'];
  await Promise.all(months.map((month) => importTestTable(context, month, [{}])));
  expect(await readStoredRows()).toHaveLength(3);
  expect((await fixture.requestReference(ARGO)).json().referenceMonth).toBe('2025-06');
});

describe('the deal sort and the below-FIPE filter', () => {
  it.each([
    ['a new table', () => importTestTable(context, '2025-06', JUNE_ROWS)],
    [
      'refreshed values',
      () => Promise.all([ARGO, GOL].map((key) => refreshValue(context, key, 'active_ads'))),
    ],
  ])('follow %s', async (_name, storeJuneValues) => {
    await importTestTable(context, '2025-05', MAY_ROWS);
    const [argo, gol] = await fixture.insertAds([ARGO, GOL]);
    await runPendingRepricing(context);
    expect(await searchAdIds({ sort: 'price_difference' })).toEqual([argo.id, gol.id]);

    fixture.publishTable('2025-06', JUNE_ROWS);
    await storeJuneValues();
    await runPendingRepricing(context);
    expect(await searchAdIds({ sort: 'price_difference' })).toEqual([gol.id, argo.id]);
    expect(await searchAdIds({ belowFipeOnly: true })).toEqual([gol.id]);
  });

  it('follow an older table that has a year the newer one omits', async () => {
    await importTestTable(context, '2025-06', [{ modelYear: 2021 }]);
    const [argo] = await fixture.insertAds([ARGO]);
    await runPendingRepricing(context);
    const result = await importFipeTable(context, buildTestTable('2025-05', [ARGO]), 'test');
    await runPendingRepricing(context);
    expect(result).toEqual({ referenceMonth: '2025-05', rowCount: 1, isCurrent: false });
    expect(await searchAdIds({ belowFipeOnly: true })).toEqual([argo.id]);
  });
});

describe('a process killed with SIGKILL', () => {
  /** Holds a lock that stops the child's import at its first write to `tableName`, then kills it. */
  async function killImportAt(tableName, inspectWhileBlocked) {
    await database.transaction(async (transaction) => {
      await transaction.execute(sql`lock table ${sql.identifier(tableName)} in share mode`);
      const script = path.join(import.meta.dirname, 'import-process.ts');
      const tableJson = JSON.stringify(buildTestTable('2025-06', JUNE_ROWS));
      const child = spawn(
        process.execPath,
        ['--import', 'tsx', script, fixture.databaseUrl, tableJson],
        { stdio: 'inherit' },
      );
      const exitEvent = once(child, 'exit');
      try {
        const isBlocked = sql`datname = current_database() and wait_event = 'relation'`;
        await expect
          .poll(() => database.$count(sql`pg_stat_activity`, isBlocked), { timeout: 50_000 })
          .toBe(1);
        await inspectWhileBlocked();
      } finally {
        child.kill('SIGKILL');
        await exitEvent;
      }
    });
  }

  it.each([
    ['fipe_tables', '2025-05', 2],
    ['repricing_requests', '2025-05', 2],
    ['ad_search', '2025-06', 4],
  ])('before writing %s leaves the whole %s table', async (tableName, currentMonth, rowCount) => {
    await importTestTable(context, '2025-05', MAY_ROWS);
    const [, gol] = await fixture.insertAds([ARGO, GOL]);
    await runPendingRepricing(context);

    await killImportAt(tableName, async () => {
      const { items } = (await app.inject('/vehicles')).json();
      const months = items.map((item) => item.priceComparison.referenceMonth);
      expect(months).toEqual([currentMonth, currentMonth]);
    });
    expect((await listStoredMonths(database))[0]).toBe(currentMonth);
    expect(await readStoredRows()).toHaveLength(rowCount);

    fixture.publishTable('2025-06', JUNE_ROWS);
    await syncFipeTables(context);
    await runPendingRepricing(context);
    expect(await searchAdIds({ belowFipeOnly: true })).toEqual([gol.id]);
  });
});
