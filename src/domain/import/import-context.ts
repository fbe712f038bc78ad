import type { CalendarDate } from '../dates/calendar-date';
import { groupBy } from '../lists';
import type { RecordOf } from '../records/collections';
import { isTombstone, type Stored } from '../records/record';
import type { Pipe } from '../records/schemas';
import { foldText } from '../text/fold-text';
import { type BlendMatcher, createBlendMatcher } from './blend-matcher';
import type { ImportKind } from './layout/fields';

/** In the order of writing: a record comes after the records that it names. */
export const IMPORTED_COLLECTIONS = ['customBlends', 'pipes', 'cellarItems', 'pages'] as const;
export type ImportedCollection = (typeof IMPORTED_COLLECTIONS)[number];
export type ImportedRecord = RecordOf<ImportedCollection>;

/** Every stored record, including deleted ones and tombstones. */
export type JournalRecords = { [C in ImportedCollection]: readonly Stored<RecordOf<C>>[] };

export const EMPTY_JOURNAL: JournalRecords = { customBlends: [], pipes: [], cellarItems: [], pages: [] };

interface ImportSettings {
  today: CalendarDate;
  /** For typed replies and month names. The file's own cells decide its date order and decimal separator. */
  locale: string;
  defaultCurrency: string;
  /** The list that the import was started from, which decides when the headings cannot. */
  preferredKind: ImportKind;
}

/** The settings, and the journal indexed for a preview's lookups. */
export interface ImportContext extends ImportSettings, BlendMatcher {
  journal: JournalRecords;
  /** Finds the record, deleted or not, that was imported under `rowKey` or that `toIdKey` gives that key. */
  findRecord: (rowKey: string) => ImportedRecord | undefined;
  findPipesByName: (name: string) => Pipe[];
}

/** The row key of an exported row, which carries its record's id. */
export function toIdKey(recordId: string): string {
  return `id.${recordId}`;
}

export function omitTombstones<T extends ImportedRecord>(records: readonly Stored<T>[]): T[] {
  return records.filter((record): record is T => !isTombstone(record));
}

/** The records that are neither in Recently deleted nor deleted forever. */
export function omitDeleted<T extends ImportedRecord>(records: readonly Stored<T>[]): T[] {
  return omitTombstones(records).filter((record) => !record.isDeleted);
}

function indexByRowKey(journal: JournalRecords): Map<string, ImportedRecord> {
  const recordsByRowKey = new Map<string, ImportedRecord>();
  for (const record of IMPORTED_COLLECTIONS.flatMap((name) =>
    omitTombstones<ImportedRecord>(journal[name]),
  )) {
    recordsByRowKey.set(toIdKey(record.id), record);
    if (record.importSource) recordsByRowKey.set(record.importSource.rowKey, record);
  }
  return recordsByRowKey;
}

function listPipeNames(pipe: Pipe): { name: string; pipe: Pipe }[] {
  const { name, maker, shape } = pipe;
  const names = [name, `${maker} ${name}`, `${maker} ${shape}`, `${maker} ${name} ${shape}`].map(foldText);
  return [...new Set(names)].map((foldedName) => ({ name: foldedName, pipe }));
}

/** Keep one context for all previews of a file: it caches blend matches, which are the slowest step. */
export function createImportContext(settings: ImportSettings, journal: JournalRecords): ImportContext {
  const recordsByRowKey = indexByRowKey(journal);
  const pipesByName = groupBy(omitDeleted(journal.pipes).flatMap(listPipeNames), ({ name }) => name);
  return {
    ...settings,
    journal,
    ...createBlendMatcher(omitDeleted(journal.customBlends)),
    findRecord: (rowKey) => recordsByRowKey.get(rowKey),
    findPipesByName: (name) => pipesByName.get(foldText(name))?.map(({ pipe }) => pipe) ?? [],
  };
}
