import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { useTheme } from '../theme/theme-context';
import { Drawing } from './drawing';
import { buildDiamondPath, getCenteredPlacement, type Placement, type Point } from './geometry';

const MAX_RATING = 5;
/** The distance between the centers of adjacent diamonds, as a multiple of their size. */
const PITCH_RATIO = 1.28;

interface RatingDiamondsProps {
  rating: number;
  /** The width of one diamond. */
  size: number;
}

function DiamondGraphic({ isFilled, x, y, size }: Placement & { isFilled: boolean }): ReactElement {
  const { colors } = useTheme();
  const strokeWidth = Math.max(1, size / 18);
  return (
    <Path
      d={buildDiamondPath(x, y, (size - strokeWidth) / 2)}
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
    <G transform={`translate(${x + size / 2} ${y + size / 2})`}>
      {Array.from({ length: MAX_RATING }, (_, index) => (
        <DiamondGraphic
          key={index}
          isFilled={index < rating}
          x={index * size * PITCH_RATIO}
          y={0}
          size={size}
        />
      ))}
    </G>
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
      <DiamondGraphic isFilled={isFilled} {...getCenteredPlacement(size)} />
    </Drawing>
  );
}
