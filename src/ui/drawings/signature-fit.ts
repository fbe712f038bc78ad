import type { Box, Point } from './geometry';

/** Prevents a dot or a very small signature from being enlarged to fill the box. */
const MAX_SCALE = 1.5;

function getRange(values: number[]): { center: number; length: number } {
  const [firstValue = 0] = values;
  const min = values.reduce((result, value) => Math.min(result, value), firstValue);
  const max = values.reduce((result, value) => Math.max(result, value), firstValue);
  return { center: (min + max) / 2, length: max - min };
}

/**
 * The translation and scale that center the strokes of `path` in `box`, ignoring the blank part of the pad.
 * `path` has only absolute M, L, Q and C commands, so its numbers alternate between x and y.
 */
export function fitSignaturePath(path: string, box: Box, padding: number): Point & { scale: number } {
  const coordinates = (path.match(/-?\d*\.?\d+/g) ?? []).map(Number);
  const rangeX = getRange(coordinates.filter((_, index) => index % 2 === 0));
  const rangeY = getRange(coordinates.filter((_, index) => index % 2 === 1));
  const scale = Math.min(
    MAX_SCALE,
    (box.width - 2 * padding) / rangeX.length,
    (box.height - 2 * padding) / rangeY.length,
  );
  return {
    x: box.x + box.width / 2 - rangeX.center * scale,
    y: box.y + box.height / 2 - rangeY.center * scale,
    scale,
  };
}
