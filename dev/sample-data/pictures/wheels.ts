import {
  BLACK,
  fillPath,
  getEllipsePath,
  METAL,
  PLASTIC,
  repeatShape,
  strokePath,
  transformLayers,
} from './shapes';

function fillDisc(radius: number, fill: string): string {
  return fillPath(getEllipsePath(0, 0, radius), fill);
}

function repeatAroundHub(count: number, shape: string): string {
  return repeatShape(count, (index) =>
    transformLayers(`rotate(${12 + (index * 360) / count})`, [shape]),
  );
}

function drawAlloyRim(spokeCount: number, spoke: string): string[] {
  return [
    fillDisc(71, BLACK),
    fillDisc(50, '#4c525b'),
    strokePath('M-44 -18A48 48 0 0 0 -44 18', '#23262c', 16),
    repeatAroundHub(spokeCount, spoke),
    strokePath(getEllipsePath(0, 0, 70), METAL, 5),
    fillDisc(19, METAL),
    repeatAroundHub(5, fillPath(getEllipsePath(0, 13, 2.4), '#3a3f47')),
    fillDisc(7, PLASTIC),
  ];
}

/** Drawn for a tyre of radius 100. */
const RIMS = {
  twinSpoke: drawAlloyRim(
    5,
    fillPath('M-10 12L-19 67L-10 69L0 28L10 69L19 67L10 12Z', '#dfe4ea') +
      fillPath('M0 28L10 69L13 68L2 20Z M-10 12L-19 67L-17 67L-7 12Z', '#8d95a1'),
  ),
  multiSpoke: drawAlloyRim(
    10,
    fillPath('M-5 14L-2 69L6 69L4 14Z', '#e3e8ee') + fillPath('M2 14L4 69L8 69L5 14Z', '#858d99'),
  ),
  wideSpoke: drawAlloyRim(
    6,
    fillPath('M-9 12L-9 44L-17 68L17 68L9 44L9 12Z', '#d5dbe2') +
      fillPath('M0 34L-8 68L8 68Z', '#2b2f36'),
  ),
  steel: [
    fillDisc(60, METAL),
    strokePath(getEllipsePath(0, 0, 53), '#6f7884', 4, 0.7),
    repeatAroundHub(8, fillPath(getEllipsePath(0, 42, 6.5, 4.5), '#23262c')),
    repeatAroundHub(10, fillPath(getEllipsePath(0, 28, 2.8), '#4c525b')),
    fillDisc(19, PLASTIC),
  ],
};
export type RimStyle = keyof typeof RIMS;

function placeWheel(x: number, radius: number, layers: string[]): string {
  return transformLayers(`translate(${x} ${radius}) scale(${radius / 100})`, [
    fillPath(getEllipsePath(0, -97, 120, 12), 'url(#shadow)'),
    fillPath(getEllipsePath(0, -98, 62, 5), 'url(#shadow)'),
    ...layers,
  ]);
}

export function drawWheel(x: number, radius: number, rimStyle: RimStyle): string {
  return placeWheel(x, radius, [fillDisc(100, 'url(#tyre)'), ...RIMS[rimStyle]]);
}

/** The backdrop shows between the spokes. */
export function drawMotorcycleWheel(x: number, radius: number): string {
  return placeWheel(x, radius, [
    strokePath(getEllipsePath(0, 0, 87), '#17191d', 26),
    strokePath(getEllipsePath(0, 0, 87), '#30333a', 8),
    strokePath(getEllipsePath(0, 0, 72), BLACK, 8),
    strokePath(getEllipsePath(0, 0, 74), METAL, 2),
    repeatAroundHub(5, strokePath('M-11 70L0 12L11 70', '#23262c', 5.5)),
    strokePath(getEllipsePath(0, 0, 38), METAL, 13),
    repeatAroundHub(14, fillPath(getEllipsePath(0, 38, 1.9), '#4c525b')),
    fillDisc(16, PLASTIC),
  ]);
}
