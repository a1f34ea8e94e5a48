import { normalizeText } from '@tabelou/contract';
import type { CellParser } from './cell-parsers';

const MAX_CELL_LENGTH = 200;
const MAX_QUOTED_LENGTH = 60;
const MAX_CACHED_CELL_COUNT = 512;

/** Why a line is refused; `parseFipeTable` adds the line number. */
export class InvalidLineError extends Error {}

function normalizeColumnName(name: string): string {
  return normalizeText(name).replace(/[ _-]/g, '');
}

/** Finds columns by name, whatever their order, case and spacing. */
export class TableHeader {
  private readonly columnNames: string[];
  private readonly boundColumnsByIndex = new Map<number, string>();

  constructor(cells: string[]) {
    this.columnNames = cells.map(normalizeColumnName);
  }

  /** The count of columns up to the last one that has a name. */
  get columnCount(): number {
    return this.columnNames.findLastIndex(Boolean) + 1;
  }

  hasColumn(name: string): boolean {
    return this.columnNames.includes(normalizeColumnName(name));
  }

  /** Returns undefined for a column that is not read. */
  getBoundColumn(index: number): string | undefined {
    return this.boundColumnsByIndex.get(index);
  }

  /** Returns a function that reads column `name` from a line's cells. */
  bindColumn<Value>(name: string, parser: CellParser<Value>): (cells: string[]) => Value {
    const index = this.columnNames.indexOf(normalizeColumnName(name));
    if (index < 0) throw new InvalidLineError(`the header has no column "${name}".`);
    if (this.columnNames.includes(normalizeColumnName(name), index + 1)) {
      throw new InvalidLineError(`the header is ambiguous: it has two columns "${name}".`);
    }
    this.boundColumnsByIndex.set(index, name);

    // Most cells repeat a recent one, so the cache saves both their parsing and their memory.
    const valuesByText = new Map<string, Value>();
    return (cells) => {
      const text = cells[index];
      if (text === undefined) {
        throw new InvalidLineError(`the row ends before column "${name}"; it may be cut off.`);
      }
      let value = valuesByText.get(text);
      if (value !== undefined) return value;
      if (text.length <= MAX_CELL_LENGTH) value = parser.parse(text.trim());
      if (value === undefined) {
        const quotedText = JSON.stringify(text.slice(0, MAX_QUOTED_LENGTH));
        throw new InvalidLineError(`${quotedText} in column "${name}" is not ${parser.expected}.`);
      }
      if (valuesByText.size === MAX_CACHED_CELL_COUNT) valuesByText.clear();
      valuesByText.set(text, value);
      return value;
    };
  }
}
