import { once } from 'node:events';
import { createServer, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** Stands in for a broken service during the running test. Returns its `host:port`. */
export async function startTcpListener(handleConnection: (socket: Socket) => void) {
  const server = createServer((socket) => handleConnection(socket.on('error', () => undefined)));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return `127.0.0.1:${server.address().port}`;
}
