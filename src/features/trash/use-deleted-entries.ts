import type { CachedCollectionName } from '../../data/database';
import { useBlendLookup } from '../../data/hooks/use-blend-lookup';
import { usePreferences } from '../../data/hooks/use-preferences';
import { useRecords } from '../../data/hooks/use-records';
import { formatBlendName } from '../../domain/catalog/blend-name';
import { getContainerName } from '../../domain/cellar/container-name';
import { groupIdenticalItems } from '../../domain/cellar/item-groups';
import { describeState, getDatedContainerName } from '../../domain/cellar/item-text';
import { formatDate } from '../../domain/dates/format-date';
import { getPipeName } from '../../domain/rack/pipe-name';
import type { RecordOf } from '../../domain/records/collections';
import { isTombstone } from '../../domain/records/record';
import { joinDetails } from '../../domain/text/format-text';

interface EntryText {
  title: string;
  detail: string;
  /** What remains after Delete forever. */
  tombstoneLabel: string;
}

export interface DeletedEntry extends EntryText {
  id: string;
  /** Several for identical containers, which are listed as one entry. */
  recordIds: string[];
  collection: CachedCollectionName;
  deletionTime: number;
}

type RecordGroup<C extends CachedCollectionName> = [RecordOf<C>, ...RecordOf<C>[]];

function useEntries<C extends CachedCollectionName>(
  collection: C,
  describeGroup: (group: RecordGroup<C>) => EntryText,
  groupRecords = (records: RecordOf<C>[]): RecordGroup<C>[] => records.map((record) => [record]),
): DeletedEntry[] {
  const records = [...useRecords(collection).byId.values()].flatMap((record) =>
    !isTombstone(record) && record.isDeleted ? [record] : [],
  );
  return groupRecords(records).map((group) => ({
    id: group[0].id,
    recordIds: group.map(({ id }) => id),
    collection,
    deletionTime: Math.max(...group.map(({ editTimes }) => editTimes.isDeleted ?? 0)),
    ...describeGroup(group),
  }));
}

/** Everything in Recently deleted, the latest deletion first. */
export function useDeletedEntries(): DeletedEntry[] {
  const { getBlendName } = useBlendLookup();
  const preferences = usePreferences();
  const pages = useEntries('pages', ([page]) => ({
    title: formatBlendName(getBlendName(page)),
    detail: `Page · ${formatDate(page.tastedAt, preferences.locale)} · ${page.stampCode}`,
    tombstoneLabel: page.stampCode,
  }));
  const cellarItems = useEntries(
    'cellarItems',
    (group) => ({
      title: formatBlendName(getBlendName(group[0])),
      detail: joinDetails([
        'Cellar',
        `${group.length} × ${getDatedContainerName(group[0], preferences)}`,
        describeState(group[0], preferences.locale),
        group[0].location,
      ]),
      tombstoneLabel: getContainerName(group[0], preferences),
    }),
    groupIdenticalItems,
  );
  const pipes = useEntries('pipes', ([pipe]) => ({
    title: getPipeName(pipe),
    detail: 'Pipe',
    tombstoneLabel: getPipeName(pipe),
  }));
  const customBlends = useEntries('customBlends', ([blend]) => ({
    title: formatBlendName(blend),
    detail: 'Custom blend',
    tombstoneLabel: formatBlendName(blend),
  }));
  return [...pages, ...cellarItems, ...pipes, ...customBlends].sort(
    (left, right) => right.deletionTime - left.deletionTime,
  );
}
