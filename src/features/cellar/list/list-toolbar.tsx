import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { GroupOrder } from '../../../domain/cellar/group-order';
import { Row } from '../../../ui/layout/stack';
import { OptionSheet } from '../../../ui/overlays/option-sheet';
import { Button } from '../../../ui/primitives/button';
import { Rule } from '../../../ui/primitives/rule';
import { SPACING } from '../../../ui/theme/tokens';
import type { Ledger } from './use-ledger';

const ORDER_LABELS: Record<GroupOrder, string> = {
  agedLongest: 'Aged longest',
  name: 'Name',
  value: 'Value',
  newest: 'Newest',
};
const CELLAR_ORDERS: GroupOrder[] = ['agedLongest', 'name', 'value', 'newest'];
const HISTORY_ORDERS: GroupOrder[] = ['newest', 'name', 'value'];

interface ListToolbarProps {
  ledger: Ledger;
  /** Undefined while a selection is in progress. */
  onStartSelection: (() => void) | undefined;
}

export function ListToolbar({ ledger, onStartSelection }: ListToolbarProps): ReactElement {
  const [isSorting, setIsSorting] = useState(false);
  const orders = ledger.isHistory ? HISTORY_ORDERS : CELLAR_ORDERS;
  return (
    <>
      <Row canWrap style={styles.toolbar}>
        <Button
          variant="plain"
          icon={ArrowDownWideNarrow}
          label={ORDER_LABELS[ledger.order]}
          accessibleLabel={`Sort: ${ORDER_LABELS[ledger.order]}`}
          onPress={() => setIsSorting(true)}
        />
        {onStartSelection && (
          <Button variant="plain" icon={ListChecks} label="Select" onPress={onStartSelection} />
        )}
      </Row>
      <Rule variant="strong" />
      {isSorting && (
        <OptionSheet
          label="Sort"
          options={orders.map((order) => ({ value: order, label: ORDER_LABELS[order] }))}
          value={ledger.order}
          onChange={ledger.setOrder}
          onClose={() => setIsSorting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ toolbar: { justifyContent: 'space-between', marginTop: SPACING.xs } });
