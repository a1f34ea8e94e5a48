import type { Collection, Term, WordIndex } from './word-index';

/** A set of small integers, in the bit order of PostgreSQL's `get_bit`. */
export type Bitmap = Uint8Array;

export function hasBit(bitmap: Bitmap, id: number): boolean {
  return ((bitmap[id >> 3] ?? 0) & (1 << (id & 7))) !== 0;
}

export function listBits(bitmap: Bitmap): number[] {
  const ids: number[] = [];
  for (let offset = 0; offset < bitmap.length; offset++) {
    for (let byte = bitmap[offset] ?? 0, id = offset * 8; byte > 0; byte >>= 1, id++) {
      if (byte & 1) ids.push(id);
    }
  }
  return ids;
}

/** Returns the ids in `collection` that have an alternative of every term. */
export function intersectTerms(index: WordIndex, collection: Collection, terms: Term[]): Bitmap {
  // The last byte is padding that belongs to no id.
  const byteCount = (index.maxIds[collection] >> 3) + 2;
  let matches = new Uint8Array(byteCount).fill(0xff);
  for (const term of terms) {
    const remaining = new Uint8Array(byteCount);
    for (const entry of term) {
      for (const id of entry[collection]) {
        if (hasBit(matches, id)) remaining[id >> 3] = (remaining[id >> 3] ?? 0) | (1 << (id & 7));
      }
    }
    matches = remaining;
  }
  return matches;
}
