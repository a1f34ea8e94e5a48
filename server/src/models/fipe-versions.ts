import type { Fuel } from '@tabelou/contract';
import { sql } from 'drizzle-orm';
import { boolean, check, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { vehicleTypeEnum } from './columns';

/** A model year and a fuel that FIPE has priced. Year 0 stands for the 0 km row. */
export type YearFuel = `${number}:${Fuel}`;

/** One row per FIPE code, with FIPE's own names; display names and models are derived on load. */
export const fipeVersions = pgTable('fipe_versions', {
  fipeCode: text().primaryKey(),
  type: vehicleTypeEnum().notNull(),
  brandName: text().notNull(),
  versionName: text().notNull(),
  /** The newest month that lists the code, which supplies its type and names. */
  referenceMonth: text().notNull(),
  /** The union over all imported months, because the lookup also answers from older months. */
  yearFuels: text().array().$type<YearFuel[]>().notNull(),
});
export type FipeVersionRow = typeof fipeVersions.$inferSelect;

/** One row, rewritten with `fipe_versions`, by which each process validates its cached catalogue. */
export const catalogueRevision = pgTable(
  'catalogue_revision',
  {
    isSingleton: boolean().primaryKey().default(true),
    revision: uuid().notNull(),
  },
  () => [check('catalogue_revision_is_singleton', sql`is_singleton`)],
);
