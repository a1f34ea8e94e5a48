import {
  fipeApiRequests,
  fipeLookups,
  fipeProviderStates,
} from '@tabelou/server/models/fipe-providers';
import { fipeTables, referenceValues } from '@tabelou/server/models/reference-values';
import type { ServiceContext } from '@tabelou/server/services/context';
import { listStoredMonths } from '@tabelou/server/services/fipe/import-table';
import { refreshActiveAdValues } from '@tabelou/server/services/fipe/refresh-active-ads';
import { syncFipeTables } from '@tabelou/server/services/fipe/sync-tables';
import { requestRepricing } from '@tabelou/server/services/search/repricing';
import { subDays } from 'date-fns';
import { gt, isNotNull } from 'drizzle-orm';

interface CacheAction {
  description: string;
  run(context: ServiceContext): Promise<unknown>;
}

async function clearLimits({ database }: ServiceContext): Promise<void> {
  await database.update(fipeProviderStates).set({ pausedUntil: null });
  await database.delete(fipeApiRequests);
  await database.delete(fipeLookups);
}

/** Deletes the months after `lastKeptMonth` and expires the rest. */
async function rewindCache(context: ServiceContext, lastKeptMonth = ''): Promise<void> {
  const expiredTime = subDays(context.getNow(), 60);
  await context.database.transaction(async (transaction) => {
    for (const model of [fipeTables, referenceValues]) {
      await transaction.delete(model).where(gt(model.referenceMonth, lastKeptMonth));
    }
    await transaction.update(fipeTables).set({ importedAt: expiredTime, confirmedUntil: null });
    await transaction
      .update(referenceValues)
      .set({ fetchedAt: expiredTime })
      .where(isNotNull(referenceValues.fetchedAt));
    await requestRepricing(transaction);
  });
  await clearLimits(context);
}

/** Shortcuts to states of the dev database that otherwise take weeks to reach. */
export const CACHE_ACTIONS = {
  expire: {
    description: 'Drop the two newest months, if earlier ones are stored, and expire every value',
    async run(context) {
      const months = await listStoredMonths(context.database);
      await rewindCache(context, months.slice(0, 3).at(-1));
    },
  },
  empty: { description: 'Delete every stored value', run: (context) => rewindCache(context) },
  sync: { description: 'Run the monthly table job now', run: syncFipeTables },
  refresh: { description: 'Run the per-vehicle refresh job now', run: refreshActiveAdValues },
  clear_limits: {
    description: 'Clear Retry-After, the used quota and the cached not-found answers',
    run: clearLimits,
  },
} satisfies Record<string, CacheAction>;
