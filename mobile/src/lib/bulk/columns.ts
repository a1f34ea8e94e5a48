import { normalizeText } from '@tabelou/contract';

/** In the order of a pasted row that has no header. */
export const COLUMN_NAMES = [
  'type',
  'vehicle',
  'modelYear',
  'km',
  'askingPrice',
  'purchaseCost',
  'acquiredAt',
] as const;
export type ColumnName = (typeof COLUMN_NAMES)[number];
export type RowCells = Record<ColumnName, string>;

/** A spreadsheet can split the vehicle into brand, model and version. */
export type SourceColumn = ColumnName | 'brand' | 'model' | 'version';

/** A column's patterns in order of preference: "Ano modelo" wins over a plain "Ano". */
const HEADER_PATTERNS: Record<SourceColumn, RegExp[]> = {
  type: [/^(tipo( veiculo)?|(vehicle )?type)$/],
  vehicle: [/^(veiculo|vehicle)$/, /^(carro|nome|titulo|name|title)$/],
  brand: [/^(marca|fabricante|brand|make)$/],
  model: [/^((marca )?modelo( versao)?|model)$/],
  version: [/^(versao|version|trim)$/],
  modelYear: [/^(ano (fab(ricacao)? )?mod(elo)?|model year)$/, /^(ano|year)$/],
  km: [/^(kms?( rodados?| atual)?|[qk]u?ilometragem( km)?|mileage|h?odometro)$/],
  askingPrice: [
    /^((preco|valor) (venda|anunciado|anuncio)|asking price)$/,
    /^(preco|price)$/,
    /^(valor|venda)$/,
  ],
  purchaseCost: [
    /^((custo|preco|valor) (compra|custo|pago|aquisicao)|purchase cost)$/,
    /^(custo|cost|compra)$/,
    /^(custo total|total cost)$/,
  ],
  acquiredAt: [
    /^(data (entrada|compra|aquisicao)|acquisition date|acquired (on|at))$/,
    /^(data|date|entrada|aquisicao)$/,
  ],
};

function normalizeHeader(text: string): string {
  return normalizeText(text)
    .replace(/r\$|[^a-z]/g, ' ')
    .replace(/\bd[aeo]\b/g, ' ')
    .replace(/ +/g, ' ')
    .trim();
}

/** Returns the cell indexes of each recognized column. More than one index is an ambiguity. */
export function matchHeader(cells: string[]): Map<SourceColumn, number[]> {
  const headers = cells.map(normalizeHeader);
  const columns = new Map<SourceColumn, number[]>();
  for (const [column, patterns] of Object.entries(HEADER_PATTERNS)) {
    const indexes = patterns
      .map((pattern) => headers.flatMap((header, index) => (pattern.test(header) ? index : [])))
      .find((matches) => matches.length > 0);
    if (indexes) columns.set(column as SourceColumn, indexes);
  }
  return columns;
}
