import { addHours } from 'date-fns/addHours';
import { eq, sql } from 'drizzle-orm';
import { fipeProviderStates, type FipeProviderStateRow } from '../../models/fipe-providers';
import type { ServiceContext } from '../context';
import type { FipeProviderError } from './providers';

/** Quotas are daily, so a longer `Retry-After` is a provider's error. */
const MAX_PAUSE_HOURS = 48;

export type ProviderName = FipeProviderStateRow['name'];
export type ProviderState = Omit<FipeProviderStateRow, 'name'>;

/** `pausedUntil` is null unless the pause is still in effect. */
export async function getProviderState(
  context: ServiceContext,
  name: ProviderName,
): Promise<ProviderState> {
  const [row] = await context.database
    .select()
    .from(fipeProviderStates)
    .where(eq(fipeProviderStates.name, name));
  return {
    lastSuccessAt: row?.lastSuccessAt ?? null,
    lastFailureAt: row?.lastFailureAt ?? null,
    lastFailureMessage: row?.lastFailureMessage ?? null,
    pausedUntil: row?.pausedUntil && row.pausedUntil > context.getNow() ? row.pausedUntil : null,
  };
}

export async function recordProviderSuccess(
  context: ServiceContext,
  name: ProviderName,
): Promise<void> {
  const lastSuccessAt = context.getNow();
  await context.database
    .insert(fipeProviderStates)
    .values({ name, lastSuccessAt })
    .onConflictDoUpdate({ target: fipeProviderStates.name, set: { lastSuccessAt } });
}

function getPauseEnd({ details: { retryAfter } }: FipeProviderError, now: Date): Date | null {
  if (retryAfter === undefined) return null;
  const endTime =
    retryAfter instanceof Date ? retryAfter.getTime() : now.getTime() + retryAfter * 1000;
  return new Date(Math.min(endTime, addHours(now, MAX_PAUSE_HOURS).getTime()));
}

export async function recordProviderFailure(
  context: ServiceContext,
  name: ProviderName,
  error: FipeProviderError,
): Promise<void> {
  context.logger.warn({ provider: name, cause: error.message }, 'FIPE provider failed');
  const failure = { lastFailureAt: context.getNow(), lastFailureMessage: error.message };
  await context.database
    .insert(fipeProviderStates)
    .values({ name, ...failure, pausedUntil: getPauseEnd(error, failure.lastFailureAt) })
    .onConflictDoUpdate({
      target: fipeProviderStates.name,
      set: {
        ...failure,
        pausedUntil: sql`greatest(${fipeProviderStates.pausedUntil}, excluded.paused_until)`,
      },
    });
}
