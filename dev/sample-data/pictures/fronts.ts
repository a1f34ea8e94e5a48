import type { CarProfile } from './car-profiles';
import {
  AMBER,
  BLACK,
  clipLayers,
  fillBox,
  fillPath,
  getEllipsePath,
  GLASS,
  HEADLAMP,
  METAL,
  PAINT,
  PLASTIC,
  repeatShape,
  strokePath,
  transformLayers,
  WHITE,
  type Drawing,
} from './shapes';

/** Each layer is a right half that starts at x = -1, so that no seam shows on the centre line. */
function mirrorLayers(width: number, height: number, layers: string[], scaleY = 1): Drawing {
  const mirrored = layers.map((layer) => layer + transformLayers('scale(-1 1)', [layer]));
  return {
    width,
    height,
    svg: transformLayers(`translate(${width / 2}) scale(1 ${scaleY})`, mirrored),
  };
}

function drawGrille(
  path: string,
  bottomY: number,
  slatCount: number,
  slatSpacing: number,
): string[] {
  const slats = repeatShape(slatCount, (index) =>
    strokePath(`M-1 ${bottomY + index * slatSpacing}H90`, '#7d8692', slatSpacing / 4),
  );
  return [fillPath(path, BLACK), clipLayers(`grille-${bottomY}`, path, [slats])];
}

/** A Mercosur plate without characters. */
function drawPlate(y: number): string {
  return fillBox([-19, y, 38, 12], 1.2, '#f4f6f8') + fillBox([-19, y + 9, 38, 3], 1, '#1c4aa0');
}

export function drawCarFront({ height, hasArchCladding }: CarProfile): Drawing {
  const body =
    'M-1 18H78C86 18 89 23 89 32L90 68C90 82 87 92 79 99L64 135C61 142 54 145 42 146L-1 147';
  const headlamp = 'M42 71L47 79C60 81 74 84 85 87C87 80 85 74 80 71C68 68 54 69 42 71Z';
  const grille = hasArchCladding ? 'M-1 80H42L38 58L30 54H-1Z' : 'M-1 77H43L37 65L-1 63Z';
  const layers = [
    fillBox([-1, 11, 70, 20], 0, BLACK),
    fillBox([64, 0, 24, 50], 6, '#17191d'),
    fillPath(body, PAINT),
    fillPath('M-1 80L46 81L86 89L79 99L-1 102Z', 'url(#paint-highlight)'),
    fillPath('M-1 52L60 52L90 60V74H-1Z', 'url(#paint-shade)', 0.6),
    strokePath(body, BLACK, 0.4, 0.35),
    strokePath('M46 81C56 88 64 94 70 99M24 82L34 99', BLACK, 0.4, 0.3),
    fillPath('M-1 102C30 102 56 101 73 99L60 133C58 137 54 139 46 139L-1 140Z', GLASS),
    fillBox([22, 112, 20, 14], 5, '#131b25') + fillBox([14, 102, 36, 10], 4, '#131b25'),
    fillBox([-9, 128, 18, 5.5], 2.5, '#131b25'),
    strokePath('M78 100L88 103', BLACK, 3.5),
    fillPath('M84 103C83 111 87 114 96 113C103 112 105 108 104 103C98 100 90 100 84 103Z', PAINT),
    ...drawGrille(grille, 57, 6, 4),
    ...drawGrille('M-1 48H42L54 26H-1Z', 30, 3, 6),
    fillPath('M62 28L66 48L83 53L83 30Z', PLASTIC),
    fillPath(getEllipsePath(74, 37, 3.6), HEADLAMP),
    fillPath('M-1 23H86L80 17H-1Z', hasArchCladding ? METAL : PLASTIC),
    fillPath(headlamp, '#1a222c'),
    strokePath('M47 77.5C60 79 72 82 83 84.5', WHITE, 1.6),
    fillPath(getEllipsePath(64, 74.5, 3.4) + getEllipsePath(76, 76.5, 4.2), HEADLAMP),
    fillPath(getEllipsePath(0, 71, 6, 4.6), METAL),
    drawPlate(39),
  ];
  return mirrorLayers(210, height, layers, Math.min(height, 172) / 147);
}

export function drawTruckFront(): Drawing {
  const cab = 'M-1 60H108L110 160L104 246C103 258 96 264 84 264H-1';
  return mirrorLayers(290, 328, [
    fillBox([-1, 106, 123, 222], 0, 'url(#panel)') + fillBox([117, 106, 6, 222], 1, METAL),
    fillBox([-1, 26, 90, 30], 0, BLACK),
    fillBox([76, 0, 30, 80], 8, '#17191d'),
    fillPath('M-1 262H92L86 308C84 318 78 322 66 322H-1Z', PAINT),
    fillPath(cab, PAINT),
    strokePath(cab, BLACK, 0.7, 0.35),
    fillPath('M-1 162H94C99 162 101 165 101 170L96 238C96 244 92 247 86 247H-1Z', GLASS),
    fillBox([38, 163, 38, 48], 12, '#131b25'),
    strokePath('M14 164L66 172', BLACK, 2),
    fillPath('M-1 240H100L96 254H-1Z', PLASTIC),
    strokePath('M104 240L130 232V176L110 166', BLACK, 3),
    fillBox([121, 180, 20, 48], 6, PLASTIC),
    ...drawGrille('M-1 146H78L64 92H-1Z', 100, 4, 12),
    fillPath(getEllipsePath(0, 124, 12), METAL),
    fillPath('M-1 88H111V48C111 41 107 38 100 38H-1Z', PLASTIC),
    fillPath('M64 64L68 82H104V66Z', HEADLAMP),
    fillBox([90, 98, 16, 9], 2, AMBER),
    drawPlate(52),
  ]);
}

export function drawMotorcycleFront(hasLegShield: boolean): Drawing {
  const fairing = hasLegShield
    ? 'M-1 98H14C26 92 31 80 29 66L23 24L14 20L12 56H-1Z'
    : 'M-1 100H10C22 98 28 90 27 82L20 60L13 62L12 78H-1Z';
  return mirrorLayers(96, 126, [
    fillBox([-19, 20, 38, 56], 7, PLASTIC),
    strokePath('M18 30H30', '#4c525b', 2.6),
    strokePath('M-1 101H12L24 106', '#6f7884', 2.4) + strokePath('M25 106L37 105', BLACK, 3.8),
    strokePath('M23 107L31 119M23 104L36 101', '#23262c', 1.1),
    fillPath('M29 119C28 125 36 126 43 124C45 119 37 116 29 119Z', PLASTIC),
    fillPath(fairing, PAINT),
    fillBox([-6, 0, 12, 60], 6, '#17191d'),
    strokePath('M10 30V78', '#d5dbe2', 3.6) + strokePath('M10 28V52', '#23262c', 4.8),
    fillPath('M-1 66H4C8 65 9 58 8 50L-1 53Z', PAINT),
    fillPath('M-1 112H6L11 98H-1Z', GLASS),
    fillPath('M-1 101H9L15 90L8 71H-1Z', PLASTIC),
    fillPath('M-1 101H9L14 92L-1 89Z', PAINT),
    fillPath('M-1 86L12 89L6 75H-1Z', HEADLAMP),
    fillPath(getEllipsePath(21, 92, 4, 1.7), AMBER),
  ]);
}
