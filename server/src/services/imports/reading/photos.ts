import { resolveUrl } from '../page-urls';
import { groupBy } from '../../../core/group-by';
import { listAncestry, listSubtree, type TextBlock } from './text-blocks';

export const IMAGE_FILE_PATTERN = /\.(jpe?g|png|webp|avif)($|\?)/i;
const DECORATION_PATTERN =
  /\.(svg|gif)$|(?<![a-z])(logo\w*|icon\w*|selos?|banners?|sprites?|fabricantes|marcas|brands|whatsapp(?![ _-]|%20)|placeholder|loading|blank|sem[-_]?(foto|imagem)|no[-_]?(photo|image))(?![a-z])/i;
const MIN_PHOTO_WIDTH = 100;
/** Lazy loaders keep the real address in a data attribute, and a placeholder in `src`. */
const SOURCE_ATTRIBUTES = ['data-src', 'data-lazy-src', 'data-lazy', 'data-original', 'src'];

function listImageLinks({ element: { name, attribs }, parent }: TextBlock): (string | undefined)[] {
  if (name !== 'img') {
    return [attribs['data-bg'], /url\(\s*(['"]?)(.+?)\1\s*\)/.exec(attribs.style ?? '')?.[2]];
  }
  if (Number(attribs.width || NaN) < MIN_PHOTO_WIDTH) return [];
  const fullSizeLink = parent?.element.attribs.href ?? '';
  return [
    IMAGE_FILE_PATTERN.test(fullSizeLink) ? fullSizeLink : undefined,
    ...SOURCE_ATTRIBUTES.map((attribute) => attribs[attribute]),
    (attribs.srcset ?? attribs['data-srcset'])?.split(/,\s+/).at(-1)?.trim().split(' ')[0],
  ];
}

function findPhotoUrl(block: TextBlock, baseUrl: string): string | null {
  const urls = listImageLinks(block).map((link) => resolveUrl(link, baseUrl));
  return urls.find((url) => url && !DECORATION_PATTERN.test(new URL(url).pathname)) ?? null;
}

/** Returns the gallery of `block`: its largest set of photos that are nested in the same way. */
export function findPhotoUrls(block: TextBlock, baseUrl: string): string[] {
  const photos = listSubtree(block).flatMap((descendant) => {
    const url = findPhotoUrl(descendant, baseUrl);
    return url
      ? [{ url, tagNames: listAncestry(descendant).map(({ element }) => element.name) }]
      : [];
  });
  const galleries = [...groupBy(photos, ({ tagNames }) => tagNames.join()).values()].map(
    (gallery) => [...new Set(gallery.map(({ url }) => url))],
  );
  return galleries.toSorted((first, second) => second.length - first.length)[0] ?? [];
}
