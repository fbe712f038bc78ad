import { findRecordError, type CollectionName } from '../records/collections';
import { mergeRecords } from '../records/merge';
import { createTombstone, isTombstone, type Stored } from '../records/record';
import { MAX_ROW_BYTES } from './limits';
import type { Refusal } from './protocol';
import { fromWireRow, toWireRow, type WireRow } from './wire-row';

interface PushInput {
  collection: CollectionName;
  rows: WireRow[];
  /** The JSON text of the account's stored rows, by id. It must hold every stored row that `rows` names. */
  storedJsonById: ReadonlyMap<string, string>;
  freeBytes: number;
  /** The length of `text` in UTF-8. */
  countBytes: (text: string) => number;
}

export interface PushPlan {
  /** The JSON text to store for each accepted row, even if unchanged: each gets a new revision. */
  jsonById: Map<string, string>;
  addedBytes: number;
  /** Whether a merge made any accepted row differ from the row that was sent. */
  hasAlteredRows: boolean;
  refusals: Refusal[];
}

export function createTooLargeRefusal(id: string, byteCount: number): Refusal {
  return { id, reason: 'tooLarge', detail: `The row has ${byteCount} bytes; the limit is ${MAX_ROW_BYTES}.` };
}

function serializeRow(collection: CollectionName, row: WireRow, record: Stored): string {
  return JSON.stringify(
    isTombstone(record) ? toWireRow(collection, createTombstone(record.id, record.label)) : row,
  );
}

function mergeToJson(collection: CollectionName, record: Stored, storedJson: string): string {
  const storedRecord: Stored = fromWireRow(collection, JSON.parse(storedJson) as WireRow);
  return JSON.stringify(toWireRow(collection, mergeRecords(storedRecord, record)));
}

/** Decides what a push stores. A row that is invalid or over a limit is refused alone. */
export function planPush({ collection, rows, storedJsonById, freeBytes, countBytes }: PushInput): PushPlan {
  const plan: PushPlan = { jsonById: new Map(), addedBytes: 0, hasAlteredRows: false, refusals: [] };
  for (const row of rows) {
    const id = typeof row.id === 'string' ? row.id : '';
    const record = fromWireRow(collection, row);
    const error = findRecordError(collection, record);
    if (error !== null) {
      plan.refusals.push({ id, reason: 'invalid', detail: error });
      continue;
    }
    const storedJson = plan.jsonById.get(id) ?? storedJsonById.get(id) ?? '';
    const sentJson = serializeRow(collection, row, record);
    // A first upload and a repeated push need no merge.
    const isMergeNeeded = storedJson !== '' && storedJson !== sentJson;
    const json = isMergeNeeded ? mergeToJson(collection, record, storedJson) : sentJson;
    const byteCount = countBytes(json);
    const addedBytes = byteCount - countBytes(storedJson);
    if (byteCount > MAX_ROW_BYTES) {
      plan.refusals.push(createTooLargeRefusal(id, byteCount));
    } else if (addedBytes > 0 && plan.addedBytes + addedBytes > freeBytes) {
      plan.refusals.push({ id, reason: 'storageFull', detail: 'The account is at its storage limit.' });
    } else {
      plan.jsonById.set(id, json);
      plan.addedBytes += addedBytes;
      plan.hasAlteredRows ||= json !== sentJson;
    }
  }
  return plan;
}
