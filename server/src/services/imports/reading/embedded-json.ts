import { parse, type AnyNode } from 'acorn';
import { recursive } from 'acorn-walk';
import type { CheerioAPI } from 'cheerio';

/** Returns undefined for malformed JSON. Sites often leave raw line breaks inside its strings. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.replace(/\s/g, ' '));
  } catch {
    return undefined;
  }
}

/** Also reads React's streamed payload, which has one `id:value` on each line. */
function parseJsonLines(text: string): unknown[] {
  return text.split('\n').map((line) => parseJson(line.replace(/^\w+:/, '')));
}

/** Collects the object and array literals of a script without running it. */
function listScriptLiterals(source: string): unknown[] {
  const literals: unknown[] = [];

  function convertNode(node: AnyNode): unknown {
    switch (node.type) {
      case 'Literal':
        return String(node.value).includes('{"') ? parseJsonLines(String(node.value)) : node.value;
      case 'TemplateLiteral':
        return node.expressions.length === 0 ? node.quasis[0]?.value.cooked : undefined;
      case 'ArrayExpression':
        return node.elements.map((element) => element && convertNode(element));
      case 'ObjectExpression':
        return Object.fromEntries(
          node.properties
            .filter((property) => property.type === 'Property')
            .map(({ key, value }) => [
              key.type === 'Identifier' ? key.name : convertNode(key),
              convertNode(value),
            ]),
        );
      default:
        collectLiterals(node);
        return undefined;
    }
  }

  function collectLiterals(root: AnyNode): void {
    const collectNode = (node: AnyNode): void => void literals.push(convertNode(node));
    recursive(root, undefined, {
      Literal: collectNode,
      ArrayExpression: collectNode,
      ObjectExpression: collectNode,
    });
  }

  try {
    collectLiterals(parse(source, { ecmaVersion: 'latest', allowImportExportEverywhere: true }));
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
  }
  return literals;
}

function listScripts($: CheerioAPI, selector: string): string[] {
  return $(selector)
    .toArray()
    .map((script) => $(script).text());
}

export function listJsonLdValues($: CheerioAPI): unknown[] {
  return listScripts($, 'script[type*="ld+json"]').map(parseJson);
}

/** Returns the data that a client-rendered page carries in its scripts and attributes. */
export function listEmbeddedValues($: CheerioAPI): unknown[] {
  const scriptValues = listScripts($, 'script:not([type*="ld+json"])').map(
    (source) => parseJson(source) ?? listScriptLiterals(source),
  );
  const attributeValues = $('*')
    .toArray()
    .flatMap((element) => Object.values($(element).attr() ?? {}))
    .filter((value) => /^\[?\{"/.test(value));
  return [...scriptValues, ...attributeValues.map(parseJson)];
}
