import { z } from 'zod';
import { MAX_BULK_ROW_COUNT } from '../limits';
import { catalogueVersionSchema } from './catalogue';
import {
  fipeCodeSchema,
  fuelSchema,
  idSchema,
  vehicleTypeSchema,
  webAddressSchema,
} from './common';

export const createImportRequestSchema = z.object({ url: webAddressSchema });

const importItemSchema = z.object({
  id: z.string(),
  title: z.string(),
  type: vehicleTypeSchema.nullable(),
  brand: z.string().nullable(),
  model: z.string().nullable(),
  version: z.string().nullable(),
  modelYear: z.int().nullable(),
  km: z.int().nullable(),
  colour: z.string().nullable(),
  fuel: fuelSchema.nullable(),
  askingPrice: z.number().nullable(),
  sourceUrl: z.string().nullable(),
  photoUrls: z.array(z.string()),
  fipeCode: z
    .string()
    .nullable()
    .describe('A valid code that the site gave; first in `suggestions`'),
  suggestions: z.array(catalogueVersionSchema).describe('Best first; the seller confirms one'),
  isImported: z.boolean().describe('Whether the inventory already has this vehicle'),
});
export type ImportItem = z.infer<typeof importItemSchema>;

export const importErrorSchema = z.enum([
  'site_unreachable',
  'no_vehicles_found',
  'address_not_allowed',
  'blocked_by_robots',
  'page_too_large',
  'timed_out',
  'interrupted',
]);
export type ImportErrorCode = z.infer<typeof importErrorSchema>;

export const importJobSchema = z.object({
  id: z.string(),
  url: z.string(),
  state: z.enum(['pending', 'running', 'done', 'failed']),
  foundCount: z.int(),
  readPageCount: z.int(),
  isPartial: z.boolean().describe('Whether a limit or a failed list page cut the stock list short'),
  error: importErrorSchema.nullable(),
  items: z.array(importItemSchema),
  pendingPhotoCount: z.int().describe('Photos of created drafts that are still to be fetched'),
  failedPhotoCount: z.int().describe('Photos of created drafts that were skipped'),
});
export type ImportJob = z.infer<typeof importJobSchema>;

export const importDraftsRequestSchema = z.object({
  items: z
    .array(z.object({ id: idSchema, fipeCode: fipeCodeSchema.nullish() }))
    .min(1)
    .max(MAX_BULK_ROW_COUNT),
});
export type ImportDraftsRequest = z.infer<typeof importDraftsRequestSchema>;

export const importDraftsResponseSchema = z.object({
  createdCount: z.int(),
  skippedCount: z.int(),
});
export type ImportDraftsResponse = z.infer<typeof importDraftsResponseSchema>;
