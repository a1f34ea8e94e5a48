import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Returns a Brazilian phone number in E.164 form, or null when `text` is not one. */
export function normalizePhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(text, 'BR');
  return phone?.country === 'BR' && phone.isValid() && phone.nationalNumber.length >= 10
    ? phone.number
    : null;
}

export function formatPhone(e164Phone: string): string {
  return parsePhoneNumberFromString(e164Phone)?.formatNational() ?? e164Phone;
}
