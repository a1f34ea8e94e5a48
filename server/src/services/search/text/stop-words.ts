/** Words that buyers add and that no title has. Colours are not indexed, so they select nothing. */
const STOP_WORD_PATTERNS = [
  'd[aeo]|em|com|para|ate|ano|modelo|motors|veiculos?|vend[aeo]r?|compr[ao]r?',
  'new|(nov|seminov|usad|complet|barat)[ao]s?',
  'prata|cinza|azul|verde|marrom|bege|(branc|pret|vermelh|amarel)[ao]',
];
const STOP_WORD_PATTERN = new RegExp(`^(${STOP_WORD_PATTERNS.join('|')})$`);

export function isStopWord(tokens: string[]): boolean {
  return STOP_WORD_PATTERN.test(tokens.join(''));
}

/** FIPE does not name the generations that buyers know, such as "Gol G5" and "Civic G10". */
export function isGeneration(tokens: string[]): boolean {
  return /^g\d\d?$/.test(tokens.join(''));
}

/** Removes the "a" of "a venda" and "2018 a 2020"; elsewhere it is a name, as in "Classe A". */
export function removeConnectors(normalizedText: string): string {
  return normalizedText.replace(/\ba (?=venda)|(?<=\d{4} )[ae] (?=\d{4})/g, '');
}
