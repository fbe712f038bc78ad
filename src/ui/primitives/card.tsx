import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStylesHook } from '../theme/theme-context';
import { RADII, SPACING } from '../theme/tokens';

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[useStyles().card, style]} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.page,
  },
}));
