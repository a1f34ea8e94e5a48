import { count, eq } from 'drizzle-orm';
import { vehicles } from '../../models/vehicles';
import type { ServiceContext } from '../context';
import { lookUpValues, type LookupResult } from './lookup';

const BATCH_SIZE = 2000;

/** Yields the lookup of each distinct vehicle among the active ads, with its number of ads. */
export async function* lookUpActiveAdValues(
  context: ServiceContext,
): AsyncGenerator<LookupResult & { adCount: number }> {
  const { fipeCode, modelYear, zeroKm, fuel } = vehicles;
  const groups = await context.database
    .select({ fipeCode, modelYear, zeroKm, fuel, adCount: count() })
    .from(vehicles)
    .where(eq(vehicles.status, 'active'))
    .groupBy(fipeCode, modelYear, zeroKm, fuel);
  for (let start = 0; start < groups.length; start += BATCH_SIZE) {
    const batch = groups.slice(start, start + BATCH_SIZE);
    const results = await lookUpValues(context, context.database, batch);
    yield* results.map((result, index) => ({ ...result, adCount: batch[index]?.adCount ?? 0 }));
  }
}
