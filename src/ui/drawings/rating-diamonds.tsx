import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from '../theme/theme-context';
import { Drawing } from './drawing';
import { buildDiamondPath, joinSubpaths, type Point } from './geometry';

const MAX_RATING = 5;
/** The distance between the centers of adjacent diamonds, as a multiple of their size. */
const PITCH_RATIO = 1.28;

interface RatingDiamondsProps {
  rating: number;
  /** The width of one diamond. */
  size: number;
}

interface DiamondRunProps extends Point {
  count: number;
  size: number;
  isFilled: boolean;
}

/** `count` like diamonds as one path, since every row of a list draws a rating. `x` and `y` are the top left corner. */
function DiamondRun({ count, size, isFilled, x, y }: DiamondRunProps): ReactElement | null {
  const { colors } = useTheme();
  if (count === 0) return null;
  const strokeWidth = Math.max(1, size / 18);
  return (
    <Path
      d={joinSubpaths(count, (index) =>
        buildDiamondPath(x + size * (0.5 + index * PITCH_RATIO), y + size / 2, (size - strokeWidth) / 2),
      )}
      fill={isFilled ? colors.gilt : 'none'}
      stroke={isFilled ? colors.gilt : colors.edge}
      strokeWidth={strokeWidth}
      strokeLinejoin="round"
    />
  );
}

/** `x` and `y` are the top left corner of the row. */
export function RatingDiamondsGraphic({ rating, size, x, y }: RatingDiamondsProps & Point): ReactElement {
  return (
    <>
      <DiamondRun isFilled count={rating} size={size} x={x} y={y} />
      <DiamondRun
        isFilled={false}
        count={MAX_RATING - rating}
        size={size}
        x={x + rating * size * PITCH_RATIO}
        y={y}
      />
    </>
  );
}

export const RatingDiamonds = memo(function RatingDiamonds({
  rating,
  size,
}: RatingDiamondsProps): ReactElement {
  const width = size + (MAX_RATING - 1) * size * PITCH_RATIO;
  return (
    <Drawing width={width} height={size} label={`Rated ${rating} of ${MAX_RATING}`}>
      <RatingDiamondsGraphic rating={rating} size={size} x={0} y={0} />
    </Drawing>
  );
});

/** One decorative diamond, for a control that has its own label. */
export function RatingDiamond({ isFilled, size }: { isFilled: boolean; size: number }): ReactElement {
  return (
    <Drawing width={size} height={size}>
      <DiamondRun isFilled={isFilled} count={1} size={size} x={0} y={0} />
    </Drawing>
  );
}
