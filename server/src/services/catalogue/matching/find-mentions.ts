import type { VehicleType } from '@tabelou/contract';
import { distance } from 'fastest-levenshtein';
import type { IndexedModel, ModelIndex } from './model-index';
import type { Word } from './parse-terms';

const MAX_RUN_LENGTH = 5;
const MIN_MISSPELLED_LENGTH = 5;
/** Bounds the work for a text that lists many models. */
const MAX_MENTION_START_COUNT = 3;

/** Consecutive words of a query; `end` is exclusive. */
interface WordRun {
  key: string;
  start: number;
  end: number;
}

export interface ModelMention extends WordRun {
  model: IndexedModel;
  /** Where the query names the model's brand. */
  brandRun: WordRun | undefined;
  isMisspelled: boolean;
}

/** In the order of the text, the longest first at each start. */
function listRuns(words: Word[]): WordRun[] {
  return words.flatMap((_, start) => {
    let key = '';
    return words
      .slice(start, start + MAX_RUN_LENGTH)
      .map((word, index) => ({ key: (key += word.text), start, end: start + index + 1 }))
      .reverse();
  });
}

function findMisspelledModels(index: ModelIndex, { key, start, end }: WordRun): IndexedModel[] {
  const isKnown = index.modelsByKey.has(key) || index.brandsByKey.has(key);
  if (isKnown || end - start > 1 || key.length < MIN_MISSPELLED_LENGTH || /\d/.test(key)) return [];
  const models: IndexedModel[] = [];
  index.modelsByKey.forEach((keyModels, modelKey) => {
    if (modelKey[0] === key[0] && distance(modelKey, key) === 1) models.push(...keyModels);
  });
  return models;
}

/** The "Rover" of "Land Rover" does not name a Range Rover. */
function isInsideBrand({ start, end, brandRun }: ModelMention): boolean {
  return brandRun !== undefined && start >= brandRun.start && end <= brandRun.end;
}

/** Finds the models that a query names, in its order; if it also names their brand, only those. */
export function findMentions(
  index: ModelIndex,
  words: Word[],
  type: VehicleType | undefined,
): ModelMention[] {
  const runs = listRuns(words);
  const brandRuns = runs.filter((run) => index.brandsByKey.has(run.key));

  function collectMentions(isMisspelled: boolean): ModelMention[] {
    return runs.flatMap((run) =>
      (isMisspelled ? findMisspelledModels(index, run) : (index.modelsByKey.get(run.key) ?? []))
        .filter((model) => !type || model.type === type)
        .map((model) => ({
          ...run,
          model,
          brandRun: brandRuns.find(({ key }) => index.brandsByKey.get(key) === model.brand),
          isMisspelled,
        }))
        .filter((mention) => !isInsideBrand(mention)),
    );
  }

  let mentions = collectMentions(false);
  if (!mentions.some(({ brandRun, key }) => brandRun && !/^\d{4}$/.test(key))) {
    mentions = [...mentions, ...collectMentions(true)].sort(
      (left, right) => left.start - right.start,
    );
  }
  mentions = mentions.some(({ brandRun }) => brandRun)
    ? mentions.filter(({ brandRun }) => brandRun)
    : // "Volkswagen Tayron Classic" is an unknown Volkswagen, not a Chevrolet Classic.
      mentions.filter(({ start }) => brandRuns.every(({ end }) => end > start));
  const starts = [...new Set(mentions.map(({ start }) => start))].slice(0, MAX_MENTION_START_COUNT);
  return mentions.filter(({ start }) => starts.includes(start));
}
