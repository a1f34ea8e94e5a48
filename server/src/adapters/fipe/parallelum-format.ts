import type { Fuel, VehicleType } from '@tabelou/contract';
import { z } from 'zod';
import {
  fuelParser,
  priceParser,
  PROVIDER_ZERO_KM_YEAR,
  referenceMonthParser,
  type CellParser,
} from '../../services/fipe-table-file/cell-parsers';
import { ZERO_KM_YEAR } from '../../services/fipe/value-key';

export const FUEL_CODES: Record<Fuel, number> = {
  gasoline: 1,
  ethanol: 2,
  diesel: 3,
  electric: 4,
  flex: 5,
  hybrid: 6,
  natural_gas: 7,
};

const TYPES_BY_FIRST_DIGIT: Record<string, VehicleType> = {
  0: 'car',
  3: 'car',
  5: 'truck',
  7: 'motorcycle',
  8: 'motorcycle',
};

/** Returns null for a code whose first digit FIPE does not use. */
export function buildYearsPath(fipeCode: string): string | null {
  const type = TYPES_BY_FIRST_DIGIT[fipeCode.charAt(0)];
  return type ? `/${type}s/${fipeCode}/years` : null;
}

export function toProviderYear(modelYear: number): number {
  return modelYear === ZERO_KM_YEAR ? PROVIDER_ZERO_KM_YEAR : modelYear;
}

function createParsedTextSchema<Value>(parser: CellParser<Value>): z.ZodType<Value> {
  return z.string().transform((text, context) => {
    const value = parser.parse(text);
    if (value !== undefined) return value;
    context.addIssue('invalid');
    return z.NEVER;
  });
}

export const errorBodySchema = z.object({ error: z.string() });

/** A `code` is `{year}-{fuel code}`. The names are not read, because those of trucks omit the fuel. */
export const yearsBodySchema = z.array(z.object({ code: z.string().regex(/^\d{4,5}-\d+$/) }));

export const priceBodySchema = z.object({
  codeFipe: z.string(),
  modelYear: z.int(),
  fuel: createParsedTextSchema(fuelParser),
  price: createParsedTextSchema(priceParser),
  referenceMonth: createParsedTextSchema(referenceMonthParser),
});
