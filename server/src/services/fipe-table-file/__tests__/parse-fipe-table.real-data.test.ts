import { readFileSync } from 'node:fs';
import { getRealDataPath } from '@tabelou/dev/testing/real-data';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { parseFipeTable } from '../parse-fipe-table';

describe.each([
  ['parallelum-2026-08.csv', '2026-08', 50_838, 'Price'],
  ['fipex-2026-09.tsv', '2026-09', 51_012, 'valor_formatado'],
  ['fipex-2026-10.tsv', '2026-10', 51_247, 'valor_formatado'],
])('%s', (fileName, referenceMonth, rowCount, priceColumn) => {
  const bytes = readFileSync(getRealDataPath(`fipe/${fileName}`));
  const records = Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true }).data;
  const table = parseFipeTable(bytes);

  it('gives every row the digits of its price', () => {
    expect(table.referenceMonth).toBe(referenceMonth);
    expect(table.rows).toHaveLength(rowCount);
    expect(table.rows.map((row) => row.valueCentavos)).toEqual(
      records.map((record) => Number(record[priceColumn].replace(/\D/g, ''))),
    );
  });

  it('is read identically after a spreadsheet re-save', () => {
    const text = `\ufeffTabela FIPE;;\r\n;;\r\n${Papa.unparse(records, { delimiter: ';' })}\r\n;;\r\n`;
    expect(parseFipeTable(Buffer.from(text))).toEqual(table);
  });

  it('is refused in another encoding', () => {
    const latin1Bytes = Buffer.from(bytes.toString(), 'latin1');
    expect(() => parseFipeTable(latin1Bytes)).toThrow('wrongly encoded');
  });
});
