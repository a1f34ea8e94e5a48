import type { Element } from 'domhandler';
import { EMPTY_VEHICLE, fillMissingFields, type ListedVehicle } from '../listed-vehicle';
import { findCards, type Card } from './find-cards';
import { resolveSiteLink } from './links';
import type { PageContext } from './page-context';
import { findPhotoUrls, IMAGE_FILE_PATTERN } from './photos';
import { findPriceMentions, selectPrice, type PriceMention } from './prices';
import {
  buildTextTree,
  getBlockText,
  listAncestry,
  listSubtree,
  type TextBlock,
  type TextTree,
} from './text-blocks';
import { findColour, findFuel, findKm, findModelYear } from './text-fields';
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
    links.find(({ link }) => findPhotoUrls(link, page.baseUrl).length > 0) ??
    links.find(({ text }) => DETAIL_LINK_PATTERN.test(text)) ??
    links.find(({ link }) => [link.parent ?? link, ...listSubtree(link)].some(isHeading));
  return detailLink?.url ?? null;
}

function readFields(text: string, titles: string[], page: PageContext): ListedVehicle {
  const [title = ''] = titles;
  return {
    ...EMPTY_VEHICLE,
    titles,
    modelYear: findModelYear(text, title, page.maxModelYear),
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
    askingPriceCentavos: selectPrice(mentions, card.core),
    photoUrls: findPhotoUrls(card.block, page.baseUrl),
  };
}

/** A detail page spreads its fields over sections; the statement nearest to the price wins. */
function readDetailPage(
  tree: TextTree,
  core: TextBlock,
  documentTitle: string,
  page: PageContext,
): ListedVehicle {
  const titles = findTitles(tree, tree.root, core, documentTitle);
  const fields = listAncestry(core)
    .map((scope) => readFields(getBlockText(tree, scope), titles, page))
    .reduce(fillMissingFields);
  return { ...fields, photoUrls: findPhotoUrls(tree.root, page.baseUrl) };
}

function readTree(tree: TextTree, documentTitle: string, page: PageContext): ListedVehicle[] {
  const mentions = findPriceMentions(tree);
  const cards = findCards(tree, mentions, page);
  return cards
    .filter(({ block }) => !SOLD_PATTERN.test(getBlockText(tree, block)))
    .map((card) => {
      const vehicle = readCard(tree, card, mentions, page);
      if (cards.length > 1 || vehicle.url) return vehicle;
      const { askingPriceCentavos } = vehicle;
      return { ...readDetailPage(tree, card.core, documentTitle, page), askingPriceCentavos };
    });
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
