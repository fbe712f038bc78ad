import { expect, test } from 'vitest';
import { parseBirthDate } from './birth-date';

const TODAY = '2025-06-01';

test('reads parts with spaces, leading zeros and full-width digits', () => {
  expect(parseBirthDate({ year: '１９７８', month: '04 ', day: '3' }, TODAY)).toEqual({
    birthDate: '1978-04-03',
  });
});

test('reads the digits of an Arabic keypad', () => {
  expect(parseBirthDate({ year: '١٩٧٨', month: '٤', day: '٢٣' }, TODAY)).toEqual({ birthDate: '1978-04-23' });
});

test.each([
  [['1978', '', '3'], /as numbers/],
  [['78', '4', '3'], /four digits/],
  [['1078', '4', '3'], /too long ago/],
  [['1978', '13', '3'], /does not exist/],
  [['1978', '2', '29'], /does not exist/],
  [['2025', '6', '2'], /in the future/],
])('refuses %j', ([year, month, day], expectedMessage) => {
  expect(parseBirthDate({ year, month, day }, TODAY).error).toMatch(expectedMessage);
});
