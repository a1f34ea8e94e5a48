import { MAX_PRICE_REAIS, parseTypedNumber, toCentavos } from '@tabelou/contract';
import { isFinalPrice, isOtherAmount } from './price-labels';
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
const LABEL_LENGTH = 60;

const CURRENCY_AMOUNT = String.raw`R\$:?\s*(\d(?:[\d.,]*\d)?(?:(?<=\$\s?\d{1,3}) \d{3}\b(?:,\d\d)?)?(?:\smil(?:h[ãõ]\w+)?\b)?)`;
const BARE_AMOUNT = String.raw`(\d{1,3}(?:\.\d{3})+,\d\d)`;
const PLACEHOLDER = String.raw`(?:R\$\s|(?:preço|valor):?\s)?(?:consulte(?:-nos)?|sob consulta|a combinar)`;
/** Without the currency symbol, an amount or placeholder must be all the text of its element. */
const AMOUNT_PATTERN = new RegExp(
  String.raw`${CURRENCY_AMOUNT}|(?<=^|\t)(?:${BARE_AMOUNT}|${PLACEHOLDER})(?=$|\t)`,
  'gim',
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

/** Finds the amounts that can be an asking price. */
export function findPriceMentions(tree: TextTree): PriceMention[] {
  return [...tree.pageText.matchAll(AMOUNT_PATTERN)].flatMap((match) => {
    const digits = match[1] ?? match[2];
    const centavos = digits ? parsePrice(digits) : null;
    if (digits && centavos === null) return [];

    const [start, end] = [match.index, match.index + match[0].length];
    const block = findInnermostBlock(tree.root, start, end);
    const [before, after] = getSurroundingText(tree, block, start, end);
    if (centavos !== null && isOtherAmount(before, centavos, after)) return [];
    return [{ block, start, centavos, isLabelledFinal: isFinalPrice(before, after) }];
  });
}

/** Returns null when `block` has several different amounts and none is labelled as the final one. */
export function selectPrice(mentions: PriceMention[], block: TextBlock): number | null {
  const ownMentions = mentions.filter(({ start }) => start >= block.start && start < block.end);
  const finalMentions = ownMentions.filter((mention) => mention.isLabelledFinal);
  const candidates = finalMentions.length > 0 ? finalMentions : ownMentions;
  return getUniqueValue(candidates.map((mention) => mention.centavos));
}
