import { buildFipeCode } from '@tabelou/contract';
import { importTestTable } from '@tabelou/dev/testing/fipe-tables';
import { insertUser, insertVehicles } from '@tabelou/dev/testing/insert-rows';
import { createTestApp } from '@tabelou/dev/testing/test-app';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { adTitles } from '../../../models/ad-search';
import { vehicles } from '../../../models/vehicles';
import { getCatalogue } from '../../catalogue/catalogue';
import { deleteUnusedTitles } from '../ad-titles';
import { requestSearch, searchAllPages, searchIds } from './search-client';

const { app, context, close } = await createTestApp();
afterAll(close);

const CATALOGUED = {
  gol: ['VW - VolksWagen', 'Gol 1.0 Flex 12V 5p'],
  golf: ['VW - VolksWagen', 'Golf Highline 1.4 TSI Automático'],
  polo: ['VW - VolksWagen', 'Polo High. 200 TSI 1.0 Flex Aut.'],
  xei2020: ['Toyota', 'Corolla XEi 2.0 Flex 16V'],
  xei2018: ['Toyota', 'Corolla XEi 1.8 Flex 16V', 2018],
  gli: ['Toyota', 'Corolla GLi 1.8 Flex 16V'],
  hrv: ['Honda', 'HR-V EXL 1.8 Flexone 16V 5p'],
  crv: ['Honda', 'CR-V EXL 2.0 16V 4x4'],
  cg160: ['HONDA', 'CG 160 FAN Flex', 2020, 'motorcycle'],
  cg125: ['HONDA', 'CG 125 FAN KS', 2012, 'motorcycle'],
  peugeot2008: ['Peugeot', '2008 Allure 1.6 Flex 16V 5p'],
  peugeot206: ['Peugeot', '206 Presence 1.4 Flex 8V 5p', 2008],
  c3: ['Citroën', 'C3 Tendance 1.5 Flex 8V 5p'],
  onixLt: ['GM - Chevrolet', 'ONIX HATCH LT 1.4 8V 5p'],
  onixLtz: ['GM - Chevrolet', 'ONIX HATCH LTZ 1.0 TB 5p'],
  ecosport: ['Ford', 'EcoSport SE 1.5 12V 4x2 4p'],
  up: ['VW - VolksWagen', 'up! take 1.0 12V 3p'],
  s10: ['GM - Chevrolet', 'S10 Pick-Up LS 2.4 CD Mec.'],
  jaguar: ['Jaguar', 'XE 2.0 Turbo'],
};
const TYPED = {
  typedCorolla: { brand: 'toyota', model: 'Corola', version: 'Blindado', modelYear: 2005 },
  typedGol: { brand: 'VW', model: 'GOL G5', version: 'Rebaixado' },
  typedHrv: { brand: 'Honda', model: 'HRV', version: null },
  typedCg: { type: 'motorcycle', brand: 'Honda', model: 'CG', version: '160 Cargo' },
  vemaguet: { brand: 'DKW', model: 'Vemaguet', version: 'Pracinha', modelYear: 1965 },
};

const tableRows = Object.values(CATALOGUED).map(
  ([brandName, versionName, modelYear = 2020, type = 'car'], index) => {
    const fipeCode = buildFipeCode(`${type === 'car' ? 0 : 8}${10_000 + index}`);
    return { fipeCode, type, brandName, versionName, modelYear };
  },
);
await importTestTable(context, '2025-01', tableRows);
const { versionsByCode } = await getCatalogue(context);
const owner = await insertUser(context);
const ads = await insertVehicles(context, owner.id, [
  ...tableRows.map(({ fipeCode, modelYear }) => {
    const { type, brand, model, version } = versionsByCode.get(fipeCode);
    return { type, brand, model, version, fipeCode, modelYear };
  }),
  ...Object.values(TYPED),
]);
const names = [...Object.keys(CATALOGUED), ...Object.keys(TYPED)];
const namesById = new Map(ads.map((ad, index) => [ad.id, names[index]]));

async function searchNames(query) {
  return (await searchIds(app, query)).map((id) => namesById.get(id)).sort();
}

