import type { Database } from '@tabelou/server/core/database';
import { CommandError } from '@tabelou/server/core/errors';
import { fipeVersions } from '@tabelou/server/models/fipe-versions';
import { referenceValues } from '@tabelou/server/models/reference-values';
import { sql } from 'drizzle-orm';
import { SAMPLE_CODE_PREFIXES } from '../sample-data/catalogue';

const SAMPLE_CODE_PATTERN = `^(${Object.values(SAMPLE_CODE_PREFIXES).join('|')})`;
const HOLDS_SAMPLE_MESSAGE =
  'This database holds sample FIPE values and takes no real ones. Set DATABASE_URL to another database.';
const HOLDS_REAL_MESSAGE =
  'This database holds real FIPE values and takes no sample ones. Set DATABASE_URL to another database, or set DEV_SEED=none and unset DEV_FIPE_SOURCE.';

/** Triggers refuse real codes from every writer, `admin import-fipe-table` included. */
export function reserveForSampleValues(database: Database): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction.execute(
      sql`create or replace function refuse_real_fipe_code() returns trigger language plpgsql
        as $$ begin raise exception ${HOLDS_SAMPLE_MESSAGE}; end $$`.inlineParams(),
    );
    for (const table of [fipeVersions, referenceValues]) {
      await transaction.execute(
        sql`create or replace trigger refuse_real_fipe_code before insert on ${table}
          for each row when (new.fipe_code !~ ${SAMPLE_CODE_PATTERN})
          execute function refuse_real_fipe_code()`.inlineParams(),
      );
      const realRowCount = await transaction.$count(
        table,
        sql`fipe_code !~ ${SAMPLE_CODE_PATTERN}`,
      );
      if (realRowCount > 0) throw new CommandError(HOLDS_REAL_MESSAGE);
    }
  });
}

export async function assertNoSampleValues(database: Database): Promise<void> {
  const { rowCount } = await database.execute(
    sql`select from pg_trigger where tgname = 'refuse_real_fipe_code'`,
  );
  if (rowCount) throw new CommandError(HOLDS_SAMPLE_MESSAGE);
}
