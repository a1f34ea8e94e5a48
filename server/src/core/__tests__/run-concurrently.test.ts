import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { runConcurrently } from '../run-concurrently';

it('starts no call after a failure, and rejects only when the running ones have ended', async () => {
  const completedItems = [];
  const result = runConcurrently([1, 2, 3, 4], 2, async (item) => {
    if (item === 2) throw new Error('Item 2 failed.');
    await setImmediate();
    completedItems.push(item);
  });

  await expect(result).rejects.toThrow('Item 2 failed.');
  expect(completedItems).toEqual([1]);
});