it.each([
  ['corola xei 2020', ['xei2020']],
  ['2020 XEI Corolla', ['xei2020']],
  ['corolla xei 2017/2018', ['xei2018']],
  ['corolla xei 19/20', ['xei2020']],
  ['corolla xei 201', ['xei2018']],
  ['novo gol 5 portas', ['gol']],
  ['up', ['up']],
  ['picape cabine dupla manual', ['s10']],
  ['corolla xei de 2017 a 2019', ['xei2018']],
  ['onix turbo', ['onixLtz']],
  ['comprar onix branco completo à venda', ['onixLt', 'onixLtz']],
  ['gol g5', ['gol', 'typedGol']],
  ['motos usadas', ['cg125', 'cg160', 'typedCg']],
  ['corolla 1,8', ['gli', 'xei2018']],
  ['corlola gli', ['gli']],
  ['corola', ['gli', 'typedCorolla', 'xei2018', 'xei2020']],
  ['toyota coro', ['gli', 'typedCorolla', 'xei2018', 'xei2020']],
  ['corolla xe', ['xei2018', 'xei2020']],
  ['xe', ['jaguar']],
  ['gol', ['gol', 'typedGol']],
  ['vw gol', ['gol', 'typedGol']],
  ['wolksvagen golf', ['golf']],
  ['hr-v', ['hrv', 'typedHrv']],
  ['hrv', ['hrv', 'typedHrv']],
  ['HR V exl', ['hrv']],
  ['cg160', ['cg160', 'typedCg']],
  ['cg 160', ['cg160', 'typedCg']],
  ['cg 16', ['cg160', 'typedCg']],
  ['moto honda', ['cg125', 'cg160', 'typedCg']],
  ['peugeot 2008', ['peugeot2008']],
  ['peugeot 2008 2020', ['peugeot2008']],
  ['peugeot 206 ano 2008', ['peugeot206']],
  ['CITROEN', ['c3']],
  ['citroën c-3', ['c3']],
  ['onix lt', ['onixLt']],
  ['gm onxi ltz', ['onixLtz']],
  ['eco sport', ['ecosport']],
  ['4x4', ['crv']],
  ['highline automatico', ['golf', 'polo']],
  ['1965', ['vemaguet']],
  ['dkw vemag', ['vemaguet']],
  ['vemaget prassinha', ['vemaguet']],
  ['toyota gol', []],
  ['xyzzy', []],
  ['%', []],
])('finds %j', async (q, expectedNames) => {
  expect(await searchNames({ q })).toEqual(expectedNames);
});

it.each([
  [{ brand: 'Volkswagen', model: 'Gol' }, ['gol', 'typedGol']],
  [{ brand: 'vw' }, ['gol', 'golf', 'polo', 'typedGol', 'up']],
  [{ model: 'HR-V' }, ['hrv', 'typedHrv']],
  [{ brand: 'dkw', model: 'vemaguet' }, ['vemaguet']],
  [{ brand: 'Honda', q: 'fan', type: 'motorcycle', yearMax: 2015 }, ['cg125']],
  [{ q: '2008', model: '206' }, ['peugeot206']],
  [{ q: 'corolla 2020', yearMax: 2019 }, []],
  [{ brand: 'Toyota', model: 'Gol' }, []],
])('filters by %j', async (query, expectedNames) => {
  expect(await searchNames(query)).toEqual(expectedNames);
});

it('treats blank text as no text', async () => {
  expect(await searchNames({ q: '  ' })).toEqual(names.toSorted());
});

it('answers any text', async () => {
  const textArbitrary = fc
    .oneof(fc.string({ maxLength: 200 }), fc.string({ unit: 'binary', maxLength: 50 }))
    .filter((text) => !text.includes('\0'));
  await fc.assert(
    fc.asyncProperty(textArbitrary, async (q) => {
      expect((await requestSearch(app, { q })).statusCode).toBe(200);
    }),
  );
});

it('finds every name that concurrent transactions publish after the index was loaded', async () => {
  const published = await Promise.all(
    Array.from({ length: 8 }, async (_, index) => {
      const fields = { brand: 'Puma', model: 'GTB', version: `Série ${index % 4}` };
      const [ad] = await insertVehicles(context, owner.id, [fields]);
      expect(await searchIds(app, { q: `puma serie ${index % 4}` })).toContain(ad.id);
      return ad.id;
    }),
  );
  expect((await searchIds(app, { model: 'GTB' })).sort()).toEqual(published.sort());
});

it('stops completing a word once a new table makes it a model', async () => {
  await insertVehicles(context, owner.id, [{ brand: 'Chevrolet', model: 'Kadett' }]);
  expect(await searchAllPages(app, { q: 'ka' })).toMatchObject([{ model: 'Kadett' }]);
  const kaRow = { fipeCode: buildFipeCode('003001'), brandName: 'Ford', versionName: 'Ka 1.0 SE' };
  await importTestTable(context, '2025-02', [...tableRows, kaRow]);
  expect(await searchAllPages(app, { q: 'ka' })).toEqual([]);
});

it('deletes the typed text of a deleted ad, and finds the name when it is published again', async () => {
  const fields = { brand: 'Miura', model: 'Saga', version: 'Targa' };
  const [deleted] = await insertVehicles(context, owner.id, [fields]);
  expect(await searchIds(app, { q: 'miura targa' })).toEqual([deleted.id]);
  await context.database.delete(vehicles).where(eq(vehicles.id, deleted.id));

  expect(await deleteUnusedTitles(context.database)).toEqual({ deletedCount: 2 });
  expect(await context.database.$count(adTitles, eq(adTitles.brand, 'Miura'))).toBe(0);
  const [republished] = await insertVehicles(context, owner.id, [fields]);
  expect(await searchIds(app, { q: 'miura targa' })).toEqual([republished.id]);
});
