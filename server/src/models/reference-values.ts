import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';
import { AS_NUMBER, fuelEnum, WITH_TIME_ZONE } from './columns';

/** One row per imported monthly table. Months are `YYYY-MM`, so they sort as text. */
export const fipeTables = pgTable('fipe_tables', {
  referenceMonth: text().primaryKey(),
  source: text().notNull(),
  rowCount: integer().notNull(),
  importedAt: timestamp(WITH_TIME_ZONE).notNull(),
  /** The last day covered by a check that found no newer table. */
  confirmedUntil: date(),
});
export type StoredFipeTable = typeof fipeTables.$inferSelect;

/** Every month's values from both providers. A key's current rows are those of its newest month. */
export const referenceValues = pgTable(
  'reference_values',
  {
    fipeCode: text().notNull(),
    /** 0 for the 0 km row. */
    modelYear: smallint().notNull(),
    referenceMonth: text().notNull(),
    fuel: fuelEnum().notNull(),
    valueCentavos: bigint(AS_NUMBER).notNull(),
    /** Whether the monthly table of `referenceMonth` lists the row. */
    isInTable: boolean().notNull(),
    /** When the per-vehicle API last returned the row. */
    fetchedAt: timestamp(WITH_TIME_ZONE),
    createdAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [
    primaryKey({
      name: 'reference_values_key',
      columns: [table.fipeCode, table.modelYear, table.referenceMonth, table.fuel],
    }),
    check('reference_values_positive', sql`value_centavos > 0`),
  ],
);
export type ReferenceValueRow = typeof referenceValues.$inferSelect;
