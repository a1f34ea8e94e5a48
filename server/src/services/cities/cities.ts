import { normalizeText, type City, type Coordinates } from '@tabelou/contract';
import { criarApiMunicipios, ehUf, type Municipio } from 'municipios-brasil';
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

/** Accepts a name or its start, optionally followed by the state. Empty text lists the capitals. */
export function searchCities(text: string): City[] {
  const query = normalizeText(text);
  if (query === '')
    return directory.listar().flatMap((entry) => (entry.capital ? toCity(entry) : []));
  const [, name = '', suffix = ''] = /^(.+?)[ ,/(-]+([a-z]{2})\)?$/.exec(query) ?? [];
  const state = suffix.toUpperCase();
  const matches = new Set([
    ...directory.buscar(query, { limite: SUGGESTION_COUNT }),
    ...(ehUf(state) ? directory.buscar(name, { uf: state, limite: SUGGESTION_COUNT }) : []),
  ]);
  return [...matches].slice(0, SUGGESTION_COUNT).map(toCity);
}

/** Returns null for a point far outside Brazil. */
export function findNearestCity({ lat, lng }: Coordinates): City | null {
  const { cidade, distanciaKm } = directory.maisProxima({ latitude: lat, longitude: lng });
  return distanciaKm > MAX_NEAREST_DISTANCE_KM ? null : toCity(cidade);
}

export function findCityIdsWithin({ lat, lng }: Coordinates, radiusKm: number): number[] {
  return directory
    .proximas({ latitude: lat, longitude: lng }, radiusKm)
    .map(({ cidade }) => cidade.codigoIbge);
}
