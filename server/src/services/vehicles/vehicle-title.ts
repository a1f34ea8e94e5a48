import type { VehicleRow } from '../../models/vehicles';

export function formatVehicleTitle({
  brand,
  model,
  modelYear,
}: Pick<VehicleRow, 'brand' | 'model' | 'modelYear'>): string {
  return `${brand} ${model} ${modelYear}`;
}
