import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { adSearch, adTitles } from '../../models/ad-search';
import { normalizeBrandName } from '../catalogue/brands';
import type { DealerStock } from './dealer-stock';

export const TITLED_ADS = sql`${adSearch} join ${adTitles} on ${adTitles.id} = ${adSearch.titleId}`;

/** Selects rows of `TITLED_ADS`. A brand counts per vehicle type: Honda cars, not Honda motorcycles. */
export function buildOpportunityCondition({ settings, activeVehicles }: DealerStock): SQL {
  const brandKeys = new Set(
    activeVehicles.map(({ type, brand }) => `${type}:${normalizeBrandName(brand ?? '')}`),
  );
  return sql`${adSearch.differencePercent} <= ${-settings.opportunityPct}
    and concat(${adTitles.type}, ':', ${adTitles.brand}) = any(${sql.param([...brandKeys])})`;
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
      select ${buildOpportunityCondition(stock)}
      from ${TITLED_ADS} where ${adSearch.vehicleId} = ${alert.vehicleId}
    ) is true
  end`;
}
