import { dequal as isDeepEqual } from 'dequal/lite';
import type { BaseRecord, EditTimes } from './record';
import {
  getText,
  isTextField,
  replaceTexts,
  type RecordWithText,
  type TextField,
  type VersionedText,
} from './versioned-text';

/** A record's content as a form holds it, with versioned text as a plain string. */
export type RecordInput<T extends BaseRecord> = {
  [Field in keyof Omit<T, keyof BaseRecord>]: Field extends TextField ? string : T[Field];
};

/** Values by field name. In a set of changes, a map field holds its changed entries alone. */
export type Fields = Record<string, unknown>;

/** The fields whose entries are edited and merged one by one, and the value that stands for a removed entry. */
const EMPTY_ENTRY_BY_MAP_FIELD = new Map<string, unknown>([
  ['flavors', 0],
  ['premiumExpiries', null],
  ['notes', null],
  ['story', null],
]);

const INITIAL_VERSION_ID = 'initial';

export function isMapField(field: string): boolean {
  return EMPTY_ENTRY_BY_MAP_FIELD.has(field);
}

function createVersionedText(text: string): VersionedText {
  return text === '' ? {} : { [INITIAL_VERSION_ID]: text };
}

export function createRecord<T extends BaseRecord>(id: string, input: RecordInput<T>, now: number): T {
  const record: Fields = { id, createdAt: new Date(now).toISOString(), isDeleted: false, editTimes: {} };
  for (const [field, value] of Object.entries(input)) {
    record[field] = isTextField(field) ? createVersionedText(value as string) : value;
  }
  return record as T;
}

function diffText(
  base: RecordWithText<TextField>,
  field: TextField,
  text: string,
  versionId: string,
): Fields {
  const baseText = getText(base, field);
  return text === baseText ? {} : replaceTexts(base[field], [baseText], versionId, text);
}

function diffEntries(baseEntries: Fields, entries: Fields, emptyEntry: unknown): Fields {
  const changes: Fields = {};
  for (const key of Object.keys({ ...baseEntries, ...entries })) {
    const entry = entries[key] ?? emptyEntry;
    if (entry !== (baseEntries[key] ?? emptyEntry)) changes[key] = entry;
  }
  return changes;
}

/**
 * The changes that `input` makes to `base`, the record as it was when the form opened. Changed text is stored
 * under `versionId`, which must be random.
 */
export function diffRecord<T extends BaseRecord>(
  base: T,
  input: Partial<RecordInput<T>>,
  versionId: string,
): Fields {
  const baseFields: Fields = base;
  const changes: Fields = {};
  for (const [field, value] of Object.entries<unknown>(input)) {
    if (value === undefined) continue;
    if (isMapField(field)) {
      const changedEntries = isTextField(field)
        ? diffText(baseFields as RecordWithText<TextField>, field, value as string, versionId)
        : diffEntries(baseFields[field] as Fields, value as Fields, EMPTY_ENTRY_BY_MAP_FIELD.get(field));
      if (Object.keys(changedEntries).length > 0) changes[field] = changedEntries;
    } else if (!isDeepEqual(value, baseFields[field])) {
      changes[field] = value;
    }
  }
  return changes;
}

/** A time after the last edit of each of `fieldKeys`, even when the clock has been set back. */
function getNextEditTime(editTimes: EditTimes, fieldKeys: string[], now: number): number {
  return Math.max(now, ...fieldKeys.map((fieldKey) => (editTimes[fieldKey] ?? 0) + 1));
}

/** Applies `changes` with their edit times. Unless they set `isDeleted`, the edit also restores the record. */
export function applyChanges<T extends BaseRecord>(record: T, changes: Fields, now: number): T {
  const editTimes = { ...record.editTimes };
  const result: Fields = { ...record, editTimes };
  for (const [field, value] of Object.entries<unknown>({ isDeleted: false, ...changes })) {
    if (!isMapField(field)) {
      result[field] = value;
      editTimes[field] = getNextEditTime(record.editTimes, [field], now);
      continue;
    }
    const entries = { ...(result[field] as Fields), ...(value as Fields) };
    // Later than every entry, so that a saved text always outranks the other versions.
    const entryKeys = Object.keys(entries).map((key) => `${field}.${key}`);
    const editTime = getNextEditTime(record.editTimes, entryKeys, now);
    result[field] = entries;
    for (const key of Object.keys(value as Fields)) editTimes[`${field}.${key}`] = editTime;
  }
  return result as T;
}
