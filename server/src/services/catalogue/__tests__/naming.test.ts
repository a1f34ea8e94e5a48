import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getBrandDisplayName } from '../brands';
import { deriveModels } from '../derive-models';

it.each([
  ['VW - VolksWagen', 'Volkswagen'],
  ['VOLKSWAGEN', 'Volkswagen'],
  ['GM - Chevrolet', 'Chevrolet'],
  ['Kia Motors', 'Kia'],
  ['MERCEDES-BENZ', 'Mercedes-Benz'],
  ['CITROEN', 'Citroën'],
  ['BMW', 'BMW'],
  ['NOVA MÁQUINA', 'Nova Máquina'],
])('shows brand %j as %j', (fipeBrandName, expectedName) => {
  expect(getBrandDisplayName(fipeBrandName)).toBe(expectedName);
});

it.each([
  ['car', 'Fiat', 'ARGO TESTE 1.1 Flex', 'Argo'],
  ['car', 'Fiat', 'Grand Siena Teste 1.1', 'Grand Siena'],
  ['car', 'Fiat', 'Palio Week.Teste 1.1', 'Palio Weekend'],
  ['car', 'Fiat', 'Strada/ Strada Teste 1.1', 'Strada'],
  ['car', 'Toyota', 'Corolla Cross Teste 2.1', 'Corolla Cross'],
  ['car', 'Toyota', 'Corolla Teste 2.1', 'Corolla'],
  ['car', 'Chevrolet', 'ONIX SED. Plus Teste 1.1', 'Onix Plus'],
  ['car', 'Chevrolet', 'ONIX HATCH Teste 1.1', 'Onix'],
  ['car', 'Hyundai', 'Santa Fe/Teste 3.1', 'Santa Fe'],
  ['car', 'Honda', 'HR-V Teste 1.9', 'HR-V'],
  ['car', 'Volvo', 'XC 60 Teste 2.1', 'XC60'],
  ['car', 'BMW', '320iA Teste 2.1', '320i'],
  ['car', 'Mercedes-Benz', 'Classe A200 Teste', 'A 200'],
  ['car', 'Mercedes-Benz', 'A-200 Teste', 'A 200'],
  ['car', 'Land Rover', 'Range R.EVOQ. Teste 2.1', 'Range Rover Evoque'],
  ['car', 'Nova Máquina', 'GRAN TURBINA 1.1', 'Gran Turbina'],
  ['motorcycle', 'Honda', 'CG 160 TESTE', 'CG 160'],
  ['motorcycle', 'Honda', 'NXR 160 BROS TESTE', 'NXR 160 Bros'],
  ['motorcycle', 'Honda', 'POP 110i TESTE', 'Pop 110'],
  ['motorcycle', 'Yamaha', 'NMAX Teste 160', 'NMAX 160'],
  ['motorcycle', 'Yamaha', 'MT-03 Teste 321', 'MT-03'],
  ['motorcycle', 'BMW', 'R 1250 GS Teste', 'R 1250 GS'],
  ['truck', 'Scania', 'R-450 Teste 6x2', 'R 450'],
  ['truck', 'Mercedes-Benz', 'Atego 9999 6x2', 'Atego'],
  ['truck', 'Volkswagen', '99-999 E Constel. 6x2', 'Constellation'],
])('derives the model of %s %s %j', (type, brand, versionName, expectedModel) => {
  expect(deriveModels(type, brand, [versionName]).get(versionName)).toBe(expectedModel);
});

it('gives a model one spelling, whatever the order of its versions', () => {
  const versionNames = ['ECOSPORT A', 'EcoSport B', 'Eco-Sport C'];
  const models = deriveModels('car', 'Ford', versionNames);
  expect(new Set(models.values()).size).toBe(1);
  expect(deriveModels('car', 'Ford', versionNames.toReversed())).toEqual(models);
});

it('derives a model from any name', () => {
  const names = fc.stringMatching(/^[A-Za-z0-9./(+-][A-Za-z0-9 ./()+-]{0,20}$/);
  fc.assert(
    fc.property(fc.constantFrom('car', 'motorcycle', 'truck'), names, (type, name) => {
      expect(deriveModels(type, 'Honda', [name]).get(name)).toMatch(/\S/);
    }),
  );
});
