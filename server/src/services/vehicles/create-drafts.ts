import { randomUUID } from 'node:crypto';
import type { CreateVehicleRequest, OwnVehicle } from '@tabelou/contract';
import { eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../../core/database';
import { ApiError } from '../../core/errors';
import type { UserRow } from '../../models/users';
import { deletedVehicles, vehicles, type VehicleRow } from '../../models/vehicles';
import { runWithUserLock } from '../accounts/users';
import { getCatalogue } from '../catalogue/catalogue';
import type { ServiceContext } from '../context';
import { applyVehicleChanges } from './vehicle-changes';
import { buildOwnVehicle } from './vehicle-detail';
import {
  buildRowSource,
  findOwnVehicles,
  indexById,
  isVehicle,
  unwrapResult,
  type VehicleResult,
} from './vehicle-store';

/** In every status together: ten years of a dealer who sells 300 vehicles a month fit. */
const MAX_VEHICLE_COUNT = 40_000;

type Draft = CreateVehicleRequest & Partial<Pick<VehicleRow, 'sourceUrl' | 'sourceKey'>>;

function buildEmptyDraft(owner: UserRow, draft: Draft, createdAt: Date): VehicleRow {
  return {
    id: draft.id ?? randomUUID(),
    ownerId: owner.id,
    status: 'draft',
    type: draft.type,
    brand: null,
    model: null,
    version: null,
    fipeCode: null,
    modelYear: null,
    zeroKm: false,
    km: null,
    colour: null,
    fuel: null,
    plate: null,
    askingPriceCentavos: null,
    purchaseCostCentavos: null,
    extraCostsCentavos: 0,
    salePriceCentavos: null,
    acquiredAt: null,
    soldAt: null,
    description: '',
    cityId: owner.cityId,
    coverStorageKey: null,
    sourceUrl: null,
    sourceKey: null,
    photoAccessKey: randomUUID(),
    publishedAt: null,
    removedAt: null,
    isPublic: false,
    createdAt,
    updatedAt: createdAt,
  };
}

/** Skips each row whose `id` or `sourceKey` is taken. Drafts have no row in `ad_search`. */
async function insertDrafts(transaction: Transaction, rows: VehicleRow[]): Promise<VehicleRow[]> {
  const deletedRows = indexById(
    await transaction
      .select()
      .from(deletedVehicles)
      .where(inArray(deletedVehicles.id, [...indexById(rows).keys()])),
  );
  const newRows = rows.filter((row) => !deletedRows.has(row.id));
  if (newRows.length === 0) return [];
  return transaction
    .insert(vehicles)
    .select(buildRowSource(newRows))
    .onConflictDoNothing()
    .returning();
}

/**
 * Runs under the owner's lock and answers in the order of `drafts`. A draft whose `id` or
 * `sourceKey` is taken gets a `conflict` error.
 */
export async function createDrafts(
  context: ServiceContext,
  transaction: Transaction,
  owner: UserRow,
  drafts: Draft[],
): Promise<VehicleResult[]> {
  const vehicleCount = await transaction.$count(vehicles, eq(vehicles.ownerId, owner.id));
  if (vehicleCount + drafts.length > MAX_VEHICLE_COUNT) {
    throw new ApiError('limit_reached', `An account has at most ${MAX_VEHICLE_COUNT} vehicles.`);
  }
  const now = context.getNow();
  const catalogue = await getCatalogue(context, transaction);
  const results = drafts.map((draft, index) => {
    // A millisecond apart, so that the inventory keeps a batch in sequence.
    const emptyDraft = buildEmptyDraft(owner, draft, new Date(now.getTime() + index));
    return applyVehicleChanges(emptyDraft, draft, catalogue, now);
  });
  const insertedRows = indexById(await insertDrafts(transaction, results.filter(isVehicle)));
  return results.map((result) => {
    if (!isVehicle(result)) return result;
    return (
      insertedRows.get(result.id) ??
      new ApiError('conflict', `Vehicle ${result.id} already exists or was deleted.`)
    );
  });
}

/** A repeated request returns the stored vehicle unchanged, so a late retry undoes no edit. */
export function createVehicle(
  context: ServiceContext,
  ownerId: string,
  request: CreateVehicleRequest,
): Promise<OwnVehicle> {
  return runWithUserLock(context, ownerId, async (transaction, owner) => {
    const storedRows = request.id ? await findOwnVehicles(transaction, ownerId, [request.id]) : [];
    const vehicle =
      storedRows.find(isVehicle) ??
      unwrapResult(await createDrafts(context, transaction, owner, [request]));
    return buildOwnVehicle(context, transaction, vehicle, owner);
  });
}
