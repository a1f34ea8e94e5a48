import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { adSearch, adTitles } from '../../models/ad-search';
import { normalizeBrandName } from './brand-names';
import type { DealerStock } from './dealer-stock';

/** A brand counts per vehicle type: a dealer of Honda cars is not offered Honda motorcycles. */
export const AD_BRAND_KEY = sql<string>`concat(${adTitles.type}, ':', ${adTitles.brand})`;

export function getStockBrandKeys({ activeVehicles }: DealerStock): Set<string> {
  return new Set(
    activeVehicles.map(({ type, brand }) => `${type}:${normalizeBrandName(brand ?? '')}`),
  );
}

/** Whether the alert's condition holds now, whatever its stored state. */
export function buildAlertCondition(
  stock: DealerStock,
  alert: { kind: SQLWrapper; vehicleId: SQLWrapper },
): SQL {
  const idleVehicleIds = stock.idleVehicles.map(({ id }) => id);
  // A scalar subquery, because PostgreSQL may answer EXISTS by hashing every matching ad.
  return sql`case ${alert.kind}
    when 'idle' then ${alert.vehicleId} = any(${sql.param(idleVehicleIds)})
    else (
      select ${adSearch.differencePercent} <= ${-stock.settings.opportunityPct}
        and ${AD_BRAND_KEY} = any(${sql.param([...getStockBrandKeys(stock)])})
      from ${adSearch} join ${adTitles} on ${adTitles.id} = ${adSearch.modelId}
      where ${adSearch.vehicleId} = ${alert.vehicleId}
    ) is true
  end`;
}
