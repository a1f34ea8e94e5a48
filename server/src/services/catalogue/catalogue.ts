import { getTableColumns, sql } from 'drizzle-orm';
import type { Database, Executor } from '../../core/database';
import { catalogueRevision, fipeVersions, type YearFuel } from '../../models/fipe-versions';
import type { ServiceContext } from '../context';
import { buildCatalogue, type Catalogue } from './build-catalogue';

export type { Catalogue };

interface Revisioned<Value> {
  revision: string | undefined;
  value: Value;
}

// The driver's array parser is several times slower than `JSON.parse`.
const VERSION_COLUMNS = {
  ...getTableColumns(fipeVersions),
  yearFuels: sql<YearFuel[]>`to_json(${fipeVersions.yearFuels})`,
};

const cataloguesByDatabase = new WeakMap<Database, Revisioned<Catalogue>>();
// Keyed by executor: transactions that wait for a load through the pool could exhaust that pool.
const pendingLoadsByExecutor = new WeakMap<Executor, Revisioned<Promise<Catalogue>>>();

async function loadCatalogue(
  database: Database,
  executor: Executor,
  revision: string | undefined,
): Promise<Catalogue> {
  const catalogue = await buildCatalogue(await executor.select(VERSION_COLUMNS).from(fipeVersions));
  let cached = cataloguesByDatabase.get(database);
  if (!cached || cached.revision !== revision) {
    cached = { revision, value: catalogue };
    cataloguesByDatabase.set(database, cached);
  }
  return cached.value;
}

/** Returns the same object until any process stores a table, at the cost of one single-row query. */
export async function getCatalogue(
  context: ServiceContext,
  executor: Executor = context.database,
): Promise<Catalogue> {
  const [row] = await executor.select().from(catalogueRevision);
  const revision = row?.revision;
  const cached = cataloguesByDatabase.get(context.database);
  if (cached && cached.revision === revision) return cached.value;
  const pendingLoad = pendingLoadsByExecutor.get(executor);
  if (pendingLoad && pendingLoad.revision === revision) return pendingLoad.value;

  const load = loadCatalogue(context.database, executor, revision);
  pendingLoadsByExecutor.set(executor, { revision, value: load });
  return load.finally(() => pendingLoadsByExecutor.delete(executor));
}
