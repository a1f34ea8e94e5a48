import type { Transaction } from '@tabelou/server/core/database';
import { enqueueJob } from '@tabelou/server/core/job-queue';
import { generateAlertsJob } from '@tabelou/server/jobs/generate-alerts';
import { favorites } from '@tabelou/server/models/favorites';
import { photos } from '@tabelou/server/models/photos';
import { users, type UserRow } from '@tabelou/server/models/users';
import { vehicles } from '@tabelou/server/models/vehicles';
import { formatVehicleTitle } from '@tabelou/server/services/vehicles/vehicle-title';
import type { ServiceContext } from '@tabelou/server/services/context';
import { syncFipeTables } from '@tabelou/server/services/fipe/sync-tables';
import { syncAdSearch } from '@tabelou/server/services/search/sync-ad-search';
import { inArray } from 'drizzle-orm';
import { listSamplePhotos, writePhotoFiles } from './photos';
import { buildSampleUsers, BUYER_AUTH_ID, STORE_AUTH_IDS } from './users';
import { buildVehicleRow, resolveSampleAds, type SampleAd } from './vehicles';

interface SeedOptions {
  databaseName: string;
  dealerSiteUrl: string;
}

/** A test login can exist from an earlier run without sample data. */
async function upsertUsers(
  transaction: Transaction,
  newUsers: (typeof users.$inferInsert)[],
): Promise<Map<string, UserRow>> {
  const usersByAuthId = new Map<string, UserRow>();
  for (const newUser of newUsers) {
    const [user] = await transaction
      .insert(users)
      .values(newUser)
      .onConflictDoUpdate({ target: users.authId, set: newUser })
      .returning();
    usersByAuthId.set(newUser.authId, user as UserRow);
  }
  return usersByAuthId;
}

function insertRows(context: ServiceContext, ads: SampleAd[], options: SeedOptions): Promise<void> {
  const now = context.getNow();
  return context.database.transaction(async (transaction) => {
    const usersByAuthId = await upsertUsers(
      transaction,
      buildSampleUsers(now, options.dealerSiteUrl),
    );
    const getUser = (authId: string): UserRow => usersByAuthId.get(authId) as UserRow;
    const photoSets = ads.map((ad) => listSamplePhotos(ad, options.databaseName));
    await transaction.insert(vehicles).values(
      ads.map((ad, index) => ({
        ...buildVehicleRow(ad, getUser(ad.spec.ownerAuthId), now),
        coverStorageKey: photoSets[index]?.[0]?.row.storageKey,
      })),
    );
    await transaction.insert(photos).values(photoSets.flat().map(({ row }) => row));
    const userId = getUser(BUYER_AUTH_ID).id;
    await transaction.insert(favorites).values(
      ads
        .filter(({ spec }) => spec.isFavorite)
        .map(({ id, identity }) => ({
          userId,
          vehicleId: id,
          title: formatVehicleTitle(identity),
        })),
    );
    const vehicleIds = ads.map(({ id }) => id);
    await syncAdSearch(context, transaction, vehicleIds);
    await enqueueJob(transaction, generateAlertsJob.name);
  });
}

/**
 * Loads the sample data unless the database has it. The files come first and the rows in one
 * transaction, so an interrupted run is simply repeated.
 */
export async function seedSampleData(context: ServiceContext, options: SeedOptions): Promise<void> {
  const { database, photoStorage, logger } = context;
  const markerFileName = `sample-photos-${options.databaseName}`;
  const hasRows = (await database.$count(users, inArray(users.authId, STORE_AUTH_IDS))) > 0;
  // A fresh clone has no photos, but can find the database that an earlier clone seeded.
  const hasFiles = await photoStorage.readFile(markerFileName).then(Boolean, () => false);
  if (hasRows && hasFiles) return;

  const { currentMonth, failures } = await syncFipeTables(context);
  if (currentMonth === null) {
    logger.warn(
      { failures },
      'Sample ads need a FIPE table; they load at the first start with one',
    );
    return;
  }
  const ads = await resolveSampleAds(context);
  const storedPhotos = await database.select({ storageKey: photos.storageKey }).from(photos);
  const storedKeys = new Set(storedPhotos.map(({ storageKey }) => storageKey));
  const missingPhotos = ads
    .flatMap((ad) => listSamplePhotos(ad, options.databaseName))
    .filter(({ row }) => !hasRows || storedKeys.has(row.storageKey));
  await writePhotoFiles(photoStorage, missingPhotos);
  await photoStorage.writeFile(markerFileName, new Uint8Array());
  if (!hasRows) await insertRows(context, ads, options);
}
