import { getBusinessDate } from '@tabelou/contract';

/** Adds `monthCount`, which can be negative, to a `YYYY-MM` month. */
export function shiftMonth(month: string, monthCount: number): string {
  const date = new Date(month);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 7);
}

export function getBusinessMonth(instant: Date): string {
  return getBusinessDate(instant).slice(0, 7);
}

/** A month that FIPE cannot have published yet. Once stored, it would outrank every real one. */
export function isImplausibleMonth(month: string, now: Date): boolean {
  return month > shiftMonth(getBusinessMonth(now), 1);
}
