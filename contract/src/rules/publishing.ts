import type { FieldErrors } from '../errors';
import type { VehicleFields } from '../schemas/vehicles';

const PUBLISH_REQUIRED_FIELDS = [
  'brand',
  'model',
  'modelYear',
  'km',
  'askingPrice',
  'cityId',
] as const;
// A vehicle past either limit is not new, and the higher 0 km value would give it a wrong badge.
const MAX_ZERO_KM_AGE = 2;
const MAX_ZERO_KM_DISTANCE = 500;

/** Returns what keeps a vehicle from being an active ad; an empty result means it can be one. */
export function findPublishErrors(
  vehicle: VehicleFields,
  photoCount: number,
  today: string,
): FieldErrors {
  const fields: FieldErrors = {};
  for (const name of PUBLISH_REQUIRED_FIELDS) {
    if (vehicle[name] === null || vehicle[name] === undefined) fields[name] = 'required';
  }
  if (vehicle.askingPrice === 0) fields.askingPrice = 'too_small';
  const age = Number(today.slice(0, 4)) - (vehicle.modelYear ?? Infinity);
  if (vehicle.zeroKm && age > MAX_ZERO_KM_AGE) fields.modelYear = 'not_zero_km';
  if (photoCount === 0) fields.photos = 'required';
  return fields;
}

/** Returns the fields that contradict each other or the calendar, in any status. */
export function findConsistencyErrors(
  { zeroKm, km, acquiredAt, soldAt }: VehicleFields & { soldAt?: string | null },
  today: string,
): FieldErrors {
  const fields: FieldErrors = {};
  if (zeroKm && (km ?? 0) > MAX_ZERO_KM_DISTANCE) fields.km = 'not_zero_km';
  if (acquiredAt && acquiredAt > today) fields.acquiredAt = 'future_date';
  if (soldAt && acquiredAt && soldAt < acquiredAt) fields.soldAt = 'before_acquisition';
  if (soldAt && soldAt > today) fields.soldAt = 'future_date';
  return fields;
}
