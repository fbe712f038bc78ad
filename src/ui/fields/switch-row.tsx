import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Fill } from '../layout/stack';
import { Text } from '../primitives/text';
import { createStylesHook } from '../theme/theme-context';
import { SIZES, SPACING } from '../theme/tokens';
import { Toggle, type ToggleProps } from './toggle';

export function SwitchRow({
  label,
  description,
  isOn,
  onChange,
}: ToggleProps & { description?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Fill>
        <Text>{label}</Text>
        {description !== undefined && (
          <Text variant="meta" color="ink2">
            {description}
          </Text>
        )}
      </Fill>
      <Toggle label={label} isOn={isOn} onChange={onChange} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    minHeight: SIZES.formRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
}));
