import { buildFipeCode } from '@tabelou/contract';
import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { FipeTableFileError } from '../fipe-table';
import { parseFipeTable, parseFipeTableInSlices } from '../parse-fipe-table';

const CAR_CODE = buildFipeCode('099001');
const TRUCK_CODE = buildFipeCode('599001');
const CAR = { type: 'car', fipeCode: CAR_CODE, brandName: 'Citroën', versionName: 'Zeta Furgão' };
const EXPECTED_TABLE = {
  referenceMonth: '2026-08',
  rows: [
    { ...CAR, modelYear: 2020, fuel: 'ethanol', valueCentavos: 4_512_300 },
    { ...CAR, modelYear: null, fuel: 'hybrid', valueCentavos: 9_870_050 },
    {
      type: 'truck',
      fipeCode: TRUCK_CODE,
      brandName: 'VW - VolksWagen',
      versionName: 'Carga 9,5 "T"',
      modelYear: 1999,
      fuel: 'diesel',
      valueCentavos: 123_456_700,
    },
  ],
};

function splitRecords(lines) {
  return lines.map((line) => line.split('|'));
}

const FIPEX_RECORDS = splitRecords([
  'tipo_veiculo|codigo_fipe|nome_modelo|nome_marca|nome_combustivel|sigla_combustivel|ano_modelo|zero_km|valor_centavos|valor_formatado|mes_referencia|ano_referencia',
  `carro|${CAR_CODE}| Zeta  Furgão|Citroën|Álcool|e|2020|false|4512300|R$ 45.123,00|8|2026`,
  `carro|${CAR_CODE}|Zeta Furgão|Citroën|Híbrido|h||true|9870050|R$ 98.700,50|8|2026`,
  `caminhão|${TRUCK_CODE}|Carga 9,5 "T"|VW - VolksWagen|Diesel|d|1999|false|123456700|R$ 1.234.567,00|8|2026`,
]);
const PARALLELUM_RECORDS = splitRecords([
  'Type|Brand Code|Brand Value|Model Code|Model Value|Year Code|Year Value|Fipe Code|Fuel Letter|Fuel Type|Price|Month',
  `CAR|1|Citroën|7|Zeta Furgão|2020-2|2020 Álcool|${CAR_CODE}|A|Álcool|R$ 45.123,00|agosto de 2026`,
  `CAR|1|Citroën|7|Zeta Furgão|32000-6|32000 Híbrido|${CAR_CODE}|H|Híbrido|R$ 98.700,50|agosto de 2026`,
  `TRUCK|2|VW - VolksWagen|8|Carga 9,5 "T"|1999-3|1999|${TRUCK_CODE}|D|Diesel|R$ 1.234.567,00|agosto de 2026`,
]);

function formatRecords(records, options = {}) {
  const { newline = '\n' } = options;
  return Papa.unparse(records, { newline, ...options }) + newline;
}

const FIPEX_TEXT = formatRecords(FIPEX_RECORDS, { delimiter: '\t' });
const PARALLELUM_TEXT = formatRecords(PARALLELUM_RECORDS);

function parseText(text) {
  return parseFipeTable(Buffer.from(text));
}

function parseOrRefuse(bytes) {
  try {
    return parseFipeTable(bytes);
  } catch (error) {
    if (error instanceof FipeTableFileError) return null;
    throw error;
  }
}

describe.each([
  ['fipeX', FIPEX_RECORDS, FIPEX_TEXT],
  ['Parallelum', PARALLELUM_RECORDS, PARALLELUM_TEXT],
])('%s format', (_name, records, text) => {
  const resavedTexts = fc
    .record({
      delimiter: fc.constantFrom('\t', ',', ';'),
      newline: fc.constantFrom('\n', '\r\n', '\r'),
      quotes: fc.boolean(),
      prefix: fc.constantFrom('', '\ufeff'),
      titleRows: fc.subarray([['Tabela FIPE, agosto; cópia'], ['', '']]),
      emptyRowIndex: fc.integer({ min: 1, max: 4 }),
      columnIndexes: fc.shuffledSubarray([...records[0].keys()], { minLength: records[0].length }),
    })
    .map(({ prefix, titleRows, emptyRowIndex, columnIndexes, ...options }) => {
      const reordered = records.map((cells) => columnIndexes.map((index) => cells[index]));
      const resaved = [...titleRows, ...reordered.toSpliced(emptyRowIndex, 0, ['', '', ''])];
      return prefix + formatRecords(resaved, options);
    });

  it('reads every row', () => {
    expect(parseText(text)).toEqual(EXPECTED_TABLE);
    expect(parseText(text.trimEnd())).toEqual(EXPECTED_TABLE);
  });

  it('reads a spreadsheet re-save identically', () => {
    fc.assert(
      fc.property(resavedTexts, (resavedText) => {
        expect(parseText(resavedText)).toEqual(EXPECTED_TABLE);
      }),
    );
  });

  it('gives only whole rows of a file that is cut at any byte of its last row', () => {
    fc.assert(
      fc.property(resavedTexts, (resavedText) => {
        const bytes = Buffer.from(resavedText);
        for (let length = bytes.length - 150; length < bytes.length; length++) {
          const table = parseOrRefuse(bytes.subarray(0, length));
          if (!table) continue;
          const rows = EXPECTED_TABLE.rows.slice(0, table.rows.length);
          expect(table).toEqual({ ...EXPECTED_TABLE, rows });
        }
      }),
      { numRuns: 25, examples: [[text]] },
    );
  });

  it.each([
    ['decomposed accents', text.normalize('NFD')],
    ['typographic dashes', text.replace('VW - ', 'VW – ')],
    ['no-break spaces', text.replaceAll('R$ ', 'R$\u00a0')],
    ['English number formats', text.replace('R$ 45.123,00', '45,123.00')],
  ])('reads %s', (_variant, variantText) => {
    expect(parseText(variantText)).toEqual(EXPECTED_TABLE);
  });

  it.each([
    ['Windows-1252', Buffer.from(text, 'latin1'), 2],
    ['UTF-16', Buffer.from(`\ufeff${text}`, 'utf16le'), 1],
    ['twice-encoded UTF-8', Buffer.from(Buffer.from(text).toString('latin1')), 2],
  ])('refuses %s', (_encoding, bytes, lineNumber) => {
    expect(() => parseFipeTable(bytes)).toThrow(`line ${lineNumber}: the text is wrongly encoded`);
  });

  it.each([
    ['a lost accent', text.replace('Citroën', 'Citro?n'), /line 2: "Citro\?n" .* lost accent/],
    ['a wrong check digit', text.replace('599001', '599002'), /line 4: .* check digit/],
    ['an unknown fuel', text.replace('Diesel', 'Carvão'), /line 4: "Carvão" .* fuel/],
    ['a zero price', text.replace('45.123,00', '0,00'), /line 2: "R\$ 0,00" .* positive/],
    ['a future year', text.replaceAll('1999', '2099'), /line 4: model year 2099/],
    ['a duplicate key', `${text}\n${text.split('\n')[1]}\n`, /line 6: duplicate row/],
    ['only a header', `${text.split('\n')[0]}\n`, /has no rows/],
  ])('refuses %s with its line', (_fault, faultyText, expectedMessage) => {
    expect(() => parseText(faultyText)).toThrow(expectedMessage);
  });
});

