import {
  findConsistencyErrors,
  getBusinessDate,
  matchesQuerySchema,
  vehicleTypeSchema,
  type VehicleFields,
} from '@tabelou/contract';
import { createTextField, encodeIssue } from '../forms/fields';
import { vehicleFormSchema } from '../forms/vehicle-form';
import type { BulkRow, RowErrors } from './bulk-rows';
import type { ColumnName } from './columns';

const REQUIRED_NUMBER_COLUMNS = ['modelYear', 'km', 'askingPrice'] as const;

const valueCellsSchema = vehicleFormSchema.pick({
  modelYear: true,
  km: true,
  askingPrice: true,
  purchaseCost: true,
  acquiredAt: true,
});
const newRowCellsSchema = valueCellsSchema.extend({
  type: createTextField(vehicleTypeSchema),
  vehicle: createTextField(matchesQuerySchema.shape.q),
});

/** A row without a type takes that of its version. */
export function getRowType({ cells, version, suggestion }: BulkRow): string {
  return cells.type || ((version ?? suggestion)?.type ?? '');
}

/** Returns the fields to save, or else the error of each invalid cell. */
export function validateRow(
  row: BulkRow,
): { fields: VehicleFields; errors?: undefined } | { errors: RowErrors } {
  const { original, version } = row;
  const cells = { ...row.cells, type: getRowType(row) };
  const errors: RowErrors = {};
  const values: Record<string, unknown> = {};
  for (const [name, schema] of Object.entries(
    (original ? valueCellsSchema : newRowCellsSchema).shape,
  )) {
    const column = name as ColumnName;
    // An unchanged cell is not sent, so it cannot undo a change made elsewhere.
    if (cells[column] === original?.cells[column]) continue;
    const result = schema.safeParse(cells[column], { error: encodeIssue });
    if (result.success) values[column] = result.data;
    else errors[column] = result.error.issues[0]?.message;
  }
  for (const column of original ? [] : REQUIRED_NUMBER_COLUMNS) {
    if (values[column] === null) errors[column] = 'required';
  }
  const { vehicle, ...fields } = values as VehicleFields & { vehicle?: string };
  Object.assign(errors, findConsistencyErrors(fields, getBusinessDate(new Date())));
  if (Object.keys(errors).length > 0) return { errors };
  // A suggestion that the seller did not confirm sets no code, so it earns no badge.
  const identity = version
    ? { type: version.type, fipeCode: version.fipeCode, brand: null, model: null }
    : { version: vehicle };
  return { fields: { ...fields, ...identity } };
}
