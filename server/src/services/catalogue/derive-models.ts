import { normalizeText, type VehicleType } from '@tabelou/contract';
import { expandTemplate } from './expand-template';
import { MODEL_RULES } from './model-rules';

/** First words that are no model by themselves, as in Grand Siena and Fat Boy. */
const PREFIX_PATTERN =
  /^(big|black|club|crown|del|electra|fat|goan|gold|grand?|land|low|new|night|pan|pt|red|road|royal|santa|space|speed|street|super|ultra)$/i;
/** Names by which riders know a motorcycle better than by its factory code. */
const MOTORCYCLE_NICKNAME_PATTERN =
  /\s(africa twin|bros|crosser|crypton|drag star|factor|falcon|fazer|hayabusa|hornet|lander|midnight star|sahara|shadow|strada|tornado|tracer|transalp|twister|v-strom|varadero|virago|yes)\b/i;
/** A nominal engine size. An exact one, such as 745cc, is no part of a model's name. */
const ENGINE_SIZE_PATTERN = /\s(?:(\d{1,3}0|\d{1,2}[27]5) ?cc|(\d{2,4}[A-Z]{0,2})i?(?![\w.]| cc))/;
const ACRONYM_PATTERN =
  /^(?:.{1,2}|[^AEIOUYÁÉÚ]+|[^AEIOU]{2}.|[AEIOUY][^AEIOU]{2}|EQ.|SE[CL]|III|[NTX]MAX|ADXTG)$/;

function deriveGeneralModel(type: VehicleType, versionName: string): string {
  const [firstWord = versionName, secondWord = ''] =
    versionName.match(/(?:[^\s/().]|(?<=\d)\.(?=\d))+/g) ?? [];
  const hasPrefix = PREFIX_PATTERN.test(firstWord) && /^\p{L}/u.test(secondWord);
  const family = hasPrefix ? `${firstWord} ${secondWord}` : firstWord.replace(/(?<=.)-$/, '');
  if (type !== 'motorcycle') {
    // FIPE writes XC60 as "XC 60".
    const isSplitName = type === 'car' && /^[A-Z]{1,2} \d+$/.test(`${firstWord} ${secondWord}`);
    return isSplitName ? firstWord + secondWord : family;
  }
  const rest = versionName.slice(family.length);
  const sizeMatch = hasPrefix || /\d/.test(family) ? null : ENGINE_SIZE_PATTERN.exec(rest);
  const nickname = MOTORCYCLE_NICKNAME_PATTERN.exec(rest)?.[1];
  return [family, sizeMatch?.[1] ?? sizeMatch?.[2], nickname].filter(Boolean).join(' ');
}

function deriveModel(type: VehicleType, brand: string, versionName: string): string {
  for (const [pattern, template] of MODEL_RULES[type][brand] ?? []) {
    const match = pattern.exec(versionName);
    if (match) return expandTemplate(template, match);
  }
  return deriveGeneralModel(type, versionName);
}

/** Turns ONIX into Onix, and keeps HR-V, XRE and EcoSport. */
function capitalizeWords(model: string): string {
  return model.replace(/(?<![\p{L}\d])\p{Lu}+(?![\p{L}\d])/gu, (word) =>
    ACRONYM_PATTERN.test(word) ? word : word.charAt(0) + word.slice(1).toLowerCase(),
  );
}

/** Maps each version name of one brand to its model, with one spelling per model. */
export function deriveModels(
  type: VehicleType,
  brand: string,
  versionNames: string[],
): Map<string, string> {
  const spellingsByKey = new Map<string, string>();
  const modelsByVersionName = new Map<string, string>();
  // Sorted, so that the chosen spelling does not depend on the order of the rows.
  for (const versionName of versionNames.toSorted()) {
    const derivedModel = capitalizeWords(deriveModel(type, brand, versionName));
    const key = normalizeText(derivedModel).replace(/[ -]/g, '');
    const model = spellingsByKey.get(key) ?? derivedModel;
    spellingsByKey.set(key, model);
    modelsByVersionName.set(versionName, model);
  }
  return modelsByVersionName;
}
