import { expect, test } from 'vitest';
import { createDisposalFormSchema } from './disposal';
import { createDateField } from './forms/typed-fields';

const TODAY = '2025-06-01';
const dateField = createDateField({ locale: 'en-US', weightSystem: 'imperial', currency: 'USD' }, TODAY);
const schema = createDisposalFormSchema(dateField, '2020-05-10');

test.each([
  ['June 2, 2025', 'That date is in the future'],
  ['April 2020', 'That is before you had it'],
  ['2020', undefined],
  ['', undefined],
])('selling on "%s" gives the error %s', (date, expectedMessage) => {
  expect(schema.safeParse({ kind: 'sold', date }).error?.issues[0].message).toBe(expectedMessage);
});
