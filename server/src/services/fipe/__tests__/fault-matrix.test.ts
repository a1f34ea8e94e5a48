import { FAULTS } from '@tabelou/dev/fipe-provider/faults';
import { importTestTable } from '@tabelou/dev/testing/fipe-tables';
import { describe, expect, it } from 'vitest';
import { shiftMonth } from '../months';
import { refreshActiveAdValues } from '../refresh-active-ads';
import { getFipeStatus } from '../status';
import { syncFipeTables } from '../sync-tables';
import { ARGO, createFipeFixture, GOL, TOKEN } from './fipe-fixture';

const fixture = await createFipeFixture();
const { app, context } = fixture;

const STALLING_FAULTS = ['hang', 'slow_body'];
/** Answers that are valid for the provider, although they bring no newer value. */
const VALID_ANSWERS = {
  table: ['json_404', 'html_404', 'older_month'],
  api: ['json_404', 'older_month'],
};
const IMPORT_TIMES = {
  fresh: '2025-06-01T12:00:00Z',
  expired: '2025-05-02T12:00:00Z',
  empty: null,
};
const JUNE_ROWS = [ARGO, GOL].map((key) => ({ ...key, valueCentavos: 12_000_000 }));

async function prepareCase(fault, cacheState) {
  const { provider } = fixture;
  if (IMPORT_TIMES[cacheState]) {
    const startTime = context.getNow();
    fixture.setNow(IMPORT_TIMES[cacheState]);
    await importTestTable(context, '2025-05', [ARGO, GOL]);
    fixture.setNow(startTime);
  }
  fixture.publishTable('2025-06', JUNE_ROWS);
  if (STALLING_FAULTS.includes(fault)) fixture.restartInstance(150);
  if (fault === 'older_month') fixture.disableRefreshTimeout();
  if (fault === 'connection_refused') await provider.close();
  else provider.faults = { table: fault, api: fault };
  return (await fixture.insertAds([ARGO]))[0];
}

function getExpectedValue(fault, cacheState) {
  if (cacheState !== 'empty') return { value: 100_000, referenceMonth: '2025-05' };
  // With nothing newer stored, an older month is a correct value as long as it names its month.
  const referenceMonth = shiftMonth('2025-06', -2);
  return fault === 'older_month' ? { value: 120_000, referenceMonth } : null;
}

async function expectAnswers(ad, expected) {
  const response = await fixture.requestReference(ARGO);
  expect(response.statusCode).toBe(expected ? 200 : 404);
  expect(response.json()).toMatchObject(expected ?? { code: 'reference_unavailable' });
  await fixture.waitForLookups();
  expect(await readAdValues(ad)).toEqual([expected, expected]);
}

/** Returns the value shown by Search and by Ad detail, neither of which may call a provider. */
async function readAdValues(ad) {
  const requestCount = fixture.provider.requestPaths.length;
  const searchItem = (await app.inject('/vehicles')).json().items[0];
  const detail = (await app.inject(`/vehicles/${ad.id}`)).json();
  expect(fixture.provider.requestPaths).toHaveLength(requestCount);
  return [searchItem.priceComparison, detail.priceComparison].map(
    (comparison) =>
      comparison && { value: comparison.referenceValue, referenceMonth: comparison.referenceMonth },
  );
}

describe.each(Object.keys(IMPORT_TIMES))('with the cache %s', (cacheState) => {
  const faults = ['connection_refused', ...FAULTS.filter((fault) => fault !== 'none')];

  it.each(faults)('%s gives no wrong value, no 5xx and no lost row', async (fault) => {
    const ad = await prepareCase(fault, cacheState);
    const storedRows = await fixture.readStoredRows();
    const expected = getExpectedValue(fault, cacheState);

    await readAdValues(ad);
    await expectAnswers(ad, expected);
    await Promise.all([syncFipeTables(context), refreshActiveAdValues(context)]);
    expect(await readAdValues(ad)).toEqual([expected, expected]);

    expect(await fixture.readStoredRows()).toEqual(
      fault === 'older_month' ? expect.arrayContaining(storedRows) : storedRows,
    );
    const status = await getFipeStatus(context);
    const hasApiFailed = cacheState !== 'fresh' && !VALID_ANSWERS.api.includes(fault);
    expect(status.apiProvider.lastFailureAt).toEqual(hasApiFailed ? context.getNow() : null);
    if (!VALID_ANSWERS.table.includes(fault)) {
      expect(status.tableProvider.lastFailureAt).toEqual(context.getNow());
    }
    expect(JSON.stringify(status)).not.toContain(TOKEN);
  });

  it('the table brings the new month while the API is down', async () => {
    const ad = await prepareCase('none', cacheState);
    fixture.provider.faults.api = 'status_500';
    await syncFipeTables(context);
    await expectAnswers(ad, { value: 120_000, referenceMonth: '2025-06' });
  });
});

it.each(['expired', 'empty'])(
  'the API fills the %s cache while the table is down',
  async (cacheState) => {
    const ad = await prepareCase('none', cacheState);
    fixture.provider.faults.table = 'lfs_pointer';
    await syncFipeTables(context);
    await refreshActiveAdValues(context);
    await expectAnswers(ad, { value: 120_000, referenceMonth: '2025-06' });
  },
);
