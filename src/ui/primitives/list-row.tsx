import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { createStylesHook } from '../theme/theme-context';
import { SIZES, SPACING } from '../theme/tokens';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ListRowProps {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  /** The current choice. */
  value?: string;
  /** Secondary text at the right end. */
  hint?: string;
  isDestructive?: boolean;
}

/** A ruled row that opens a screen or a sheet. */
export function ListRow({ label, onPress, icon, value, hint, isDestructive }: ListRowProps): ReactElement {
  const styles = useStyles();
  const details = [value, hint].filter(Boolean).join(', ');
  return (
    <Touchable label={details ? `${label}: ${details}` : label} onPress={onPress} style={styles.row}>
      {icon && <Icon icon={icon} color={isDestructive ? 'red' : 'ink2'} />}
      <Text color={isDestructive ? 'red' : 'ink'} style={styles.label}>
        {label}
      </Text>
      {value !== undefined && (
        <Text color="ink2" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {hint !== undefined && (
        <Text variant="meta" color="ink2" align="right" style={styles.hint}>
          {hint}
        </Text>
      )}
      <Icon icon={ChevronRight} size={16} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    minHeight: SIZES.formRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  label: { flex: 1 },
  value: { maxWidth: '62%' },
  hint: { maxWidth: '45%' },
}));
