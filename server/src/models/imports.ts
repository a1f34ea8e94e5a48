import { importErrorSchema, importJobSchema, type ImportItem } from '@tabelou/contract';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  smallint,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { WITH_TIME_ZONE } from './columns';
import { users } from './users';
import { vehicles } from './vehicles';

export interface StoredImportItem extends Omit<ImportItem, 'askingPrice' | 'isImported'> {
  askingPriceCentavos: number | null;
  description: string;
  sourceKey: string;
}

export const importStateEnum = pgEnum('import_state', importJobSchema.shape.state.enum);
export const importErrorEnum = pgEnum('import_error', importErrorSchema.enum);

export const importJobs = pgTable(
  'import_jobs',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    url: text().notNull(),
    state: importStateEnum().notNull().default('pending'),
    foundCount: integer().notNull().default(0),
    readPageCount: integer().notNull().default(0),
    isPartial: boolean().notNull().default(false),
    error: importErrorEnum(),
    items: jsonb().$type<StoredImportItem[]>().notNull().default([]),
    createdAt: timestamp(WITH_TIME_ZONE).notNull(),
    /** Retention counts from here, so that it cannot end while photos are being fetched. */
    lastUsedAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [index('import_jobs_user_index').on(table.userId)],
);
export type ImportJobRow = typeof importJobs.$inferSelect;

/** The photos of imported drafts that are not stored: still to be fetched, or skipped. */
export const importPhotos = pgTable(
  'import_photos',
  {
    /** Becomes the photo's id, so that a repeated fetch stores one photo. */
    id: uuid().primaryKey().defaultRandom(),
    importId: uuid()
      .notNull()
      .references(() => importJobs.id, { onDelete: 'cascade' }),
    vehicleId: uuid()
      .notNull()
      .references(() => vehicles.id, { onDelete: 'cascade' }),
    url: text().notNull(),
    position: smallint().notNull(),
    hasFailed: boolean().notNull().default(false),
  },
  (table) => [
    index('import_photos_import_index').on(table.importId, table.position),
    index('import_photos_vehicle_index').on(table.vehicleId),
  ],
);
export type ImportPhotoRow = typeof importPhotos.$inferSelect;
