import { adSearch } from '@tabelou/server/models/ad-search';
import { afterAll, expect, it } from 'vitest';
import { SAMPLE_CODE_PREFIXES } from '../../sample-data/catalogue';
import { seedSampleData } from '../../sample-data/seed';
import { getRealDataPath } from '../../testing/real-data';
import { createDevEnvironment } from './dev-environment';

const { restartServer, close } = await createDevEnvironment();
afterAll(close);

const { context, fipeProvider, dealerSiteUrl } = await restartServer({
  DEV_SEED: 'none',
  DEV_FIPE_SOURCE: getRealDataPath('fipe/fipex-2026-10.tsv'),
});

it('prices the sample ads against a real table', async () => {
  // The table sync looks back only 12 months.
  const getNow = () => new Date('2026-10-20T12:00:00Z');
  await seedSampleData({ ...context, getNow }, { databaseName: 'test', dealerSiteUrl });
  const ads = await context.database.select().from(adSearch);
  const badgeCount = ads.filter((ad) => ad.differencePercent !== null).length;
  expect(badgeCount / ads.length).toBeGreaterThan(0.95);
});

it('finds no sample code prefix in a real table', () => {
  const prefixes = new Set(fipeProvider.tables[0].rows.map((row) => row.fipeCode.slice(0, 3)));
  expect(Object.values(SAMPLE_CODE_PREFIXES).filter((prefix) => prefixes.has(prefix))).toEqual([]);
});
