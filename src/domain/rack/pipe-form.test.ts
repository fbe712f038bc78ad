import { expect, test } from 'vitest';
import { buildPipe } from '../../../test/support/record-builders';
import { createEmptyPipeForm, createPipeFormSchema, toPipeForm } from './pipe-form';

const TODAY = '2027-06-15';
const PREFERENCES = { locale: 'en-US', weightSystem: 'imperial', currency: 'USD' };

function parseNewPipe(overrides) {
  const values = { ...createEmptyPipeForm(PREFERENCES), maker: 'Castello', ...overrides };
  return createPipeFormSchema(PREFERENCES, TODAY).safeParse(values);
}

test('"Today" is an acquisition date', () => {
  expect(parseNewPipe({ acquiredAt: 'Today' }).data.acquiredAt).toBe(TODAY);
});

test.each([
  ['acquiredAt', '2028', 'That date is in the future'],
  ['maker', ' ', 'Enter the maker, or “Unknown”.'],
])('refuses %s of "%s"', (field, text, message) => {
  expect(parseNewPipe({ [field]: text }).error.issues).toMatchObject([{ path: [field], message }]);
});

test('imported values that the form would refuse do not block another edit', () => {
  const importedFields = { maker: '', acquiredAt: '2030' };
  const pipe = buildPipe(importedFields);
  const values = { ...toPipeForm(pipe, PREFERENCES, TODAY), story: 'A gift.' };
  expect(createPipeFormSchema(PREFERENCES, TODAY, pipe).parse(values)).toMatchObject(importedFields);
});
