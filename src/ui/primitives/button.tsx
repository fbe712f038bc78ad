import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createStylesHook } from '../theme/theme-context';
import type { ColorName } from '../theme/themes';
import { RADII, SIZES, SPACING } from '../theme/tokens';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const CONTENT_COLORS = {
  primary: 'onAction',
  outline: 'action',
  danger: 'red',
  plain: 'action',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A fuller name for screen readers. It must contain `label`. */
  accessibleLabel?: string;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconComponent;
  /** 44 points high instead of 52, for headers and rows. A plain button always is. */
  isCompact?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  accessibleLabel = label,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      label={accessibleLabel}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.base, isCompact && styles.compact, styles[variant], style]}
    >
      {icon && <Icon icon={icon} size={19} color={color} />}
      <Text variant="controlStrong" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  base: {
    minHeight: SIZES.button,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: 14, gap: 6 },
  primary: { backgroundColor: colors.action },
  outline: { borderWidth: 1, borderColor: colors.edge },
  danger: { borderWidth: 1, borderColor: colors.red },
  plain: { minHeight: SIZES.touchTarget, paddingHorizontal: 0, gap: 6 },
  label: { flexShrink: 1 },
}));
