import type { SearchQuery } from '@tabelou/contract';
import { LRUCache } from 'lru-cache';
import { groupBy } from '../../core/group-by';
import { findCityIdsWithin, getCity, listCities } from '../cities/cities';

const MAX_CACHED_CITY_ID_COUNT = 100_000;

const CITY_IDS_BY_STATE = new Map(
  [...groupBy(listCities(), (city) => city.state)].map(([state, cities]) => [
    state,
    new Set(cities.map((city) => city.id)),
  ]),
);

const cityIdsByCircle = new LRUCache<string, Set<number>, { cityId: number; radiusKm: number }>({
  maxSize: MAX_CACHED_CITY_ID_COUNT,
  sizeCalculation: (cityIds) => cityIds.size,
  memoMethod: (_key, _staleValue, { context }) =>
    new Set(findCityIdsWithin(getCity(context.cityId), context.radiusKm)),
});

/** Returns the cities that the state, city and radius filters admit; undefined admits all. */
export function resolveCityIds({ state, cityId, radiusKm }: SearchQuery): Set<number> | undefined {
  const stateCityIds = state && CITY_IDS_BY_STATE.get(state);
  if (cityId === undefined) return stateCityIds;
  const cityIds =
    radiusKm === undefined
      ? new Set([getCity(cityId).id])
      : cityIdsByCircle.memo(`${cityId} ${radiusKm}`, { context: { cityId, radiusKm } });
  return stateCityIds ? new Set([...cityIds].filter((id) => stateCityIds.has(id))) : cityIds;
}
