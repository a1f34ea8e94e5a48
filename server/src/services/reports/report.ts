import { toReais, type Report, type ReportPeriod, type ReportQuery } from '@tabelou/contract';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getDealerStock } from '../alerts/dealer-stock';
import { getBrandKey, normalizeBrandName } from '../catalogue/brands';
import { formatVehicleTitle } from '../vehicles/vehicle-title';
import { groupBy } from '../../core/group-by';
import type { ServiceContext } from '../context';
import { resolveReportPeriod } from './report-period';
import { listSalesGroups, sumSales, type SalesGroup } from './sales';
import { sumStockCost } from './stock-cost';

const MONDAY = 1;

function summarizeProfit(groups: SalesGroup[]): { profit: number; soldCount: number } {
  const { profitCentavos, costedSaleCount } = sumSales(groups);
  return { profit: toReais(profitCentavos), soldCount: costedSaleCount };
}

/** Merges a brand's typed spellings, under the catalogue's spelling if any vehicle has it. */
function groupByBrand(groups: SalesGroup[]): [string, SalesGroup[]][] {
  const groupsBySpelling = groupBy(groups, ({ brand }) => brand ?? '');
  const spellingsByKey = groupBy([...groupsBySpelling.keys()].sort(), getBrandKey);
  return [...spellingsByKey.values()].map((spellings) => [
    spellings.find((spelling) => spelling === normalizeBrandName(spelling)) ??
      (spellings[0] as string),
    spellings.flatMap((spelling) => groupsBySpelling.get(spelling) ?? []),
  ]);
}

function buildProfitByBrand(groups: SalesGroup[]): Report['profitByBrand'] {
  return groupByBrand(groups)
    .map(([brand, brandGroups]) => ({ brand: brand || null, ...summarizeProfit(brandGroups) }))
    .filter(({ soldCount }) => soldCount > 0)
    .sort(
      (first, second) =>
        second.profit - first.profit ||
        (first.brand ?? '').localeCompare(second.brand ?? '', 'pt-BR'),
    );
}

function buildWeeklyProfit(
  groups: SalesGroup[],
  { from, to }: ReportPeriod,
): Report['weeklyProfit'] {
  const groupsByWeek = groupBy(groups, (group) => group.weekStartDate);
  const interval = { start: parseISO(from), end: parseISO(to) };
  return eachWeekOfInterval(interval, { weekStartsOn: MONDAY }).map((monday) => {
    const startDate = format(monday, 'yyyy-MM-dd');
    const week = format(monday, "RRRR-'W'II");
    return { week, startDate, ...summarizeProfit(groupsByWeek.get(startDate) ?? []) };
  });
}

export async function getReport(
  context: ServiceContext,
  userId: string,
  query: ReportQuery,
): Promise<Report> {
  const period = resolveReportPeriod(query, context.getNow());
  const [{ settings, idleVehicles }, groups] = await Promise.all([
    getDealerStock(context, userId),
    listSalesGroups(context, userId, period),
  ]);
  const { profitCentavos, saleCount, costedSaleCount } = sumSales(groups);
  return {
    ...period,
    totalProfit: toReais(profitCentavos),
    soldCount: saleCount,
    missingCostCount: saleCount - costedSaleCount,
    profitByBrand: buildProfitByBrand(groups),
    weeklyProfit: buildWeeklyProfit(groups, period),
    idleDays: settings.idleDays,
    idleCapital: sumStockCost(idleVehicles),
    idleVehicles: idleVehicles.map((vehicle) => ({
      vehicleId: vehicle.id,
      title: formatVehicleTitle(vehicle),
      daysInStock: vehicle.daysInStock,
      cost: sumStockCost([vehicle]),
      isCostMissing: vehicle.purchaseCostCentavos === null,
    })),
  };
}
