import { randomUUID } from 'node:crypto';
import { createHttpClients } from '../../../src/adapters/http/http-clients';
import type { Credentials } from '../../../src/domain/account/protocol';
import type { CollectionName, RecordOf } from '../../../src/domain/records/collections';
import type { Stored } from '../../../src/domain/records/record';
import { MAX_BATCH_ROWS } from '../../../src/domain/sync/limits';
import type { RequestResult } from '../../../src/ports/request-result';
import type { ServerClients } from '../../../src/ports/services';
import { createFakeTokenStore } from '../stand-ins/fake-token-store';

interface Mailbox {
  getMailedCode(email: string): string;
}

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

export function unwrapResult<T>(result: RequestResult<T>): T {
  if (result.kind !== 'ok') throw new Error(`Expected an ok result, got ${result.kind}.`);
  return result.value;
}

/** Signs `clients` in with the mailed code, and adds shorthands that throw on a failure. */
export async function signInClients<Clients extends ServerClients>(
  clients: Clients,
  mailbox: Mailbox,
  email = createEmail(),
) {
  const { authClient, syncClient } = clients;
  unwrapResult(await authClient.signInWithOtp(email));
  const { userId } = unwrapResult(await authClient.verifyOtp(email, mailbox.getMailedCode(email)));
  return {
    ...clients,
    userId,
    email,
    /** A complete request for the first batch of pages, for `pull` and, with `records`, for `push`. */
    pagesRequest: { userId, collection: 'pages' as const, mark: null, since: 0, limit: MAX_BATCH_ROWS },

    async pushRecords<C extends CollectionName>(collection: C, records: Stored<RecordOf<C>>[]) {
      return unwrapResult(await syncClient.push({ userId, collection, mark: null, records }));
    },

    async pullAllRecords<C extends CollectionName>(collection: C) {
      const records: Stored<RecordOf<C>>[] = [];
      const request = { userId, collection, mark: null, since: 0, limit: MAX_BATCH_ROWS };
      while (true) {
        const batch = unwrapResult(await syncClient.pull(request));
        records.push(...batch.records);
        if (!batch.hasMore) return records;
        request.since = batch.checkpoint;
      }
    },
  };
}

/** The real clients, signed in to a real server. Without `email`, to a new account. */
export async function signInDevice(backend: { url: string; smtp: Mailbox }, email?: string) {
  const tokenStore = createFakeTokenStore();
  return {
    ...(await signInClients(createHttpClients({ baseUrl: backend.url, tokenStore }), backend.smtp, email)),
    tokenStore,
    readCredentials: async (): Promise<Credentials> => JSON.parse((await tokenStore.read()) ?? 'null'),
  };
}
