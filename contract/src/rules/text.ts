/** Lower-cases `text`, removes its accents and collapses its whitespace. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** Equal for spellings of a name that differ in case, accents, spaces or punctuation. */
export function getNameKey(name: string): string {
  return normalizeText(name).replace(/[^\p{L}\d]/gu, '');
}
