import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { useTheme } from '../theme/theme-context';
import { LIGHT_THEME } from '../theme/themes';

export interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View>
      <Switch
        accessible
        accessibilityLabel={label}
        accessibilityState={{ checked: isOn }}
        value={isOn}
        onValueChange={onChange}
        thumbColor={LIGHT_THEME.colors.page}
        trackColor={{ false: colors.edge, true: colors.action }}
        ios_backgroundColor={colors.edge}
      />
    </View>
  );
}
