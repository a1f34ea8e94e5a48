import pLimit from 'p-limit';

/**
 * Calls `operation` for each of `items`, at most `concurrency` at a time. After a failure it starts
 * no further call and rejects once the running ones have ended, so none outlives the caller.
 */
export async function runConcurrently<Item>(
  items: Iterable<Item>,
  concurrency: number,
  operation: (item: Item) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  async function runItem(item: Item): Promise<void> {
    if (errors.length === 0) await operation(item).catch((error: unknown) => errors.push(error));
  }
  const limitConcurrency = pLimit(concurrency);
  await Promise.all(Array.from(items, (item) => limitConcurrency(runItem, item)));
  if (errors.length > 0) throw errors[0];
}
