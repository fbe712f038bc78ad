import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect, Text } from 'react-native-svg';
import type { FamilyId } from '../../domain/flavors/flavor-wheels';
import type { FamilyScore } from '../../domain/palate/palate';
import { useTheme } from '../theme/theme-context';
import { FONTS } from '../theme/tokens';
import type { Point } from './geometry';

const ROW_HEIGHT = 22;
const BAR_HEIGHT = 10;
const LABEL_WIDTH = 74;
const FONT_SIZE = 13;

interface BarChartProps extends Point {
  /** In display order, from the top. */
  bars: readonly FamilyScore[];
  width: number;
}

function Bar({ familyId, width }: { familyId: FamilyId; width: number | `${number}%` }): ReactElement {
  const { familyColors } = useTheme();
  return <Rect width={width} height={BAR_HEIGHT} rx={2} fill={familyColors[familyId]} />;
}

/** `x` and `y` are the top left corner of the chart. */
export function BarChartGraphic({ bars, width, x, y }: BarChartProps): ReactElement {
  const { colors } = useTheme();
  const toBarWidth = scaleLinear()
    .range([0, width - LABEL_WIDTH])
    .clamp(true);
  return (
    <G transform={`translate(${x + LABEL_WIDTH} ${y})`}>
      {bars.map(({ family, score }, index) => (
        <G key={family.id} transform={`translate(0 ${(index + 0.5) * ROW_HEIGHT - BAR_HEIGHT / 2})`}>
          <Text
            x={-LABEL_WIDTH}
            y={BAR_HEIGHT - 0.5}
            fontFamily={FONTS.sans}
            fontSize={FONT_SIZE}
            fill={colors.ink}
          >
            {family.label}
          </Text>
          <Bar familyId={family.id} width={toBarWidth(score)} />
        </G>
      ))}
      <Line y2={bars.length * ROW_HEIGHT} stroke={colors.edge} />
    </G>
  );
}

/** One decorative bar, for a row that has its own label. A `score` of 1 fills the parent's width. */
export function FamilyBar({ family, score }: FamilyScore): ReactElement {
  return (
    <View aria-hidden style={styles.track}>
      <Svg width="100%" height={BAR_HEIGHT}>
        <Bar familyId={family.id} width={`${score * 100}%`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: '100%', flexShrink: 1, pointerEvents: 'none' },
});
