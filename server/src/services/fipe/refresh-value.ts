import type { FipeRequestPurpose } from '../../models/fipe-providers';
import type { ServiceContext } from '../context';
import { requestRepricing } from '../search/repricing';
import { countRemainingRequests, reserveRequest } from './api-quota';
import { callProvider, ProviderUnavailableError, type RequestSender } from './call-provider';
import { findCurrentRows } from './current-rows';
import { acquireLease, releaseLease, type LookupOutcome } from './lookup-lease';
import { isImplausibleMonth } from './months';
import { FipeProviderError, type ProviderValue } from './providers';
import { storeValues } from './store-values';
import { formatValueKey, type ValueKey } from './value-key';

/** The list of years and one price. */
const MIN_REQUESTS_PER_LOOKUP = 2;

/** `locked`: another lookup is pending or its answer is cached. `unavailable`: nothing can be sent. */
export type RefreshOutcome = LookupOutcome | 'locked' | 'unavailable';

/** Fetches every fuel of `key` or fails, because the lookup would use a lone fuel for the others. */
async function fetchAllFuels(
  context: ServiceContext,
  key: ValueKey,
  sendRequest: RequestSender,
): Promise<ProviderValue[]> {
  const provider = context.fipeValueProvider;
  const fuels = await sendRequest(() => provider.fetchFuels(key));
  const values: ProviderValue[] = [];
  for (const fuel of fuels) {
    const value = await sendRequest(() => provider.fetchValue(key, fuel));
    if (value) values.push(value);
  }
  const subject = `The answers for ${formatValueKey(key)}`;
  if (values.length > 0 && values.length < fuels.length) {
    throw new FipeProviderError(`${subject} cover ${values.length} of ${fuels.length} fuels.`);
  }
  const months = [...new Set(values.map((value) => value.referenceMonth))];
  if (months.length > 1 || months.some((month) => isImplausibleMonth(month, context.getNow()))) {
    throw new FipeProviderError(`${subject} have mixed or future months: ${months.join(', ')}.`);
  }
  return values;
}

async function storeAnswer(
  context: ServiceContext,
  key: ValueKey,
  values: ProviderValue[],
): Promise<LookupOutcome> {
  const referenceMonth = values[0]?.referenceMonth;
  if (!referenceMonth) return 'not_found';
  const now = context.getNow();
  return context.database.transaction(async (transaction) => {
    const storedRows = (await findCurrentRows(transaction, [key], now)).get(formatValueKey(key));
    if (storedRows?.some((row) => row.referenceMonth > referenceMonth)) return 'older_month';
    const rows = values.map((value) => ({ ...key, ...value }));
    await storeValues(transaction, { referenceMonth, rows, isInTable: false }, now);
    await requestRepricing(transaction, [{ fipeCode: key.fipeCode }]);
    return 'refreshed';
  });
}

/** Asks the per-vehicle API for `key`, at most once at a time across instances, and stores the answer. */
export async function refreshValue(
  context: ServiceContext,
  key: ValueKey,
  purpose: FipeRequestPurpose,
): Promise<RefreshOutcome> {
  const remainingCount = await countRemainingRequests(context, context.database, purpose);
  if (remainingCount < MIN_REQUESTS_PER_LOOKUP) return 'unavailable';
  if (!(await acquireLease(context, key))) return 'locked';
  let outcome: LookupOutcome | null = null;
  try {
    const values = await callProvider(context, 'api', (sendRequest) =>
      fetchAllFuels(context, key, (request) =>
        sendRequest(async () => {
          if (await reserveRequest(context, purpose)) return request();
          throw new ProviderUnavailableError(`The daily quota for ${purpose} is used up.`);
        }),
      ),
    );
    outcome = await storeAnswer(context, key, values);
  } catch (error) {
    if (error instanceof FipeProviderError) outcome = 'failed';
    else if (!(error instanceof ProviderUnavailableError)) throw error;
  } finally {
    await releaseLease(context, key, outcome);
  }
  return outcome ?? 'unavailable';
}
