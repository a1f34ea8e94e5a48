import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../../core/database';
import { catalogueRevision, fipeVersions, type FipeVersionRow } from '../../models/fipe-versions';
import type { FipeTable } from '../fipe-table-file/fipe-table';

function collectVersions({ referenceMonth, rows }: FipeTable): FipeVersionRow[] {
  const versionsByCode = new Map<string, FipeVersionRow>();
  for (const { fipeCode, type, brandName, versionName, modelYear, fuel } of rows) {
    let version = versionsByCode.get(fipeCode);
    if (!version) {
      version = { fipeCode, type, brandName, versionName, referenceMonth, yearFuels: [] };
      versionsByCode.set(fipeCode, version);
    }
    version.yearFuels.push(`${modelYear ?? 0}:${fuel}`);
  }
  return [...versionsByCode.values()];
}

/** Merges a table into the catalogue. The order in which months are stored does not matter. */
export async function storeCatalogue(transaction: Transaction, table: FipeTable): Promise<void> {
  // Written first: its row lock serializes concurrent imports, which could otherwise deadlock.
  const revision = randomUUID();
  await transaction
    .insert(catalogueRevision)
    .values({ revision })
    .onConflictDoUpdate({ target: catalogueRevision.isSingleton, set: { revision } });

  const isNewest = sql`excluded.reference_month >= stored.reference_month`;
  await transaction.execute(sql`
    insert into ${fipeVersions} as stored
      (fipe_code, type, brand_name, version_name, reference_month, year_fuels)
    select "fipeCode", type, "brandName", "versionName", "referenceMonth",
      array(select unnest("yearFuels") order by 1)
    from json_to_recordset(${JSON.stringify(collectVersions(table))}::json) as version(
      "fipeCode" text, type vehicle_type, "brandName" text, "versionName" text,
      "referenceMonth" text, "yearFuels" text[]
    )
    on conflict (fipe_code) do update set
      type = case when ${isNewest} then excluded.type else stored.type end,
      brand_name = case when ${isNewest} then excluded.brand_name else stored.brand_name end,
      version_name = case when ${isNewest} then excluded.version_name else stored.version_name end,
      reference_month = greatest(excluded.reference_month, stored.reference_month),
      year_fuels = array(select distinct unnest(stored.year_fuels || excluded.year_fuels) order by 1)
  `);
}
