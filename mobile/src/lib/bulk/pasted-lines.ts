import Papa from 'papaparse';

export type PasteErrorCode =
  | 'no_rows'
  | 'too_many_rows'
  | 'extra_cells'
  | 'unclosed_quote'
  | 'repeated_column'
  | 'month_first_date'
  | 'two_years';

export class PasteError extends Error {
  readonly code: PasteErrorCode;
  readonly lineNumber: number;

  constructor(code: PasteErrorCode, lineNumber = 1) {
    super(`Pasted text was refused with ${code} at line ${lineNumber}.`);
    this.code = code;
    this.lineNumber = lineNumber;
  }
}

export interface PastedLine {
  lineNumber: number;
  cells: string[];
}

/** Decimal commas make the comma frequent in any Brazilian table, so it is the last choice. */
function chooseDelimiter(text: string): string {
  const lines = text.split('\n');
  const countLines = (delimiter: string): number =>
    lines.filter((line) => line.split(delimiter).length > 2).length;
  return ['\t', ';'].find((delimiter) => countLines(delimiter) > countLines(',') / 2) ?? ',';
}

/** Rejoins "89.900,00" where the comma is also the delimiter and the amount is not quoted. */
function joinCentavos(cells: string[]): string[] {
  const joinedCells: string[] = [];
  for (const cell of cells) {
    const isCentavos =
      /^\d{2}$/.test(cell) &&
      /^(R\$\s*\d[\d.]*|\d{1,3}(\.\d{3})+|\d{5,})$/.test(joinedCells.at(-1) ?? '');
    joinedCells.push(
      isCentavos || (cell === '00' && joinedCells.length > 0)
        ? `${joinedCells.pop()},${cell}`
        : cell,
    );
  }
  return joinedCells;
}

/** Splits pasted text into the trimmed cells of its non-empty lines. */
export function splitPastedLines(pastedText: string): PastedLine[] {
  const text = pastedText.replace(/\r\n?/g, '\n');
  const delimiter = chooseDelimiter(text);
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    transform: (cell) => cell.replace(/\s+/g, ' ').trim(),
  });
  if (errors[0]) throw new PasteError('unclosed_quote', (errors[0].row ?? 0) + 1);
  return data
    .map((cells, index) => ({
      lineNumber: index + 1,
      cells: delimiter === ',' ? joinCentavos(cells) : cells,
    }))
    .filter(({ cells }) => cells.some(Boolean));
}
