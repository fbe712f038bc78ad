import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createReminders } from './reminders.web';

const HOUR_MS = 3_600_000;

let reminders;

beforeEach(() => {
  vi.useFakeTimers({ now: new Date(2027, 0, 10, 12, 0) });
  vi.stubGlobal('Notification', Object.assign(vi.fn(), { permission: 'granted' }));
  vi.stubGlobal('navigator', {});
  reminders = createReminders();
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

test.each([
  ['13:00', 1, 1],
  ['13:00', 25, 2],
  ['11:00', 22, 0],
  ['11:00', 23, 1],
])('set at noon for %s, after %i hours it has shown %i times', async (time, hourCount, expectedCount) => {
  await reminders.scheduleReminder(time);
  await vi.advanceTimersByTimeAsync(hourCount * HOUR_MS);
  expect(Notification).toHaveBeenCalledTimes(expectedCount);
});

test('changing the time leaves exactly one reminder', async () => {
  await reminders.scheduleReminder('13:00');
  await reminders.scheduleReminder('14:00');
  await vi.advanceTimersByTimeAsync(3 * HOUR_MS);
  expect(Notification).toHaveBeenCalledOnce();
});

test('a cancelled reminder never shows', async () => {
  await reminders.scheduleReminder('13:00');
  await reminders.cancelReminder();
  await vi.advanceTimersByTimeAsync(2 * HOUR_MS);
  expect(Notification).not.toHaveBeenCalled();
});

test('shows through the service worker when there is one', async () => {
  const showNotification = vi.fn();
  vi.stubGlobal('navigator', {
    serviceWorker: { getRegistration: async () => ({ active: {}, showNotification }) },
  });
  await reminders.scheduleReminder('13:00');
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  expect(showNotification).toHaveBeenCalledOnce();
});

test('a browser without notifications counts as denied', async () => {
  vi.stubGlobal('Notification', undefined);
  expect(await reminders.requestPermission()).toBe('denied');
});
