import type { ArtworkLayer } from './layers';
import { drawGable, drawRectangle, repeatPath } from './paths';

interface Bounds {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Tapered columns with capitals, in front of a dark interior. */
export function buildColonnade(
  { x, y, width, height }: Bounds,
  columnCount: number,
): ArtworkLayer[] {
  const radius = height / 11;
  const columnSpacing = (width - 2 * radius) / (columnCount - 1);
  const drawColumns = (drawColumn: (centerX: number) => string): string =>
    repeatPath(columnCount, (index) => drawColumn(x + radius + index * columnSpacing));
  const drawShaft = (centerX: number, leftOffset: number): string =>
    `M${centerX + leftOffset * 0.75} ${y}H${centerX + radius * 0.75}` +
    `L${centerX + radius} ${y + height}H${centerX + leftOffset}z`;
  return [
    {
      color: 'recess',
      path: drawRectangle(x + radius, y, width - 2 * radius, height),
      isDetail: true,
    },
    { color: 'highlight', path: drawColumns((centerX) => drawShaft(centerX, -radius)) },
    {
      color: 'gold',
      path: drawColumns((centerX) => drawShaft(centerX, radius / 5)),
      isDetail: true,
    },
    {
      color: 'highlight',
      path: drawColumns((centerX) =>
        drawRectangle(centerX - radius * 1.25, y, radius * 2.5, radius * 0.7),
      ),
      isDetail: true,
    },
  ];
}

/** A beam with a cornice and a frieze of triglyphs. */
export function buildEntablature({ x, y, width, height }: Bounds): ArtworkLayer[] {
  const triglyphCount = Math.round(width / (height * 0.75));
  const pitch = width / triglyphCount;
  const triglyphs = repeatPath(triglyphCount, (index) =>
    drawRectangle(x + (index + 0.3) * pitch, y + height * 0.35, pitch * 0.4, height * 0.35),
  );
  return [
    { color: 'gold', path: drawRectangle(x, y, width, height) },
    { color: 'shade', path: triglyphs, isDetail: true },
    { color: 'highlight', path: drawRectangle(x - 2, y, width + 4, height * 0.2), isDetail: true },
  ];
}

export function buildPediment({ x, y, width, height }: Bounds): ArtworkLayer[] {
  const tympanum = drawGable(x + width * 0.14, y + height * 0.2, width * 0.72, height * 0.72);
  return [
    { color: 'highlight', path: drawGable(x, y, width, height) },
    { color: 'shade', path: tympanum, isDetail: true },
  ];
}

/** Three steps. The lowest has the full `width`. */
export function buildPodium({ x, y, width, height }: Bounds): ArtworkLayer[] {
  const stepHeight = height / 3;
  return (['highlight', 'gold', 'shade'] as const).map((color, index) => {
    const inset = (2 - index) * stepHeight;
    return {
      color,
      path: drawRectangle(x + inset, y + index * stepHeight, width - 2 * inset, stepHeight),
    };
  });
}

const COURSE_HEIGHT = 6;
const BLOCK_WIDTH = 12;
const JOINT_WIDTH = 0.6;

/** Draws the joints of stone blocks in a running bond. */
export function drawMasonry({ x, y, width, height }: Bounds): string {
  return repeatPath(Math.floor(height / COURSE_HEIGHT), (rowIndex) => {
    const top = y + rowIndex * COURSE_HEIGHT;
    const offset = BLOCK_WIDTH * (rowIndex % 2 === 0 ? 0.25 : 0.75);
    const verticalJoints = repeatPath(Math.ceil((width - offset) / BLOCK_WIDTH), (index) =>
      drawRectangle(x + offset + index * BLOCK_WIDTH, top, JOINT_WIDTH, COURSE_HEIGHT),
    );
    return drawRectangle(x, top, width, JOINT_WIDTH) + verticalJoints;
  });
}

/** Draws a wall whose top edge has `merlonCount` merlons. */
export function drawBattlement({ x, y, width, height }: Bounds, merlonCount: number): string {
  const gapWidth = width / (merlonCount * 2.5 - 1);
  const merlons = repeatPath(merlonCount - 1, () => `h${gapWidth * 1.5}v4h${gapWidth}v-4`);
  return `M${x} ${y + height}V${y}${merlons}H${x + width}V${y + height}z`;
}
