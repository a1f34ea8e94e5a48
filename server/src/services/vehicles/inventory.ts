import {
  getBusinessDate,
  toReais,
  type InventoryPage,
  type InventoryQuery,
  type InventoryVehicle,
} from '@tabelou/contract';
import { and, count, desc, eq, inArray } from 'drizzle-orm';
import type { Executor } from '../../core/database';
import { buildPage } from '../../core/pagination';
import { vehicles, type VehicleRow } from '../../models/vehicles';
import type { ServiceContext } from '../context';
import { findPreviousPriceLevels } from '../fipe/reference-history';
import { getAccessQuery } from '../photos/photo-urls';
import { PRICING_COLUMNS } from '../search/difference-percents';
import { buildVehicleSummaries, type VehicleSummary } from './ad-summaries';
import { buildCreationCursorCondition } from './creation-cursor';
import { getDaysInStock } from './days-in-stock';
import { buildActiveAdCondition } from './vehicle-store';

const PAGE_SIZE = 100;

/** The result holds the private fields, so it is only for the owner of `rows`. */
export async function buildInventoryVehicles(
  context: ServiceContext,
  executor: Executor,
  rows: VehicleRow[],
): Promise<InventoryVehicle[]> {
  const summaries = await buildVehicleSummaries(context, executor, rows);
  const previousPriceLevels = await findPreviousPriceLevels(context, executor, rows);
  const today = getBusinessDate(context.getNow());
  return rows.map((row, index) => {
    const summary = summaries[index] as VehicleSummary;
    return {
      ...summary,
      thumbnailUrl: summary.thumbnailUrl && summary.thumbnailUrl + getAccessQuery(row),
      status: row.status,
      plate: row.plate,
      purchaseCost: toReais(row.purchaseCostCentavos),
      extraCosts: toReais(row.extraCostsCentavos),
      acquiredAt: row.acquiredAt,
      soldAt: row.soldAt,
      salePrice: toReais(row.salePriceCentavos),
      daysInStock: getDaysInStock(row, today),
      previousPriceLevel: previousPriceLevels[index] ?? null,
    };
  });
}

async function countByStatus(
  executor: Executor,
  ownerId: string,
): Promise<InventoryPage['statusCounts']> {
  const groups = await executor
    .select({ status: vehicles.status, vehicleCount: count() })
    .from(vehicles)
    .where(eq(vehicles.ownerId, ownerId))
    .groupBy(vehicles.status);
  const statusCounts = { draft: 0, active: 0, sold: 0, archived: 0 };
  for (const { status, vehicleCount } of groups) statusCounts[status] = vehicleCount;
  return statusCounts;
}

async function findLevelChangedIds(context: ServiceContext, ownerId: string): Promise<string[]> {
  const { id, status, publishedAt } = vehicles;
  const ads = await context.database
    .select({ id, status, publishedAt, ...PRICING_COLUMNS })
    .from(vehicles)
    .where(buildActiveAdCondition(ownerId));
  const previousPriceLevels = await findPreviousPriceLevels(context, context.database, ads);
  return ads.filter((_, index) => previousPriceLevels[index]).map((ad) => ad.id);
}

/** Lists the owner's vehicles, newest first. */
export async function listInventory(
  context: ServiceContext,
  ownerId: string,
  { status, levelChangedOnly, cursor }: InventoryQuery,
): Promise<InventoryPage> {
  const { database } = context;
  const levelChangedIds = await findLevelChangedIds(context, ownerId);
  const rows = await database
    .select()
    .from(vehicles)
    .where(
      and(
        eq(vehicles.ownerId, ownerId),
        status && eq(vehicles.status, status),
        levelChangedOnly ? inArray(vehicles.id, levelChangedIds) : undefined,
        buildCreationCursorCondition(cursor, vehicles.createdAt, vehicles.id),
      ),
    )
    .orderBy(desc(vehicles.createdAt), desc(vehicles.id))
    .limit(PAGE_SIZE + 1);
  const page = buildPage(rows, PAGE_SIZE, (row) => [row.createdAt.getTime(), row.id]);
  return {
    items: await buildInventoryVehicles(context, database, page.items),
    nextCursor: page.nextCursor,
    statusCounts: await countByStatus(database, ownerId),
    levelChangeCount: levelChangedIds.length,
  };
}
