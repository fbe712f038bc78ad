import { expect, test } from 'vitest';
import { describeAgeRule, getAgeRule, isOfLegalAge } from './age-rules';

test.each([
  ['on the 21st birthday in the US', '2004-06-01', 'US', '2025-06-01', true],
  ['the day before it', '2004-06-01', 'US', '2025-05-31', false],
  ['at 20 in a region without a rule', '2005-01-01', 'BR', '2025-06-01', false],
  ['at 20 with no region', '2005-01-01', null, '2025-06-01', false],
  ['at 20 in Japan', '2005-01-01', 'JP', '2025-06-01', true],
  ['at 19 in Latvia', '2006-01-01', 'LV', '2025-06-01', false],
  ['at 19 in South Korea', '2006-01-01', 'KR', '2025-06-01', true],
  ['at 18 in Germany', '2007-01-01', 'DE', '2025-06-01', true],
  ['at 19 in Ireland before February 2028', '2009-01-01', 'IE', '2028-01-31', true],
  ['at 19 in Ireland from February 2028', '2009-01-01', 'IE', '2028-02-01', false],
  ['born in 2008 in the UK', '2008-12-31', 'GB', '2040-01-01', true],
  ['born in 2009 in the UK', '2009-01-01', 'GB', '2040-01-01', false],
  ['born in 2007 in the Maldives', '2007-01-01', 'MV', '2040-01-01', false],
  ['on 28 February with a leap-day birthday', '2004-02-29', 'US', '2025-02-28', false],
  ['on 1 March with a leap-day birthday', '2004-02-29', 'US', '2025-03-01', true],
])('legal age %s', (_description, birthDate, region, today, expected) => {
  expect(isOfLegalAge(birthDate, region, today)).toBe(expected);
});

test('the description of a rule includes its birth-year limit', () => {
  expect(describeAgeRule(getAgeRule('GB', '2027-06-01'))).toBe('aged 18 or older and born before 2009');
});
