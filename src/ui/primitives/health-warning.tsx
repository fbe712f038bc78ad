import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme/theme-context';
import { SPACING } from '../theme/tokens';
import { Text } from './text';

export function HealthWarning(): ReactElement {
  return (
    <View style={useStyles().box}>
      <Text variant="label">Health warning</Text>
      <Text variant="prose">
        Smoking causes cancer, heart disease and lung disease. Nicotine is addictive. No form of tobacco is
        safe.
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    gap: 2,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: colors.ink,
  },
}));
