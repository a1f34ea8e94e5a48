import { readFileSync } from 'node:fs';
import { getRealDataPath, readRealAds } from '@tabelou/dev/testing/real-data';
import { createTestContext } from '@tabelou/dev/testing/test-context';
import { afterAll, expect, it } from 'vitest';
import { ApiError } from '../../../core/errors';
import { getCatalogue } from '../../catalogue/catalogue';
import { storeCatalogue } from '../../catalogue/store-catalogue';
import { parseFipeTable } from '../../fipe-table-file/parse-fipe-table';
import { getCatalogueNames } from '../catalogue-names';

const { context, close } = await createTestContext();
afterAll(close);
const table = parseFipeTable(readFileSync(getRealDataPath('fipe/fipex-2026-10.tsv')));
await context.database.transaction((transaction) => storeCatalogue(transaction, table));
const catalogue = await getCatalogue(context);

function isAccepted(vehicle) {
  try {
    getCatalogueNames(catalogue, vehicle);
    return true;
  } catch (error) {
    if (error instanceof ApiError) return false;
    throw error;
  }
}

it("accepts every version under the catalogue's own names", () => {
  expect(catalogue.versions.length).toBeGreaterThan(11_000);
  expect(catalogue.versions.filter((version) => !isAccepted(version))).toEqual([]);
});

it("accepts real ads' codes under their sites' spelling of brand and model", () => {
  const ads = readRealAds()
    .filter((ad) => catalogue.versionsByCode.has(ad.fipe_code))
    .map((ad) => ({
      fipeCode: ad.fipe_code,
      type: ad.vehicle_type,
      brand: ad.brand || null,
      model: ad.model || null,
    }));
  const acceptedCount = ads.filter(isAccepted).length;
  console.info(`Accepted ${acceptedCount} of ${ads.length} coded ads.`);
  expect(acceptedCount / ads.length).toBeGreaterThan(0.98);
});

it("refuses a version's code under an unrelated model of its brand", () => {
  const models = [
    ...new Map(
      catalogue.versions.map((item) => [`${item.type}|${item.brand}|${item.model}`, item]),
    ).values(),
  ];
  const compactName = (name: string) => name.toLowerCase().replace(/[^\p{L}\d]/gu, '');
  const contradictions = models.flatMap((entry) =>
    models
      .filter(({ type, brand }) => type === entry.type && brand === entry.brand)
      .filter(
        ({ model }) => !compactName(`${entry.model} ${entry.version}`).includes(compactName(model)),
      )
      .map(({ model }) => ({ ...entry, model })),
  );
  const accepted = contradictions.filter(isAccepted);
  console.info(`Accepted ${accepted.length} of ${contradictions.length} contradictions.`);
  expect(accepted.map(({ model, version }) => `${model}: ${version}`)).toEqual([]);
});
