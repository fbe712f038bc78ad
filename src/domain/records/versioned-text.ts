import * as z from 'zod';
import type { EditTimes } from './record';

/**
 * Long text by version id. A save adds a version and nulls the one that it replaced, so rewrites made on two
 * devices both survive a merge.
 */
export type VersionedText = Record<string, string | null>;

const TEXT_FIELDS = ['notes', 'story'] as const;
export type TextField = (typeof TEXT_FIELDS)[number];
export type RecordWithText<F extends TextField> = Record<F, VersionedText> & { editTimes: EditTimes };

export interface TextVersion {
  versionId: string;
  text: string;
  editTime: number;
}

export function createVersionedTextSchema(maxLength: number): z.ZodType<VersionedText> {
  return z.record(z.string(), z.string().max(maxLength).nullable());
}

export function isTextField(field: string): field is TextField {
  return TEXT_FIELDS.some((textField) => textField === field);
}

/** The versions that no save has replaced, newest first. */
function listTextVersions<F extends TextField>(record: RecordWithText<F>, field: F): TextVersion[] {
  return Object.entries<string | null>(record[field])
    .flatMap(([versionId, text]) =>
      text === null ? [] : { versionId, text, editTime: record.editTimes[`${field}.${versionId}`] ?? 0 },
    )
    .sort((left, right) => right.editTime - left.editTime || (left.versionId < right.versionId ? 1 : -1));
}

/** The text to show: the newest version. */
export function getText<F extends TextField>(record: RecordWithText<F>, field: F): string {
  const texts = Object.values<string | null>(record[field]);
  // Most records have one version, and skipping the sort matters over thousands of them.
  return (texts.length > 1 ? listTextVersions(record, field)[0]?.text : texts[0]) ?? '';
}

/** The versions to offer as "Other version". */
export function listOtherVersions<F extends TextField>(record: RecordWithText<F>, field: F): TextVersion[] {
  const [current, ...others] = listTextVersions(record, field);
  return others.filter(({ text }) => text !== '' && text !== current?.text);
}

/** The changed entries that store `text` under `versionId` in place of every version that holds one of `oldTexts`. */
export function replaceTexts(
  versions: VersionedText,
  oldTexts: string[],
  versionId: string,
  text: string,
): VersionedText {
  const changes: VersionedText = { [versionId]: text };
  for (const [oldVersionId, oldText] of Object.entries(versions)) {
    if (oldText !== null && oldTexts.includes(oldText)) changes[oldVersionId] = null;
  }
  return changes;
}
