import currencyByCountry from 'country-to-currency';
import type { Option } from './option';

// Hermes has no Intl.DisplayNames.
const COMMON_CURRENCY_NAMES: Record<string, string> = {
  USD: 'US dollar',
  EUR: 'Euro',
  GBP: 'British pound',
  CAD: 'Canadian dollar',
  AUD: 'Australian dollar',
  CHF: 'Swiss franc',
  DKK: 'Danish krone',
  JPY: 'Japanese yen',
};

const CURRENCIES = new Set([
  ...Object.keys(COMMON_CURRENCY_NAMES),
  ...Object.values(currencyByCountry).sort(),
]);

/** Every currency code, the common ones first. */
export const CURRENCY_OPTIONS: Option<string>[] = Array.from(CURRENCIES, (currency) => ({
  value: currency,
  label: currency,
  description: COMMON_CURRENCY_NAMES[currency],
}));
