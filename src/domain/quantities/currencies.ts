import countryToCurrency from 'country-to-currency';

const CURRENCY_CODES = new Set<string>(Object.values(countryToCurrency));

// From ISO 4217. Intl's digits differ between devices, which would change the meaning of a synced amount.
const ZERO_DECIMAL_CURRENCIES = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMAL_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

const DOLLAR_SIGN_CURRENCIES =
  'USD CAD AUD NZD SGD HKD TWD BBD BMD BND BSD BZD FJD JMD NAD TTD XCD MXN ARS CLP COP UYU';

/** The codes that each sign or word can mean, the usual one first. */
const CURRENCIES_BY_SYMBOL = new Map(
  Object.entries({
    $: DOLLAR_SIGN_CURRENCIES,
    dollar: DOLLAR_SIGN_CURRENCIES,
    dollars: DOLLAR_SIGN_CURRENCIES,
    '€': 'EUR',
    euro: 'EUR',
    euros: 'EUR',
    '£': 'GBP',
    '¥': 'JPY CNY',
    円: 'JPY',
    元: 'CNY TWD',
    '₹': 'INR',
    '₩': 'KRW',
    '₽': 'RUB',
    '₺': 'TRY',
    '₪': 'ILS',
    '₴': 'UAH',
    '₱': 'PHP',
    '₫': 'VND',
    '฿': 'THB',
    a$: 'AUD',
    c$: 'CAD',
    r$: 'BRL',
    s$: 'SGD',
    nt$: 'TWD',
    fr: 'CHF',
    ft: 'HUF',
    kč: 'CZK',
    lei: 'RON',
    r: 'ZAR',
    zł: 'PLN',
  }),
);

/** No crown is the usual one, so "kr" is understood only where it is the default currency. */
const CROWN_CURRENCIES = ['DKK', 'SEK', 'NOK', 'ISK'];

export function getMinorUnitDigits(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) return 0;
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}

/** The code that `symbol` ("$", "eur", "US$") stands for. A shared sign means `defaultCurrency` if it can. */
export function findCurrency(symbol: string, defaultCurrency: string): string | null {
  const key = symbol.toLowerCase().replace(/[. ]/g, '');
  if (key === 'kr') return CROWN_CURRENCIES.includes(defaultCurrency) ? defaultCurrency : null;
  const candidates = CURRENCIES_BY_SYMBOL.get(key)?.split(' ');
  if (candidates) return candidates.includes(defaultCurrency) ? defaultCurrency : (candidates[0] ?? null);

  const letters = key.replace(/[$£€¥]/, '').toUpperCase();
  if (CURRENCY_CODES.has(letters)) return letters;
  const [sign = ''] = /[$£¥]/.exec(key) ?? [];
  const signCurrencies = CURRENCIES_BY_SYMBOL.get(sign)?.split(' ');
  return signCurrencies?.find((code) => code.slice(0, 2) === letters) ?? null;
}
