import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve as resolvePath } from 'node:path';
import { REPOSITORY_ROOT, type Environment } from './server-environment';

interface ProcessOptions {
  /** Relative to the repository root, such as `dist/server/main.mjs`. A TypeScript entry runs through tsx. */
  entryPath?: string;
  /** By default one without a .env file. */
  workingDirectory?: string;
}

/** Spawns a server without waiting for it to listen. `environment` is all that it inherits. */
export function spawnServer(environment: Environment, options: ProcessOptions = {}) {
  const { entryPath = 'server/main.ts', workingDirectory = __dirname } = options;
  const loaderArguments = entryPath.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const child = spawn(process.execPath, [...loaderArguments, resolvePath(REPOSITORY_ROOT, entryPath)], {
    cwd: workingDirectory,
    env: environment,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const exit = once(child, 'close').then(([exitCode]) => exitCode as number | null);
  return { child, getOutput: () => output, waitForExit: () => exit };
}

export async function startServerProcess(environment: Environment, options?: ProcessOptions) {
  const { child, getOutput, waitForExit } = spawnServer(environment, options);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const match = /Listening on (\S+)\s/.exec(getOutput());
      if (match) resolve(match[1]);
    });
    waitForExit().then(
      () => reject(new Error(`The server exited before listening:\n${getOutput()}`)),
      reject,
    );
  });
  return {
    url,
    getOutput,
    /** Resolves with the exit code, which is null after SIGKILL. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return waitForExit();
    },
  };
}
