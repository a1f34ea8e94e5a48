import { pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { AS_CURSOR_TIME } from './columns';
import { users } from './users';

export const favorites = pgTable(
  'favorites',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Not a foreign key: the favorite outlives its vehicle and then shows as removed. */
    vehicleId: uuid().notNull(),
    /** From the FIPE catalogue, so that nothing the seller wrote outlives the ad. */
    title: text(),
    createdAt: timestamp(AS_CURSOR_TIME).notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.vehicleId] })],
);
