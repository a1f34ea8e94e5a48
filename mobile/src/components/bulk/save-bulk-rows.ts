import type { ErrorResponse, VehicleFields } from '@tabelou/contract';
import { t } from 'i18next';
import { confirmOutlierPrices } from '@/components/fipe/confirm-outlier-prices';
import { describeRefusal } from '@/i18n/error-messages';
import { isRowChanged, type BulkRow, type RowErrors } from '@/lib/bulk/bulk-rows';
import { COLUMN_NAMES } from '@/lib/bulk/columns';
import { validateRow } from '@/lib/bulk/row-validation';
import { isOutlierPrice } from '@/lib/vehicle-checks';
import { runBulkAction } from '@/services/api/vehicles.api';
import { updateBulkRows, useBulkEntryStore } from '@/stores/bulk-entry-store';
import { showToast } from '@/stores/toast-store';

function isNewOutlier({ original }: BulkRow, { askingPrice }: VehicleFields): boolean {
  const reference =
    original?.vehicle.status === 'active' && original.vehicle.priceComparison?.referenceValue;
  return Boolean(reference && askingPrice && isOutlierPrice(askingPrice, reference));
}

function toRowErrors(error: ErrorResponse): RowErrors {
  const { fields = {} } = error;
  return COLUMN_NAMES.some((column) => column in fields) ? fields : { row: describeRefusal(error) };
}

/** Saves the valid rows and leaves the others in the table. Resolves to whether none is left. */
export async function saveBulkRows(): Promise<boolean> {
  const errorsById = new Map<string, RowErrors>();
  const validRows = new Map<BulkRow, VehicleFields>();
  for (const row of useBulkEntryStore.getState().rows.filter(isRowChanged)) {
    const result = validateRow(row);
    if (result.errors) errorsById.set(row.id, result.errors);
    else validRows.set(row, result.fields);
  }
  if (
    !(await confirmOutlierPrices([...validRows].filter((entry) => isNewOutlier(...entry)).length))
  )
    return false;

  if (validRows.size > 0) {
    const { results } = await runBulkAction({
      action: 'save',
      rows: [...validRows].map(([{ id }, fields]) => ({ id, ...fields })),
    });
    for (const { vehicleId, error } of results)
      if (error) errorsById.set(vehicleId, toRowErrors(error));
  }
  // Compared by cells, so that a row edited during the request stays in the table.
  const savedCells = new Set(
    [...validRows.keys()].flatMap(({ id, cells }) => (errorsById.has(id) ? [] : cells)),
  );
  updateBulkRows((rows) =>
    rows
      .filter((row) => isRowChanged(row) && !savedCells.has(row.cells))
      .map((row) => ({ ...row, errors: errorsById.get(row.id) ?? {} })),
  );

  const remainingCount = useBulkEntryStore.getState().rows.length;
  showToast(
    remainingCount > 0
      ? t('bulkEntry.remaining', { savedCount: savedCells.size, count: remainingCount })
      : t('bulkEntry.saved', { count: savedCells.size }),
  );
  return remainingCount === 0;
}
