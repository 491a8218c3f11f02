import {
  buildColonnade,
  buildEntablature,
  buildPediment,
  drawBattlement,
  drawMasonry,
} from './elements';
import type { ArtworkLayer } from './layers';
import { drawArch, drawRectangle } from './paths';

function buildWall(x: number): ArtworkLayer[] {
  return [
    { color: 'shade', path: drawBattlement({ x, y: 165, width: 106, height: 27 }, 12) },
    { color: 'recess', path: drawMasonry({ x, y: 174, width: 106, height: 18 }), isDetail: true },
    { color: 'gold', path: drawRectangle(x, 172, 106, 2.6), isDetail: true },
  ];
}

function buildTower(x: number): ArtworkLayer[] {
  return [
    { color: 'highlight', path: `M${x + 11.5} 138v-18q4-1 7 1t7 1q-3 5-7 4t-6 1v11z` },
    { color: 'gold', path: drawRectangle(x, 147, 24, 48) },
    {
      color: 'shade',
      path: drawMasonry({ x, y: 171, width: 24, height: 24 }) + drawRectangle(x, 147, 24, 3),
      isDetail: true,
    },
    { color: 'recess', path: drawArch(x + 9, 154, 6, 12) },
    { color: 'highlight', path: drawBattlement({ x: x - 2, y: 137, width: 28, height: 10 }, 3) },
  ];
}

export const GATEWAY: ArtworkLayer[] = [
  { color: 'shade', path: drawRectangle(154, 163, 52, 29), isDetail: true },
  { color: 'recess', path: drawArch(172.5, 167, 15, 25) },
  ...buildColonnade({ x: 154, y: 163, width: 15, height: 29 }, 2),
  ...buildColonnade({ x: 191, y: 163, width: 15, height: 29 }, 2),
  ...buildPediment({ x: 151, y: 144, width: 58, height: 12 }),
  ...buildEntablature({ x: 153, y: 156, width: 54, height: 7 }),
];

export const WALLS = [...buildWall(48), ...buildWall(206)];

export const TOWERS = [...buildTower(24), ...buildTower(312)];
