import { groupBy } from '../../../core/group-by';
import type { PageContext } from './page-context';
import { findPhotoUrls } from './photos';
import type { PriceMention } from './prices';
import {
  findInnermostBlock,
  getBlockText,
  listAncestry,
  listSubtree,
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
const OUTLINE_ELEMENT_COUNT = 4;

/** Climbs from each anchor to its first ancestor that is a vehicle, and keeps the innermost ones. */
function findCores(anchors: TextBlock[], isVehicle: (block: TextBlock) => boolean): TextBlock[] {
  const results = new Map<TextBlock, boolean>();
  for (const anchor of anchors) {
    for (const block of listAncestry(anchor)) {
      if (!results.has(block)) results.set(block, isVehicle(block));
      if (results.get(block)) break;
    }
  }
  const candidates = [...results.keys()].filter((block) => results.get(block));
  const containers = new Set(candidates.flatMap((block) => listAncestry(block).slice(1)));
  return candidates.filter((block) => !containers.has(block));
}

function expandCores(cores: TextBlock[]): Card[] {
  const occurrencesByAncestor = groupBy(cores.flatMap(listAncestry), (block) => block);
  return cores
    .toSorted((first, second) => first.start - second.start)
    .map((core) => {
      const maxLength = core.end - core.start + MAX_ADDED_TEXT_LENGTH;
      const block = listAncestry(core).findLast(
        (ancestor) =>
          ancestor.parent !== null &&
          occurrencesByAncestor.get(ancestor)?.length === 1 &&
          ancestor.end - ancestor.start <= maxLength,
      );
      return { core, block: block ?? core };
    });
}

/** The tag and first class, which the repeated cards of a list share. */
export function getSignature({ element }: TextBlock): string {
  return `${element.name}.${element.attribs.class?.trim().split(/\s/)[0] ?? ''}`;
}

/** Returns the elements without a core whose markup starts like that of a sibling with one. */
function listSimilarSiblings(cards: Card[]): TextBlock[] {
  const getOutline = (block: TextBlock): string =>
    listSubtree(block).slice(0, OUTLINE_ELEMENT_COUNT).map(getSignature).join();
  const cardBlocks = cards.flatMap(({ core, block }) => {
    const ancestry = listAncestry(core);
    return ancestry.slice(0, ancestry.indexOf(block) + 1);
  });
  const outlines = new Set(cardBlocks.map(getOutline));
  const occupiedBlocks = new Set(cards.flatMap(({ core }) => listAncestry(core)));
  return [...new Set(cardBlocks.map(({ parent }) => parent))]
    .flatMap((parent) => parent?.children ?? [])
    .filter(
      (block) =>
        block.children.length > 0 && !occupiedBlocks.has(block) && outlines.has(getOutline(block)),
    );
}

/** Finds each vehicle's element from its price, or from its distance on a page without prices. */
export function findCards(tree: TextTree, mentions: PriceMention[], page: PageContext): Card[] {
  const hasYear = (text: string): boolean => findModelYear(text, text, page.maxModelYear) !== null;

  const priceBlocks = mentions.map((mention) => mention.block);
  const pricedCores = findCores(priceBlocks, (block) => {
    const text = getBlockText(tree, block);
    return (
      hasTitle(text) &&
      (hasYear(text) || findKm(text) !== null || findPhotoUrls(block, page.baseUrl).length > 0)
    );
  });
  if (pricedCores.length > 0) {
    const unpricedCores = listSimilarSiblings(expandCores(pricedCores)).filter((block) => {
      const text = getBlockText(tree, block);
      return hasTitle(text) && hasYear(text);
    });
    return expandCores([...pricedCores, ...unpricedCores]);
  }

  const kmBlocks = [...tree.pageText.matchAll(/km|ilometragem/gi)].map(({ index }) =>
    findInnermostBlock(tree.root, index, index + 1),
  );
  return expandCores(
    findCores(kmBlocks, (block) => {
      const text = getBlockText(tree, block);
      return hasTitle(text) && hasYear(text) && findKm(text) !== null;
    }),
  );
}
