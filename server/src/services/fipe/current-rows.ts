import { getBusinessDate, type Fuel } from '@tabelou/contract';
import { subHours } from 'date-fns/subHours';
import { sql } from 'drizzle-orm';
import type { Executor } from '../../core/database';
import { fipeTables, referenceValues } from '../../models/reference-values';
import { shiftMonth } from './months';
import { groupByValueKey, listDistinctKeys, type ValueKey } from './value-key';

const EXPIRY_HOURS = 30 * 24;

export interface CurrentRow extends ValueKey {
  fuel: Fuel;
  valueCentavos: number;
  referenceMonth: string;
  /** Whether a table of a later month is stored, which therefore omits the key. */
  isOmitted: boolean;
  isInTable: boolean;
  isExpired: boolean;
  isOutdated: boolean;
}

interface CurrentRowsStatement {
  execute(parameters: Record<string, unknown>): Promise<CurrentRow[]>;
}

const statementsByExecutor = new WeakMap<Executor, CurrentRowsStatement>();

/** One backward index probe per key, so stored history adds no work. */
function prepareStatement(executor: Executor): CurrentRowsStatement {
  const isOmitted = sql<boolean>`(stored.reference_month < newest.reference_month) is true`;
  const cutoffTime = sql.placeholder('cutoffTime');
  const isConfirmedByTable = sql`
    stored.is_in_table and stored.reference_month = newest.reference_month
    and (newest.imported_at > ${cutoffTime} or newest.confirmed_until >= ${sql.placeholder('today')})`;
  const isConfirmedByApi = sql`
    stored.fetched_at > ${cutoffTime}
    and not (${isOmitted} and newest.imported_at > stored.fetched_at)`;
  return executor
    .select({
      fipeCode: sql<string>`stored.fipe_code`,
      modelYear: sql<number>`stored.model_year`,
      fuel: sql<Fuel>`stored.fuel`,
      valueCentavos: sql`stored.value_centavos`.mapWith(Number),
      referenceMonth: sql<string>`stored.reference_month`,
      isOmitted,
      isInTable: sql<boolean>`stored.is_in_table`,
      isExpired: sql<boolean>`(${isConfirmedByTable} or ${isConfirmedByApi}) is not true`,
      isOutdated: sql<boolean>`${isOmitted} or stored.reference_month < ${sql.placeholder('lastMonth')}`,
    })
    .from(
      sql`
        unnest(${sql.placeholder('fipeCodes')}::text[], ${sql.placeholder('modelYears')}::smallint[])
          as requested (fipe_code, model_year)
        cross join lateral (
          select * from ${referenceValues}
          where fipe_code = requested.fipe_code and model_year = requested.model_year
          order by reference_month desc
          fetch first row with ties
        ) as stored
        left join (select * from ${fipeTables} order by reference_month desc limit 1) as newest on true`,
    )
    .prepare('find_current_reference_rows');
}

/** Reads each key's rows in the newest month that has any, indexed by `formatValueKey`. */
export async function findCurrentRows(
  executor: Executor,
  keys: ValueKey[],
  now: Date,
): Promise<Map<string, CurrentRow[]>> {
  if (keys.length === 0) return new Map();
  const statement = statementsByExecutor.get(executor) ?? prepareStatement(executor);
  statementsByExecutor.set(executor, statement);
  const distinctKeys = listDistinctKeys(keys);
  const today = getBusinessDate(now);
  const rows = await statement.execute({
    fipeCodes: distinctKeys.map((key) => key.fipeCode),
    modelYears: distinctKeys.map((key) => key.modelYear),
    cutoffTime: subHours(now, EXPIRY_HOURS),
    today,
    lastMonth: shiftMonth(today.slice(0, 7), -1),
  });
  return groupByValueKey(rows);
}
