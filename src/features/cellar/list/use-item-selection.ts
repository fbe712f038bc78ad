import { useCallback, useState } from 'react';
import type { ItemGroup } from '../../../domain/cellar/item-groups';

export interface ItemSelection {
  isActive: boolean;
  /** The items of the checked rows. A row that the filter hides is excluded, so no action reaches it unseen. */
  itemIds: string[];
  isChecked: (group: ItemGroup) => boolean;
  /** Also starts the selection. */
  toggleGroup: (group: ItemGroup) => void;
  selectAll: () => void;
  selectNone: () => void;
  endSelection: () => void;
}

function listItemIds(groups: ItemGroup[]): string[] {
  return groups.flat().map((item) => item.id);
}

function containsGroup(ids: ReadonlySet<string> | null, group: ItemGroup): boolean {
  return ids !== null && group.every((item) => ids.has(item.id));
}

export function useItemSelection(groups: ItemGroup[]): ItemSelection {
  const [checkedIds, setCheckedIds] = useState<ReadonlySet<string> | null>(null);
  const isChecked = (group: ItemGroup): boolean => containsGroup(checkedIds, group);

  const toggleGroup = useCallback((group: ItemGroup) => {
    setCheckedIds((previousIds) => {
      const wasChecked = containsGroup(previousIds, group);
      const ids = new Set(previousIds);
      for (const { id } of group) {
        if (wasChecked) ids.delete(id);
        else ids.add(id);
      }
      return ids;
    });
  }, []);

  return {
    isActive: checkedIds !== null,
    itemIds: checkedIds === null ? [] : listItemIds(groups.filter(isChecked)),
    isChecked,
    toggleGroup,
    selectAll: () => setCheckedIds(new Set(listItemIds(groups))),
    selectNone: () => setCheckedIds(new Set()),
    endSelection: () => setCheckedIds(null),
  };
}
