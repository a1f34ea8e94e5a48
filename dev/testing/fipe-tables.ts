import type { ServiceContext } from '@tabelou/server/services/context';
import type { FipeTable, FipeTableRow } from '@tabelou/server/services/fipe-table-file/fipe-table';
import { importFipeTable } from '@tabelou/server/services/fipe/import-table';

const DEFAULT_ROW: FipeTableRow = {
  type: 'car',
  fipeCode: '001494-0',
  brandName: 'Fiat',
  versionName: 'ARGO DRIVE 1.0 6V Flex',
  modelYear: 2020,
  fuel: 'flex',
  valueCentavos: 10_000_000,
};

/** A row's defaults describe a 2020 flex Fiat Argo, code 001494-0, worth R$ 100,000. */
export function buildTestTable(referenceMonth: string, rows: Partial<FipeTableRow>[]): FipeTable {
  return { referenceMonth, rows: rows.map((row) => ({ ...DEFAULT_ROW, ...row })) };
}

/** Runs the production import, so a later month must repeat the codes of the one before it. */
export async function importTestTable(
  context: ServiceContext,
  referenceMonth: string,
  rows: Partial<FipeTableRow>[],
): Promise<void> {
  await importFipeTable(context, buildTestTable(referenceMonth, rows), 'test');
}
