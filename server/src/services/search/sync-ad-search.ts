import { sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Transaction } from '../../core/database';
import { adSearch, adTitles } from '../../models/ad-search';
import { vehicles } from '../../models/vehicles';
import type { ServiceContext } from '../context';
import { insertMissingTitles } from './ad-titles';
import { registerSync } from './advisory-locks';
import { findDifferencePercents, PRICING_COLUMNS } from './difference-percents';

function selectTitleId(version: SQL): SQL {
  return sql`(
    select id from ${adTitles}
    where (type, brand, model, version) = ${[vehicles.type, vehicles.brand, vehicles.model, version]})`;
}

const COLUMN_SOURCES = {
  vehicleId: vehicles.id,
  publishedAtMs: sql`floor(extract(epoch from ${vehicles.publishedAt}) * 1000)`,
  askingPriceCentavos: vehicles.askingPriceCentavos,
  type: vehicles.type,
  modelId: selectTitleId(sql`''`),
  titleId: selectTitleId(sql`coalesce(${vehicles.version}, '')`),
  cityId: vehicles.cityId,
  km: vehicles.km,
  fuel: vehicles.fuel,
  differencePercent: sql`ads.difference_percent`,
  modelYear: vehicles.modelYear,
  fipeCode: vehicles.fipeCode,
} satisfies Record<keyof typeof adSearch.$inferInsert, unknown>;
const COLUMN_NAMES = Object.keys(COLUMN_SOURCES).map(toSnakeCase);

/**
 * Makes `ad_search` match the vehicles with `vehicleIds`. Call it in the transaction that changed
 * them, after the change: their row locks order it against other writers.
 */
export async function syncAdSearch(
  context: ServiceContext,
  transaction: Transaction,
  vehicleIds: string[],
): Promise<void> {
  const rows = await transaction
    .select({ id: vehicles.id, status: vehicles.status, ...PRICING_COLUMNS })
    .from(vehicles)
    .where(sql`${vehicles.id} = any(${sql.param(vehicleIds)})`);
  const inactiveIds = rows.filter((row) => row.status !== 'active').map((row) => row.id);
  if (inactiveIds.length > 0) {
    await transaction
      .delete(adSearch)
      .where(sql`${adSearch.vehicleId} = any(${sql.param(inactiveIds)})`);
  }

  const ads = rows.filter((row) => row.status === 'active');
  if (ads.length === 0) return;
  const adIds = ads.map((ad) => ad.id);
  await registerSync(transaction);
  const differencePercents = await findDifferencePercents(context, transaction, ads);
  await insertMissingTitles(transaction, adIds);
  await transaction.execute(sql`
    insert into ${adSearch} (${sql.raw(COLUMN_NAMES.join())})
    select ${sql.join(Object.values(COLUMN_SOURCES), sql`, `)}
    from unnest(${sql.param(adIds)}::uuid[], ${sql.param(differencePercents)}::integer[])
      as ads (id, difference_percent)
    join ${vehicles} on ${vehicles.id} = ads.id
    on conflict (vehicle_id) do update
    set ${sql.raw(COLUMN_NAMES.map((name) => `${name} = excluded.${name}`).join())}`);
}
