import type { ArtworkLayer } from './layers';
import { drawEllipse, drawRectangle, repeatPath } from './paths';

const SUN = { x: 180, y: 82 };
const RAY_COUNT = 15;

function drawStar(x: number, y: number, radius: number): string {
  const curve = `Q${x} ${y}`;
  return `M${x} ${y - radius}${curve} ${x + radius} ${y}${curve} ${x} ${y + radius}${curve} ${x - radius} ${y}${curve} ${x} ${y - radius}z`;
}

function drawRay(index: number): string {
  const sectorAngle = Math.PI / (RAY_COUNT - 1);
  const drawEdge = (angle: number): string =>
    `L${SUN.x + 240 * Math.cos(angle)} ${SUN.y - 240 * Math.sin(angle)}`;
  return `M${SUN.x} ${SUN.y}${drawEdge((index - 0.22) * sectorAngle)}${drawEdge((index + 0.22) * sectorAngle)}z`;
}

const STARS = [
  drawStar(34, 34, 4),
  drawStar(66, 18, 2),
  drawStar(18, 84, 2),
  drawStar(54, 70, 2.5),
  drawStar(272, 24, 2.5),
  drawStar(318, 44, 4.5),
  drawStar(292, 62, 2),
  drawStar(342, 92, 2.5),
  drawStar(340, 18, 2),
];

export const SUN_RAYS: ArtworkLayer[] = [
  { color: 'glow', path: repeatPath(RAY_COUNT, drawRay) },
  { color: 'glow', path: drawEllipse(SUN.x, SUN.y, 92) },
];

export const LANDSCAPE: ArtworkLayer[] = [
  { color: 'glow', path: drawEllipse(SUN.x, SUN.y, 74) },
  { color: 'highlight', path: STARS.join('') },
  { color: 'hills', path: 'M0 168l22-16 40 22h236l34-26 28 14v86H0z' },
  {
    color: 'rock',
    path: 'M0 247v-22l12-14 7-19 19-10 8-30 20-8 9-26h29l7-18h138l6 22 10 30h47l10 30 19 10 7 21 12 12v22z',
  },
  {
    color: 'rockFacet',
    path:
      'M111 100h38l-14 14-8 30-23-26zM75 118h20l-9 26-20 0zM208 100h26l-8 26-14 12 3-22z' +
      'M46 152h58l-20 16-10 20-36-6zM226 152h50l-18 12-12 22-6-20zM118 152h34l-14 30-8-16z' +
      'M19 192h50l-24 18-12 37H0v-22l12-14zM96 192h50l-16 14-8 30-10-28zM214 192h44l-20 10-10 24z' +
      'M306 192h28l-8 26-8-16zM158 138h44l-10 12-8 22-14-20z',
  },
  { color: 'ground', path: drawRectangle(0, 246, 360, 14) },
];
