import type { AdDetail, AdSummary, OwnVehicle } from '@tabelou/contract';
import { eq } from 'drizzle-orm';
import type { Executor } from '../../core/database';
import { createNotFoundError } from '../../core/errors';
import { users, type UserRow } from '../../models/users';
import { vehicles, type VehicleRow } from '../../models/vehicles';
import { getCity } from '../cities/cities';
import type { ServiceContext } from '../context';
import { getReferenceHistory } from '../fipe/reference-history';
import { toPhoto } from '../photos/photo-urls';
import { listPhotos } from '../photos/vehicle-photos';
import { buildAdSummaries } from './ad-summaries';
import { buildInventoryVehicles } from './inventory';

interface Listing {
  vehicle: VehicleRow;
  owner: UserRow;
}

async function buildDetailFields(
  context: ServiceContext,
  executor: Executor,
  { vehicle, owner }: Listing,
): Promise<Pick<OwnVehicle, Exclude<keyof AdDetail, keyof AdSummary>>> {
  const city = vehicle.cityId === null ? null : getCity(vehicle.cityId);
  const photos = await listPhotos(executor, vehicle.id);
  return {
    status: vehicle.status,
    colour: vehicle.colour,
    description: vehicle.description,
    lat: city?.lat ?? null,
    lng: city?.lng ?? null,
    photos: photos.map((photo) => toPhoto(context, vehicle, photo)),
    publishedAt: vehicle.publishedAt?.toISOString() ?? null,
    referenceHistory: await getReferenceHistory(context, executor, vehicle),
    seller: {
      displayName: owner.displayName,
      storeName: owner.storeName,
      storeWebsite: owner.storeWebsite,
      contactPhone: vehicle.status === 'sold' ? null : owner.contactPhone,
    },
    shareUrl: `${context.publicUrl}/ads/${vehicle.id}`,
  };
}

export async function buildOwnVehicle(
  context: ServiceContext,
  executor: Executor,
  vehicle: VehicleRow,
  owner: UserRow,
): Promise<OwnVehicle> {
  const [inventoryVehicle] = await buildInventoryVehicles(context, executor, [vehicle]);
  return {
    ...inventoryVehicle,
    ...(await buildDetailFields(context, executor, { vehicle, owner })),
    sourceUrl: vehicle.sourceUrl,
    createdAt: vehicle.createdAt.toISOString(),
    updatedAt: vehicle.updatedAt.toISOString(),
  } as OwnVehicle;
}

async function buildAdDetail(context: ServiceContext, listing: Listing): Promise<AdDetail> {
  const [summary] = await buildAdSummaries(context, context.database, [listing.vehicle]);
  const detailFields = await buildDetailFields(context, context.database, listing);
  return { ...summary, ...detailFields } as AdDetail;
}

async function findListing(executor: Executor, vehicleId: string): Promise<Listing | undefined> {
  const [listing] = await executor
    .select({ vehicle: vehicles, owner: users })
    .from(vehicles)
    .innerJoin(users, eq(users.id, vehicles.ownerId))
    .where(eq(vehicles.id, vehicleId));
  return listing;
}

/** Returns null unless the vehicle is public. */
export async function findAd(context: ServiceContext, vehicleId: string): Promise<AdDetail | null> {
  const listing = await findListing(context.database, vehicleId);
  return listing?.vehicle.isPublic ? buildAdDetail(context, listing) : null;
}

/** The owner gets every field in any status; anyone else gets the public fields of a public ad. */
export async function getVehicle(
  context: ServiceContext,
  vehicleId: string,
  viewerId: string | undefined,
): Promise<OwnVehicle | AdDetail> {
  const listing = await findListing(context.database, vehicleId);
  if (listing && listing.owner.id === viewerId) {
    return buildOwnVehicle(context, context.database, listing.vehicle, listing.owner);
  }
  if (!listing?.vehicle.isPublic) throw createNotFoundError('vehicle', vehicleId);
  return buildAdDetail(context, listing);
}
