import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { BlendName } from '../../../domain/catalog/blend-facts';
import { getDisplayHouse } from '../../../domain/catalog/blend-name';
import {
  CELLAR_STATE_LABELS,
  getCellarState,
  getRemovalDate,
  getVerdict,
  isInCellar,
} from '../../../domain/cellar/cellar-state';
import { getGroupCost, getGroupValue } from '../../../domain/cellar/cellar-totals';
import { formatAge, getCellarAge, hasOneYearBadge } from '../../../domain/cellar/item-age';
import type { ItemGroup } from '../../../domain/cellar/item-groups';
import { formatQuantity } from '../../../domain/cellar/item-text';
import type { CalendarDate } from '../../../domain/dates/calendar-date';
import { formatDate } from '../../../domain/dates/format-date';
import type { Preferences } from '../../../domain/preferences';
import { formatCompactMoney } from '../../../domain/quantities/money';
import type { CellarItem } from '../../../domain/records/schemas';
import { joinDetails } from '../../../domain/text/format-text';
import { Fill, Row } from '../../../ui/layout/stack';
import { LedgerRow } from '../../../ui/primitives/ledger-row';
import { Text } from '../../../ui/primitives/text';
import { createStylesHook } from '../../../ui/theme/theme-context';
import { Badge, ONE_YEAR_LABEL } from '../badge';

export const ITEM_ROW_HEIGHT = 66;
const VALUE_COLUMN_WIDTH = 76;
/** A longer amount is set smaller, to fit VALUE_COLUMN_WIDTH. */
const MAX_LARGE_AMOUNT_LENGTH = 7;
/** Limits the growth of the figures, so that large text leaves room for the name. */
const MAX_FIGURE_SCALE = 1.3;

interface ItemRowProps {
  group: ItemGroup;
  blendName: BlendName;
  preferences: Preferences;
  today: CalendarDate;
  isSelected: boolean;
  /** Undefined unless many are being selected. */
  isChecked: boolean | undefined;
  onOpen: (itemId: string) => void;
  onToggle: (group: ItemGroup) => void;
}

interface DateCell {
  text: string | null;
  accessibleText: string | null;
  badge: string | null;
}

/** The age of an item in the cellar, or the month in which it left. */
function getDateCell(item: CellarItem, today: CalendarDate, locale: string): DateCell {
  if (isInCellar(item)) {
    const age = getCellarAge(item, today);
    const badge = hasOneYearBadge(item, today) ? ONE_YEAR_LABEL : null;
    return { text: age && formatAge(age, 'short'), accessibleText: age && formatAge(age), badge };
  }
  const date = getRemovalDate(item);
  const text = date && formatDate(date.slice(0, 'YYYY-MM'.length), locale);
  return { text, accessibleText: text, badge: getVerdict(item) ? 'Buy again' : null };
}

function ValueCell({ value, cost }: { value: string; cost: string | null }): ReactElement {
  const styles = useStyles();
  const width = VALUE_COLUMN_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FIGURE_SCALE);
  return (
    <View style={[styles.valueCell, { width }]}>
      <Text
        variant={value.length > MAX_LARGE_AMOUNT_LENGTH ? 'metaStrong' : 'row'}
        align="right"
        maxFontSizeMultiplier={MAX_FIGURE_SCALE}
      >
        {value}
      </Text>
      {cost !== null && (
        <Text variant="caption" color="ink2" align="right" maxFontSizeMultiplier={MAX_FIGURE_SCALE}>
          {cost}
        </Text>
      )}
    </View>
  );
}

export const ItemRow = memo(function ItemRow(props: ItemRowProps): ReactElement {
  const { group, blendName, preferences, today, isSelected, isChecked, onOpen, onToggle } = props;
  const styles = useStyles();
  const [item] = group;
  const state = getCellarState(item);
  const isCheckbox = isChecked !== undefined;
  const dateCell = getDateCell(item, today, preferences.locale);
  const [value, cost] = [getGroupValue(group), getGroupCost(group)];
  const valueText = value && formatCompactMoney(value, preferences.locale);
  const costText = cost && `cost ${formatCompactMoney(cost, preferences.locale)}`;
  const details = [
    formatQuantity(group, preferences),
    state !== 'sealed' && CELLAR_STATE_LABELS[state],
    getDisplayHouse(blendName),
    isInCellar(item) && item.location,
  ];
  const figures = [dateCell.accessibleText, dateCell.badge, `value ${valueText ?? 'unknown'}`, costText];
  return (
    <LedgerRow
      label={[blendName.name, ...details, ...figures].filter(Boolean).join(', ')}
      isSelected={isSelected}
      isChecked={isChecked}
      onPress={() => (isCheckbox ? onToggle(group) : onOpen(item.id))}
      onLongPress={() => onToggle(group)}
    >
      <Fill style={styles.lines}>
        <Row>
          <Text variant="row" numberOfLines={1} style={styles.text}>
            {blendName.name}
          </Text>
          {!isCheckbox && <Text maxFontSizeMultiplier={MAX_FIGURE_SCALE}>{dateCell.text}</Text>}
        </Row>
        <Row>
          <Text variant="meta" color="ink2" numberOfLines={1} style={styles.text}>
            {joinDetails(details)}
          </Text>
          {/* The checkbox narrows the row, so the age moves off the name's line. */}
          {isCheckbox ? (
            <Text variant="meta">{dateCell.text}</Text>
          ) : (
            dateCell.badge !== null && <Badge label={dateCell.badge} />
          )}
        </Row>
      </Fill>
      <ValueCell value={valueText ?? '–'} cost={costText} />
    </LedgerRow>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  lines: { gap: 2 },
  text: { flex: 1 },
  valueCell: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: 5,
    borderLeftWidth: 1,
    borderColor: colors.marginLine,
  },
}));
