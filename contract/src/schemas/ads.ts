import { z } from 'zod';
import { stateSchema } from './cities';
import { fuelSchema, vehicleStatusSchema, vehicleTypeSchema } from './common';
import { priceComparisonSchema, referenceHistoryPointSchema } from './reference';

export const photoSchema = z.object({
  id: z.string(),
  storageKey: z.string(),
  order: z.int(),
  width: z.int(),
  height: z.int(),
  url: z.string(),
  thumbnailUrl: z.string(),
});
export type Photo = z.infer<typeof photoSchema>;

/** The allowlist of fields that anyone may see in a list. */
export const adSummarySchema = z.object({
  id: z.string(),
  type: vehicleTypeSchema,
  brand: z.string(),
  model: z.string(),
  version: z.string().nullable(),
  fipeCode: z.string().nullable(),
  modelYear: z.int(),
  zeroKm: z.boolean(),
  km: z.int(),
  fuel: fuelSchema.nullable(),
  askingPrice: z.number(),
  cityId: z.int(),
  city: z.string(),
  state: stateSchema,
  thumbnailUrl: z.string().nullable(),
  priceComparison: priceComparisonSchema.nullable(),
});
export type AdSummary = z.infer<typeof adSummarySchema>;

/** The allowlist of fields that anyone may see on Ad detail. */
export const adDetailSchema = adSummarySchema.extend({
  status: vehicleStatusSchema,
  colour: z.string().nullable(),
  description: z.string(),
  lat: z.number(),
  lng: z.number(),
  photos: z.array(photoSchema),
  publishedAt: z.string(),
  referenceHistory: z.array(referenceHistoryPointSchema).describe('Up to 12 months, oldest first'),
  seller: z.object({
    displayName: z.string(),
    storeName: z.string().nullable(),
    storeWebsite: z.string().nullable(),
    contactPhone: z.string().nullable().describe('E.164; null once the vehicle is sold'),
  }),
  shareUrl: z.string(),
});
export type AdDetail = z.infer<typeof adDetailSchema>;
