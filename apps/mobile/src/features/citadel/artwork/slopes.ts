import type { ArtworkLayer } from './layers';
import { drawArch, drawEllipse, drawRectangle, repeatPath } from './paths';

function drawStep(index: number): string {
  const halfWidth = 17 + index * 1.8;
  return drawRectangle(180 - halfWidth, 192 + index * 5.4, 2 * halfWidth, 2.6);
}

function buildCypress(x: number, baseY: number, height: number): ArtworkLayer[] {
  const rightEdge = `M${x} ${baseY - height}C${x + 5} ${baseY - height / 2} ${x + 8} ${baseY - 3} ${x + 1} ${baseY - 3}v3`;
  const leftEdge = `h-2v-3C${x - 8} ${baseY - 3} ${x - 5} ${baseY - height / 2} ${x} ${baseY - height}`;
  return [
    { color: 'gold', path: `${rightEdge}${leftEdge}z` },
    { color: 'shade', path: `${rightEdge}h-1z`, isDetail: true },
  ];
}

/** Draws the half ellipse of one tier of seats. */
function drawTier(radius: number): string {
  return `M${284 - radius} 241a${radius} ${radius * 0.8} 0 0 1 ${2 * radius} 0z`;
}

export const STAIRWAY: ArtworkLayer[] = [
  { color: 'shade', path: 'M163 192h34l18 54h-70z' },
  { color: 'highlight', path: repeatPath(10, drawStep) },
  { color: 'gold', path: 'M159 192h5l-17 54h-8zM196 192h5l20 54h-8z' },
  {
    color: 'highlight',
    path:
      drawRectangle(138, 237, 10, 9) +
      drawEllipse(143, 233.5, 3.5) +
      drawRectangle(212, 237, 10, 9) +
      drawEllipse(217, 233.5, 3.5),
    isDetail: true,
  },
];

export const GROVE: ArtworkLayer[] = [
  { color: 'shade', path: 'M103 246q6-6 4-13l-9-11h4l7 7 2-9h3l-1 9 8-7h3l-10 12q-2 7 4 12z' },
  {
    color: 'gold',
    path: 'M94 226a7 7 0 0 1-1-13a9 9 0 0 1 10-7a10 10 0 0 1 17 1a8 8 0 0 1 9 7a6 6 0 0 1-3 12q-8 1-11-3q-5 2-9 0q-5 4-12 3z',
  },
  {
    color: 'highlight',
    path: ['M93 220', 'M98 213', 'M107 207', 'M104 218', 'M112 213', 'M120 214', 'M119 222']
      .map((origin) => `${origin}q1-4 7-3q-2 4-7 3z`)
      .join(''),
    isDetail: true,
  },
  ...buildCypress(218, 156, 30),
  ...buildCypress(229, 156, 42),
  ...buildCypress(240, 156, 34),
  ...buildCypress(345, 246, 36),
];

export const AQUEDUCT: ArtworkLayer[] = [
  { color: 'gold', path: drawRectangle(0, 206, 82, 40) },
  {
    color: 'ground',
    path:
      repeatPath(8, (index) => drawArch(2.5 + index * 10, 210, 6, 10)) +
      repeatPath(4, (index) => drawArch(3.5 + index * 20, 225, 14, 21)),
  },
  {
    color: 'highlight',
    path: drawRectangle(0, 204, 84, 3) + drawRectangle(0, 220, 84, 2),
    isDetail: true,
  },
];

export const THEATER: ArtworkLayer[] = [
  ...[50, 43, 36, 29, 22].flatMap((radius): ArtworkLayer[] => [
    { color: 'highlight', path: drawTier(radius) },
    { color: 'shade', path: drawTier(radius - 3.5), isDetail: true },
  ]),
  {
    color: 'rock',
    path: 'M283.3 241l-.6-41h2.6l-.6 41zM283 241l-36-28 2-2 36 30zM285 241l36-28-2-2-36 30z',
    isDetail: true,
  },
  { color: 'recess', path: drawTier(15), isDetail: true },
  { color: 'gold', path: drawRectangle(231, 241, 106, 5) },
];
