import { isValidFipeCode } from '@tabelou/contract';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildSampleTables, OUTDATED_ROW, SAMPLE_VERSIONS } from '../catalogue';

it('gives every version a valid code of its own', () => {
  const validCodes = SAMPLE_VERSIONS.map((version) => version.fipeCode).filter(isValidFipeCode);
  expect(new Set(validCodes).size).toBe(SAMPLE_VERSIONS.length);
});

it('continues the same history in the following month', () => {
  const listValues = ({ referenceMonth, rows }) => [
    referenceMonth,
    rows
      .filter((row) => row.versionName !== OUTDATED_ROW.versionName)
      .map((row) => row.valueCentavos),
  ];
  const property = fc.property(fc.nat(120), (monthIndex) => {
    const monthStart = Date.UTC(2026, monthIndex, 1, 3);
    const earlierTables = buildSampleTables(new Date(monthStart - 1));
    const laterTables = buildSampleTables(new Date(monthStart));
    expect(laterTables.at(-1).referenceMonth).toBe(new Date(monthStart).toISOString().slice(0, 7));
    expect(laterTables.slice(0, 11).map(listValues)).toEqual(
      earlierTables.slice(1).map(listValues),
    );
  });
  fc.assert(property, { numRuns: 3, examples: [[12]] });
});
