import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WheelValues } from '../drawings/flavor-wheel';
import { LabelledWheel } from '../drawings/labelled-wheel';
import { useMeasuredWidth } from '../layout/use-measured-width';
import { SPACING } from '../theme/tokens';

const MAX_WHEEL_WIDTH = 320;

/** A labelled wheel, centered and sized to the width available. */
export function FittedWheel(values: WheelValues): ReactElement {
  const [width, measureProps] = useMeasuredWidth();
  return (
    <View {...measureProps} style={styles.container}>
      {width > 0 && <LabelledWheel {...values} width={Math.min(width, MAX_WHEEL_WIDTH)} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center', paddingVertical: SPACING.xs } });
