import type { VehicleType } from '@tabelou/contract';
import { distance } from 'fastest-levenshtein';
import { toKey, type IndexedModel, type ModelIndex } from './model-index';
import type { Word } from './parse-terms';

const MAX_RUN_LENGTH = 5;
const MIN_MISSPELLED_LENGTH = 5;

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

/** Longest first at each start. */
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
  if (end - start > 1 || key.length < MIN_MISSPELLED_LENGTH || /\d/.test(key)) return [];
  const models: IndexedModel[] = [];
  for (const [modelKey, keyModels] of index.modelsByKey) {
    if (modelKey[0] !== key[0] || modelKey.length < MIN_MISSPELLED_LENGTH - 1) continue;
    if (distance(modelKey, key) === 1) models.push(...keyModels);
  }
  return models;
}

/** Finds the models that a query names; if it also names their brand, only those. */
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
        .filter(
          ({ brandRun }) => !brandRun || run.start < brandRun.start || run.end > brandRun.end,
        ),
    );
  }

  const exactMentions = collectMentions(false);
  const mentions = exactMentions.some((mention) => mention.brandRun && /\D/.test(mention.key))
    ? exactMentions
    : [...exactMentions, ...collectMentions(true)].filter(
        ({ isMisspelled, key }) => !isMisspelled || !index.modelsByKey.has(key),
      );
  if (mentions.some((mention) => mention.brandRun)) {
    return mentions.filter((mention) => mention.brandRun);
  }
  // "Volkswagen Tayron Classic" is an unknown Volkswagen, not a Chevrolet Classic.
  return mentions.filter(({ start, model }) =>
    brandRuns.every(({ end, key }) => end > start || toKey(model.name).includes(key)),
  );
}
