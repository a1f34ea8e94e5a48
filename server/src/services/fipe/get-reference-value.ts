import {
  getMaxBelowFipePrice,
  toReais,
  type ReferenceQuery,
  type ReferenceValue,
} from '@tabelou/contract';
import { TaskCancelledError, timeout, TimeoutStrategy } from 'cockatiel';
import { ApiError } from '../../core/errors';
import type { ServiceContext } from '../context';
import { lookUpValues, type LookupResult } from './lookup';
import { waitForLeaseRelease } from './lookup-lease';
import { refreshValue } from './refresh-value';
import { ZERO_KM_YEAR } from './value-key';

/** Leaves time for the database reads within the response's limit of 2 s. */
const refreshTimeout = timeout(1800, TimeoutStrategy.Aggressive);

async function refreshStaleKeys(
  context: ServiceContext,
  { value, staleKeys }: LookupResult,
  signal: AbortSignal,
): Promise<void> {
  for (const key of staleKeys) {
    const purpose = value?.modelYear === key.modelYear ? 'expired_value' : 'missing_value';
    const outcome = await refreshValue(context, key, purpose);
    if (outcome === 'refreshed' || outcome === 'failed') return;
    if (outcome === 'locked') await waitForLeaseRelease(context, key, signal);
  }
}

/** A refresh that outlasts the timeout continues, so that the next request finds its value. */
async function waitForRefresh(context: ServiceContext, result: LookupResult): Promise<void> {
  try {
    await refreshTimeout.execute(({ signal }) =>
      refreshStaleKeys(context, result, signal).catch((error: unknown) =>
        context.logger.error({ err: error }, 'Refreshing a reference value failed'),
      ),
    );
  } catch (error) {
    if (!(error instanceof TaskCancelledError)) throw error;
  }
}

/** Returns the stored value, after a bounded wait for the API when it is missing or expired. */
export async function getReferenceValue(
  context: ServiceContext,
  query: ReferenceQuery,
): Promise<ReferenceValue> {
  const vehicles = [{ ...query, fuel: query.fuel ?? null }];
  let [result] = await lookUpValues(context, context.database, vehicles);
  if (result?.staleKeys.length) {
    await waitForRefresh(context, result);
    [result] = await lookUpValues(context, context.database, vehicles);
  }
  const value = result?.value;
  if (!value) {
    throw new ApiError(
      'reference_unavailable',
      `No reference value is available for fipeCode ${query.fipeCode}, modelYear ${query.modelYear} and fuel ${query.fuel ?? '(not given)'}.`,
    );
  }
  return {
    fipeCode: query.fipeCode,
    modelYear: query.modelYear,
    fuel: value.fuel,
    value: toReais(value.valueCentavos),
    referenceMonth: value.referenceMonth,
    zeroKm: value.modelYear === ZERO_KM_YEAR,
    isOutdated: value.isOutdated,
    maxBelowFipePrice: toReais(getMaxBelowFipePrice(value.valueCentavos)),
  };
}
