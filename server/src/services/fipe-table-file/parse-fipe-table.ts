import Papa from 'papaparse';
import { FipeTableFileError, type FipeTable, type FipeTableRow } from './fipe-table';
import { TABLE_FORMATS, type RowReader, type TableFormat } from './table-formats';
import { InvalidLineError, TableHeader } from './table-header';

const DELIMITERS = ['\t', ',', ';', '|'];
const HEADER_SEARCH_LENGTH = 8192;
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
  const text = new TextDecoder().decode(bytes).replace(/\r+\n?/g, '\n');
  const garbledOffset = text.search(GARBLED_TEXT_PATTERN);
  if (garbledOffset >= 0) {
    throw createErrorAt(
      text,
      garbledOffset,
      'the text is wrongly encoded. Open the original file as UTF-8 and save it as CSV UTF-8.',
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

/** Collects rows and checks what holds across them: one month and unique keys. */
class TableBuilder {
  table: FipeTable | null = null;
  private readonly rowsByCode = new Map<string, FipeTableRow[]>();

  addRow(row: FipeTableRow, referenceMonth: string): void {
    const { fipeCode, modelYear, fuel } = row;
    this.table ??= { referenceMonth, rows: [] };
    if (referenceMonth !== this.table.referenceMonth) {
      throw new InvalidLineError(
        `the month is ambiguous: ${referenceMonth} here and ${this.table.referenceMonth} above.`,
      );
    }
    if (modelYear !== null && modelYear > Number.parseInt(referenceMonth) + 2) {
      throw new InvalidLineError(`model year ${modelYear} cannot exist in ${referenceMonth}.`);
    }
    const codeRows = this.rowsByCode.get(fipeCode) ?? [];
    if (codeRows.some((other) => other.modelYear === modelYear && other.fuel === fuel)) {
      throw new InvalidLineError(
        `duplicate row for ${fipeCode}, ${modelYear ?? '0 km'}, ${fuel}. Keep only one.`,
      );
    }
    if (codeRows.push(row) === 1) this.rowsByCode.set(fipeCode, codeRows);
    this.table.rows.push(row);
  }
}

function isBlank(cell: string): boolean {
  return cell.trim() === '';
}

/** Without a final line break, a shortened price or name looks like a whole one. */
function checkUnterminatedRow({ format, header }: TableLayout, cells: string[]): void {
  const lastColumn = header.getBoundColumn(cells.length - 1);
  if (lastColumn !== undefined && !format.monthColumns.includes(lastColumn)) {
    throw new InvalidLineError(
      `the file ends in column "${lastColumn}" and may be cut off. If it is whole, end it with a line break.`,
    );
  }
}

/**
 * Reads a whole monthly table in fipeX's or Parallelum's format, also as a spreadsheet saves it.
 * Throws `FipeTableFileError` at the first invalid line.
 */
export function parseFipeTable(bytes: Uint8Array): FipeTable {
  const text = decodeText(bytes);
  const layout = findLayout(text);
  const { columnCount } = layout.header;
  const builder = new TableBuilder();
  let reader: RowReader | undefined;
  let rowIndex = 0;
  let rowOffset = 0;

  function readRecord({ data: cells, errors, meta }: Papa.ParseStepResult<string[]>): void {
    if (rowIndex === layout.headerRowIndex) {
      reader = layout.format.createRowReader(layout.header);
    } else if (reader && !cells.every(isBlank)) {
      if (errors.length > 0) {
        throw new InvalidLineError('a quoted field is malformed or cut off.');
      }
      if (cells.length > columnCount && !cells.slice(columnCount).every(isBlank)) {
        throw new InvalidLineError(
          `the row is ambiguous: it has ${cells.length} fields and the header has ${columnCount}. Quote fields that contain the delimiter.`,
        );
      }
      if (meta.cursor >= text.length && !text.endsWith('\n')) checkUnterminatedRow(layout, cells);
      builder.addRow(reader.readRow(cells), reader.readReferenceMonth(cells));
    }
    rowIndex += 1;
    rowOffset = meta.cursor;
  }

  try {
    Papa.parse<string[]>(text, { delimiter: layout.delimiter, newline: '\n', step: readRecord });
  } catch (error) {
    throw error instanceof InvalidLineError ? createErrorAt(text, rowOffset, error.message) : error;
  }
  if (!builder.table) throw createErrorAt(text, text.length, 'the table has no rows.');
  return builder.table;
}
