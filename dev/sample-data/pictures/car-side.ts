import type { CarProfile } from './car-profiles';
import {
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
  strokePath,
  TAIL_LAMP,
  transformLayers,
  WHITE,
  type Drawing,
} from './shapes';
import { drawWheel } from './wheels';

const TRIM_COLOUR = '#1f2228';

function drawBodyShading({ shoulder, axlePositions, sillHeight, body }: CarProfile): string[] {
  const [[rearX, rearY], [frontX, frontY]] = shoulder;
  const [rearAxle, frontAxle] = axlePositions;
  const middleX = (rearX + frontX) / 2;
  const crease = `M${rearX} ${rearY}Q${middleX} ${rearY + 3} ${frontX} ${frontY}`;
  const doorCrease = `M${rearAxle + 30} ${sillHeight + 30}Q${middleX} ${sillHeight + 19} ${frontAxle - 30} ${sillHeight + 20}`;
  return [
    fillPath(`${crease}v26L${rearX} ${rearY + 18}Z`, 'url(#paint-highlight)'),
    strokePath(crease, WHITE, 0.7, 0.5),
    fillPath(`${doorCrease}v30H${rearAxle + 30}Z`, 'url(#paint-shade)'),
    fillPath(`${doorCrease}v-9H${rearAxle + 30}Z`, 'url(#paint-reflection)'),
    ...axlePositions.map((x) =>
      fillPath(getEllipsePath(x, frontY - 2, 58, 20), 'url(#paint-glow)'),
    ),
    fillPath(body, 'url(#end-shade)'),
  ];
}

function drawWheelArch(x: number, { wheelRadius, hasArchCladding }: CarProfile): string {
  const getArchPath = (margin: number): string =>
    getEllipsePath(x, wheelRadius + (hasArchCladding ? 2 : 0), wheelRadius + margin);
  const lip = hasArchCladding
    ? fillPath(getArchPath(11), PLASTIC)
    : fillPath(getArchPath(10), BLACK, 0.1) + fillPath(getArchPath(8.5), 'url(#paint-reflection)');
  return lip + fillPath(getArchPath(4.5), '#07080a');
}

function drawWindows({ sideWindows, pillars, windscreens, mirror, handles }: CarProfile): string[] {
  const [mirrorX, beltY] = mirror;
  return [
    fillPath(windscreens, GLASS),
    fillPath(sideWindows, GLASS),
    clipLayers('windows', sideWindows, [
      ...handles.map(([x]) => fillBox([x + 1, beltY + 8, 13, 17], 5.5, '#131b25')),
      ...handles.map(([x]) => fillBox([x + 3, beltY - 12, 19, 20], 6, '#131b25')),
      fillPath(`M${mirrorX - 62} ${beltY - 6}l34 60h26l-34-60Z`, WHITE, 0.1),
      fillPath(`M${mirrorX - 146} ${beltY - 6}l34 60h34l-34-60Z`, WHITE, 0.08),
      fillPath(pillars, BLACK),
    ]),
    strokePath(sideWindows, BLACK, 2.6),
    strokePath(sideWindows, METAL, 0.9),
  ];
}

function drawDoorFittings({ handles, mirror }: CarProfile): string[] {
  const housing = 'M0 3C-1 10 2 14 8 14C16 14 21 9 22 4C20 0 4-1 0 3Z';
  return [
    ...handles.map(([x, y]) =>
      transformLayers(`translate(${x} ${y - 5})`, [
        fillPath(getEllipsePath(10, 0, 6.5, 4), BLACK, 0.25),
        fillBox([0, -1.2, 20, 3.6], 1.8, '#0006'),
        fillBox([0, -0.3, 20, 3.4], 1.7, PAINT),
      ]),
    ),
    transformLayers(`translate(${mirror.join(' ')})`, [
      fillPath(getEllipsePath(9, -7, 13, 6), 'url(#shadow)', 0.35),
      strokePath('M12 2L16-2', BLACK, 5),
      fillPath(housing, PAINT),
      strokePath(housing, BLACK, 0.5, 0.5),
      strokePath('M9 5.5L20 5', BLACK, 0.9, 0.6),
    ]),
  ];
}

export function drawCarSide(profile: CarProfile): Drawing {
  const { width, height, body, axlePositions, wheelRadius, sillHeight, trim } = profile;
  const [rearAxle, frontAxle] = axlePositions;
  const layers = [
    fillBox([rearAxle, sillHeight * 0.7, frontAxle - rearAxle, 30], 0, BLACK),
    // Trim above the shoulder stands out from the body; trim below it is cut to the body's outline.
    clipLayers('roof', `M0 ${profile.mirror[1]}H${width}v100H0Z`, [fillPath(trim, TRIM_COLOUR)]),
    fillPath(body, PAINT),
    clipLayers('body', body, [
      ...drawBodyShading(profile),
      strokePath(profile.seams, BLACK, 0.6, 0.5),
      fillPath(trim, TRIM_COLOUR),
      ...axlePositions.map((x) => drawWheelArch(x, profile)),
      fillPath(profile.headlamp, HEADLAMP),
      fillPath(profile.tailLamp, TAIL_LAMP),
      strokePath(profile.headlamp, BLACK, 1.6, 0.85),
      strokePath(profile.tailLamp, BLACK, 0.9, 0.7),
    ]),
    strokePath(body, BLACK, 0.5, 0.3),
    ...drawWindows(profile),
    ...drawDoorFittings(profile),
    ...axlePositions.map((x) => drawWheel(x, wheelRadius, profile.rimStyle)),
  ];
  return { width, height, svg: layers.join('') };
}
