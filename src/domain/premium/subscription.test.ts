import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyChanges } from '../records/edit';
import { DEFAULT_PROFILE } from '../records/schemas';
import { findLatestSubscription, getPremiumChanges } from './subscription';
import { describeSubscription } from './subscription-text';

const MARCH = '2027-03-15T12:00:00.000Z';
const APRIL = '2027-04-15T12:00:00.000Z';
const expiryArbitrary = fc.constantFrom(null, MARCH, APRIL);
const profileArbitrary = fc
  .record({
    premiumExpiries: fc.record({ apple: expiryArbitrary, google: expiryArbitrary }, { requiredKeys: [] }),
    trialUsed: fc.boolean(),
  })
  .map((fields) => ({ ...DEFAULT_PROFILE, ...fields }));

/** Runs `check` on random profiles, before and after a random answer from Apple. */
function checkAppleAnswers(check) {
  fc.assert(
    fc.property(profileArbitrary, expiryArbitrary, (before, expiresAt) => {
      const after = applyChanges(before, getPremiumChanges(before, 'apple', expiresAt), 1);
      check({ before, after, expiresAt });
    }),
  );
}

test('the subscription that ends last counts', () => {
  expect(findLatestSubscription({ apple: MARCH, google: APRIL })).toEqual({
    store: 'google',
    expiresAt: APRIL,
  });
});

test('a cleared expiry is no subscription', () => {
  expect(findLatestSubscription({ apple: null })).toBeNull();
});

test('repeating an answer changes nothing', () => {
  checkAppleAnswers(({ after, expiresAt }) =>
    expect(getPremiumChanges(after, 'apple', expiresAt)).toEqual({}),
  );
});

test("one store never changes the other's expiry", () => {
  checkAppleAnswers(({ before, after }) =>
    expect(after.premiumExpiries.google).toBe(before.premiumExpiries.google),
  );
});

test('the trial is used from the first subscription on', () => {
  checkAppleAnswers(({ before, after, expiresAt }) =>
    expect(after.trialUsed).toBe(before.trialUsed || expiresAt !== null),
  );
});

test("Apple's expiry is shown as a local date", () => {
  const expiresAt = new Date('2027-03-15T23:30').toISOString();
  expect(describeSubscription({ store: 'apple', expiresAt }, 'en-US')).toBe(
    'Subscribed through the App Store. The current period ends on Mar 15, 2027.',
  );
});

test("Google's lease is not shown as a date", () => {
  expect(describeSubscription({ store: 'google', expiresAt: MARCH }, 'en-US')).toBe(
    'Subscribed through Google Play.',
  );
});
