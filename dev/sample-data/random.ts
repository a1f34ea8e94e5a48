import { createHash } from 'node:crypto';

export interface Random {
  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** The same `seed` always gives the same sequence. */
export function createRandom(seed: string): Random {
  let counter = 0;
  function getInteger(min: number, max: number): number {
    const digest = createHash('sha256').update(`${seed}:${counter++}`).digest();
    return min + (digest.readUInt32BE() % (max - min + 1));
  }
  return {
    getInteger,
    pickItem: <Item>(items: readonly Item[]) => items[getInteger(0, items.length - 1)] as Item,
  };
}

/** Returns a UUID in the version 4 format that depends only on `name`. */
export function deriveUuid(name: string): string {
  const digest = createHash('sha256').update(name).digest('hex');
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}
