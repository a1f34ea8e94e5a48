import type { Fuel, VehicleType } from '@tabelou/contract';

/** A vehicle as a site states it. A field that the site does not state clearly is null. */
export interface ListedVehicle {
  /** Texts that may name the vehicle, likeliest first; the catalogue decides among them. */
  titles: string[];
  platformId: string | null;
  url: string | null;
  type: VehicleType | null;
  brand: string | null;
  model: string | null;
  version: string | null;
  fipeCode: string | null;
  modelYear: number | null;
  km: number | null;
  colour: string | null;
  fuel: Fuel | null;
  askingPriceCentavos: number | null;
  description: string | null;
  photoUrls: string[];
}

export const EMPTY_VEHICLE: ListedVehicle = {
  titles: [],
  platformId: null,
  url: null,
  type: null,
  brand: null,
  model: null,
  version: null,
  fipeCode: null,
  modelYear: null,
  km: null,
  colour: null,
  fuel: null,
  askingPriceCentavos: null,
  description: null,
  photoUrls: [],
};

export function hasConflictingFields(first: ListedVehicle, second: ListedVehicle): boolean {
  return (['platformId', 'modelYear', 'askingPriceCentavos'] as const).some(
    (name) => first[name] !== null && second[name] !== null && first[name] !== second[name],
  );
}

/** Keeps every field that `vehicle` has, and the longer of the two photo lists. */
export function fillMissingFields(vehicle: ListedVehicle, source: ListedVehicle): ListedVehicle {
  const statedFields = Object.entries(vehicle).filter(([, value]) => value !== null);
  const { photoUrls } = source.photoUrls.length > vehicle.photoUrls.length ? source : vehicle;
  const titles = [...new Set([...vehicle.titles, ...source.titles])];
  return { ...source, ...Object.fromEntries(statedFields), titles, photoUrls };
}
