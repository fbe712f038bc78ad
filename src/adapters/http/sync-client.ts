import type { CollectionName } from '../../domain/records/collections';
import { pullReplySchema, pushReplySchema, TABLE_NAMES, type Refusal } from '../../domain/sync/protocol';
import { fromWireRow } from '../../domain/sync/wire-row';
import type { SyncClient } from '../../ports/sync-client';
import type { CredentialStore } from './credential-store';
import { generatePushBodies } from './push-bodies';
import type { SendAuthorized } from './send-authorized';

function formatScopeQuery(collection: CollectionName, mark: string | null, since?: number): string {
  return new URLSearchParams({
    collection: TABLE_NAMES[collection],
    ...(mark !== null && { mark }),
    ...(since !== undefined && { since: String(since) }),
  }).toString();
}

export function createSyncClient(sendAuthorized: SendAuthorized, store: CredentialStore): SyncClient {
  return {
    async pull({ userId, collection, mark, since, limit, timeoutMs }) {
      const path = `/sync/pull?${formatScopeQuery(collection, mark, since)}&limit=${limit}`;
      const result = await sendAuthorized(
        { method: 'GET', path, replySchema: pullReplySchema, timeoutMs },
        userId,
      );
      if (result.kind !== 'ok') return result;
      const { rows, ...position } = result.value;
      return { kind: 'ok', value: { ...position, records: rows.map((row) => fromWireRow(collection, row)) } };
    },

    async push({ userId, collection, mark, since, records, timeoutMs }) {
      const refusals: Refusal[] = [];
      let latestMark = mark;
      let checkpoint = since;
      for (const body of generatePushBodies(collection, records, (refusal) => refusals.push(refusal))) {
        const path = `/sync/push?${formatScopeQuery(collection, latestMark, checkpoint)}`;
        const result = await sendAuthorized(
          { method: 'POST', path, body, replySchema: pushReplySchema, timeoutMs },
          userId,
        );
        if (result.kind !== 'ok') return result;
        refusals.push(...result.value.refusals);
        latestMark = result.value.mark;
        checkpoint = result.value.checkpoint;
      }
      return { kind: 'ok', value: { refusals, mark: latestMark, checkpoint } };
    },

    async deleteAccount() {
      const stored = await store.read();
      if (stored.kind !== 'ok') return stored;
      const result = await sendAuthorized({ method: 'DELETE', path: '/account' }, stored.value.userId);
      return result.kind === 'ok' ? store.clear() : result;
    },
  };
}
