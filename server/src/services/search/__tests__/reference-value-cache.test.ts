import { importTestTable } from '@tabelou/dev/testing/fipe-tables';
import { insertUser, insertVehicles } from '@tabelou/dev/testing/insert-rows';
import { createTestApp } from '@tabelou/dev/testing/test-app';
import { eq } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { referenceValues } from '../../../models/reference-values';
import { searchAllPages } from './search-client';

let now = new Date('2025-02-28T23:59:59-03:00');
const { app, context, close } = await createTestApp({ getNow: () => now });
const { database } = context;
afterAll(close);

await importTestTable(context, '2025-01', [{ modelYear: 2019 }, { modelYear: 2020 }]);
await insertVehicles(context, (await insertUser(context)).id, [
  { fipeCode: '001494-0', modelYear: 2019, askingPriceCentavos: 8_000_000 },
  { fipeCode: '001494-0', modelYear: 2020, askingPriceCentavos: 9_000_000 },
]);

async function readBadges(field) {
  const items = await searchAllPages(app, { sort: 'price' });
  return items.map((item) => item.priceComparison?.[field]);
}

function setValue(executor, modelYear, valueCentavos) {
  return executor
    .update(referenceValues)
    .set({ valueCentavos })
    .where(eq(referenceValues.modelYear, modelYear));
}

it('marks a value as outdated as soon as the month turns', async () => {
  expect(await readBadges('isOutdated')).toEqual([false, false]);
  now = new Date('2025-03-01T00:00:00-03:00');
  expect(await readBadges('isOutdated')).toEqual([true, true]);
});

it('shows each of two overlapping writes as soon as it commits', async () => {
  await database.transaction(async (transaction) => {
    await setValue(transaction, 2019, 7_000_000);
    expect(await readBadges('referenceValue')).toEqual([100_000, 100_000]);
    await setValue(database, 2020, 11_000_000);
    expect(await readBadges('referenceValue')).toEqual([100_000, 110_000]);
  });
  expect(await readBadges('referenceValue')).toEqual([70_000, 110_000]);
  await database.delete(referenceValues);
  expect(await readBadges('referenceValue')).toEqual([undefined, undefined]);
});
