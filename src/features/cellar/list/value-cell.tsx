import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { getGroupCost, getGroupValue } from '../../../domain/cellar/cellar-totals';
import type { ItemGroup } from '../../../domain/cellar/item-groups';
import { groupBy } from '../../../domain/lists';
import { formatMoney } from '../../../domain/quantities/money';
import { Text } from '../../../ui/primitives/text';
import { createStylesHook } from '../../../ui/theme/theme-context';

/** Limits the growth of a row's figures, so that large text leaves room for the name. */
export const MAX_FIGURE_SCALE = 1.3;
const MIN_COLUMN_WIDTH = 76;
/** The widths of "cost " and of one character of an amount, in the caption style. */
const COST_PREFIX_WIDTH = 27;
const CHARACTER_WIDTH = 6.2;
/** A longer value is set smaller. */
const MAX_LARGE_VALUE_LENGTH = 7;

/** The width that fits the longest amount of `groups`, at the default text size. */
export function getValueColumnWidth(groups: readonly ItemGroup[], locale: string): number {
  const amounts = groups
    .flatMap((group) => [getGroupValue(group), getGroupCost(group)])
    .filter((amount) => amount !== null);
  const textLengths = Array.from(
    groupBy(amounts, ({ currency }) => currency),
    ([currency, currencyAmounts]) => {
      const minorUnits = currencyAmounts.reduce((max, amount) => Math.max(max, amount.minorUnits), 0);
      return formatMoney({ minorUnits, currency }, locale).length;
    },
  );
  return Math.max(
    MIN_COLUMN_WIDTH,
    Math.ceil(COST_PREFIX_WIDTH + CHARACTER_WIDTH * Math.max(0, ...textLengths)),
  );
}

interface ValueCellProps {
  value: string;
  cost: string | null;
  columnWidth: number;
}

export function ValueCell({ value, cost, columnWidth }: ValueCellProps): ReactElement {
  const styles = useStyles();
  const width = columnWidth * Math.min(useWindowDimensions().fontScale, MAX_FIGURE_SCALE);
  const textProps = { align: 'right', maxFontSizeMultiplier: MAX_FIGURE_SCALE } as const;
  return (
    <View style={[styles.cell, { width }]}>
      <Text {...textProps} variant={value.length > MAX_LARGE_VALUE_LENGTH ? 'metaStrong' : 'row'}>
        {value}
      </Text>
      {cost !== null && (
        <Text {...textProps} variant="caption" color="ink2">
          {cost}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cell: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: 5,
    borderLeftWidth: 1,
    borderColor: colors.marginLine,
  },
}));
