import { isTag, isText, type Element } from 'domhandler';

/** An element with the range of `pageText` that it renders. */
export interface TextBlock {
  element: Element;
  parent: TextBlock | null;
  children: TextBlock[];
  start: number;
  end: number;
}

/** In `pageText`, a line feed separates block elements and a tab separates inline ones. */
export interface TextTree {
  root: TextBlock;
  pageText: string;
}

const INLINE_TAG_PATTERN =
  /^(a|b|bdi|big|em|font|i|img|ins|label|mark|small|span|strong|su[bp]|t[dh]|u)$/;
const SKIPPED_TAG_PATTERN =
  /^(script|style|template|svg|select|datalist|textarea|iframe|dialog|nav|del|s|strike)$/;
const SKIPPED_CLASS_PATTERN =
  /line-through|strike|riscad|(old|previous|original|former)[-_]*(price|preco|valor)|(price|preco|valor)[-_]*(old|antigo|anterior|original|de\b)|(^|\s)(modal|material-icons|material-symbols\S*)(\s|$)/i;
const MAX_PAGE_FRAME_DEPTH = 3;

/** Leaves out controls, navigation, crossed-out text and the site's own header and footer. */
function isSkipped({ name, attribs }: Element, ancestors: TextBlock[]): boolean {
  const isPageFrame =
    (name === 'header' || name === 'footer') &&
    ancestors.length < MAX_PAGE_FRAME_DEPTH &&
    ancestors.every(({ element }) => element.name === 'body' || element.name === 'div');
  return (
    isPageFrame ||
    SKIPPED_TAG_PATTERN.test(name) ||
    SKIPPED_CLASS_PATTERN.test(attribs.class ?? '') ||
    /line-through/i.test(attribs.style ?? '')
  );
}

/** Renders the text of `body`, up to the node that starts at `maxLength`. */
export function buildTextTree(body: Element, maxLength = Infinity): TextTree {
  const parts: string[] = [];
  const ancestors: TextBlock[] = [];
  let length = 0;
  let separator = '';

  function appendText(data: string): void {
    const text = data.replace(/\s+/g, ' ').trim();
    if (/^\s/.test(data)) separator ||= ' ';
    if (!text) return;
    // Sites style the parts of one number separately: <b>59</b><sup>.900,00</sup>.
    const continuesNumber = /^[.,]\d/.test(text) && /\d$/.test(parts.at(-1) ?? '');
    const part = continuesNumber ? text : separator + text;
    parts.push(part);
    length += part.length;
    separator = /\s$/.test(data) ? ' ' : '';
  }

  function appendBoundary({ name }: Element): void {
    if (separator !== '\n') separator = INLINE_TAG_PATTERN.test(name) ? '\t' : '\n';
  }

  function buildBlock(element: Element): TextBlock {
    const parent = ancestors.at(-1) ?? null;
    const block: TextBlock = { element, parent, children: [], start: length, end: length };
    ancestors.push(block);
    appendBoundary(element);
    for (const node of element.children) {
      if (length >= maxLength) break;
      if (isText(node)) appendText(node.data);
      else if (isTag(node) && !isSkipped(node, ancestors)) block.children.push(buildBlock(node));
    }
    appendBoundary(element);
    ancestors.pop();
    block.end = length;
    return block;
  }

  return { root: buildBlock(body), pageText: parts.join('') };
}

export function getBlockText({ pageText }: TextTree, block: TextBlock): string {
  return pageText.slice(block.start, block.end).trim();
}

export function getUnlinkedText({ pageText }: TextTree, block: TextBlock): string {
  const links = listSubtree(block).filter(({ element }) => element.name === 'a');
  const starts = [block.start, ...links.map(({ end }) => end)];
  return starts
    .map((start, index) => pageText.slice(start, links[index]?.start ?? block.end))
    .join('\n');
}

/** Returns `block` and its descendants in document order. */
export function listSubtree(block: TextBlock): TextBlock[] {
  return [block, ...block.children.flatMap(listSubtree)];
}

/** Returns `block` and its ancestors, innermost first. */
export function listAncestry(block: TextBlock): TextBlock[] {
  return block.parent ? [block, ...listAncestry(block.parent)] : [block];
}

export function findInnermostBlock(block: TextBlock, start: number, end: number): TextBlock {
  const child = block.children.find((child) => child.start <= start && child.end >= end);
  return child ? findInnermostBlock(child, start, end) : block;
}
