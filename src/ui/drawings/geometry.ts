export interface Point {
  x: number;
  y: number;
}

/** The center and side length of a square graphic, in its parent's units. */
export interface Placement extends Point {
  size: number;
}

/** A rectangle by its top left corner. */
export interface Box extends Point {
  width: number;
  height: number;
}

/** SVG props for unfilled lines with round ends. */
export const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

export function getCenteredPlacement(size: number): Placement {
  return { x: size / 2, y: size / 2, size };
}

/** Maps artwork that is centered on the origin, in a square of `boxSize`, to `placement`. */
export function buildPlacementTransform({ x, y, size }: Placement, boxSize: number): string {
  return `translate(${x} ${y}) scale(${size / boxSize})`;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

export function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

/** `degrees` run clockwise from the top. */
export function getPolarPoint(radius: number, degrees: number): Point {
  const angle = toRadians(degrees);
  return { x: roundCoordinate(radius * Math.sin(angle)), y: roundCoordinate(-radius * Math.cos(angle)) };
}

/** Concatenates `count` subpaths into one path. */
export function joinSubpaths(count: number, buildSubpath: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => buildSubpath(index)).join('');
}

/** Samples `getPoint` with a progress from 0 to 1. */
export function buildPolylinePath(segmentCount: number, getPoint: (progress: number) => Point): string {
  return joinSubpaths(segmentCount + 1, (index) => {
    const { x, y } = getPoint(index / segmentCount);
    return `${index === 0 ? 'M' : 'L'}${roundCoordinate(x)} ${roundCoordinate(y)}`;
  });
}

export function buildEllipsePath(radiusX: number, radiusY: number = radiusX): string {
  const arc = `A${radiusX} ${radiusY} 0 1 1`;
  return `M${-radiusX} 0${arc} ${radiusX} 0${arc} ${-radiusX} 0Z`;
}

export function buildDiamondPath(x: number, y: number, radius: number): string {
  return `M${x} ${y - radius}L${x + radius} ${y}L${x} ${y + radius}L${x - radius} ${y}Z`;
}
