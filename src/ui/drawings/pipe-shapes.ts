import type { Pipe } from '../../domain/records/schemas';
import { foldText } from '../../domain/text/fold-text';
import { joinSubpaths } from './geometry';

export const PIPE_BOX = { width: 132, height: 64 };

interface PipePaths {
  /** The bowl and shank. */
  stummel: string;
  stem: string;
  details?: string;
}

const COB_KERNELS = joinSubpaths(6, (row) =>
  joinSubpaths(4 - (row % 2), (column) => `M${12 + column * 5 + (row % 2) * 2.5} ${17 + row * 6}h1.6`),
);

export type PipeShapeName =
  'billiard' | 'bent' | 'dublin' | 'bulldog' | 'cob' | 'apple' | 'poker' | 'churchwarden';

export const PIPE_PATHS: Record<PipeShapeName, PipePaths> = {
  billiard: {
    stummel: 'M8 12H32C33 21 33 30 33 35Q33.5 41 40 41H72V50H22C11 50 6.5 42 6.5 31C6.5 24 7 18 8 12Z',
    stem: 'M72 41L124 44V43H127V48H124V47L72 50Z',
    details: 'M68 41V50',
  },
  bent: {
    stummel: 'M9 14L34 16C35 24 35 31 34 37Q34 42 39 39L60 25L66 34L40 53C24 64 6 55 6 36C6 28 7 20 9 14Z',
    stem: 'M60 25C78 12 98 10 121 21L121.5 20L124 21.5L122 26L119.5 24.7L120 23.8C99 16 83 21 66 34Z',
    details: 'M54 29L60.2 38.2M55.8 27.8L62 37',
  },
  dublin: {
    stummel: 'M4 11L35 13C33 22 31 30 31 36Q31 42 38 42H66V50H23C14 50 10 38 4 11Z',
    stem: 'M66 42H74Q76 44 81 44C98 44 110 45 123 49L123.4 48L126 49L124.5 53.5L122 52.6L122.2 51.7C108 48 96 48 81 48Q76 48 74 50H66Z',
  },
  bulldog: {
    stummel: 'M14 17H32L40 28L38 36Q38 39 43 39H68V51H25C14 51 8 41 6 28Z',
    stem: 'M68 39H77Q79 43.4 85 43.4H124V42.5H127V47.5H124V46.6H85Q79 46.6 77 51H68Z',
    details: 'M6 28H40M6.6 31H39.2M30 45H68',
  },
  cob: {
    stummel: 'M9 11H32Q35 32 32 53H9Q6 32 9 11ZM33.4 38H74V45H33',
    stem: 'M74 38.5L124 40V39H127V44H124V43L74 44.5Z',
    details: `M68 38V45${COB_KERNELS}`,
  },
  apple: {
    stummel:
      'M12 17H32C36.5 22 38.5 28 38.5 35Q38.5 42 45 42H70V50H23C11 50 5.5 43 5.5 34C5.5 27 8 21.5 12 17Z',
    stem: 'M70 42L124 44.6V43.5H127V48.5H124V47.4L70 50Z',
  },
  poker: {
    stummel: 'M9 11H33L33.8 35H68V43H34L34.3 51L7.5 54Z',
    stem: 'M68 35H76Q78 37.4 84 37.4H124V36.5H127V41.5H124V40.6H84Q78 40.6 76 43H68Z',
    details: 'M64.5 35V43',
  },
  churchwarden: {
    stummel: 'M4 25L20 22C21.5 27 22.5 31 23 35Q23.7 39 28 37.5L42 32.5L43.8 37.7L21 47C11 51 5 44 4 25Z',
    stem: 'M42 32.5C70 22.5 98 17.5 127 21.5L127.1 20.7L129 21L128.5 24.7L126.6 24.4L126.7 23.6C98 20.3 71 26.7 43.8 37.7Z',
    details: 'M39.2 33.5L41 38.8',
  },
};

/** In order of precedence: a "bent apple" is drawn bent, and a "bent Dublin" as a Dublin. */
const SHAPE_PATTERNS: [PipeShapeName, RegExp][] = [
  ['cob', /\b(corn)?cob\b/],
  ['poker', /poker|cherrywood|tankard/],
  ['bulldog', /bull ?(dog|moose|cap)|rhodesian/],
  ['dublin', /dublin|zulu|acorn|\bhorn|cutty|freehand/],
  ['bent', /bent|oom paul|hungarian|calabash/],
  ['apple', /apple|prince|author|tomato|brandy|\b(ball|egg)\b/],
];

/** The closest drawing for a free-text `shape`. An unrecognized shape is drawn as a billiard. */
export function choosePipeShape(shape: string, material: Pipe['material']): PipeShapeName {
  const foldedShape = foldText(shape);
  if (foldedShape.includes('warden')) return 'churchwarden';
  if (material === 'cob') return 'cob';
  const [name] = SHAPE_PATTERNS.find(([, pattern]) => pattern.test(foldedShape)) ?? [];
  return name ?? 'billiard';
}
