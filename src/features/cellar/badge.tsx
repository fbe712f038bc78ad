import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/primitives/text';
import { createStylesHook } from '../../ui/theme/theme-context';

export const ONE_YEAR_LABEL = '1 year+';

export function Badge({ label }: { label: string }): ReactElement {
  return (
    <View style={useStyles().badge}>
      <Text variant="captionStrong" color="cover" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  badge: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: 4, backgroundColor: colors.foil },
}));
