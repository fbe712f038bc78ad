import type { ReactElement } from 'react';
import { useRecords } from '../../data/hooks/use-records';
import { formatBlendName } from '../../domain/catalog/blend-name';
import { compareNames } from '../../domain/text/compare-names';
import { LeafIcon } from '../../ui/drawings/glyphs';
import { EmptyState } from '../../ui/primitives/empty-state';
import { ListRow } from '../../ui/primitives/list-row';
import { ListScreen } from '../../widgets/navigation/list-screen';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';

export function CustomBlendsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { active } = useRecords('customBlends');
  const sortedBlends = [...active].sort((left, right) =>
    compareNames(formatBlendName(left), formatBlendName(right)),
  );
  return (
    <ListScreen
      title="Custom blends"
      data={sortedBlends}
      renderItem={({ item }) => (
        <ListRow
          label={formatBlendName(item)}
          hint={item.style ?? undefined}
          onPress={() => navigation.navigate('Blend', { blendId: item.id })}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon={LeafIcon}
          title="No custom blends"
          message="When the catalog lacks a blend, add it from the search on a page or a cellar item."
        />
      }
    />
  );
}
