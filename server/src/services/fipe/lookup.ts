import type { Fuel } from '@tabelou/contract';
import type { Executor } from '../../core/database';
import type { VehicleRow } from '../../models/vehicles';
import type { ServiceContext } from '../context';
import { findCurrentRows, type CurrentRow } from './current-rows';
import { formatValueKey, ZERO_KM_YEAR, type ValueKey } from './value-key';

export type VehicleIdentity = Pick<VehicleRow, 'fipeCode' | 'modelYear' | 'fuel' | 'zeroKm'>;

export interface LookupResult {
  value: CurrentRow | null;
  /** Whether FIPE lists no other fuel for the key of `value` in its month. */
  isOnlyFuel: boolean;
  /** The missing or expired keys whose refresh can change `value`, in order of precedence. */
  staleKeys: ValueKey[];
}

function listCandidateKeys({ fipeCode, modelYear, zeroKm }: VehicleIdentity): ValueKey[] {
  if (fipeCode === null) return [];
  const yearKeys = modelYear === null ? [] : [{ fipeCode, modelYear }];
  return zeroKm ? [{ fipeCode, modelYear: ZERO_KM_YEAR }, ...yearKeys] : yearKeys;
}

/** FIPE files many flex vehicles under gasoline, so the fuel only chooses between several rows. */
function selectByFuel(rows: CurrentRow[], fuel: Fuel | null): CurrentRow | undefined {
  return rows.length === 1 ? rows[0] : rows.find((row) => row.fuel === fuel);
}

/** A model year's value outlives its table; a 0 km value ends when FIPE stops listing it. */
function isUsableRow(row: CurrentRow): boolean {
  return row.modelYear !== ZERO_KM_YEAR || !row.isOmitted;
}

function listStaleKeys(keys: ValueKey[], rows: CurrentRow[]): ValueKey[] {
  const [firstRow] = rows;
  if (!firstRow) return keys;
  return keys.filter((key) => {
    if (key.modelYear === firstRow.modelYear) return rows.every((row) => row.isExpired);
    // A table that lists the model year and no 0 km row shows that there is none to fetch.
    return key.modelYear === ZERO_KM_YEAR && !firstRow.isInTable;
  });
}

/** The lookup rule. It reads PostgreSQL once for all `vehicles` and never calls a provider. */
export async function lookUpValues(
  context: ServiceContext,
  executor: Executor,
  vehicles: VehicleIdentity[],
): Promise<LookupResult[]> {
  const now = context.getNow();
  const rowsByKey = await findCurrentRows(executor, vehicles.flatMap(listCandidateKeys), now);
  return vehicles.map((vehicle) => {
    const keys = listCandidateKeys(vehicle);
    const rowSets = keys.map((key) => rowsByKey.get(formatValueKey(key)));
    const rows = rowSets.find((rowSet) => rowSet?.every(isUsableRow)) ?? [];
    return {
      value: selectByFuel(rows, vehicle.fuel) ?? null,
      isOnlyFuel: rows.length === 1,
      staleKeys: listStaleKeys(keys, rows),
    };
  });
}
