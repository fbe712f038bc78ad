import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';
import { useTheme } from '../../../ui/theme/theme-context';

/** A dashed line, in SVG because phones cannot dash a single border. */
export function Perforation({ isVertical }: { isVertical?: boolean }): ReactElement {
  const { colors } = useTheme();
  const end = isVertical ? { x2: 0, y2: '100%' } : { x2: '100%', y2: 0 };
  return (
    <View aria-hidden style={isVertical ? styles.vertical : styles.horizontal}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line x1={0} y1={0} {...end} stroke={colors.edge} strokeWidth={2} strokeDasharray="6 5" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ horizontal: { height: 1 }, vertical: { width: 1 } });
