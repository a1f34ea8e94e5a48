import { create } from 'zustand';
import type { BulkRow } from '@/lib/bulk/bulk-rows';
import type { ColumnName } from '@/lib/bulk/columns';

const VERSION_COLUMNS: ColumnName[] = ['type', 'vehicle', 'modelYear'];

export const useBulkEntryStore = create<{ rows: BulkRow[] }>(() => ({ rows: [] }));

export function resetBulkEntry(rows: BulkRow[]): void {
  useBulkEntryStore.setState({ rows });
}

export function updateBulkRows(getRows: (rows: BulkRow[]) => BulkRow[]): void {
  useBulkEntryStore.setState(({ rows }) => ({ rows: getRows(rows) }));
}

export function updateBulkRow(id: string, getChanges: (row: BulkRow) => Partial<BulkRow>): void {
  updateBulkRows((rows) =>
    rows.map((row) => (row.id === id ? { ...row, ...getChanges(row) } : row)),
  );
}

export function setBulkCell(id: string, column: ColumnName, text: string): void {
  updateBulkRow(id, ({ cells, errors }) => ({
    cells: { ...cells, [column]: text },
    errors: { ...errors, [column]: undefined, row: undefined },
    ...(VERSION_COLUMNS.includes(column) && { suggestion: undefined, version: undefined }),
  }));
}
