import type { ReactElement } from 'react';
import { useDatabase, useDeviceStore } from '../../data/hooks/app-context';
import { useAction } from '../../data/hooks/use-action';
import { definePageDrafts } from '../../data/page-drafts';
import { purgeRecords } from '../../data/purge-records';
import { groupBy } from '../../domain/lists';
import { createTombstone } from '../../domain/records/record';
import { formatCount } from '../../domain/text/format-text';
import { ConfirmSheet } from '../../ui/overlays/confirm-sheet';
import type { DeletedEntry } from './use-deleted-entries';

export function PurgeSheet({
  entries,
  onClose,
}: {
  entries: DeletedEntry[];
  onClose: () => void;
}): ReactElement {
  const database = useDatabase();
  const deviceStore = useDeviceStore();
  const purge = useAction('Delete forever', async () => {
    for (const [collection, group] of groupBy(entries, (entry) => entry.collection)) {
      await purgeRecords(
        database,
        collection,
        group.flatMap(({ recordIds, tombstoneLabel }) =>
          recordIds.map((id) => createTombstone(id, tombstoneLabel)),
        ),
      );
    }
    for (const { collection, id } of entries) {
      if (collection === 'pages') deviceStore.remove(definePageDrafts(id));
    }
    onClose();
  });
  const recordCount = entries.flatMap((entry) => entry.recordIds).length;
  const subject = recordCount === 1 ? entries[0]?.title : `All ${formatCount(recordCount, 'item')}`;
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
