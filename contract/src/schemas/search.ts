import { z } from 'zod';
import { MAX_SEARCH_TEXT_LENGTH } from '../limits';
import { brandSchema, modelSchema } from './catalogue';
import { stateSchema } from './cities';
import {
  cityIdSchema,
  createQueryNumberSchema,
  createTextSchema,
  cursorQuerySchema,
  fuelSchema,
  kmSchema,
  moneySchema,
  vehicleTypeSchema,
} from './common';

export const searchSortSchema = z.enum(['newest', 'price_difference', 'price']);
export type SearchSort = z.infer<typeof searchSortSchema>;

const yearBoundSchema = createQueryNumberSchema(z.int().min(1900).max(2100));

export const searchFilterSchema = z
  .object({
    type: vehicleTypeSchema,
    brand: brandSchema,
    model: modelSchema,
    yearMin: yearBoundSchema,
    yearMax: yearBoundSchema,
    priceMin: createQueryNumberSchema(moneySchema),
    priceMax: createQueryNumberSchema(moneySchema),
    kmMax: createQueryNumberSchema(kmSchema),
    state: stateSchema,
    cityId: createQueryNumberSchema(cityIdSchema),
    radiusKm: createQueryNumberSchema(z.int().min(1).max(1000)),
    fuel: fuelSchema,
    belowFipeOnly: z.union([z.boolean(), z.stringbool()]).describe('Only ads with a green badge'),
  })
  .partial()
  .refine(({ yearMin = 0, yearMax = Infinity }) => yearMin <= yearMax, {
    path: ['yearMax'],
    error: 'too_small',
  })
  .refine(({ priceMin = 0, priceMax = Infinity }) => priceMin <= priceMax, {
    path: ['priceMax'],
    error: 'too_small',
  })
  .refine(({ cityId, radiusKm }) => radiusKm === undefined || cityId !== undefined, {
    path: ['cityId'],
    error: 'required',
  });
export type SearchFilter = z.infer<typeof searchFilterSchema>;

export const searchQuerySchema = searchFilterSchema.safeExtend({
  ...cursorQuerySchema.shape,
  q: createTextSchema(MAX_SEARCH_TEXT_LENGTH).optional(),
  sort: searchSortSchema.default('newest'),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;
