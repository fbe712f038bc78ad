export type ReminderPermission = 'granted' | 'denied' | 'undetermined';

export interface Reminders {
  /** True in browsers, which cannot show a scheduled notification once the app is closed. */
  readonly isOnlyWhileOpen: boolean;
  /** Reads the permission without prompting. Android reports `denied` even before its first prompt. */
  getPermission(): Promise<ReminderPermission>;
  /** Prompts if the system still allows it. Browsers need a tap for that. */
  requestPermission(): Promise<ReminderPermission>;
  /**
   * Replaces any reminder with one that repeats daily at the local `time` (`HH:mm`).
   * Call it at each start too, since a browser's timer does not survive a reload.
   */
  scheduleReminder(time: string): Promise<void>;
  cancelReminder(): Promise<void>;
}
