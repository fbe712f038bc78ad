import { createServices } from '../../src/adapters/create-services';
import type { Services } from '../../src/ports/services';
import { createSampleJournal } from './sample-journal';
import { seedDatabase } from './seed-database';

/** Services on a separate database that starts with samples. It has no server, so no sample reaches an account. */
export function createDemoServices(): Services {
  const services = createServices({ databaseName: 'journal-demo', serverUrl: null });
  const { persistence } = services;
  const seeding = seedDatabase(persistence, createSampleJournal());
  return {
    ...services,
    persistence: {
      ...persistence,
      openRowStore: (onForcedClose) => seeding.then(() => persistence.openRowStore(onForcedClose)),
    },
  };
}
