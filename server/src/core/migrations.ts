import { createRequire } from 'node:module';
import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Database } from './database';

// Resolved through the package, because the source and the bundle are at different depths.
const MIGRATIONS_DIRECTORY = path.join(
  createRequire(import.meta.url).resolve('@tabelou/server/package.json'),
  '../migrations',
);

/** Applies the pending migrations. Instances that start together take turns on an advisory lock. */
export async function migrateDatabase(database: Database): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('tabelou.migrations'))`);
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: database.$client });
  } finally {
    // Closing the connection releases its lock.
    client.release(true);
  }
}
