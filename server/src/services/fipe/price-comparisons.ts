import { comparePrice, toReais, type PriceComparison } from '@tabelou/contract';
import type { Executor } from '../../core/database';
import type { VehicleRow } from '../../models/vehicles';
import type { ServiceContext } from '../context';
import type { CurrentRow } from './current-rows';
import { lookUpValues, type VehicleIdentity } from './lookup';
import { ZERO_KM_YEAR } from './value-key';

export type PricedVehicle = VehicleIdentity & Pick<VehicleRow, 'askingPriceCentavos'>;

export function toPriceComparison(
  askingPriceCentavos: number | null,
  value: CurrentRow | null | undefined,
): PriceComparison | null {
  if (!value || !askingPriceCentavos) return null;
  const difference = comparePrice(askingPriceCentavos, value.valueCentavos);
  return {
    differencePercent: difference.differencePercent,
    priceLevel: difference.priceLevel,
    isPriceOutlier: difference.isPriceOutlier,
    differenceAmount: toReais(askingPriceCentavos - value.valueCentavos),
    referenceValue: toReais(value.valueCentavos),
    referenceMonth: value.referenceMonth,
    referenceFuel: value.fuel,
    isZeroKmReference: value.modelYear === ZERO_KM_YEAR,
    isOutdated: value.isOutdated,
  };
}

/** Returns each vehicle's comparison, in order; null where it has no price or no stored value. */
export async function findPriceComparisons(
  context: ServiceContext,
  executor: Executor,
  vehicles: PricedVehicle[],
): Promise<(PriceComparison | null)[]> {
  const results = await lookUpValues(context, executor, vehicles);
  return vehicles.map((vehicle, index) =>
    toPriceComparison(vehicle.askingPriceCentavos, results[index]?.value),
  );
}
