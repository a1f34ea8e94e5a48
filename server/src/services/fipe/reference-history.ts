import {
  comparePrice,
  toReais,
  type PriceLevel,
  type ReferenceHistoryPoint,
} from '@tabelou/contract';
import { and, between, eq, or } from 'drizzle-orm';
import type { Executor } from '../../core/database';
import { referenceValues, type ReferenceValueRow } from '../../models/reference-values';
import type { VehicleRow } from '../../models/vehicles';
import type { ServiceContext } from '../context';
import { lookUpValues, type LookupResult, type VehicleIdentity } from './lookup';
import { shiftMonth } from './months';
import type { PricedVehicle } from './price-comparisons';
import { formatValueKey, groupByValueKey } from './value-key';

const HISTORY_MONTH_COUNT = 12;

/** A series keeps to one fuel, except where FIPE relabelled the fuel of a key's only row. */
function selectSeries(
  { value, isOnlyFuel }: LookupResult,
  rowsByKey: Map<string, ReferenceValueRow[]>,
): ReferenceValueRow[] {
  if (!value) return [];
  const rows = rowsByKey.get(formatValueKey(value)) ?? [];
  const isOnlyRowOfMonth = (row: ReferenceValueRow): boolean =>
    rows.every((other) => other === row || other.referenceMonth !== row.referenceMonth);
  return rows.filter((row) => row.fuel === value.fuel || (isOnlyFuel && isOnlyRowOfMonth(row)));
}

/** Returns each vehicle's rows, oldest first, in the 12 months that end with its current value. */
async function findSeries(
  context: ServiceContext,
  executor: Executor,
  vehicles: VehicleIdentity[],
): Promise<ReferenceValueRow[][]> {
  const results = await lookUpValues(context, executor, vehicles);
  const conditions = results
    .flatMap((result) => result.value ?? [])
    .map(({ fipeCode, modelYear, referenceMonth }) =>
      and(
        eq(referenceValues.fipeCode, fipeCode),
        eq(referenceValues.modelYear, modelYear),
        between(
          referenceValues.referenceMonth,
          shiftMonth(referenceMonth, 1 - HISTORY_MONTH_COUNT),
          referenceMonth,
        ),
      ),
    );
  if (conditions.length === 0) return results.map(() => []);
  const rowsByKey = groupByValueKey(
    await executor
      .select()
      .from(referenceValues)
      .where(or(...conditions))
      .orderBy(referenceValues.referenceMonth),
  );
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
  const allSeries = await findSeries(context, executor, vehicles);
  return vehicles.map(({ status, publishedAt, askingPriceCentavos }, index) => {
    const [previousRow, currentRow] = allSeries[index]?.slice(-2) ?? [];
    if (!previousRow || !currentRow || !askingPriceCentavos) return null;
    if (status !== 'active' || !publishedAt || publishedAt >= currentRow.createdAt) return null;
    const previousLevel = comparePrice(askingPriceCentavos, previousRow.valueCentavos).priceLevel;
    const currentLevel = comparePrice(askingPriceCentavos, currentRow.valueCentavos).priceLevel;
    return previousLevel === currentLevel ? null : previousLevel;
  });
}
