import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Every day and week in the product is that of this zone. Dates are `YYYY-MM-DD` strings. */
export const BUSINESS_TIME_ZONE = 'America/Sao_Paulo';

const businessDateFormat = new Intl.DateTimeFormat('pt-BR', {
  timeZone: BUSINESS_TIME_ZONE,
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
});

export function getBusinessDate(instant: Date): string {
  return businessDateFormat.format(instant).split('/').reverse().join('-');
}

export function addCalendarDays(date: string, dayCount: number): string {
  return lightFormat(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function getMaxModelYear(instant: Date): number {
  return Number(getBusinessDate(instant).slice(0, 4)) + 1;
}
