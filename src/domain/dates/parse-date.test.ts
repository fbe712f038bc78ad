import fc from 'fast-check';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { isPartialDate } from './calendar-date';
import { formatDate } from './format-date';
import { getDateOrder, parseDate } from './parse-date';

const today = '2026-06-15';
const monthFirst = { dateOrder: 'mdy', today };

describe('parseDate', () => {
  it.each([
    ['2019', '2019'],
    ["'98", '1998'],
    ['c. 2015', '2015'],
    ['03/2021', '2021-03'],
    ['2021-03', '2021-03'],
    ['Nov 2019', '2019-11'],
    ['Nov-18', '2018-11'],
    ['März 2021', '2021-03'],
    ['Mrz 2021', '2021-03'],
    ['5 févr. 2021', '2021-02-05'],
    ['5 Sept 2021', '2021-09-05'],
    ['5-Sep-21', '2021-09-05'],
    ['Sunday, March 14th, 2021', '2021-03-14'],
    ['2021-03-01', '2021-03-01'],
    ['20210301', '2021-03-01'],
    ['3/14/21', '2021-03-14'],
    ['3/14/98', '1998-03-14'],
    ['17.05.2019', '2019-05-17'],
    ['2/29/2020', '2020-02-29'],
  ])('reads %s as %s', (text, expected) => {
    expect(parseDate(text, monthFirst)).toEqual({ isValid: true, value: expected });
  });

  it.each([
    ['mdy', '2021-03-04'],
    ['dmy', '2021-04-03'],
  ])('reads 03/04/2021 in %s order as %s', (dateOrder, expected) => {
    expect(parseDate('03/04/2021', { dateOrder, today }).value).toBe(expected);
  });

  it('refuses 03/04/2021 where the year usually comes first', () => {
    expect(parseDate('03/04/2021', { dateOrder: 'ymd', today }).message).toMatch(/year first/);
  });

  it.each(['2/30/2021', '2/29/2021', '13/2021', '2021-00-10', '31 Apr 2021', '0/0/2021', '1200'])(
    'refuses the impossible date %s',
    (text) => {
      expect(parseDate(text, monthFirst).message).toBe('That date does not exist');
    },
  );

  it.each(['Nov 18', '18-Nov', '3/14', '19'])('asks for the year of %s', (text) => {
    expect(parseDate(text, monthFirst).message).toMatch(/year in full/);
  });

  it.each(['', 'soon', '1960s', 'Spring 2019', '1/2/3/4'])('refuses "%s" with an example', (text) => {
    expect(parseDate(text, monthFirst).message).toMatch(/^Enter a date/);
  });

  const locales =
    'en-US en-GB en-CA de-DE fr-FR es-ES pt-BR pt-PT it nl da sv nb fi pl cs hu ru uk el tr he ar-EG fa hi th vi ja ko zh';
  it.each(locales.split(' '))('reads back what formatDate prints in %s', (locale) => {
    const options = { dateOrder: getDateOrder(locale), today, locale };
    const instants = fc.date({
      min: new Date('1900-01-01'),
      max: new Date('2099-12-31'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(
        instants,
        fc.constantFrom(4, 7, 10),
        fc.constantFrom('medium', 'long'),
        (instant, length, format) => {
          const date = instant.toISOString().slice(0, length);
          expect(parseDate(formatDate(date, locale, format), options).value).toBe(date);
        },
      ),
    );
  });

  it('gives a valid date or a message for any text', () => {
    const fragments = fc.constantFrom('0', '1', '12', '31', '2021', '/', '-', '.', ' ', 'Nov', 'th', "'");
    fc.assert(
      fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fragments })), (text) => {
        const result = parseDate(text, monthFirst);
        expect(result.isValid ? isPartialDate(result.value) : result.message !== '').toBe(true);
      }),
      { numRuns: 3000 },
    );
  });
});

describe('getDateOrder', () => {
  it.each([
    ['en-US', 'mdy'],
    ['de-DE', 'dmy'],
    ['ja-JP', 'ymd'],
    ['de-DE-u-fw-mon-mu-celsius', 'dmy'],
  ])('gives %s the order %s', (locale, expected) => {
    expect(getDateOrder(locale)).toBe(expected);
  });

  it('does not depend on the calendar option, which Hermes ignores', () => {
    const { DateTimeFormat } = Intl;
    const spy = vi.spyOn(Intl, 'DateTimeFormat').mockImplementation(function (locale, options) {
      return new DateTimeFormat(locale, { ...options, calendar: undefined });
    });
    onTestFinished(() => spy.mockRestore());

    expect(getDateOrder('th')).toBe('dmy');
  });
});
