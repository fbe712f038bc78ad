import { jest } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { PROFILE_ID, type Profile } from '../../../src/domain/records/schemas';
import type { Services } from '../../../src/ports/services';
import { buildPageInput } from '../../support/record-builders';
import { createTestApp } from './test-app';
import { pickBlend, pressControl } from './user-actions';

type TestApp = Awaited<ReturnType<typeof createTestApp>>;

export const LOCKED_CARD = /See Premium$/;

/** An app, not yet launched, with one page on Peterson Nightcap that scores tar 3. */
export async function createAppWithPage(profile: Partial<Profile> = {}, overrides?: Partial<Services>) {
  const app = await createTestApp({ overrides });
  await app.getDatabase().profile.setFields([PROFILE_ID], profile);
  await app.getDatabase().pages.create(buildPageInput({ flavors: { 'smoky.tar': 3 } }));
  return app;
}

/** Calls the listeners that are still subscribed to React Native's mock of `AppState`. */
export async function emitForeground() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const subscribedCalls = calls.filter((_, index) => results[index].value.remove.mock.calls.length === 0);
  await act(async () => subscribedCalls.forEach(([, listener]) => listener('active')));
}

// Each action below starts by launching or restarting `app`.

export async function openBlend(app: TestApp) {
  await app.launch();
  await pressControl(/^Nightcap/);
  await pressControl('About Peterson Nightcap', 'link');
}

export async function openPaywall(app: TestApp) {
  await openBlend(app);
  await pressControl(LOCKED_CARD);
}

export async function openSettings(app: TestApp) {
  await app.launch();
  await pressControl('Passport', 'tab');
  await pressControl('Settings');
}

export async function writePageWithTar(app: TestApp, intensity: number) {
  await app.launch();
  await pressControl('New Page');
  await pickBlend('Peterson Nightcap');
  await pressControl('4 of 5', 'radio');
  await pressControl(/^Aroma: /);
  await pressControl(new RegExp(`^Tar ${intensity},`), 'radio');
  await pressControl('Done');
  await pressControl('Save');
  await screen.findByLabelText(/^Stamp /);
}
