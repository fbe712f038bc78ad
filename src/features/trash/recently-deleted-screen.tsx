import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useDatabase, useDeviceStore } from '../../data/hooks/app-context';
import { useAction } from '../../data/hooks/use-action';
import { definePageDrafts } from '../../data/page-drafts';
import { purgeRecords } from '../../data/purge-records';
import { groupBy } from '../../domain/lists';
import { createTombstone } from '../../domain/records/record';
import { Row, Stack } from '../../ui/layout/stack';
import { ConfirmSheet } from '../../ui/overlays/confirm-sheet';
import { Button } from '../../ui/primitives/button';
import { EmptyState } from '../../ui/primitives/empty-state';
import { Notice } from '../../ui/primitives/notice';
import { Rule } from '../../ui/primitives/rule';
import { Text } from '../../ui/primitives/text';
import { ListScreen } from '../../widgets/navigation/list-screen';
import { DeletedEntryRow } from './deleted-entry-row';
import { useDeletedEntries, type DeletedEntry } from './use-deleted-entries';

function PurgeSheet({ entries, onClose }: { entries: DeletedEntry[]; onClose: () => void }): ReactElement {
  const database = useDatabase();
  const deviceStore = useDeviceStore();
  const purge = useAction('Delete forever', async () => {
    for (const [collection, group] of groupBy(entries, (entry) => entry.collection)) {
      await purgeRecords(
        database,
        collection,
        group.map((entry) => createTombstone(entry.id, entry.tombstoneLabel)),
      );
    }
    for (const { collection, id } of entries) {
      if (collection === 'pages') deviceStore.remove(definePageDrafts(id));
    }
    onClose();
  });
  const subject = entries.length === 1 ? entries[0]?.title : `All ${entries.length}`;
  return (
    <ConfirmSheet
      isDestructive
      title="Delete forever?"
      message={`${subject} will be erased here and on every device that you sync. This cannot be undone.`}
      confirmLabel="Delete forever"
      error={purge.error}
      onConfirm={purge.run}
      onCancel={onClose}
    />
  );
}

export function RecentlyDeletedScreen(): ReactElement {
  const database = useDatabase();
  const entries = useDeletedEntries();
  const [entriesToPurge, setEntriesToPurge] = useState<DeletedEntry[] | null>(null);
  const restore = useAction('Restore deleted records', async (entriesToRestore: DeletedEntry[]) => {
    for (const [collection, group] of groupBy(entriesToRestore, (entry) => entry.collection)) {
      await database[collection].setDeleted(
        group.map(({ id }) => id),
        false,
      );
    }
  });

  const header = (
    <Stack>
      <Text color="ink2">These stay here until you delete them forever.</Text>
      {entries.length > 1 && (
        <Row canWrap>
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
