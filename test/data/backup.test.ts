import fc from 'fast-check';
import { gunzipSync, strFromU8, unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { createBackup } from '../../src/data/backup/create-backup';
import { toPortableProfile } from '../../src/domain/backup/backup-profile';
import { applyChanges } from '../../src/domain/records/edit';
import { createTombstone } from '../../src/domain/records/record';
import { DEFAULT_PROFILE, PROFILE_ID } from '../../src/domain/records/schemas';
import { getText } from '../../src/domain/records/versioned-text';
import { AGE_CHECK } from '../../src/features/onboarding/age-check';
import { buildPage, buildPageInput } from '../support/record-builders';
import { buildBackupFile, restoreFile } from './support/backup-helpers';
import { COMPLETE_JOURNAL } from './support/complete-journal';
import { journalArbitrary } from './support/journal-arbitrary';
import { openSqliteDevice } from './support/sqlite-device';
import { readStoredRecords, sortRecords } from './support/stored-records';

const [PROFILE] = COMPLETE_JOURNAL.profile;
const NEW_SIGNATURE = { kind: 'typed', name: 'New device' };

describe('backup then restore', () => {
  it('returns every field of any journal', async () => {
    await fc.assert(
      fc.asyncProperty(journalArbitrary, async (journal) => {
        const [source, target] = [await openSqliteDevice(journal), await openSqliteDevice()];
        try {
          await restoreFile(target, await createBackup(source));
          expect(await readStoredRecords(target.database)).toEqual(sortRecords(journal));
        } finally {
          await Promise.all([source.close(), target.close()]);
        }
      }),
      { numRuns: 20 },
    );
  });

  it('returns the signature, deleted records, tombstones, other versions and unknown fields', async () => {
    const target = await openSqliteDevice();
    await restoreFile(target, await createBackup(await openSqliteDevice(COMPLETE_JOURNAL)));
    expect(await readStoredRecords(target.database)).toEqual({
      ...COMPLETE_JOURNAL,
      profile: [toPortableProfile(PROFILE)],
    });
  });

  it('returns a journal that spans several parts', async () => {
    const journal = { pages: Array.from({ length: 600 }, () => buildPage({ notes: 'é'.repeat(1000) })) };
    const target = await openSqliteDevice();
    await restoreFile(target, await createBackup(await openSqliteDevice(journal)));
    expect(await readStoredRecords(target.database)).toEqual(sortRecords(journal));
  });
});

describe('restore into a journal in use', () => {
  it('keeps page A, written before the backup, and page B, written after it', async () => {
    const device = await openSqliteDevice();
    const pageA = await device.database.pages.create(buildPageInput({ notes: 'A' }));
    const file = await createBackup(device);
    const pageB = await device.database.pages.create(buildPageInput({ notes: 'B' }));
    await restoreFile(device, file);
    expect(await device.database.pages.readAll()).toEqual([pageA, pageB]);
  });

  it('keeps an edit made after the backup', async () => {
    const page = buildPage({ notes: 'Before', rating: 5 });
    const device = await openSqliteDevice({ pages: [page] });
    const file = await createBackup(device);
    await device.database.pages.update(page, { notes: 'After', rating: 2 });
    await restoreFile(device, file);
    const [stored] = (await device.database.pages.load()).active;
    expect([getText(stored, 'notes'), stored.rating]).toEqual(['After', 2]);
  });

  it('takes an edit that only the backup holds', async () => {
    const page = buildPage({ rating: 5 });
    const device = await openSqliteDevice({ pages: [page] });
    await restoreFile(device, await buildBackupFile({ pages: [applyChanges(page, { rating: 2 }, 1)] }));
    expect(await device.database.pages.readAll()).toMatchObject([{ rating: 2 }]);
  });

  it('erases no record for which the backup holds a tombstone', async () => {
    const page = buildPage();
    const device = await openSqliteDevice({ pages: [page] });
    await restoreFile(device, await buildBackupFile({ pages: [createTombstone(page.id, page.stampCode)] }));
    expect(await device.database.pages.readAll()).toEqual([page]);
  });

  it('keeps a signature drawn after the backup', async () => {
    const device = await openSqliteDevice({ pages: [buildPage()] });
    await device.database.profile.setFields([PROFILE_ID], { signature: NEW_SIGNATURE });
    await restoreFile(device, await buildBackupFile(COMPLETE_JOURNAL));
    expect(await device.database.profile.readAll()).toMatchObject([{ signature: NEW_SIGNATURE }]);
  });
});

describe('the profile', () => {
  it('is adopted by an empty journal, even over a later signature and settings', async () => {
    const device = await openSqliteDevice();
    await device.database.profile.setFields([PROFILE_ID], { signature: NEW_SIGNATURE, currency: 'USD' });
    await restoreFile(device, await buildBackupFile(COMPLETE_JOURNAL));
    expect(await device.database.profile.readAll()).toMatchObject([
      { signature: PROFILE.signature, weightSystem: 'imperial', currency: 'EUR' },
    ]);
  });

  it('is written without the birth date, premium or sharing consent', async () => {
    const device = await openSqliteDevice(COMPLETE_JOURNAL);
    device.deviceStore.set(AGE_CHECK, { birthDate: '1978-04-23', region: 'US', isAdmitted: true });
    const text = Object.entries(unzipSync(await createBackup(device)))
      .map(([name, bytes]) => strFromU8(name.endsWith('.gz') ? gunzipSync(bytes) : bytes))
      .join();
    expect(text).toContain('"communityOptIn":false,"premiumExpiries":{},"trialUsed":false');
    expect(text).not.toMatch(/1978-04-23|apple/);
  });

  it.each([
    ['an empty journal', []],
    ['a journal in use', [buildPage()]],
  ])('of a crafted file grants %s neither premium nor consent', async (_, pages) => {
    const device = await openSqliteDevice({ pages });
    await restoreFile(device, await buildBackupFile({ profile: [PROFILE] }));
    const [{ communityOptIn, premiumExpiries }] = (await device.database.profile.load()).active;
    expect([communityOptIn, premiumExpiries]).toEqual([false, {}]);
  });

  it.each([
    [
      'later edits',
      applyChanges(
        DEFAULT_PROFILE,
        { trialUsed: false, communityOptIn: false, premiumExpiries: { apple: null }, isDeleted: true },
        Date.parse('2100-01-01'),
      ),
    ],
    ['a tombstone', createTombstone(PROFILE_ID, '')],
  ])('of a crafted file takes nothing away with %s', async (_, craftedProfile) => {
    const device = await openSqliteDevice(COMPLETE_JOURNAL);
    await restoreFile(device, await buildBackupFile({ profile: [craftedProfile] }));
    expect(await device.database.profile.readAll()).toEqual([{ ...PROFILE, editTimes: expect.anything() }]);
  });
});
