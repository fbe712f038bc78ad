import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../primitives/touchable';
import { createStylesHook } from '../theme/theme-context';
import { RADII, SIZES } from '../theme/tokens';
import type { ToggleProps } from './toggle';

/** Browsers have no switch of their own, and react-native-web's is 20 points high: too small for a thumb. */
export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={label}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: {
    height: SIZES.touchTarget,
    marginVertical: -6,
    justifyContent: 'center',
    borderRadius: RADII.field,
  },
  track: {
    width: 48,
    padding: 3,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.well,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.action, backgroundColor: colors.action },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: colors.edge },
  thumbOn: { backgroundColor: colors.onAction },
}));
