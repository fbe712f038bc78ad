import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDatabase } from '../../data/hooks/app-context';
import { useAction } from '../../data/hooks/use-action';
import { groupBy } from '../../domain/lists';
import { Row, Stack } from '../../ui/layout/stack';
import { Button } from '../../ui/primitives/button';
import { EmptyState } from '../../ui/primitives/empty-state';
import { Notice } from '../../ui/primitives/notice';
import { Rule } from '../../ui/primitives/rule';
import { Text } from '../../ui/primitives/text';
import { SPACING } from '../../ui/theme/tokens';
import { ListScreen } from '../../widgets/navigation/list-screen';
import { DeletedEntryRow } from './deleted-entry-row';
import { PurgeSheet } from './purge-sheet';
import { useDeletedEntries, type DeletedEntry } from './use-deleted-entries';

export function RecentlyDeletedScreen(): ReactElement {
  const database = useDatabase();
  const entries = useDeletedEntries();
  const [entriesToPurge, setEntriesToPurge] = useState<DeletedEntry[] | null>(null);
  const restore = useAction('Restore deleted records', async (entriesToRestore: DeletedEntry[]) => {
    for (const [collection, group] of groupBy(entriesToRestore, (entry) => entry.collection)) {
      await database[collection].setDeleted(
        group.flatMap((entry) => entry.recordIds),
        false,
      );
    }
  });

  const header = (
    <Stack>
      <Text color="ink2">These stay here until you delete them forever.</Text>
      {entries.length > 1 && (
        <Row canWrap style={styles.actions}>
          <Button isCompact variant="outline" label="Restore all" onPress={() => restore.run(entries)} />
          <Button
            isCompact
            variant="danger"
            label="Delete all forever"
            onPress={() => setEntriesToPurge(entries)}
          />
        </Row>
      )}
      <Notice isError message={restore.error} />
      <Rule variant="double" />
    </Stack>
  );
  return (
    <>
      <ListScreen
        title="Recently deleted"
        data={entries}
        renderItem={({ item }) => (
          <DeletedEntryRow
            entry={item}
            onRestore={() => restore.run([item])}
            onPurge={() => setEntriesToPurge([item])}
          />
        )}
        ListHeaderComponent={entries.length > 0 ? header : undefined}
        ListEmptyComponent={
          <EmptyState
            icon={Trash}
            title="Nothing deleted"
            message="Deleted pages, tins, pipes and blends wait here until you restore them."
          />
        }
      />
      {entriesToPurge && <PurgeSheet entries={entriesToPurge} onClose={() => setEntriesToPurge(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ actions: { rowGap: SPACING.sm } });
