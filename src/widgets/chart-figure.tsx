import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fill, Row, Stack } from '../ui/layout/stack';
import { useMeasuredWidth } from '../ui/layout/use-measured-width';
import { Sheet } from '../ui/overlays/sheet';
import { Rule } from '../ui/primitives/rule';
import { Text } from '../ui/primitives/text';
import { Touchable } from '../ui/primitives/touchable';
import { SPACING } from '../ui/theme/tokens';

interface ChartFigureProps {
  title: string;
  legend?: ReactNode;
  /** The chart's data as text. */
  entries: { name: string; value: string }[];
  renderChart: (width: number) => ReactElement;
}

/** A titled chart. Screen readers read its entries, and a tap lists them in a sheet. */
export function ChartFigure({ title, legend, entries, renderChart }: ChartFigureProps): ReactElement {
  const [width, measureProps] = useMeasuredWidth();
  const [isOpen, setIsOpen] = useState(false);
  const description = entries.map(({ name, value }) => `${name}, ${value}`).join('; ');
  return (
    <View {...measureProps}>
      <Touchable isNamedByContent label={`${title}: ${description}`} onPress={() => setIsOpen(true)}>
        <Stack gap="sm">
          <Row canWrap style={styles.heading}>
            <Text variant="label" color="ink2">
              {title}
            </Text>
            {legend}
          </Row>
          {renderChart(width)}
        </Stack>
      </Touchable>
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {/* Focusable, so that a keyboard can scroll it. */}
          <View role="list" tabIndex={0}>
            {entries.map(({ name, value }, index) => (
              <View key={index} accessible role="listitem">
                <Row style={styles.entry}>
                  <Fill>
                    <Text variant="prose">{name}</Text>
                  </Fill>
                  <Text>{value}</Text>
                </Row>
                <Rule />
              </View>
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between' },
  entry: { paddingVertical: SPACING.sm },
});
