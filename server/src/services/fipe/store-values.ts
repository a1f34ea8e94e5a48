import type { Fuel } from '@tabelou/contract';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../../core/database';
import { referenceValues } from '../../models/reference-values';
import type { ValueKey } from './value-key';

/** Bounds the time for which serializing one statement blocks the event loop. */
const BATCH_SIZE = 5000;

interface MonthValues {
  referenceMonth: string;
  rows: (ValueKey & { fuel: Fuel; valueCentavos: number })[];
  /** True for rows of a monthly table, false for answers of the per-vehicle API. */
  isInTable: boolean;
}

/** Upserts rows of one month. Rows of other months are never touched. */
export async function storeValues(
  transaction: Transaction,
  { referenceMonth, rows, isInTable }: MonthValues,
  now: Date,
): Promise<void> {
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    const batch = rows.slice(start, start + BATCH_SIZE);
    await transaction.execute(sql`
      insert into ${referenceValues} as stored
        (fipe_code, model_year, fuel, value_centavos,
         reference_month, is_in_table, fetched_at, created_at)
      select *, ${referenceMonth}, ${isInTable}, ${isInTable ? null : now}, ${now}
      from unnest(
        ${sql.param(batch.map((row) => row.fipeCode))}::text[],
        ${sql.param(batch.map((row) => row.modelYear))}::smallint[],
        ${sql.param(batch.map((row) => row.fuel))}::fuel[],
        ${sql.param(batch.map((row) => row.valueCentavos))}::bigint[]
      )
      on conflict (fipe_code, model_year, reference_month, fuel) do update set
        value_centavos = excluded.value_centavos,
        is_in_table = stored.is_in_table or excluded.is_in_table,
        fetched_at = coalesce(excluded.fetched_at, stored.fetched_at)`);
  }
}
