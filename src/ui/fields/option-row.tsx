import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Fill } from '../layout/stack';
import { Icon } from '../primitives/icon';
import { useRuledRowStyles } from '../primitives/ruled-row-styles';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';
import { createStylesHook } from '../theme/theme-context';

interface CheckMarkProps {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
}

interface OptionRowProps extends CheckMarkProps {
  label: string;
  description?: string;
  onPress: () => void;
}

/** The drawn state of a radio or checkbox; the row around it is the control. */
export function CheckMark({ role, isChecked }: CheckMarkProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, role === 'radio' && styles.roundMark, isChecked && styles.checkedMark]}>
      {isChecked && <Icon icon={Check} size={15} color="onAction" />}
    </View>
  );
}

export function OptionRow({ role, isChecked, label, description, onPress }: OptionRowProps): ReactElement {
  const { row } = useRuledRowStyles();
  return (
    <Touchable
      isNamedByContent
      role={role}
      aria-checked={isChecked}
      label={label}
      accessibilityHint={description}
      onPress={onPress}
      style={row}
    >
      <Fill>
        <Text variant={isChecked ? 'controlStrong' : 'control'}>{label}</Text>
        {Boolean(description) && (
          <Text variant="meta" color="ink2">
            {description}
          </Text>
        )}
      </Fill>
      <CheckMark role={role} isChecked={isChecked} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 5,
    borderWidth: 1,
    borderColor: colors.edge,
  },
  roundMark: { borderRadius: 11 },
  checkedMark: { borderColor: colors.action, backgroundColor: colors.action },
}));
