import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ERROR_LOG } from '../../src/data/error-log';
import { mergeRecords } from '../../src/domain/records/merge';
import { getText, listOtherVersions } from '../../src/domain/records/versioned-text';
import { startSharedBackend } from '../server/helpers';
import { createEmail } from '../support/server/signed-in-device';
import { createClients, DAY_MS, runAtTime, TestDevice } from './test-device';
import { createUnreliableNetwork, FAULTS } from './unreliable-network';

const HISTORY_COUNT = Number(process.env.SYNC_HISTORY_COUNT ?? 6);
const TIMEOUT_PER_HISTORY_MS = 20_000;
const DEVICE_COUNT = 3;
const START_TIME = Date.parse('2025-06-01T12:00:00Z');

const backend = await startSharedBackend();

const stepArbitrary = fc.record({
  edit: fc.constantFrom('create', 'notes', 'notes', 'notes', 'rating', 'flavor', 'delete'),
  pageIndex: fc.nat(5),
  value: fc.integer({ min: 1, max: 3 }),
  syncTiming: fc.constantFrom('never', 'beforeEdit', 'duringEdit', 'afterEdit'),
  faults: fc.array(fc.constantFrom(...FAULTS), { maxLength: 3 }),
});

/** Consecutive steps on one device. */
const visitArbitrary = fc
  .tuple(fc.nat(DEVICE_COUNT - 1), fc.array(stepArbitrary, { minLength: 1, maxLength: 3 }))
  .map(([deviceIndex, steps]) => steps.map((step) => ({ ...step, deviceIndex })));

const historyArbitrary = fc.record({
  clockOffsets: fc.array(fc.constantFrom(-365 * DAY_MS, -5000, 0, 5000, 365 * DAY_MS), {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  }),
  steps: fc.array(visitArbitrary, { minLength: 6, maxLength: 10 }).map((visits) => visits.flat()),
});

/** Makes the step's edit. A note stays expected until a device that shows it writes over it. */
async function applyEdit(device: TestDevice, { edit, pageIndex, value }, notes: string, expected) {
  const pages = await device.database.pages.readAll();
  let page = pages[pageIndex % pages.length];
  if (!page || edit === 'create') {
    page = await device.createPage({ notes });
    expected.notes.add(notes);
  } else if (edit === 'notes') {
    await device.database.pages.update(page, { notes });
    expected.notes.delete(getText(page, 'notes'));
    expected.notes.add(notes);
  } else if (edit === 'delete') {
    await device.database.pages.setDeleted([page.id], true);
  } else {
    await device.database.pages.update(
      page,
      edit === 'rating' ? { rating: value } : { flavors: { 'smoky.tar': value } },
    );
  }
  const savedPage = await device.readRecord('pages', page.id);
  expected.pagesById.set(page.id, mergeRecords(expected.pagesById.get(page.id) ?? savedPage, savedPage));
}

/** Closes another device's app if two are open, so every history also includes restarts. */
async function switchToDevice(devices: TestDevice[], deviceIndex: number) {
  const device = devices[deviceIndex];
  if (!device.isOpen) {
    await devices[(deviceIndex + 1) % DEVICE_COUNT].closeApp();
    await device.launchApp();
  }
  return device;
}

async function playSteps(devices: TestDevice[], network, { clockOffsets, steps }) {
  const expected = { notes: new Set(), pagesById: new Map() };
  for (const [stepIndex, step] of steps.entries()) {
    const device = await switchToDevice(devices, step.deviceIndex);
    const time = START_TIME + stepIndex * 1000 + clockOffsets[step.deviceIndex];
    const saveEdit = () => runAtTime(time, () => applyEdit(device, step, `Note ${stepIndex}`, expected));
    network.faults = [...step.faults];
    if (step.syncTiming === 'beforeEdit') await device.engine.requestSync();
    if (step.syncTiming === 'duringEdit') await network.runDuringSync(device.engine.requestSync(), saveEdit);
    else await saveEdit();
    if (step.syncTiming === 'afterEdit') await device.engine.requestSync();
  }
  network.faults = [];
  await network.deliverDelayedRequests();
  return expected;
}

const indexById = (pages) => new Map(pages.map((page) => [page.id, page]));
const listNotes = (page) => [
  getText(page, 'notes'),
  ...listOtherVersions(page, 'notes').map(({ text }) => text),
];

async function checkHistory(devices: TestDevice[], network, history) {
  const email = createEmail();
  let account;
  for (const index of devices.keys())
    account = await (await switchToDevice(devices, index)).signIn(backend, email);

  const expected = await playSteps(devices, network, history);

  for (const index of devices.keys()) await (await switchToDevice(devices, index)).runSync();
  const serverPages = await account.pullAllRecords('pages');
  expect(indexById(serverPages)).toEqual(expected.pagesById);
  expect(new Set(serverPages.flatMap(listNotes))).toEqual(expected.notes);
  for (const index of [...devices.keys()].reverse()) {
    const device = await switchToDevice(devices, index);
    await device.runSync();
    expect(indexById(await device.database.pages.readAll())).toEqual(expected.pagesById);
    expect(await device.countUnsyncedRecords()).toBe(0);
    expect(device.deviceStore.get(ERROR_LOG)).toEqual([]);
  }
  await account.syncClient.deleteAccount();
}

it(
  `converges and loses no page or note in ${HISTORY_COUNT} random three-device histories`,
  { timeout: HISTORY_COUNT * TIMEOUT_PER_HISTORY_MS },
  async () => {
    const property = fc.asyncProperty(historyArbitrary, async (history) => {
      const network = createUnreliableNetwork();
      const devices = history.clockOffsets.map(
        () => new TestDevice(network.connectClients(createClients(backend))),
      );
      try {
        await checkHistory(devices, network, history);
      } finally {
        for (const device of devices) await device.uninstallApp();
      }
    });
    await fc.assert(property, { numRuns: HISTORY_COUNT, unbiased: true, endOnFailure: true });
  },
);
