import { planSchema, roleSchema } from '@tabelou/contract';
import { index, integer, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { WITH_TIME_ZONE } from './columns';

export const roleEnum = pgEnum('user_role', roleSchema.enum);
export const planEnum = pgEnum('plan', planSchema.enum);

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The Google account's subject. */
    authId: text().notNull().unique(),
    displayName: text().notNull(),
    role: roleEnum().notNull().default('buyer'),
    storeName: text(),
    storeWebsite: text(),
    cityId: integer(),
    contactPhone: text(),
    plan: planEnum().notNull().default('free'),
    planExpiresAt: timestamp(WITH_TIME_ZONE),
    pushToken: text(),
    createdAt: timestamp(WITH_TIME_ZONE).notNull().defaultNow(),
  },
  (table) => [
    index('users_push_token_index').using('hash', table.pushToken),
    index('users_plan_expiry_index').on(table.planExpiresAt),
  ],
);
export type UserRow = typeof users.$inferSelect;
