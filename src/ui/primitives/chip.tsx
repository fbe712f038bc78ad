import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../theme/theme-context';
import { RADII, SIZES, SPACING } from '../theme/tokens';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** A fuller name for screen readers. It must contain `label`. */
  accessibleLabel?: string;
  /** A menu chip opens a sheet. The others have the role of their name. */
  kind?: 'button' | 'menu' | 'radio' | 'checkbox';
  isSelected?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibleLabel = label,
  kind = 'button',
  isSelected = false,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const isCheckable = kind === 'radio' || kind === 'checkbox';
  return (
    <Touchable
      label={accessibleLabel}
      role={isCheckable ? kind : 'button'}
      aria-checked={isCheckable ? isSelected : undefined}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, kind === 'menu' && styles.menu, isSelected && styles.selected]}>
        <Text
          variant={isSelected ? 'metaStrong' : 'meta'}
          color={isSelected ? 'onAction' : 'ink'}
          style={styles.label}
        >
          {label}
        </Text>
        {kind === 'menu' && <Icon icon={ChevronDown} size={14} color={isSelected ? 'onAction' : 'ink2'} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
    justifyContent: 'center',
    borderRadius: RADII.chip,
  },
  chip: {
    minHeight: SIZES.chip,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.chip,
    borderWidth: 1,
    borderColor: colors.edge,
  },
  menu: { backgroundColor: colors.well, borderColor: colors.well, paddingRight: SPACING.sm },
  selected: { backgroundColor: colors.action, borderColor: colors.action },
  label: { flexShrink: 1 },
}));
