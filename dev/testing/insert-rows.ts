import { randomUUID } from 'node:crypto';
import { users, type UserRow } from '@tabelou/server/models/users';
import { vehicles, type VehicleRow } from '@tabelou/server/models/vehicles';
import type { ServiceContext } from '@tabelou/server/services/context';
import { syncAdSearch } from '@tabelou/server/services/search/sync-ad-search';

export const SAO_PAULO_CITY_ID = 3550308;
/** Keeps a statement under PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 1000;

export async function insertUser(
  { database }: ServiceContext,
  fields: Partial<UserRow> = {},
): Promise<UserRow> {
  const [user] = await database
    .insert(users)
    .values({
      authId: randomUUID(),
      displayName: 'Ana Souza',
      role: 'seller',
      cityId: SAO_PAULO_CITY_ID,
      ...fields,
    })
    .returning();
  return user as UserRow;
}

/** Inserts searchable vehicles without the API's checks or photo files. The default is an active ad. */
export async function insertVehicles(
  context: ServiceContext,
  ownerId: string,
  fieldSets: Partial<VehicleRow>[],
): Promise<VehicleRow[]> {
  const defaults = {
    ownerId,
    status: 'active',
    type: 'car',
    brand: 'Fiat',
    model: 'Argo',
    modelYear: 2020,
    km: 50_000,
    askingPriceCentavos: 9_000_000,
    cityId: SAO_PAULO_CITY_ID,
    coverStorageKey: randomUUID(),
    publishedAt: context.getNow(),
  } as const;
  const insertedRows: VehicleRow[] = [];
  for (let start = 0; start < fieldSets.length; start += INSERT_BATCH_SIZE) {
    const batch = fieldSets.slice(start, start + INSERT_BATCH_SIZE);
    await context.database.transaction(async (transaction) => {
      const rows = await transaction
        .insert(vehicles)
        .values(batch.map((fields) => ({ ...defaults, ...fields })))
        .returning();
      const vehicleIds = rows.map((row) => row.id);
      await syncAdSearch(context, transaction, vehicleIds);
      insertedRows.push(...rows);
    });
  }
  return insertedRows;
}
