import { z } from 'zod';
import { errorResponseSchema } from '../errors';
import { MAX_BULK_ROW_COUNT, MAX_PRICE_REAIS } from '../limits';
import { idSchema } from './common';
import { priceComparisonSchema } from './reference';

export const priceChangeSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('percent'), value: z.number().min(-90).max(100) }),
  z.object({
    mode: z.literal('amount'),
    value: z.number().min(-MAX_PRICE_REAIS).max(MAX_PRICE_REAIS),
  }),
  z.object({ mode: z.literal('fipe_percent'), value: z.number().min(10).max(300) }),
]);
export type PriceChange = z.infer<typeof priceChangeSchema>;

const vehicleIdsSchema = z.array(idSchema).min(1).max(MAX_BULK_ROW_COUNT);

export const bulkRequestSchema = z.discriminatedUnion('action', [
  z.object({ action: z.enum(['publish', 'archive', 'delete']), vehicleIds: vehicleIdsSchema }),
  z.object({
    action: z.literal('preview_price_change'),
    vehicleIds: vehicleIdsSchema,
    change: priceChangeSchema,
  }),
  z.object({
    action: z.literal('change_price'),
    vehicleIds: vehicleIdsSchema,
    change: priceChangeSchema,
    requestId: idSchema.describe('Client-generated; a repeated request applies once'),
  }),
  z.object({
    action: z.literal('save'),
    rows: z
      .array(z.looseObject({ id: idSchema }))
      .min(1)
      .max(MAX_BULK_ROW_COUNT)
      .describe(
        'Vehicle fields, validated per row. A new id creates a draft; an own id updates that vehicle.',
      ),
  }),
]);
export type BulkRequest = z.infer<typeof bulkRequestSchema>;

const bulkResultSchema = z.object({
  vehicleId: z.string(),
  error: errorResponseSchema.nullable(),
  price: z
    .object({
      previousPrice: z.number().nullable(),
      newPrice: z.number(),
      priceComparison: priceComparisonSchema.nullable(),
    })
    .optional(),
});
export type BulkResult = z.infer<typeof bulkResultSchema>;

export const bulkResponseSchema = z.object({ results: z.array(bulkResultSchema) });
export type BulkResponse = z.infer<typeof bulkResponseSchema>;
