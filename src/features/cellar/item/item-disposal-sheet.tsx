import { useState, type ReactElement } from 'react';
import { useDatabase } from '../../../data/hooks/app-context';
import type { ItemGroup } from '../../../domain/cellar/item-groups';
import { DisposalSheet } from '../../../widgets/disposal-sheet';
import { ScopeField } from '../scope-field';

/** Marks the first item of `group`, or all of it, as sold, traded or given away. */
export function ItemDisposalSheet({
  group,
  onClose,
}: {
  group: ItemGroup;
  onClose: () => void;
}): ReactElement {
  const { cellarItems } = useDatabase();
  const [isAll, setIsAll] = useState(false);
  const [item] = group;
  const itemIds = isAll ? group.map(({ id }) => id) : [item.id];
  return (
    <DisposalSheet
      acquiredAt={item.purchasedAt}
      onSave={(disposal) => cellarItems.setFields(itemIds, { disposal })}
      onClose={onClose}
    >
      <ScopeField itemCount={group.length} isAll={isAll} onChange={setIsAll} />
    </DisposalSheet>
  );
}
