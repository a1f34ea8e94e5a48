import { loadRealAds } from '@tabelou/dev/testing/real-ads';
import { readRealAds } from '@tabelou/dev/testing/real-data';
import { createTestApp } from '@tabelou/dev/testing/test-app';
import { afterAll, expect, it } from 'vitest';
import { searchAllPages, searchIds } from './search-client';

const { app, context, close } = await createTestApp({ getNow: () => new Date('2026-10-15') });
afterAll(close);
const ads = await loadRealAds(context);

it('lists every coded ad once, at least 99.5% of them with a badge', async () => {
  const items = await searchAllPages(app, { sort: 'price_difference' });
  expect(items.map((item) => item.id).sort()).toEqual(ads.map((ad) => ad.id).sort());
  const badgeCount = items.filter((item) => item.priceComparison).length;
  console.info(`${badgeCount} of ${items.length} ads have a badge.`);
  expect(badgeCount / items.length).toBeGreaterThanOrEqual(0.995);

  const greenItems = items.filter((item) => item.priceComparison?.priceLevel === 'below');
  expect(await searchIds(app, { sort: 'price_difference', belowFipeOnly: true })).toEqual(
    greenItems.map((item) => item.id),
  );
});

it.each([
  ['corola xei', (ad) => /corolla.* xei/i.test(ad.version)],
  ['2023 argo drive', (ad) => /argo drive/i.test(ad.version) && ad.modelYear === 2023],
  ['vw gol', (ad) => ad.model === 'Gol'],
  ['gol', (ad) => ad.model === 'Gol'],
  ['hr-v', (ad) => ad.model === 'HR-V'],
  ['hrv', (ad) => ad.model === 'HR-V'],
  ['cg160', (ad) => /^cg 160/i.test(ad.version)],
  ['peugeot 2008', (ad) => ad.model === '2008'],
  ['jeep reneg', (ad) => ad.model === 'Renegade'],
  ['jeep comp', (ad) => ad.model === 'Compass'],
  ['kia sport', (ad) => ad.model === 'Sportage'],
  ['t cross', (ad) => /^t-cross/i.test(ad.version)],
  ['eco sport', (ad) => /^ecosport/i.test(ad.version)],
  ['renaut sandeiro', (ad) => /^sandero/i.test(ad.version)],
  ['CITROEN', (ad) => ad.brand === 'Citroën'],
])('finds exactly the ads that %j means', async (q, isExpected) => {
  const describeAds = (list) => list.map((ad) => `${ad.version} ${ad.id}`).sort();
  const expectedAds = ads.filter(isExpected);
  expect(expectedAds.length).toBeGreaterThan(0);
  expect(describeAds(await searchAllPages(app, { q }))).toEqual(describeAds(expectedAds));
});

it("finds at least 99% of the ads by the brand and model in their site's spelling", async () => {
  const codedAds = readRealAds().filter((ad) => ad.fipe_code);
  const texts = codedAds.map((ad) => `${ad.brand} ${ad.model}`);
  const idsByText = new Map();
  for (const q of new Set(texts)) idsByText.set(q, await searchIds(app, { q }));
  const missedTexts = texts.filter((text, index) => !idsByText.get(text).includes(ads[index].id));
  console.info(`${texts.length - missedTexts.length} of ${texts.length} ads are found.`);
  expect(missedTexts.length / texts.length, missedTexts.join()).toBeLessThanOrEqual(0.01);
});
