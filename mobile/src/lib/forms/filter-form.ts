import {
  searchFilterSchema,
  type Fuel,
  type SearchFilter,
  type StateCode,
  type VehicleType,
} from '@tabelou/contract';
import { z } from 'zod';
import { formatNumber } from '@/i18n/format';
import { createCityField, createNumberField, createYearField, type CityChoice } from './fields';

const anyValue = z.unknown();

export const filterFormSchema = z
  .object({
    type: z.custom<VehicleType | null>(),
    brand: z.string().nullable(),
    model: z.string().nullable(),
    yearMin: createYearField(anyValue),
    yearMax: createYearField(anyValue),
    priceMin: createNumberField(anyValue),
    priceMax: createNumberField(anyValue),
    kmMax: createNumberField(anyValue),
    fuel: z.custom<Fuel | null>(),
    state: z.custom<StateCode | null>(),
    cityId: createCityField(anyValue),
    radiusKm: z.number().nullable(),
    belowFipeOnly: z.boolean(),
  })
  .transform((values): unknown =>
    Object.fromEntries(
      Object.entries(values).filter(([, value]) => value !== null && value !== false),
    ),
  )
  .pipe(searchFilterSchema);
export type FilterFormValues = z.input<typeof filterFormSchema>;

export function toFilterFormValues(
  filter: SearchFilter,
  city: CityChoice | null,
): FilterFormValues {
  return {
    type: filter.type ?? null,
    brand: filter.brand ?? null,
    model: filter.model ?? null,
    yearMin: String(filter.yearMin ?? ''),
    yearMax: String(filter.yearMax ?? ''),
    priceMin: formatNumber(filter.priceMin),
    priceMax: formatNumber(filter.priceMax),
    kmMax: formatNumber(filter.kmMax),
    fuel: filter.fuel ?? null,
    state: filter.state ?? null,
    cityId: city,
    radiusKm: filter.radiusKm ?? null,
    belowFipeOnly: filter.belowFipeOnly ?? false,
  };
}

/** Counts the filters that only the sheet shows. */
export function countSheetFilters({ type, belowFipeOnly, ...sheetFilters }: SearchFilter): number {
  return Object.values(sheetFilters).filter((value) => value !== undefined).length;
}
