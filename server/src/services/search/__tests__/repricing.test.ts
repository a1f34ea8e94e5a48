import { fork } from 'node:child_process';
import { once } from 'node:events';
import { buildFipeCode } from '@tabelou/contract';
import { importTestTable } from '@tabelou/dev/testing/fipe-tables';
import { insertUser, insertVehicles } from '@tabelou/dev/testing/insert-rows';
import { createTestApp } from '@tabelou/dev/testing/test-app';
import { eq, inArray, sql } from 'drizzle-orm';
import { afterAll, beforeEach, expect, it, onTestFinished } from 'vitest';
import { adSearch, repricingRequests } from '../../../models/ad-search';
import { referenceValues } from '../../../models/reference-values';
import { vehicles } from '../../../models/vehicles';
import { requestRepricing, runPendingRepricing } from '../repricing';
import { syncAdSearch } from '../sync-ad-search';
import { searchAllPages, searchIds } from './search-client';

const { app, context, databaseUrl, close } = await createTestApp();
const { database } = context;
afterAll(close);

const FIPE_CODES = ['001494', '001495'].map(buildFipeCode);
const AD_COUNT = 50;
const BATCH_SIZE = 10;
const POLL_OPTIONS = { timeout: 50_000 };
const owner = await insertUser(context);
let ads;

function importValue(valueCentavos) {
  const rows = FIPE_CODES.map((fipeCode) => ({ fipeCode, valueCentavos }));
  return importTestTable(context, '2025-01', rows);
}

async function updateVehicles(transaction, ids, fields) {
  await transaction.update(vehicles).set(fields).where(inArray(vehicles.id, ids));
  await syncAdSearch(context, transaction, ids);
}

function countStored(differencePercent) {
  return database.$count(adSearch, eq(adSearch.differencePercent, differencePercent));
}

async function countLockWaiters() {
  const { rows } = await database.execute(sql`
    select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`);
  return rows.length;
}

async function expectStoredDifferencesToMatchBadges() {
  const stored = await database.select().from(adSearch);
  const items = await searchAllPages(app);
  expect(new Map(stored.map((row) => [row.vehicleId, row.differencePercent]))).toEqual(
    new Map(items.map((item) => [item.id, item.priceComparison?.differencePercent ?? null])),
  );
  expect(await database.$count(repricingRequests)).toBe(0);
}

/** Blocks the updates that `triggerClause` selects until the returned function is called. */
async function blockUpdates(triggerClause) {
  const client = await database.$client.connect();
  await client.query(`
    select pg_advisory_lock(1);
    create or replace function wait_for_test() returns trigger language plpgsql as
      'begin perform pg_advisory_xact_lock(1); return new; end';
    create trigger wait_for_test before update on ad_search ${triggerClause}
      execute function wait_for_test()`);
  onTestFinished(async () => {
    client.release(true);
    await database.execute(sql`drop trigger wait_for_test on ad_search`);
  });
  return () => client.query('select pg_advisory_unlock(1)');
}

beforeEach(async () => {
  await database.delete(vehicles);
  await importValue(9_000_000);
  await runPendingRepricing(context);
  const fieldSets = Array.from({ length: AD_COUNT }, (_, index) => ({
    fipeCode: FIPE_CODES[index % 2],
    askingPriceCentavos: 9_000_000,
    publishedAt: new Date(1_700_000_000_000 + index),
  }));
  ads = await insertVehicles(context, owner.id, fieldSets);
});

it('applies a new table to the below-FIPE filter, once across concurrent runs', async () => {
  expect(await searchIds(app, { belowFipeOnly: true })).toEqual([]);
  await importValue(10_000_000);
  const results = await Promise.all([1, 2].map(() => runPendingRepricing(context, BATCH_SIZE)));
  expect(results[0].repricedCount + results[1].repricedCount).toBe(AD_COUNT);
  expect(await searchIds(app, { belowFipeOnly: true })).toHaveLength(AD_COUNT);
  expect(await runPendingRepricing(context)).toEqual({ repricedCount: 0 });
});

it('queues a job for the batches beyond the limit of a run', async () => {
  await importValue(10_000_000);
  await database.execute(sql`select graphile_worker.remove_job('reprice-ads')`);
  expect(await runPendingRepricing(context, BATCH_SIZE, 2)).toEqual({ repricedCount: 20 });
  const { rows } = await database.execute(sql`select task_identifier from graphile_worker.jobs`);
  expect(rows).toContainEqual({ task_identifier: 'reprice-ads' });
});

