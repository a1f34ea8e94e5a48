import { setImmediate } from 'node:timers/promises';
import { fuelSchema, type CatalogueVersion, type Fuel } from '@tabelou/contract';
import type { FipeVersionRow, YearFuel } from '../../models/fipe-versions';
import { getBrandDisplayName, getBrandKey } from './brands';
import { deriveModels } from './derive-models';
import { groupBy } from '../../core/group-by';
import { buildModelIndex, type ModelIndex } from './matching/model-index';

export interface Catalogue {
  /** Sorted by brand, model and version name. */
  versions: CatalogueVersion[];
  versionsByCode: Map<string, CatalogueVersion>;
  yearFuelsByCode: Map<string, YearFuel[]>;
  /** Display names by `getBrandKey`. */
  brandsByKey: Map<string, string>;
  modelIndex: ModelIndex;
}

const { compare: compareNames } = new Intl.Collator('pt-BR', { numeric: true });

function listFuels(yearFuels: YearFuel[]): Fuel[] {
  return fuelSchema.options.filter((fuel) => yearFuels.some((entry) => entry.endsWith(fuel)));
}

function listModelYears({ yearFuels, referenceMonth }: FipeVersionRow): number[] {
  const modelYears = new Set(yearFuels.map((entry) => Number.parseInt(entry)).filter(Boolean));
  if (modelYears.size > 0) return [...modelYears].sort((left, right) => right - left);
  // A launch may have only a 0 km row; it is sold as the next model year or the current one.
  const tableYear = Number.parseInt(referenceMonth);
  return [tableYear + 1, tableYear];
}

function buildBrandVersions(brand: string, rows: FipeVersionRow[]): CatalogueVersion[] {
  return [...groupBy(rows, (row) => row.type)]
    .flatMap(([type, typeRows]) => {
      const versionNames = typeRows.map((row) => row.versionName);
      const modelsByVersionName = deriveModels(type, brand, versionNames);
      return typeRows.map((row) => ({
        fipeCode: row.fipeCode,
        type,
        brand,
        model: modelsByVersionName.get(row.versionName) ?? row.versionName,
        version: row.versionName,
        modelYears: listModelYears(row),
        fuels: listFuels(row.yearFuels),
      }));
    })
    .sort(
      (left, right) =>
        (left.model === right.model ? 0 : compareNames(left.model, right.model)) ||
        compareNames(left.version, right.version) ||
        compareNames(left.fipeCode, right.fipeCode),
    );
}

/** Yields to the event loop after each brand, so that other requests are served meanwhile. */
export async function buildCatalogue(rows: FipeVersionRow[]): Promise<Catalogue> {
  const brandNames = new Set(rows.map((row) => row.brandName));
  const brands = new Map([...brandNames].map((name) => [name, getBrandDisplayName(name)]));
  const rowsByBrand = groupBy(rows, ({ brandName }) => brands.get(brandName) ?? brandName);
  const versions: CatalogueVersion[] = [];
  for (const brand of [...rowsByBrand.keys()].sort(compareNames)) {
    await setImmediate();
    versions.push(...buildBrandVersions(brand, rowsByBrand.get(brand) ?? []));
  }
  return {
    versions,
    versionsByCode: new Map(versions.map((version) => [version.fipeCode, version])),
    yearFuelsByCode: new Map(rows.map((row) => [row.fipeCode, row.yearFuels])),
    brandsByKey: new Map([...rowsByBrand.keys()].map((brand) => [getBrandKey(brand), brand])),
    modelIndex: await buildModelIndex(versions),
  };
}

/** Narrows `fuels` to those of `modelYear`; a version without that year is returned unchanged. */
export function narrowFuels(
  catalogue: Catalogue,
  version: CatalogueVersion,
  modelYear: number | undefined,
): CatalogueVersion {
  const yearFuels = catalogue.yearFuelsByCode.get(version.fipeCode) ?? [];
  const fuels = listFuels(yearFuels.filter((entry) => Number.parseInt(entry) === modelYear));
  return fuels.length > 0 ? { ...version, fuels } : version;
}
