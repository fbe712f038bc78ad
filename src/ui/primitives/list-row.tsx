import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { useRuledRowStyles } from './ruled-row-styles';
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
  const { row } = useRuledRowStyles();
  const details = [value, hint].filter(Boolean).join(', ');
  return (
    <Touchable label={details ? `${label}: ${details}` : label} onPress={onPress} style={row}>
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

const styles = StyleSheet.create({
  label: { flex: 1 },
  value: { maxWidth: '62%' },
  hint: { maxWidth: '45%' },
});
