import {
  booleanParser,
  centavosParser,
  createNameParser,
  fipeCodeParser,
  formatReferenceMonth,
  fuelParser,
  modelYearParser,
  monthNumberParser,
  optionalModelYearParser,
  priceParser,
  referenceMonthParser,
  vehicleTypeParser,
  yearParser,
} from './cell-parsers';
import type { FipeTableRow } from './fipe-table';
import { InvalidLineError, type TableHeader } from './table-header';

export interface RowReader {
  readRow(cells: string[]): FipeTableRow;
  readReferenceMonth(cells: string[]): string;
}

export interface TableFormat {
  /** The column that identifies the format's header. */
  codeColumn: string;
  monthColumns: string[];
  createRowReader(header: TableHeader): RowReader;
}

const brandNameParser = createNameParser(60);
const versionNameParser = createNameParser(80);

const FIPEX_FORMAT: TableFormat = {
  codeColumn: 'codigo_fipe',
  monthColumns: ['mes_referencia', 'ano_referencia'],
  createRowReader(header) {
    const readType = header.bindColumn('tipo_veiculo', vehicleTypeParser);
    const readFipeCode = header.bindColumn('codigo_fipe', fipeCodeParser);
    const readBrandName = header.bindColumn('nome_marca', brandNameParser);
    const readVersionName = header.bindColumn('nome_modelo', versionNameParser);
    const readFuel = header.bindColumn('nome_combustivel', fuelParser);
    const readModelYear = header.bindColumn('ano_modelo', optionalModelYearParser);
    const readZeroKm = header.bindColumn('zero_km', booleanParser);
    const readCentavos = header.bindColumn('valor_centavos', centavosParser);
    const readPrice = header.hasColumn('valor_formatado')
      ? header.bindColumn('valor_formatado', priceParser)
      : readCentavos;
    const readMonthNumber = header.bindColumn('mes_referencia', monthNumberParser);
    const readYear = header.bindColumn('ano_referencia', yearParser);
    return {
      readReferenceMonth: (cells) => formatReferenceMonth(readYear(cells), readMonthNumber(cells)),
      readRow(cells) {
        const modelYear = readModelYear(cells);
        if (readZeroKm(cells) !== (modelYear === null)) {
          throw new InvalidLineError('ano_modelo must be empty exactly when zero_km is true.');
        }
        const valueCentavos = readCentavos(cells);
        if (readPrice(cells) !== valueCentavos) {
          throw new InvalidLineError(
            `the value is ambiguous: valor_centavos is ${valueCentavos}, but valor_formatado is ${readPrice(cells)} centavos.`,
          );
        }
        return {
          type: readType(cells),
          fipeCode: readFipeCode(cells),
          brandName: readBrandName(cells),
          versionName: readVersionName(cells),
          modelYear,
          fuel: readFuel(cells),
          valueCentavos,
        };
      },
    };
  },
};

const PARALLELUM_FORMAT: TableFormat = {
  codeColumn: 'Fipe Code',
  monthColumns: ['Month'],
  createRowReader(header) {
    const readType = header.bindColumn('Type', vehicleTypeParser);
    const readFipeCode = header.bindColumn('Fipe Code', fipeCodeParser);
    const readBrandName = header.bindColumn('Brand Value', brandNameParser);
    const readVersionName = header.bindColumn('Model Value', versionNameParser);
    // Not "Year Code": a spreadsheet turns its "1991-1" into a date.
    const readModelYear = header.bindColumn('Year Value', modelYearParser);
    const readFuel = header.bindColumn('Fuel Type', fuelParser);
    const readPrice = header.bindColumn('Price', priceParser);
    return {
      readReferenceMonth: header.bindColumn('Month', referenceMonthParser),
      readRow: (cells) => ({
        type: readType(cells),
        fipeCode: readFipeCode(cells),
        brandName: readBrandName(cells),
        versionName: readVersionName(cells),
        modelYear: readModelYear(cells),
        fuel: readFuel(cells),
        valueCentavos: readPrice(cells),
      }),
    };
  },
};

export const TABLE_FORMATS = [FIPEX_FORMAT, PARALLELUM_FORMAT];
