import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconComponent } from '../../ui/primitives/icon';
import { Text } from '../../ui/primitives/text';
import { Touchable } from '../../ui/primitives/touchable';
import { createStylesHook } from '../../ui/theme/theme-context';

interface TabButtonProps {
  label: string;
  icon: IconComponent;
  isSelected: boolean;
  /** A `button` stands outside the tab list. */
  role?: 'tab' | 'button';
  isInRail?: boolean;
  onPress: () => void;
}

export function TabButton({
  label,
  icon,
  isSelected,
  role = 'tab',
  isInRail,
  onPress,
}: TabButtonProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'action' : 'ink2';
  return (
    <Touchable
      role={role}
      {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-current': isSelected || undefined })}
      label={label}
      onPress={onPress}
      style={[styles.button, isInRail ? styles.railButton : styles.barButton]}
    >
      {isSelected && (
        <View style={[styles.indicator, isInRail ? styles.railIndicator : styles.barIndicator]} />
      )}
      <Icon icon={icon} size={24} color={color} />
      <Text variant={isSelected ? 'captionStrong' : 'caption'} color={color} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', gap: 2, outlineOffset: -3 },
  barButton: { flex: 1, minHeight: 56 },
  railButton: { minHeight: 68 },
  indicator: { position: 'absolute', backgroundColor: colors.action },
  barIndicator: { top: -1, width: 32, height: 2 },
  railIndicator: { left: 0, width: 3, height: 40 },
}));
