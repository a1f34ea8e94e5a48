import { pgTable, smallint, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { WITH_TIME_ZONE } from './columns';
import { vehicles } from './vehicles';

/**
 * A row is inserted before its files are stored and deleted after they are, so every file has a
 * row. A row without a vehicle is detached: its files are due for deletion.
 */
export const photos = pgTable(
  'photos',
  {
    storageKey: text().primaryKey(),
    vehicleId: uuid().references(() => vehicles.id, { onDelete: 'set null' }),
    /** Chosen by the client, and unique only within a vehicle. */
    id: uuid().notNull(),
    order: smallint().notNull().default(0),
    width: smallint().notNull(),
    height: smallint().notNull(),
    /** Until then a row without a vehicle belongs to an upload in progress. */
    reservedUntil: timestamp(WITH_TIME_ZONE),
  },
  (table) => [uniqueIndex('photos_vehicle_index').on(table.vehicleId, table.id)],
);
export type PhotoRow = typeof photos.$inferSelect;
