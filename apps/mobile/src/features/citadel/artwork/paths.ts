import times from 'lodash/times';

export function drawRectangle(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

export function drawEllipse(
  centerX: number,
  centerY: number,
  radiusX: number,
  radiusY = radiusX,
): string {
  const arc = `a${radiusX} ${radiusY} 0 0 1`;
  return `M${centerX - radiusX} ${centerY}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0z`;
}

/** Draws a rectangle with a semicircular top. */
export function drawArch(x: number, y: number, width: number, height: number): string {
  const radius = width / 2;
  return `M${x} ${y + height}V${y + radius}a${radius} ${radius} 0 0 1 ${width} 0V${y + height}z`;
}

/** Draws an isosceles triangle that fills the given bounds. */
export function drawGable(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y + height}L${x + width / 2} ${y}L${x + width} ${y + height}z`;
}

export function repeatPath(count: number, drawItem: (index: number) => string): string {
  return times(count, drawItem).join('');
}
