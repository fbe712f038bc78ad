import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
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
import { Badge, ONE_YEAR_LABEL } from '../badge';
import { MAX_FIGURE_SCALE, ValueCell } from './value-cell';

export const ITEM_ROW_HEIGHTS = { regular: 66, stacked: 84 };

interface ItemRowProps {
  group: ItemGroup;
  blendName: BlendName;
  preferences: Preferences;
  today: CalendarDate;
  /** A stacked row gives the age a line of its own, which leaves more room for the name. */
  layout: keyof typeof ITEM_ROW_HEIGHTS;
  valueColumnWidth: number;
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

interface RowLinesProps {
  name: string;
  details: string;
  dateCell: DateCell;
}

function RegularLines({
  name,
  details,
  dateCell,
  isCheckbox,
}: RowLinesProps & { isCheckbox: boolean }): ReactElement {
  return (
    <Fill style={styles.lines}>
      <Row>
        <Text variant="row" numberOfLines={1} style={styles.text}>
          {name}
        </Text>
        {!isCheckbox && <Text maxFontSizeMultiplier={MAX_FIGURE_SCALE}>{dateCell.text}</Text>}
      </Row>
      <Row>
        <Text variant="meta" color="ink2" numberOfLines={1} style={styles.text}>
          {details}
        </Text>
        {/* The checkbox narrows the row, so the age moves off the name's line. */}
        {isCheckbox ? (
          <Text variant="meta">{dateCell.text}</Text>
        ) : (
          dateCell.badge !== null && <Badge label={dateCell.badge} />
        )}
      </Row>
    </Fill>
  );
}

function StackedLines({ name, details, dateCell }: RowLinesProps): ReactElement {
  return (
    <Fill style={styles.lines}>
      <Text variant="row" numberOfLines={1}>
        {name}
      </Text>
      <Text variant="meta" color="ink2" numberOfLines={1}>
        {details}
      </Text>
      <Row>
        {dateCell.text !== null && (
          <Text variant="meta" numberOfLines={1} maxFontSizeMultiplier={MAX_FIGURE_SCALE} style={styles.age}>
            {dateCell.text}
          </Text>
        )}
        {dateCell.badge !== null && <Badge label={dateCell.badge} />}
      </Row>
    </Fill>
  );
}

export const ItemRow = memo(function ItemRow(props: ItemRowProps): ReactElement {
  const {
    group,
    blendName,
    preferences,
    today,
    layout,
    valueColumnWidth,
    isSelected,
    isChecked,
    onOpen,
    onToggle,
  } = props;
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
  const lines = { name: blendName.name, details: joinDetails(details), dateCell };
  return (
    <LedgerRow
      label={[blendName.name, ...details, ...figures].filter(Boolean).join(', ')}
      isSelected={isSelected}
      isChecked={isChecked}
      onPress={() => (isCheckbox ? onToggle(group) : onOpen(item.id))}
      onLongPress={() => onToggle(group)}
    >
      {layout === 'stacked' ? (
        <StackedLines {...lines} />
      ) : (
        <RegularLines {...lines} isCheckbox={isCheckbox} />
      )}
      <ValueCell value={valueText ?? '–'} cost={costText} columnWidth={valueColumnWidth} />
    </LedgerRow>
  );
});

const styles = StyleSheet.create({ lines: { gap: 2 }, text: { flex: 1 }, age: { flexShrink: 1 } });
