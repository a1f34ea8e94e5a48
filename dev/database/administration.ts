import { connectDatabase } from '@tabelou/server/core/database';
import { DATABASE_URL_HINT } from '@tabelou/server/core/database-connection';
import { CommandError } from '@tabelou/server/core/errors';
import pg from 'pg';
import { pino } from 'pino';

/** The dev database's address. Tests and benchmarks create their own databases on its server. */
export function getDevDatabaseUrl(env: NodeJS.ProcessEnv = process.env): string {
  const url = URL.parse(env.DATABASE_URL || 'postgres://localhost/tabelou_dev');
  if (!url?.protocol.startsWith('postgres')) {
    throw new CommandError(`DATABASE_URL is invalid: ${DATABASE_URL_HINT}.`);
  }
  return url.href;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runOnServer(
  databaseUrl: string,
  operation: (pool: pg.Pool, databaseName: string) => Promise<unknown>,
): Promise<void> {
  const url = replaceDatabaseName(databaseUrl, 'postgres');
  const { $client: pool } = await connectDatabase({ url }, pino({ enabled: false }));
  try {
    await operation(pool, decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  } finally {
    await pool.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  await runOnServer(databaseUrl, async (pool, name) => {
    const { rowCount } = await pool.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) await pool.query(`create database ${pg.escapeIdentifier(name)}`);
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runOnServer(databaseUrl, (pool, name) =>
    pool.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`),
  );
}
