import { normalizeInput } from '../quantities/normalize-input';
import { acceptValue, type ParseResult, rejectInput } from '../quantities/parse-result';
import { getPrecision, type WallClockTime } from './calendar-date';
import { type DateOptions, parseDate } from './parse-date';

const TIME_PATTERN = /^(\d{1,2})(?: ?[:.h] ?([0-5]\d)(?::[0-5]\d(?:\.\d+)?)?)? ?(?:([ap])\.? ?m\.?|uhr|h)?$/i;
/** A zone after the time is dropped, because a page keeps the wall-clock time as it was written. */
const DATE_TIME_PATTERN =
  /^(.*\d)(?:T|,? (?:at )?)(\d{1,2}:\d\d[\d:.]*(?: ?[ap]\.?m\.?)?) ?(?:Z|UTC|[+-]\d\d:?\d\d)?$/i;

/** Parses "11:40 PM", "7pm", "19:30" or "19.30" to `HH:mm`. */
export function parseTimeOfDay(text: string): ParseResult<string> {
  const [, hourDigits, minutes = '00', period] = TIME_PATTERN.exec(normalizeInput(text)) ?? [];
  const hour = Number(hourDigits);
  const isValidHour = period ? hour >= 1 && hour <= 12 : hour <= 23;
  if (!isValidHour) return rejectInput('Enter a time, such as 19:30 or 7:30 PM');
  const periodOffset = period?.toLowerCase() === 'p' ? 12 : 0;
  const hourOfDay = period ? (hour % 12) + periodOffset : hour;
  return acceptValue(`${String(hourOfDay).padStart(2, '0')}:${minutes}`);
}

/** Parses a date that may be followed by a time: "3/14/2021 11:40 PM", "2021-03-14T23:40:00". */
export function parseDateTime(text: string, options: DateOptions): ParseResult<WallClockTime> {
  const [, dateText = text, timeText] = DATE_TIME_PATTERN.exec(normalizeInput(text)) ?? [];
  const date = parseDate(dateText, options);
  if (!date.isValid || !timeText || getPrecision(date.value) !== 'day') return date;
  const time = parseTimeOfDay(timeText);
  return time.isValid ? acceptValue(`${date.value}T${time.value}`) : time;
}
