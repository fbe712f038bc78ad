// Runs in the browser; seed-journal.ts bundles it.
import type { JournalRecords } from '../../../dev/demo/sample-journal';
import { seedDatabase } from '../../../dev/demo/seed-database';
import { createPersistence } from '../../../src/adapters/storage/persistence.web';
import { createDeviceStore } from '../../../src/data/device-store';
import { AGE_CHECK } from '../../../src/features/onboarding/age-check';

export async function seedBrowser(journalJson: string) {
  const persistence = createPersistence('journal');
  createDeviceStore(persistence.keyValueStore).set(AGE_CHECK, {
    birthDate: '1978-04-23',
    region: 'US',
    isAdmitted: true,
  });
  await seedDatabase(persistence, JSON.parse(journalJson) as JournalRecords);
}
