import type { Page } from '@tabelou/contract';
import type { z } from 'zod';
import { createValidationError } from './errors';

/** Reads an opaque keyset cursor; `keySchema` must admit only values that the query accepts. */
export function decodeCursor<Key>(
  cursor: string | undefined,
  keySchema: z.ZodType<Key>,
): Key | null {
  if (cursor === undefined) return null;
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createValidationError({ cursor: 'invalid' });
  }
}

/** `rows` holds up to `pageSize + 1` rows; the extra one only shows that another page exists. */
export function buildPage<Row>(
  rows: Row[],
  pageSize: number,
  getKey: (row: Row) => unknown,
): Page<Row> {
  const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
  return {
    items: rows.slice(0, pageSize),
    nextCursor: lastRow ? Buffer.from(JSON.stringify(getKey(lastRow))).toString('base64url') : null,
  };
}
