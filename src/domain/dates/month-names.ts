import { normalizeInput } from '../quantities/normalize-input';
import { foldText } from '../text/fold-text';
import { buildPartialDate } from './calendar-date';
import { formatDate } from './format-date';

/** The month of words that name none, such as the 年月日 of a Japanese date. */
export const NO_MONTH = 0;

const COMMON_LANGUAGES = 'en de fr es it nl pt da sv nb pl hu tr el ru uk zh'.split(' ');
const MIN_ABBREVIATION_LENGTH = 3;
/** "Mrz" is how German Excel abbreviates März. */
const EXTRA_MONTHS = new Map([
  ['', NO_MONTH],
  ['mrz', 3],
]);

const monthsByLocale = new Map<string, Map<string, number>>();

/** What remains of a date without its numbers, punctuation and connecting words. */
function extractLetters(text: string): string {
  return foldText(text.replace(/\d/g, ' ')).replace(/\b(of|de|del)\b| /g, '');
}

/** Learns the locale's spellings from `formatDate`, so that whatever it prints can be parsed. */
function getMonthsByLetters(locale: string): Map<string, number> {
  const cachedMonths = monthsByLocale.get(locale);
  if (cachedMonths) return cachedMonths;
  const months = new Map(EXTRA_MONTHS);
  for (let month = 1; month <= 12; month += 1) {
    const day = buildPartialDate(2021, month, 15);
    const spellings = [
      formatDate(day.slice(0, 4), locale),
      formatDate(day.slice(0, 7), locale),
      formatDate(day, locale),
      formatDate(day, locale, 'long'),
    ];
    for (const letters of spellings.map((spelling) => extractLetters(normalizeInput(spelling)))) {
      months.set(letters, (months.get(letters) ?? month) === month ? month : NO_MONTH);
    }
  }
  monthsByLocale.set(locale, months);
  return months;
}

function findAbbreviatedMonth(letters: string, months: Map<string, number>): number | undefined {
  if (letters.length < MIN_ABBREVIATION_LENGTH) return undefined;
  const matches = new Set([...months].filter(([name]) => name.startsWith(letters)).map(([, month]) => month));
  return matches.size === 1 ? [...matches][0] : undefined;
}

/** The month (1 to 12) that the words in `text` name, NO_MONTH when it is numeric, or null for other words. */
export function findNamedMonth(text: string, locale = 'en'): number | null {
  const letters = extractLetters(text);
  for (const language of [locale, ...COMMON_LANGUAGES]) {
    const months = getMonthsByLetters(language);
    const month = months.get(letters) ?? findAbbreviatedMonth(letters, months);
    if (month !== undefined) return month;
  }
  return null;
}
