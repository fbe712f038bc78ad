import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePreferences } from '../../../data/hooks/use-preferences';
import { CELLAR_STATE_LABELS, type CellarState } from '../../../domain/cellar/cellar-state';
import { computeTotals, type CellarTotals } from '../../../domain/cellar/cellar-totals';
import { formatAmounts } from '../../../domain/cellar/item-text';
import { formatNumber } from '../../../domain/quantities/format-number';
import { formatCompactMoney } from '../../../domain/quantities/money';
import { formatWeight } from '../../../domain/quantities/weight';
import type { Money } from '../../../domain/records/schemas';
import { formatCount, joinDetails } from '../../../domain/text/format-text';
import { Fill, Row } from '../../../ui/layout/stack';
import { useIsNarrow } from '../../../ui/layout/use-is-narrow';
import { Rule } from '../../../ui/primitives/rule';
import { Text } from '../../../ui/primitives/text';
import { SPACING, TEXT_STYLES } from '../../../ui/theme/tokens';
import type { Ledger } from './use-ledger';

const MAX_HERO_LENGTH = 7;

function MoneyTotal({ label, amounts }: { label: string; amounts: Money[] }): ReactElement {
  const { locale } = usePreferences();
  const isNarrow = useIsNarrow();
  const [mainAmount] = amounts;
  const mainText = mainAmount ? formatCompactMoney(mainAmount, locale) : '–';
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${formatAmounts(amounts, locale) || 'unknown'}`}
      style={styles.money}
    >
      <Text variant="label" color="ink2">
        {label}
      </Text>
      <Text
        variant={isNarrow || mainText.length > MAX_HERO_LENGTH ? 'heroSmall' : 'hero'}
        maxFontSizeMultiplier={1.4}
        style={styles.mainAmount}
      >
        {mainText}
      </Text>
    </View>
  );
}

function QuantityTotal({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.quantity}>
      <Text variant="label" color="ink2">
        {label}
      </Text>
      <Text variant="section">{value}</Text>
    </View>
  );
}

/** "5 sealed, 1 open". */
function describeStates({ countByState }: CellarTotals, locale: string): string {
  return (Object.entries(countByState) as [CellarState, number][])
    .filter(([, count]) => count > 0)
    .map(([state, count]) => `${formatNumber(count, locale)} ${CELLAR_STATE_LABELS[state].toLowerCase()}`)
    .join(', ');
}

function describeUnknowns({ unvaluedCount, unweighedCount }: CellarTotals): string {
  return joinDetails([
    unvaluedCount > 0 && `${formatCount(unvaluedCount, 'item has', 'items have')} no value`,
    unweighedCount > 0 && `${formatCount(unweighedCount, 'has', 'have')} no weight`,
  ]);
}

/** The totals of the items that match the filter. `children` sit beside the details. */
export function TotalsHeader({ ledger, children }: { ledger: Ledger; children?: ReactNode }): ReactElement {
  const { matchingItems: items, isHistory } = ledger;
  const { locale, weightSystem, currency } = usePreferences();
  const totals = useMemo(() => computeTotals(items), [items]);
  // Items in the history have left the total value, so only their cost is summed.
  const amounts = isHistory ? totals.costs : totals.values;
  const costText = !isHistory && totals.costs.length > 0 && `Cost ${formatAmounts(totals.costs, locale)}`;
  const isWeightUnknown = totals.grams === 0 && totals.unweighedCount > 0;
  const details = [joinDetails([costText, describeStates(totals, locale)]), describeUnknowns(totals)];
  return (
    <View>
      <View style={styles.figures}>
        <MoneyTotal
          label={isHistory ? 'Total cost' : 'Total value'}
          amounts={items.length === 0 ? [{ minorUnits: 0, currency }] : amounts}
        />
        <View style={styles.quantities}>
          <QuantityTotal
            label="Weight"
            value={isWeightUnknown ? '–' : formatWeight(totals.grams, weightSystem, locale)}
          />
          <QuantityTotal
            label={items.every((item) => item.container === 'tin') ? 'Tins' : 'Items'}
            value={formatNumber(items.length, locale)}
          />
        </View>
      </View>
      {amounts.length > 1 && (
        <Text aria-hidden variant="subtitle" style={styles.otherAmounts}>
          plus {formatAmounts(amounts.slice(1), locale)}
        </Text>
      )}
      <Rule variant="double" />
      <Row gap="md">
        <Fill style={styles.details}>
          {details.filter(Boolean).map((line) => (
            <Text key={line} variant="meta" color="ink2">
              {line}
            </Text>
          ))}
        </Fill>
        {children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, marginTop: SPACING.sm },
  money: { flexGrow: 1 },
  mainAmount: { lineHeight: TEXT_STYLES.hero.lineHeight },
  otherAmounts: { marginTop: -SPACING.sm, marginBottom: SPACING.xs },
  quantities: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignContent: 'stretch',
    columnGap: SPACING.lg,
    marginLeft: 'auto',
  },
  quantity: {
    minWidth: 40,
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingBottom: SPACING.sm,
  },
  details: { paddingVertical: SPACING.sm },
});
