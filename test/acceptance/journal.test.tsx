import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildPageInput } from '../support/record-builders';
import { createTestApp, setClock } from './support/test-app';
import { writePage } from './support/user-actions';

test('Stamping: the 14th page of 2025 shows a stamp ending "-2025-014"', async () => {
  setClock('2025-06-01T12:00');
  const app = await createTestApp();
  await app.getDatabase().pages.create(buildPageInput({ stampCode: 'PET-2025-013' }));
  await app.launch();
  await writePage('Peterson Nightcap');
  expect(screen.getByLabelText(/^Stamp PET-2025-014/)).toBeOnTheScreen();
});
