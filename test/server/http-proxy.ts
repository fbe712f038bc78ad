import { once } from 'node:events';
import { createServer, request as createRequest } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/**
 * A loopback proxy in front of `backend` for the running test. It records each request, and `handleRequest` may be
 * replaced to drop, delay or answer one.
 */
export async function startProxy(backend) {
  const proxy = { ...backend, requests: [], handleRequest: (exchange) => exchange.forwardRequest() };
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    const recorded = { path: url.split('?')[0], headers, body: await readText(request) };
    proxy.requests.push(recorded);
    const relayReply = (reply) => reply.pipe(response.writeHead(reply.statusCode, reply.headers));
    const forwardRequest = (onReply = relayReply) =>
      createRequest(backend.url + url, { method, headers }, onReply)
        .on('error', () => response.destroy())
        .end(recorded.body);
    proxy.handleRequest({ path: recorded.path, response, forwardRequest, relayReply });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  proxy.url = `http://127.0.0.1:${server.address().port}`;
  return proxy;
}
