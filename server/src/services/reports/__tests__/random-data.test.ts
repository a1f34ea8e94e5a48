import { insertUser, insertVehicles } from '@tabelou/dev/testing/insert-rows';
import { createTestContext } from '@tabelou/dev/testing/test-context';
import fc from 'fast-check';
import { afterAll, afterEach, expect, it, vi } from 'vitest';
import { saveAlertSettings } from '../../alerts/alert-settings';
import { getDashboard } from '../dashboard';
import { getReport } from '../report';

// The expected figures use BigInt and day numbers since 1970, and none of the product's date code.
const DAY_MS = 86_400_000;
const SAO_PAULO_OFFSET_MS = 3 * 3_600_000;
const BRANDS = ['Citroën', 'Fiat', 'Honda', 'Toyota'];

const toDate = (day) => new Date(day * DAY_MS).toISOString().slice(0, 10);
const toDay = (date) => Date.parse(date) / DAY_MS;
const toSaoPauloDay = (instant) => Math.floor((instant - SAO_PAULO_OFFSET_MS) / DAY_MS);
const getMonday = (day) => day - ((day + 3) % 7);
const getCost = (row) => BigInt(row.purchaseCostCentavos ?? 0) + BigInt(row.extraCostsCentavos);
const getProfit = (row) => BigInt(row.salePriceCentavos) - getCost(row);
const hasCost = (row) => row.purchaseCostCentavos !== null;
const sumReais = (amounts) => Number(`${amounts.reduce((sum, amount) => sum + amount, 0n)}e-2`);
const summarizeSales = (rows) => ({
  profit: sumReais(rows.map(getProfit)),
  soldCount: rows.length,
});

function getWeekName(monday) {
  const year = toDate(monday + 3).slice(0, 4);
  const weekNumber = Math.floor((monday + 3 - toDay(`${year}-01-01`)) / 7) + 1;
  return `${year}-W${String(weekNumber).padStart(2, '0')}`;
}

function calculateExpected({ rows, now, period: [from, to], idleDays }) {
  const today = toSaoPauloDay(now);
  const getAge = (row) =>
    today - (row.acquiredAt ? toDay(row.acquiredAt) : toSaoPauloDay(row.createdAt));
  const findSales = (first, last) =>
    rows.filter((row) => row.status === 'sold' && row.soldAt >= first && row.soldAt <= last);
  const activeRows = rows.filter((row) => row.status === 'active');
  const idleRows = activeRows.filter((row) => getAge(row) >= idleDays);
  const sales = findSales(from, to).filter(hasCost);
  const weeklyProfit = [];
  for (let monday = getMonday(toDay(from)); monday <= toDay(to); monday += 7) {
    const weekSales = sales.filter((row) => getMonday(toDay(row.soldAt)) === monday);
    weeklyProfit.push({
      week: getWeekName(monday),
      startDate: toDate(monday),
      ...summarizeSales(weekSales),
    });
  }
  const idleCapital = sumReais(idleRows.map(getCost));
  const totalAge = activeRows.reduce((sum, row) => sum + getAge(row), 0);
  const monthSales = findSales(`${toDate(today).slice(0, 8)}01`, toDate(today)).filter(hasCost);
  return {
    report: {
      totalProfit: summarizeSales(sales).profit,
      soldCount: findSales(from, to).length,
      missingCostCount: findSales(from, to).length - sales.length,
      profitByBrand: BRANDS.map((brand) => ({
        brand,
        ...summarizeSales(sales.filter((row) => row.brand === brand)),
      }))
        .filter((entry) => entry.soldCount > 0)
        .sort((first, second) => second.profit - first.profit),
      weeklyProfit,
      idleCapital,
      idleVehicles: idleRows
        .map(getAge)
        .sort((first, second) => second - first)
        .map((daysInStock) => ({ daysInStock })),
    },
    dashboard: {
      activeCount: activeRows.length,
      stockValue: sumReais(activeRows.map(getCost)),
      idleCapital,
      averageDaysInStock: activeRows.length ? Math.round(totalAge / activeRows.length) : null,
      monthProfit: summarizeSales(monthSales).profit,
      missingCostCount: activeRows.filter((row) => !hasCost(row)).length,
    },
  };
}

function createScenarioArbitrary(newYearDay) {
  const createDateArbitrary = (min, max) =>
    fc.integer({ min, max }).map((offset) => toDate(newYearDay + offset));
  // Either side of midnight in São Paulo and in UTC.
  const timeOfDay = fc.constantFrom(0, 21 * 3_600_000 - 1, 21 * 3_600_000, DAY_MS - 1);
  const createInstantArbitrary = (min, max) =>
    fc
      .tuple(fc.integer({ min, max }), timeOfDay)
      .map(
        ([offset, time]) => new Date((newYearDay + offset) * DAY_MS + SAO_PAULO_OFFSET_MS + time),
      );
  const centavos = fc.oneof(fc.nat(999), fc.bigInt(0n, 9_999_999_900n).map(Number));
  const commonFields = {
    brand: fc.constantFrom(...BRANDS),
    purchaseCostCentavos: fc.option(centavos),
    extraCostsCentavos: centavos,
    acquiredAt: fc.option(createDateArbitrary(-20, -3), { freq: 2 }),
    createdAt: createInstantArbitrary(-20, -3),
  };
  const row = fc.oneof(
    fc.record({
      ...commonFields,
      status: fc.constantFrom('active', 'active', 'draft', 'archived'),
    }),
    fc.record({
      ...commonFields,
      status: fc.constant('sold'),
      soldAt: createDateArbitrary(-14, 9),
      salePriceCentavos: centavos,
    }),
  );
  return fc.record({
    rows: fc.array(row, { minLength: 20, maxLength: 60 }),
    now: createInstantArbitrary(-2, 9),
    period: fc
      .tuple(createDateArbitrary(-20, 2), createDateArbitrary(-2, 20))
      .map((dates) => dates.toSorted()),
    idleDays: fc.integer({ min: 7, max: 20 }),
  });
}

const testContext = await createTestContext();
afterAll(testContext.close);
afterEach(vi.unstubAllEnvs);

it.each(['UTC', 'America/Sao_Paulo', 'Pacific/Kiritimati'])(
  'agrees with an independent calculation on a server in %s',
  async (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    // These years start on every day of the week.
    const scenarios = fc
      .integer({ min: 2021, max: 2030 })
      .chain((year) => createScenarioArbitrary(toDay(`${year}-01-01`)));
    const property = fc.asyncProperty(scenarios, async (scenario) => {
      const { rows, now, period, idleDays } = scenario;
      const context = { ...testContext.context, getNow: () => now };
      const { id } = await insertUser(context);
      await insertVehicles(context, id, rows);
      await saveAlertSettings(context, id, { idleDays, opportunityPct: 10, pushEnabled: true });
      const report = await getReport(context, id, { from: period[0], to: period[1] });
      const dashboard = await getDashboard(context, id);
      expect({ report, dashboard }).toMatchObject(calculateExpected(scenario));
    });
    await fc.assert(property, { numRuns: 25 });
  },
);
