import { expect, onTestFinished, vi } from 'vitest';
import { createHttpClients } from '../../src/adapters/http/http-clients';
import { openDatabase, type Database } from '../../src/data/database';
import { createDeviceStore } from '../../src/data/device-store';
import { countUnsyncedRecords } from '../../src/data/sync/local-changes';
import { SyncEngine } from '../../src/data/sync/sync-engine';
import type { ServerClients } from '../../src/ports/services';
import { buildPageInput } from '../support/record-builders';
import { advanceTime } from '../support/server/advance-time';
import { createEmail, signInClients } from '../support/server/signed-in-device';
import { createSqlitePersistence } from '../support/sqlite-persistence';
import { createFakeTokenStore } from '../support/stand-ins/fake-token-store';

export const DAY_MS = 86_400_000;

/**
 * The app's data layer and sync engine on a SQLite file. It syncs only when told to. RxDB's free core allows 13 open
 * collections in a process, so at most two devices can be open at once.
 */
export class TestDevice {
  readonly persistence = createSqlitePersistence();
  readonly deviceStore = createDeviceStore(this.persistence.keyValueStore);
  database!: Database;
  engine!: SyncEngine;
  isOpen = false;

  constructor(public server: ServerClients) {}

  /** Also restarts an app that is running. */
  async launchApp() {
    await this.closeApp();
    this.database = await openDatabase(this.persistence);
    this.engine = new SyncEngine({ ...this });
    this.isOpen = true;
  }

  async closeApp() {
    if (!this.isOpen) return;
    this.isOpen = false;
    this.engine.cancelRuns();
    await this.database.close();
  }

  async uninstallApp() {
    await this.closeApp();
    this.persistence.removeFiles();
  }

  /** Resolves to clients that read and write the account directly. */
  async signIn(backend, email = createEmail()) {
    await advanceTime(backend.database, '1 minute');
    const account = await signInClients(this.server, backend.smtp, email);
    await this.engine.reloadSession();
    return account;
  }

  getStatus() {
    return this.engine.status.getValue();
  }

  async runSync(expectedPhase = 'synced') {
    await this.engine.requestSync();
    expect(this.getStatus().phase).toBe(expectedPhase);
  }

  countUnsyncedRecords() {
    return countUnsyncedRecords(this.database);
  }

  async readRecord(collection, id: string) {
    return (await this.database[collection].readByIds([id]))[0];
  }

  createPage(overrides = {}) {
    return this.database.pages.create(buildPageInput(overrides));
  }

  async editPage(id: string, input) {
    await this.database.pages.update(await this.readRecord('pages', id), input);
  }
}

export function createClients(backend) {
  return createHttpClients({ baseUrl: backend.url, tokenStore: createFakeTokenStore() });
}

/** A signed-out device that lasts for the running test. */
export async function launchDevice(server: ServerClients) {
  const device = new TestDevice(server);
  onTestFinished(() => device.uninstallApp());
  await device.launchApp();
  return device;
}

/** Two devices of a new account, which both hold `page`. */
export async function launchSyncedDevices(backend) {
  const phone = await launchDevice(createClients(backend));
  const tablet = await launchDevice(createClients(backend));
  const page = await phone.createPage({ notes: 'Original', rating: 3 });
  const account = await phone.signIn(backend);
  await tablet.signIn(backend, account.email);
  return { phone, tablet, page, account };
}

/** Leaves both devices with each other's changes. */
export async function syncDevices(first: TestDevice, second: TestDevice) {
  await first.runSync();
  await second.runSync();
  await first.runSync();
}

export async function runAtTime<T>(time: number, operation: () => Promise<T>) {
  const clock = vi.spyOn(Date, 'now').mockReturnValue(time);
  try {
    return await operation();
  } finally {
    clock.mockRestore();
  }
}
