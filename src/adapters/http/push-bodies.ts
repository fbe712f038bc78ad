import type { CollectionName } from '../../domain/records/collections';
import type { Stored } from '../../domain/records/record';
import { MAX_BATCH_ROWS, MAX_ROW_BYTES, PUSH_BATCH_BYTES } from '../../domain/sync/limits';
import { createTooLargeRefusal } from '../../domain/sync/plan-push';
import type { Refusal } from '../../domain/sync/protocol';
import { toWireRow } from '../../domain/sync/wire-row';

function joinRows(rows: string[]): string {
  return `{"rows":[${rows.join(',')}]}`;
}

/**
 * Yields at least one request body, each cut by count and size. Rows are serialised as bodies are consumed, so a
 * large push never blocks the UI thread for long. A row over `MAX_ROW_BYTES` goes to `onRefusal` unsent.
 */
export function* generatePushBodies(
  collection: CollectionName,
  records: Stored[],
  onRefusal: (refusal: Refusal) => void,
): Generator<string> {
  const encoder = new TextEncoder();
  let rows: string[] = [];
  let batchBytes = 0;
  for (const record of records) {
    const json = JSON.stringify(toWireRow(collection, record));
    const rowBytes = encoder.encode(json).length;
    if (rowBytes > MAX_ROW_BYTES) {
      onRefusal(createTooLargeRefusal(record.id, rowBytes));
      continue;
    }
    if (rows.length === MAX_BATCH_ROWS || (rows.length > 0 && batchBytes + rowBytes > PUSH_BATCH_BYTES)) {
      yield joinRows(rows);
      rows = [];
      batchBytes = 0;
    }
    rows.push(json);
    batchBytes += rowBytes;
  }
  yield joinRows(rows);
}
