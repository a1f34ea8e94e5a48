import { normalizeText } from '@tabelou/contract';
import { getBlockText, listSubtree, type TextBlock, type TextTree } from './text-blocks';

const MAX_TITLE_LENGTH = 140;
const MAX_TITLE_COUNT = 6;
const TITLE_BOUNDARY_PATTERN = /(?:R\$|\bkm:|\b\d[\d.]*(?: mil)?\s?km\b|[·•|])[^\t]*/i;

/** Labels, badges and buttons are made of these words; a vehicle's name has at least one other. */
const GENERIC_WORDS = new Set(
  `a o e de da do em na no ou por com sem ate para r km kms mil ano modelo marca versao cor cambio
  combustivel quilometragem rodados portas motor manual automatico automatica cvt flex gasolina
  alcool etanol diesel eletrico hibrido gnv preco valor vista apenas partir oferta ofertas promocao
  destaque destaques novo nova novidade seminovo seminovos usado usados zero unico dono blindado
  completo ipva pago garantia abaixo tabela fipe entrada parcelas financiamento simular simule ver
  veja saiba mais detalhes confira comprar tenho interesse whatsapp consulte sob consulta fotos
  veiculo veiculos carro carros moto motos estoque nosso encontrado encontrados comparar favoritar
  suv sedan hatch picape oportunidade ficha tecnica opcionais caracteristicas descricao`.split(
    /\s+/,
  ),
);

function listWords(text: string): string[] {
  return normalizeText(text).match(/[a-z0-9]+/g) ?? [];
}

/** Drops a label, decoration and a final pair of years. */
function cleanLine(line: string): string {
  return line
    .replace(/^\W*(marca|modelo|versão|veículo)\s?:/i, '')
    .replace(/\s+/g, ' ')
    .replace(/^[^\p{L}\d]+|(?:\d{4} ?\/ ?\d{4})?[^\p{L}\d.)!+]*$/gu, '')
    .replace(/[ –-]+$/, '');
}

function isTitle(line: string): boolean {
  return (
    !/^(ano|cor|câmbio|combustível|motor|placa|final)\b/i.test(line) &&
    listWords(line).some((word) => /^[a-z]\w/.test(word) && !GENERIC_WORDS.has(word))
  );
}

/** Reduces each line to its likeliest title, between prices, distances and list separators. */
function listLines(text: string): string[] {
  return text.split('\n').map((line) => {
    const parts = line
      .slice(0, 2 * MAX_TITLE_LENGTH)
      .split(TITLE_BOUNDARY_PATTERN)
      .map(cleanLine);
    return parts.find(isTitle) ?? parts[0] ?? '';
  });
}

function listTitleLines(text: string): string[] {
  return listLines(text).filter((line) => line.length <= MAX_TITLE_LENGTH && isTitle(line));
}

export function hasTitle(text: string): boolean {
  return listTitleLines(text).length > 0;
}

export function isHeading({ element: { name, attribs } }: TextBlock): boolean {
  return /^h[1-6]$/.test(name) || /title|titulo|\bn[ao]me\b/i.test(attribs.class ?? '');
}

/** Sites split a name over lines: the brand, the model, then a version with its engine size. */
function appendContinuation(title: string, followingLines: string[]): string {
  const [line = '', ...otherLines] = followingLines;
  const isModel = !title.includes(' ') && (isTitle(line) || /^\d{3}$|^[35]008$/.test(line));
  const isVersion = !/\d\.\d/.test(title) && /^(?!motor).{0,30}\b\d\.\d(?!\d).{0,60}$/i.test(line);
  if (!isModel && !isVersion) return title;
  const newWords = line
    .split(' ')
    .filter((word) => !listWords(title).includes(normalizeText(word)));
  return appendContinuation([title, ...newWords].join(' '), otherLines);
}

/**
 * Lists the texts in `block` that may name its vehicle. Headings that `documentTitle` repeats come
 * first, then those in `core`, which is the part of `block` around the price.
 */
export function findTitles(
  tree: TextTree,
  block: TextBlock,
  core: TextBlock,
  documentTitle = '',
): string[] {
  const listHeadings = (scope: TextBlock): string[] =>
    listSubtree(scope)
      .filter(isHeading)
      .flatMap((heading) => listTitleLines(getBlockText(tree, heading)).slice(0, 1));
  const documentWords = listWords(documentTitle);
  const headings = [...listHeadings(core), ...listHeadings(block)];
  const repeatedHeadings = headings.filter((heading) =>
    listWords(heading).every((word) => documentWords.includes(word)),
  );
  const text = getBlockText(tree, block);
  const lines = listLines(text);
  // Beside a heading, a line of one word can be the brand that the heading leaves out.
  const plainLines = listTitleLines(text).filter(
    (line) => headings.length === 0 || !line.includes(' '),
  );
  const imageLabels = listSubtree(core).flatMap(({ element }) =>
    listTitleLines(element.attribs.alt ?? ''),
  );
  const titles = [...repeatedHeadings, ...headings, ...plainLines, ...imageLabels];
  return [...new Set(titles)].slice(0, MAX_TITLE_COUNT).map((title) => {
    const index = lines.findIndex((line) => line.startsWith(title));
    if (index < 0) return title;
    const restOfLine = cleanLine(lines[index]?.slice(title.length) ?? '');
    const followingLines = [restOfLine, ...lines.slice(index + 1, index + 3)].filter(Boolean);
    return appendContinuation(title, followingLines);
  });
}
