import type { Favorite, FavoriteIds, Page } from '@tabelou/contract';
import { and, desc, eq, ne } from 'drizzle-orm';
import { ApiError, createNotFoundError } from '../../core/errors';
import { buildPage } from '../../core/pagination';
import { favorites } from '../../models/favorites';
import { vehicles } from '../../models/vehicles';
import { runWithUserLock } from '../accounts/users';
import { getCatalogue } from '../catalogue/catalogue';
import type { ServiceContext } from '../context';
import { AD_SUMMARY_COLUMNS, buildAdSummaries } from '../vehicles/ad-summaries';
import { buildCreationCursorCondition } from '../vehicles/creation-cursor';
import { formatVehicleTitle } from '../vehicles/vehicle-title';
import { indexById } from '../vehicles/vehicle-store';

const PAGE_SIZE = 20;
const MAX_FAVORITE_COUNT = 2000;

/** Lists the saved ads, newest first. An ad that is no longer public shows only as `removed`. */
export async function listFavorites(
  context: ServiceContext,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Favorite>> {
  const rows = await context.database
    .select({
      vehicleId: favorites.vehicleId,
      title: favorites.title,
      createdAt: favorites.createdAt,
      vehicle: { ...AD_SUMMARY_COLUMNS, status: vehicles.status },
    })
    .from(favorites)
    .leftJoin(vehicles, and(eq(vehicles.id, favorites.vehicleId), vehicles.isPublic))
    .where(
      and(
        eq(favorites.userId, userId),
        buildCreationCursorCondition(cursor, favorites.createdAt, favorites.vehicleId),
      ),
    )
    .orderBy(desc(favorites.createdAt), desc(favorites.vehicleId))
    .limit(PAGE_SIZE + 1);
  const page = buildPage(rows, PAGE_SIZE, (row) => [row.createdAt.getTime(), row.vehicleId]);
  const publicRows = page.items.flatMap((row) => row.vehicle ?? []);
  const adsById = indexById(await buildAdSummaries(context, context.database, publicRows));
  return {
    nextCursor: page.nextCursor,
    items: page.items.map(({ vehicleId, title, createdAt, vehicle }) => ({
      vehicleId,
      status: vehicle ? (vehicle.status === 'sold' ? 'sold' : 'active') : 'removed',
      ad: adsById.get(vehicleId) ?? null,
      title,
      createdAt: createdAt.toISOString(),
    })),
  };
}

export async function listFavoriteIds(
  context: ServiceContext,
  userId: string,
): Promise<FavoriteIds> {
  const rows = await context.database
    .select({ vehicleId: favorites.vehicleId })
    .from(favorites)
    .where(eq(favorites.userId, userId));
  return { vehicleIds: rows.map((row) => row.vehicleId) };
}

export async function addFavorite(
  context: ServiceContext,
  userId: string,
  vehicleId: string,
): Promise<void> {
  const [ad] = await context.database
    .select({ fipeCode: vehicles.fipeCode, modelYear: vehicles.modelYear })
    .from(vehicles)
    .where(and(eq(vehicles.id, vehicleId), vehicles.isPublic));
  if (!ad) throw createNotFoundError('vehicle', vehicleId);
  const version = ad.fipeCode && (await getCatalogue(context)).versionsByCode.get(ad.fipeCode);
  const title = version ? formatVehicleTitle({ ...version, modelYear: ad.modelYear }) : null;

  await runWithUserLock(context, userId, async (transaction) => {
    const otherCount = await transaction.$count(
      favorites,
      and(eq(favorites.userId, userId), ne(favorites.vehicleId, vehicleId)),
    );
    if (otherCount >= MAX_FAVORITE_COUNT) {
      throw new ApiError(
        'limit_reached',
        `An account has at most ${MAX_FAVORITE_COUNT} favorites.`,
      );
    }
    await transaction
      .insert(favorites)
      .values({ userId, vehicleId, title, createdAt: context.getNow() })
      .onConflictDoNothing();
  });
}

export async function deleteFavorite(
  context: ServiceContext,
  userId: string,
  vehicleId: string,
): Promise<void> {
  await context.database
    .delete(favorites)
    .where(and(eq(favorites.userId, userId), eq(favorites.vehicleId, vehicleId)));
}
