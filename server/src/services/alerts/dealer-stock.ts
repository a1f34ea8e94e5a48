import { getBusinessDate, type AlertSettings } from '@tabelou/contract';
import type { Executor } from '../../core/database';
import { vehicles, type VehicleRow } from '../../models/vehicles';
import type { ServiceContext } from '../context';
import { getDaysInStock } from '../vehicles/days-in-stock';
import { buildActiveAdCondition } from '../vehicles/vehicle-store';
import { getAlertSettings } from './alert-settings';

const STOCK_COLUMNS = {
  id: vehicles.id,
  type: vehicles.type,
  brand: vehicles.brand,
  model: vehicles.model,
  modelYear: vehicles.modelYear,
  cityId: vehicles.cityId,
  purchaseCostCentavos: vehicles.purchaseCostCentavos,
  extraCostsCentavos: vehicles.extraCostsCentavos,
  acquiredAt: vehicles.acquiredAt,
  createdAt: vehicles.createdAt,
};
export type StockVehicle = Pick<VehicleRow, keyof typeof STOCK_COLUMNS> & { daysInStock: number };

/** What the dashboard, the reports and the alerts are all derived from. */
export interface DealerStock {
  userId: string;
  settings: AlertSettings;
  /** Longest in stock first. The plan's ad limit bounds their number. */
  activeVehicles: StockVehicle[];
  idleVehicles: StockVehicle[];
}

export async function getDealerStock(
  context: ServiceContext,
  userId: string,
  executor: Executor = context.database,
): Promise<DealerStock> {
  const today = getBusinessDate(context.getNow());
  const settings = await getAlertSettings(context, userId, executor);
  const rows = await executor
    .select(STOCK_COLUMNS)
    .from(vehicles)
    .where(buildActiveAdCondition(userId))
    .orderBy(vehicles.createdAt, vehicles.id);
  const activeVehicles = rows
    .map((row) => ({ ...row, daysInStock: getDaysInStock({ ...row, soldAt: null }, today) }))
    .sort((first, second) => second.daysInStock - first.daysInStock);
  const idleVehicles = activeVehicles.filter(({ daysInStock }) => daysInStock >= settings.idleDays);
  return { userId, settings, activeVehicles, idleVehicles };
}
