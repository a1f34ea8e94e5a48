import { MAX_DESCRIPTION_LENGTH, MAX_PHOTO_COUNT, MAX_SEARCH_TEXT_LENGTH } from '@tabelou/contract';
import type { ListedVehicle } from '../listed-vehicle';
import { mergeDuplicates } from '../source-keys';

/** PostgreSQL stores neither the NUL character nor half of a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\0\p{Surrogate}]/gu, '')
    .trim();
}

function truncateLine(text: string | null, maxLength: number): string | null {
  return truncateText((text ?? '').replace(/\s+/g, ' '), maxLength) || null;
}

/** Fits each text to its column and merges the entries that repeat one vehicle. */
export function normalizeVehicles(vehicles: ListedVehicle[]): ListedVehicle[] {
  return mergeDuplicates(
    vehicles
      .map((vehicle) => ({
        ...vehicle,
        titles: vehicle.titles.flatMap(
          (title) => truncateLine(title, MAX_SEARCH_TEXT_LENGTH) ?? [],
        ),
        platformId: truncateLine(vehicle.platformId, MAX_SEARCH_TEXT_LENGTH),
        brand: truncateLine(vehicle.brand, 60),
        model: truncateLine(vehicle.model, 80),
        version: truncateLine(vehicle.version, MAX_SEARCH_TEXT_LENGTH),
        colour: truncateLine(vehicle.colour, 40),
        description: truncateText(vehicle.description ?? '', MAX_DESCRIPTION_LENGTH) || null,
        photoUrls: vehicle.photoUrls.slice(0, MAX_PHOTO_COUNT),
      }))
      .filter(({ titles }) => titles.length > 0),
  );
}
