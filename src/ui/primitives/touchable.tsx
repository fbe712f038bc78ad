import type { ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { getKeyboardProps } from './keyboard-props';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** The accessible name. Required, so that no control goes without one. */
  label: string;
  /**
   * For a control that shows more text than `label` holds. A browser then names it by that text, so that voice
   * control can address it by what is on screen.
   */
  isNamedByContent?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control. */
export function Touchable({
  label,
  isNamedByContent,
  role = 'button',
  onPress,
  style,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      {...getKeyboardProps()}
      {...props}
      role={role}
      aria-label={isNamedByContent && Platform.OS === 'web' ? undefined : label}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
