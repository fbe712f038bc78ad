import { screen } from '@testing-library/react-native';
import type { RecordInput } from '../../../src/domain/records/edit';
import type { CellarItem } from '../../../src/domain/records/schemas';
import { buildCellarItemInput } from '../../support/record-builders';
import { createTestApp } from './test-app';
import { pressControl } from './user-actions';

export const FULL_VIRGINIA_FLAKE_ID = 'cat-0003';
/** The time that `finishItem` expects the clock to show. */
export const CLOCK_TIME = '2027-06-15T12:00';

/** An app that is not launched yet, in a metric region with dollars. Items default to a 50 g tin of Nightcap. */
export async function createCellarApp(items: Partial<RecordInput<CellarItem>>[]) {
  const app = await createTestApp();
  app.device.region = null;
  const seededItems = await app
    .getDatabase()
    .cellarItems.saveMany({ creations: items.map(buildCellarItemInput) });
  const listItems = () => app.getDatabase().cellarItems.getSnapshot().active;
  return { ...app, seededItems, listItems };
}

export async function finishItem(answer: 'Yes' | 'No') {
  await pressControl('Finish');
  await screen.findByText('Buy again?');
  await pressControl(answer);
  await screen.findByText('Finished Jun 15, 2027');
}
