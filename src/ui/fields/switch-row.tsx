import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Fill } from '../layout/stack';
import { useRuledRowStyles } from '../primitives/ruled-row-styles';
import { Text } from '../primitives/text';
import { Toggle, type ToggleProps } from './toggle';

export function SwitchRow({
  label,
  description,
  isOn,
  onChange,
}: ToggleProps & { description?: string }): ReactElement {
  const { row } = useRuledRowStyles();
  return (
    <View style={row}>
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
