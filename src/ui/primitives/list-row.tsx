import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../layout/stack';
import { useWrappingStyle } from '../layout/use-wrapping-style';
import { Icon, type IconComponent } from './icon';
import { useRuledRowStyles } from './ruled-row-styles';
import { Text } from './text';
import { Touchable } from './touchable';

const MIN_LABEL_WIDTH = 88;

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
  const labelStyle = useWrappingStyle(MIN_LABEL_WIDTH);
  const details = [value, hint].filter(Boolean).join(', ');
  return (
    <Touchable label={details ? `${label}: ${details}` : label} onPress={onPress} style={row}>
      {icon && <Icon icon={icon} color={isDestructive ? 'red' : 'ink2'} />}
      <Row canWrap gap="md" style={styles.texts}>
        <Text color={isDestructive ? 'red' : 'ink'} style={labelStyle}>
          {label}
        </Text>
        {value !== undefined && <Text color="ink2">{value}</Text>}
        {hint !== undefined && (
          <Text variant="meta" color="ink2">
            {hint}
          </Text>
        )}
      </Row>
      <Icon icon={ChevronRight} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
