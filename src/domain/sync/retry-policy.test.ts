import { expect, it } from 'vitest';
import { getBatchSize, getRetryDelay } from './retry-policy';

it('doubles the retry delay up to five minutes', () => {
  expect([1, 2, 3, 9, 5000].map((failureCount) => getRetryDelay(failureCount, 1))).toEqual([
    2000, 4000, 8000, 300_000, 300_000,
  ]);
});

it('shortens a delay by at most half through jitter', () => {
  expect(getRetryDelay(3, 0)).toBe(4000);
});

it('shrinks a batch with each timeout, down to one row', () => {
  expect([0, 1, 2, 5000].map((timeoutCount) => getBatchSize('pages', timeoutCount))).toEqual([
    1000, 250, 62, 1,
  ]);
});
