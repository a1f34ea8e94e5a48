import { readFileSync } from 'node:fs';
import { modelSchema, normalizeText } from '@tabelou/contract';
import { getRealDataPath, readRealAds } from '@tabelou/dev/testing/real-data';
import { createTestContext } from '@tabelou/dev/testing/test-context';
import { afterAll, expect, it } from 'vitest';
import { parseFipeTable } from '../../fipe-table-file/parse-fipe-table';
import { getCatalogue } from '../catalogue';
import { matchVersions, recognizeVehicle } from '../match-versions';
import { storeCatalogue } from '../store-catalogue';

const { context, close } = await createTestContext();
afterAll(close);

const table = parseFipeTable(readFileSync(getRealDataPath('fipe/fipex-2026-10.tsv')));
await context.database.transaction((transaction) => storeCatalogue(transaction, table));
const catalogue = await getCatalogue(context);
const ads = readRealAds();

/** The matcher's rules and weights are tuned only on codes whose fifth digit is even. */
function isHeldOut({ fipeCode }) {
  return Number(fipeCode[4]) % 2 === 1;
}

function createCase(ad, q, fipeCode) {
  return { type: ad.vehicle_type, q, modelYear: Number(ad.model_year) || undefined, fipeCode };
}

function measureAccuracy(label, cases) {
  const distinctCases = [...new Map(cases.map((item) => [JSON.stringify(item), item])).values()];
  const ranks = distinctCases.map(({ fipeCode, ...query }) =>
    matchVersions(catalogue, query, 3).findIndex((version) => version.fipeCode === fipeCode),
  );
  const first = (100 * ranks.filter((rank) => rank === 0).length) / ranks.length;
  const firstThree = (100 * ranks.filter((rank) => rank >= 0).length) / ranks.length;
  console.info(
    `${label}: ${ranks.length} inputs, ${first.toFixed(1)}% first, ${firstThree.toFixed(1)}% in the first three`,
  );
  return { first, firstThree };
}

it.each([
  ['held-out', true],
  ['tuning', false],
])('ranks the code of the %s coded ads', (label, isHeldOutSet) => {
  const cases = ads
    .filter((ad) => ad.fipe_code)
    .map((ad) => createCase(ad, `${ad.brand} ${ad.model} ${ad.version}`, ad.fipe_code))
    .filter((item) => isHeldOut(item) === isHeldOutSet);
  const { first, firstThree } = measureAccuracy(`Coded ads, ${label}`, cases);
  expect(first).toBeGreaterThanOrEqual(85);
  expect(firstThree).toBeGreaterThanOrEqual(97);
});

it("ranks the version that a private seller picked, from the ad's free title", () => {
  const codesByName = new Map(
    catalogue.versions.map(({ version, fipeCode }) => [normalizeText(version), fipeCode]),
  );
  const cases = ads
    .filter((ad) => ad.source === 'olx' && ad.title)
    .map((ad) => createCase(ad, ad.title, codesByName.get(normalizeText(ad.model))))
    .filter((item) => item.fipeCode && isHeldOut(item));
  const { first, firstThree } = measureAccuracy('Free titles, held-out', cases);
  expect(first).toBeGreaterThanOrEqual(55);
  expect(firstThree).toBeGreaterThanOrEqual(80);
});

it("ranks a version first for FIPE's own name of it", () => {
  const cases = catalogue.versions.map(({ type, brand, version, modelYears, fipeCode }) => ({
    type,
    q: `${brand} ${version}`,
    modelYear: modelYears[0],
    fipeCode,
  }));
  expect(measureAccuracy('FIPE names', cases).first).toBeGreaterThanOrEqual(99.5);
});

it('recognizes the uncoded ads, with their type, from text alone', () => {
  const uncodedAds = ads.filter((ad) => !ad.fipe_code);
  const recognizedAds = uncodedAds.filter((ad) => {
    const name = ad.model ? `${ad.brand} ${ad.model}` : ad.title;
    return recognizeVehicle(catalogue, `${name} ${ad.version}`)?.type === ad.vehicle_type;
  });
  console.info(`Uncoded ads: ${recognizedAds.length} of ${uncodedAds.length} recognized`);
  expect(recognizedAds.length / uncodedAds.length).toBeGreaterThanOrEqual(0.98);
});

it('has every code, and one valid spelling of each brand and model', () => {
  expect(catalogue.versions).toHaveLength(new Set(table.rows.map((row) => row.fipeCode)).size);
  const names = new Set(
    catalogue.versions.map((item) => `${item.type}|${item.brand}|${item.model}`),
  );
  const keys = new Set([...names].map((name) => normalizeText(name).replace(/[ -]/g, '')));
  expect(keys.size).toBe(names.size);
  expect(catalogue.versions.filter(({ model }) => modelSchema.parse(model) !== model)).toEqual([]);
});

it.each([
  ['Fiat', ['Grand Siena', 'Siena', 'Uno', 'Palio Weekend']],
  ['Toyota', ['Corolla', 'Corolla Cross', 'Hilux SW4']],
  ['Chevrolet', ['Onix', 'Onix Plus', 'S10']],
  ['Hyundai', ['Santa Fe', 'HB20', 'HB20S']],
  ['Honda', ['HR-V', 'CG 160', 'Biz 125', 'NXR 160 Bros']],
  ['Volkswagen', ['Gol', 'T-Cross', 'Constellation', 'Delivery']],
  ['Volvo', ['XC60', 'FH 540']],
])('derives the well-known models of %s', (brand, expectedModels) => {
  const models = catalogue.versions
    .filter((item) => item.brand === brand)
    .map((item) => item.model);
  expect(models).toEqual(expect.arrayContaining(expectedModels));
});
