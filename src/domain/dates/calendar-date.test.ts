import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import {
  countDaysBetween,
  getLastDay,
  isPartialDate,
  toCalendarDate,
  wallClockTimeSchema,
} from './calendar-date';

afterEach(() => {
  vi.unstubAllEnvs();
});

test.each(['2021-02-29', '2021-13', '2021-00', '21', '2021-1-5', ''])('"%s" is not a date', (text) => {
  expect(isPartialDate(text)).toBe(false);
});

test.each(['2021-03T10:00', '2021-03-01T24:00', '2021-03-01T10:00Z'])(
  '"%s" is not a wall-clock time',
  (text) => {
    expect(wallClockTimeSchema.safeParse(text).success).toBe(false);
  },
);

test.each([
  ['2019', '2019-12-31'],
  ['2020-02', '2020-02-29'],
  ['2020-02-03T23:30', '2020-02-03'],
])('the last day of %s is %s', (time, expected) => {
  expect(getLastDay(time)).toBe(expected);
});

test('days are counted exactly at any hour and across clock changes', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');
  const hour = fc.integer({ min: 0, max: 23 });
  fc.assert(
    fc.property(fc.nat(800), fc.nat(800), hour, hour, (startDay, dayCount, startHour, endHour) => {
      const start = toCalendarDate(new Date(2024, 0, startDay, startHour));
      const end = toCalendarDate(new Date(2024, 0, startDay + dayCount, endHour));
      expect(countDaysBetween(start, end)).toBe(dayCount);
    }),
  );
});
