import type { Executor } from '../../core/database';
import { vehicles, type VehicleRow } from '../../models/vehicles';
import type { ServiceContext } from '../context';
import { findPriceComparisons } from '../fipe/price-comparisons';

export const PRICING_COLUMNS = {
  fipeCode: vehicles.fipeCode,
  modelYear: vehicles.modelYear,
  fuel: vehicles.fuel,
  zeroKm: vehicles.zeroKm,
  askingPriceCentavos: vehicles.askingPriceCentavos,
};

/** Returns each ad's `ad_search.difference_percent`, by the lookup that also gives its badge. */
export async function findDifferencePercents(
  context: ServiceContext,
  executor: Executor,
  ads: Pick<VehicleRow, keyof typeof PRICING_COLUMNS>[],
): Promise<(number | null)[]> {
  const comparisons = await findPriceComparisons(context, executor, ads);
  return comparisons.map((comparison) => comparison?.differencePercent ?? null);
}
