import {
  defineGradient,
  fillBox,
  fillPath,
  getEllipsePath,
  repeatShape,
  strokePath,
  transformLayers,
  WHITE,
} from './shapes';

/** Backdrops are in pixels of a 1200 by 900 picture, with y pointing down. */
const HORIZON_Y = 560;

interface Backdrop {
  sky: [top: string, bottom: string];
  ground: [far: string, near: string];
  scenery: string[];
}

function drawGlow(x: number, y: number, radiusX: number, radiusY: number): string {
  return fillPath(getEllipsePath(x, y, radiusX, radiusY), 'url(#glow)');
}

function drawSkyline(fill: string, buildingWidth: number, maxHeight: number): string {
  return repeatShape(Math.ceil(1200 / buildingWidth), (index) => {
    const height = maxHeight * (0.65 + 0.35 * Math.sin(index * index * 1.7 + buildingWidth));
    const [x, y] = [index * buildingWidth, HORIZON_Y - height];
    const floors = repeatShape(
      Math.floor(height / 26),
      (floor) => `M${x + 12} ${y + 18 + floor * 26}h${buildingWidth - 32}`,
    );
    return fillBox([x, y, buildingWidth - 8, height], 0, fill) + strokePath(floors, WHITE, 5, 0.2);
  });
}

function drawPalm(x: number, scale: number): string {
  const fronds = repeatShape(7, (index) =>
    transformLayers(
      `translate(22 -330) scale(${index % 2 ? -1 : 1} 1) rotate(${index * 16 - 58})`,
      [fillPath('M0 0C40-38 100-26 132 22C90-4 44-8 0 0Z', '#7fb5a0')],
    ),
  );
  return transformLayers(`translate(${x} ${HORIZON_Y}) scale(${scale} ${Math.abs(scale)})`, [
    fillPath('M-9 0C-8-120 2-240 18-330H26C14-240 8-120 9 0Z', '#bfae98'),
    fronds,
  ]);
}

function drawTree(x: number, y: number, fill: string): string {
  const crown = repeatShape(14, (index) => {
    const distance = 30 * Math.sqrt(14 - index);
    const [offsetX, offsetY] = [
      distance * Math.cos(index * 2.4),
      distance * 0.6 * Math.sin(index * 2.4),
    ];
    const cluster = getEllipsePath(x + offsetX, y + offsetY, 46, 38);
    return fillPath(cluster, fill) + fillPath(cluster, WHITE, 0.16 - offsetY / 420);
  });
  return strokePath(`M${x} ${HORIZON_Y - 20}V${y}`, '#b3a595', 14) + crown;
}

const CLOUDS = drawGlow(260, 190, 300, 60) + drawGlow(900, 130, 340, 56);

const BACKDROPS: Backdrop[] = [
  // Hills
  {
    sky: ['#a9d0f0', '#f2f7f6'],
    ground: ['#c3c8ce', '#969da7'],
    scenery: [
      CLOUDS,
      fillPath(
        'M0 380C140 290 240 300 380 370S640 300 800 310S1060 400 1200 330V560H0Z',
        '#bdd5df',
      ),
      fillPath('M0 450C180 380 320 420 500 450S900 370 1200 440V560H0Z', '#a9cbbd'),
      fillPath('M0 510C300 470 700 530 1200 490V560H0Z', '#98bf9f'),
      repeatShape(5, (index) => fillPath(`M${index * 280 - 20} 790h150l-8 10h-150Z`, WHITE, 0.6)),
    ],
  },
  // Showroom
  {
    sky: ['#d5dbe3', '#c3cbd6'],
    ground: ['#e6e9ed', '#c2c8d1'],
    scenery: [
      repeatShape(5, (index) => fillBox([22 + index * 234, 150, 220, 396], 3, '#e3eff8')),
      repeatShape(5, (index) =>
        fillPath(`M${60 + index * 234} 546l110-396h56l-110 396Z`, WHITE, 0.4),
      ),
      strokePath('M0 262H1200', '#ced5de', 7),
      repeatShape(5, (index) => drawGlow(132 + index * 234, 96, 70, 16)),
      repeatShape(9, (index) =>
        strokePath(`M${index * 150} 560L${index * 330 - 720} 900`, WHITE, 2, 0.35),
      ),
    ],
  },
  // Seafront
  {
    sky: ['#9fd3ea', '#fdf2df'],
    ground: ['#d8d3cb', '#b0aca8'],
    scenery: [
      CLOUDS,
      fillPath(
        'M560 470C640 440 660 380 720 384S790 440 830 420C850 300 900 250 940 270S1000 420 1080 470Z',
        '#aac6cf',
      ),
      fillBox([0, 466, 1200, 60], 0, '#8fcbd6'),
      fillBox([0, 522, 1200, 38], 0, '#f3e4c6'),
      drawPalm(90, 1.05),
      drawPalm(220, 0.75),
      drawPalm(1130, -0.95),
    ],
  },
  // Studio
  {
    sky: ['#d3c3b1', '#e9dfd2'],
    ground: ['#e9dfd2', '#cdbfae'],
    scenery: [drawGlow(600, 380, 640, 340)],
  },
  // City at dusk
  {
    sky: ['#b4c1e8', '#fde3d0'],
    ground: ['#c6c4cd', '#9897a5'],
    scenery: [
      drawGlow(880, 330, 380, 260),
      drawSkyline('#d3cde0', 86, 360),
      drawSkyline('#bbb9d3', 122, 220),
      fillBox([0, 540, 1200, 20], 0, '#dedbe2'),
    ],
  },
  // Street with flowering trees
  {
    sky: ['#b5dcee', '#f3f8ee'],
    ground: ['#ccd0d0', '#a1a7aa'],
    scenery: [
      CLOUDS,
      drawTree(420, 350, '#c0dabb'),
      drawTree(800, 340, '#b4d3b4'),
      drawTree(130, 280, '#f3dc8c'),
      drawTree(1080, 270, '#e9bfd6'),
      fillBox([0, 440, 1200, 120], 0, '#e4ded3'),
      fillBox([0, 432, 1200, 12], 0, '#f5f1ea'),
      repeatShape(8, (index) => strokePath(`M${75 + index * 150} 446V558`, '#d3ccbf', 3)),
    ],
  },
  // Cool studio
  {
    sky: ['#a9bfcc', '#d6e1e7'],
    ground: ['#d6e1e7', '#adbec9'],
    scenery: [drawGlow(600, 380, 640, 340)],
  },
];

/** Any non-negative `backdropIndex` selects a backdrop. */
export function drawBackdrop(backdropIndex: number): string {
  const { sky, ground, scenery } = BACKDROPS[backdropIndex % BACKDROPS.length] as Backdrop;
  return [
    defineGradient('sky', 'increasingY', [0, sky[0]], [1, sky[1]]),
    defineGradient('ground', 'increasingY', [0, ground[0]], [1, ground[1]]),
    defineGradient('glow', 'radial', [0, WHITE, 0.75], [0.5, WHITE, 0.35], [1, WHITE, 0]),
    fillBox([0, 0, 1200, HORIZON_Y], 0, 'url(#sky)'),
    fillBox([0, HORIZON_Y, 1200, 900 - HORIZON_Y], 0, 'url(#ground)'),
    ...scenery,
  ].join('');
}
