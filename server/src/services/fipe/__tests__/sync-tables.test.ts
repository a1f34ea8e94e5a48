import { buildTestTable, importTestTable } from '@tabelou/dev/testing/fipe-tables';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { syncFipeTableJob } from '../../../jobs/sync-fipe-table';
import { lookUpValues } from '../lookup';
import { refreshValue } from '../refresh-value';
import { getFipeStatus } from '../status';
import { syncFipeTables } from '../sync-tables';
import { ARGO, createFipeFixture, GOL } from './fipe-fixture';

const fixture = await createFipeFixture();
const { context, publishTable } = fixture;

async function isExpiredAt(time) {
  fixture.setNow(time);
  const vehicles = [{ ...ARGO, fuel: null, zeroKm: false }];
  const [{ staleKeys }] = await lookUpValues(context, context.database, vehicles);
  return staleKeys.length > 0;
}

it('imports the newest published month, then the earlier ones of the last 12', async () => {
  for (const month of ['2024-05', '2024-06', '2025-01', '2025-04']) publishTable(month, [{}]);
  expect(await syncFipeTables(context)).toEqual({
    currentMonth: '2025-04',
    importedMonths: ['2025-04', '2025-01', '2024-06'],
    failures: [],
    isCheckComplete: true,
  });

  fixture.provider.requestPaths = [];
  publishTable('2025-06', [{}]);
  expect(await syncFipeTables(context)).toMatchObject({ importedMonths: ['2025-06'] });
  expect(fixture.provider.requestPaths).toHaveLength(10);
});

it('takes the month from the file, not from its address', async () => {
  context.fipeTableProvider = { fetchTable: async () => buildTestTable('2025-05', [{}]) };
  const summary = await syncFipeTables(context);
  expect(summary).toMatchObject({ currentMonth: '2025-05', importedMonths: ['2025-05'] });
  expect(summary.failures[0].message).toBe('The file for 2025-04 holds the 2025-05 table.');
});

it('reports a table that lacks stored codes as a provider failure', async () => {
  await importTestTable(context, '2025-05', [ARGO, GOL]);
  publishTable('2025-06', [ARGO]);
  const summary = await syncFipeTables(context);
  expect(summary).toMatchObject({ currentMonth: '2025-05', isCheckComplete: false });
  const { tableProvider } = await getFipeStatus(context);
  expect(tableProvider.lastFailureMessage).toContain('has 1 of the 2 FIPE codes');
});

it('takes the previous month when the newest file is invalid', async () => {
  publishTable('2025-06', [{ valueCentavos: 0 }]);
  publishTable('2025-05', [{}]);
  expect(await syncFipeTables(context)).toMatchObject({
    currentMonth: '2025-05',
    failures: [{ month: '2025-06' }],
  });
});

it('names the setting when no month exists', async () => {
  await syncFipeTables(context);
  const { tableProvider } = await getFipeStatus(context);
  expect(tableProvider.lastFailureMessage).toContain('FIPE_TABLE_URL');
});

it('fails when the provider has no table for two months, and keeps the stored one', async () => {
  publishTable('2025-04', [ARGO]);
  await syncFipeTables(context);
  expect(await syncFipeTables(context)).toMatchObject({
    currentMonth: '2025-04',
    failures: [{ message: 'No table exists for 2025-05 or later. Check FIPE_TABLE_URL.' }],
  });
});

it('gives two instances that sync together one table', async () => {
  publishTable('2025-06', [ARGO, GOL]);
  const summaries = await Promise.all([context, fixture.createInstance()].map(syncFipeTables));
  expect(summaries.flatMap((summary) => summary.failures)).toEqual([]);
  expect(await fixture.readStoredRows()).toHaveLength(2);
});

it('queues one retry for an hour after a failed check', async () => {
  fixture.provider.faults.table = 'html_200';
  await syncFipeTableJob.run(context, {});
  await syncFipeTableJob.run(context, {});
  const isRetry = sql`task_identifier = 'sync-fipe-table' and run_at = '2025-06-15T16:00:00Z'`;
  expect(await context.database.$count(sql`graphile_worker.jobs`, isRetry)).toBe(1);
});

describe('expiry', () => {
  it('comes 30 days after the import', async () => {
    await importTestTable(context, '2025-06', [{}]);
    expect(await isExpiredAt('2025-07-15T14:59:00Z')).toBe(false);
    expect(await isExpiredAt('2025-07-15T15:00:00Z')).toBe(true);
  });

  it('is postponed to the end of day 5 of the next month by a check that finds no newer table', async () => {
    fixture.setNow('2025-05-01T12:00:00Z');
    await importTestTable(context, '2025-05', [{}]);
    expect(await isExpiredAt('2025-06-02T12:00:00Z')).toBe(true);
    await syncFipeTables(context);
    expect(await isExpiredAt('2025-06-06T02:59:00Z')).toBe(false);
    expect(await isExpiredAt('2025-06-06T03:00:00Z')).toBe(true);
    await syncFipeTables(context);
    expect(await isExpiredAt('2025-06-06T03:00:00Z')).toBe(true);
  });

  it('is not postponed by a failed check', async () => {
    fixture.setNow('2025-05-01T12:00:00Z');
    await importTestTable(context, '2025-05', [{}]);
    fixture.setNow('2025-06-02T12:00:00Z');
    fixture.provider.faults.table = 'html_200';
    await syncFipeTables(context);
    expect(await isExpiredAt('2025-06-02T12:00:00Z')).toBe(true);
  });

  it('comes at once when a newer table omits the value, until the API confirms it', async () => {
    await importTestTable(context, '2025-04', [{}]);
    await importTestTable(context, '2025-05', [{ modelYear: 2021 }]);
    expect(await isExpiredAt('2025-06-15T16:00:00Z')).toBe(true);

    publishTable('2025-05', [{}]);
    await refreshValue(context, ARGO, 'expired_value');
    expect(await isExpiredAt('2025-07-15T16:00:00Z')).toBe(true);
    expect(await isExpiredAt('2025-07-15T15:59:00Z')).toBe(false);

    await importTestTable(context, '2025-06', [{ modelYear: 2021 }]);
    expect(await isExpiredAt('2025-07-15T15:59:00Z')).toBe(true);
  });
});

it('reports the table, the providers, the quota and the badges', async () => {
  expect(await getFipeStatus(context)).toMatchObject({
    currentTable: null,
    badges: { currentBadgePercent: null },
  });
  publishTable('2025-05', [{}, { modelYear: 2019 }]);
  publishTable('2025-06', [{}]);
  await syncFipeTables(context);
  const outdatedAd = { ...ARGO, modelYear: 2019 };
  await fixture.insertAds([ARGO, ARGO, outdatedAd, GOL, {}, { ...ARGO, status: 'draft' }]);
  fixture.provider.faults.api = 'status_401';
  await refreshValue(context, GOL, 'missing_value');

  expect(await getFipeStatus(context)).toMatchObject({
    currentTable: { referenceMonth: '2025-06', rowCount: 1 },
    storedMonthCount: 2,
    tableProvider: { lastSuccessAt: context.getNow(), lastFailureAt: null },
    apiProvider: {
      lastSuccessAt: null,
      lastFailureAt: context.getNow(),
      lastFailureMessage: expect.stringContaining('HTTP 401'),
    },
    quota: { dailyLimit: 1000, remainingCount: 999 },
    badges: { activeAdCount: 5, outdatedBadgeCount: 1, currentBadgePercent: 40 },
  });
});
