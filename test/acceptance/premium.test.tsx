import { describe, expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { WHEEL_QUEUE } from '../../src/data/community/wheel-queue';
import { ERROR_LOG } from '../../src/data/error-log';
import { buildPage } from '../support/record-builders';
import {
  createAppWithPage,
  emitForeground,
  LOCKED_CARD,
  openBlend,
  openPaywall,
  openSettings,
  writePageWithTar,
} from './support/premium-actions';
import { enterText, pressControl, setSwitch } from './support/user-actions';

const DISTANT_EXPIRY = '2099-01-01T00:00:00.000Z';
const TOO_FEW_PAGES = 'Not enough community pages yet';

async function createPremiumApp(expiresAt = DISTANT_EXPIRY) {
  const app = await createAppWithPage();
  app.purchaseClient.setExpiry(expiresAt);
  return app;
}

describe('the community chart', () => {
  test('Community lock: without premium, the locked card leads to the Paywall', async () => {
    await openBlend(await createAppWithPage());
    await pressControl(LOCKED_CARD);
    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });

  test('is not requested without premium', async () => {
    const app = await createAppWithPage();
    const getChart = jest.spyOn(app.server.communityClient, 'getChart');
    await openPaywall(app);
    expect(getChart).not.toHaveBeenCalled();
  });

  test("shows the community's means beside the collector's own", async () => {
    const app = await createPremiumApp();
    for (const intensity of [1, 1, 2, 2, 3]) {
      const flavors = [{ noteId: 'smoky.peat', intensity }];
      app.server.server.receiveWheel({ id: app.persistence.createId(), blendId: 'cat-0001', flavors });
    }
    await openBlend(app);
    expect(await screen.findByLabelText('Smoky: community 1.8 of 3; peat; you 3.0')).toBeOnTheScreen();
  });

  test('needs a connection, and loads when it returns', async () => {
    const app = await createPremiumApp();
    app.server.setOnline(false);
    await openBlend(app);
    await screen.findByText('Community chart needs a connection');
    app.server.setOnline(true);
    await act(async () => app.device.emitReconnect());
    expect(await screen.findByText(TOO_FEW_PAGES)).toBeOnTheScreen();
  });

  test('locks at expiry while the app is open, and no record changes', async () => {
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    const app = await createPremiumApp(new Date(Date.now() + 600_000).toISOString());
    await openBlend(app);
    await screen.findByText(TOO_FEW_PAGES);
    const readRecords = () =>
      Promise.all([app.getDatabase().pages.readAll(), app.getDatabase().profile.readAll()]);
    const records = await readRecords();
    await act(async () => jest.advanceTimersByTime(660_000));
    expect(screen.getByRole('button', { name: LOCKED_CARD })).toBeOnTheScreen();
    expect(await readRecords()).toEqual(records);
  });

  test('stays unlocked while the store cannot be reached', async () => {
    const app = await createPremiumApp();
    await openBlend(app);
    await screen.findByText(TOO_FEW_PAGES);
    app.purchaseClient.isReachable = false;
    await openBlend(app);
    await emitForeground();
    expect(await screen.findByText(TOO_FEW_PAGES)).toBeOnTheScreen();
  });

  test('locks when a return to the foreground finds a refund', async () => {
    const app = await createPremiumApp();
    await openBlend(app);
    await screen.findByText(TOO_FEW_PAGES);
    jest.spyOn(app.purchaseClient, 'getEntitlement').mockResolvedValue({ kind: 'none', store: 'google' });
    await emitForeground();
    expect(await screen.findByRole('button', { name: LOCKED_CARD })).toBeOnTheScreen();
  });

  test('is not advertised in a build without a server', async () => {
    await openBlend(await createAppWithPage({}, { server: null }));
    await screen.findByText('Your pages');
    expect(screen.queryByRole('button', { name: LOCKED_CARD })).toBeNull();
  });
});

describe('the paywall', () => {
  test('states the renewal terms and that a chart needs five shared pages', async () => {
    await openPaywall(await createAppWithPage());
    expect(
      await screen.findByText(/^You are charged \$2\.99 a month.*renews automatically/),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^A chart needs 5 shared pages/)).toBeOnTheScreen();
  });

  test.each(['Terms of use', 'Privacy'])('leads to %s', async (title) => {
    await openPaywall(await createAppWithPage());
    await pressControl(title);
    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  });

  test('offers the trial once, even if the store would offer another', async () => {
    const app = await createAppWithPage();
    const offerWithTrial = await app.purchaseClient.getOffer();
    jest.spyOn(app.purchaseClient, 'getOffer').mockResolvedValue(offerWithTrial);
    await openPaywall(app);
    await pressControl('Start free trial');
    await screen.findByText('Premium is active');
    await act(async () => app.purchaseClient.setExpiry(null));
    await screen.findByRole('button', { name: 'Subscribe' });
    expect(screen.queryByRole('button', { name: 'Start free trial' })).toBeNull();
  });

  test('says that Subscribe starts an automatic trial', async () => {
    const app = await createAppWithPage();
    const trial = { period: { count: 2, unit: 'week' }, isAutomatic: true };
    const offer = { price: '2,99 €', period: { count: 1, unit: 'month' }, trial };
    jest.spyOn(app.purchaseClient, 'getOffer').mockResolvedValue({ kind: 'available', offer });
    await openPaywall(app);
    await screen.findByText('Subscribing starts with a one-time free trial of 2 weeks.');
    expect(screen.queryByRole('button', { name: 'Start free trial' })).toBeNull();
  });

  test('starts premium when a pending purchase is approved', async () => {
    const app = await createAppWithPage();
    app.purchaseClient.purchaseOutcome = 'pending';
    await openPaywall(app);
    await pressControl('Subscribe');
    await screen.findByText(/waiting for payment or approval/);
    await act(async () => app.purchaseClient.setExpiry(DISTANT_EXPIRY));
    expect(await screen.findByText('Premium is active')).toBeOnTheScreen();
  });

  test('reports a failed purchase', async () => {
    const app = await createAppWithPage();
    app.purchaseClient.purchaseOutcome = 'failed';
    await openPaywall(app);
    await pressControl('Subscribe');
    expect(await screen.findByRole('alert')).toHaveTextContent(/did not complete the purchase/);
  });

  test('restores a subscription', async () => {
    const app = await createPremiumApp();
    app.purchaseClient.isReachable = false;
    await openPaywall(app);
    await screen.findByText('The price needs a connection to the store.');
    app.purchaseClient.isReachable = true;
    await pressControl('Restore');
    expect(await screen.findByText('Premium is active')).toBeOnTheScreen();
  });
});

