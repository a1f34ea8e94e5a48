import type { Fuel, VehicleType } from '@tabelou/contract';
import { CommandError } from '../../core/errors';

export interface FipeTableRow {
  type: VehicleType;
  fipeCode: string;
  /** As FIPE spells it, such as `VW - VolksWagen`. */
  brandName: string;
  versionName: string;
  /** Null for the 0 km row. */
  modelYear: number | null;
  fuel: Fuel;
  valueCentavos: number;
}

export interface FipeTable {
  /** `YYYY-MM` */
  referenceMonth: string;
  rows: FipeTableRow[];
}

/** A table file that cannot be imported. `lineNumber` counts from 1. */
export class FipeTableFileError extends CommandError {
  constructor(
    readonly lineNumber: number,
    reason: string,
  ) {
    super(`Invalid FIPE table file, line ${lineNumber}: ${reason}`);
  }
}
