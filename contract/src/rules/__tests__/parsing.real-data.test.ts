import { readRealAds } from '@tabelou/dev/testing/real-data';
import { expect, it } from 'vitest';
import { parseModelYear, parseTypedNumber } from '../number-parsing';

it.each([
  ['year_text', 'model_year', parseModelYear],
  ['km_text', 'km', parseTypedNumber],
  ['price_text', 'price_brl', parseTypedNumber],
])('parses every real %s to its %s', (textColumn, numberColumn, parseText) => {
  const ads = readRealAds();
  expect(ads).toHaveLength(3391);
  const misreadAds = ads.filter((ad) => {
    const { value, error } = parseText(ad[textColumn]);
    return error || value !== (ad[numberColumn] === '' ? null : Number(ad[numberColumn]));
  });
  expect(misreadAds.map((ad) => ad[textColumn])).toEqual([]);
});
