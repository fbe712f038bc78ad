import type { RecordOf } from '../records/collections';
import { createRecord, type Fields, type RecordInput } from '../records/edit';
import type { Draft } from './drafts';
import type { ImportedCollection } from './import-context';

export type ImportRecords = { [C in ImportedCollection]: RecordOf<C>[] };

interface BuildOptions {
  importId: string;
  createId: () => string;
  /** Milliseconds since the epoch. */
  now: number;
}

/** The fields in which a draft may name another draft. */
const LINK_FIELDS = ['blendId', 'pipeId'];

/** Gives each draft an id and its `importSource`, and replaces row keys in links by those ids. */
export function buildImportRecords(
  drafts: Draft[],
  { importId, createId, now }: BuildOptions,
): ImportRecords {
  const identifiedDrafts = drafts.map((draft) => ({ ...draft, id: createId() }));
  const idsByRowKey = new Map<unknown, string>(identifiedDrafts.map(({ rowKey, id }) => [rowKey, id]));

  function buildCollection<C extends ImportedCollection>(name: C): RecordOf<C>[] {
    return identifiedDrafts
      .filter(({ collection }) => collection === name)
      .map(({ id, rowKey, input }) => {
        const fields: Fields = { ...input, importSource: { importId, rowKey } };
        for (const field of LINK_FIELDS) {
          if (idsByRowKey.has(fields[field])) fields[field] = idsByRowKey.get(fields[field]);
        }
        return createRecord<RecordOf<C>>(id, fields as RecordInput<RecordOf<C>>, now);
      });
  }

  return {
    customBlends: buildCollection('customBlends'),
    pipes: buildCollection('pipes'),
    cellarItems: buildCollection('cellarItems'),
    pages: buildCollection('pages'),
  };
}
