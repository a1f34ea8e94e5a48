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
  TAIL_LAMP,
  WHITE,
  type Drawing,
} from './shapes';
import { drawWheel } from './wheels';

const CAB =
  'M482 84L482 250C482 260 488 265 498 265L606 263C622 262 630 256 634 242L652 168C655 156 656 146 656 134L657 52C657 42 652 38 642 38L582 38L572 84Z';
const DOOR_WINDOW =
  'M536 178L536 238C536 242 538 244 542 244L604 243C610 243 613 240 615 234L630 164C600 162 566 168 536 178Z';
const ROOF_DEFLECTOR = 'M486 264L484 322C540 320 590 298 616 262Z';

export function drawTruckSide(): Drawing {
  const chassis = [
    fillBox([14, 68, 600, 26], 2, BLACK),
    fillBox([8, 92, 462, 16], 0, '#23262c'),
    strokePath('M22 72L14 44', '#23262c', 8),
    fillBox([4, 74, 14, 14], 2, TAIL_LAMP),
    fillBox([336, 36, 104, 50], 10, METAL),
    strokePath('M356 38V84M420 38V84', '#23262c', 4),
    fillBox([238, 42, 76, 44], 4, PLASTIC),
    strokePath('M224 46H326M224 68H326', '#c3cad3', 5),
    strokePath('M92 26V56C96 118 204 118 208 56', '#23262c', 7),
  ];
  const cargoBox = [
    fillBox([0, 106, 472, 222], 3, METAL),
    fillBox([6, 116, 460, 206], 1, 'url(#panel)'),
    repeatShape(7, (index) => strokePath(`M${63 + index * 57.5} 117V321`, BLACK, 0.8, 0.12)),
    fillPath('M6 138C170 128 330 160 466 250L466 204C330 134 170 120 6 128Z', PAINT),
    fillPath('M6 146C170 138 330 176 466 274L466 262C330 168 170 134 6 143Z', '#6f7884', 0.55),
    repeatShape(15, (index) =>
      fillBox([11 + index * 30, 108.5, 30, 5], 0, index % 2 ? WHITE : '#d81f2f'),
    ),
    strokePath('M0 106H472V328H0Z', BLACK, 0.8, 0.3),
  ];
  const cab = [
    fillPath(ROOF_DEFLECTOR, PAINT),
    fillPath(CAB, PAINT),
    clipLayers('cab', CAB, [
      fillPath('M482 158C540 158 600 146 658 142v34H482Z', 'url(#paint-highlight)'),
      fillPath('M482 122H658v24H482Z', 'url(#paint-shade)', 0.6),
      fillPath(CAB, 'url(#end-shade)'),
      strokePath(
        'M526 112V246C526 251 529 253 534 253H608C616 253 621 248 623 240L640 160V92H600',
        BLACK,
        1,
        0.5,
      ),
      fillPath('M570 30V88H660V30Z', PLASTIC),
      fillPath(getEllipsePath(542, 50, 66), PLASTIC),
      fillPath(getEllipsePath(542, 50, 56), '#07080a'),
      strokePath('M610 52H632M610 74H632', '#9aa2ad', 3),
      fillPath('M638 64L642 84H658V62Z', HEADLAMP),
      fillBox([644, 98, 14, 9], 2, AMBER),
      fillPath('M628 248L640 248L660 164L646 164Z', GLASS),
    ]),
    strokePath(CAB + ROOF_DEFLECTOR, BLACK, 0.8, 0.35),
    fillBox([494, 186, 22, 56], 5, GLASS),
    fillPath(DOOR_WINDOW, GLASS),
    clipLayers('window', DOOR_WINDOW, [
      fillBox([542, 160, 20, 58], 8, '#131b25'),
      fillPath('M552 160L592 250H616L576 160Z', WHITE, 0.1),
    ]),
    strokePath(DOOR_WINDOW, BLACK, 3),
    fillBox([536, 138, 22, 7], 3, PLASTIC),
    strokePath('M622 244L616 228M632 168L618 180', BLACK, 3),
    fillBox([609, 180, 15, 48], 6, PLASTIC),
  ];
  const wheels = [drawWheel(150, 48, 'steel'), drawWheel(542, 48, 'steel')];
  return { width: 657, height: 328, svg: [chassis, cargoBox, cab, wheels].flat().join('') };
}
