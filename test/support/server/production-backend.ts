import { buildServerEnvironment, type Environment } from './server-environment';
import { startServerProcess } from './server-process';
import { startSmtpListener } from './smtp-listener';
import { createTemporaryDatabase } from './temporary-database';

export type ProductionBackend = Awaited<ReturnType<typeof startProductionBackend>>;

/** The built server in a process of its own, with a database and an SMTP listener. `stop` removes all three. */
export async function startProductionBackend(overrides: Environment = {}) {
  const [database, smtp] = await Promise.all([createTemporaryDatabase(), startSmtpListener()]);
  const server = await startServerProcess(buildServerEnvironment(database, smtp, overrides), {
    entryPath: 'dist/server/main.mjs',
  });
  return {
    url: server.url,
    database,
    smtp,
    async stop() {
      await server.stop();
      await Promise.all([database.drop(), smtp.stop()]);
    },
  };
}
