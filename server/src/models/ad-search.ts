import { OUTLIER_THRESHOLD_PERCENT } from '@tabelou/contract';
import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  pgTable,
  smallint,
  text,
  unique,
  uuid,
  type ExtraConfigColumn,
  type IndexBuilder,
} from 'drizzle-orm/pg-core';
import { AS_NUMBER, fuelEnum, vehicleTypeEnum } from './columns';
import { vehicles } from './vehicles';

/**
 * Each distinct name under which an ad was published, from the catalogue or typed. The row with an
 * empty version stands for the model. Rows are never updated and commit in `id` order.
 */
export const adTitles = pgTable(
  'ad_titles',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    type: vehicleTypeEnum().notNull(),
    brand: text().notNull(),
    model: text().notNull(),
    version: text().notNull(),
  },
  (table) => [
    unique('ad_titles_name_unique').on(table.model, table.version, table.brand, table.type),
  ],
);
export type AdTitleRow = typeof adTitles.$inferSelect;

/** Higher is a better deal. Outliers rank after every other badge, and ads without one last. */
const DEAL_SCORE = sql.raw(
  `case when difference_percent is null then -32768 when difference_percent <= ${OUTLIER_THRESHOLD_PERCENT} then -32767 else -least(difference_percent, 32766) end`,
);

/** One row per active ad, with no private field. `syncAdSearch` and repricing are its writers. */
export const adSearch = pgTable(
  'ad_search',
  {
    vehicleId: uuid()
      .primaryKey()
      .references(() => vehicles.id, { onDelete: 'cascade' }),
    /** Epoch milliseconds, which a cursor carries without loss. */
    publishedAtMs: bigint(AS_NUMBER).notNull(),
    askingPriceCentavos: bigint(AS_NUMBER).notNull(),
    type: vehicleTypeEnum().notNull(),
    /** `modelId` and `titleId` are `ad_titles` ids; a foreign key would lock the popular rows. */
    modelId: integer().notNull(),
    titleId: integer().notNull(),
    cityId: integer().notNull(),
    km: integer().notNull(),
    fuel: fuelEnum(),
    /** The badge's rounded percentage; null without a badge. */
    differencePercent: integer(),
    modelYear: smallint().notNull(),
    dealScore: smallint().notNull().generatedAlwaysAs(DEAL_SCORE),
    fipeCode: text(),
  },
  (table) => {
    const { type, modelId, cityId, modelYear, dealScore } = table;
    const byNewest = [table.publishedAtMs, table.vehicleId];
    const byPrice = [table.askingPriceCentavos, table.vehicleId];
    const filteredColumns = [
      ...[table.askingPriceCentavos, type, table.titleId, cityId, table.km, modelYear],
      ...[table.fuel, table.differencePercent],
    ];
    // Filtered columns are trailing keys: unlike INCLUDE columns, the index scan itself tests them.
    function createCoveringIndex(name: string, keys: ExtraConfigColumn[]): IndexBuilder {
      const columns = [...new Set([...keys, ...filteredColumns])] as [ExtraConfigColumn];
      return index(`ad_search_${name}_index`).on(...columns);
    }
    return [
      createCoveringIndex('newest', byNewest),
      createCoveringIndex('deal', [dealScore, ...byNewest]),
      createCoveringIndex('type_price', [type, ...byPrice]),
      createCoveringIndex('model_newest', [modelId, ...byNewest]),
      createCoveringIndex('model_deal', [modelId, dealScore, ...byNewest]),
      createCoveringIndex('model_price', [modelId, ...byPrice]),
      createCoveringIndex('city_newest', [cityId, ...byNewest, dealScore]),
      createCoveringIndex('year_price', [modelYear, ...byPrice, ...byNewest, dealScore]),
      index('ad_search_fipe_code_index').on(table.fipeCode),
    ];
  },
);
export type AdSearchRow = typeof adSearch.$inferSelect;

/** Repricing that is still to be done. A row is deleted with the last batch of its ads. */
export const repricingRequests = pgTable('repricing_requests', {
  id: bigint(AS_NUMBER).primaryKey().generatedAlwaysAsIdentity(),
  /** Null selects every ad. */
  fipeCodes: text().array(),
  /** The sort key of the last ad of the last committed batch; null before the first batch. */
  lastPublishedAtMs: bigint(AS_NUMBER),
  lastVehicleId: uuid(),
});
export type RepricingRequestRow = typeof repricingRequests.$inferSelect;

/** A trigger changes this set of ids with every write to the reference values. */
export const referenceRevisions = pgTable('reference_revisions', {
  id: uuid().primaryKey().defaultRandom(),
});
