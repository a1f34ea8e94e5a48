import {
  matchesQuerySchema,
  parseModelYear,
  parseTypedDate,
  parseTypedNumber,
  parseVehicleType,
  type CatalogueVersion,
  type InventoryVehicle,
  type MatchesQuery,
} from '@tabelou/contract';
import { randomUUID } from 'expo-crypto';
import { formatDateInput, formatNumber } from '@/i18n/format';
import { COLUMN_NAMES, type ColumnName, type RowCells } from './columns';

/** `row` is a refusal that belongs to no single cell. */
export type RowErrors = Partial<Record<ColumnName | 'row', string>>;

export interface BulkRow {
  /** The vehicle's id, so that saving a row twice stores one vehicle. */
  id: string;
  cells: RowCells;
  errors: RowErrors;
  /** Set when the row edits a vehicle of the inventory. */
  original?: { vehicle: InventoryVehicle; cells: RowCells };
  /** The best match of the cells: undefined until it is looked up, null when there is none. */
  suggestion?: CatalogueVersion | null;
  /** The version that the seller confirmed. */
  version?: CatalogueVersion;
}

function createRow(cells: RowCells): BulkRow {
  return { id: randomUUID(), cells, errors: {} };
}

/** Shows each readable value as it was understood; an unreadable one keeps its pasted text. */
export function createPastedRow(cells: RowCells): BulkRow {
  const formatAmount = (text: string): string => formatNumber(parseTypedNumber(text).value) || text;
  return createRow({
    ...cells,
    modelYear: String(parseModelYear(cells.modelYear).value ?? cells.modelYear),
    km: formatAmount(cells.km),
    askingPrice: formatAmount(cells.askingPrice),
    purchaseCost: formatAmount(cells.purchaseCost),
    acquiredAt: formatDateInput(parseTypedDate(cells.acquiredAt).value) || cells.acquiredAt,
  });
}

export function createEmptyRow(): BulkRow {
  return createRow({
    type: 'car',
    vehicle: '',
    modelYear: '',
    km: '',
    askingPrice: '',
    purchaseCost: '',
    acquiredAt: '',
  });
}

export function toBulkRow(vehicle: InventoryVehicle): BulkRow {
  const cells = {
    type: vehicle.type,
    vehicle: [vehicle.brand, !vehicle.fipeCode && vehicle.model, vehicle.version]
      .filter(Boolean)
      .join(' '),
    modelYear: String(vehicle.modelYear ?? ''),
    km: formatNumber(vehicle.km),
    askingPrice: formatNumber(vehicle.askingPrice),
    purchaseCost: formatNumber(vehicle.purchaseCost),
    acquiredAt: formatDateInput(vehicle.acquiredAt),
  };
  return { id: vehicle.id, cells, errors: {}, original: { vehicle, cells } };
}

/** Whether the row holds anything to save. */
export function isRowChanged({ cells, original, version }: BulkRow): boolean {
  return (
    Boolean(version) ||
    COLUMN_NAMES.some(
      (column) => column !== 'type' && cells[column].trim() !== (original?.cells[column] ?? ''),
    )
  );
}

/** Returns null for a row that has a FIPE code already or names no vehicle. */
export function getMatchesQuery({ cells, original }: BulkRow): MatchesQuery | null {
  if (original?.vehicle.fipeCode) return null;
  const modelYear = matchesQuerySchema.shape.modelYear.safeParse(
    parseModelYear(cells.modelYear).value,
  ).data;
  return (
    matchesQuerySchema.safeParse({
      type: parseVehicleType(cells.type) ?? undefined,
      q: cells.vehicle,
      modelYear,
    }).data ?? null
  );
}
