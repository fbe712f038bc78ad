import { setTimeout } from 'node:timers';
import { describeStartError } from './log';
import type { RunningServer } from './start-server';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** A terminal and npm each deliver Ctrl-C, so a repeated signal must not interrupt the shutdown. */
export function stopOnSignal(server: RunningServer): void {
  let isStopping = false;
  const stopServer = (): void => {
    if (isStopping) return;
    isStopping = true;
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    void server.stop();
  };
  process.on('SIGINT', stopServer);
  process.on('SIGTERM', stopServer);
}

export function reportStartFailure(error: unknown): void {
  console.error(`The server could not start.\n${describeStartError(error)}`);
  process.exitCode = 1;
}
