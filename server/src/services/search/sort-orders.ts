import { idSchema, type SearchSort } from '@tabelou/contract';
import { z } from 'zod';

interface SortOrder {
  /** All columns share one direction, so that a single row comparison continues an index scan. */
  direction: 'asc' | 'desc';
  /** Of `ad_search`, under the alias `ads`. */
  columns: string[];
  /** A cursor holds its sort's name, then the last ad's value of each column. */
  cursorSchema: z.ZodType<[SearchSort, ...unknown[]]>;
}

export const SORT_ORDERS: Record<SearchSort, SortOrder> = {
  newest: {
    direction: 'desc',
    columns: ['ads.published_at_ms', 'ads.vehicle_id'],
    cursorSchema: z.tuple([z.literal('newest'), z.int(), idSchema]),
  },
  price: {
    direction: 'asc',
    columns: ['ads.asking_price_centavos', 'ads.vehicle_id'],
    cursorSchema: z.tuple([z.literal('price'), z.int(), idSchema]),
  },
  price_difference: {
    direction: 'desc',
    columns: ['ads.deal_score', 'ads.published_at_ms', 'ads.vehicle_id'],
    cursorSchema: z.tuple([
      z.literal('price_difference'),
      z.int().min(-32_768).max(32_767),
      z.int(),
      idSchema,
    ]),
  },
};
