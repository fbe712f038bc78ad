import { createContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme/theme-context';
import { SIZES } from '../theme/tokens';
import { useIsWide } from './use-is-wide';
import { usePaneFocus } from './use-pane-focus';

/** Moves keyboard focus to the detail pane, which Tab reaches only after every row of the list. */
export const FocusDetailContext = createContext(() => {});

/** A list alone on a phone; on a wide window, the list beside `detail`. */
export function SplitView({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const { focusPane, paneProps } = usePaneFocus();
  return (
    <View style={styles.panes}>
      <View style={isWide ? styles.listPane : styles.fill}>
        <FocusDetailContext value={focusPane}>{list}</FocusDetailContext>
      </View>
      {isWide && (
        <View {...paneProps} style={styles.detailPane}>
          {detail}
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  detailPane: { flex: 1, outlineOffset: -2 },
  listPane: { width: SIZES.listPane, borderRightWidth: 1, borderColor: colors.rule },
}));
