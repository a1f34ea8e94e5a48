import { toReais, type Fuel, type VehicleType } from '@tabelou/contract';
import { FUEL_CODES, toProviderYear } from '@tabelou/server/adapters/fipe/parallelum-format';
import type { FipeTable, FipeTableRow } from '@tabelou/server/services/fipe-table-file/fipe-table';
import { ZERO_KM_YEAR } from '@tabelou/server/services/fipe/value-key';
import Papa from 'papaparse';

const FUEL_LABELS: Record<Fuel, { name: string; fipexLetter: string }> = {
  gasoline: { name: 'Gasolina', fipexLetter: 'g' },
  ethanol: { name: 'Álcool', fipexLetter: 'e' },
  diesel: { name: 'Diesel', fipexLetter: 'd' },
  electric: { name: 'Elétrico', fipexLetter: 'l' },
  flex: { name: 'Flex', fipexLetter: 'f' },
  hybrid: { name: 'Híbrido', fipexLetter: 'h' },
  natural_gas: { name: 'Gás Natural', fipexLetter: 'n' },
};

const TYPE_LABELS: Record<VehicleType, { fipexName: string; apiCode: number }> = {
  car: { fipexName: 'carro', apiCode: 1 },
  motorcycle: { fipexName: 'moto', apiCode: 2 },
  truck: { fipexName: 'caminhão', apiCode: 3 },
};

const amountFormat = new Intl.NumberFormat('pt-BR', { minimumFractionDigits: 2 });
const monthFormat = new Intl.DateTimeFormat('pt-BR', {
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});

function formatPrice(row: FipeTableRow): string {
  return `R$ ${amountFormat.format(toReais(row.valueCentavos))}`;
}

function getApiYear(row: FipeTableRow): number {
  return toProviderYear(row.modelYear ?? ZERO_KM_YEAR);
}

/** Writes a table as fipeX publishes it. */
export function formatFipexTable({ referenceMonth, rows }: FipeTable): string {
  const records = rows.map((row) => ({
    tipo_veiculo: TYPE_LABELS[row.type].fipexName,
    codigo_fipe: row.fipeCode,
    nome_modelo: row.versionName,
    nome_marca: row.brandName,
    nome_combustivel: FUEL_LABELS[row.fuel].name,
    sigla_combustivel: FUEL_LABELS[row.fuel].fipexLetter,
    ano_modelo: row.modelYear,
    zero_km: row.modelYear === null,
    valor_centavos: row.valueCentavos,
    valor_formatado: formatPrice(row),
    mes_referencia: Number(referenceMonth.slice(5)),
    ano_referencia: referenceMonth.slice(0, 4),
  }));
  return `${Papa.unparse(records, { delimiter: '\t', newline: '\n' })}\n`;
}

/** Builds an item of Parallelum's list of years. */
export function buildYearBody(row: FipeTableRow): { code: string; name: string } {
  const year = getApiYear(row);
  return {
    code: `${year}-${FUEL_CODES[row.fuel]}`,
    name: row.type === 'truck' ? String(year) : `${year} ${FUEL_LABELS[row.fuel].name}`,
  };
}

/** Builds Parallelum's answer for one code, year and fuel. */
export function buildPriceBody(row: FipeTableRow, referenceMonth: string): object {
  const fuelName = FUEL_LABELS[row.fuel].name;
  return {
    vehicleType: TYPE_LABELS[row.type].apiCode,
    price: formatPrice(row),
    brand: row.brandName,
    model: row.versionName,
    modelYear: getApiYear(row),
    fuel: fuelName,
    codeFipe: row.fipeCode,
    referenceMonth: monthFormat.format(new Date(referenceMonth)),
    fuelAcronym: fuelName.charAt(0),
  };
}
