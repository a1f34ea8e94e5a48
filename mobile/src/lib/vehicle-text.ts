import type { PriceComparison } from '@tabelou/contract';
import { t } from 'i18next';
import { formatKm, formatMoney, formatShortMonth } from '@/i18n/format';

type Nullable<Fields> = { [Name in keyof Fields]?: Fields[Name] | null };
export type VehicleText = Nullable<{
  brand: string;
  model: string;
  version: string;
  modelYear: number;
  km: number;
  city: string;
  state: string;
}>;

export function formatVehicleName({ brand, model, version }: VehicleText): string {
  return [brand, model].filter(Boolean).join(' ') || version || t('inventory.unnamed');
}

export function formatVehicleTitle(vehicle: VehicleText): string {
  return [formatVehicleName(vehicle), vehicle.modelYear].filter(Boolean).join(' ');
}

export function formatCity(name: string, state: string): string {
  return `${name}/${state}`;
}

/** Year, km and city, as far as they are known. */
export function formatVehicleFacts({ modelYear, km, city, state }: VehicleText): string {
  return [
    modelYear,
    typeof km === 'number' && formatKm(km),
    city && state && formatCity(city, state),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function getPriceDirection(differencePercent: number): 'below' | 'equal' | 'above' {
  if (differencePercent === 0) return 'equal';
  return differencePercent < 0 ? 'below' : 'above';
}

export function formatBadgeLabel(differencePercent: number): string {
  return t(`fipe.${getPriceDirection(differencePercent)}`, {
    percent: Math.abs(differencePercent),
  });
}

export function formatSignedPercent(percent: number): string {
  return `${getSign(percent)}${Math.abs(percent)}%`;
}

export function formatSignedMoney(reais: number): string {
  return `${getSign(reais)}${formatMoney(Math.abs(reais))}`;
}

function getSign(value: number): string {
  if (value === 0) return '';
  return value < 0 ? '−' : '+';
}

/** Names the month only when the value is outdated. */
export function formatReferenceValue({
  referenceValue,
  referenceMonth,
  isOutdated,
}: PriceComparison): string {
  const value = formatMoney(referenceValue);
  return isOutdated
    ? t('fipe.outdatedValue', { value, month: formatShortMonth(referenceMonth) })
    : t('fipe.value', { value });
}
