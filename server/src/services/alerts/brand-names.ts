import { normalizeText } from '@tabelou/contract';
import { BRAND_ALIASES, getBrandDisplayName } from '../catalogue/brands';

/** A vehicle without a FIPE code keeps the brand as typed, such as "VW" or "FIAT". */
export function normalizeBrandName(brand: string): string {
  return BRAND_ALIASES.get(normalizeText(brand)) ?? getBrandDisplayName(brand);
}
