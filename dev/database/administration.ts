import os from 'node:os';
import { connectDatabase } from '@tabelou/server/core/database';
import pg from 'pg';
import { pino } from 'pino';

/** The dev database's address. Tests and benchmarks create their own databases on its server. */
export function getDevDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL || 'postgres://localhost/tabelou_dev');
  // psql's default role. The driver's own default is $USER, which a CI shell may not set.
  url.username ||= process.env.PGUSER ?? os.userInfo().username;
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
