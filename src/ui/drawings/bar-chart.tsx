import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';
import { FAMILIES, type FamilyId } from '../../domain/flavors/flavor-wheels';
import { useTheme } from '../theme/theme-context';
import { FONTS } from '../theme/tokens';
import { Drawing } from './drawing';
import type { Point } from './geometry';

const ROW_HEIGHT = 22;
const BAR_HEIGHT = 10;
const LABEL_WIDTH = 74;
const FONT_SIZE = 13;
const FAMILY_LABELS = new Map(
  Object.values(FAMILIES)
    .flat()
    .map(({ id, label }) => [id, label]),
);
const toPercent = scaleLinear().rangeRound([0, 100]).clamp(true);

export interface FamilyBarValue {
  familyId: FamilyId;
  /** From 0 to 1. */
  value: number;
}

interface BarChartProps {
  /** In display order, from the top. */
  bars: readonly FamilyBarValue[];
  width: number;
}

function Bar({ familyId, width }: { familyId: FamilyId; width: number | `${number}%` }): ReactElement {
  const { familyColors } = useTheme();
  return <Rect width={width} height={BAR_HEIGHT} rx={2} fill={familyColors[familyId]} />;
}

/** `x` and `y` are the top left corner of the chart. */
export function BarChartGraphic({ bars, width, x, y }: BarChartProps & Point): ReactElement {
  const { colors } = useTheme();
  const toBarWidth = scaleLinear()
    .range([0, width - LABEL_WIDTH])
    .clamp(true);
  return (
    <G transform={`translate(${x + LABEL_WIDTH} ${y})`}>
      {bars.map(({ familyId, value }, index) => (
        <G key={familyId} transform={`translate(0 ${(index + 0.5) * ROW_HEIGHT - BAR_HEIGHT / 2})`}>
          <Text
            x={-LABEL_WIDTH}
            y={BAR_HEIGHT - 0.5}
            fontFamily={FONTS.sans}
            fontSize={FONT_SIZE}
            fill={colors.ink}
          >
            {FAMILY_LABELS.get(familyId)}
          </Text>
          <Bar familyId={familyId} width={toBarWidth(value)} />
        </G>
      ))}
      <Line y2={bars.length * ROW_HEIGHT} stroke={colors.edge} />
    </G>
  );
}

export function BarChart({ bars, width }: BarChartProps): ReactElement {
  const descriptions = bars.map(
    ({ familyId, value }) => `${FAMILY_LABELS.get(familyId)} ${toPercent(value)}%`,
  );
  return (
    <Drawing width={width} height={bars.length * ROW_HEIGHT} label={`Bar chart: ${descriptions.join(', ')}`}>
      <BarChartGraphic bars={bars} width={width} x={0} y={0} />
    </Drawing>
  );
}

/** One decorative bar, for a row that has its own label. A `value` of 1 fills the parent's width. */
export function FamilyBar({ familyId, value }: FamilyBarValue): ReactElement {
  return (
    <View aria-hidden style={styles.track}>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Bar familyId={familyId} width={`${toPercent(value)}%`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: '100%', flexShrink: 1, pointerEvents: 'none' },
});
