import { parseModelYear, parseVehicleType } from '@tabelou/contract';
import { COLUMN_NAMES, matchHeader, type RowCells, type SourceColumn } from './columns';
import { PasteError, splitPastedLines, type PastedLine } from './pasted-lines';

const MAX_PASTE_LENGTH = 1_000_000;
const MIN_HEADER_COLUMN_COUNT = 3;
const MONTH_FIRST_DATE_PATTERN = /^(0?\d|1[0-2])[/.-](1[3-9]|[23]\d)[/.-]\d/;

interface TableLayout {
  columns: Map<SourceColumn, number[]>;
  cellCount: number;
  dataLines: PastedLine[];
  ignoredHeaders: string[];
}

function isHeader({ cells }: PastedLine): boolean {
  return matchHeader(cells).size >= MIN_HEADER_COLUMN_COUNT;
}

function readHeaderLayout(lines: PastedLine[], header: PastedLine): TableLayout {
  const columns = matchHeader(header.cells);
  if ([...columns.values()].some((indexes) => indexes.length > 1))
    throw new PasteError('repeated_column', header.lineNumber);
  const dataLines = lines
    .slice(lines.indexOf(header) + 1)
    .filter(({ cells }) => cells.join() !== header.cells.join());
  // "Ano" and "Modelo" are the years of manufacture and model when every row says so.
  const [[yearIndex = -1] = [], [modelIndex = -1] = []] = [
    columns.get('modelYear'),
    columns.get('model'),
  ];
  if (
    columns.has('vehicle') &&
    dataLines.every(({ cells }) => parseModelYear(`${cells[yearIndex]}/${cells[modelIndex]}`).value)
  ) {
    columns.set('modelYear', [modelIndex]).delete('model');
  }
  const usedIndexes = [...columns.values()].flat();
  const ignoredHeaders = header.cells.filter((cell, index) => cell && !usedIndexes.includes(index));
  return { columns, cellCount: header.cells.length, dataLines, ignoredHeaders };
}

/** Without a header the columns are in the table's order; the type column can be left out. */
function inferLayout(lines: PastedLine[]): TableLayout {
  const firstIndex = lines.findIndex(({ cells }) => cells.filter(Boolean).length > 2);
  const dataLines = firstIndex < 0 ? [] : lines.slice(firstIndex);
  const offset = Math.min(...dataLines.map(({ cells }) => cells.findIndex(Boolean)));
  const startsWithVehicle = dataLines.some(
    ({ cells }) =>
      !parseVehicleType(cells[offset] ?? '') && parseModelYear(cells[offset + 1] ?? '').value,
  );
  const names = COLUMN_NAMES.slice(startsWithVehicle ? 1 : 0);
  // "Peugeot;2008;2020" and "Argo;2019;2020" have a year where the km belong.
  const kmIndex = offset + names.indexOf('km');
  if (
    dataLines[0] &&
    dataLines.every(({ cells }) => /^(19[5-9]|20[0-4])\d$/.test(cells[kmIndex] ?? ''))
  ) {
    throw new PasteError('two_years', dataLines[0].lineNumber);
  }
  return {
    ignoredHeaders: [],
    columns: new Map(names.map((name, index) => [name, [offset + index]])),
    cellCount: offset + names.length,
    dataLines,
  };
}

function toRowCells(
  { cells, lineNumber }: PastedLine,
  { columns, cellCount }: TableLayout,
): RowCells {
  const getCell = (column: SourceColumn): string => cells[columns.get(column)?.[0] ?? -1] ?? '';
  if (cells.slice(cellCount).some(Boolean)) throw new PasteError('extra_cells', lineNumber);
  // One such date shows that the others, like 03/04, would be read with day and month swapped.
  if (MONTH_FIRST_DATE_PATTERN.test(getCell('acquiredAt')))
    throw new PasteError('month_first_date', lineNumber);
  return {
    type: parseVehicleType(getCell('type')) ?? getCell('type'),
    vehicle: (['brand', 'vehicle', 'model', 'version'] as const)
      .map(getCell)
      .filter(Boolean)
      .join(' '),
    modelYear: getCell('modelYear'),
    km: getCell('km'),
    askingPrice: getCell('askingPrice'),
    purchaseCost: getCell('purchaseCost'),
    acquiredAt: getCell('acquiredAt'),
  };
}

/**
 * Reads rows copied from a spreadsheet, skipping a title above them and totals among them. Cells
 * stay text, so that the table shows each one's error. Throws a `PasteError`.
 */
export function parsePastedRows(
  text: string,
  maxRowCount: number,
): { rows: RowCells[]; ignoredHeaders: string[] } {
  if (text.length > MAX_PASTE_LENGTH) throw new PasteError('too_many_rows');
  const lines = splitPastedLines(text).filter(
    ({ cells }) => !/^(sub)?tota(l|is)\b/i.test(cells.find(Boolean) ?? ''),
  );
  const header = lines.find(isHeader);
  const layout = header ? readHeaderLayout(lines, header) : inferLayout(lines);
  if (layout.dataLines.length === 0) throw new PasteError('no_rows');
  if (layout.dataLines.length > maxRowCount) throw new PasteError('too_many_rows');
  return {
    rows: layout.dataLines.map((line) => toRowCells(line, layout)),
    ignoredHeaders: layout.ignoredHeaders,
  };
}
