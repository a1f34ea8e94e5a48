import { setImmediate } from 'node:timers/promises';
import Papa from 'papaparse';
import { FipeTableFileError, type FipeTable } from './fipe-table';
import { TableBuilder } from './table-builder';
import { TABLE_FORMATS, type RowReader, type TableFormat } from './table-formats';
import { InvalidLineError, TableHeader } from './table-header';

const DELIMITERS = ['\t', ',', ';', '|'];
const HEADER_SEARCH_LENGTH = 8192;
const SLICE_ROW_COUNT = 1000;
const MAX_FILE_BYTES = 64 * 1024 * 1024;
// A replacement or control character, or UTF-8 that was read as Windows-1252 or Mac Roman.
const GARBLED_TEXT_PATTERN =
  // eslint-disable-next-line no-control-regex
  /[\0-\b\x0e-\x1f\x7f-\x9f\ufffd√]|[ÂÃ][\xa0-\xbf\u0152-\u02dc\u2013-\u2122]/;

interface TableLayout {
  format: TableFormat;
  delimiter: string;
  header: TableHeader;
  /** The count of title rows and empty rows above the header. */
  headerRowIndex: number;
}

function createErrorAt(text: string, offset: number, reason: string): FipeTableFileError {
  return new FipeTableFileError(text.slice(0, offset).split('\n').length, reason);
}

function decodeText(bytes: Uint8Array): string {
  if (bytes.length > MAX_FILE_BYTES) {
    throw new FipeTableFileError(1, `the file is larger than ${MAX_FILE_BYTES} bytes.`);
  }
  // Papa drops a byte order mark that starts a slice, which would shift every later offset.
  const text = new TextDecoder()
    .decode(bytes)
    .replaceAll('\ufeff', '')
    .replace(/\r+\n?/g, '\n');
  const garbledOffset = text.search(GARBLED_TEXT_PATTERN);
  if (garbledOffset >= 0) {
    throw createErrorAt(
      text,
      garbledOffset,
      'the text is wrongly encoded or has a control character. Open the original file as UTF-8 and save it as CSV UTF-8.',
    );
  }
  return text;
}

function findLayout(text: string): TableLayout {
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), { delimiter });
    for (const [headerRowIndex, cells] of data.entries()) {
      const header = new TableHeader(cells);
      const format = TABLE_FORMATS.find(({ codeColumn }) => header.hasColumn(codeColumn));
      if (format) return { format, delimiter, header, headerRowIndex };
    }
  }
  const codeColumns = TABLE_FORMATS.map(({ codeColumn }) => `"${codeColumn}"`).join(' or ');
  throw new FipeTableFileError(
    1,
    `no header with a column ${codeColumns} was found; the file starts with ${JSON.stringify(text.slice(0, 40))}.`,
  );
}

function isBlank(cell: string): boolean {
  return cell.trim() === '';
}

/**
 * Without a final line break, a shortened price or name looks like a whole one. A shortened month
 * is caught by its difference from the month of an earlier row.
 */
function checkUnterminatedRow(layout: TableLayout, cells: string[], hasEarlierRow: boolean): void {
  const lastColumn = layout.header.getBoundColumn(cells.length - 1);
  if (lastColumn && !(hasEarlierRow && layout.format.monthColumns.includes(lastColumn))) {
    throw new InvalidLineError(
      `the file ends in column "${lastColumn}" and may be cut off. If it is whole, end it with a line break.`,
    );
  }
}

function checkFields(layout: TableLayout, record: Papa.ParseStepResult<string[]>): void {
  const { columnCount } = layout.header;
  const { data: cells, errors } = record;
  if (errors.length > 0) throw new InvalidLineError('a quoted field is malformed or cut off.');
  if (cells.length > columnCount && !cells.slice(columnCount).every(isBlank)) {
    throw new InvalidLineError(
      `the row is ambiguous: it has ${cells.length} fields and the header has ${columnCount}. Quote fields that contain the delimiter.`,
    );
  }
}

/** Yields after every `SLICE_ROW_COUNT` rows. */
function* parseSlices(bytes: Uint8Array): Generator<void, FipeTable> {
  const text = decodeText(bytes);
  const layout = findLayout(text);
  const builder = new TableBuilder();
  let reader: RowReader | undefined;
  let rowIndex = 0;
  let rowOffset = 0;
  let sliceOffset = 0;

  function readRecord(record: Papa.ParseStepResult<string[]>, parser: Papa.Parser): void {
    const cells = record.data;
    const nextRowOffset = sliceOffset + record.meta.cursor;
    if (rowIndex === layout.headerRowIndex) {
      reader = layout.format.createRowReader(layout.header);
    } else if (reader && (record.errors.length > 0 || !cells.every(isBlank))) {
      checkFields(layout, record);
      if (text[nextRowOffset - 1] !== '\n')
        checkUnterminatedRow(layout, cells, builder.table !== null);
      builder.addRow(reader.readRow(cells), reader.readReferenceMonth(cells));
    }
    rowIndex += 1;
    rowOffset = nextRowOffset;
    if (rowIndex % SLICE_ROW_COUNT === 0) parser.abort();
  }

  try {
    while (rowOffset < text.length) {
      yield;
      sliceOffset = rowOffset;
      // Fast mode would split the whole rest of the text for each slice.
      const options = { delimiter: layout.delimiter, newline: '\n', fastMode: false } as const;
      Papa.parse<string[]>(text.slice(sliceOffset), { ...options, step: readRecord });
    }
  } catch (error) {
    throw error instanceof InvalidLineError ? createErrorAt(text, rowOffset, error.message) : error;
  }
  if (!builder.table) throw createErrorAt(text, text.length, 'the table has no rows.');
  return builder.table;
}

/**
 * Reads a whole monthly table in fipeX's or Parallelum's format, also as a spreadsheet saves it.
 * Throws `FipeTableFileError` at the first invalid line.
 */
export function parseFipeTable(bytes: Uint8Array): FipeTable {
  const slices = parseSlices(bytes);
  for (;;) {
    const { done, value } = slices.next();
    if (done) return value;
  }
}

/** `parseFipeTable` for a running server, which answers requests between slices of the file. */
export async function parseFipeTableInSlices(bytes: Uint8Array): Promise<FipeTable> {
  const slices = parseSlices(bytes);
  for (;;) {
    const { done, value } = slices.next();
    if (done) return value;
    await setImmediate();
  }
}
