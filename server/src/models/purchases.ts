import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './users';

/** Binds a billing vendor's purchase to the first account that presented its receipt. */
export const purchases = pgTable(
  'purchases',
  {
    purchaseId: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [index('purchases_user_index').on(table.userId)],
);
