import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';
import { useTheme } from '../theme/theme-context';
import { SPACING } from '../theme/tokens';

/** Fills the rest of a row with dots at the text's baseline, in SVG because phones cannot dot a single border. */
export function DotLeader(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.leader}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line x2="100%" stroke={colors.edge} strokeWidth={2} strokeDasharray="1 4" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ leader: { flex: 1, height: 1, marginTop: SPACING.sm } });
