import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { buildConnectionOptions, type DatabaseConfig } from './database-connection';
import { CommandError } from './errors';

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** Code inside a transaction queries only through it: a second connection could exhaust the pool. */
export type Executor = Database | Transaction;

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;
/** Also bounds the wait for a free connection of the pool. */
const CONNECTION_TIMEOUT_MS = 15_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

/**
 * Drizzle's pool transaction never releases a connection whose BEGIN fails, so each PostgreSQL
 * restart would shrink the pool. This one checks the connection out and releases it itself.
 */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  const sessions = new WeakMap<pg.PoolClient, NodePgDatabase>();
  return async (operation, config) => {
    const client = await pool.connect();
    const session = sessions.get(client) ?? drizzle({ client, ...DRIZZLE_OPTIONS });
    sessions.set(client, session);
    try {
      return await session.transaction(operation, config);
    } finally {
      client.release();
    }
  };
}

export async function connectDatabase(config: DatabaseConfig, logger: Logger): Promise<Database> {
  const connectionOptions = buildConnectionOptions(config);
  const pool = new pg.Pool({
    ...connectionOptions,
    max: config.poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  // An `error` event without a listener ends the process. The pool repeats an idle client's event.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection failed'));
  });
  pool.on('error', () => {});
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    const { message, code } = error as NodeJS.ErrnoException;
    const fix = connectionOptions.ssl
      ? 'It needs verified TLS: check DATABASE_URL, and DATABASE_CA_FILE for a private CA.'
      : 'Start it or correct DATABASE_URL.';
    throw new CommandError(`Cannot connect to PostgreSQL (${message || code}). ${fix}`);
  }
  return Object.assign(drizzle({ client: pool, ...DRIZZLE_OPTIONS }), {
    transaction: createTransactionRunner(pool),
  });
}
