import type { BulkResult } from '@tabelou/contract';
import { ApiError } from '../../core/errors';
import { isVehicle, type VehicleResult } from './vehicle-store';

/** `results` is in the order of `vehicleIds`. */
export function toBulkResults(vehicleIds: string[], results: VehicleResult[]): BulkResult[] {
  return results.map((result, index) => ({
    vehicleId: vehicleIds[index] as string,
    error: isVehicle(result) ? null : result.toResponse(),
  }));
}

/** A multi-selection can include sold vehicles, and no bulk action may undo or alter a sale. */
export function refuseSoldVehicle(result: VehicleResult): VehicleResult {
  return isVehicle(result) && result.status === 'sold'
    ? new ApiError('invalid_status_change', `Vehicle ${result.id} is sold.`)
    : result;
}
