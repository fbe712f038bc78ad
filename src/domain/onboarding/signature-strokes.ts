import type { Signature } from '../records/schemas';

export interface Point {
  x: number;
  y: number;
}
export type Stroke = Point[];

/** A drawing that is smaller than this in both directions is a dot. */
const MIN_SIGNATURE_EXTENT = 24;
/** Keeps the path under `MAX_SIGNATURE_PATH_LENGTH`. */
const MAX_POINT_COUNT = 2000;
const MIN_POINT_DISTANCE = 2;

function isFull(strokes: Stroke[]): boolean {
  return strokes.reduce((count, stroke) => count + stroke.length, 0) >= MAX_POINT_COUNT;
}

export function startStroke(strokes: Stroke[], point: Point): Stroke[] {
  return isFull(strokes) ? strokes : [...strokes, [point]];
}

export function extendStroke(strokes: Stroke[], point: Point): Stroke[] {
  const stroke = strokes.at(-1) ?? [];
  const previous = stroke.at(-1);
  const hasMoved = previous && Math.hypot(point.x - previous.x, point.y - previous.y) >= MIN_POINT_DISTANCE;
  return hasMoved && !isFull(strokes) ? [...strokes.slice(0, -1), [...stroke, point]] : strokes;
}

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/** Quadratic curves through the midpoints of the samples, which smooths a fast stroke. */
function buildStrokePath(stroke: Stroke): string {
  const segments = stroke.map((point, index) => {
    const next = stroke[index + 1];
    const start = index === 0 ? `M${formatPoint(point)}` : '';
    if (!next) return `${start}L${formatPoint(point)}`;
    return (
      start ||
      `Q${formatPoint(point)} ${formatPoint({ x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 })}`
    );
  });
  return segments.join('');
}

export function buildStrokesPath(strokes: Stroke[]): string {
  return strokes.map(buildStrokePath).join('');
}

/** Crops the strokes to their bounds. Returns null for an empty pad or a dot. */
export function createDrawnSignature(strokes: Stroke[]): Signature | null {
  const lines = strokes.filter((stroke) => stroke.length > 1);
  const points = strokes.flat();
  const left = Math.min(...points.map(({ x }) => x));
  const top = Math.min(...points.map(({ y }) => y));
  const width = Math.max(...points.map(({ x }) => x)) - left;
  const height = Math.max(...points.map(({ y }) => y)) - top;
  if (lines.length === 0 || Math.max(width, height) < MIN_SIGNATURE_EXTENT) return null;
  const cropped = strokes.map((stroke) => stroke.map(({ x, y }) => ({ x: x - left, y: y - top })));
  return {
    kind: 'drawn',
    path: buildStrokesPath(cropped),
    width: Math.ceil(width) || 1,
    height: Math.ceil(height) || 1,
  };
}
