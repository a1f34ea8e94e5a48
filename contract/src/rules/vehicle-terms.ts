import type { Fuel, VehicleType } from '../schemas/common';
import { normalizeText } from './text';

export const PORTUGUESE_FUEL_NAMES: Record<Fuel, string> = {
  flex: 'Flex',
  gasoline: 'Gasolina',
  ethanol: 'Etanol',
  diesel: 'Diesel',
  electric: 'Elétrico',
  hybrid: 'Híbrido',
  natural_gas: 'GNV',
};

// The first match wins: a gas kit on a flex engine ("GNV + Flex") leaves the vehicle flex.
const FUEL_PATTERNS: [Fuel, RegExp][] = [
  ['hybrid', /hibrid|hybrid|(gasolina|flex|diesel).*eletric|eletric.*(gasolina|flex|diesel)/],
  ['flex', /flex|bi-? ?combustivel|gasolina.*(alcool|etanol)|(alcool|etanol).*gasolina/],
  ['diesel', /diesel/],
  ['electric', /eletric|electric/],
  ['ethanol', /alcool|eth?anol/],
  ['gasoline', /gasolin[ae]|petrol/],
  ['natural_gas', /\bgnv\b|gas natural|natural[ _]gas/],
];

const VEHICLE_TYPE_PATTERNS: [VehicleType, RegExp][] = [
  ['motorcycle', /^(motos?|motocicletas?|motonetas?|motorcycles?|scooters?)$/],
  ['truck', /^(caminhao|caminhoes|trucks?)$/],
  ['car', /^(carros?|cars?|autos?|automove(l|is)|utilitarios?|suv|picapes?|caminhonetes?)$/],
];

function matchTerm<Term>(patterns: [Term, RegExp][], text: string): Term | null {
  const normalized = normalizeText(text);
  return patterns.find(([, pattern]) => pattern.test(normalized))?.[0] ?? null;
}

export function parseFuel(text: string): Fuel | null {
  return matchTerm(FUEL_PATTERNS, text);
}

export function parseVehicleType(text: string): VehicleType | null {
  return matchTerm(VEHICLE_TYPE_PATTERNS, text);
}
