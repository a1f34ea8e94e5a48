import { buildFipeCode } from '@tabelou/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildCatalogue } from '../build-catalogue';
import { matchVersions, recognizeVehicle } from '../match-versions';

// Invented versions in FIPE's style: type, brand, name, and the model years if not 2020.
const VERSIONS = {
  argoSmall: ['car', 'Fiat', 'ARGO URBANO 1.0 6V Flex'],
  argoManual: ['car', 'Fiat', 'ARGO URBANO 1.3 8V Flex Mec.'],
  argoAutomatic: ['car', 'Fiat', 'ARGO URBANO 1.3 8V Flex Aut.'],
  argoSpecial: ['car', 'Fiat', 'ARGO URBANO Comemor. 1.0 6V Flex'],
  golTwoDoors: ['car', 'VW - VolksWagen', 'Gol Praia/ Serra 1.0 T.Flex 8V 3p'],
  golFourDoors: ['car', 'VW - VolksWagen', 'Gol Praia/ Serra 1.0 T.Flex 8V 5p'],
  golOld: ['car', 'VW - VolksWagen', 'Gol Praia 1.0 Mi 8V 5p', [2005]],
  corolla: ['car', 'Toyota', 'Corolla XZ 2.0 Flex Aut.'],
  corollaCross: ['car', 'Toyota', 'Corolla Cross XZ 2.0 Flex Aut.'],
  hiluxDouble: ['car', 'Toyota', 'Hilux CD Campo 4x4 2.8 TB Dies.'],
  hiluxSingle: ['car', 'Toyota', 'Hilux CS Campo 4x4 2.8 TB Dies.'],
  hiluxRearDrive: ['car', 'Toyota', 'Hilux CD Campo 4x2 2.8 TB Dies.'],
  hb20: ['car', 'Hyundai', 'HB20 Urbano 1.0 Flex Mec.'],
  hb20s: ['car', 'Hyundai', 'HB20S Urbano 1.0 Flex Mec.'],
  hrv: ['car', 'Honda', 'HR-V ZX 1.8 Flex Aut.'],
  hrvHybrid: ['car', 'Honda', 'HR-V ZX 1.8 Aut. (Híbrido)'],
  peugeot207: ['car', 'Peugeot', '207 Urbano 1.4 Flex', [2008]],
  peugeot2008: ['car', 'Peugeot', '2008 Urbano 1.6 Flex'],
  bmw: ['car', 'BMW', '320iA Pista 2.0 TB'],
  evoque: ['car', 'Land Rover', 'Range R.EVOQ. Campo 2.0 Aut.'],
  master: ['car', 'Renault', 'Master Entrega 2.3 Diesel'],
  dailyCar: ['car', 'IVECO', 'DAILY Entrega (diesel)'],
  dailyTruck: ['truck', 'IVECO', 'DAILY Pesado (diesel)'],
  cgFan: ['motorcycle', 'HONDA', 'CG 160 FAN ZX'],
  cgTitan: ['motorcycle', 'HONDA', 'CG 160 TITAN ZX'],
  constellation: ['truck', 'VOLKSWAGEN', '24-999 E Constel. 6x2 2p (diesel)'],
  constellationHeavy: ['truck', 'VOLKSWAGEN', '31-999 E Constel. 6x4 2p (diesel)'],
};

const catalogue = await buildCatalogue(
  Object.values(VERSIONS).map(([type, brandName, versionName, modelYears = [2020]], index) => ({
    fipeCode: buildFipeCode(String(990_000 + index)),
    type,
    brandName,
    versionName,
    referenceMonth: '2026-10',
    yearFuels: modelYears.map((year) => `${year}:${/Die/i.test(versionName) ? 'diesel' : 'flex'}`),
  })),
);

