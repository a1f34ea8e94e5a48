import type { BulkResult, PriceChange } from '@tabelou/contract';
import { jsonb, pgTable, primaryKey, timestamp, uuid } from 'drizzle-orm/pg-core';
import { WITH_TIME_ZONE } from './columns';
import { users } from './users';

/** Applied bulk price changes. A retried request gets the stored results and changes nothing. */
export const priceChangeRequests = pgTable(
  'price_change_requests',
  {
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    requestId: uuid().notNull(),
    change: jsonb().$type<PriceChange>().notNull(),
    results: jsonb().$type<BulkResult[]>().notNull(),
    createdAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.requestId] })],
);
