/** Places of manufacture by ISO 3166-1 alpha-2 code. Hermes has no Intl.DisplayNames to name them. */
const COUNTRIES: Record<string, { alpha3: string; name: string }> = {
  AR: { alpha3: 'ARG', name: 'Argentina' },
  AU: { alpha3: 'AUS', name: 'Australia' },
  AT: { alpha3: 'AUT', name: 'Austria' },
  BE: { alpha3: 'BEL', name: 'Belgium' },
  BR: { alpha3: 'BRA', name: 'Brazil' },
  BG: { alpha3: 'BGR', name: 'Bulgaria' },
  CA: { alpha3: 'CAN', name: 'Canada' },
  CN: { alpha3: 'CHN', name: 'China' },
  CU: { alpha3: 'CUB', name: 'Cuba' },
  CY: { alpha3: 'CYP', name: 'Cyprus' },
  CZ: { alpha3: 'CZE', name: 'Czechia' },
  DK: { alpha3: 'DNK', name: 'Denmark' },
  DO: { alpha3: 'DOM', name: 'Dominican Republic' },
  FI: { alpha3: 'FIN', name: 'Finland' },
  FR: { alpha3: 'FRA', name: 'France' },
  DE: { alpha3: 'DEU', name: 'Germany' },
  GR: { alpha3: 'GRC', name: 'Greece' },
  HN: { alpha3: 'HND', name: 'Honduras' },
  HU: { alpha3: 'HUN', name: 'Hungary' },
  IN: { alpha3: 'IND', name: 'India' },
  ID: { alpha3: 'IDN', name: 'Indonesia' },
  IE: { alpha3: 'IRL', name: 'Ireland' },
  IL: { alpha3: 'ISR', name: 'Israel' },
  IT: { alpha3: 'ITA', name: 'Italy' },
  JP: { alpha3: 'JPN', name: 'Japan' },
  JE: { alpha3: 'JEY', name: 'Jersey' },
  MW: { alpha3: 'MWI', name: 'Malawi' },
  MX: { alpha3: 'MEX', name: 'Mexico' },
  NL: { alpha3: 'NLD', name: 'Netherlands' },
  NZ: { alpha3: 'NZL', name: 'New Zealand' },
  NI: { alpha3: 'NIC', name: 'Nicaragua' },
  MK: { alpha3: 'MKD', name: 'North Macedonia' },
  NO: { alpha3: 'NOR', name: 'Norway' },
  PH: { alpha3: 'PHL', name: 'Philippines' },
  PL: { alpha3: 'POL', name: 'Poland' },
  PT: { alpha3: 'PRT', name: 'Portugal' },
  RU: { alpha3: 'RUS', name: 'Russia' },
  ZA: { alpha3: 'ZAF', name: 'South Africa' },
  ES: { alpha3: 'ESP', name: 'Spain' },
  SE: { alpha3: 'SWE', name: 'Sweden' },
  CH: { alpha3: 'CHE', name: 'Switzerland' },
  SY: { alpha3: 'SYR', name: 'Syria' },
  TZ: { alpha3: 'TZA', name: 'Tanzania' },
  TR: { alpha3: 'TUR', name: 'Türkiye' },
  UA: { alpha3: 'UKR', name: 'Ukraine' },
  GB: { alpha3: 'GBR', name: 'United Kingdom' },
  US: { alpha3: 'USA', name: 'United States' },
  ZW: { alpha3: 'ZWE', name: 'Zimbabwe' },
};

/** Sorted by English name. */
export const COUNTRY_CODES: readonly string[] = Object.keys(COUNTRIES);

/** The English name for `code`, or `code` itself when it is not in COUNTRY_CODES. */
export function getCountryName(code: string): string {
  return COUNTRIES[code]?.name ?? code;
}

/** The ISO 3166-1 alpha-3 code for `code`, or `code` itself when it is not in COUNTRY_CODES. */
export function getCountryAlpha3(code: string): string {
  return COUNTRIES[code]?.alpha3 ?? code;
}
