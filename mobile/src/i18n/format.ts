import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ptBR } from 'date-fns/locale/pt-BR';
import { parseISO } from 'date-fns/parseISO';
import i18next from 'i18next';

const NUMBER_STYLES = {
  number: { maximumFractionDigits: 2 },
  wholeMoney: {
    style: 'currency',
    currency: 'BRL',
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  },
  money: { style: 'currency', currency: 'BRL' },
} satisfies Record<string, Intl.NumberFormatOptions>;

// Creating a formatter is slow on Hermes, and a list formats several numbers for each card.
const numberFormats = new Map<string, Intl.NumberFormat>();

function formatInStyle(style: keyof typeof NUMBER_STYLES, value: number): string {
  const key = `${i18next.language} ${style}`;
  const numberFormat =
    numberFormats.get(key) ?? new Intl.NumberFormat(i18next.language, NUMBER_STYLES[style]);
  numberFormats.set(key, numberFormat);
  return numberFormat.format(value);
}

/** Returns an empty text for an absent value, as a form field needs. */
export function formatNumber(value: number | null | undefined): string {
  return typeof value === 'number' ? formatInStyle('number', value) : '';
}

/** Shows centavos only when the amount has any. */
export function formatMoney(reais: number): string {
  return formatInStyle(Number.isInteger(reais) ? 'wholeMoney' : 'money', reais);
}

export function formatKm(km: number): string {
  return `${formatNumber(km)}\u00a0km`;
}

function formatIsoText(isoText: string, portuguesePattern: string, englishPattern: string): string {
  return i18next.language === 'en'
    ? format(parseISO(isoText), englishPattern, { locale: enUS })
    : format(parseISO(isoText), portuguesePattern, { locale: ptBR });
}

export function formatMonth(month: string): string {
  return formatIsoText(month, "MMMM 'de' yyyy", 'MMMM yyyy');
}

export function formatShortMonth(month: string): string {
  return formatIsoText(month, 'MMM/yyyy', 'MMM yyyy');
}

export function formatDate(date: string): string {
  return formatIsoText(date, 'dd/MM/yyyy', 'd MMM yyyy');
}

/** Form fields are day-first in both languages. */
export function formatDateInput(date: string | null | undefined): string {
  return date ? date.split('-').reverse().join('/') : '';
}
