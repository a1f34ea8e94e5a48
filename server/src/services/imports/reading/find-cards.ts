import { groupBy } from '../../catalogue/group-by';
import type { PageContext } from './page-context';
import { findPhotoUrls } from './photos';
import type { PriceMention } from './prices';
import {
  findInnermostBlock,
  getBlockText,
  listAncestry,
  type TextBlock,
  type TextTree,
} from './text-blocks';
import { findKm, findModelYear } from './text-fields';
import { hasTitle } from './titles';

export interface Card {
  /** The smallest element that describes a vehicle. */
  core: TextBlock;
  /** The largest element around `core` that describes no other vehicle. */
  block: TextBlock;
}

/** An element that adds more text than this to a card is a section of the page. */
const MAX_ADDED_TEXT_LENGTH = 400;

function buildCards(
  tree: TextTree,
  anchors: TextBlock[],
  isVehicle: (block: TextBlock) => boolean,
): Card[] {
  const visitedBlocks = new Set<TextBlock>();
  const candidates: TextBlock[] = [];
  for (const anchor of anchors) {
    for (const block of listAncestry(anchor)) {
      if (visitedBlocks.has(block)) break;
      visitedBlocks.add(block);
      if (!isVehicle(block)) continue;
      candidates.push(block);
      break;
    }
  }
  const containers = new Set(candidates.flatMap((block) => listAncestry(block).slice(1)));
  const cores = candidates.filter((block) => !containers.has(block));
  const coresByAncestor = groupBy(cores.flatMap(listAncestry), (block) => block);
  return cores.map((core) => {
    const maxLength = core.end - core.start + MAX_ADDED_TEXT_LENGTH;
    const block = listAncestry(core).findLast(
      (block) =>
        block !== tree.root &&
        coresByAncestor.get(block)?.length === 1 &&
        block.end - block.start <= maxLength,
    );
    return { core, block: block ?? core };
  });
}

/** Returns the elements that have a card's parent, tag and class, and hold no card. */
function listSimilarSiblings(cards: Card[]): TextBlock[] {
  const getSignature = ({ element }: TextBlock): string =>
    `${element.name}.${element.attribs.class}`;
  const signatures = new Set(cards.map(({ block }) => getSignature(block)));
  const occupiedBlocks = new Set(cards.flatMap(({ block }) => listAncestry(block)));
  return [...new Set(cards.map(({ block }) => block.parent))]
    .flatMap((parent) => parent?.children ?? [])
    .filter((block) => !occupiedBlocks.has(block) && signatures.has(getSignature(block)));
}

/** Finds each vehicle's element from its price, or from its distance on a page without prices. */
export function findCards(tree: TextTree, mentions: PriceMention[], page: PageContext): Card[] {
  const hasYear = (text: string): boolean => findModelYear(text, text, page.maxModelYear) !== null;

  function isPricedVehicle(block: TextBlock): boolean {
    const text = getBlockText(tree, block);
    return (
      hasTitle(text) &&
      (hasYear(text) || findKm(text) !== null || findPhotoUrls(block, page.baseUrl).length > 0)
    );
  }

  function isUnpricedVehicle(block: TextBlock): boolean {
    const text = getBlockText(tree, block);
    return hasTitle(text) && hasYear(text) && findKm(text) !== null;
  }

  const priceBlocks = mentions.map((mention) => mention.block);
  const pricedCards = buildCards(tree, priceBlocks, isPricedVehicle);
  if (pricedCards.length === 0) {
    const kmBlocks = [...tree.pageText.matchAll(/km|ilometragem/gi)].map(({ index }) =>
      findInnermostBlock(tree.root, index, index + 1),
    );
    return buildCards(tree, kmBlocks, isUnpricedVehicle);
  }
  const unpricedCards = listSimilarSiblings(pricedCards)
    .filter((block) => hasYear(getBlockText(tree, block)) && isPricedVehicle(block))
    .map((block) => ({ core: block, block }));
  // The sections of a detail page resemble each other too.
  if (pricedCards.length === 1) return pricedCards;
  return [...pricedCards, ...unpricedCards].sort(
    (first, second) => first.block.start - second.block.start,
  );
}
