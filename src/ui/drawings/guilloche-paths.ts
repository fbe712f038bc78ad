import { memoizeByIdentity } from '../../domain/memoize';
import { buildPolylinePath, getPolarPoint, joinSubpaths } from './geometry';

const FULL_TURN = 2 * Math.PI;
const SEGMENTS_PER_LOBE = 16;
const BAND_CURVE_COUNT = 5;
const BAND_SEGMENT_WIDTH = 2;
/** The wavelength of a band, as a multiple of its height. */
const BAND_WAVELENGTH_RATIO = 5;

/** Evenly phased closed curves: r = radius + amplitude * cos(lobeCount * angle + phase). */
export interface Rosette {
  radius: number;
  amplitude: number;
  lobeCount: number;
  curveCount: number;
}

export const getRosettePath = memoizeByIdentity(({ radius, amplitude, lobeCount, curveCount }: Rosette) =>
  joinSubpaths(curveCount, (curveIndex) =>
    buildPolylinePath(lobeCount * SEGMENTS_PER_LOBE, (progress) => {
      const wave = Math.cos(FULL_TURN * (lobeCount * progress + curveIndex / curveCount));
      return getPolarPoint(radius + amplitude * wave, 360 * progress);
    }),
  ),
);

/** Interlaced sine waves that fill a `width` by `height` box at the origin. */
export function buildBandPath(width: number, height: number): string {
  const segmentCount = Math.max(1, Math.ceil(width / BAND_SEGMENT_WIDTH));
  return joinSubpaths(BAND_CURVE_COUNT, (curveIndex) =>
    buildPolylinePath(segmentCount, (progress) => {
      const x = progress * width;
      const angle = (FULL_TURN * x) / (height * BAND_WAVELENGTH_RATIO);
      const amplitude = (height / 2 - 1) * (0.72 + 0.28 * Math.cos(1.5 * angle));
      return { x, y: height / 2 + amplitude * Math.sin(angle + (FULL_TURN * curveIndex) / BAND_CURVE_COUNT) };
    }),
  );
}
