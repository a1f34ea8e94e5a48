import {
  findConsistencyErrors,
  findPublishErrors,
  getBusinessDate,
  toCentavos,
  toReais,
  type FieldErrors,
  type UpdateVehicleRequest,
  type VehicleStatus,
} from '@tabelou/contract';
import { ApiError, createValidationError } from '../../core/errors';
import type { VehicleRow } from '../../models/vehicles';
import type { Catalogue } from '../catalogue/catalogue';
import { getCity } from '../cities/cities';
import { getCatalogueNames } from './catalogue-names';
import type { VehicleResult } from './vehicle-store';

const NAMING_FIELDS = ['fipeCode', 'type', 'brand', 'model', 'version'] as const;

function toColumnValues(changes: UpdateVehicleRequest): Partial<VehicleRow> {
  const { askingPrice, purchaseCost, extraCosts, salePrice, version, colour, ...fields } = changes;
  const values: Partial<VehicleRow> = {
    ...fields,
    version: version === '' ? null : version,
    colour: colour === '' ? null : colour,
    askingPriceCentavos: askingPrice && toCentavos(askingPrice),
    purchaseCostCentavos: purchaseCost && toCentavos(purchaseCost),
    extraCostsCentavos: extraCosts && toCentavos(extraCosts),
    salePriceCentavos: salePrice && toCentavos(salePrice),
  };
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined));
}

function assertStatusChange(vehicle: VehicleRow, status: VehicleStatus): void {
  if (vehicle.status === 'sold' && (status === 'active' || status === 'draft')) {
    throw new ApiError('invalid_status_change', 'status can change from sold only to archived.');
  }
  if (vehicle.removedAt !== null && status === 'active') {
    throw new ApiError('invalid_status_change', 'The operator removed this ad permanently.');
  }
}

/** A vehicle that is sold while withdrawn counts as never published, so that it stays private. */
function getPublicationTime(vehicle: VehicleRow, status: VehicleStatus, now: Date): Date | null {
  if (status === 'sold' && ['draft', 'archived'].includes(vehicle.status)) return null;
  return vehicle.publishedAt ?? (status === 'active' ? now : null);
}

function findSaleErrors(vehicle: VehicleRow): FieldErrors {
  if (vehicle.status === 'sold') {
    return vehicle.salePriceCentavos === null ? { salePrice: 'required' } : {};
  }
  return {
    ...(vehicle.salePriceCentavos !== null && { salePrice: 'invalid' }),
    ...(vehicle.soldAt !== null && { soldAt: 'invalid' }),
  };
}

function assertValidVehicle(vehicle: VehicleRow, today: string): void {
  const fields = { ...vehicle, askingPrice: toReais(vehicle.askingPriceCentavos) };
  const coverPhotoCount = vehicle.coverStorageKey === null ? 0 : 1;
  const errors = {
    ...findConsistencyErrors(fields, today),
    ...findSaleErrors(vehicle),
    ...(vehicle.status === 'active' && findPublishErrors(fields, coverPhotoCount, today)),
  };
  if (Object.keys(errors).length > 0) throw createValidationError(errors);
  if (vehicle.cityId !== null) getCity(vehicle.cityId);
}

/** Returns `vehicle` with `changes` applied, or the reason why the result would not be valid. */
export function applyVehicleChanges(
  vehicle: VehicleRow,
  changes: UpdateVehicleRequest,
  catalogue: Catalogue,
  now: Date,
): VehicleResult {
  const today = getBusinessDate(now);
  const status = changes.status ?? vehicle.status;
  const changedVehicle: VehicleRow = {
    ...vehicle,
    publishedAt: getPublicationTime(vehicle, status, now),
    soldAt: status === 'sold' ? (vehicle.soldAt ?? today) : null,
    salePriceCentavos: status === 'sold' ? vehicle.salePriceCentavos : null,
    ...toColumnValues(changes),
  };
  try {
    assertStatusChange(vehicle, status);
    // A later table can rename a version, which must not block an edit of the other fields.
    if (NAMING_FIELDS.some((name) => changedVehicle[name] !== vehicle[name])) {
      Object.assign(changedVehicle, getCatalogueNames(catalogue, changedVehicle));
    }
    assertValidVehicle(changedVehicle, today);
    return changedVehicle;
  } catch (error) {
    if (error instanceof ApiError) return error;
    throw error;
  }
}
