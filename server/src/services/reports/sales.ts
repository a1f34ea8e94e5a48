import type { ReportPeriod } from '@tabelou/contract';
import { and, between, count, eq, sql } from 'drizzle-orm';
import { vehicles } from '../../models/vehicles';
import type { ServiceContext } from '../context';

interface SalesTotals {
  saleCount: number;
  /** Sales with a purchase cost. Only they have a profit. */
  costedSaleCount: number;
  profitCentavos: number;
}

export interface SalesGroup extends SalesTotals {
  brand: string | null;
  /** The Monday of the ISO week. */
  weekStartDate: string;
}

/** Returns the period's totals per brand and week, from one statement so that all figures agree. */
export function listSalesGroups(
  { database }: ServiceContext,
  userId: string,
  { from, to }: ReportPeriod,
): Promise<SalesGroup[]> {
  const { brand, soldAt, salePriceCentavos, purchaseCostCentavos, extraCostsCentavos } = vehicles;
  // Without the cast, PostgreSQL would read the date in the session's time zone.
  const weekStartDate = sql<string>`date_trunc('week', ${soldAt}::timestamp)::date`;
  const profit = sql`${salePriceCentavos} - ${purchaseCostCentavos} - ${extraCostsCentavos}`;
  return database
    .select({
      brand,
      weekStartDate,
      saleCount: count(),
      costedSaleCount: count(purchaseCostCentavos),
      profitCentavos: sql`coalesce(sum(${profit}), 0)`.mapWith(Number),
    })
    .from(vehicles)
    .where(
      and(eq(vehicles.ownerId, userId), eq(vehicles.status, 'sold'), between(soldAt, from, to)),
    )
    .groupBy(brand, weekStartDate);
}

export function sumSales(groups: SalesTotals[]): SalesTotals {
  const totals = { saleCount: 0, costedSaleCount: 0, profitCentavos: 0 };
  for (const group of groups) {
    totals.saleCount += group.saleCount;
    totals.costedSaleCount += group.costedSaleCount;
    totals.profitCentavos += group.profitCentavos;
  }
  return totals;
}
