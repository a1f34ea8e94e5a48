import { createHash } from 'node:crypto';
import { normalizeText } from '@tabelou/contract';
import { groupBy } from '../../core/group-by';
import { fillMissingFields, hasConflictingFields, type ListedVehicle } from './listed-vehicle';
import { getSiteName, getUrlKey, isHomePage } from './page-urls';

/** Leaves out the price, which changes between imports. */
function getFingerprint({ titles, modelYear, km, colour }: ListedVehicle): string {
  return normalizeText([titles[0], modelYear, km, colour].join('|'));
}

function getIdentifier({ platformId, url }: ListedVehicle): string | null {
  if (platformId) return `id:${platformId}`;
  return url && `url:${getUrlKey(url)}`;
}

/** Returns the vehicles whose key also belongs to a different vehicle, and so identifies none. */
function findAmbiguousVehicles(
  vehicles: ListedVehicle[],
  getKey: (vehicle: ListedVehicle) => string | null,
): Set<ListedVehicle> {
  const groups = [...groupBy(vehicles, getKey).values()].filter(([first, ...others]) =>
    others.some((other) => first && hasConflictingFields(first, other)),
  );
  return new Set(groups.flat());
}

/** Merges entries that repeat a vehicle, as a carousel or two overlapping pages do. */
export function mergeDuplicates(vehicles: ListedVehicle[]): ListedVehicle[] {
  const withSharedId = findAmbiguousVehicles(vehicles, ({ platformId }) => platformId);
  const withSharedUrl = findAmbiguousVehicles(vehicles, ({ url }) => url && getUrlKey(url));
  const identifiedVehicles = vehicles.map((vehicle) => ({
    ...vehicle,
    platformId: withSharedId.has(vehicle) ? null : vehicle.platformId,
    url: !vehicle.url || withSharedUrl.has(vehicle) || isHomePage(vehicle.url) ? null : vehicle.url,
  }));
  const groups = groupBy(
    identifiedVehicles,
    (vehicle) =>
      (vehicle.url && getUrlKey(vehicle.url)) ??
      getIdentifier(vehicle) ??
      `${getFingerprint(vehicle)}|${vehicle.askingPriceCentavos}`,
  );
  return [...groups.values()].map((group) => group.reduce(fillMissingFields));
}

/** Adds the key that recognises each vehicle on a later import from the site of `siteUrl`. */
export function addSourceKeys<Vehicle extends ListedVehicle>(
  vehicles: Vehicle[],
  siteUrl: string,
): (Vehicle & { sourceKey: string })[] {
  const occurrenceCounts = new Map<string, number>();
  return vehicles.map((vehicle) => {
    const identifier = getIdentifier(vehicle) ?? `fingerprint:${getFingerprint(vehicle)}`;
    // Vehicles that differ only in price share a fingerprint.
    const occurrenceIndex = occurrenceCounts.get(identifier) ?? 0;
    occurrenceCounts.set(identifier, occurrenceIndex + 1);
    const sourceKey = createHash('sha256')
      .update([getSiteName(siteUrl), identifier, occurrenceIndex].join('\n'))
      .digest('base64url');
    return { ...vehicle, sourceKey };
  });
}
