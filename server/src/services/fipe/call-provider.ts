import {
  BrokenCircuitError,
  circuitBreaker,
  ConsecutiveBreaker,
  ExponentialBackoff,
  handleType,
  noJitterGenerator,
  retry,
  type CircuitBreakerPolicy,
} from 'cockatiel';
import type { ServiceContext } from '../context';
import {
  getProviderState,
  recordProviderFailure,
  recordProviderSuccess,
  type ProviderName,
} from './provider-state';
import { FipeProviderError } from './providers';

/** A request was not sent: the provider is paused, its circuit is open or its quota is used up. */
export class ProviderUnavailableError extends Error {}

export type RequestSender = <Result>(request: () => Promise<Result>) => Promise<Result>;

// cockatiel's `maxAttempts` counts retries, so a request is sent at most three times.
const retryPolicy = retry(
  handleType(FipeProviderError, (error) => error.details.isTransient === true),
  { maxAttempts: 2, backoff: new ExponentialBackoff({ initialDelay: 100 }) },
);

const breakersByAdapter = new WeakMap<object, CircuitBreakerPolicy>();

function getCircuitBreaker(context: ServiceContext, name: ProviderName): CircuitBreakerPolicy {
  const adapter = name === 'table' ? context.fipeTableProvider : context.fipeValueProvider;
  const breaker =
    breakersByAdapter.get(adapter) ??
    circuitBreaker(handleType(FipeProviderError), {
      breaker: new ConsecutiveBreaker(3),
      halfOpenAfter: new ExponentialBackoff({
        generator: noJitterGenerator,
        initialDelay: 15_000,
        maxDelay: 15 * 60_000,
      }),
    });
  breakersByAdapter.set(adapter, breaker);
  return breaker;
}

/**
 * Runs `operation` behind the provider's circuit breaker and records its outcome. The operation
 * passes each request to `sendRequest`, which honours `Retry-After` and retries transient failures.
 */
export async function callProvider<Result>(
  context: ServiceContext,
  name: ProviderName,
  operation: (sendRequest: RequestSender) => Promise<Result>,
): Promise<Result> {
  const sendRequest: RequestSender = (request) =>
    retryPolicy.execute(async () => {
      const { pausedUntil } = await getProviderState(context, name);
      if (pausedUntil) {
        throw new ProviderUnavailableError(`Retry-After lasts until ${pausedUntil.toISOString()}.`);
      }
      return request();
    });
  try {
    const result = await getCircuitBreaker(context, name).execute(() => operation(sendRequest));
    await recordProviderSuccess(context, name);
    return result;
  } catch (error) {
    if (error instanceof BrokenCircuitError) {
      throw new ProviderUnavailableError('The circuit breaker is open after repeated failures.');
    }
    if (error instanceof FipeProviderError) await recordProviderFailure(context, name, error);
    throw error;
  }
}