it.each([
  ['booleans', FIPEX_TEXT.replace('true', 'VERDADEIRO').replaceAll('false', 'FALSO')],
  ['grouped numbers', FIPEX_TEXT.replace('4512300', '4.512.300').replace('2020', '2.020')],
  ['year codes as dates', PARALLELUM_TEXT.replace('2020-2', 'fev/20')],
  ['short months', PARALLELUM_TEXT.replaceAll('agosto de 2026', 'ago/26')],
  ['months as dates', PARALLELUM_TEXT.replaceAll('agosto de 2026', '01/08/2026')],
])("reads a Brazilian spreadsheet's %s", (_variant, text) => {
  expect(parseText(text)).toEqual(EXPECTED_TABLE);
});

it.each([
  [
    'two months',
    FIPEX_TEXT.replace(/8\t2026\n$/, '9\t2026\n'),
    'line 4: the month is ambiguous: 2026-09 here and 2026-08 above',
  ],
  [
    'a date that may be month-first',
    PARALLELUM_TEXT.replaceAll('agosto de 2026', '08/01/2026'),
    'line 2: "08/01/2026" in column "Month" is not an unambiguous month',
  ],
  ['two values', FIPEX_TEXT.replace('4512300', '45123'), 'line 2: the value is ambiguous'],
  ['a rounded exponent', FIPEX_TEXT.replace('123456700', '1,23E+08'), 'line 4: "1,23E+08"'],
  ['a year on a 0 km row', FIPEX_TEXT.replace('\ttrue', '2026\ttrue'), 'line 3: ano_modelo must'],
  [
    'an unquoted delimiter',
    PARALLELUM_TEXT.replace('"R$ 98.700,50"', 'R$ 98.700,50'),
    'line 3: the row is ambiguous: it has 13 fields',
  ],
  ['a repeated column', PARALLELUM_TEXT.replace('Fuel Letter', 'price'), 'two columns "Price"'],
  ['a missing column', `\n${FIPEX_TEXT.replace('zero_km', 'x')}`, 'line 2: the header has no'],
  ['an HTML page', '<!doctype html>\n<title>Erro</title>', 'starts with "<!doctype html>'],
  ['a Git LFS pointer', 'version https://git-lfs.github.com/spec/v1\n', 'line 1: no header'],
  [
    'a first row that is cut in its month',
    PARALLELUM_TEXT.replace(/agosto de.*/s, 'ago/20'),
    'line 2: the file ends in column "Month"',
  ],
  ['an empty file', '', 'line 1: no header'],
])('refuses %s', (_fault, text, expectedMessage) => {
  expect(() => parseText(text)).toThrow(expectedMessage);
});

describe('a table of several slices', () => {
  const records = Array.from({ length: 2500 }, (_, index) =>
    FIPEX_RECORDS[1].with(1, buildFipeCode(String(100_000 + index))),
  );
  const text = formatRecords([FIPEX_RECORDS[0], ...records]);

  it('lets other tasks run and loses no row between slices', async () => {
    let hasOtherTaskRun = false;
    setImmediate(() => (hasOtherTaskRun = true));
    const { rows } = await parseFipeTableInSlices(Buffer.from(text));
    expect(hasOtherTaskRun).toBe(true);
    expect(rows.map((row) => row.fipeCode)).toEqual(records.map((cells) => cells[1]));
  });

  it('counts lines across slices and inside quoted fields', () => {
    const faultyText = text.replace(' Zeta  ', ' Zeta\n').replace(records[2100][1], '123');
    expect(() => parseText(faultyText)).toThrow('line 2103: "123"');
  });
});
