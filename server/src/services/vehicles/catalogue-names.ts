import { normalizeText, type CatalogueVersion } from '@tabelou/contract';
import { distance } from 'fastest-levenshtein';
import { createValidationError } from '../../core/errors';
import type { VehicleRow } from '../../models/vehicles';
import { getBrandKey } from '../catalogue/brands';
import type { Catalogue } from '../catalogue/catalogue';
import { matchVersions } from '../catalogue/match-versions';

const LETTERS_PER_TYPING_ERROR = 5;

function matchesBrand(catalogue: Catalogue, entry: CatalogueVersion, typedBrand: string): boolean {
  const brandKey = getBrandKey(typedBrand);
  const errorCount = distance(brandKey, getBrandKey(entry.brand));
  if (errorCount === 0) return true;
  const isOtherBrand = catalogue.brandsByKey.has(brandKey);
  return !isOtherBrand && errorCount <= brandKey.length / LETTERS_PER_TYPING_ERROR;
}

/** Whether `name` is one or more whole words of `text`, whatever their spacing and punctuation. */
function containsName(text: string, name: string): boolean {
  const characters = normalizeText(name).match(/[a-z\d]/g);
  return (
    characters !== null && RegExp(`\\b${characters.join('\\W*')}\\b`).test(normalizeText(text))
  );
}

/** A less specific name matches ("Onix" for an Onix Plus); another model's does not ("Gol", Golf). */
function matchesModel(catalogue: Catalogue, entry: CatalogueVersion, model: string): boolean {
  if (containsName(entry.model, model) || containsName(entry.version, model)) return true;
  const isOtherModel = catalogue.versions.some(
    (version) =>
      version.brand === entry.brand && version.model.toLowerCase() === model.toLowerCase(),
  );
  if (isOtherModel) return false;
  const [best] = matchVersions(catalogue, { type: entry.type, q: `${entry.brand} ${model}` }, 1);
  return best?.brand === entry.brand && best.model === entry.model;
}

/** Returns the catalogue's names for `fipeCode`. Throws if it is unknown or is another vehicle's. */
export function getCatalogueNames(
  catalogue: Catalogue,
  { fipeCode, type, brand, model }: Pick<VehicleRow, 'fipeCode' | 'type' | 'brand' | 'model'>,
): Partial<Pick<CatalogueVersion, 'brand' | 'model' | 'version'>> {
  if (fipeCode === null) {
    // A typed "vw" is stored as Volkswagen, so that reports and alerts see one brand.
    const catalogueBrand = catalogue.brandsByKey.get(getBrandKey(brand ?? ''));
    return catalogueBrand ? { brand: catalogueBrand } : {};
  }
  const entry = catalogue.versionsByCode.get(fipeCode);
  if (!entry) throw createValidationError({ fipeCode: 'invalid' });
  const isSameVehicle =
    type === entry.type &&
    (brand === null || matchesBrand(catalogue, entry, brand)) &&
    (model === null || matchesModel(catalogue, entry, model));
  if (!isSameVehicle) throw createValidationError({ fipeCode: 'catalogue_mismatch' });
  return { brand: entry.brand, model: entry.model, version: entry.version };
}
