import { divideRounded } from './money';

export const PRICE_LEVELS = ['below', 'near', 'above'] as const;
export type PriceLevel = (typeof PRICE_LEVELS)[number];

/** A rounded difference at or under this is `below`. */
export const BELOW_THRESHOLD_PERCENT = -5;
/** A rounded difference over this is `above`. */
export const ABOVE_THRESHOLD_PERCENT = 5;
/** A rounded difference at or under this is usually a down payment, a typing error or a scam. */
export const OUTLIER_THRESHOLD_PERCENT = -30;

export interface PriceDifference {
  differencePercent: number;
  priceLevel: PriceLevel;
  isPriceOutlier: boolean;
}

function getPriceLevel(differencePercent: number): PriceLevel {
  if (differencePercent <= BELOW_THRESHOLD_PERCENT) return 'below';
  return differencePercent > ABOVE_THRESHOLD_PERCENT ? 'above' : 'near';
}

/** The level follows the rounded percentage, so a badge's text and colour always agree. */
export function comparePrice(priceCentavos: number, referenceCentavos: number): PriceDifference {
  const differencePercent = divideRounded(
    (priceCentavos - referenceCentavos) * 100,
    referenceCentavos,
  );
  return {
    differencePercent,
    priceLevel: getPriceLevel(differencePercent),
    isPriceOutlier: differencePercent <= OUTLIER_THRESHOLD_PERCENT,
  };
}

/** Returns the highest price in whole reais whose level is `below`, in centavos. */
export function getMaxBelowFipePrice(referenceCentavos: number): number {
  // The threshold is reached half a percentage point early, because the difference is rounded.
  const permille = 1000 + BELOW_THRESHOLD_PERCENT * 10 + 5;
  return Math.floor((referenceCentavos * permille) / 100_000) * 100;
}
