import { buildFipeCode } from '@tabelou/contract';
import { importTestTable } from '@tabelou/dev/testing/fipe-tables';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { acquireLease } from '../lookup-lease';
import { FipeProviderError } from '../providers';
import { refreshActiveAdValues } from '../refresh-active-ads';
import { refreshValue } from '../refresh-value';
import { ARGO, createFipeFixture, GOL } from './fipe-fixture';

const fixture = await createFipeFixture();
const { context, publishTable, requestReference, readStoredRows } = fixture;
const DAY_SECONDS = 86_400;
const TWO_FUEL_ROWS = [{ fuel: 'gasoline' }, { fuel: 'ethanol', valueCentavos: 1_000_000 }];

function buildKeys(keyCount) {
  return Array.from({ length: keyCount }, (_, index) => ({
    fipeCode: buildFipeCode(String(index).padStart(6, '0')),
    modelYear: 2020,
  }));
}

function refreshKey(key = ARGO, instance = context) {
  return refreshValue(instance, key, 'missing_value');
}

function listRequestedCodes() {
  const yearsPaths = fixture.provider.requestPaths.filter((path) => path.endsWith('/years'));
  return yearsPaths.map((path) => path.split('/').at(-2));
}

describe('GET /reference', () => {
  it('fetches a missing value once for concurrent requests and answers them all', async () => {
    publishTable('2025-06', [{}]);
    fixture.disableRefreshTimeout();
    const responses = await Promise.all(Array.from({ length: 10 }, () => requestReference(ARGO)));
    expect(responses.map((response) => response.json().value)).toEqual(Array(10).fill(100_000));
    expect(fixture.provider.requestPaths).toEqual([
      '/api/v2/cars/001494-0/years',
      '/api/v2/cars/001494-0/years/2020-5',
    ]);
  });

  it.each([
    [[{}, { modelYear: null, valueCentavos: 11_000_000 }], { value: 110_000, zeroKm: true }],
    [[{}], { value: 100_000, zeroKm: false }],
  ])('fetches the 0 km value of a new code, or else its year (%#)', async (rows, expected) => {
    publishTable('2025-06', rows);
    fixture.disableRefreshTimeout();
    const response = await requestReference({ ...ARGO, zeroKm: true });
    expect(response.json()).toMatchObject({ modelYear: 2020, ...expected });
  });

  it('answers with the stored value while the provider is slow, and keeps the late answer', async () => {
    await importTestTable(context, '2025-05', [{}]);
    fixture.advanceSeconds(30 * DAY_SECONDS);
    publishTable('2025-07', [{}]);
    let resolveFuels;
    const pendingFuels = new Promise((resolve) => (resolveFuels = resolve));
    vi.spyOn(context.fipeValueProvider, 'fetchFuels').mockReturnValue(pendingFuels);

    expect((await requestReference(ARGO)).json().referenceMonth).toBe('2025-05');
    resolveFuels(['flex']);
    await fixture.waitForLookups();
    expect((await requestReference(ARGO)).json().referenceMonth).toBe('2025-07');
  });
});

