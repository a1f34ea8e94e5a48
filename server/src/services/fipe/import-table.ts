import { and, desc, eq, isNull, not, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../../core/database';
import { CommandError } from '../../core/errors';
import { fipeTables, referenceValues } from '../../models/reference-values';
import { storeCatalogue } from '../catalogue/store-catalogue';
import type { ServiceContext } from '../context';
import type { FipeTable } from '../fipe-table-file/fipe-table';
import { requestRepricing } from '../search/repricing';
import { isImplausibleMonth } from './months';
import { storeValues } from './store-values';
import { ZERO_KM_YEAR } from './value-key';

const MIN_CODE_COVERAGE_PERCENT = 99;

/** A well-formed table that contradicts the stored ones or the calendar. */
export class TableRefusedError extends CommandError {}

interface ImportResult {
  referenceMonth: string;
  rowCount: number;
  /** False when a newer table is stored, so that this one is history. */
  isCurrent: boolean;
}

/** Returns the months of the imported tables, newest first. */
export async function listStoredMonths(executor: Executor): Promise<string[]> {
  const tables = await executor.select().from(fipeTables).orderBy(desc(fipeTables.referenceMonth));
  return tables.map((table) => table.referenceMonth);
}

/** FIPE almost never drops a code, so missing codes reveal a file cut at a line boundary. */
async function assertCodeCoverage(
  transaction: Transaction,
  table: FipeTable,
  baselineMonth: string,
): Promise<void> {
  const baselineRows = await transaction
    .selectDistinct({ fipeCode: referenceValues.fipeCode })
    .from(referenceValues)
    .where(and(eq(referenceValues.referenceMonth, baselineMonth), referenceValues.isInTable));
  const codes = new Set(table.rows.map((row) => row.fipeCode));
  const coveredCount = baselineRows.filter((row) => codes.has(row.fipeCode)).length;
  if (coveredCount * 100 < baselineRows.length * MIN_CODE_COVERAGE_PERCENT) {
    throw new TableRefusedError(
      `The ${table.referenceMonth} table has ${coveredCount} of the ${baselineRows.length} FIPE codes of the stored ${baselineMonth} table; ${MIN_CODE_COVERAGE_PERCENT}% are required. Import the complete file.`,
    );
  }
}

/** Writes the month's rows and returns the codes of those that only its earlier import had. */
async function replaceTableRows(
  transaction: Transaction,
  { referenceMonth, rows }: FipeTable,
  now: Date,
): Promise<{ fipeCode: string }[]> {
  const isOfMonth = eq(referenceValues.referenceMonth, referenceMonth);
  await transaction.update(referenceValues).set({ isInTable: false }).where(isOfMonth);
  const valueRows = rows.map(({ fipeCode, modelYear, fuel, valueCentavos }) => ({
    fipeCode,
    modelYear: modelYear ?? ZERO_KM_YEAR,
    fuel,
    valueCentavos,
  }));
  await storeValues(transaction, { referenceMonth, rows: valueRows, isInTable: true }, now);
  return transaction
    .delete(referenceValues)
    .where(and(isOfMonth, not(referenceValues.isInTable), isNull(referenceValues.fetchedAt)))
    .returning({ fipeCode: referenceValues.fipeCode });
}

/** Returns the codes with a key that no month after `referenceMonth` has. */
async function findCodesLastListedIn(
  transaction: Transaction,
  referenceMonth: string,
): Promise<{ fipeCode: string }[]> {
  return transaction
    .selectDistinct({ fipeCode: referenceValues.fipeCode })
    .from(referenceValues)
    .groupBy(referenceValues.fipeCode, referenceValues.modelYear)
    .having(sql`max(${referenceValues.referenceMonth}) = ${referenceMonth}`);
}

/**
 * Stores a month's values, its catalogue and the request to reprice ads in one transaction.
 * A month that is already stored is replaced. `source` names the file or the provider.
 */
export async function importFipeTable(
  context: ServiceContext,
  table: FipeTable,
  source: string,
): Promise<ImportResult> {
  const { referenceMonth } = table;
  const rowCount = table.rows.length;
  if (isImplausibleMonth(referenceMonth, context.getNow())) {
    throw new TableRefusedError(
      `The table's month ${referenceMonth} is in the future. Correct the file or the system clock.`,
    );
  }
  return context.database.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('tabelou.fipe-import'))`);
    await storeCatalogue(transaction, table);
    const storedMonths = await listStoredMonths(transaction);
    const baselineMonth = storedMonths.find((month) => month <= referenceMonth);
    if (baselineMonth) await assertCodeCoverage(transaction, table, baselineMonth);

    const importedAt = context.getNow();
    const removedCodes = await replaceTableRows(transaction, table, importedAt);
    await transaction
      .insert(fipeTables)
      .values({ referenceMonth, source, rowCount, importedAt })
      .onConflictDoUpdate({
        target: fipeTables.referenceMonth,
        set: { source, rowCount, importedAt },
      });
    // Discards lookup plans that were prepared while the table was small enough to scan.
    await transaction.execute(sql`analyze ${referenceValues}`);

    const isCurrent = storedMonths.every((month) => month <= referenceMonth);
    if (isCurrent) {
      await requestRepricing(transaction);
    } else {
      const codes = removedCodes.concat(await findCodesLastListedIn(transaction, referenceMonth));
      if (codes.length > 0) await requestRepricing(transaction, codes);
    }
    return { referenceMonth, rowCount, isCurrent };
  });
}
