/** A chart without a zero line spans at least this share of its values, so that noise looks flat. */
const MIN_RELATIVE_SPAN = 0.1;

/** Returns a function that maps a value to a y coordinate between `top` and `bottom`. */
export function createValueScale(
  values: number[],
  includesZero: boolean,
  top: number,
  bottom: number,
): (value: number) => number {
  const domain = includesZero ? [0, ...values] : values;
  const minimum = Math.min(...domain);
  const maximum = Math.max(...domain);
  const span = Math.max(maximum - minimum, maximum * MIN_RELATIVE_SPAN, 1);
  const midpoint = (minimum + maximum) / 2;
  return (value) => (top + bottom) / 2 - ((value - midpoint) / span) * (bottom - top);
}
