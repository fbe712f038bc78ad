import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { createStylesHook } from '../theme/theme-context';
import { SIZES, SPACING } from '../theme/tokens';

/** Takes the height of the button that it replaces. `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <Text color="ink2">{label}</Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { minHeight: SIZES.button, justifyContent: 'center', gap: SPACING.sm },
  track: { height: 4, backgroundColor: colors.rule },
  bar: { height: '100%', backgroundColor: colors.action },
}));
