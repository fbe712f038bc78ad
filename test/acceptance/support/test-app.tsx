import { afterEach, jest } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';
import { createLocalPurchaseClient } from '../../../dev/stand-ins/local-purchase-client';
import type { Database } from '../../../src/data/database';
import { createDatabaseLifecycle } from '../../../src/data/database-lifecycle';
import { createDeviceStore } from '../../../src/data/device-store';
import { PROFILE_ID } from '../../../src/domain/records/schemas';
import { AGE_CHECK } from '../../../src/features/onboarding/age-check';
import type { Services } from '../../../src/ports/services';
import { App } from '../../../src/shell/app';
import { createSqlitePersistence } from '../../support/sqlite-persistence';
import { createFakeClients } from '../../support/stand-ins/fake-clients';
import { createFakeDevice } from '../../support/stand-ins/fake-device';
import { createFakeFiles } from '../../support/stand-ins/fake-files';
import { createFakeImageRenderer } from '../../support/stand-ins/fake-image-renderer';
import { createFakePhotos } from '../../support/stand-ins/fake-photos';
import { createFakeReminders } from '../../support/stand-ins/fake-reminders';

const TEST_SIGNATURE = {
  kind: 'drawn',
  path: 'M0 40Q30 0 60 20L120 10',
  width: 120,
  height: 40,
} as const;

const teardowns: (() => Promise<void>)[] = [];

afterEach(async () => {
  for (const tearDown of teardowns.splice(0)) await tearDown();
});

/** Sets the clock, in local time. It keeps running, and timers stay real. */
export function setClock(localTime: string) {
  const timers = [
    'setTimeout',
    'clearTimeout',
    'setInterval',
    'clearInterval',
    'setImmediate',
    'clearImmediate',
  ] as const;
  const schedulers = [
    'nextTick',
    'queueMicrotask',
    'requestAnimationFrame',
    'cancelAnimationFrame',
    'performance',
    'hrtime',
  ] as const;
  jest.useFakeTimers({
    now: new Date(localTime),
    advanceTimers: true,
    doNotFake: [...timers, ...schedulers],
  });
}

interface TestAppOptions {
  /** Stops before the age gate or the signature. By default both are already passed. */
  stopAt?: 'ageGate' | 'signature';
  overrides?: Partial<Services>;
}

/** The whole app on a real SQLite file and stand-ins. Seed it through `getDatabase`, then call `launch`. */
export async function createTestApp({ stopAt, overrides }: TestAppOptions = {}) {
  const services = {
    persistence: createSqlitePersistence(),
    device: createFakeDevice(),
    files: createFakeFiles(),
    imageRenderer: createFakeImageRenderer(),
    photos: createFakePhotos(),
    reminders: createFakeReminders(),
    purchaseClient: createLocalPurchaseClient(),
    server: createFakeClients(),
  };
  const deviceStore = createDeviceStore(services.persistence.keyValueStore);
  const lifecycle = createDatabaseLifecycle(services.persistence, deviceStore);
  let unmountApp = () => {};

  function getDatabase(): Database {
    const state = lifecycle.state.getValue();
    if (state.status !== 'open') throw new Error(`The database status is ${state.status}`, { cause: state });
    return state.database;
  }

  /** Also restarts an app that is running. */
  async function launch() {
    unmountApp();
    await lifecycle.open();
    unmountApp = render(
      <App services={{ ...services, ...overrides }} deviceStore={deviceStore} lifecycle={lifecycle} />,
    ).unmount;
    await screen.findAllByRole('heading');
    await act(() => lifecycle.loadRemainingRecords());
  }

  teardowns.push(async () => {
    unmountApp();
    await lifecycle.close();
    services.persistence.removeFiles();
  });

  await lifecycle.open();
  if (stopAt !== 'ageGate')
    deviceStore.set(AGE_CHECK, { birthDate: '1978-04-23', region: 'US', isAdmitted: true });
  if (!stopAt) await getDatabase().profile.setFields([PROFILE_ID], { signature: TEST_SIGNATURE });
  return { ...services, deviceStore, getDatabase, launch };
}

export async function launchApp(options?: TestAppOptions) {
  const app = await createTestApp(options);
  await app.launch();
  return app;
}
