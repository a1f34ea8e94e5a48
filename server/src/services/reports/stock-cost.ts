import { toReais } from '@tabelou/contract';
import type { StockVehicle } from '../alerts/dealer-stock';

/** Returns the total in reais. A vehicle without a purchase cost adds only its extra costs. */
export function sumStockCost(vehicles: StockVehicle[]): number {
  return toReais(
    vehicles.reduce(
      (total, vehicle) => total + (vehicle.purchaseCostCentavos ?? 0) + vehicle.extraCostsCentavos,
      0,
    ),
  );
}
