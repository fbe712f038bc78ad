import type { ReminderPermission, Reminders } from '../ports/reminders';
import { parseReminderTime, REMINDER_CONTENT, REMINDER_ID } from './reminder-notification';

/** The clock is polled because one long timeout would pause while the computer sleeps. */
const POLL_INTERVAL_MS = 15_000;

function getNextDueTime(time: string): number {
  const { hour, minute } = parseReminderTime(time);
  const now = new Date();
  const getDueTime = (dayOffset: number): number =>
    new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset, hour, minute).getTime();
  return getDueTime(0) > now.getTime() ? getDueTime(0) : getDueTime(1);
}

/** Safari on iOS has the Notification API only in an installed web app. */
function hasNotificationApi(): boolean {
  return typeof Notification !== 'undefined';
}

function readPermission(): ReminderPermission {
  if (!hasNotificationApi()) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

async function showReminder(): Promise<void> {
  if (readPermission() !== 'granted') return;
  // The tag merges the notifications of several open tabs into one.
  const options = { body: REMINDER_CONTENT.body, tag: REMINDER_ID };
  // Mobile browsers show notifications only through a service worker.
  const registration = await navigator.serviceWorker?.getRegistration();
  if (registration?.active) await registration.showNotification(REMINDER_CONTENT.title, options);
  else new Notification(REMINDER_CONTENT.title, options);
}

export function createReminders(): Reminders {
  let timer: ReturnType<typeof setInterval> | undefined;
  return {
    isOnlyWhileOpen: true,
    getPermission: () => Promise.resolve(readPermission()),
    async requestPermission() {
      if (hasNotificationApi()) await Notification.requestPermission();
      return readPermission();
    },
    scheduleReminder(time) {
      let dueTime = getNextDueTime(time);
      clearInterval(timer);
      timer = setInterval(() => {
        if (Date.now() < dueTime) return;
        dueTime = getNextDueTime(time);
        void showReminder();
      }, POLL_INTERVAL_MS);
      return Promise.resolve();
    },
    cancelReminder() {
      clearInterval(timer);
      return Promise.resolve();
    },
  };
}
