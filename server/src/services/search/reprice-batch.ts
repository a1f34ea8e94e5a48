import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Transaction } from '../../core/database';
import { adSearch, type RepricingRequestRow } from '../../models/ad-search';
import { vehicles } from '../../models/vehicles';
import type { ServiceContext } from '../context';
import { findDifferencePercents, PRICING_COLUMNS } from './difference-percents';

type RepricingPosition = Pick<RepricingRequestRow, 'lastPublishedAtMs' | 'lastVehicleId'>;

interface BatchResult {
  updatedCount: number;
  /** The codes of ads that another transaction held or changed; they need another pass. */
  skippedFipeCodes: string[];
  /** Null after the request's last batch. */
  nextPosition: RepricingPosition | null;
}

interface DifferenceChange {
  vehicleId: string;
  rowVersion: string;
  differencePercent: number | null;
}

/**
 * Returns the ids of the updated rows. It never waits for a row lock, so it cannot deadlock with a
 * seller's bulk edit, and it leaves alone a row that was written after `rowVersion` was read.
 */
async function storeDifferences(
  transaction: Transaction,
  changes: DifferenceChange[],
): Promise<Set<string>> {
  const { rows } = await transaction.execute<{ vehicle_id: string }>(sql`
    update ${adSearch} set difference_percent = changes.difference_percent
    from unnest(
      ${sql.param(changes.map((change) => change.vehicleId))}::uuid[],
      ${sql.param(changes.map((change) => change.rowVersion))}::xid[],
      ${sql.param(changes.map((change) => change.differencePercent))}::integer[]
    ) as changes (vehicle_id, row_version, difference_percent),
    lateral (
      select ctid from ${adSearch}
      where vehicle_id = changes.vehicle_id and xmin = changes.row_version
      for no key update skip locked
    ) as locked
    where ${adSearch}.ctid = locked.ctid
    returning ${adSearch.vehicleId}`);
  return new Set(rows.map((row) => row.vehicle_id));
}

/** Recomputes the stored difference of the next `batchSize` ads of `request`. */
export async function repriceBatch(
  context: ServiceContext,
  transaction: Transaction,
  { fipeCodes, lastPublishedAtMs, lastVehicleId }: RepricingRequestRow,
  batchSize: number,
): Promise<BatchResult> {
  // Parallel workers would start for every batch and take cores from search.
  await transaction.execute(sql`set local max_parallel_workers_per_gather = 0`);
  // Publication order is close to the tables' physical order, so a batch touches few pages.
  const sortKey = [adSearch.publishedAtMs, adSearch.vehicleId];
  const ads = await transaction
    .select({
      ...PRICING_COLUMNS,
      vehicleId: adSearch.vehicleId,
      publishedAtMs: adSearch.publishedAtMs,
      storedPercent: adSearch.differencePercent,
      rowVersion: sql<string>`${adSearch}.xmin`,
    })
    .from(adSearch)
    .innerJoin(vehicles, eq(vehicles.id, adSearch.vehicleId))
    .where(
      and(
        fipeCodes
          ? sql`${adSearch.fipeCode} = any(${sql.param(fipeCodes)})`
          : isNotNull(adSearch.fipeCode),
        sql`${sortKey} > ${[lastPublishedAtMs, lastVehicleId]}`.if(lastVehicleId),
      ),
    )
    .orderBy(...sortKey)
    .limit(batchSize);

  const percents = await findDifferencePercents(context, transaction, ads);
  const changes = ads.flatMap(({ vehicleId, fipeCode, rowVersion, storedPercent }, index) => {
    const differencePercent = percents[index] ?? null;
    if (differencePercent === storedPercent) return [];
    return { vehicleId, fipeCode, rowVersion, differencePercent };
  });
  const updatedIds = await storeDifferences(transaction, changes);
  const lastAd = ads[batchSize - 1];
  return {
    updatedCount: updatedIds.size,
    skippedFipeCodes: changes
      .filter((change) => !updatedIds.has(change.vehicleId))
      .flatMap((change) => change.fipeCode ?? []),
    nextPosition: lastAd
      ? {
          lastPublishedAtMs: lastAd.publishedAtMs,
          lastVehicleId: lastAd.vehicleId,
        }
      : null,
  };
}
