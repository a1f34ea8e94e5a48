import { normalizeText } from './text';

const PLACEHOLDER_PATTERN =
  /^(r\$ ?)?([-–—]*|consulte(-nos)?|consultar|(preco )?sob consulta|a (combinar|consultar)|nao informad[ao]|n\/[adi])$/;

/** Normalizes a typed or pasted value; returns null when it is blank or a placeholder. */
export function cleanTypedText(text: string): string | null {
  const cleaned = normalizeText(text.replace(/[|•\u200b]/g, ' '));
  return PLACEHOLDER_PATTERN.test(cleaned) ? null : cleaned;
}
