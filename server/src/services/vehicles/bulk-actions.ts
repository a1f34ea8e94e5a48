import type { BulkRequest, BulkResponse, BulkResult, VehicleStatus } from '@tabelou/contract';
import { createNotFoundError } from '../../core/errors';
import { runWithUserLock } from '../accounts/users';
import type { ServiceContext } from '../context';
import { changePrices, previewPriceChange } from './bulk-prices';
import { refuseSoldVehicle, toBulkResults } from './bulk-result';
import { saveRows } from './bulk-save';
import { deleteVehicles } from './delete-vehicles';
import { updateVehicles } from './update-vehicles';
import { findOwnVehicles } from './vehicle-store';

function setStatuses(
  context: ServiceContext,
  ownerId: string,
  vehicleIds: string[],
  status: VehicleStatus,
): Promise<BulkResult[]> {
  return runWithUserLock(context, ownerId, async (transaction, owner) => {
    const storedRows = await findOwnVehicles(transaction, ownerId, vehicleIds);
    const targets = storedRows.map(refuseSoldVehicle);
    const results = await updateVehicles(context, transaction, owner, targets, () => ({ status }));
    return toBulkResults(vehicleIds, results);
  });
}

/** Returns one result for each of `vehicleIds`, which are distinct, in any order. */
async function runAction(
  context: ServiceContext,
  ownerId: string,
  vehicleIds: string[],
  request: BulkRequest,
): Promise<BulkResult[]> {
  switch (request.action) {
    case 'publish':
      return setStatuses(context, ownerId, vehicleIds, 'active');
    case 'archive':
      return setStatuses(context, ownerId, vehicleIds, 'archived');
    case 'delete': {
      const deletedIds = await deleteVehicles(context, ownerId, vehicleIds);
      return vehicleIds.map((id) => ({
        vehicleId: id,
        error: deletedIds.has(id) ? null : createNotFoundError('vehicle', id).toResponse(),
      }));
    }
    case 'preview_price_change': {
      const { database } = context;
      const { change } = request;
      return (await previewPriceChange(context, database, ownerId, vehicleIds, change)).results;
    }
    case 'change_price':
      return changePrices(context, ownerId, vehicleIds, request);
    case 'save':
      return saveRows(context, ownerId, request.rows);
  }
}

/** Each action is one transaction. A vehicle that is listed twice is changed once. */
export async function runBulkAction(
  context: ServiceContext,
  ownerId: string,
  request: BulkRequest,
): Promise<BulkResponse> {
  const vehicleIds =
    request.action === 'save' ? request.rows.map((row) => row.id) : request.vehicleIds;
  const results = await runAction(context, ownerId, [...new Set(vehicleIds)], request);
  const resultsById = new Map(results.map((result) => [result.vehicleId, result]));
  return { results: vehicleIds.flatMap((id) => resultsById.get(id) ?? []) };
}
