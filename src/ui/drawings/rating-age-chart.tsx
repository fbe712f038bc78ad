import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { Circle, G, Line, Polyline } from 'react-native-svg';
import { MONTHS_PER_YEAR } from '../../domain/cellar/item-age';
import type { RatingPoint } from '../../domain/cellar/ratings-by-age';
import { useTheme } from '../theme/theme-context';
import { ChartLabel } from './chart-label';
import { Drawing } from './drawing';
import { LINE_PROPS } from './geometry';

const CHART_HEIGHT = 148;
const PLOT_LEFT = 22;
const PLOT_RIGHT_MARGIN = 14;
const AXIS_Y = 124;
const TICK_COUNT = 5;
const RATINGS = [1, 2, 3, 4, 5];
const MIN_AXIS_MONTHS = 6;
const MAX_MONTHLY_AXIS_MONTHS = 24;
const toY = scaleLinear([1, 5], [AXIS_Y, 10]);

/** Ratings from 1 to 5 against tin age. `points` must be sorted by age. */
export function RatingAgeChart({ points, width }: { points: RatingPoint[]; width: number }): ReactElement {
  const { colors } = useTheme();
  const maxMonthCount = Math.max(MIN_AXIS_MONTHS, ...points.map(({ age }) => age.monthCount));
  const [unit, monthsPerUnit] = maxMonthCount > MAX_MONTHLY_AXIS_MONTHS ? ['y', MONTHS_PER_YEAR] : ['m', 1];
  const toX = scaleLinear([0, maxMonthCount / monthsPerUnit], [PLOT_LEFT + 8, width - PLOT_RIGHT_MARGIN]);
  const centers = points.map(({ age, rating }) => ({
    x: toX(age.monthCount / monthsPerUnit),
    y: toY(rating),
  }));
  return (
    <Drawing width={width} height={CHART_HEIGHT}>
      {RATINGS.map((rating) => (
        <G key={rating} transform={`translate(0 ${toY(rating)})`}>
          <ChartLabel text={String(rating)} x={4} y={4} />
          <Line x1={PLOT_LEFT} x2={width} stroke={rating === 1 ? colors.edge : colors.rule} />
        </G>
      ))}
      {toX
        .ticks(TICK_COUNT)
        .filter(Number.isInteger)
        .map((tick) => (
          <G key={tick} transform={`translate(${toX(tick)} ${AXIS_Y})`}>
            <Line y2={5} stroke={colors.edge} />
            <ChartLabel text={tick === 0 ? 'New' : `${tick} ${unit}`} x={0} y={20} />
          </G>
        ))}
      <Polyline
        points={centers.map(({ x, y }) => `${x},${y}`).join(' ')}
        {...LINE_PROPS}
        stroke={colors.action}
        strokeWidth={1.2}
      />
      {centers.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={6} fill={colors.action} stroke={colors.paper} strokeWidth={2} />
      ))}
    </Drawing>
  );
}
