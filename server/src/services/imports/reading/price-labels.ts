const MAX_INSTALMENT_CENTAVOS = 1_500_000;

const OTHER_AMOUNT_NAME = String.raw`(?:fipe|entrada|sinal|parcelas?|prestaç(?:ão|ões)|mensa(?:l|is|lidade)|mês|aluguel|assinatura|desconto|bônus|economi(?:a|ze)|ipva|mercado)`;
const OTHER_AMOUNT_LABEL = String.raw`(?:(?:valor|preço|tabela|média|na|d[ae]) )*${OTHER_AMOUNT_NAME}`;
const LABEL_END = String.raw`(?:[\s:()*–-]|\b(?:de|a partir|até|apenas|mínima|sugerida|fixas|mensais|\p{L}+/\d{2,4})(?![a-z]))*$`;

/** Each matches the end of the text before an amount that is not the asking price. */
const PRECEDING_LABEL_PATTERNS = [
  // An element of its own: "Valor FIPE", "Entrada a partir de", "De:".
  String.raw`(?:^|[\n\t])\P{L}*(?:${OTHER_AMOUNT_LABEL}|de|era|antes|até|acima de)${LABEL_END}`,
  // The amount's own sentence: "Na tabela FIPE vale", "Leve com entrada de".
  String.raw`\b${OTHER_AMOUNT_NAME}\b(?:(?!R\$|por |preço|valor|vista)[^\n\t!,;·•|]){0,25}(?:(?:de|:)\t)?$`,
  String.raw`\d ?(?:x|vezes)\s(?:fixas |sem juros )?de${LABEL_END}`,
].map((source) => new RegExp(source, 'iu'));
/** These name another amount but describe the asking price that follows them. */
const SALES_CLAIM_PATTERN =
  /(abaixo da (tabela )?fipe|(sem|como) entrada|ipva.{0,6}(pago|grátis)|(com desconto|d[eo] mês):?)[\s!.–-]*$/i;
const FOLLOWING_LABEL_PATTERN = new RegExp(
  String.raw`^(?:\s?(?:/\s?m[eê]s|(?:por|ao) m[eê]s|mensa(?:l|is)|de (?:entrada|desconto|bônus)|\+\s?(?:\d+ ?(?:x|vezes)|(?:\d+ )?parcelas))| abaixo| \(fipe\)|\s${OTHER_AMOUNT_LABEL}$)`,
  'i',
);

/** Whether the text around an amount makes it an instalment, deposit, former price or FIPE value. */
export function isOtherAmount(before: string, centavos: number, after: string): boolean {
  // "Em até 60x" also precedes full prices, so only the amount tells the two apart.
  if (/\d\d ?x:?\s*$/i.test(before) && centavos < MAX_INSTALMENT_CENTAVOS) return true;
  const hasPrecedingLabel = PRECEDING_LABEL_PATTERNS.some((pattern) => pattern.test(before));
  return (
    (hasPrecedingLabel && !SALES_CLAIM_PATTERN.test(before)) || FOLLOWING_LABEL_PATTERN.test(after)
  );
}

export function isFinalPrice(before: string, after: string): boolean {
  return (
    /((^|[\n\t]|\d )por|[àa] vista)( apenas| só)?:?\s*$/i.test(before) ||
    /^\s[àa] vista(?!:|\sR\$)/i.test(after)
  );
}
