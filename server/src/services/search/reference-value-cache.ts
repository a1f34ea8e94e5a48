import type { ServiceContext } from '../context';
import type { CurrentRow } from '../fipe/current-rows';
import { lookUpValues, type VehicleIdentity } from '../fipe/lookup';
import { getBusinessMonth } from '../fipe/months';
import type { Revisions } from './revisions';

type Value = CurrentRow | null;

/** Returns each vehicle's value as of `revisions` or later. */
export type FindReferenceValues = (
  vehicles: VehicleIdentity[],
  revisions: Revisions,
) => Promise<Value[]>;

function formatKey({ fipeCode, modelYear, fuel, zeroKm }: VehicleIdentity): string {
  return fipeCode === null ? '' : [fipeCode, modelYear, fuel, zeroKm].join();
}

/** Memoizes the FIPE lookup until any process writes a value, which saves a search a round trip. */
export function createReferenceValueCache(context: ServiceContext): FindReferenceValues {
  let cached = { version: '', valuesByKey: new Map<string, Value>() };
  return async (vehicles, revisions) => {
    // A value also becomes outdated when a month starts.
    const version = `${getBusinessMonth(context.getNow())} ${revisions.referenceValues}`;
    if (cached.version !== version) cached = { version, valuesByKey: new Map() };
    const { valuesByKey } = cached;

    const keys = vehicles.map(formatKey);
    const missing = vehicles.filter((_, index) => !valuesByKey.has(keys[index] as string));
    const results = await lookUpValues(context, context.database, missing);
    missing.forEach((vehicle, index) =>
      valuesByKey.set(formatKey(vehicle), results[index]?.value ?? null),
    );
    return keys.map((key) => valuesByKey.get(key) ?? null);
  };
}
