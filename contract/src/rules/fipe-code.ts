/** Appends the check digit (weights 7 to 2, modulo 11) to a code's six digits. */
export function buildFipeCode(digits: string): string {
  const sum = [...digits].reduce((total, digit, index) => total + Number(digit) * (7 - index), 0);
  const remainder = sum % 11;
  return `${digits}-${remainder < 2 ? 0 : 11 - remainder}`;
}

export function isValidFipeCode(fipeCode: string): boolean {
  return /^\d{6}-\d$/.test(fipeCode) && buildFipeCode(fipeCode.slice(0, 6)) === fipeCode;
}
