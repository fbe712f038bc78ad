import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { buildCellarItem } from '../../../test/support/record-builders';
import { toCalendarDate } from '../dates/calendar-date';
import { formatAge, getCellarAge, getTinAge, hasOneYearBadge } from './item-age';

const TODAY = '2027-06-15';
const dayArbitrary = fc.integer({ min: 0, max: 25_000 });

function toDate(dayIndex) {
  return new Date(Date.UTC(1970, 0, 1 + dayIndex)).toISOString().slice(0, 10);
}

afterEach(() => vi.unstubAllEnvs());

describe('the one-year badge', () => {
  test('shows from day 365, whatever the cellared date', () => {
    fc.assert(
      fc.property(dayArbitrary, (dayIndex) => {
        const item = buildCellarItem({ cellaredAt: toDate(dayIndex) });
        expect(hasOneYearBadge(item, toDate(dayIndex + 364))).toBe(false);
        expect(hasOneYearBadge(item, toDate(dayIndex + 365))).toBe(true);
      }),
    );
  });

  // In each span the UTC offset differs between the two ends, so it is not a whole number of 24-hour days.
  test.each([
    ['America/New_York', '2025-03-09', '2025-03-10', '2026-03-09'],
    ['Europe/Berlin', '2025-03-30', '2025-03-31', '2026-03-30'],
    ['Pacific/Auckland', '2025-04-06', '2025-04-07', '2026-04-06'],
  ])('holds at every hour across a clock change in %s', (timeZone, date365DaysAgo, date364DaysAgo, date) => {
    vi.stubEnv('TZ', timeZone);
    const getOffset = (day) => new Date(`${day}T00:00`).getTimezoneOffset();
    expect(getOffset(date)).not.toBe(getOffset(date365DaysAgo));
    for (let hour = 0; hour < 24; hour += 1) {
      const today = toCalendarDate(new Date(`${date}T${String(hour).padStart(2, '0')}:00`));
      expect(hasOneYearBadge(buildCellarItem({ cellaredAt: date365DaysAgo }), today)).toBe(true);
      expect(hasOneYearBadge(buildCellarItem({ cellaredAt: date364DaysAgo }), today)).toBe(false);
    }
  });

  test('shows exactly when the age reads a year or more', () => {
    fc.assert(
      fc.property(dayArbitrary, fc.integer({ min: 360, max: 370 }), (dayIndex, dayCount) => {
        const item = buildCellarItem({ cellaredAt: toDate(dayIndex) });
        const today = toDate(dayIndex + dayCount);
        expect(formatAge(getCellarAge(item, today)).includes('year')).toBe(hasOneYearBadge(item, today));
      }),
    );
  });
});

describe('the age in the cellar', () => {
  test('never decreases from one day to the next', () => {
    fc.assert(
      fc.property(dayArbitrary, fc.constantFrom(4, 7, 10), fc.nat(2000), (dayIndex, dateLength, dayCount) => {
        const item = buildCellarItem({ cellaredAt: toDate(dayIndex).slice(0, dateLength) });
        const age = getCellarAge(item, toDate(dayIndex + dayCount));
        const nextAge = getCellarAge(item, toDate(dayIndex + dayCount + 1));
        expect(age.monthCount).toBeGreaterThanOrEqual(0);
        expect(nextAge.monthCount).toBeGreaterThanOrEqual(age.monthCount);
      }),
    );
  });

  test.each([
    [{ cellaredAt: '2021-04-15' }, '6 years 2 months'],
    [{ cellaredAt: '2021-04-16' }, '6 years 1 month'],
    [{ cellaredAt: '2027-06-03' }, '12 days'],
    [{ cellaredAt: TODAY }, 'new'],
    [{ cellaredAt: '2014' }, 'about 12 years'],
    [{ cellaredAt: '2026-11' }, 'about 6 months'],
    [{ cellaredAt: '2027' }, 'recent'],
    [{ cellaredAt: '2026-06-15', purchasedAt: '2025-06-15', tinDate: '1998' }, '1 year'],
    [{ purchasedAt: '2025-06-15', tinDate: '1998' }, '2 years'],
    [{ tinDate: '1998' }, 'about 28 years'],
  ])('of %o reads "%s"', (dates, expected) => {
    expect(formatAge(getCellarAge(buildCellarItem(dates), TODAY))).toBe(expected);
  });

  test('is unknown without a date', () => {
    expect(getCellarAge(buildCellarItem(), TODAY)).toBeNull();
  });
});

describe('the tin age on a page', () => {
  test('runs from the tin date first', () => {
    const item = buildCellarItem({ tinDate: '1998', cellaredAt: '2027-05-01' });
    expect(formatAge(getTinAge(item, '2027-06-15T21:00'))).toBe('about 28 years');
  });

  test('is unknown for a page that predates the tin', () => {
    expect(getTinAge(buildCellarItem({ cellaredAt: '2027-05-01' }), '2020-01-01')).toBeNull();
  });
});
