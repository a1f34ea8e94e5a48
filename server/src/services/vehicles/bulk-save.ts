import { setImmediate } from 'node:timers/promises';
import {
  createVehicleRequestSchema,
  vehicleFieldsSchema,
  type BulkResult,
  type CreateVehicleRequest,
  type VehicleFields,
} from '@tabelou/contract';
import type { Transaction } from '../../core/database';
import { createSchemaError, createValidationError, type ApiError } from '../../core/errors';
import type { UserRow } from '../../models/users';
import { runWithUserLock } from '../accounts/users';
import { getCatalogue, type Catalogue } from '../catalogue/catalogue';
import { matchVersions } from '../catalogue/match-versions';
import type { ServiceContext } from '../context';
import { assertPaidPlan } from '../plans/paid-plan';
import { toBulkResults } from './bulk-result';
import { createDrafts } from './create-drafts';
import { updateVehicles } from './update-vehicles';
import { findOwnVehicles, indexById, isVehicle } from './vehicle-store';

type BulkRow = { id: string } & Record<string, unknown>;

/** A row that is only free text gets the brand and model that publishing needs, but no FIPE code. */
async function fillBrandAndModel(
  catalogue: Catalogue,
  draft: CreateVehicleRequest,
): Promise<CreateVehicleRequest> {
  if (!draft.version || draft.fipeCode || draft.brand || draft.model) return draft;
  // Matching is synchronous; other requests are served between rows.
  await setImmediate();
  const [match] = matchVersions(catalogue, { type: draft.type, q: draft.version }, 1);
  return match ? { ...draft, brand: match.brand, model: match.model } : draft;
}

async function createFromRows(
  context: ServiceContext,
  transaction: Transaction,
  owner: UserRow,
  catalogue: Catalogue,
  rows: BulkRow[],
): Promise<BulkResult[]> {
  const refusals: BulkResult[] = [];
  const draftsById = new Map<string, CreateVehicleRequest>();
  for (const row of rows) {
    const { data, error } = createVehicleRequestSchema.safeParse(row);
    if (data) draftsById.set(row.id, await fillBrandAndModel(catalogue, data));
    else refusals.push({ vehicleId: row.id, error: createSchemaError(error, 'row').toResponse() });
  }
  const results = await createDrafts(context, transaction, owner, [...draftsById.values()]);
  return [...refusals, ...toBulkResults([...draftsById.keys()], results)];
}

/** A row with a new id creates a draft, and a row with an own id updates that vehicle's fields. */
export function saveRows(
  context: ServiceContext,
  ownerId: string,
  rows: BulkRow[],
): Promise<BulkResult[]> {
  return runWithUserLock(context, ownerId, async (transaction, owner) => {
    assertPaidPlan(owner, context.getNow());
    const rowsById = indexById(rows);
    const duplicateIndex = rows.findIndex((row) => rowsById.get(row.id) !== row);
    if (duplicateIndex >= 0)
      throw createValidationError({ [`rows.${duplicateIndex}.id`]: 'invalid' });

    const storedRows = await findOwnVehicles(transaction, ownerId, [...rowsById.keys()]);
    const targets = indexById(storedRows.filter(isVehicle));
    const catalogue = await getCatalogue(context, transaction);
    const changes: (VehicleFields | ApiError)[] = [];
    for (const { id, type, fipeCode } of targets.values()) {
      const { data, error } = vehicleFieldsSchema.safeParse(rowsById.get(id));
      changes.push(
        data
          ? await fillBrandAndModel(catalogue, { type, fipeCode, ...data })
          : createSchemaError(error, 'row'),
      );
    }
    const updateResults = await updateVehicles(
      context,
      transaction,
      owner,
      [...targets.values()],
      (_vehicle, index) => changes[index] ?? {},
    );
    const newRows = rows.filter((row) => !targets.has(row.id));
    return [
      ...toBulkResults([...targets.keys()], updateResults),
      ...(await createFromRows(context, transaction, owner, catalogue, newRows)),
    ];
  });
}
