export const REMINDER_ID = 'daily-reminder';

/** Shown on a lock screen, so it names the journal and never its subject. */
export const REMINDER_CONTENT = {
  title: 'Tasting Journal',
  body: 'Your journal is here if there is anything to note.',
};

/** Splits a `time` in the form `HH:mm`. */
export function parseReminderTime(time: string): { hour: number; minute: number } {
  const match = /^([01]\d|2[0-3]):([0-5]\d)$/.exec(time);
  if (!match) throw new RangeError(`Expected time as HH:mm, received "${time}".`);
  return { hour: Number(match[1]), minute: Number(match[2]) };
}
