import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useToday } from '../../../data/hooks/use-today';
import { countItemsByYear } from '../../../domain/cellar/year-counts';
import type { CellarItem } from '../../../domain/records/schemas';
import { formatCount } from '../../../domain/text/format-text';
import { YearChart } from '../../../ui/drawings/year-chart';
import { Row } from '../../../ui/layout/stack';
import { Text } from '../../../ui/primitives/text';
import { createStylesHook } from '../../../ui/theme/theme-context';
import { ChartFigure } from '../../../widgets/chart-figure';

function LegendEntry({ label, isAged }: { label: string; isAged?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Row gap="xs">
      <View style={[styles.swatch, isAged && styles.agedSwatch]} />
      <Text variant="caption" color="ink2">
        {label}
      </Text>
    </Row>
  );
}

export const ItemsByYear = memo(function ItemsByYear({
  items,
}: {
  items: CellarItem[];
}): ReactElement | null {
  const counts = countItemsByYear(items, useToday());
  if (counts.length === 0) return null;
  const datedCount = counts.reduce((sum, { itemCount }) => sum + itemCount, 0);
  const agedCount = counts.reduce((sum, count) => sum + count.agedCount, 0);
  const entries = [
    ...counts.map(({ year, itemCount }) => ({ name: String(year), itemCount })),
    { name: 'No date', itemCount: items.length - datedCount },
    { name: 'Past one year, in all', itemCount: agedCount },
  ]
    .filter(({ itemCount }) => itemCount > 0)
    .map(({ name, itemCount }) => ({ name, value: formatCount(itemCount, 'item') }));
  return (
    <ChartFigure
      title="By year cellared"
      legend={
        <Row canWrap>
          <LegendEntry isAged label="Past one year" />
          <LegendEntry label="Younger" />
        </Row>
      }
      entries={entries}
      renderChart={(width) => <YearChart counts={counts} width={width} />}
    />
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  swatch: {
    width: 15,
    height: 8,
    borderRadius: 2.5,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.page,
  },
  agedSwatch: { borderColor: colors.gilt, backgroundColor: colors.foil },
}));
