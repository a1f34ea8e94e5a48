import type { FipeTable, FipeTableRow } from './fipe-table';
import { InvalidLineError } from './table-header';

/** Collects rows and checks what holds across them: one month and unique keys. */
export class TableBuilder {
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
