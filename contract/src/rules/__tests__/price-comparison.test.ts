import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getPriceAtPercent } from '../money';
import { comparePrice, getMaxBelowFipePrice } from '../price-comparison';

const centavos = fc.integer({ min: 10_000, max: 2_000_000_000 });
const nearbyPair = centavos.chain((reference) =>
  fc.tuple(fc.integer({ min: reference >> 1, max: reference * 2 }), fc.constant(reference)),
);

describe('comparePrice', () => {
  it.each([
    [70_500, -30, 'below', true],
    [70_501, -29, 'below', false],
    [85_500, -15, 'below', false],
    [90_000, -10, 'below', false],
    [95_500, -5, 'below', false],
    [95_501, -4, 'near', false],
    [99_600, 0, 'near', false],
    [105_499, 5, 'near', false],
    [105_500, 6, 'above', false],
  ])('compares %i with 100,000', (price, differencePercent, priceLevel, isPriceOutlier) => {
    expect(comparePrice(price * 100, 10_000_000)).toStrictEqual({
      differencePercent,
      priceLevel,
      isPriceOutlier,
    });
  });

  it('is within half a point of the exact difference and never -0', () => {
    fc.assert(
      fc.property(nearbyPair, ([price, reference]) => {
        const { differencePercent } = comparePrice(price, reference);
        const error =
          BigInt(price - reference) * 100n - BigInt(differencePercent) * BigInt(reference);
        expect(2n * (error < 0n ? -error : error)).toBeLessThanOrEqual(BigInt(reference));
        expect(differencePercent).not.toBe(-0);
      }),
    );
  });

  it('rounds every exact half away from zero', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 5_000_000 }), fc.nat(98), (unit, percent) => {
        const offset = unit * (2 * percent + 1);
        expect(comparePrice(unit * 200 + offset, unit * 200).differencePercent).toBe(percent + 1);
        expect(comparePrice(unit * 200 - offset, unit * 200).differencePercent).toBe(-percent - 1);
      }),
    );
  });

  it('changes level at 95.5% and 105.5% of the reference', () => {
    fc.assert(
      fc.property(nearbyPair, ([price, reference]) => {
        const { priceLevel } = comparePrice(price, reference);
        expect(priceLevel === 'below').toBe(price * 1000 <= reference * 955);
        expect(priceLevel === 'above').toBe(price * 1000 >= reference * 1055);
      }),
      { numRuns: 1000 },
    );
  });
});

describe('getMaxBelowFipePrice', () => {
  it('is the highest whole price with a green badge', () => {
    fc.assert(
      fc.property(centavos, (reference) => {
        const price = getMaxBelowFipePrice(reference);
        expect(price % 100).toBe(0);
        expect(comparePrice(price, reference).priceLevel).toBe('below');
        expect(comparePrice(price + 100, reference).priceLevel).toBe('near');
      }),
      { numRuns: 1000 },
    );
  });
});

describe('getPriceAtPercent', () => {
  it('rounds to whole reais', () => {
    expect(getPriceAtPercent(4_813_600, 97.5)).toBe(4_693_300);
  });

  it('gives a price whose badge shows the requested percentage', () => {
    fc.assert(
      fc.property(centavos, fc.integer({ min: 10, max: 300 }), (base, percent) => {
        const reference = base + 100_000;
        const price = getPriceAtPercent(reference, percent);
        expect(comparePrice(price, reference).differencePercent).toBe(percent - 100);
      }),
    );
  });
});
