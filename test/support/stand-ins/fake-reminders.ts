import type { ReminderPermission, Reminders } from '../../../src/ports/reminders';

export interface FakeReminders extends Reminders {
  isOnlyWhileOpen: boolean;
  permission: ReminderPermission;
  /** The user's answer to the prompt, which shows only while `permission` is undetermined. */
  promptAnswer: ReminderPermission;
  scheduledTime: string | null;
}

export function createFakeReminders(): FakeReminders {
  const reminders: FakeReminders = {
    isOnlyWhileOpen: false,
    permission: 'undetermined',
    promptAnswer: 'granted',
    scheduledTime: null,
    getPermission: async () => reminders.permission,
    async requestPermission() {
      if (reminders.permission === 'undetermined') reminders.permission = reminders.promptAnswer;
      return reminders.permission;
    },
    async scheduleReminder(time) {
      reminders.scheduledTime = time;
    },
    async cancelReminder() {
      reminders.scheduledTime = null;
    },
  };
  return reminders;
}
