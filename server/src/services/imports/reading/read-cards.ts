import type { Element } from 'domhandler';
import { EMPTY_VEHICLE, fillMissingFields, type ListedVehicle } from '../listed-vehicle';
import { findCards, getSignature, type Card } from './find-cards';
import { resolveSiteLink } from './links';
import type { PageContext } from './page-context';
import { findPhotoUrls, IMAGE_FILE_PATTERN } from './photos';
import { findPriceMentions, selectPrice, type PriceMention } from './prices';
import {
  buildTextTree,
  findInnermostBlock,
  getBlockText,
  getUnlinkedText,
  listAncestry,
  listSubtree,
  type TextBlock,
  type TextTree,
} from './text-blocks';
import { findColour, findFuel, findKm, findModelYear, getUniqueValue } from './text-fields';
import { findTitles, isHeading } from './titles';

const SOLD_PATTERN = /(^|\t)\W*vendid[ao]\W*($|\t)/im;
const DETAIL_LINK_PATTERN =
  /detalhe|(ver|veja|saiba) (mais|oferta|anúncio|veículo|carro|moto)\W*$/i;
const RELATED_SECTION_PATTERN =
  /^.{0,30}(semelhantes|similares|relacionad[ao]s|recomendad[ao]s|sugestões|(veja|confira|você) também|outr[ao]s (veículos|carros|motos|ofertas|opções)).{0,30}$/im;

function findDetailUrl(
  tree: TextTree,
  { block }: Card,
  title: string,
  page: PageContext,
): string | null {
  const links = [...listSubtree(block), ...listAncestry(block)].flatMap((link) => {
    const { href, onclick = '', 'data-href': dataHref } = link.element.attribs;
    const scriptHref = /location(?:\.href)?\s*=\s*['"](.+?)['"]/.exec(onclick)?.[1];
    const url = resolveSiteLink(href ?? dataHref ?? scriptHref, page);
    return url && !IMAGE_FILE_PATTERN.test(url)
      ? [{ url, link, text: getBlockText(tree, link) }]
      : [];
  });
  const detailLink =
    links.find(({ text }) => text.replace(/\s/g, ' ').includes(title)) ??
    links.find(({ text }) => text.includes(' ') && title.includes(text)) ??
    links.find(({ link }) => findPhotoUrls(link, page.baseUrl).length > 0) ??
    links.find(({ text }) => DETAIL_LINK_PATTERN.test(text)) ??
    links.find(({ link }) => [link.parent ?? link, ...listSubtree(link)].some(isHeading));
  return detailLink?.url ?? null;
}

function readFields(
  text: string,
  titles: string[],
  page: PageContext,
  nearbyText = text,
): ListedVehicle {
  const [title = ''] = titles;
  return {
    ...EMPTY_VEHICLE,
    titles,
    modelYear: findModelYear(text, title, page.maxModelYear, nearbyText),
    km: findKm(text),
    fuel: findFuel(text, title),
    colour: findColour(text),
  };
}

function readCard(
  tree: TextTree,
  card: Card,
  mentions: PriceMention[],
  page: PageContext,
): ListedVehicle {
  const titles = findTitles(tree, card.block, card.core);
  return {
    ...readFields(getBlockText(tree, card.block), titles, page),
    url: findDetailUrl(tree, card, titles[0] ?? '', page),
    askingPriceCentavos: selectPrice(mentions, card.block),
    photoUrls: findPhotoUrls(card.block, page.baseUrl),
  };
}

/**
 * A detail page spreads its fields over sections; the statement nearest to the price wins. Links
 * are left out, because menus have entries such as "0km" and "Diesel".
 */
function readDetailPage(
  tree: TextTree,
  core: TextBlock,
  documentTitle: string,
  page: PageContext,
): ListedVehicle {
  const titles = findTitles(tree, tree.root, core, documentTitle);
  const fields = listAncestry(core)
    .map((scope) =>
      readFields(getUnlinkedText(tree, scope), titles, page, getBlockText(tree, core)),
    )
    .reduce(fillMissingFields);
  return { ...fields, photoUrls: findPhotoUrls(tree.root, page.baseUrl) };
}

function readTree(tree: TextTree, documentTitle: string, page: PageContext): ListedVehicle[] {
  const mentions = findPriceMentions(tree);
  const cards = findCards(tree, mentions, page);
  const vehicles = cards
    .filter(({ block }) => !SOLD_PATTERN.test(getBlockText(tree, block)))
    .map((card) => readCard(tree, card, mentions, page));

  // A detail page can state its vehicle in several unlike blocks, none of which links elsewhere.
  const isDetailPage =
    vehicles.length === cards.length &&
    vehicles.every(({ url }) => url === null) &&
    new Set(cards.map(({ core }) => getSignature(core))).size === cards.length &&
    new Set(vehicles.flatMap(({ modelYear }) => modelYear ?? [])).size <= 1;
  if (cards.length === 0 || !isDetailPage) return vehicles;

  const start = Math.min(...cards.map(({ core }) => core.start));
  const end = Math.max(...cards.map(({ core }) => core.end));
  const vehicle = readDetailPage(
    tree,
    findInnermostBlock(tree.root, start, end),
    documentTitle,
    page,
  );
  const prices = vehicles.map(({ askingPriceCentavos }) => askingPriceCentavos);
  return [{ ...vehicle, askingPriceCentavos: getUniqueValue(prices) }];
}

/** Reads the vehicles that a page shows. On a detail page, the suggestions below it are left out. */
export function readCards(
  body: Element,
  documentTitle: string,
  page: PageContext,
): ListedVehicle[] {
  const tree = buildTextTree(body);
  const relatedSectionStart = tree.pageText.search(RELATED_SECTION_PATTERN);
  if (relatedSectionStart > 0) {
    const vehicles = readTree(buildTextTree(body, relatedSectionStart - 1), documentTitle, page);
    if (vehicles.length === 1 && !vehicles[0]?.url) return vehicles;
  }
  return readTree(tree, documentTitle, page);
}
