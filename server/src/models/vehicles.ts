import { vehicleStatusSchema } from '@tabelou/contract';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  smallint,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { AS_CURSOR_TIME, AS_NUMBER, fuelEnum, vehicleTypeEnum, WITH_TIME_ZONE } from './columns';
import { users } from './users';

export const vehicleStatusEnum = pgEnum('vehicle_status', vehicleStatusSchema.enum);

const IS_COMPLETE = sql`num_nulls(brand, model, model_year, km, city_id, asking_price_centavos, cover_storage_key, published_at) = 0 and asking_price_centavos > 0`;

export const vehicles = pgTable(
  'vehicles',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    status: vehicleStatusEnum().notNull().default('draft'),
    type: vehicleTypeEnum().notNull(),
    brand: text(),
    model: text(),
    version: text(),
    fipeCode: text(),
    modelYear: smallint(),
    zeroKm: boolean().notNull().default(false),
    km: integer(),
    colour: text(),
    fuel: fuelEnum(),
    plate: text(),
    askingPriceCentavos: bigint(AS_NUMBER),
    purchaseCostCentavos: bigint(AS_NUMBER),
    extraCostsCentavos: bigint(AS_NUMBER).notNull().default(0),
    salePriceCentavos: bigint(AS_NUMBER),
    acquiredAt: date(),
    soldAt: date(),
    description: text().notNull().default(''),
    cityId: integer(),
    /** The first photo's storage key, so that a list needs no join. */
    coverStorageKey: text(),
    sourceUrl: text(),
    /** Identifies an imported vehicle: its platform id, else its URL, else a fingerprint. */
    sourceKey: text(),
    /** Opens the photos while the vehicle is not public. Only the owner receives it. */
    photoAccessKey: uuid().notNull().defaultRandom(),
    /** The first publication. Publishing again keeps it, and with it the rank in the newest sort. */
    publishedAt: timestamp(WITH_TIME_ZONE),
    /** Set by the operator's `remove-ad`; the vehicle is never public again. */
    removedAt: timestamp(WITH_TIME_ZONE),
    /** Whether anyone may read the ad and its photos. */
    isPublic: boolean()
      .notNull()
      .generatedAlwaysAs(
        sql`status in ('active', 'sold') and removed_at is null and ${IS_COMPLETE}`,
      ),
    createdAt: timestamp(AS_CURSOR_TIME).notNull().defaultNow(),
    updatedAt: timestamp(WITH_TIME_ZONE).notNull().defaultNow(),
  },
  (table) => [
    index('vehicles_owner_index').on(table.ownerId, table.status, table.createdAt, table.id),
    index('vehicles_sale_index')
      .on(table.ownerId, table.soldAt)
      .where(sql`${table.soldAt} is not null`),
    uniqueIndex('vehicles_source_index')
      .on(table.ownerId, table.sourceKey)
      .where(sql`${table.sourceKey} is not null`),
    check('vehicles_active_is_complete', sql`status <> 'active' or (${IS_COMPLETE})`),
    check(
      'vehicles_sold_has_sale',
      sql`status <> 'sold' or num_nulls(sold_at, sale_price_centavos) = 0`,
    ),
  ],
);
export type VehicleRow = typeof vehicles.$inferSelect;

/** Clients choose vehicle ids. A deleted id is never reused, so no ad inherits its links and favorites. */
export const deletedVehicles = pgTable('deleted_vehicles', { id: uuid().primaryKey() });
