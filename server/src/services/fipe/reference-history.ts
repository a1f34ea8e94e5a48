import {
  comparePrice,
  toReais,
  type PriceLevel,
  type ReferenceHistoryPoint,
} from '@tabelou/contract';
import { sql } from 'drizzle-orm';
import type { Executor } from '../../core/database';
import { referenceValues, type ReferenceValueRow } from '../../models/reference-values';
import type { VehicleRow } from '../../models/vehicles';
import type { ServiceContext } from '../context';
import type { CurrentRow } from './current-rows';
import { lookUpValues, type LookupResult, type VehicleIdentity } from './lookup';
import { shiftMonth } from './months';
import type { PricedVehicle } from './price-comparisons';
import { formatValueKey, groupByValueKey, listDistinctKeys } from './value-key';

const HISTORY_MONTH_COUNT = 12;

type HistoryRow = Omit<ReferenceValueRow, 'isInTable' | 'fetchedAt'>;

/** A series keeps to one fuel, except where FIPE relabelled the fuel of a key's only row. */
function selectSeries(
  { value, isOnlyFuel }: LookupResult,
  rowsByKey: Map<string, HistoryRow[]>,
): HistoryRow[] {
  if (!value) return [];
  const rows = rowsByKey.get(formatValueKey(value)) ?? [];
  const isOnlyRowOfMonth = (row: HistoryRow): boolean =>
    rows.every((other) => other === row || other.referenceMonth !== row.referenceMonth);
  return rows.filter((row) => row.fuel === value.fuel || (isOnlyFuel && isOnlyRowOfMonth(row)));
}

/** One index scan per key. A plain join would hash the whole table for a dealer's stock. */
async function findHistoryRows(
  executor: Executor,
  values: CurrentRow[],
  monthCount: number,
): Promise<HistoryRow[]> {
  const keys = listDistinctKeys(values);
  if (keys.length === 0) return [];
  const history = executor
    .select()
    .from(referenceValues)
    .where(
      sql`(fipe_code, model_year) = (requested.fipe_code, requested.model_year)
        and reference_month between first_month and last_month`,
    )
    .orderBy(referenceValues.referenceMonth)
    .as('history');
  const { fipeCode, modelYear, fuel, referenceMonth, valueCentavos, createdAt } = history;
  return executor
    .select({ fipeCode, modelYear, fuel, referenceMonth, valueCentavos, createdAt })
    .from(
      sql`unnest(
        ${sql.param(keys.map((key) => key.fipeCode))}::text[],
        ${sql.param(keys.map((key) => key.modelYear))}::smallint[],
        ${sql.param(keys.map((key) => shiftMonth(key.referenceMonth, 1 - monthCount)))}::text[],
        ${sql.param(keys.map((key) => key.referenceMonth))}::text[]
      ) as requested (fipe_code, model_year, first_month, last_month)`,
    )
    .crossJoinLateral(history)
    .orderBy(referenceMonth);
}

/** Returns each vehicle's rows, oldest first, in the `monthCount` months that end with its current value. */
async function findSeries(
  context: ServiceContext,
  executor: Executor,
  vehicles: VehicleIdentity[],
  monthCount = HISTORY_MONTH_COUNT,
): Promise<HistoryRow[][]> {
  const results = await lookUpValues(context, executor, vehicles);
  const values = results.flatMap((result) => result.value ?? []);
  const rowsByKey = groupByValueKey(await findHistoryRows(executor, values, monthCount));
  return results.map((result) => selectSeries(result, rowsByKey));
}

export async function getReferenceHistory(
  context: ServiceContext,
  executor: Executor,
  vehicle: VehicleIdentity,
): Promise<ReferenceHistoryPoint[]> {
  const [series = []] = await findSeries(context, executor, [vehicle]);
  return series.map((row) => ({
    referenceMonth: row.referenceMonth,
    value: toReais(row.valueCentavos),
  }));
}

/** Returns the level that each active ad had before its current FIPE month changed it, or null. */
export async function findPreviousPriceLevels(
  context: ServiceContext,
  executor: Executor,
  vehicles: (PricedVehicle & Pick<VehicleRow, 'status' | 'publishedAt'>)[],
): Promise<(PriceLevel | null)[]> {
  const seriesByVehicle = new Map<VehicleIdentity, HistoryRow[] | undefined>();
  let ads = vehicles.filter(({ status }) => status === 'active');
  // A year is read only for the ads whose series has a gap before its current month.
  for (const monthCount of [2, HISTORY_MONTH_COUNT]) {
    const allSeries = await findSeries(context, executor, ads, monthCount);
    ads.forEach((ad, index) => seriesByVehicle.set(ad, allSeries[index]));
    ads = ads.filter((ad) => seriesByVehicle.get(ad)?.length === 1);
  }
  return vehicles.map((vehicle) => {
    const { publishedAt, askingPriceCentavos } = vehicle;
    const [previousRow, currentRow] = seriesByVehicle.get(vehicle)?.slice(-2) ?? [];
    if (!previousRow || !currentRow || !askingPriceCentavos) return null;
    if (!publishedAt || publishedAt >= currentRow.createdAt) return null;
    const previousLevel = comparePrice(askingPriceCentavos, previousRow.valueCentavos).priceLevel;
    const currentLevel = comparePrice(askingPriceCentavos, currentRow.valueCentavos).priceLevel;
    return previousLevel === currentLevel ? null : previousLevel;
  });
}
