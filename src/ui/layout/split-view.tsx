import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme/theme-context';
import { SIZES } from '../theme/tokens';
import { useIsWide } from './use-is-wide';

/** A list alone on a phone; on a wide window, the list beside `detail`. */
export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <View style={styles.panes}>
      <View style={isWide ? styles.listPane : styles.fill}>{list}</View>
      {isWide && <View style={styles.fill}>{detail}</View>}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  listPane: { width: SIZES.listPane, borderRightWidth: 1, borderColor: colors.rule },
}));
