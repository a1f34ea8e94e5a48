import { fuelSchema, vehicleTypeSchema } from '@tabelou/contract';
import { pgEnum } from 'drizzle-orm/pg-core';

export const vehicleTypeEnum = pgEnum('vehicle_type', vehicleTypeSchema.enum);
export const fuelEnum = pgEnum('fuel', fuelSchema.enum);

/** Options of a `bigint` column that holds centavos, which stay far below 2^53. */
export const AS_NUMBER = { mode: 'number' } as const;
export const WITH_TIME_ZONE = { withTimezone: true } as const;
/** Options of a timestamp that a page cursor carries: a `Date` would drop microseconds. */
export const AS_CURSOR_TIME = { ...WITH_TIME_ZONE, precision: 3 } as const;
