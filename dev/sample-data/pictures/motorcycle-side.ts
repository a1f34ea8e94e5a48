import {
  AMBER,
  BLACK,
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
import { drawMotorcycleWheel } from './wheels';

function drawPanel(path: string): string {
  return fillPath(path, PAINT) + strokePath(path, BLACK, 0.3, 0.45);
}

function drawChromeTube(path: string, width: number): string {
  return strokePath(path, '#6f7884', width) + strokePath(path, '#e3e8ee', width * 0.4);
}

export function drawMotorcycleSide(): Drawing {
  const frame = [
    strokePath('M33 38L88 40M33 24L88 33', '#4c525b', 1.2),
    fillPath('M30 28L31 35L84 45L86 34Z', PLASTIC),
    fillPath(getEllipsePath(33, 31, 2.6), METAL),
    strokePath('M68 42L78 68', '#c8962e', 4.5),
    repeatShape(6, (index) =>
      strokePath(`M${66 + index * 1.5} ${46 + index * 3.8}l6-1`, BLACK, 1.2),
    ),
    strokePath('M146 90L100 72L84 56L84 30M84 54L44 80M140 84L128 44', '#23262c', 4.5),
  ];
  const engine = [
    fillPath(
      'M84 26C84 20 90 18 98 18L118 19C126 22 128 32 125 42L131 64L108 72L101 52L86 50Z',
      PLASTIC,
    ),
    repeatShape(6, (index) => strokePath(`M${105 + index} ${50 + index * 3}l19-6`, '#9aa2ad', 1.1)),
    fillPath(getEllipsePath(101, 35, 11), METAL),
    fillPath(getEllipsePath(101, 35, 7.5), '#6f7884'),
    fillPath(getEllipsePath(117, 32, 5), METAL),
    drawChromeTube('M129 54C140 46 136 18 120 16L84 16C76 16 70 20 64 24', 3.8),
    fillPath('M70 17L30 33C27 37 28 43 32 46L72 28Z', PLASTIC),
    fillPath('M66 23L38 35L39 42L68 29Z M30 33C26 37 27 43 32 46L35 45C31 41 31 37 33 32Z', METAL),
    strokePath('M80 33L92 27', '#aab2bc', 2),
  ];
  const frontEnd = [
    drawChromeTube('M172 31L144 97', 4),
    strokePath('M172 31L161 57M150 83L144 97', '#23262c', 5.6),
    fillPath(getEllipsePath(172, 31, 2.4), METAL),
    drawPanel('M147 54C156 68 180 71 195 59C184 63 174 63 167 60L166 50L161 50L158 58Z'),
    drawPanel('M150 98L156 103C164 98 170 90 171 82L165 73L153 78Z'),
    fillPath('M161 89L170 86L171 82L165 74L160 79Z', HEADLAMP),
    fillPath('M151 100L151 109L160 100L156 102Z', GLASS),
    fillPath(getEllipsePath(155, 90, 3, 1.4), AMBER),
    strokePath('M144 97L141 105L134 107', '#6f7884', 2.4),
    strokePath('M136 107L126 107', BLACK, 3.6),
    strokePath('M138 108L136 119M139 106L130 103', '#23262c', 1.1),
    fillPath('M131 119C130 124 134 126 139 124C141 120 137 117 131 119Z', PLASTIC),
  ];
  const bodywork = [
    fillPath('M22 86L4 72L0 60L4 59L10 70L32 81Z', PLASTIC),
    fillPath(getEllipsePath(11, 78, 3, 1.4), AMBER),
    fillPath('M52 78L80 54L96 56L108 74L84 82Z', PLASTIC),
    drawPanel('M10 95L42 91L68 79L92 77L86 68L64 69L36 80L14 88Z'),
    fillPath('M10 95L8 92L14 87L22 89Z', TAIL_LAMP),
    fillPath('M20 94C22 98 30 98 48 95L56 90C64 85 78 84 92 88L94 77L68 78L42 89Z', PLASTIC),
    strokePath('M24 96.5C32 97 42 95.5 48 94M58 88C68 84 78 84 88 86', WHITE, 0.6, 0.25),
    drawPanel('M88 86C96 98 108 104 122 102C132 101 140 96 144 90L134 74L104 70L92 76Z'),
    fillPath('M94 90C102 98 112 102 122 100C130 99 136 96 140 92C124 94 108 93 94 90Z', WHITE, 0.3),
    fillPath('M92 77L108 85L122 83L112 71L104 70Z', BLACK, 0.75),
    drawPanel('M112 86L142 91L152 78L138 60L130 62L126 74Z'),
    fillPath('M132 78L147 79L138 66Z', BLACK, 0.85),
    strokePath('M116 86L142 88', WHITE, 0.8, 0.55),
  ];
  const wheels = [drawMotorcycleWheel(33, 31), drawMotorcycleWheel(172, 31)];
  return {
    width: 204,
    height: 126,
    svg: [wheels, frame, engine, frontEnd, bodywork].flat().join(''),
  };
}

export function drawScooterSide(): Drawing {
  const drivetrain = [
    strokePath('M30 30L40 64', '#aab2bc', 3),
    repeatShape(6, (index) =>
      strokePath(`M${30 + index * 1.1} ${41 + index * 3.6}l6-1`, BLACK, 1.4),
    ),
    fillBox([26, 19, 56, 18], 9, PLASTIC),
    fillPath('M62 18L14 29C10 33 11 41 16 44L64 31Z', PLASTIC),
    fillPath('M56 24L22 33L22 40L58 30Z M14 29C9 33 10 41 16 44L19 43C15 39 15 33 17 28Z', METAL),
    fillPath('M16 68L2 52L0 42L4 42L10 53L28 63Z', PLASTIC),
  ];
  const frontEnd = [
    drawChromeTube('M164 27L148 66', 4.4),
    fillPath(getEllipsePath(164, 27, 2.6), METAL),
    drawPanel('M139 42C146 60 172 63 187 48C178 52 170 52 164 49L163 36L157 36L151 46Z'),
    fillPath('M152 97C149 108 144 117 137 124L134 122L140 98Z', GLASS, 0.85),
    strokePath('M134 88L127 103', '#23262c', 6),
    strokePath('M128 104L114 104', BLACK, 3.8),
    strokePath('M126 105L123 116', '#23262c', 1.1),
    fillPath('M118 116C117 121 121 123 126 121C128 117 124 114 118 116Z', PLASTIC),
  ];
  const bodywork = [
    fillPath(
      'M36 62L62 36L70 18L128 17C130 40 136 56 152 64L142 98L128 94C122 78 116 62 106 58C98 57 94 62 92 72Z',
      PLASTIC,
    ),
    strokePath('M76 30L112 29L124 44', '#6f7884', 1.6),
    drawPanel('M68 17L72 25L114 24L128 42L129 16Z'),
    drawPanel(
      'M6 82L40 80C58 72 76 70 92 70C94 60 98 55 106 53L112 44C96 38 82 40 70 46C50 56 26 62 12 72Z',
    ),
    fillPath('M14 78C40 74 62 64 90 61L92 66C70 68 54 72 40 78Z', WHITE, 0.28),
    fillPath('M6 82L5 78L12 71L26 72Z', TAIL_LAMP),
    fillPath(
      'M18 82C18 89 28 91 50 88L58 83C70 79 84 80 94 80C98 78 97 72 93 69C74 69 56 72 40 79Z',
      PLASTIC,
    ),
    strokePath('M23 87C30 89 42 88 50 86M60 81C70 78 82 78 92 78', WHITE, 0.6, 0.25),
    strokePath('M30 82L10 87', '#6f7884', 2.4),
    drawPanel(
      'M134 98L152 99C164 92 176 80 181 68C174 60 160 60 150 60C140 56 134 48 130 40L120 46C128 58 132 66 128 78Z',
    ),
    fillPath('M136 95L151 96C158 92 164 87 169 81C156 86 146 88 134 86Z', WHITE, 0.28),
    fillPath('M150 79C160 79 170 77 178 73L180 68C170 65 160 69 150 79Z', HEADLAMP),
    strokePath('M150 79C160 79 170 77 178 73L180 68C170 65 160 69 150 79Z', BLACK, 0.9),
    fillPath('M133 76L146 70L138 58Z', BLACK, 0.7),
  ];
  const wheels = [drawMotorcycleWheel(33, 27), drawMotorcycleWheel(164, 27)];
  return { width: 192, height: 124, svg: [wheels, drivetrain, frontEnd, bodywork].flat().join('') };
}
