import type { Fuel } from '@tabelou/contract';
import type { FipeTable } from '../fipe-table-file/fipe-table';
import type { ValueKey } from './value-key';

export interface FipeTableProvider {
  /** Downloads the table published for `month` (`YYYY-MM`); null when there is none yet. */
  fetchTable(month: string): Promise<FipeTable | null>;
}

export interface ProviderValue {
  fuel: Fuel;
  valueCentavos: number;
  referenceMonth: string;
}

/** Each fetch makes at most one request, so that the caller can count it against the quota. */
export interface FipeValueProvider {
  getDailyRequestLimit(): number;
  /** Returns the fuels that FIPE lists for `key`; none when the code or the year does not exist. */
  fetchFuels(key: ValueKey): Promise<Fuel[]>;
  /** Returns null when the provider confirms that the value does not exist. */
  fetchValue(key: ValueKey, fuel: Fuel): Promise<ProviderValue | null>;
}

interface FailureDetails {
  /** Whether an immediate retry can succeed. */
  isTransient?: boolean;
  /** The provider's request to pause: a number of seconds, or the time to resume. */
  retryAfter?: number | Date;
}

/** Any failure of a provider. It has no `cause`, because a request error can hold the token. */
export class FipeProviderError extends Error {
  constructor(
    message: string,
    readonly details: FailureDetails = {},
  ) {
    super(message);
  }
}
