import { alertSchema } from '@tabelou/contract';
import {
  bigint,
  boolean,
  date,
  index,
  pgEnum,
  pgTable,
  smallint,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { AS_NUMBER, WITH_TIME_ZONE } from './columns';
import { users } from './users';
import { vehicles } from './vehicles';

export const alertKindEnum = pgEnum('alert_kind', alertSchema.shape.kind.enum);
export const alertStateEnum = pgEnum('alert_state', alertSchema.shape.state.enum);

/** An alert stores no message: it is worded from the vehicle's current data when it is read. */
export const alerts = pgTable(
  'alerts',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The list's descending sort key. A reopened alert takes a new one. */
    sequenceNumber: bigint(AS_NUMBER).notNull().generatedByDefaultAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    vehicleId: uuid()
      .notNull()
      .references(() => vehicles.id, { onDelete: 'cascade' }),
    kind: alertKindEnum().notNull(),
    state: alertStateEnum().notNull().default('open'),
    createdAt: timestamp(WITH_TIME_ZONE).notNull(),
  },
  (table) => [
    uniqueIndex('alerts_vehicle_index').on(table.vehicleId, table.userId, table.kind),
    index('alerts_user_index').on(table.userId, table.state, table.sequenceNumber),
  ],
);

/** A user without a row has the default settings. */
export const alertSettings = pgTable('alert_settings', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  idleDays: smallint().notNull(),
  opportunityPct: smallint().notNull(),
  pushEnabled: boolean().notNull(),
});

/** The latest day's count. Counting `alerts` would miss those deleted with their vehicles. */
export const opportunityQuotas = pgTable('opportunity_quotas', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  businessDate: date().notNull(),
  raisedCount: smallint().notNull(),
});
