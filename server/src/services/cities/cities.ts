import { getNameKey, type City, type Coordinates, type LocationQuery } from '@tabelou/contract';
import { criarApiMunicipios, type Municipio } from 'municipios-brasil';
import { municipios } from 'municipios-brasil/dados';
import { createValidationError } from '../../core/errors';

const SUGGESTION_COUNT = 27;
/** No point of Brazil is farther than this from a municipality's seat. */
const MAX_NEAREST_DISTANCE_KM = 400;

/** The library puts these municipalities outside their states. */
const CORRECTED_COORDINATES: Record<string, { latitude: number; longitude: number }> = {
  'Alto Paraíso/PR': { latitude: -23.508, longitude: -53.728 },
  'Cerro Azul/PR': { latitude: -24.824, longitude: -49.261 },
  "Pau d'Arco/PA": { latitude: -7.833, longitude: -50.044 },
};

const directory = criarApiMunicipios(
  municipios.map((entry) => ({ ...entry, ...CORRECTED_COORDINATES[`${entry.nome}/${entry.uf}`] })),
);

function toCity({ codigoIbge, nome, uf, latitude, longitude }: Municipio): City {
  return { id: codigoIbge, name: nome, state: uf, lat: latitude, lng: longitude };
}

const citiesById = new Map(directory.listar().map((entry) => [entry.codigoIbge, toCity(entry)]));

export function listCities(): City[] {
  return [...citiesById.values()];
}

/** Throws a validation error on the field `cityId` when IBGE has no such municipality. */
export function getCity(cityId: number): City {
  const city = citiesById.get(cityId);
  if (!city) throw createValidationError({ cityId: 'invalid' });
  return city;
}

/** Capitals first, then by name. */
const searchEntries = directory
  .listar()
  .map((entry) => ({
    city: toCity(entry),
    isCapital: entry.capital,
    nameKey: getNameKey(entry.nome),
  }))
  .sort((first, second) => Number(second.isCapital) - Number(first.isCapital));

/** Accepts part of a name, optionally followed by the state. Empty text lists the capitals. */
export function searchCities(text: string): City[] {
  const key = getNameKey(text);
  return searchEntries
    .flatMap(({ city, nameKey }) => {
      const fullKey = nameKey + city.state.toLowerCase();
      const rank = [
        nameKey === key,
        fullKey === key,
        fullKey.startsWith(key),
        nameKey.includes(key),
      ].indexOf(true);
      return rank < 0 ? [] : { city, rank };
    })
    .sort((first, second) => first.rank - second.rank)
    .slice(0, SUGGESTION_COUNT)
    .map(({ city }) => city);
}

/** Returns null for a point far outside Brazil. */
export function findNearestCity({ lat, lng, name = '' }: LocationQuery): City | null {
  const nameKey = getNameKey(name);
  const cities = findCityIdsWithin({ lat, lng }, MAX_NEAREST_DISTANCE_KM).map(getCity);
  return cities.find((city) => getNameKey(city.name) === nameKey) ?? cities[0] ?? null;
}

/** Nearest first. */
export function findCityIdsWithin({ lat, lng }: Coordinates, radiusKm: number): number[] {
  return directory
    .proximas({ latitude: lat, longitude: lng }, radiusKm)
    .map(({ cidade }) => cidade.codigoIbge);
}
