const PRIVATE_VALUE_PATTERNS = [
  /bearer\s+\S+/gi,
  // A private field with its value, as JSON or as an assignment.
  /\w*(token|plate|costs?|phone)"?\s*[:=]\s*("[^"]*"|[^\s,;}]+)/gi,
  // Session tokens, JWT segments and ids.
  /[\w-]{32,}(\.[\w-]+)*/g,
  // Old and Mercosul licence plates.
  /\b[a-z]{3}[- ]?\d[a-z\d]\d{2}\b/gi,
  // Amounts and phone numbers. Three digits alone stay, for HTTP statuses.
  /R\$\s*[\d.,]+|[+(]*\d([\s().,-]{0,2}\d){3,}/g,
];

/** Removes anything that could be a token, plate, cost or phone from an error message. */
export function redactText(text: string): string {
  return PRIVATE_VALUE_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, '[redacted]'),
    text,
  );
}
