import { sql } from 'drizzle-orm';
import type { Executor } from '../../core/database';
import { alerts } from '../../models/alerts';
import { findCityIdsWithin, getCity } from '../cities/cities';
import { buildOpportunityCondition, TITLED_ADS } from './alert-conditions';
import type { DealerStock } from './dealer-stock';

const NEARBY_RADIUS_KM = 150;
/** More than the distance between any two Brazilian cities. */
const NATIONWIDE_RADIUS_KM = 6000;

/** Visits `cityIds` in order, and only until it has `limit` ads. */
async function findOpportunitiesInCities(
  executor: Executor,
  stock: DealerStock,
  cityIds: number[],
  limit: number,
): Promise<string[]> {
  const ownVehicleIds = stock.activeVehicles.map(({ id }) => id);
  // NOT IN is hashed once; NOT EXISTS is planned as a scan of the dealer's alerts for every ad.
  const { rows } = await executor.execute<{ id: string }>(sql`
    select deals.vehicle_id as id
    from unnest(${sql.param(cityIds)}::integer[]) with ordinality as cities (id, distance_rank)
    cross join lateral (
      select vehicle_id, deal_score, published_at_ms
      from ${TITLED_ADS}
      where city_id = cities.id
        and ${buildOpportunityCondition(stock)}
        and vehicle_id <> all(${sql.param(ownVehicleIds)})
        and vehicle_id not in (
          select vehicle_id from ${alerts} where user_id = ${stock.userId} and state <> 'resolved'
        )
      order by deal_score desc, published_at_ms desc
      limit ${limit}
    ) as deals
    order by distance_rank, deal_score desc, published_at_ms desc
    limit ${limit}`);
  return rows.map(({ id }) => id);
}

/**
 * Returns the ids of other sellers' matching ads that have no open or dismissed alert: nearest
 * first, and within a city best deal first.
 */
export async function findOpportunities(
  executor: Executor,
  stock: DealerStock,
  originCityId: number,
  limit: number,
): Promise<string[]> {
  const origin = getCity(originCityId);
  const findWithin = (radiusKm: number): Promise<string[]> =>
    findOpportunitiesInCities(executor, stock, findCityIdsWithin(origin, radiusKm), limit);
  // Sorting and sending every city costs more than a query that the nearby ones answer.
  const nearbyIds = await findWithin(NEARBY_RADIUS_KM);
  return nearbyIds.length === limit ? nearbyIds : findWithin(NATIONWIDE_RADIUS_KM);
}
