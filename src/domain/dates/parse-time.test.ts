import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { wallClockTimeSchema } from './calendar-date';
import { parseDateTime, parseTimeOfDay } from './parse-time';

const options = { dateOrder: 'mdy', today: '2026-06-15' };

describe('parseTimeOfDay', () => {
  it.each([
    ['11:40 PM', '23:40'],
    ['11:40\u202fp.m.', '23:40'],
    ['12:05 am', '00:05'],
    ['12 pm', '12:00'],
    ['8:15', '08:15'],
    ['19:30:59', '19:30'],
    ['19.30 Uhr', '19:30'],
    ['19 h 30', '19:30'],
  ])('reads %s as %s', (text, expected) => {
    expect(parseTimeOfDay(text).value).toBe(expected);
  });

  it.each(['', '24:00', '13:00 PM', '7:60', 'evening'])('refuses "%s"', (text) => {
    expect(parseTimeOfDay(text).message).toMatch(/^Enter a time/);
  });
});

describe('parseDateTime', () => {
  it.each([
    ['12/31/2023 11:40 PM', '2023-12-31T23:40'],
    ['2023-12-31T23:40:00.000Z', '2023-12-31T23:40'],
    ['Dec 31, 2023 at 8:15 AM', '2023-12-31T08:15'],
    ['Apr 2024', '2024-04'],
  ])('reads %s as %s', (text, expected) => {
    expect(parseDateTime(text, options).value).toBe(expected);
  });

  it('gives a valid time or a message for any text', () => {
    const fragments = fc.constantFrom('2021-03-01', '3/4/21', '9', '23', '61', ':', ':30', ' ', 'T', 'pm');
    fc.assert(
      fc.property(fc.string({ unit: fragments }), (text) => {
        const result = parseDateTime(text, options);
        expect(
          result.isValid ? wallClockTimeSchema.safeParse(result.value).success : result.message !== '',
        ).toBe(true);
      }),
      { numRuns: 2000 },
    );
  });
});
