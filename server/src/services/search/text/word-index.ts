import { getNameKey, type CatalogueVersion, type VehicleType } from '@tabelou/contract';
import type { AdTitleRow } from '../../../models/ad-search';
import { getBrandKey } from '../../catalogue/brands';
import { getLetterMask, listNameWords, listVersionWords } from './words';

export interface WordEntry {
  word: string;
  letterMask: number;
  /** Whether the catalogue has the word in a brand or model name. */
  isName: boolean;
  /** Positions in the catalogue; empty for a word that only sellers typed. */
  versionIds: number[];
  titleIds: number[];
}

/** Alternatives, of which a title needs one. */
export type Term = WordEntry[];

interface IndexedModel {
  type: VehicleType;
  key: string;
  entries: WordEntry[];
  /** The `ad_search.model_id` of its ads, once that title is loaded. */
  id?: number;
}

type VehicleName = Omit<AdTitleRow, 'id'>;

/** The filters' keys are indexed as words that no text produces. */
export function getBrandWord(brand: string): string {
  return `#brand:${getBrandKey(brand)}`;
}

export function getModelWord(model: string): string {
  return `#model:${getNameKey(model)}`;
}

/**
 * An inverted index of two collections: the catalogue, which decides what a word means, and the ad
 * titles, which a search then selects.
 */
export class WordIndex {
  readonly entriesByWord = new Map<string, WordEntry>();
  readonly entriesByInitial = new Map<string, WordEntry[]>();
  readonly alphabeticEntriesByLength = new Map<number, WordEntry[]>();
  readonly modelsByTitleId: IndexedModel[] = [];
  readonly maxIds = { versionIds: 0, titleIds: 0 };
  private readonly modelsByName = new Map<string, IndexedModel>();
  private readonly catalogueModelWords = new Set<string>();

  constructor(versions: CatalogueVersion[]) {
    versions.forEach((version, position) => this.addName(version, 'versionIds', position));
  }

  /** Titles are added in ascending `id` order. */
  addTitle(title: AdTitleRow): void {
    const model = this.addName(title, 'titleIds', title.id);
    if (title.version === '') model.id = title.id;
    this.modelsByTitleId[title.id] = model;
  }

  findExact(word: string): Term {
    const entry = this.entriesByWord.get(word);
    return entry ? [entry] : [];
  }

  private addName(name: VehicleName, collection: Collection, id: number): IndexedModel {
    const modelName = JSON.stringify([name.type, name.brand, name.model]);
    const model = this.modelsByName.get(modelName) ?? this.indexModel(name, collection);
    this.modelsByName.set(modelName, model);
    const versionWords = listVersionWords(model.key, name.version);
    for (const entry of [...model.entries, ...versionWords.map((word) => this.addWord(word))]) {
      if (entry[collection].at(-1) !== id) entry[collection].push(id);
    }
    this.maxIds[collection] = id;
    return model;
  }

  private indexModel({ type, brand, model }: VehicleName, collection: Collection): IndexedModel {
    const brandWord = getBrandWord(brand);
    const modelWord = getModelWord(model);
    const isCatalogued = collection === 'versionIds';
    if (isCatalogued) this.catalogueModelWords.add(brandWord + modelWord);
    // The model filter "Gol" also selects a typed "Gol G5", but "Onix" does not select "Onix Plus".
    const catalogueModelWord = model
      .split(' ')
      .map((_, end, parts) => getModelWord(parts.slice(0, end + 1).join('')))
      .findLast((word) => this.catalogueModelWords.has(brandWord + word));
    const filterWords = [brandWord, modelWord, catalogueModelWord ?? modelWord];
    const words = [...filterWords, ...listNameWords(type, brand, model)];
    const entries = words.map((word) => this.addWord(word));
    for (const entry of entries) entry.isName ||= isCatalogued;
    return { type, key: getNameKey(model), entries };
  }

  private addWord(word: string): WordEntry {
    let entry = this.entriesByWord.get(word);
    if (entry) return entry;
    entry = { word, letterMask: getLetterMask(word), isName: false, versionIds: [], titleIds: [] };
    this.entriesByWord.set(word, entry);
    appendEntry(this.entriesByInitial, word.charAt(0), entry);
    if (/^\p{L}+$/u.test(word)) appendEntry(this.alphabeticEntriesByLength, word.length, entry);
    return entry;
  }
}

export type Collection = keyof WordIndex['maxIds'];

function appendEntry<Key>(groups: Map<Key, WordEntry[]>, key: Key, entry: WordEntry): void {
  if (!groups.get(key)?.push(entry)) groups.set(key, [entry]);
}
