import {
  getNameKey,
  type CatalogueVersion,
  type ModelsQuery,
  type VehicleType,
  type VersionsQuery,
  type YearsQuery,
} from '@tabelou/contract';
import type { ServiceContext } from '../context';
import { getBrandKey } from './brands';
import { narrowFuels, type Catalogue } from './build-catalogue';
import { getCatalogue } from './catalogue';

function listDistinct(versions: CatalogueVersion[], field: 'brand' | 'model'): string[] {
  return [...new Set(versions.map((version) => version[field]))];
}

/** Accepts any spelling of `brand` and `model`; an omitted one selects all. */
function selectVersions(
  catalogue: Catalogue,
  query: { type: VehicleType; brand?: string; model?: string },
): CatalogueVersion[] {
  let versions = catalogue.versions.filter((version) => version.type === query.type);
  for (const field of ['brand', 'model'] as const) {
    if (query[field] === undefined) continue;
    const getKey = field === 'brand' ? getBrandKey : getNameKey;
    const requestedName = query[field];
    const names = listDistinct(versions, field);
    const name = names.includes(requestedName)
      ? requestedName
      : names.find((item) => getKey(item) === getKey(requestedName));
    versions = versions.filter((version) => version[field] === name);
  }
  return versions;
}

export async function listBrands(context: ServiceContext, type: VehicleType): Promise<string[]> {
  return listDistinct(selectVersions(await getCatalogue(context), { type }), 'brand');
}

export async function listModels(context: ServiceContext, query: ModelsQuery): Promise<string[]> {
  return listDistinct(selectVersions(await getCatalogue(context), query), 'model');
}

/** Newest first. */
export async function listModelYears(
  context: ServiceContext,
  query: YearsQuery,
): Promise<number[]> {
  const versions = selectVersions(await getCatalogue(context), query);
  const modelYears = new Set(versions.flatMap((version) => version.modelYears));
  return [...modelYears].sort((left, right) => right - left);
}

export async function listVersions(
  context: ServiceContext,
  { modelYear, ...query }: VersionsQuery,
): Promise<CatalogueVersion[]> {
  const catalogue = await getCatalogue(context);
  return selectVersions(catalogue, query)
    .filter((version) => modelYear === undefined || version.modelYears.includes(modelYear))
    .map((version) => narrowFuels(catalogue, version, modelYear));
}
