import { useState, type ReactElement } from 'react';
import type { CachedCollectionName } from '../data/database';
import { useDatabase } from '../data/hooks/app-context';
import { useAction } from '../data/hooks/use-action';
import { ConfirmSheet } from '../ui/overlays/confirm-sheet';

interface DeleteSheetProps {
  /** Such as "Delete this page?". */
  title: string;
  collection: CachedCollectionName;
  ids: string[];
  onDeleted: () => void;
  onCancel: () => void;
}

/** Confirms, then moves records to Recently deleted. */
export function DeleteSheet({ title, collection, ids, onDeleted, onCancel }: DeleteSheetProps): ReactElement {
  const database = useDatabase();
  // Fixed when the sheet opens, since sync can change what the screen behind it shows.
  const [idsToDelete] = useState(ids);
  const deletion = useAction(`Delete from ${collection}`, async () => {
    await database[collection].setDeleted(idsToDelete, true);
    onDeleted();
  });
  return (
    <ConfirmSheet
      isDestructive
      title={title}
      message={`You can restore ${ids.length === 1 ? 'it' : 'them'} from Recently deleted, in Settings.`}
      confirmLabel="Delete"
      error={deletion.error}
      onConfirm={deletion.run}
      onCancel={onCancel}
    />
  );
}
