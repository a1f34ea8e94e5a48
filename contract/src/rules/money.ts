export function toCentavos(reais: number): number;
export function toCentavos(reais: number | null): number | null;
export function toCentavos(reais: number | null): number | null {
  return reais === null ? null : Math.round(reais * 100);
}

export function toReais(centavos: number): number;
export function toReais(centavos: number | null): number | null;
export function toReais(centavos: number | null): number | null {
  return centavos === null ? null : centavos / 100;
}

/** Integer division that rounds half away from zero and never returns -0. `divisor` is positive. */
export function divideRounded(dividend: number, divisor: number): number {
  const magnitude = Math.floor((2 * Math.abs(dividend) + divisor) / (2 * divisor));
  return dividend < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** Returns `percent` (two decimals at most) of `baseCentavos`, rounded to whole reais, in centavos. */
export function getPriceAtPercent(baseCentavos: number, percent: number): number {
  return divideRounded(baseCentavos * Math.round(percent * 100), 1_000_000) * 100;
}
