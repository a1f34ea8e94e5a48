/** Every pattern here applies to normalized text, of FIPE's names and of queries alike. */

export type AttributeName =
  'displacement' | 'cylinders' | 'valves' | 'doors' | 'power' | 'drive' | 'transmission' | 'fuel';

/** `$1` in the value is the pattern's first group. The matched text is removed unless it is kept. */
type AttributeRule = [name: AttributeName, pattern: RegExp, value: string, isTextKept?: boolean];

export const AUTOMATED_MANUAL_PATTERN =
  /\b(?:dual(?:\.|og)\w*|i[- ]?mot(?:ion|i?\.)|easytr\w*|easy[-' ]?r\b|gsr\b(?! ?\d{3}))/g;

export const ATTRIBUTE_RULES: AttributeRule[] = [
  ['displacement', /(?<!\d[.,]?)(\d)[.,](\d)(?:l\b|(?=8v|1[26]v)|(?!\d))/g, '$1$2'],
  ['displacement', /(?<=\b(?:gol|parati) )1000i?\b/g, '10'],
  ['valves', /(?<!\d)([68]|1[026]|2[04]|3[02]|4[08]) ?(?:v|valvulas)\b(?!-)/g, '$1'],
  ['cylinders', /\bv-?(6|8|10|12)\b/g, '$1'],
  // FIPE counts a hatchback's tailgate as a door; sellers do not.
  ['doors', /(?<!\d)[23](?:p| ?pts| ?portas)\b/g, '2'],
  ['doors', /(?<!\d)[45](?:p| ?pts| ?portas)\b/g, '4'],
  ['power', /(?<!\d)(\d{2,4}) ?(?:cv|hp)\b/g, '$1'],
  ['drive', /(?<!\d)([468]|10) ?x ?([2468])(?!\d)/g, '$1x$2'],
  ['drive', /\b(?:4wd|awd)\b/g, '4x4'],
  ['drive', /\b(?:2wd|fwd|rwd)\b/g, '4x2'],
  [
    'transmission',
    /\b(?:automati[cz]\w*|autom?|aut?|at\d{0,2}(?!\. ?cd)|\dat|a\/t|cvt)\b/g,
    'automatic',
  ],
  ['transmission', AUTOMATED_MANUAL_PATTERN, 'automatic', true],
  ['transmission', /\b(?:powers(?:hift)?|dsg|dct|tipt?r?o?n?|s[- ]?tron)\b/g, 'automatic', true],
  ['transmission', /\b(?:\d?[gs][- ]?|[a-z]{0,5})tronic\b/g, 'automatic', true],
  // BMW's 320iA is the automatic 320i.
  ['transmission', /(?<=\b\d{3}[ct]?i[lt]?)a\b/g, 'automatic'],
  ['transmission', /\b(?:manual|mecanic[oa]|mec|man(?=\.)|mt[56]?(?![- ]?0\d)|m\/t)\b/g, 'manual'],
  ['fuel', /\b(?:diesel|diese?|die|dsl)\b/g, 'diesel'],
  ['fuel', /\b(?:hibrid[oa]|hybrid|hibr?|hyb|[mp]?hev)\b/g, 'hybrid'],
  ['fuel', /\b(?:eletric[oa]|electric|elet)\b/g, 'electric'],
  [
    'fuel',
    /(?:\b(?:total|tot|t|f|hi|econo)[-. ]{0,2})?flex(?:[-. ]?(?:power|fuel|one|start)|p\w*)?|\bf\. ?pow\w*|\btotal f\./g,
    'flex',
  ],
  ['fuel', /\b(?:gasolina|gasol|gas(?=\.))\b/g, 'gasoline'],
];

/** A price or a distance, whose digits would otherwise read as a model or an engine. */
export const MEASUREMENT_PATTERN = /r\$ ?[\d.,]+|(?<![\d.])\d[\d.]* ?(?:mil )?km\b/g;

/** Spellings of one term, with the form in which it is compared. */
export const SYNONYMS: [pattern: RegExp, replacement: string][] = [
  [/\bka ?\+/g, 'ka sedan'],
  [/\+/g, 'plus'],
  [/\b(?:c3 (?=aircross)|santana (?=quantum)|opala (?=caravan))/g, ''],
  [/\bc(?:ab(?:ine)?)?\.? ?dupla\b/g, 'cd'],
  [/\bc(?:ab(?:ine)?)?\.? ?simples\b/g, 'cs'],
  [/\bcab(?:ine)?\.? ?est(?:endida)?\b/g, 'ce'],
  [/\b(?:seda|sed|sd(?!\d))\b/g, 'sedan'],
  [/\b(?:hatchback|hat|hb(?![- ]?20))\b/g, 'hatch'],
  [/\b(?:cabriolet|conversivel|convers|conv)\b/g, 'cabrio'],
  [/\bcupe\b/g, 'coupe'],
  [/\b(?:p(?:ick)?[-. ]up|picape)\b/g, 'pickup'],
  [/\b(?:(?:bi|twin)[- ]?)?(?:tb|turbo|t-?g?di|tf?si|thp)\b/g, 'turbo'],
  [/\bt\.i\./g, 'turbo intercooler'],
  [/\bstd\b/g, 'standard'],
  [/(?<=\d) ?(?:cc|cilindradas)\b|\b\d cilindros\b|\bhi-pow\w*/g, ''],
  [/(?<=\d) ?(?:lugares|lug)\b/g, 'l'],
];

/** Engine, gearbox and filler terms that either side omits freely. */
const MINOR_WORDS = new Set(
  `mpi mpfi mi efi sfi ie i fire firefly evo etorq torq vhc vhce vvt vtec rocam zetec sce
  fsi msi cdi cgi dci hdi gdi crdi ecotec ecoboost total hi intercooler interc int hatch
  pickup classe abs quattro tiptronic tronic steptronic multitronic dualogic motion imotion
  powershift dsg dct eixos de com ed edition novo`.split(/\s+/),
);
const HARLEY_DAVIDSON_CODE_PATTERN = /^(?:f[lx][^aeiou][a-z]{0,4}|vrsc[a-z]*)$/;

export function isMinorWord(text: string): boolean {
  return MINOR_WORDS.has(text) || HARLEY_DAVIDSON_CODE_PATTERN.test(text);
}

/** Words of a model's name that identify no model by themselves. */
export const GENERIC_MODEL_WORDS = new Set(
  `sport plus cross pro mini full grand gran new super santa land space street speed road royal
  night black big red low gold club del rey wagon country star king limited amg cargo classe
  twin triple cup boy bob van jipe avant`.split(/\s+/),
);
