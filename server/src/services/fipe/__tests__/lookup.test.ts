import { importTestTable } from '@tabelou/dev/testing/fipe-tables';
import { describe, expect, it } from 'vitest';
import { shiftMonth } from '../months';
import { findPriceComparisons } from '../price-comparisons';
import { findPreviousPriceLevels, getReferenceHistory } from '../reference-history';
import { ARGO, createFipeFixture, GOL } from './fipe-fixture';

const fixture = await createFipeFixture();
const { context, requestReference } = fixture;
const VEHICLE = { ...ARGO, fuel: 'flex', zeroKm: false, askingPriceCentavos: 9_000_000 };
const TWO_FUEL_ROWS = [
  { fuel: 'gasoline', valueCentavos: 2_700_000 },
  { fuel: 'ethanol', valueCentavos: 1_000_000 },
];

async function findComparison(fields = {}) {
  return (await findPriceComparisons(context, context.database, [{ ...VEHICLE, ...fields }]))[0];
}

describe('GET /reference', () => {
  it('answers from a fresh table without a provider', async () => {
    await importTestTable(context, '2025-06', [{ fuel: 'gasoline' }]);
    expect((await requestReference({ ...ARGO, fuel: 'flex' })).json()).toEqual({
      ...ARGO,
      fuel: 'gasoline',
      value: 100_000,
      referenceMonth: '2025-06',
      zeroKm: false,
      isOutdated: false,
      maxBelowFipePrice: 95_500,
    });
    expect(fixture.provider.requestPaths).toEqual([]);
  });

  it.each([
    [{ fuel: 'gasoline' }, { value: 27_000 }],
    [{ fuel: 'ethanol' }, { value: 10_000 }],
    [{ fuel: 'flex' }, { code: 'reference_unavailable' }],
    [{}, { code: 'reference_unavailable' }],
  ])('chooses between two rows by %j', async (query, expected) => {
    await importTestTable(context, '2025-06', TWO_FUEL_ROWS);
    expect((await requestReference({ ...ARGO, ...query })).json()).toMatchObject(expected);
    expect(fixture.provider.requestPaths).toEqual([]);
  });

  it.each([
    ['fipeCode', '001494-1'],
    ['fipeCode', '../../references'],
    ['modelYear', ''],
    ['modelYear', '0'],
    ['modelYear', '32000'],
    ['fuel', 'Gasolina'],
    ['zeroKm', 'maybe'],
  ])('refuses %s=%j and names the field', async (name, value) => {
    const response = await requestReference({ ...ARGO, [name]: value });
    expect([response.statusCode, Object.keys(response.json().fields)]).toEqual([400, [name]]);
  });
});

