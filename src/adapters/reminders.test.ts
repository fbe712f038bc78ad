import * as Notifications from 'expo-notifications';
import { beforeEach, expect, test, vi } from 'vitest';
import { createReminders } from './reminders';

const scheduled = new Map();

vi.mock('react-native', () => ({ Platform: { OS: 'android' } }));
vi.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  setNotificationHandler: vi.fn(),
  setNotificationChannelAsync: vi.fn(),
  getPermissionsAsync: vi.fn(),
  requestPermissionsAsync: vi.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: async (request) => scheduled.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) => scheduled.delete(identifier),
}));

const reminders = createReminders();

beforeEach(() => {
  scheduled.clear();
  vi.clearAllMocks();
});

test('changing the time leaves exactly one daily reminder', async () => {
  await Promise.all([reminders.scheduleReminder('20:00'), reminders.scheduleReminder('07:05')]);
  expect([...scheduled.values()].map(({ trigger }) => trigger)).toEqual([
    { type: 'daily', channelId: 'reminders', hour: 7, minute: 5 },
  ]);
});

test('turning the reminder on and straight off leaves none', async () => {
  await Promise.all([reminders.scheduleReminder('20:00'), reminders.cancelReminder()]);
  expect(scheduled.size).toBe(0);
});

test('the text mentions the journal and never its subject', async () => {
  await reminders.scheduleReminder('20:00');
  const [{ content }] = scheduled.values();
  expect(content.body).toContain('journal');
  expect(JSON.stringify(content)).not.toMatch(/tobacco|pipe|smok|blend/i);
});

test('an invalid time is refused', async () => {
  await expect(reminders.scheduleReminder('24:00')).rejects.toThrow('HH:mm');
});

test('the channel exists before the permission prompt', async () => {
  await reminders.requestPermission();
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledBefore(
    Notifications.requestPermissionsAsync,
  );
});

test('notifications switched off in system settings count as denied', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: true });
  expect(await reminders.getPermission()).toBe('denied');
});
