import { z } from 'zod';
import { PRICE_LEVELS } from '../rules/price-comparison';
import { createQueryNumberSchema, fipeCodeSchema, fuelSchema, modelYearSchema } from './common';

export const referenceQuerySchema = z.object({
  fipeCode: fipeCodeSchema,
  modelYear: createQueryNumberSchema(modelYearSchema),
  fuel: fuelSchema.optional(),
  zeroKm: z.stringbool().default(false),
});
export type ReferenceQuery = z.infer<typeof referenceQuerySchema>;

export const referenceValueSchema = z.object({
  fipeCode: z.string(),
  modelYear: z.int(),
  fuel: fuelSchema.describe("The fuel of FIPE's row, which can differ from the requested one"),
  value: z.number(),
  referenceMonth: z.string().describe('YYYY-MM'),
  zeroKm: z.boolean().describe('Whether the 0 km row was used'),
  isOutdated: z.boolean(),
  maxBelowFipePrice: z.number().describe('The highest whole price that gets a green badge'),
});
export type ReferenceValue = z.infer<typeof referenceValueSchema>;

export const priceLevelSchema = z.enum(PRICE_LEVELS);

export const priceComparisonSchema = z.object({
  differencePercent: z.int(),
  differenceAmount: z.number(),
  priceLevel: priceLevelSchema,
  isPriceOutlier: z.boolean(),
  referenceValue: z.number(),
  referenceMonth: z.string(),
  referenceFuel: fuelSchema,
  isZeroKmReference: z.boolean(),
  isOutdated: z.boolean(),
});
export type PriceComparison = z.infer<typeof priceComparisonSchema>;

export const referenceHistoryPointSchema = z.object({
  referenceMonth: z.string(),
  value: z.number(),
});
export type ReferenceHistoryPoint = z.infer<typeof referenceHistoryPointSchema>;