describe('findPriceComparisons', () => {
  it('answers in input order, with null for a vehicle that cannot be compared', async () => {
    await importTestTable(context, '2025-06', [{}]);
    const changes = [
      GOL,
      {},
      { fipeCode: null },
      { modelYear: null },
      { askingPriceCentavos: null },
    ];
    const vehicles = changes.map((fields) => ({ ...VEHICLE, ...fields }));
    expect(await findPriceComparisons(context, context.database, vehicles)).toEqual([
      null,
      {
        differencePercent: -10,
        differenceAmount: -10_000,
        priceLevel: 'below',
        isPriceOutlier: false,
        referenceValue: 100_000,
        referenceMonth: '2025-06',
        referenceFuel: 'flex',
        isZeroKmReference: false,
        isOutdated: false,
      },
      null,
      null,
      null,
    ]);
  });

  it('gives a repeated vehicle its only row each time', async () => {
    await importTestTable(context, '2025-06', [{ fuel: 'gasoline' }]);
    const comparisons = await findPriceComparisons(context, context.database, [VEHICLE, VEHICLE]);
    expect(comparisons.map((comparison) => comparison.referenceValue)).toEqual([100_000, 100_000]);
  });

  it('never uses a neighbouring year or the 0 km row for a missing year', async () => {
    const rows = [2019, 2021, null].map((modelYear) => ({ modelYear }));
    await importTestTable(context, '2025-06', rows);
    expect(await findComparison()).toBeNull();
  });

  it('uses the 0 km row only on request and while the newest table has it', async () => {
    await importTestTable(context, '2025-05', [{}, { modelYear: null, valueCentavos: 11_000_000 }]);
    expect(await findComparison()).toMatchObject({ referenceValue: 100_000 });
    expect((await requestReference({ ...ARGO, zeroKm: true })).json()).toMatchObject({
      modelYear: 2020,
      value: 110_000,
      zeroKm: true,
    });

    await importTestTable(context, '2025-06', [{}]);
    expect((await requestReference({ ...ARGO, zeroKm: true })).json()).toMatchObject({
      value: 100_000,
      zeroKm: false,
    });
    expect(fixture.provider.requestPaths).toEqual([]);
  });

  it('does not mix the fuels of different months', async () => {
    await importTestTable(context, '2025-05', TWO_FUEL_ROWS);
    await importTestTable(context, '2025-06', [{ fuel: 'gasoline' }]);
    expect(await findComparison({ fuel: 'ethanol' })).toMatchObject({
      referenceFuel: 'gasoline',
      referenceMonth: '2025-06',
    });
  });

  it('keeps a year that the newest table omits, as outdated', async () => {
    await importTestTable(context, '2025-05', [{}]);
    await importTestTable(context, '2025-06', [{ modelYear: 2021 }]);
    expect(await findComparison()).toMatchObject({ referenceMonth: '2025-05', isOutdated: true });
  });

  it.each([
    ['2025-08-01T02:59:00Z', false],
    ['2025-08-01T03:00:00Z', true],
  ])('at %s in São Paulo time, a June value has isOutdated %s', async (time, isOutdated) => {
    await importTestTable(context, '2025-06', [{}]);
    fixture.setNow(time);
    expect(await findComparison()).toMatchObject({ isOutdated });
  });
});

describe('getReferenceHistory', () => {
  async function getHistory(fields = {}) {
    return getReferenceHistory(context, context.database, { ...VEHICLE, ...fields });
  }

  it('returns the last 12 months, oldest first', async () => {
    for (let offset = 0; offset < 14; offset++) {
      await importTestTable(context, shiftMonth('2025-06', -offset), [
        { valueCentavos: 100 + offset },
      ]);
    }
    const history = await getHistory();
    expect(history).toHaveLength(12);
    expect([history[0], history[11]]).toEqual([
      { referenceMonth: '2024-07', value: 1.11 },
      { referenceMonth: '2025-06', value: 1 },
    ]);
    expect(await getHistory(GOL)).toEqual([]);
  });

  it("leaves out another fuel's value", async () => {
    await importTestTable(context, '2025-05', [TWO_FUEL_ROWS[0]]);
    await importTestTable(context, '2025-06', TWO_FUEL_ROWS);
    expect((await getHistory({ fuel: 'ethanol' })).map((point) => point.value)).toEqual([10_000]);
  });

  it('follows an only row whose fuel was relabelled', async () => {
    await importTestTable(context, '2025-05', [{ fuel: 'gasoline' }]);
    await importTestTable(context, '2025-06', [{ fuel: 'flex' }]);
    expect(await getHistory()).toHaveLength(2);
  });
});

it.each(['2025-05', '2025-02'])(
  'reports the level of %s that a new month changed',
  async (month) => {
    await importTestTable(context, month, [{}]);
    const earlierAds = await fixture.insertAds([
      ARGO,
      { ...ARGO, askingPriceCentavos: 7_000_000 },
      { ...ARGO, status: 'archived' },
      GOL,
    ]);
    fixture.advanceSeconds(60);
    await importTestTable(context, '2025-06', [{ valueCentavos: 9_000_000 }]);
    const ads = [...earlierAds, ...(await fixture.insertAds([ARGO]))];
    const levels = await findPreviousPriceLevels(context, context.database, ads);
    expect(levels).toEqual(['below', null, null, null, null]);
  },
);
