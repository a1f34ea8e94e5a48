import { subHours } from 'date-fns/subHours';
import { lt } from 'drizzle-orm';
import { fipeLookups } from '../../models/fipe-providers';
import type { ServiceContext } from '../context';
import { lookUpActiveAdValues } from './active-ad-values';
import { refreshValue, type RefreshOutcome } from './refresh-value';
import { formatValueKey, type ValueKey } from './value-key';

/** Ads whose year FIPE never lists would otherwise use up the quota every day. */
const NOT_FOUND_RETRY_HOURS = 7 * 24;
/** A key that just failed goes last, so that a few bad keys cannot open the circuit on every run. */
const FAILURE_DEMOTION_HOURS = 12;

interface StaleKey {
  key: ValueKey;
  adCount: number;
  hasRecentFailure: boolean;
}

interface RefreshSummary {
  staleKeyCount: number;
  /** The keys whose lookup the provider failed. */
  failures: string[];
  outcomeCounts: Partial<Record<RefreshOutcome, number>>;
}

async function rankStaleKeys(context: ServiceContext): Promise<ValueKey[]> {
  const lookups = await context.database.select().from(fipeLookups);
  const lookupsByKey = new Map(lookups.map((lookup) => [formatValueKey(lookup), lookup]));
  const demotionStart = subHours(context.getNow(), FAILURE_DEMOTION_HOURS);
  const candidates = new Map<string, StaleKey>();
  for await (const { staleKeys, adCount } of lookUpActiveAdValues(context)) {
    for (const key of staleKeys) {
      const keyText = formatValueKey(key);
      const lookup = lookupsByKey.get(keyText);
      if (lookup?.outcome === 'not_found') continue;
      candidates.set(keyText, {
        key,
        adCount: adCount + (candidates.get(keyText)?.adCount ?? 0),
        hasRecentFailure: lookup?.outcome === 'failed' && lookup.startedAt > demotionStart,
      });
    }
  }
  return [...candidates.values()]
    .sort(
      (first, second) =>
        Number(first.hasRecentFailure) - Number(second.hasRecentFailure) ||
        second.adCount - first.adCount,
    )
    .map((candidate) => candidate.key);
}

/** Refreshes active ads' missing and expired values, most-used first, while the API is available. */
export async function refreshActiveAdValues(context: ServiceContext): Promise<RefreshSummary> {
  await context.database
    .delete(fipeLookups)
    .where(lt(fipeLookups.startedAt, subHours(context.getNow(), NOT_FOUND_RETRY_HOURS)));
  const keys = await rankStaleKeys(context);
  const outcomeCounts: RefreshSummary['outcomeCounts'] = {};
  const failures: string[] = [];
  for (const [index, key] of keys.entries()) {
    const outcome = await refreshValue(context, key, 'active_ads');
    if (outcome === 'unavailable') {
      outcomeCounts.unavailable = keys.length - index;
      break;
    }
    if (outcome === 'failed') failures.push(formatValueKey(key));
    outcomeCounts[outcome] = (outcomeCounts[outcome] ?? 0) + 1;
  }
  return { staleKeyCount: keys.length, outcomeCounts, failures };
}
