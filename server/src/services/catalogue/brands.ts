import { getNameKey, normalizeText } from '@tabelou/contract';

/** Brands whose display name is not FIPE's name in title case. */
const BRAND_SPELLINGS = `AM General, BMW, BRM, BRP, BYD, byCristo, CAB Motors, CBT, CFMoto, Citroën,
  D2D Motors, DAF, DFSK, Effa-JMC, FYM, GAC, GMC, GWM, JAC, JPX, KTM, MAN, McLaren, MG, MINI, MRX,
  MV Agusta, MVK, NIU, RAM, SBM, SsangYong, SWM, TAC`.split(/,\s+/);

const DISPLAY_NAMES_BY_FIPE_NAME = new Map([
  ...BRAND_SPELLINGS.map((brand) => [normalizeText(brand), brand] as const),
  ['am gen', 'AM General'],
  ['caoa chery/chery', 'Caoa Chery'],
  ['cbt jipe', 'CBT'],
  ['gm - chevrolet', 'Chevrolet'],
  ['kia motors', 'Kia'],
  ['motomorini', 'Moto Morini'],
  ['saab-scania', 'Scania'],
  ['vw - volkswagen', 'Volkswagen'],
]);

/** Other names that people use for a brand: normalized alias to display name. */
export const BRAND_ALIASES: ReadonlyMap<string, string> = new Map([
  ['alfa', 'Alfa Romeo'],
  ['asia', 'Asia Motors'],
  ['benz', 'Mercedes-Benz'],
  ['can-am', 'BRP'],
  ['chery', 'Caoa Chery'],
  ['chev', 'Chevrolet'],
  ['chevy', 'Chevrolet'],
  ['gm', 'Chevrolet'],
  ['harley', 'Harley-Davidson'],
  ['international', 'Navistar'],
  ['mb', 'Mercedes-Benz'],
  ['mbenz', 'Mercedes-Benz'],
  ['mercedes', 'Mercedes-Benz'],
  ['mmc', 'Mitsubishi'],
  ['volks', 'Volkswagen'],
  ['vw', 'Volkswagen'],
]);

export function getBrandDisplayName(fipeBrandName: string): string {
  return (
    DISPLAY_NAMES_BY_FIPE_NAME.get(normalizeText(fipeBrandName)) ??
    fipeBrandName.toLowerCase().replace(/(?<!\p{L})\p{L}/gu, (letter) => letter.toUpperCase())
  );
}

const BRANDS_BY_ALIAS_KEY = new Map(
  [...BRAND_ALIASES].map(([alias, brand]) => [getNameKey(alias), brand]),
);

/** Returns the display name of a brand as someone typed it, such as "VW" or "FIAT". */
export function normalizeBrandName(brand: string): string {
  return BRANDS_BY_ALIAS_KEY.get(getNameKey(brand)) ?? getBrandDisplayName(brand);
}

/** Equal for all spellings and aliases of a brand. */
export function getBrandKey(brand: string): string {
  return getNameKey(normalizeBrandName(brand));
}
