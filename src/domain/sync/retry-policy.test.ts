import { expect, it } from 'vitest';
import { BatchSizer, getRetryDelay } from './retry-policy';

it('doubles the retry delay up to five minutes', () => {
  expect([1, 2, 3, 9, 5000].map((failureCount) => getRetryDelay(failureCount, 1))).toEqual([
    2000, 4000, 8000, 300_000, 300_000,
  ]);
});

it('shortens a delay by at most half through jitter', () => {
  expect(getRetryDelay(3, 0)).toBe(4000);
});

it.each([
  [0, 0, 1000],
  [1, 0, 250],
  [50, 0, 1],
  [1, 7, 250],
  [1, 8, 1000],
  [50, 40, 1000],
  [0, 80, 1000],
])('sizes a batch after %i timeouts and then %i replies at %i rows', (timeoutCount, replyCount, expected) => {
  const batchSizer = new BatchSizer();
  for (let index = 0; index < timeoutCount; index++) batchSizer.recordTimeout('pages');
  for (let index = 0; index < replyCount; index++) batchSizer.recordReply('pages');
  expect(batchSizer.getBatchSize('pages')).toBe(expected);
});

it('keeps the batches of pages full when photos time out', () => {
  const batchSizer = new BatchSizer();
  batchSizer.recordTimeout('photos');
  expect(batchSizer.getBatchSize('pages')).toBe(1000);
});
