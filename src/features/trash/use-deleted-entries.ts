import type { CachedCollectionName } from '../../data/database';
import { useBlendLookup } from '../../data/hooks/use-blend-lookup';
import { usePreferences } from '../../data/hooks/use-preferences';
import { useRecords } from '../../data/hooks/use-records';
import { formatBlendName } from '../../domain/catalog/blend-name';
import { getContainerName } from '../../domain/cellar/container-name';
import { formatDate } from '../../domain/dates/format-date';
import { getPipeName } from '../../domain/rack/pipe-name';
import type { RecordOf } from '../../domain/records/collections';
import { isTombstone } from '../../domain/records/record';

interface EntryText {
  title: string;
  detail: string;
  /** What remains after Delete forever. */
  tombstoneLabel: string;
}

export interface DeletedEntry extends EntryText {
  id: string;
  collection: CachedCollectionName;
  deletionTime: number;
}

function useEntries<C extends CachedCollectionName>(
  collection: C,
  describe: (record: RecordOf<C>) => EntryText,
): DeletedEntry[] {
  return [...useRecords(collection).byId.values()].flatMap((record) => {
    if (isTombstone(record) || !record.isDeleted) return [];
    return { id: record.id, collection, deletionTime: record.editTimes.isDeleted ?? 0, ...describe(record) };
  });
}

/** Everything in Recently deleted, the latest deletion first. */
export function useDeletedEntries(): DeletedEntry[] {
  const { getBlendName } = useBlendLookup();
  const preferences = usePreferences();
  const pages = useEntries('pages', (page) => ({
    title: formatBlendName(getBlendName(page)),
    detail: `Page · ${formatDate(page.tastedAt, preferences.locale)} · ${page.stampCode}`,
    tombstoneLabel: page.stampCode,
  }));
  const cellarItems = useEntries('cellarItems', (item) => ({
    title: formatBlendName(getBlendName(item)),
    detail: `Cellar · ${getContainerName(item, preferences)}`,
    tombstoneLabel: getContainerName(item, preferences),
  }));
  const pipes = useEntries('pipes', (pipe) => ({
    title: getPipeName(pipe),
    detail: 'Pipe',
    tombstoneLabel: getPipeName(pipe),
  }));
  const customBlends = useEntries('customBlends', (blend) => ({
    title: formatBlendName(blend),
    detail: 'Custom blend',
    tombstoneLabel: formatBlendName(blend),
  }));
  return [...pages, ...cellarItems, ...pipes, ...customBlends].sort(
    (left, right) => right.deletionTime - left.deletionTime,
  );
}
