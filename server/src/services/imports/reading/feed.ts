import { isTag, type Element } from 'domhandler';
import type { CheerioAPI } from 'cheerio';
import { groupBy } from '../../../core/group-by';

/** Converts an XML element to its text, or to an object with an array for each child tag name. */
export function convertXmlElement($: CheerioAPI, element: Element): unknown {
  const children = element.children.filter(isTag);
  if (children.length === 0) return $(element).text() || element.attribs;
  const properties = [...groupBy(children, (child) => child.name)].map(([name, elements]) => [
    name,
    elements.map((child) => convertXmlElement($, child)),
  ]);
  return { ...element.attribs, ...Object.fromEntries(properties) };
}
