import { isDeepStrictEqual } from 'node:util';
import {
  getPriceAtPercent,
  MAX_PRICE_REAIS,
  toCentavos,
  toReais,
  type BulkResult,
  type PriceChange,
} from '@tabelou/contract';
import { subDays } from 'date-fns/subDays';
import { and, eq, lt } from 'drizzle-orm';
import type { Executor } from '../../core/database';
import { ApiError, createValidationError } from '../../core/errors';
import { priceChangeRequests } from '../../models/price-change-requests';
import type { VehicleRow } from '../../models/vehicles';
import { runWithUserLock } from '../accounts/users';
import type { ServiceContext } from '../context';
import { lookUpValues } from '../fipe/lookup';
import { toPriceComparison } from '../fipe/price-comparisons';
import { refuseSoldVehicle, toBulkResults } from './bulk-result';
import {
  findOwnVehicles,
  indexById,
  isVehicle,
  saveVehicles,
  type VehicleResult,
} from './vehicle-store';

const REQUEST_RETENTION_DAY_COUNT = 7;

function applyPriceChange(
  vehicle: VehicleRow,
  { mode, value }: PriceChange,
  referenceCentavos: number | null,
): VehicleResult {
  const baseCentavos = mode === 'fipe_percent' ? referenceCentavos : vehicle.askingPriceCentavos;
  if (baseCentavos === null) {
    return mode === 'fipe_percent'
      ? new ApiError('reference_unavailable', `Vehicle ${vehicle.id} has no FIPE value.`)
      : createValidationError({ askingPrice: 'required' });
  }
  const askingPriceCentavos =
    mode === 'amount'
      ? baseCentavos + toCentavos(value)
      : getPriceAtPercent(baseCentavos, mode === 'percent' ? 100 + value : value);
  if (askingPriceCentavos <= 0) return createValidationError({ askingPrice: 'too_small' });
  if (askingPriceCentavos > toCentavos(MAX_PRICE_REAIS)) {
    return createValidationError({ askingPrice: 'too_big' });
  }
  return { ...vehicle, askingPriceCentavos };
}

/** Computes the new prices and their badges without storing them. */
export async function previewPriceChange(
  context: ServiceContext,
  executor: Executor,
  ownerId: string,
  vehicleIds: string[],
  change: PriceChange,
): Promise<{ results: BulkResult[]; changedRows: VehicleRow[] }> {
  const targets = (await findOwnVehicles(executor, ownerId, vehicleIds)).map(refuseSoldVehicle);
  const rows = targets.filter(isVehicle);
  const currentRows = indexById(rows);
  const lookups = await lookUpValues(context, executor, rows);
  const valuesById = new Map(rows.map((row, index) => [row.id, lookups[index]?.value]));
  const outcomes = targets.map((target) =>
    isVehicle(target)
      ? applyPriceChange(target, change, valuesById.get(target.id)?.valueCentavos ?? null)
      : target,
  );
  const changedRows = outcomes.filter(isVehicle);
  const pricesById = new Map(
    changedRows.map((row): [string, BulkResult['price']] => [
      row.id,
      {
        previousPrice: toReais(currentRows.get(row.id)?.askingPriceCentavos ?? null),
        newPrice: toReais(row.askingPriceCentavos as number),
        priceComparison: toPriceComparison(row.askingPriceCentavos, valuesById.get(row.id)),
      },
    ]),
  );
  const results = toBulkResults(vehicleIds, outcomes).map((result) => ({
    ...result,
    price: pricesById.get(result.vehicleId),
  }));
  return { results, changedRows };
}

/** A repeated `requestId` gets the first request's results and changes no price. */
export function changePrices(
  context: ServiceContext,
  ownerId: string,
  vehicleIds: string[],
  { change, requestId }: { change: PriceChange; requestId: string },
): Promise<BulkResult[]> {
  const isOwnRequest = eq(priceChangeRequests.ownerId, ownerId);
  return runWithUserLock(context, ownerId, async (transaction) => {
    const [applied] = await transaction
      .select()
      .from(priceChangeRequests)
      .where(and(isOwnRequest, eq(priceChangeRequests.requestId, requestId)));
    if (applied) {
      const appliedIds = applied.results.map((result) => result.vehicleId);
      const isRetry = isDeepStrictEqual(
        [applied.change, new Set(appliedIds)],
        [change, new Set(vehicleIds)],
      );
      if (isRetry) return applied.results;
      throw new ApiError('conflict', `requestId ${requestId} was used for another price change.`);
    }

    const preview = await previewPriceChange(context, transaction, ownerId, vehicleIds, change);
    await saveVehicles(context, transaction, preview.changedRows);
    const createdAt = context.getNow();
    const retentionStart = subDays(createdAt, REQUEST_RETENTION_DAY_COUNT);
    await transaction
      .delete(priceChangeRequests)
      .where(and(isOwnRequest, lt(priceChangeRequests.createdAt, retentionStart)));
    await transaction
      .insert(priceChangeRequests)
      .values({ ownerId, requestId, change, results: preview.results, createdAt });
    return preview.results;
  });
}
