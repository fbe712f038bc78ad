import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import type { ReminderPermission, Reminders } from '../ports/reminders';
import { parseReminderTime, REMINDER_CONTENT, REMINDER_ID } from './reminder-notification';

const CHANNEL_ID = 'reminders';

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Journal reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
    showBadge: false,
  });
}

async function getPermission(): Promise<ReminderPermission> {
  // Unlike `granted`, `status` also reflects Android's switch for all of the app's notifications.
  const { status } = await Notifications.getPermissionsAsync();
  return status;
}

async function requestPermission(): Promise<ReminderPermission> {
  // Android 13 and later prompt only for an app that has a channel.
  await createChannel();
  const { status } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return status;
}

async function scheduleReminder(time: string): Promise<void> {
  const { hour, minute } = parseReminderTime(time);
  await createChannel();
  // Both platforms replace a scheduled notification that has the same identifier.
  await Notifications.scheduleNotificationAsync({
    identifier: REMINDER_ID,
    content: { ...REMINDER_CONTENT, sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DAILY, channelId: CHANNEL_ID, hour, minute },
  });
}

export function createReminders(): Reminders {
  // Without a handler, a reminder that is due while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  // Keeps a cancellation from overtaking the scheduling call before it.
  const enqueue = pLimit(1);
  return {
    isOnlyWhileOpen: false,
    getPermission,
    requestPermission,
    scheduleReminder: (time) => enqueue(() => scheduleReminder(time)),
    cancelReminder: () => enqueue(() => Notifications.cancelScheduledNotificationAsync(REMINDER_ID)),
  };
}
