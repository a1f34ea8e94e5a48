import { sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../core/database';
import { adSearch, adTitles } from '../../models/ad-search';
import { vehicles } from '../../models/vehicles';
import { blockSyncs, lockTitleInserts } from './advisory-locks';

/** Stores the title and the model title of each vehicle. Only a new name takes a lock. */
export async function insertMissingTitles(
  transaction: Transaction,
  vehicleIds: string[],
): Promise<void> {
  const missingTitles = sql`
    select distinct vehicles.type, vehicles.brand, vehicles.model, names.version
    from ${vehicles}, unnest(array['', coalesce(vehicles.version, '')]) as names (version)
    where vehicles.id = any(${sql.param(vehicleIds)}) and not exists (
      select from ${adTitles}
      where (type, brand, model, version)
        = (vehicles.type, vehicles.brand, vehicles.model, names.version))`;
  const { rows } = await transaction.execute(missingTitles);
  if (rows.length === 0) return;
  await lockTitleInserts(transaction);
  await transaction.execute(
    sql`insert into ${adTitles} (type, brand, model, version) ${missingTitles}`,
  );
}

/** Deletes the titles that no active ad uses, so that text typed by sellers is not kept forever. */
export function deleteUnusedTitles(database: Database): Promise<{ deletedCount: number }> {
  return database.transaction(async (transaction) => {
    await blockSyncs(transaction);
    const { rowCount } = await transaction.execute(sql`
      delete from ${adTitles} where id in (
        select id from ${adTitles}
        except select distinct title_id from ${adSearch}
        except select distinct model_id from ${adSearch})`);
    return { deletedCount: rowCount ?? 0 };
  });
}
