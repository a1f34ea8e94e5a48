import { MAX_PRICE_REAIS, parseTypedNumber, toCentavos } from '@tabelou/contract';
import { findInnermostBlock, listAncestry, type TextBlock, type TextTree } from './text-blocks';
import { getUniqueValue } from './text-fields';

export interface PriceMention {
  block: TextBlock;
  start: number;
  /** Null where the site writes "Consulte" instead of an amount. */
  centavos: number | null;
  isLabelledFinal: boolean;
}

/** A lower amount is a fee, an accessory or a placeholder such as R$ 1,00. */
const MIN_PRICE_REAIS = 2000;
const MAX_INSTALMENT_CENTAVOS = 1_500_000;
const LABEL_LENGTH = 60;

const AMOUNT_PATTERN =
  /R\$:?\s*(\d(?:[\d.,]*\d)?(?: \d{3}\b(?:,\d\d)?(?!\.| ?(?:km|c[cv])))?(?:\smil(?:h[ãõ]\w+)?\b)?)|(?<=^|\t)(?:(\d{1,3}(?:\.\d{3})+,\d\d)|(?:R\$\s|(?:preço|valor):?\s)?(?:consulte(?:-nos)?|sob consulta|a combinar))(?=$|\t)/gim;
const OTHER_AMOUNT_LABEL = String.raw`(?:(?:valor|preço|tabela|média|na|d[ae]) )*(?:fipe|entrada|sinal|parcelas?|prestaç(?:ão|ões)|mensais|desconto|bônus|economi(?:a|ze)|ipva|mercado)`;
const LABEL_SUFFIX = String.raw`(?:[\s:(*–-]|\b(?:de|a partir|até|apenas|mínima|sugerida|fixas|mensais|hoje)(?![a-z]))*$`;
/** The label shares a line with the amount, or has the line above to itself. */
const PRECEDING_LABEL_PATTERN = new RegExp(
  String.raw`(?:\b${OTHER_AMOUNT_LABEL}(?![^]*[\n\t])|(?:^|[\n\t])\P{L}*${OTHER_AMOUNT_LABEL}|\d ?(?:x|vezes)\s(?:fixas )?de|(?:^|[\n\t(])(?:de|era|antes|até))${LABEL_SUFFIX}`,
  'iu',
);
/** "Abaixo da FIPE" and "sem entrada" describe the asking price that follows them. */
const SALES_CLAIM_PATTERN = /(abaixo da (tabela )?fipe|sem entrada)[\s!–-]*$/i;
const FOLLOWING_LABEL_PATTERN = new RegExp(
  String.raw`^(?:\s?(?:/\s?m[eê]s|(?:por|ao) m[eê]s|mensa(?:l|is)|de (?:entrada|desconto|bônus))| abaixo| \(fipe\)|\s${OTHER_AMOUNT_LABEL}$)`,
  'i',
);

export function parsePrice(text: string): number | null {
  const { value } = parseTypedNumber(text);
  return value && value >= MIN_PRICE_REAIS && value <= MAX_PRICE_REAIS ? toCentavos(value) : null;
}

/** Returns the text on each side of a range, within the smallest element that adds words to it. */
function getSurroundingText(
  { pageText }: TextTree,
  block: TextBlock,
  start: number,
  end: number,
): [string, string] {
  for (const scope of listAncestry(block)) {
    const before = pageText.slice(Math.max(scope.start, start - LABEL_LENGTH), start);
    const after = pageText.slice(end, Math.min(scope.end, end + LABEL_LENGTH));
    if (/\p{L}/u.test(before + after)) return [before, after];
  }
  return ['', ''];
}

/** Finds the amounts that can be an asking price: no instalment, deposit, former or FIPE value. */
export function findPriceMentions(tree: TextTree): PriceMention[] {
  return [...tree.pageText.matchAll(AMOUNT_PATTERN)].flatMap((match) => {
    const digits = match[1] ?? match[2];
    const centavos = digits ? parsePrice(digits) : null;
    if (digits && centavos === null) return [];

    const [start, end] = [match.index, match.index + match[0].length];
    const block = findInnermostBlock(tree.root, start, end);
    const [before, after] = getSurroundingText(tree, block, start, end);
    // "Em até 60x" also precedes full prices, so only the amount tells the two apart.
    const isInstalment =
      /\d\d ?x:?\s*$/i.test(before) && Number(centavos) < MAX_INSTALMENT_CENTAVOS;
    const hasOtherLabel =
      (PRECEDING_LABEL_PATTERN.test(before) && !SALES_CLAIM_PATTERN.test(before)) ||
      FOLLOWING_LABEL_PATTERN.test(after);
    if (isInstalment || hasOtherLabel) return [];

    const isLabelledFinal =
      /(\bpor|[àa] vista)( apenas| só)?:?\s*$/i.test(before) ||
      /^\s[àa] vista(?!:|\sR\$)/i.test(after);
    return [{ block, start, centavos, isLabelledFinal }];
  });
}

/** Returns null when `block` has several different amounts and none is labelled as the final one. */
export function selectPrice(mentions: PriceMention[], block: TextBlock): number | null {
  const ownMentions = mentions.filter(({ start }) => start >= block.start && start < block.end);
  const finalMentions = ownMentions.filter((mention) => mention.isLabelledFinal);
  const candidates = finalMentions.length > 0 ? finalMentions : ownMentions;
  return getUniqueValue(candidates.map((mention) => mention.centavos));
}
