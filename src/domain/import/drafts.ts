import type { RecordOf } from '../records/collections';
import type { RecordInput } from '../records/edit';
import type { ImportedCollection } from './import-context';

/** A record that an import would write. Until ids are assigned, one draft names another by its `rowKey`. */
export type Draft<C extends ImportedCollection = ImportedCollection> = {
  [Name in C]: { collection: Name; rowKey: string; input: RecordInput<RecordOf<Name>> };
}[C];

/** What a reader makes of one row. Its drafts get their row keys afterwards. */
export type RowReading = { title: string; drafts: Draft[] } | { skipReason: string };

export function listInputs<C extends ImportedCollection>(
  drafts: Draft[],
  collection: C,
): RecordInput<RecordOf<C>>[] {
  return drafts
    .filter((draft) => draft.collection === collection)
    .map(({ input }) => input as RecordInput<RecordOf<C>>);
}