describe('refreshValue', () => {
  it('makes one lookup for concurrent instances', async () => {
    publishTable('2025-06', [{}]);
    const instances = [context, fixture.createInstance(), fixture.createInstance()];
    const outcomes = await Promise.all(instances.map((instance) => refreshKey(ARGO, instance)));
    expect(outcomes.toSorted()).toEqual(['locked', 'locked', 'refreshed']);
  });

  it('takes over the lease of a process that died', async () => {
    publishTable('2025-06', [{}]);
    await acquireLease(context, ARGO);
    expect(await refreshKey()).toBe('locked');
    fixture.advanceSeconds(60);
    expect(await refreshKey()).toBe('refreshed');
  });

  it('stores every fuel of the year', async () => {
    publishTable('2025-06', TWO_FUEL_ROWS);
    await refreshKey();
    expect(await readStoredRows()).toMatchObject(TWO_FUEL_ROWS);
  });

  it.each([
    ['fails', () => Promise.reject(new FipeProviderError('HTTP 400'))],
    ['is not found', async () => null],
    ['has another month', async () => ({ ...TWO_FUEL_ROWS[1], referenceMonth: '2025-05' })],
  ])('stores no fuel when the second one %s', async (_name, fetchSecondValue) => {
    publishTable('2025-06', TWO_FUEL_ROWS);
    const { fetchValue } = context.fipeValueProvider;
    vi.spyOn(context.fipeValueProvider, 'fetchValue')
      .mockImplementationOnce(fetchValue)
      .mockImplementationOnce(fetchSecondValue);
    expect(await refreshKey()).toBe('failed');
    expect(await readStoredRows()).toEqual([]);
  });

  it('refuses a month in the future', async () => {
    publishTable('2026-06', [{}]);
    expect(await refreshKey()).toBe('failed');
  });

  it('caches a JSON 404 for 10 minutes and an HTML 404 not at all', async () => {
    fixture.provider.faults.api = 'html_404';
    expect(await refreshKey()).toBe('failed');
    fixture.provider.faults.api = 'none';
    expect(await refreshKey()).toBe('not_found');

    publishTable('2025-06', [{}]);
    fixture.advanceSeconds(599);
    expect(await refreshKey(ARGO, fixture.createInstance())).toBe('locked');
    fixture.advanceSeconds(1);
    expect(await refreshKey()).toBe('refreshed');
  });

  it('recovers from a transient failure within one lookup', async () => {
    publishTable('2025-06', [{}]);
    const error = new FipeProviderError('HTTP 500', { isTransient: true });
    vi.spyOn(context.fipeValueProvider, 'fetchValue').mockRejectedValueOnce(error);
    expect(await refreshKey()).toBe('refreshed');
  });

  it.each([
    ['status_500', 3],
    ['reset', 3],
    ['status_401', 1],
    ['status_429', 1],
  ])('on %s sends %d requests', async (fault, requestCount) => {
    fixture.provider.faults.api = fault;
    await refreshKey();
    expect(fixture.provider.requestPaths).toHaveLength(requestCount);
  });

  it('opens the circuit after three failed lookups and probes again 15 s later', async () => {
    vi.useFakeTimers({ toFake: ['Date'] });
    onTestFinished(() => vi.useRealTimers());
    publishTable('2025-06', [{}]);
    fixture.provider.faults.api = 'zero_price';
    for (let attempt = 0; attempt < 3; attempt++) expect(await refreshKey()).toBe('failed');
    fixture.provider.faults.api = 'none';
    expect(await refreshKey()).toBe('unavailable');
    vi.advanceTimersByTime(15_000);
    expect(await refreshKey()).toBe('refreshed');
  });

  it('honours Retry-After on every instance', async () => {
    publishTable('2025-06', [GOL]);
    fixture.provider.faults.api = 'status_429';
    await refreshKey();
    fixture.provider.faults.api = 'none';
    fixture.advanceSeconds(7199);
    expect(await refreshKey(GOL, fixture.createInstance())).toBe('unavailable');
    expect(fixture.provider.requestPaths).toHaveLength(1);
    fixture.advanceSeconds(1);
    expect(await refreshKey(GOL)).toBe('refreshed');
  });
});

describe('the daily quota', () => {
  function createLimitedInstance(dailyLimit) {
    const instance = fixture.createInstance();
    instance.fipeValueProvider.getDailyRequestLimit = () => dailyLimit;
    return instance;
  }

  it('holds across concurrent instances and frees up after 24 hours', async () => {
    const refreshOnNewInstance = (key) => refreshValue(createLimitedInstance(6), key, 'active_ads');
    await Promise.all(buildKeys(20).map(refreshOnNewInstance));
    expect(fixture.provider.requestPaths.length).toBeOneOf([5, 6]);
    fixture.advanceSeconds(DAY_SECONDS - 1);
    expect(await refreshOnNewInstance(ARGO)).toBe('unavailable');
    fixture.advanceSeconds(1);
    expect(await refreshOnNewInstance(ARGO)).toBe('not_found');
  });

  it('cannot be used up by requests for unknown codes, and serves the most-used values first', async () => {
    Object.assign(context, createLimitedInstance(10));
    const keys = buildKeys(5);
    publishTable('2025-06', keys);
    await fixture.insertAds([
      ...keys.flatMap((key, index) => Array(index + 1).fill(key)),
      ...Array(9).fill({ ...GOL, status: 'archived' }),
    ]);
    for (const key of buildKeys(25).slice(5)) {
      expect((await requestReference(key)).statusCode).toBe(404);
    }
    expect(fixture.provider.requestPaths.splice(0).length).toBeLessThanOrEqual(2);

    expect(await refreshActiveAdValues(context)).toEqual({
      staleKeyCount: 5,
      failures: [],
      outcomeCounts: { refreshed: 4, unavailable: 1 },
    });
    expect(listRequestedCodes()).toEqual([4, 3, 2, 1].map((index) => keys[index].fipeCode));
  });
});

describe('refreshActiveAdValues', () => {
  it('skips fresh values and asks again for a nonexistent one after a week', async () => {
    await importTestTable(context, '2025-06', [{}]);
    await fixture.insertAds([ARGO, GOL, {}]);
    await refreshActiveAdValues(context);
    fixture.advanceSeconds(6 * DAY_SECONDS);
    await refreshActiveAdValues(context);
    expect(listRequestedCodes()).toEqual([GOL.fipeCode]);
    fixture.advanceSeconds(2 * DAY_SECONDS);
    await refreshActiveAdValues(context);
    expect(listRequestedCodes()).toEqual([GOL.fipeCode, GOL.fipeCode]);
  });

  it('tries a value that just failed last', async () => {
    publishTable('2025-06', [{ ...ARGO, valueCentavos: 0 }, GOL]);
    await fixture.insertAds([ARGO, ARGO, GOL]);
    await refreshKey(ARGO);
    await refreshActiveAdValues(context);
    expect(listRequestedCodes()).toEqual([ARGO.fipeCode, GOL.fipeCode, ARGO.fipeCode]);
  });
});
