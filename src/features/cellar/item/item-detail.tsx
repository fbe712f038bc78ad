import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useBlendLookup } from '../../../data/hooks/use-blend-lookup';
import { useRecords } from '../../../data/hooks/use-records';
import { useToday } from '../../../data/hooks/use-today';
import { getDisplayHouse } from '../../../domain/catalog/blend-name';
import { findItemGroup, type ItemGroup } from '../../../domain/cellar/item-groups';
import { listBlendGroups } from '../../../domain/cellar/tin-choices';
import type { CellarItem } from '../../../domain/records/schemas';
import { getText } from '../../../domain/records/versioned-text';
import { RecordLayout } from '../../../ui/layout/record-layout';
import { RecordHeading } from '../../../ui/primitives/record-heading';
import { SectionHeading } from '../../../ui/primitives/section-heading';
import { Text } from '../../../ui/primitives/text';
import { CellarGroupLinks } from '../../../widgets/cellar-group-links';
import { DeleteSheet } from '../../../widgets/delete-sheet';
import { LinkedPages } from '../../../widgets/linked-pages';
import { useAppNavigation } from '../../../widgets/navigation/use-app-navigation';
import { OtherVersions } from '../../../widgets/other-versions';
import { ItemFacts } from './item-facts';
import { ItemMenu } from './item-menu';
import { StateActions } from './state-actions';

interface ItemDetailProps {
  item: CellarItem;
  toolbarStart?: ReactNode;
  onDeleted?: () => void;
}

function GroupPages({ group }: { group: ItemGroup }): ReactElement {
  const { active } = useRecords('pages');
  const pages = useMemo(() => {
    const itemIds = new Set<string | null>(group.map(({ id }) => id));
    return active.filter((page) => itemIds.has(page.cellarItemId));
  }, [active, group]);
  return (
    <LinkedPages
      isSingleBlend
      title="Its pages"
      pages={pages}
      emptyMessage="Pages that name this item appear here."
    />
  );
}

function OtherGroups({ item }: { item: CellarItem }): ReactElement | null {
  const { active } = useRecords('cellarItems');
  const groups = listBlendGroups(active, item.blendId, useToday()).filter((group) => !group.includes(item));
  if (groups.length === 0) return null;
  return (
    <View>
      <SectionHeading title="More of this blend" />
      <CellarGroupLinks groups={groups} />
    </View>
  );
}

/** Shows `item` with those identical to it. An action on one container applies to `item`. */
export function ItemDetail({ item, toolbarStart, onDeleted }: ItemDetailProps): ReactElement {
  const navigation = useAppNavigation();
  const blendName = useBlendLookup().getBlendName(item);
  const { active } = useRecords('cellarItems');
  const group = useMemo(() => findItemGroup(active, item), [active, item]);
  const [isDeleting, setIsDeleting] = useState(false);
  const notes = getText(item, 'notes');
  const actions = [
    {
      label: 'Edit',
      icon: PencilLine,
      onPress: () => navigation.navigate('CellarItemEditor', { itemId: item.id }),
    },
    { label: 'Delete', icon: Trash, onPress: () => setIsDeleting(true) },
  ];
  return (
    <>
      <RecordLayout toolbarStart={toolbarStart} actions={actions}>
        <RecordHeading overline={getDisplayHouse(blendName)} title={blendName.name} />
        <ItemFacts group={group} />
        {notes !== '' && (
          <Text selectable variant="subtitle">
            {notes}
          </Text>
        )}
        <OtherVersions collection="cellarItems" record={item} field="notes" />
        <StateActions group={group} />
        <ItemMenu group={group} />
        <OtherGroups item={item} />
        <GroupPages group={group} />
      </RecordLayout>
      {isDeleting && (
        <DeleteSheet
          title={group.length > 1 ? `Delete all ${group.length} items?` : 'Delete this item?'}
          collection="cellarItems"
          ids={group.map(({ id }) => id)}
          onDeleted={() => onDeleted?.()}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
