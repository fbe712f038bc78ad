import type { Placement } from '../drawings/geometry';
import type { StampFacts } from '../drawings/stamp';
import { getStampShape } from '../drawings/stamp-shapes';
import { getStampInk } from '../drawings/stamp-style';

/** One layout for each number of stamps, from one upward. */
const LAYOUTS: Placement[][] = [
  [{ x: 270, y: 264, size: 212 }],
  [
    { x: 156, y: 246, size: 204 },
    { x: 384, y: 284, size: 204 },
  ],
  [
    { x: 270, y: 324, size: 168 },
    { x: 114, y: 204, size: 152 },
    { x: 426, y: 206, size: 152 },
  ],
  [
    { x: 124, y: 196, size: 146 },
    { x: 322, y: 194, size: 146 },
    { x: 218, y: 336, size: 146 },
    { x: 418, y: 334, size: 146 },
  ],
  [
    { x: 270, y: 264, size: 170 },
    { x: 106, y: 194, size: 138 },
    { x: 434, y: 196, size: 138 },
    { x: 108, y: 338, size: 138 },
    { x: 432, y: 340, size: 138 },
  ],
  [
    { x: 270, y: 330, size: 148 },
    { x: 108, y: 194, size: 136 },
    { x: 268, y: 186, size: 136 },
    { x: 432, y: 198, size: 136 },
    { x: 108, y: 340, size: 140 },
    { x: 432, y: 342, size: 140 },
  ],
];

/** How many of the shape, ink and house of `stamp` appear on none of `chosenStamps`. */
function countNewTraits(stamp: StampFacts, chosenStamps: StampFacts[]): number {
  const traitGetters = [
    ({ country }: StampFacts): unknown => getStampShape(country),
    ({ house }: StampFacts): unknown => getStampInk(house),
    ({ house }: StampFacts): unknown => house,
  ];
  return traitGetters.filter((getTrait) => !chosenStamps.map(getTrait).includes(getTrait(stamp))).length;
}

/** Places up to six of `stamps`, each chosen to differ most from those before it. Ties go to the earlier stamp. */
export function arrangeRecapStamps(stamps: readonly StampFacts[]): (Placement & { facts: StampFacts })[] {
  const layout = LAYOUTS[Math.min(stamps.length, LAYOUTS.length) - 1] ?? [];
  const candidates = [...stamps];
  const arrangement: (Placement & { facts: StampFacts })[] = [];
  for (const placement of layout) {
    const chosenStamps = arrangement.map(({ facts }) => facts);
    const scores = candidates.map((candidate) => countNewTraits(candidate, chosenStamps));
    const [facts] = candidates.splice(scores.indexOf(Math.max(...scores)), 1);
    if (facts) arrangement.push({ ...placement, facts });
  }
  return arrangement;
}
