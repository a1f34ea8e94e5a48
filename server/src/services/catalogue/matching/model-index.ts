import type { CatalogueVersion, VehicleType } from '@tabelou/contract';
import { BRAND_ALIASES } from '../brands';
import type { Catalogue } from '../build-catalogue';
import { groupBy } from '../group-by';
import { splitWords } from './parse-terms';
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

/** What sellers write in place of the model: "Titan 160", "VW 24.280", "MB 2544". */
const ALIAS_PATTERNS: Partial<Record<VehicleType, RegExp>> = {
  motorcycle: /\b(?:titan|fan|start|iron|fat b\w+|forty.eight|breakout|deluxe|fireblade|jet)\b/gi,
  truck: /\b\d{1,2}[-.]\d{3}\b|(?<=^[a-z]+ )\d{3,4}(?:-?e\d\d)?|\bhi-way\b/gi,
};

const indexesByCatalogue = new WeakMap<Catalogue, ModelIndex>();

export function toKey(name: string): string {
  return splitWords(name).join('');
}

/** Each run of the name's words that identifies it: "Range Rover", "Evoque", but not "Sport". */
function listModelKeys({ type, name, versions }: IndexedModel): Set<string> {
  const keys = new Set([toKey(name)]);
  const words = name.split(type === 'truck' ? /[ -](?=\d{4})| / : ' ').map(toKey);
  for (let start = 0; start < words.length; start++) {
    for (let end = start + 1; end <= words.length; end++) {
      const key = words.slice(start, end).join('');
      const isDistinctive = /^\d+$/.test(key)
        ? type === 'truck' && key.length >= 3
        : key.length >= (start === 0 || /\d/.test(key) ? 2 : 3);
      if (isDistinctive && !GENERIC_MODEL_WORDS.has(key)) keys.add(key);
    }
  }
  for (const { version } of versions) {
    const aliases = version.match(ALIAS_PATTERNS[type] ?? /^[a-z]{3,}(?=\.)/i) ?? [];
    for (const alias of aliases) keys.add(toKey(alias));
  }
  return keys;
}

function buildModelIndex(catalogue: Catalogue): ModelIndex {
  const brandsByKey = new Map([...BRAND_ALIASES].map(([alias, brand]) => [toKey(alias), brand]));
  const modelsByKey = new Map<string, IndexedModel[]>();
  const groups = groupBy(catalogue.versions, (item) => `${item.type}|${item.brand}|${item.model}`);
  for (const versions of groups.values()) {
    if (!versions[0]) continue;
    const { type, brand, model: name } = versions[0];
    const model = { type, brand, name, versions };
    brandsByKey.set(toKey(brand), brand);
    for (const key of listModelKeys(model)) {
      modelsByKey.set(key, [...(modelsByKey.get(key) ?? []), model]);
    }
  }
  return { brandsByKey, modelsByKey };
}

export function getModelIndex(catalogue: Catalogue): ModelIndex {
  const index = indexesByCatalogue.get(catalogue) ?? buildModelIndex(catalogue);
  indexesByCatalogue.set(catalogue, index);
  return index;
}
