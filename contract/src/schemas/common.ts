import { z } from 'zod';
import { MAX_KM, MAX_PRICE_REAIS, MIN_MODEL_YEAR } from '../limits';
import { getMaxModelYear } from '../rules/calendar';
import { isValidFipeCode } from '../rules/fipe-code';
import { toCentavos, toReais } from '../rules/money';
import { normalizeWebAddress } from '../rules/web-address';

export const vehicleTypeSchema = z.enum(['car', 'motorcycle', 'truck']);
export type VehicleType = z.infer<typeof vehicleTypeSchema>;

export const fuelSchema = z.enum([
  'flex',
  'gasoline',
  'ethanol',
  'diesel',
  'electric',
  'hybrid',
  'natural_gas',
]);
export type Fuel = z.infer<typeof fuelSchema>;

export const vehicleStatusSchema = z.enum(['draft', 'active', 'sold', 'archived']);
export type VehicleStatus = z.infer<typeof vehicleStatusSchema>;

/** Trimmed text that PostgreSQL can store, which excludes the NUL character. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, { abort: true })
    .refine((text) => !text.includes('\0'), 'invalid');
}

/** Text that is stored in the form `normalize` returns, and refused where that is null. */
export function createNormalizedTextSchema(
  maxLength: number,
  normalize: (text: string) => string | null,
): z.ZodString {
  return createTextSchema(maxLength)
    .refine((text) => normalize(text) !== null, 'invalid')
    .overwrite((text) => normalize(text) ?? text);
}

/** Reads a query-string parameter as a number. It refuses "" and "50.000" rather than read 0 and 50. */
export function createQueryNumberSchema(schema: z.ZodType<number>): z.ZodType<number> {
  return z.preprocess(
    (value) =>
      typeof value === 'string' && /^-?\d+(\.\d\d?)?$/.test(value) ? Number(value) : value,
    schema,
  );
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const cursorQuerySchema = z.object({ cursor: z.string().max(300).optional() });

export const fipeCodeSchema = z.string().trim().refine(isValidFipeCode, 'invalid');
export const cityIdSchema = z
  .int()
  .min(1_000_000)
  .max(5_999_999)
  .describe('IBGE municipality code');
export const kmSchema = z.int().min(0).max(MAX_KM);
export const modelYearSchema = z
  .int()
  .min(MIN_MODEL_YEAR)
  .refine((year) => year <= getMaxModelYear(new Date()), 'too_big');
export const moneySchema = z
  .number()
  .min(0)
  .max(MAX_PRICE_REAIS)
  .refine((reais) => toReais(toCentavos(reais)) === reais, 'invalid')
  .describe('BRL, with at most two decimals');
export const dateSchema = z.iso
  .date()
  .refine((date) => date >= `${MIN_MODEL_YEAR}-01-01`, 'too_small');
export const webAddressSchema = createNormalizedTextSchema(2000, normalizeWebAddress);
