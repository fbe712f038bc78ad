import { formatBlendName } from '../catalog/blend-name';
import { getYear } from '../dates/calendar-date';
import { createStampCode } from '../journal/stamp';
import { getPipeName } from '../rack/pipe-name';
import { createTombstone, type Tombstone } from '../records/record';
import { UNASSIGNED_SEQUENCE } from './assign-stamps';
import {
  type ImportedCollection,
  type ImportedRecord,
  type JournalRecords,
  omitTombstones,
} from './import-context';

interface UndoPlan {
  tombstones: Record<ImportedCollection, Tombstone[]>;
  /** How many of the import's records stay because they were edited or linked since. */
  sparedCount: number;
}

/** Deleting a record, or restoring it, adds nothing that an undo would lose. */
function isEdited({ editTimes }: ImportedRecord): boolean {
  return Object.keys(editTimes).some((field) => field !== 'isDeleted');
}

function listLinkedIds(record: ImportedRecord): (string | null)[] {
  if ('pipeId' in record) return [record.blendId, record.pipeId, record.cellarItemId];
  return 'blendId' in record ? [record.blendId] : [];
}

/** Decides which records of an import to delete forever. */
export function planUndo(journal: JournalRecords, importId: string): UndoPlan {
  const linkedIds = new Set<string | null>();
  let sparedCount = 0;

  /** Must see each collection before the ones that its records name. */
  function planCollection<T extends ImportedRecord>(
    records: T[],
    getLabel: (record: T) => string,
  ): Tombstone[] {
    return records.flatMap((record) => {
      const isImported = record.importSource?.importId === importId;
      if (isImported && !isEdited(record) && !linkedIds.has(record.id))
        return createTombstone(record.id, getLabel(record));
      if (isImported) sparedCount += 1;
      for (const id of listLinkedIds(record)) linkedIds.add(id);
      return [];
    });
  }

  const tombstones = {
    // An undone page spends no stamp number, so importing the file again gives the same stamps.
    pages: planCollection(omitTombstones(journal.pages), ({ tastedAt }) =>
      createStampCode('', getYear(tastedAt), UNASSIGNED_SEQUENCE),
    ),
    cellarItems: planCollection(omitTombstones(journal.cellarItems), ({ container }) => container ?? ''),
    pipes: planCollection(omitTombstones(journal.pipes), getPipeName),
    customBlends: planCollection(omitTombstones(journal.customBlends), formatBlendName),
  };
  return { tombstones, sparedCount };
}
