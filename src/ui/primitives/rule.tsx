import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme/theme-context';

/** A horizontal line: faint between rows, strong under a heading, double under a total or a volume. */
export function Rule({ variant = 'faint' }: { variant?: 'faint' | 'strong' | 'double' }): ReactElement {
  return <View style={useStyles()[variant]} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  faint: { height: 1, backgroundColor: colors.rule },
  strong: { height: 1, backgroundColor: colors.ink },
  double: { height: 4, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.ink },
}));
