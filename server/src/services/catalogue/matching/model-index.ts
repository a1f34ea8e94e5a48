import { setImmediate } from 'node:timers/promises';
import type { CatalogueVersion, VehicleType } from '@tabelou/contract';
import { BRAND_ALIASES } from '../brands';
import { expandTemplate } from '../expand-template';
import { groupBy } from '../../../core/group-by';
import { parseTerms } from './parse-terms';
import { GENERIC_MODEL_WORDS } from './vocabulary';

export interface IndexedModel {
  type: VehicleType;
  brand: string;
  name: string;
  versions: CatalogueVersion[];
}

/** A key is a name without case, accents, spaces or punctuation. */
export interface ModelIndex {
  brandsByKey: Map<string, string>;
  modelsByKey: Map<string, IndexedModel[]>;
}

/** What sellers write in place of the model, found in FIPE's version names. */
const ALIAS_RULES: Record<VehicleType, [pattern: RegExp, alias: string][]> = {
  car: [
    [/^(?:Classe )?([ABCEGRS])[- ]\d{3} /g, 'Classe $1'],
    [/^(\d{3})[a-z]/gi, '$1'],
  ],
  motorcycle: [
    [/^[A-Z] (\d+) ([A-Z]{2,3})\b/g, '$2 $1'],
    [/\b(?:titan|fan|start|iron|fat b\w+|forty.eight|breakout|deluxe|fireblade|jet)\b/gi, '$0'],
  ],
  truck: [
    [/\b\d{1,2}[-.]\d{3}\b|\bhi-way\b/gi, '$0'],
    [/^[a-z]+[- ](\d{4}|\d{3}-?e\d\d)/gi, '$1'],
  ],
};

/** Other requests are served between batches of this many models. */
const MODEL_BATCH_SIZE = 50;

function toKey(name: string): string {
  return parseTerms(name).words.reduce((key, word) => key + word.text, '');
}

/** Each run of the name's words that identifies it: "Range Rover", "Evoque", but not "Sport". */
function listNameKeys(name: string): string[] {
  const words = name.split(' ').map(toKey);
  return words.flatMap((_, start) =>
    words
      .slice(start)
      .map((_, index) => words.slice(start, start + index + 1).join(''))
      .filter((key) => {
        if (key === words.join('')) return true;
        const minLength = start === 0 || /\d/.test(key) ? 2 : 3;
        return key.length >= minLength && /\D/.test(key) && !GENERIC_MODEL_WORDS.has(key);
      }),
  );
}

/** Includes the first word of FIPE's names, which may be "Sprin." or the "S10" of "S10 Blazer". */
function listAliasKeys({ type, versions }: IndexedModel): string[] {
  const aliases = new Set<string>();
  for (const { version } of versions) {
    aliases.add(version.replace(/[ /].*|\.\D.*/, ''));
    for (const [pattern, alias] of ALIAS_RULES[type]) {
      for (const match of version.matchAll(pattern)) aliases.add(expandTemplate(alias, match));
    }
  }
  return [...aliases].map(toKey).filter((key) => key.length > 1 && !GENERIC_MODEL_WORDS.has(key));
}

export async function buildModelIndex(allVersions: CatalogueVersion[]): Promise<ModelIndex> {
  const brandsByKey = new Map([...BRAND_ALIASES].map(([alias, brand]) => [toKey(alias), brand]));
  for (const brand of new Set(allVersions.map((version) => version.brand))) {
    brandsByKey.set(toKey(brand), brand);
  }
  const modelsByKey = new Map<string, IndexedModel[]>();
  const groups = groupBy(allVersions, (item) => `${item.type}|${item.brand}|${item.model}`);
  for (const [index, versions] of [...groups.values()].entries()) {
    if (index % MODEL_BATCH_SIZE === 0) await setImmediate();
    if (!versions[0]) continue;
    const { type, brand, model: name } = versions[0];
    const model = { type, brand, name, versions };
    for (const key of new Set([...listNameKeys(name), ...listAliasKeys(model)])) {
      modelsByKey.set(key, [...(modelsByKey.get(key) ?? []), model]);
    }
  }
  return { brandsByKey, modelsByKey };
}
