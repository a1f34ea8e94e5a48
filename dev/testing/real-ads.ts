import { readFile } from 'node:fs/promises';
import { parseFuel, toCentavos, vehicleTypeSchema } from '@tabelou/contract';
import type { VehicleRow } from '@tabelou/server/models/vehicles';
import { getCatalogue, type Catalogue } from '@tabelou/server/services/catalogue/catalogue';
import { searchCities } from '@tabelou/server/services/cities/cities';
import type { ServiceContext } from '@tabelou/server/services/context';
import { parseFipeTable } from '@tabelou/server/services/fipe-table-file/parse-fipe-table';
import { importFipeTable } from '@tabelou/server/services/fipe/import-table';
import { insertUser, insertVehicles } from './insert-rows';
import { getRealDataPath, readRealAds, type RealAd } from './real-data';

const TABLE_FILE = 'fipe/fipex-2026-10.tsv';

function toVehicleFields(ad: RealAd, catalogue: Catalogue): Partial<VehicleRow> {
  const [city] = searchCities(`${ad.city}/${ad.state}`);
  if (!city) throw new Error(`No IBGE municipality matches ${ad.city}/${ad.state}.`);
  // As in the API, a catalogued code supplies the names.
  const { type, brand, model, version } = catalogue.versionsByCode.get(ad.fipe_code) ?? {
    ...ad,
    type: vehicleTypeSchema.parse(ad.vehicle_type),
  };
  return {
    type,
    brand,
    model,
    version,
    fipeCode: ad.fipe_code,
    modelYear: Number(ad.model_year),
    km: Number(ad.km),
    fuel: parseFuel(ad.fuel),
    askingPriceCentavos: toCentavos(Number(ad.price_brl)),
    cityId: city.id,
  };
}

/** Imports the 2026-10 table and publishes every real ad that has a FIPE code, in its own city. */
export async function loadRealAds(
  context: ServiceContext,
  overrides: Partial<VehicleRow> = {},
): Promise<VehicleRow[]> {
  const table = parseFipeTable(await readFile(getRealDataPath(TABLE_FILE)));
  await importFipeTable(context, table, TABLE_FILE);
  const catalogue = await getCatalogue(context);
  const ownerId = overrides.ownerId ?? (await insertUser(context)).id;
  const fieldSets = readRealAds()
    .filter((ad) => ad.fipe_code)
    .map((ad) => ({ ...toVehicleFields(ad, catalogue), ...overrides }));
  return insertVehicles(context, ownerId, fieldSets);
}
