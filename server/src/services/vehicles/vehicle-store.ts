import { and, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Executor, Transaction } from '../../core/database';
import { ApiError, createNotFoundError } from '../../core/errors';
import { deletedVehicles, vehicles, type VehicleRow } from '../../models/vehicles';
import type { ServiceContext } from '../context';
import { syncAdSearch } from '../search/sync-ad-search';

/** One vehicle's outcome in a batch, where a refusal does not stop the others. */
export type VehicleResult = VehicleRow | ApiError;

const STORED_COLUMNS = Object.entries(getTableColumns(vehicles)).filter(
  ([, column]) => !column.generated,
);

/** Makes an upsert overwrite every stored column with the value of the proposed row. */
const PROPOSED_VALUES = Object.fromEntries(
  STORED_COLUMNS.filter(([, column]) => !column.primary).map(([name]) => [
    name,
    sql`excluded.${sql.identifier(toSnakeCase(name))}`,
  ]),
);

export function isVehicle(result: VehicleResult): result is VehicleRow {
  return !(result instanceof ApiError);
}

/** Returns the vehicle of a batch of one, or throws its refusal. */
export function unwrapResult([result]: VehicleResult[]): VehicleRow {
  if (result === undefined || !isVehicle(result)) throw result;
  return result;
}

export function buildActiveAdCondition(ownerId: string): SQL | undefined {
  return and(eq(vehicles.ownerId, ownerId), eq(vehicles.status, 'active'));
}

/** Answers in the order of `vehicleIds`. Another owner's vehicle is reported like a missing one. */
export async function findOwnVehicles(
  executor: Executor,
  ownerId: string,
  vehicleIds: string[],
): Promise<VehicleResult[]> {
  const rows = await executor
    .select()
    .from(vehicles)
    .where(and(eq(vehicles.ownerId, ownerId), inArray(vehicles.id, vehicleIds)));
  const rowsById = indexById(rows);
  return vehicleIds.map(
    (vehicleId) => rowsById.get(vehicleId) ?? createNotFoundError('vehicle', vehicleId),
  );
}

export async function getOwnVehicle(
  executor: Executor,
  ownerId: string,
  vehicleId: string,
): Promise<VehicleRow> {
  return unwrapResult(await findOwnVehicles(executor, ownerId, [vehicleId]));
}

export function indexById<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

/** The source of an insert, with one array per column. Drizzle's `values` is slow for a bulk action. */
export function buildRowSource(rows: VehicleRow[]): SQL {
  const arrays = STORED_COLUMNS.map(([name, column]) => {
    const values = rows.map((row) => row[name as keyof VehicleRow]);
    return sql`${sql.param(values)}::${sql.raw(column.getSQLType())}[]`;
  });
  return sql`select * from unnest${arrays}`;
}

/** Writes changed rows in one statement. The caller read them under their owner's lock. */
export async function saveVehicles(
  context: ServiceContext,
  transaction: Transaction,
  rows: VehicleRow[],
): Promise<VehicleRow[]> {
  if (rows.length === 0) return [];
  const updatedAt = context.getNow();
  const savedRows = await transaction
    .insert(vehicles)
    .select(buildRowSource(rows.map((row) => ({ ...row, updatedAt }))))
    .onConflictDoUpdate({ target: vehicles.id, set: PROPOSED_VALUES })
    .returning();
  await syncAdSearch(context, transaction, [...indexById(rows).keys()]);
  return savedRows;
}

/**
 * Deletes the owner's vehicles, or those of them in `vehicleIds`, and returns the deleted ids. The
 * caller holds the owner's lock and calls `purgeDetachedPhotos` after the commit.
 */
export async function deleteVehicleRows(
  transaction: Transaction,
  ownerId: string,
  vehicleIds?: string[],
): Promise<Set<string>> {
  const isSelected = and(
    eq(vehicles.ownerId, ownerId),
    vehicleIds && inArray(vehicles.id, vehicleIds),
  );
  const deletedRows = await transaction
    .insert(deletedVehicles)
    .select(transaction.select({ id: vehicles.id }).from(vehicles).where(isSelected))
    .returning();
  await transaction.delete(vehicles).where(isSelected);
  return new Set(deletedRows.map((row) => row.id));
}
