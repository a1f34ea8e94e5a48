import { desc } from 'drizzle-orm';
import { fipeTables, type StoredFipeTable } from '../../models/reference-values';
import type { ServiceContext } from '../context';
import { lookUpActiveAdValues } from './active-ad-values';
import { countRemainingRequests } from './api-quota';
import { getProviderState, type ProviderState } from './provider-state';

interface BadgeCoverage {
  activeAdCount: number;
  currentBadgeCount: number;
  outdatedBadgeCount: number;
  /** Rounded down to one decimal; null without active ads. */
  currentBadgePercent: number | null;
}

export interface FipeStatus {
  currentTable: StoredFipeTable | null;
  storedMonthCount: number;
  tableProvider: ProviderState;
  apiProvider: ProviderState;
  quota: { dailyLimit: number; remainingCount: number };
  badges: BadgeCoverage;
}

async function measureBadgeCoverage(context: ServiceContext): Promise<BadgeCoverage> {
  const counts = { activeAdCount: 0, currentBadgeCount: 0, outdatedBadgeCount: 0 };
  for await (const { value, adCount } of lookUpActiveAdValues(context)) {
    counts.activeAdCount += adCount;
    if (value) counts[value.isOutdated ? 'outdatedBadgeCount' : 'currentBadgeCount'] += adCount;
  }
  const currentBadgePercent = counts.activeAdCount
    ? Math.floor((counts.currentBadgeCount * 1000) / counts.activeAdCount) / 10
    : null;
  return { ...counts, currentBadgePercent };
}

/** Reads only PostgreSQL; it calls no provider. */
export async function getFipeStatus(context: ServiceContext): Promise<FipeStatus> {
  const { database } = context;
  const tables = await database.select().from(fipeTables).orderBy(desc(fipeTables.referenceMonth));
  return {
    currentTable: tables[0] ?? null,
    storedMonthCount: tables.length,
    tableProvider: await getProviderState(context, 'table'),
    apiProvider: await getProviderState(context, 'api'),
    quota: {
      dailyLimit: context.fipeValueProvider.getDailyRequestLimit(),
      remainingCount: await countRemainingRequests(context, database, 'active_ads'),
    },
    badges: await measureBadgeCoverage(context),
  };
}
