import { expect, test } from 'vitest';
import { createMoneySchema } from './forms/money-input';
import { createDateField } from './forms/typed-fields';
import { resolveLocale } from './preferences';

function createPreferences(region, languageTag) {
  return { locale: resolveLocale(region, languageTag), currency: 'EUR', weightSystem: 'metric' };
}

test.each([
  ['US', 'en-US', '2021-03-04'],
  ['DE', 'en-US', '2021-04-03'],
  ['BR', 'pt-BR', '2021-04-03'],
  ['BR', 'en-BR', '2021-04-03'],
  ['MX', 'es-MX', '2021-04-03'],
  ['EG', 'ar-EG', '2021-04-03'],
  ['TH', 'th-TH', '2021-04-03'],
  [null, 'el', '2021-04-03'],
])('in region %s with language %s, 03/04/2021 is %s', (region, languageTag, expected) => {
  const { schema } = createDateField(createPreferences(region, languageTag), '2025-06-01');

  expect(schema.parse('03/04/2021')).toBe(expected);
});

test.each([
  ['US', 'en-US', 125],
  ['MX', 'es-MX', 125],
  ['GR', 'el-GR', 125_000],
  ['TR', 'tr-TR', 125_000],
])('in region %s with language %s, 1.250 is %d minor units', (region, languageTag, expected) => {
  const schema = createMoneySchema(createPreferences(region, languageTag));

  expect(schema.parse({ amount: '1.250', currency: 'EUR' }).minorUnits).toBe(expected);
});
