import { groupBy } from '../../core/group-by';

/** The `modelYear` of a version's 0 km value. */
export const ZERO_KM_YEAR = 0;

/** The unit of caching and refreshing: a version's rows for one model year, one per fuel. */
export interface ValueKey {
  fipeCode: string;
  modelYear: number;
}

export function formatValueKey({ fipeCode, modelYear }: ValueKey): string {
  return `${fipeCode}/${modelYear}`;
}

export function listDistinctKeys<Key extends ValueKey>(keys: Key[]): Key[] {
  return [...new Map(keys.map((key) => [formatValueKey(key), key])).values()];
}

export function groupByValueKey<Row extends ValueKey>(rows: Row[]): Map<string, Row[]> {
  return groupBy(rows, formatValueKey);
}
