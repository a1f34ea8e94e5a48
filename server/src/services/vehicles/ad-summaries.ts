import {
  toReais,
  type AdSummary,
  type InventoryVehicle,
  type PriceComparison,
} from '@tabelou/contract';
import type { Executor } from '../../core/database';
import { vehicles, type VehicleRow } from '../../models/vehicles';
import { getCity } from '../cities/cities';
import type { ServiceContext } from '../context';
import { findPriceComparisons } from '../fipe/price-comparisons';
import { getThumbnailUrl } from '../photos/photo-urls';

export const AD_SUMMARY_COLUMNS = {
  id: vehicles.id,
  type: vehicles.type,
  brand: vehicles.brand,
  model: vehicles.model,
  version: vehicles.version,
  fipeCode: vehicles.fipeCode,
  modelYear: vehicles.modelYear,
  zeroKm: vehicles.zeroKm,
  km: vehicles.km,
  fuel: vehicles.fuel,
  askingPriceCentavos: vehicles.askingPriceCentavos,
  cityId: vehicles.cityId,
  coverStorageKey: vehicles.coverStorageKey,
};
export type AdSummaryRow = Pick<VehicleRow, keyof typeof AD_SUMMARY_COLUMNS>;

/** An ad summary whose fields can be null, as those of a draft are. */
export type VehicleSummary = Pick<InventoryVehicle, keyof AdSummary>;

export function toVehicleSummary(
  context: ServiceContext,
  row: AdSummaryRow,
  priceComparison: PriceComparison | null,
): VehicleSummary {
  const city = row.cityId === null ? null : getCity(row.cityId);
  return {
    id: row.id,
    type: row.type,
    brand: row.brand,
    model: row.model,
    version: row.version,
    fipeCode: row.fipeCode,
    modelYear: row.modelYear,
    zeroKm: row.zeroKm,
    km: row.km,
    fuel: row.fuel,
    askingPrice: toReais(row.askingPriceCentavos),
    cityId: row.cityId,
    city: city?.name ?? null,
    state: city?.state ?? null,
    thumbnailUrl: row.coverStorageKey && getThumbnailUrl(context, row.coverStorageKey),
    priceComparison,
  };
}

export async function buildVehicleSummaries(
  context: ServiceContext,
  executor: Executor,
  rows: AdSummaryRow[],
): Promise<VehicleSummary[]> {
  const priceComparisons = await findPriceComparisons(context, executor, rows);
  return rows.map((row, index) => toVehicleSummary(context, row, priceComparisons[index] ?? null));
}

/** `rows` are public vehicles, whose required fields the database guarantees. */
export function buildAdSummaries(
  context: ServiceContext,
  executor: Executor,
  rows: AdSummaryRow[],
): Promise<AdSummary[]> {
  return buildVehicleSummaries(context, executor, rows) as Promise<AdSummary[]>;
}
