import { idSchema } from '@tabelou/contract';
import { sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { decodeCursor } from '../../core/pagination';

const cursorKeySchema = z.tuple([z.int().min(0).max(Date.UTC(9999)), idSchema]);

/** Selects the rows after `cursor` in a newest-first list whose page key is `[createdAt in ms, id]`. */
export function buildCreationCursorCondition(
  cursor: string | undefined,
  createdAtColumn: Column,
  idColumn: Column,
): SQL | undefined {
  const key = decodeCursor(cursor, cursorKeySchema);
  if (!key) return undefined;
  return sql`(${createdAtColumn}, ${idColumn}) < (${new Date(key[0]).toISOString()}, ${key[1]})`;
}
