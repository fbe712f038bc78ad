import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Row } from '../../../ui/layout/stack';
import { useIsNarrow } from '../../../ui/layout/use-is-narrow';
import { useWrappingStyle } from '../../../ui/layout/use-wrapping-style';
import { Icon, type IconComponent } from '../../../ui/primitives/icon';
import { useRuledRowStyles } from '../../../ui/primitives/ruled-row-styles';
import { Text } from '../../../ui/primitives/text';
import { Touchable } from '../../../ui/primitives/touchable';

const LABEL_WIDTH = 42;
const MIN_VALUE_WIDTH = 110;

interface EditorRowProps {
  icon: IconComponent;
  label: string;
  /** Undefined when nothing is chosen. */
  value: string | undefined;
  /** Where a prefilled `value` came from. Left out where the row is too narrow for it. */
  hint?: string;
  renderSheet: (closeSheet: () => void) => ReactElement;
}

/** A ruled row that shows one field of the page and opens a sheet to change it. */
export function EditorRow({ icon, label, value, hint, renderSheet }: EditorRowProps): ReactElement {
  const { row } = useRuledRowStyles();
  const { fontScale } = useWindowDimensions();
  const valueStyle = useWrappingStyle(MIN_VALUE_WIDTH);
  const [isOpen, setIsOpen] = useState(false);
  const valueText = value ?? 'None';
  const visibleHint = useIsNarrow() ? undefined : hint;
  const details = [valueText, visibleHint].filter(Boolean).join(', ');
  return (
    <>
      <Touchable label={`${label}: ${details}`} onPress={() => setIsOpen(true)} style={row}>
        <Icon icon={icon} />
        <Row canWrap gap="md" style={styles.texts}>
          <Text color="ink2" style={{ minWidth: LABEL_WIDTH * fontScale }}>
            {label}
          </Text>
          <Text color={value ? 'ink' : 'ink2'} style={valueStyle}>
            {valueText}
          </Text>
        </Row>
        {visibleHint !== undefined && (
          <Text variant="meta" color="ink2">
            {visibleHint}
          </Text>
        )}
        <Icon icon={ChevronRight} size={16} />
      </Touchable>
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
