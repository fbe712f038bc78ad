// Usage: <script> WORKLOAD DIRECTORY. Prints a line for each acknowledged step, until it is killed.
import { writeSync } from 'node:fs';
import { createDurablePersistence } from './durable-persistence';
import { runWorkload, type WorkloadName } from './workloads';

const [name, directory] = process.argv.slice(2);

// Keeps a stalled workload alive, but no longer than the test that started it.
process.stdin.resume();
void runWorkload(name as WorkloadName, createDurablePersistence(directory), (detail) =>
  writeSync(process.stdout.fd, `${detail}\n`),
);
