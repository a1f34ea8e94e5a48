import { divideRounded, toReais, type Dashboard } from '@tabelou/contract';
import { getDealerStock } from '../alerts/dealer-stock';
import { countOpenAlerts } from '../alerts/open-alerts';
import type { ServiceContext } from '../context';
import { resolveReportPeriod } from './report-period';
import { listSalesGroups, sumSales } from './sales';
import { sumStockCost } from './stock-cost';

export async function getDashboard(context: ServiceContext, userId: string): Promise<Dashboard> {
  const [stock, monthSales] = await Promise.all([
    getDealerStock(context, userId),
    listSalesGroups(context, userId, resolveReportPeriod({}, context.getNow())),
  ]);
  const { activeVehicles, idleVehicles } = stock;
  const activeCount = activeVehicles.length;
  const totalDayCount = activeVehicles.reduce((total, vehicle) => total + vehicle.daysInStock, 0);
  return {
    activeCount,
    stockValue: sumStockCost(activeVehicles),
    idleCapital: sumStockCost(idleVehicles),
    averageDaysInStock: activeCount === 0 ? null : divideRounded(totalDayCount, activeCount),
    monthProfit: toReais(sumSales(monthSales).profitCentavos),
    openAlertCount: await countOpenAlerts(context, stock),
    missingCostCount: activeVehicles.filter((vehicle) => vehicle.purchaseCostCentavos === null)
      .length,
  };
}