it('applies a refreshed value to the sort', async () => {
  const [fipeCode] = FIPE_CODES;
  await database.transaction(async (transaction) => {
    await transaction
      .update(referenceValues)
      .set({ valueCentavos: 10_000_000 })
      .where(eq(referenceValues.fipeCode, fipeCode));
    await requestRepricing(transaction, [{ fipeCode }]);
  });
  expect(await runPendingRepricing(context, BATCH_SIZE)).toEqual({ repricedCount: 25 });
  const items = await searchAllPages(app, { sort: 'price_difference' });
  expect(items.map((item) => item.fipeCode)).toEqual(ads.map((ad) => ad.fipeCode).sort());
});

it('reprices an ad whose publication read the old value and commits after the import', async () => {
  const [draft] = await insertVehicles(context, owner.id, [
    { status: 'draft', fipeCode: FIPE_CODES[0] },
  ]);
  let repricing;
  await database.transaction(async (transaction) => {
    await updateVehicles(transaction, [draft.id], { status: 'active' });
    await importValue(10_000_000);
    repricing = runPendingRepricing(context);
    await expect.poll(countLockWaiters, POLL_OPTIONS).toBe(1);
  });
  await repricing;
  expect(await countStored(-10)).toBe(AD_COUNT + 1);
});

it('keeps a price edit that commits between the read and the write of a batch', async () => {
  await importValue(10_000_000);
  const unblock = await blockUpdates(`for each statement when (current_query() ~ 'skip locked')`);
  const repricing = runPendingRepricing(context);
  await expect.poll(countLockWaiters, POLL_OPTIONS).toBe(1);
  await database.transaction((transaction) =>
    updateVehicles(transaction, [ads[0].id], { askingPriceCentavos: 12_000_000 }),
  );
  await unblock();
  await repricing;
  expect([await countStored(20), await countStored(-10)]).toEqual([1, AD_COUNT - 1]);
});

it('returns to an ad that was locked by an edit that rolls back', async () => {
  await importValue(10_000_000);
  const unblock = await blockUpdates(`for each statement when (current_query() ~ 'skip locked')`);
  const repricing = runPendingRepricing(context);
  await expect.poll(countLockWaiters, POLL_OPTIONS).toBe(1);
  const edit = database.transaction(async (transaction) => {
    await updateVehicles(transaction, [ads[0].id], { askingPriceCentavos: 12_000_000 });
    await unblock();
    await expect.poll(() => countStored(-10), POLL_OPTIONS).toBe(AD_COUNT - 1);
    transaction.rollback();
  });
  await expect(edit).rejects.toThrow('Rollback');
  await repricing;
  expect(await countStored(-10)).toBe(AD_COUNT);
});

it('ends consistent when imports, bulk edits and repricing overlap', async () => {
  const ids = ads.map((ad) => ad.id);
  async function repeat(operation) {
    for (let round = 1; round <= 6; round++) await operation(round);
  }
  await Promise.all([
    repeat((round) => importValue(9_000_000 + round * 300_000)),
    repeat(() => runPendingRepricing(context, BATCH_SIZE)),
    ...[ids.slice(0, 15), ids.slice(30).reverse()].map((editedIds) =>
      repeat((round) =>
        database.transaction((transaction) =>
          updateVehicles(transaction, editedIds, { askingPriceCentavos: round * 2_000_000 }),
        ),
      ),
    ),
  ]);
  await runPendingRepricing(context);
  await expectStoredDifferencesToMatchBadges();
});

it('answers searches during a run, and resumes after its process is killed', async () => {
  await importValue(10_000_000);
  const unblock = await blockUpdates(`for each row when (old.vehicle_id = '${ads[25].id}')`);
  const child = fork(`${import.meta.dirname}/run-repricing.ts`, [databaseUrl, `${BATCH_SIZE}`], {
    execArgv: ['--import', 'tsx'],
  });
  onTestFinished(() => child.kill('SIGKILL'));
  await expect.poll(countLockWaiters, POLL_OPTIONS).toBe(1);
  const items = await searchAllPages(app);
  expect(items.map((item) => item.priceComparison.differencePercent)).toEqual(ads.map(() => -10));

  child.kill('SIGKILL');
  await once(child, 'exit');
  await unblock();
  expect(await countStored(-10)).toBe(2 * BATCH_SIZE);
  expect(await runPendingRepricing(context, BATCH_SIZE)).toEqual({ repricedCount: 30 });
  await expectStoredDifferencesToMatchBadges();
});
