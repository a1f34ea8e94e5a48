import {
  ACTIVE_AD_LIMITS,
  type OwnVehicle,
  type Plan,
  type UpdateVehicleRequest,
} from '@tabelou/contract';
import type { Transaction } from '../../core/database';
import { ApiError } from '../../core/errors';
import type { UserRow } from '../../models/users';
import { vehicles, type VehicleRow } from '../../models/vehicles';
import { runWithUserLock } from '../accounts/users';
import { getCatalogue } from '../catalogue/catalogue';
import type { ServiceContext } from '../context';
import { getCurrentPlan } from '../plans/paid-plan';
import { applyVehicleChanges } from './vehicle-changes';
import { buildOwnVehicle } from './vehicle-detail';
import {
  buildActiveAdCondition,
  findOwnVehicles,
  indexById,
  isVehicle,
  saveVehicles,
  unwrapResult,
  type VehicleResult,
} from './vehicle-store';

function createAdLimitError(plan: Plan): ApiError {
  return new ApiError(
    plan === 'free' ? 'plan_required' : 'active_ad_limit_reached',
    `The ${plan} plan allows ${ACTIVE_AD_LIMITS[plan]} active ads.`,
  );
}

/**
 * Applies `getChanges` to each of `targets`, which are distinct and were read under the owner's
 * lock. Publications use up the plan's limit in that order.
 */
export async function updateVehicles(
  context: ServiceContext,
  transaction: Transaction,
  owner: UserRow,
  targets: VehicleResult[],
  getChanges: (vehicle: VehicleRow, index: number) => UpdateVehicleRequest | ApiError,
): Promise<VehicleResult[]> {
  const now = context.getNow();
  const plan = getCurrentPlan(owner, now);
  const catalogue = await getCatalogue(context, transaction);
  let activeCount = await transaction.$count(vehicles, buildActiveAdCondition(owner.id));
  const results = targets.map((vehicle, index): VehicleResult => {
    if (!isVehicle(vehicle)) return vehicle;
    const changes = getChanges(vehicle, index);
    if (changes instanceof ApiError) return changes;
    const result = applyVehicleChanges(vehicle, changes, catalogue, now);
    if (isVehicle(result) && result.status === 'active' && vehicle.status !== 'active') {
      if (activeCount >= ACTIVE_AD_LIMITS[plan]) return createAdLimitError(plan);
      activeCount += 1;
    }
    return result;
  });
  const savedRows = indexById(await saveVehicles(context, transaction, results.filter(isVehicle)));
  return results.map((result) => (isVehicle(result) && savedRows.get(result.id)) || result);
}

/** Fields and status change together or not at all. */
export function updateVehicle(
  context: ServiceContext,
  ownerId: string,
  vehicleId: string,
  changes: UpdateVehicleRequest,
): Promise<OwnVehicle> {
  return runWithUserLock(context, ownerId, async (transaction, owner) => {
    const targets = await findOwnVehicles(transaction, ownerId, [vehicleId]);
    const results = await updateVehicles(context, transaction, owner, targets, () => changes);
    return buildOwnVehicle(context, transaction, unwrapResult(results), owner);
  });
}
