import { eq } from 'drizzle-orm';
import { fipeTables } from '../../models/reference-values';
import type { ServiceContext } from '../context';
import { callProvider, ProviderUnavailableError } from './call-provider';
import { importFipeTable, listStoredMonths, TableRefusedError } from './import-table';
import { getBusinessMonth, shiftMonth } from './months';
import { recordProviderFailure } from './provider-state';
import { FipeProviderError } from './providers';

const LOOKBACK_MONTH_COUNT = 12;
/** fipeX publishes a month's table on days 1 to 4. */
const PUBLICATION_DEADLINE_DAY = '05';

interface SyncSummary {
  currentMonth: string | null;
  importedMonths: string[];
  failures: { month: string; message: string }[];
  /** False when a failure may have hidden a table newer than `currentMonth`. */
  isCheckComplete: boolean;
}

/** Imports the file published for `month` under the month that it states, and returns that month. */
function downloadTable(context: ServiceContext, month: string): Promise<string | null> {
  return callProvider(context, 'table', async (sendRequest) => {
    const table = await sendRequest(() => context.fipeTableProvider.fetchTable(month));
    if (!table) return null;
    const { referenceMonth } = table;
    if ((await listStoredMonths(context.database)).includes(referenceMonth)) {
      // Another instance imported the month during the download.
      if (referenceMonth === month) return null;
      throw new FipeProviderError(`The file for ${month} holds the ${referenceMonth} table.`);
    }
    await importFipeTable(context, table, 'table provider').catch((error: unknown) => {
      throw error instanceof TableRefusedError ? new FipeProviderError(error.message) : error;
    });
    return referenceMonth;
  });
}

/** Keeps the rows from expiring in the days between their 30th and the next table. */
async function confirmTable(context: ServiceContext, month: string): Promise<void> {
  await context.database
    .update(fipeTables)
    .set({ confirmedUntil: `${shiftMonth(month, 1)}-${PUBLICATION_DEADLINE_DAY}` })
    .where(eq(fipeTables.referenceMonth, month));
}

/** Imports the newest published table, then the earlier months that are not stored yet. */
export async function syncFipeTables(context: ServiceContext): Promise<SyncSummary> {
  const businessMonth = getBusinessMonth(context.getNow());
  const importedMonths: string[] = [];
  const failures: SyncSummary['failures'] = [];
  for (let monthOffset = 0; monthOffset <= LOOKBACK_MONTH_COUNT; monthOffset++) {
    const month = shiftMonth(businessMonth, -monthOffset);
    if ((await listStoredMonths(context.database)).includes(month)) continue;
    try {
      const importedMonth = await downloadTable(context, month);
      if (importedMonth) importedMonths.push(importedMonth);
    } catch (error) {
      const isUnavailable = error instanceof ProviderUnavailableError;
      if (!isUnavailable && !(error instanceof FipeProviderError)) throw error;
      failures.push({ month, message: error.message });
      if (isUnavailable) break;
    }
  }

  const [currentMonth = null] = await listStoredMonths(context.database);
  // A dataset that has moved answers 404 for every month, which must not pass for healthy.
  const lastMonth = shiftMonth(businessMonth, -1);
  if ((currentMonth ?? '') < lastMonth && importedMonths.length === 0 && failures.length === 0) {
    const message = `No table exists for ${lastMonth} or later. Check FIPE_TABLE_URL.`;
    await recordProviderFailure(context, 'table', new FipeProviderError(message));
    failures.push({ month: businessMonth, message });
  }
  const isCheckComplete =
    currentMonth !== null && failures.every((failure) => failure.month <= currentMonth);
  if (isCheckComplete) await confirmTable(context, currentMonth);
  return { currentMonth, importedMonths, failures, isCheckComplete };
}
