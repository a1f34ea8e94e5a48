import { countDaysBetween, getBusinessDate } from '@tabelou/contract';
import type { VehicleRow } from '../../models/vehicles';

/** `today` is a business date, as `getBusinessDate` returns it. */
export function getDaysInStock(
  { acquiredAt, createdAt, soldAt }: Pick<VehicleRow, 'acquiredAt' | 'createdAt' | 'soldAt'>,
  today: string,
): number {
  // A past sale can be entered today, which puts `soldAt` before `createdAt`.
  return Math.max(0, countDaysBetween(acquiredAt ?? getBusinessDate(createdAt), soldAt ?? today));
}
