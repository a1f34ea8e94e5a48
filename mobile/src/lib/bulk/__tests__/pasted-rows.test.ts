import '@/i18n';
import fc from 'fast-check';
import Papa from 'papaparse';
import { createPastedRow } from '../bulk-rows';
import { PasteError } from '../pasted-lines';
import { parsePastedRows } from '../pasted-rows';
import { validateRow } from '../row-validation';

const HEADER = ['Tipo', 'Veículo', 'Ano', 'Km', 'Preço', 'Custo', 'Data de entrada'];
const ARGO = {
  type: 'car',
  version: 'Fiat Argo 1.0',
  modelYear: 2020,
  km: 45_000,
  askingPrice: 64_900,
  purchaseCost: null,
  acquiredAt: null,
};

function readDrafts(text) {
  return parsePastedRows(text, 300)
    .rows.map(createPastedRow)
    .map(validateRow)
    .map(({ fields, errors }) => fields ?? { errors });
}

it('gives the same drafts for every separator, with or without a header and a title', () => {
  const draft = fc.record({
    type: fc.constantFrom('car', 'motorcycle', 'truck'),
    version: fc.constantFrom(
      'Fiat Argo 1.0',
      'Gol 1,6; completo',
      'Hilux aro 18"',
      '=SOMA(A1)',
      'Peugeot 2008',
    ),
    modelYear: fc.integer({ min: 1990, max: 2025 }),
    km: fc.nat(999_999),
    askingPrice: fc.integer({ min: 100_000, max: 200_000_000 }).map((centavos) => centavos / 100),
    purchaseCost: fc.option(fc.integer({ min: 1000, max: 900_000 })),
    acquiredAt: fc.option(fc.constantFrom('2025-03-04', '2024-12-31')),
  });
  const layout = fc.record({
    delimiter: fc.constantFrom('\t', ';', ','),
    newline: fc.constantFrom('\n', '\r\n'),
    hasHeader: fc.boolean(),
    hasTitle: fc.boolean(),
  });
  fc.assert(
    fc.property(
      fc.array(draft, { minLength: 1, maxLength: 5 }),
      layout,
      (drafts, { hasHeader, hasTitle, ...format }) => {
        const rows = drafts.map(
          ({ type, version, modelYear, km, askingPrice, purchaseCost, acquiredAt }) => [
            { car: 'CARRO', motorcycle: 'moto', truck: 'Caminhão' }[type],
            version,
            `${modelYear - 1}/${modelYear}`,
            km.toLocaleString('pt-BR'),
            askingPrice.toLocaleString('pt-BR', { style: 'currency', currency: 'BRL' }),
            purchaseCost,
            acquiredAt?.split('-').reverse().join('/'),
          ],
        );
        const lines = [
          ...(hasTitle ? [['Estoque de março'], []] : []),
          ...(hasHeader ? [HEADER] : []),
          ...rows,
          ['', ''],
        ];
        expect(readDrafts(Papa.unparse(lines, format))).toEqual(drafts);
      },
    ),
    { numRuns: 300 },
  );
});

it.each([
  [
    'a model year under "Modelo"',
    'Tipo;Veículo;Ano;Modelo;Km;Preço\ncarro;Fiat Argo 1.0;2019;2020;45000;64900',
  ],
  ['unquoted centavos', 'carro,Fiat Argo 1.0,2020,45.000,R$ 64.900,00'],
  [
    'split names and other columns',
    'Placa;TIPO;Marca;Modelo;Versão;Ano fab.;Ano modelo;Valor FIPE;Preço (R$);KM\nABC1D23;carro;Fiat;Argo;1.0;2019;2020;70.000;64.900;45 mil',
  ],
  [
    'an empty first column and a total',
    '\tcarro\tFiat Argo 1.0\t19/20\t45000\t64900\n\tTotal\t\t\t\t64900',
  ],
])('reads %s', (_description, text) => expect(readDrafts(text)).toEqual([ARGO]));

it('names the columns that it does not use', () => {
  expect(
    parsePastedRows('Placa;Veículo;Ano;Custo de aquisição\nABC1D23;Argo;2020;50.000', 300),
  ).toMatchObject({ rows: [{ purchaseCost: '50.000' }], ignoredHeaders: ['Placa'] });
});

it('leaves each bad value to its own cell', () => {
  expect(readDrafts('barco;Argo;2015/2020;muito;Consulte;;01/01/2999')).toEqual([
    {
      errors: {
        type: 'invalid',
        modelYear: 'ambiguous',
        km: 'invalid',
        askingPrice: 'required',
        acquiredAt: 'future_date',
      },
    },
  ]);
});

it.each([
  ['two_years', 1, 'Peugeot;2008;2020;45000;64900'],
  ['no_rows', 1, 'só um título'],
  ['too_many_rows', 1, 'carro;Argo;2020;1;1\n'.repeat(301)],
  ['extra_cells', 2, 'Veículo;Ano;Km;Preço\nArgo;2020;1;1;sobra'],
  ['unclosed_quote', 2, 'carro;Argo;2020;1;1\ncarro;"Gol;2020;1;1'],
  ['repeated_column', 1, 'Veículo;Ano;Preço;Preço\nArgo;2020;1;2'],
  ['month_first_date', 2, 'carro;Argo;2020;1;1;;03/04/2025\ncarro;Gol;2020;1;1;;03/25/2025'],
])('refuses text with %s at line %i', (code, lineNumber, text) => {
  expect(() => readDrafts(text)).toThrow(new PasteError(code, lineNumber));
});
