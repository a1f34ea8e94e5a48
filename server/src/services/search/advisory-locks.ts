import { sql } from 'drizzle-orm';
import type { Transaction } from '../../core/database';

const SYNC_LOCK_KEY = sql`hashtext('tabelou.ad-search-sync')`;

/** Marks `transaction` as one that stores price differences; `waitForOpenSyncs` waits for it. */
export async function registerSync(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock_shared(${SYNC_LOCK_KEY})`);
}

/** Returns once every transaction that may have read a superseded reference value has ended. */
export async function waitForOpenSyncs(transaction: Transaction): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_lock(${SYNC_LOCK_KEY}), pg_advisory_unlock(${SYNC_LOCK_KEY})`,
  );
}

/** Waits for the open syncs and holds back new ones until `transaction` ends. */
export async function blockSyncs(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(${SYNC_LOCK_KEY})`);
}

/** Makes titles commit in id order, so that a reader of the ids above its last one misses none. */
export async function lockTitleInserts(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('tabelou.ad-titles'))`);
}

/** Makes concurrent repricing runs take turns by batch. */
export async function lockRepricing(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('tabelou.repricing'))`);
}
