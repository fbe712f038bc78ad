import { parseNumber } from '../../quantities/parse-number';
import { acceptValue, type ParseResult, rejectInput } from '../../quantities/parse-result';
import { MAX_RATING, RATING_SCALES } from '../cells/conventions';
import { quoteCell, readCell } from '../cells/read-cell';
import type { RowReader } from '../cells/row-reader';

/** "4", "4 stars", "8/10", "4 out of 5". */
const RATING_PATTERN = /^([\d.,½]+) ?(?:(?:\/|of|out of) ?(\d+))? ?(?:stars?|[★*])?$/i;
const STARS_PATTERN = /^([★⭐*]+)(½?)☆*$/;

function askScale(row: RowReader): number {
  const { ratingScale } = row.conventions;
  const scales = [...new Set([4, ...RATING_SCALES, ratingScale])].map(String);
  const reply = row.askQuestion({
    id: 'ratingScale',
    prompt: 'What are the ratings out of?',
    mode: 'settled',
    choices: scales.map((scale) => ({ value: scale, label: scale })),
    fallback: String(ratingScale),
  });
  return Number(reply);
}

/** Parses to a possibly fractional number of stars out of five. */
function parseStars(text: string, getScale: () => number): ParseResult<number> {
  const [, stars, half] = STARS_PATTERN.exec(text.replace(/\ufe0f| /g, '')) ?? [];
  const [, digits = '', statedScale] = RATING_PATTERN.exec(stars ? `${stars.length}${half}/5` : text) ?? [];
  const points = parseNumber(digits, '.');
  const rating = points.isValid ? (points.value * MAX_RATING) / Number(statedScale ?? getScale()) : Infinity;
  return rating <= MAX_RATING ? acceptValue(rating) : rejectInput('Enter a rating from 1 to 5');
}

export function readRating(row: RowReader): number | null {
  const stars = readCell(row, 'rating', (text, isTyped) =>
    parseStars(text, () => (isTyped ? MAX_RATING : askScale(row))),
  );
  if (!stars) return null;
  if (Number.isInteger(stars)) return stars;
  row.keepInNotes('rating');
  const reply = row.askQuestion({
    id: 'ratingRounding',
    prompt: `Ratings here are whole numbers from 1 to 5. How should ones like ${quoteCell(row.getText('rating'))} be rounded?`,
    mode: 'required',
    choices: [
      { value: 'up', label: 'Halves go up' },
      { value: 'down', label: 'Halves go down' },
      { value: '', label: 'Leave them unrated' },
    ],
    fallback: '',
  });
  if (reply === '') return null;
  return Math.max(1, reply === 'up' ? Math.round(stars) : Math.ceil(stars - 0.5));
}
