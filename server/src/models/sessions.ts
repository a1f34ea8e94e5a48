import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { WITH_TIME_ZONE } from './columns';
import { users } from './users';

export const sessions = pgTable(
  'sessions',
  {
    /** SHA-256 of the bearer token, which is not stored. */
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);
