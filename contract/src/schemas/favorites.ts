import { z } from 'zod';
import { adSummarySchema } from './ads';

export const favoriteSchema = z.object({
  vehicleId: z.string(),
  status: z.enum(['active', 'sold', 'removed']),
  ad: adSummarySchema.nullable().describe('Null when the ad was removed'),
  title: z.string().nullable().describe('Brand, model and year, from the FIPE catalogue only'),
  createdAt: z.string(),
});
export type Favorite = z.infer<typeof favoriteSchema>;

export const favoriteIdsSchema = z.object({ vehicleIds: z.array(z.string()) });
export type FavoriteIds = z.infer<typeof favoriteIdsSchema>;
