import { buildColonnade, buildEntablature, buildPediment, buildPodium } from './elements';
import type { ArtworkLayer } from './layers';
import { drawEllipse, drawRectangle, repeatPath } from './paths';

function drawFinial(x: number, baseY: number): string {
  return `M${x} ${baseY}q-6-4 0-9q6 5 0 9z`;
}

export const ALTAR: ArtworkLayer[] = [
  { color: 'glow', path: drawEllipse(180, 116, 28), isDetail: true },
  { color: 'glow', path: drawEllipse(180, 116, 18), isDetail: true },
  { color: 'gold', path: 'M180 122c-8 0-9-7-5-12q0 3 2 4c-1-5 1-9 5-12c-1 6 5 8 5 14q0 6-7 6z' },
  { color: 'highlight', path: 'M180 122c-4 0-4-5 1-10c0 4 5 10-1 10z' },
  { color: 'gold', path: drawRectangle(171, 124, 18, 10) },
  { color: 'shade', path: repeatPath(4, (index) => drawRectangle(173.3 + index * 4, 127, 1.4, 5)) },
  {
    color: 'highlight',
    path:
      drawRectangle(169, 122.5, 22, 3) +
      drawEllipse(169, 123.2, 2.3) +
      drawEllipse(191, 123.2, 2.3),
  },
  ...buildPodium({ x: 165, y: 133.5, width: 30, height: 4.5 }),
];

export const STOA: ArtworkLayer[] = [
  ...buildColonnade({ x: 58, y: 133, width: 88, height: 19 }, 11),
  { color: 'gold', path: 'M54 128l7-7h82l7 7z' },
  {
    color: 'shade',
    path: repeatPath(20, (index) => drawRectangle(62 + index * 4.15, 122, 1, 6)),
    isDetail: true,
  },
  ...buildEntablature({ x: 56, y: 128, width: 92, height: 5 }),
  ...buildPodium({ x: 53, y: 152, width: 98, height: 4.5 }),
];

export const ROTUNDA: ArtworkLayer[] = [
  ...buildColonnade({ x: 258, y: 123, width: 42, height: 27 }, 5),
  { color: 'gold', path: drawFinial(279, 96) },
  { color: 'highlight', path: 'M259 116a20 20 0 0 1 40 0z' },
  {
    color: 'gold',
    path: 'M279 96a20 20 0 0 1 20 20h-12q0-14-8-20zM279 96q-10 6-10 20h1q0-13 9-20z',
    isDetail: true,
  },
  ...buildEntablature({ x: 256, y: 116, width: 46, height: 7 }),
  ...buildPodium({ x: 251, y: 150, width: 56, height: 6 }),
];

/** Athena, with a spear, a crested helmet and a shield. */
export const STATUE: ArtworkLayer[] = [
  { color: 'highlight', path: 'M76.4 104V48h-1.6l2.2-9 2.2 9h-1.6v56z' },
  { color: 'gold', path: 'M85 50c0-9 13-10 13 1q0 6-2 10q-1-8-4-10z' },
  { color: 'highlight', path: drawEllipse(89.5, 54.5, 3.6, 4.4) },
  {
    color: 'highlight',
    path: 'M88 58v3l-4 1.5-3 4-3-6-2.4 1 4.4 10 5-4 1 7q-4 12-4 29.5h16q0-18-4-29.5l1-6 2 7 1 9h2.5v-10l-3.5-11.5-5.5-2v-3z',
  },
  {
    color: 'gold',
    path: 'M86 74h8v1.5h-8zM88 78l-2 26h1.6zM91 78v26h1.8zM94 75q4 11 4 29h-3zM85 63l9 8v-2l-7-7z',
    isDetail: true,
  },
  { color: 'gold', path: drawEllipse(100, 93.5, 6.5, 10.5) },
  { color: 'shade', path: drawEllipse(100.3, 93.5, 4.5, 8), isDetail: true },
  { color: 'highlight', path: drawEllipse(100.5, 93.5, 1.6, 2.6), isDetail: true },
  { color: 'gold', path: drawRectangle(78, 106, 24, 10) },
  { color: 'shade', path: drawRectangle(82, 108.5, 16, 5), isDetail: true },
  { color: 'highlight', path: drawRectangle(75, 104, 30, 2.5) + drawRectangle(75, 115.5, 30, 2.5) },
];

export const TEMPLE: ArtworkLayer[] = [
  ...buildColonnade({ x: 124, y: 53, width: 112, height: 38 }, 8),
  { color: 'gold', path: drawFinial(122, 43) + drawFinial(180, 23) + drawFinial(238, 43) },
  ...buildPediment({ x: 118, y: 22, width: 124, height: 21 }),
  {
    color: 'highlight',
    path: `${drawEllipse(180, 34.5, 4.5)}M173 39q-8-9-24 0zM187 39q8-9 24 0z`,
    isDetail: true,
  },
  ...buildEntablature({ x: 122, y: 43, width: 116, height: 10 }),
  ...buildPodium({ x: 114, y: 91, width: 132, height: 9 }),
];
