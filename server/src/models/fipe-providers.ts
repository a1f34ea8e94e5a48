import { pgEnum, pgTable, primaryKey, smallint, text, timestamp } from 'drizzle-orm/pg-core';
import { WITH_TIME_ZONE } from './columns';

export const fipeProviderNameEnum = pgEnum('fipe_provider_name', ['table', 'api']);
export const fipeRequestPurposeEnum = pgEnum('fipe_request_purpose', [
  'active_ads',
  'expired_value',
  'missing_value',
]);
export const fipeLookupOutcomeEnum = pgEnum('fipe_lookup_outcome', [
  'pending',
  'refreshed',
  'not_found',
  'older_month',
  'failed',
]);

export const fipeProviderStates = pgTable('fipe_provider_states', {
  name: fipeProviderNameEnum().primaryKey(),
  lastSuccessAt: timestamp(WITH_TIME_ZONE),
  lastFailureAt: timestamp(WITH_TIME_ZONE),
  lastFailureMessage: text(),
  /** The end of the provider's `Retry-After`. */
  pausedUntil: timestamp(WITH_TIME_ZONE),
});
export type FipeProviderStateRow = typeof fipeProviderStates.$inferSelect;

/** One row per request to the per-vehicle API in the quota window, so at most the daily quota. */
export const fipeApiRequests = pgTable('fipe_api_requests', {
  requestedAt: timestamp(WITH_TIME_ZONE).notNull(),
  purpose: fipeRequestPurposeEnum().notNull(),
});
export type FipeRequestPurpose = (typeof fipeRequestPurposeEnum.enumValues)[number];

/** Each key's latest API lookup: a lease while it is pending, then the negative cache. */
export const fipeLookups = pgTable(
  'fipe_lookups',
  {
    fipeCode: text().notNull(),
    modelYear: smallint().notNull(),
    outcome: fipeLookupOutcomeEnum().notNull(),
    startedAt: timestamp(WITH_TIME_ZONE).notNull(),
    /** No other lookup of the key starts before this time. */
    lockedUntil: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [primaryKey({ columns: [table.fipeCode, table.modelYear] })],
);
export type FipeLookupRow = typeof fipeLookups.$inferSelect;
