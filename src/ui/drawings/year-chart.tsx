import type { ReactElement } from 'react';
import { G, Line, Rect } from 'react-native-svg';
import type { YearCount } from '../../domain/cellar/year-counts';
import { useTheme } from '../theme/theme-context';
import { ChartLabel } from './chart-label';
import { Drawing } from './drawing';

const CHART_HEIGHT = 98;
const BASELINE_Y = 80;
const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_WIDTH = 44;
const BAR_WIDTH_RATIO = 0.72;
/** Up to this count, a column is drawn as a stack of single tins. */
const MAX_STACK_COUNT = 12;
const MAX_TIN_PITCH = 11;
const TIN_GAP = 2.5;
const LABEL_WIDTH = 30;
const YEAR_LABEL_STEPS = [1, 2, 5, 10, 20, 50];

interface Segment {
  /** The distance from the baseline to the segment's lower edge. */
  offset: number;
  height: number;
  isAged: boolean;
}

function listTinSegments({ itemCount, agedCount }: YearCount, maxCount: number): Segment[] {
  const pitch = Math.min(MAX_TIN_PITCH, MAX_BAR_HEIGHT / maxCount);
  return Array.from({ length: itemCount }, (_, index) => ({
    offset: index * pitch + TIN_GAP,
    height: pitch - TIN_GAP,
    isAged: index < agedCount,
  }));
}

function listBarSegments({ itemCount, agedCount }: YearCount, maxCount: number): Segment[] {
  const toHeight = (count: number): number =>
    count === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, (count / maxCount) * MAX_BAR_HEIGHT);
  return [
    { offset: 0, height: toHeight(agedCount), isAged: true },
    { offset: toHeight(agedCount), height: toHeight(itemCount - agedCount), isAged: false },
  ].filter(({ height }) => height > 0);
}

interface YearColumnProps {
  count: YearCount;
  maxCount: number;
  width: number;
  hasCountLabel: boolean;
}

function YearColumn({ count, maxCount, width, hasCountLabel }: YearColumnProps): ReactElement {
  const { colors } = useTheme();
  const listSegments = maxCount <= MAX_STACK_COUNT ? listTinSegments : listBarSegments;
  const segments = listSegments(count, maxCount);
  const columnHeight = Math.max(0, ...segments.map(({ offset, height }) => offset + height));
  return (
    <G>
      {segments.map(({ offset, height, isAged }) => (
        <Rect
          key={offset}
          x={-width / 2}
          y={BASELINE_Y - offset - height}
          width={width}
          height={height}
          rx={Math.min(2.5, width / 6)}
          fill={isAged ? colors.foil : colors.page}
          stroke={isAged ? colors.gilt : colors.edge}
        />
      ))}
      {hasCountLabel && (
        <ChartLabel isStrong text={String(count.itemCount)} x={0} y={BASELINE_Y - columnHeight - 5} />
      )}
    </G>
  );
}

/** One column a year. When the columns are too narrow for labels, only the tallest shows its count. */
export function YearChart({ counts, width }: { counts: YearCount[]; width: number }): ReactElement {
  const { colors } = useTheme();
  const pitch = width / counts.length;
  const maxCount = Math.max(...counts.map(({ itemCount }) => itemCount));
  const tallestIndex = counts.findIndex(({ itemCount }) => itemCount === maxCount);
  const labelStep = YEAR_LABEL_STEPS.find((step) => step * pitch >= LABEL_WIDTH) ?? 100;
  return (
    <Drawing width={width} height={CHART_HEIGHT} overflow={LABEL_WIDTH / 2}>
      <Line x2={width} y1={BASELINE_Y} y2={BASELINE_Y} stroke={colors.rule} />
      {counts.map((count, index) => (
        <G key={count.year} transform={`translate(${(index + 0.5) * pitch} 0)`}>
          <YearColumn
            count={count}
            maxCount={maxCount}
            width={Math.min(MAX_BAR_WIDTH, pitch * BAR_WIDTH_RATIO)}
            hasCountLabel={labelStep === 1 || index === tallestIndex}
          />
          {count.year % labelStep === 0 && (
            <ChartLabel text={String(count.year)} x={0} y={CHART_HEIGHT - 3} />
          )}
        </G>
      ))}
    </Drawing>
  );
}
