import { expect, it } from 'vitest';
import { applyChanges } from '../records/edit';
import { mergeRecords } from '../records/merge';
import { DEFAULT_PROFILE } from '../records/schemas';
import { adoptProfile } from './adopt-profile';

const MARCH = '2025-03-01T00:00:00Z';
const APRIL = '2025-04-01T00:00:00Z';

/** What the server holds once the adopted profile is pushed by a device whose clock is behind the account's edits. */
function adoptAndPush(accountFields, deviceFields) {
  const accountProfile = applyChanges(DEFAULT_PROFILE, accountFields, 5000);
  return mergeRecords(
    accountProfile,
    adoptProfile(accountProfile, applyChanges(DEFAULT_PROFILE, deviceFields, 9000), 1000),
  );
}

it("takes the account's settings over the device's later ones", () => {
  expect(adoptAndPush({ currency: 'DKK' }, { currency: 'USD' }).currency).toBe('DKK');
});

it("keeps the device's signature when the account has none", () => {
  const signature = { kind: 'typed', name: 'Device' };
  expect(adoptAndPush({}, { signature }).signature).toEqual(signature);
});

it.each([
  [{ apple: MARCH }, { apple: APRIL }, { apple: APRIL }],
  [{ apple: APRIL }, { apple: MARCH }, { apple: APRIL }],
  [{ apple: APRIL }, { apple: null }, { apple: APRIL }],
  [{ apple: null }, { apple: MARCH }, { apple: MARCH }],
  [{ apple: MARCH }, { google: APRIL }, { apple: MARCH, google: APRIL }],
])("keeps each store's later expiry of %j and %j", (accountExpiries, deviceExpiries, expected) => {
  const profile = adoptAndPush({ premiumExpiries: accountExpiries }, { premiumExpiries: deviceExpiries });
  expect(profile.premiumExpiries).toEqual(expected);
});

it.each([
  [true, false],
  [false, true],
])('keeps a trial used when the account has %s and the device %s', (isUsedOnAccount, isUsedOnDevice) => {
  expect(adoptAndPush({ trialUsed: isUsedOnAccount }, { trialUsed: isUsedOnDevice }).trialUsed).toBe(true);
});
