import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { UNFINISHED_RESTORE_TIME } from '../../src/data/backup/backup-status';
import { createBackup } from '../../src/data/backup/create-backup';
import { buildBackupFile } from '../data/support/backup-helpers';
import { buildPage } from '../support/record-builders';
import { createTestApp, launchApp, setClock } from './support/test-app';
import { enterText, pickBlend, pressControl, setSwitch } from './support/user-actions';

/** More than the free space in any page of the SQLite file. */
const LONG_NOTES = 'x'.repeat(4000);

async function openBackupScreen() {
  await pressControl('Passport', 'tab');
  await pressControl('Settings');
  await pressControl(/^Backup and restore/);
}

/** An app with one page, and a backup of it as the file that the collector will choose. */
async function createBackedUpApp() {
  const app = await createTestApp();
  const page = buildPage({ notes: 'Hay and fig.' });
  await app.getDatabase().pages.merge([page]);
  const bytes = await createBackup({ ...app, database: app.getDatabase(), hasher: app.persistence });
  app.files.selectedFile = { name: 'journal.pipejournal', bytes };
  return { ...app, page, bytes };
}

describe('Backup', () => {
  it('shares one dated file', async () => {
    setClock('2027-03-14T10:00');
    const { files } = await launchApp();
    await openBackupScreen();
    await pressControl('Make a backup');
    await pressControl('Yes, I did');
    await screen.findByText('Mar 14, 2027');
    expect(files.sharedFiles).toMatchObject([{ name: 'tasting-journal-2027-03-14.pipejournal' }]);
  });

  it('is not recorded until the collector says that the file was kept', async () => {
    await launchApp();
    await openBackupScreen();
    await pressControl('Make a backup');
    await screen.findByText('Did you save or send the file?');
    expect(screen.getByText('None made on this device')).toBeVisible();
  });

  it('leaves no temporary copy once all data on the device is deleted', async () => {
    const { files } = await launchApp();
    await openBackupScreen();
    await pressControl('Make a backup');
    await pressControl('Yes, I did');
    await pressControl('Back');
    await pressControl('Delete all data on this device');
    await pressControl('Delete everything');
    await screen.findByText('For adults only');
    expect(files.sharedFiles).toEqual([]);
  });

  it('shows in Settings when the last was made', async () => {
    setClock('2027-03-14T10:00');
    await launchApp();
    await openBackupScreen();
    await pressControl('Make a backup');
    await pressControl('Yes, I did');
    await pressControl('Back');
    expect(
      await screen.findByRole('button', { name: 'Backup and restore: Last made Mar 14, 2027' }),
    ).toBeVisible();
  });
});

describe('Restore', () => {
  it('offers back a page that was deleted since', async () => {
    const app = await createBackedUpApp();
    await app.getDatabase().pages.setDeleted([app.page.id], true);
    await app.launch();
    await openBackupScreen();
    await pressControl('Choose a backup file');
    await setSwitch('Bring back what was deleted since', true);
    await pressControl('Restore');
    await screen.findByText('Your backup was restored.');
    expect(app.getDatabase().pages.getSnapshot().active).toMatchObject([{ id: app.page.id }]);
  });

  it.each([
    ['a foreign file', () => Uint8Array.of(1, 2, 3), /not a backup from this app/],
    ['a damaged file', (bytes: Uint8Array) => bytes.slice(0, -30), /damaged or incomplete/],
  ])('refuses %s with the reason', async (_, changeFile, expectedMessage) => {
    const app = await createBackedUpApp();
    app.files.selectedFile = { name: 'journal.pipejournal', bytes: changeFile(app.bytes) };
    await app.launch();
    await openBackupScreen();
    await pressControl('Choose a backup file');
    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('refuses an oversized file with the reason', async () => {
    const { files } = await launchApp();
    files.pickFile = async () => ({ kind: 'too-large', name: 'film.mov' });
    await openBackupScreen();
    await pressControl('Choose a backup file');
    expect(await screen.findByRole('alert')).toHaveTextContent(/over the 500 MB/);
  });

  it('is offered again at the next start when it did not finish', async () => {
    const app = await createBackedUpApp();
    app.deviceStore.set(UNFINISHED_RESTORE_TIME, 1);
    await app.launch();
    await pressControl('Finish it');
    await pressControl('Choose a backup file');
    await pressControl('Restore');
    await screen.findByText('Your backup was restored.');
    await pressControl('Back');
    expect(screen.queryByText(/did not finish/)).toBeNull();
  });
});

describe('A full database', () => {
  it('stops a restore with the reason, and says how to finish it', async () => {
    const app = await launchApp();
    const bytes = await buildBackupFile({ pages: [buildPage({ notes: LONG_NOTES })] });
    app.files.selectedFile = { name: 'journal.pipejournal', bytes };
    await app.persistence.setStorageFull(true);
    await openBackupScreen();
    await pressControl('Choose a backup file');
    await pressControl('Restore');
    expect(await screen.findByRole('alert')).toHaveTextContent(/out of storage/);
    expect(screen.getByText(/Choose the same file again/)).toBeVisible();
  });

  it('refuses a page with the reason, and leaves the form filled', async () => {
    const app = await launchApp();
    await app.persistence.setStorageFull(true);
    await pressControl('New Page');
    await pickBlend('Peterson Nightcap');
    await pressControl('4 of 5', 'radio');
    await enterText('Notes', LONG_NOTES);
    await pressControl('Save');
    expect(await screen.findByRole('alert')).toHaveTextContent(/out of storage/);
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(LONG_NOTES);
  });
});