test("Settings shows the status and opens the store's page", async () => {
  const app = await createPremiumApp();
  await openSettings(app);
  await screen.findByRole('button', { name: 'Subscription: Active' });
  await pressControl('Manage subscription');
  expect(app.purchaseClient.managementPageOpenCount).toBe(1);
});

describe('community sharing', () => {
  test('sends no page from before opting in or after opting out', async () => {
    const app = await createAppWithPage();
    await writePageWithTar(app, 1);
    await openSettings(app);
    await setSwitch('Community sharing', true);
    await writePageWithTar(app, 2);
    await openSettings(app);
    await setSwitch('Community sharing', false);
    await writePageWithTar(app, 3);
    expect(app.server.server.receivedWheels).toMatchObject([
      { flavors: [{ noteId: 'smoky.tar', intensity: 2 }] },
    ]);
  });

  test('sends a wheel that was saved offline after reconnecting', async () => {
    const app = await createAppWithPage({ communityOptIn: true });
    app.server.setOnline(false);
    await writePageWithTar(app, 2);
    app.server.setOnline(true);
    await act(async () => app.device.emitReconnect());
    await waitFor(() => expect(app.server.server.receivedWheels).toHaveLength(1));
  });

  test('sends nothing for an edit', async () => {
    const app = await createAppWithPage({ communityOptIn: true });
    await app.launch();
    await pressControl(/^Nightcap/);
    await pressControl('Edit');
    await enterText('Notes', 'Rounder than the last tin.');
    await pressControl('Save');
    await screen.findByText('Rounder than the last tin.');
    expect(app.server.server.receivedWheels).toEqual([]);
  });

  test('sends nothing for a page merged in as sync, an import or a backup does', async () => {
    const app = await createAppWithPage({ communityOptIn: true });
    await app.launch();
    await act(() => app.getDatabase().pages.merge([buildPage({ flavors: { 'smoky.tar': 2 } })]));
    await app.launch();
    expect(app.server.server.receivedWheels).toEqual([]);
  });

  test('saves the page once when the queue cannot be stored', async () => {
    const app = await createAppWithPage({ communityOptIn: true });
    const { setItem } = app.persistence.keyValueStore;
    jest.spyOn(app.persistence.keyValueStore, 'setItem').mockImplementation((key, value) => {
      if (key === WHEEL_QUEUE.key) throw new Error('database or disk is full');
      setItem(key, value);
    });
    await writePageWithTar(app, 2);
    expect(app.deviceStore.get(ERROR_LOG).map(({ source }) => source)).toContain('Queue community wheel');
    expect(app.getDatabase().pages.getSnapshot().active).toHaveLength(2);
  });
});
