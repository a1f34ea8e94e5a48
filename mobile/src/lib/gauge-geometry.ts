import {
  ABOVE_THRESHOLD_PERCENT,
  BELOW_THRESHOLD_PERCENT,
  OUTLIER_THRESHOLD_PERCENT,
} from '@tabelou/contract';

export const GAUGE_SIZE = { width: 280, height: 148 };
export const GAUGE_RANGE_PERCENT = -OUTLIER_THRESHOLD_PERCENT;
const CENTER = { x: 140, y: 134 };
const RADIUS = 118;

/** The gap between two bands lies between two whole percentages, so the marker never falls in it. */
export const GAUGE_BANDS = [
  { level: 'below', start: -GAUGE_RANGE_PERCENT, end: BELOW_THRESHOLD_PERCENT + 0.3 },
  { level: 'near', start: BELOW_THRESHOLD_PERCENT + 0.7, end: ABOVE_THRESHOLD_PERCENT + 0.3 },
  { level: 'above', start: ABOVE_THRESHOLD_PERCENT + 0.7, end: GAUGE_RANGE_PERCENT },
] as const;

/** The FIPE value is at the top of the arc. A difference beyond the range stays at the arc's end. */
export function getGaugePoint(differencePercent: number): { x: number; y: number } {
  const fraction = Math.max(-1, Math.min(1, differencePercent / GAUGE_RANGE_PERCENT));
  const angle = (fraction * Math.PI) / 2;
  return { x: CENTER.x + RADIUS * Math.sin(angle), y: CENTER.y - RADIUS * Math.cos(angle) };
}

export function buildGaugeArc(startPercent: number, endPercent: number): string {
  const start = getGaugePoint(startPercent);
  const end = getGaugePoint(endPercent);
  return `M${start.x} ${start.y} A${RADIUS} ${RADIUS} 0 0 1 ${end.x} ${end.y}`;
}
