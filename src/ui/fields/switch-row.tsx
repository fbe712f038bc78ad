import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Fill } from '../layout/stack';
import { Icon, type IconComponent } from '../primitives/icon';
import { useRuledRowStyles } from '../primitives/ruled-row-styles';
import { Text } from '../primitives/text';
import { Toggle, type ToggleProps } from './toggle';

interface SwitchRowProps extends ToggleProps {
  icon?: IconComponent;
  description?: string;
}

export function SwitchRow({ icon, label, description, isOn, onChange }: SwitchRowProps): ReactElement {
  const { row } = useRuledRowStyles();
  return (
    <View style={row}>
      {icon && <Icon icon={icon} />}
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
