import { PALETTES } from '../theme';

const TONES = ['brand', 'danger', 'below', 'near', 'above'];
const TEXT_PAIRS = [
  ...['foreground', 'muted', ...TONES].flatMap((text) => [
    [text, 'background'],
    [text, 'card'],
  ]),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}-tint`],
    ['foreground', `${tone}-tint`],
  ]),
  ['on-brand', 'brand'],
  ['on-brand', 'danger'],
];

/** WCAG 2's relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

it.each(Object.keys(PALETTES))('keeps all %s text at a contrast of 4.5', (scheme) => {
  const failingPairs = TEXT_PAIRS.filter((pair) => {
    const luminances = pair.map((name) => getLuminance(PALETTES[scheme][name]) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < 4.5;
  });
  expect(failingPairs).toEqual([]);
});