it.each([
  ['ARGO 1.0 URBANO 6V 4P', 'argoSmall'],
  ['Fiat Argo Urbano 1,3', 'argoManual'],
  ['FIAT ARGO URBANO 13 AT', 'argoAutomatic'],
  ['argo urbano 1.3 câmbio automático', 'argoAutomatic'],
  ['🚗 Argo 1.0 Urbano Comemorativo - R$ 61.300,00, 13.000 km', 'argoSpecial'],
  ['VW Gol Serra 1.0 2 portas', 'golTwoDoors'],
  ['Vendo Gol Praia 4P 2019/2020', 'golFourDoors'],
  ['Gol Praia 4P 04/05', 'golOld'],
  ['corola xz 2020', 'corolla'],
  ['TOYOTA COROLLA CROSS 2.0 XZ CVT', 'corollaCross'],
  ['Hilux Campo cabine dupla 4WD turbo diesel', 'hiluxDouble'],
  ['Hilux Campo Cab. Simples', 'hiluxSingle'],
  ['Hilux Campo CD 4X2', 'hiluxRearDrive'],
  ['Hyundai HB 20 Urbano', 'hb20'],
  ['Hyundai HB20 S Urbano', 'hb20s'],
  ['hrv zx', 'hrv'],
  ['HONDA HR-V ZX FLEX HYBRID', 'hrvHybrid'],
  ['Peugeot 207 Urbano 2008', 'peugeot207'],
  ['Peugeot 2008 Urbano', 'peugeot2008'],
  ['BMW 320 Pista', 'bmw'],
  ['Evoque Campo', 'evoque'],
  ['cg160 fan', 'cgFan'],
  ['Titan 160 2020', 'cgTitan'],
  ['VW 24.999', 'constellation'],
  ['VOLKSWAGEN CONSTELLATION 31.999 6X4', 'constellationHeavy'],
])('ranks the version of %j first', (q, versionKey) => {
  expect(matchVersions(catalogue, { q }, 1)[0]?.version).toBe(VERSIONS[versionKey][2]);
});

it('prefers the given model year to a year in the text', () => {
  const [match] = matchVersions(catalogue, { q: 'Gol Praia IPVA 2020 pago', modelYear: 2005 }, 1);
  expect(match.version).toBe(VERSIONS.golOld[2]);
});

it('keeps to the given type and the limit', () => {
  expect(matchVersions(catalogue, { type: 'truck', q: 'Iveco Daily Entrega' }, 5)).toMatchObject([
    { version: VERSIONS.dailyTruck[2] },
  ]);
  expect(matchVersions(catalogue, { q: 'Fiat Argo' }, 2)).toHaveLength(2);
});

it.each([
  'Fale conosco',
  'Fiat',
  'Land Rover',
  'Ano 2008',
  'Rua das Flores, 207',
  'Aceitamos o cartão Master desde 2020',
  'Urbano 1.0 Flex Manual 2020',
  'Fiat Inexistente Urbano 1.0',
  'Toyota Inexistente Master 2.3',
])('finds no vehicle in %j', (q) => {
  expect(matchVersions(catalogue, { q }, 5)).toEqual([]);
  expect(recognizeVehicle(catalogue, q)).toBeNull();
});

it.each([
  ['HONDA CG 160 2020', { type: 'motorcycle', brand: 'Honda', model: 'CG 160' }],
  ['vw gol', { type: 'car', brand: 'Volkswagen', model: 'Gol' }],
  ['Iveco Daily', { type: null, brand: 'Iveco', model: 'Daily' }],
  ['Iveco Daily Pesado', { type: 'truck', brand: 'Iveco', model: 'Daily' }],
])('recognizes %j', (text, expectedVehicle) => {
  expect(recognizeVehicle(catalogue, text)).toEqual(expectedVehicle);
});

it('ignores the order of the words after the brand', () => {
  const words = ['Argo', 'Urbano', '1.3', '8V', 'Flex', 'Automático', '2020'];
  fc.assert(
    fc.property(fc.shuffledSubarray(words, { minLength: words.length }), (shuffledWords) => {
      const [match] = matchVersions(catalogue, { q: `Fiat ${shuffledWords.join(' ')}` }, 1);
      expect(match.version).toBe(VERSIONS.argoAutomatic[2]);
    }),
  );
});

it('finds the named model before any other text', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (text) => {
      expect(recognizeVehicle(catalogue, `Fiat Argo ${text}`)?.model).toBe('Argo');
    }),
  );
});
