import { z } from 'zod';
import { MAX_BULK_ROW_COUNT, MAX_SEARCH_TEXT_LENGTH } from '../limits';
import {
  createQueryNumberSchema,
  createTextSchema,
  fuelSchema,
  modelYearSchema,
  vehicleTypeSchema,
} from './common';

export const brandSchema = createTextSchema(60).min(1);
export const modelSchema = createTextSchema(80).min(1);

export const brandsQuerySchema = z.object({ type: vehicleTypeSchema });
export const modelsQuerySchema = brandsQuerySchema.extend({ brand: brandSchema });
export const yearsQuerySchema = modelsQuerySchema.extend({ model: modelSchema });
export const versionsQuerySchema = yearsQuerySchema.extend({
  modelYear: createQueryNumberSchema(modelYearSchema).optional(),
});
export type ModelsQuery = z.infer<typeof modelsQuerySchema>;
export type YearsQuery = z.infer<typeof yearsQuerySchema>;
export type VersionsQuery = z.infer<typeof versionsQuerySchema>;

export const catalogueVersionSchema = z.object({
  fipeCode: z.string(),
  type: vehicleTypeSchema,
  brand: z.string(),
  model: z.string(),
  version: z.string().describe("FIPE's whole name of the version, the model included"),
  modelYears: z.array(z.int()).describe('Newest first'),
  fuels: z.array(fuelSchema).describe('Those of the requested model year, or of all years'),
});
export type CatalogueVersion = z.infer<typeof catalogueVersionSchema>;

export const matchesQuerySchema = z.object({
  type: vehicleTypeSchema.optional(),
  q: createTextSchema(MAX_SEARCH_TEXT_LENGTH).min(1),
  modelYear: createQueryNumberSchema(modelYearSchema).optional(),
});
export type MatchesQuery = z.infer<typeof matchesQuerySchema>;

export const batchMatchesRequestSchema = z.object({
  queries: z.array(matchesQuerySchema).min(1).max(MAX_BULK_ROW_COUNT),
});
export const batchMatchesResponseSchema = z.object({
  results: z.array(z.array(catalogueVersionSchema)).describe('The best matches of each query'),
});
export type BatchMatchesResponse = z.infer<typeof batchMatchesResponseSchema>;
