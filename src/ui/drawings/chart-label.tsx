import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';
import { useTheme } from '../theme/theme-context';
import { FONTS, TEXT_STYLES } from '../theme/tokens';
import type { Point } from './geometry';

interface ChartLabelProps extends Point {
  text: string;
  isStrong?: boolean;
}

/** An axis or data label, centered on `x` with its baseline at `y`. */
export function ChartLabel({ text, isStrong, x, y }: ChartLabelProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      x={x}
      y={y}
      textAnchor="middle"
      fontFamily={isStrong ? FONTS.sansSemibold : FONTS.sans}
      fontSize={TEXT_STYLES.caption.fontSize}
      fill={isStrong ? colors.ink : colors.ink2}
    >
      {text}
    </Text>
  );
}
