import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Handshake from 'lucide-react-native/icons/handshake';
import Split from 'lucide-react-native/icons/split';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getCellarState, isInCellar } from '../../../domain/cellar/cellar-state';
import type { ItemGroup } from '../../../domain/cellar/item-groups';
import { LeafIcon } from '../../../ui/drawings/glyphs';
import { ListRow } from '../../../ui/primitives/list-row';
import { Rule } from '../../../ui/primitives/rule';
import { DeleteSheet } from '../../../widgets/delete-sheet';
import { useAppNavigation } from '../../../widgets/navigation/use-app-navigation';
import { FinishSheet } from './finish-sheet';
import { ItemDisposalSheet } from './item-disposal-sheet';
import { SplitSheet } from './split-sheet';

type SheetName = 'verdict' | 'split' | 'disposal' | 'deleteOne';

function formatVerdict(buyAgain: boolean | null): string {
  if (buyAgain === null) return 'Not answered';
  return buyAgain ? 'Yes' : 'No';
}

/** The secondary actions on the first item of `group`. */
export function ItemMenu({ group }: { group: ItemGroup }): ReactElement {
  const navigation = useAppNavigation();
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setSheet(null);
  const [item] = group;
  const hasSeveral = group.length > 1;
  return (
    <View>
      <Rule />
      {getCellarState(item) === 'finished' && (
        <ListRow
          icon={CircleCheck}
          label="Buy again"
          hint={formatVerdict(item.buyAgain)}
          onPress={() => setSheet('verdict')}
        />
      )}
      <ListRow
        icon={BookOpen}
        label="New Page"
        onPress={() => navigation.navigate('PageEditor', { cellarItemId: item.id })}
      />
      <ListRow
        icon={LeafIcon}
        label="About this blend"
        onPress={() => navigation.push('Blend', { blendId: item.blendId })}
      />
      {isInCellar(item) && (
        <>
          <ListRow
            icon={Split}
            label={hasSeveral ? 'Split one into jars' : 'Split into jars'}
            onPress={() => setSheet('split')}
          />
          <ListRow icon={Handshake} label="Sold, traded or given away" onPress={() => setSheet('disposal')} />
        </>
      )}
      {hasSeveral && <ListRow icon={Trash} label="Delete one" onPress={() => setSheet('deleteOne')} />}

      {sheet === 'verdict' && <FinishSheet item={item} onClose={closeSheet} />}
      {sheet === 'split' && <SplitSheet item={item} onClose={closeSheet} />}
      {sheet === 'disposal' && <ItemDisposalSheet group={group} onClose={closeSheet} />}
      {sheet === 'deleteOne' && (
        // Deletes the last item, because the screen's route names the first.
        <DeleteSheet
          title={`Delete one of ${group.length}?`}
          collection="cellarItems"
          ids={group.slice(-1).map(({ id }) => id)}
          onDeleted={closeSheet}
          onCancel={closeSheet}
        />
      )}
    </View>
  );
}
