import type { ServerClients } from '../../src/ports/services';

export const FAULTS = [
  'none',
  'lostRequest',
  'lostReply',
  'repeatedRequest',
  'repeatedReply',
  'delayedRequest',
  'lateDelivery',
] as const;

/** Applies `faults`, in order, to the next requests for pages. Whatever is delivered goes through the real client. */
export function createUnreliableNetwork() {
  const delayedRequests: (() => Promise<unknown>)[] = [];
  const repliesByRequest = new Map<string, unknown>();
  let pendingOperation: (() => Promise<void>) | null = null;

  async function runPendingOperation() {
    const operation = pendingOperation;
    pendingOperation = null;
    await operation?.();
  }

  async function sendWithFault(request, send) {
    const fault = network.faults.shift();
    const requestKey = JSON.stringify(request);
    if (fault === 'lostRequest') return { kind: 'unreachable' };
    if (fault === 'repeatedReply' && repliesByRequest.has(requestKey))
      return repliesByRequest.get(requestKey);
    if (fault === 'delayedRequest') {
      delayedRequests.push(() => send(request));
      return { kind: 'timeout' };
    }
    if (fault === 'lateDelivery') await network.deliverDelayedRequests();
    if (fault === 'repeatedRequest') await send(request);
    const reply = await send(request);
    repliesByRequest.set(requestKey, reply);
    return fault === 'lostReply' ? { kind: 'timeout' } : reply;
  }

  async function sendRequest(request, send) {
    if (request.collection !== 'pages') return send(request);
    const reply = await sendWithFault(request, send);
    await runPendingOperation();
    return reply;
  }

  const network = {
    faults: [] as (typeof FAULTS)[number][],
    /** Runs `operation` while the first request for pages is in flight, or after `sync` if it sends none. */
    async runDuringSync(sync: Promise<void>, operation: () => Promise<void>) {
      pendingOperation = operation;
      await sync;
      await runPendingOperation();
    },
    async deliverDelayedRequests() {
      for (const deliverRequest of delayedRequests.splice(0)) await deliverRequest();
    },
    connectClients: ({ syncClient, ...clients }: ServerClients): ServerClients => ({
      ...clients,
      syncClient: {
        ...syncClient,
        pull: (request) => sendRequest(request, syncClient.pull),
        push: (request) => sendRequest(request, syncClient.push),
      },
    }),
  };
  return network;
}
