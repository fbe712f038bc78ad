import { formatBlendName } from '../../catalog/blend-name';
import { getDatePart, getPrecision, getYear, type WallClockTime } from '../../dates/calendar-date';
import { parseTimeOfDay } from '../../dates/parse-time';
import { createStampCode } from '../../journal/stamp';
import type { RecordInput } from '../../records/edit';
import { pageSchema, type Pipe } from '../../records/schemas';
import { foldText } from '../../text/fold-text';
import { hashText } from '../../text/hash-text';
import { UNASSIGNED_SEQUENCE } from '../assign-stamps';
import { getMatchName } from '../blend-matcher';
import { quoteCell, readCell } from '../cells/read-cell';
import { parseTypedDate, readDateTime } from '../cells/read-date';
import type { RowReader } from '../cells/row-reader';
import { isUnknown } from '../cells/vocabulary';
import type { RowReading } from '../drafts';
import { toIdKey } from '../import-context';
import { readBlend, readBlendFacts } from './read-blend';
import { readFlavors } from './read-flavors';
import { readRating } from './read-rating';

const DATE_ABOVE_REPLY = 'above';
const EMPTY_PIPE: RecordInput<Pipe> = {
  name: '',
  maker: '',
  shape: '',
  material: null,
  photoId: null,
  provenance: null,
  story: '',
  acquiredAt: null,
  price: null,
  disposal: null,
};

function askMissingDate(row: RowReader): WallClockTime | null {
  const reply = row.askQuestion({
    id: 'missingDate',
    prompt: 'Some tastings have no date, and a page needs at least a year. When were they?',
    mode: 'required',
    choices: [
      { value: DATE_ABOVE_REPLY, label: 'Same day as the row above' },
      { value: '', label: 'Skip these rows' },
    ],
    fallback: '',
    input: { label: 'Year or date', parse: (text) => parseTypedDate(row, text) },
  });
  if (reply === DATE_ABOVE_REPLY) {
    const timeAbove = readDateTime(row, 'tastedAt', row.section.tastedAt);
    return timeAbove && getDatePart(timeAbove);
  }
  const date = parseTypedDate(row, reply);
  return date.isValid ? date.value : null;
}

function askAboutMissingDay(row: RowReader, date: WallClockTime): WallClockTime | null {
  const reply = row.askQuestion({
    id: 'missingDay',
    prompt: `Some dates, like ${quoteCell(row.getText('tastedAt'))}, have no day. Keep them that way?`,
    mode: 'optional',
    choices: [
      { value: 'keep', label: 'Keep them without a day' },
      { value: 'skip', label: 'Skip these rows' },
    ],
    fallback: 'keep',
  });
  return reply === 'keep' ? date : null;
}

function readTastedAt(row: RowReader): WallClockTime | null {
  const isMissing = isUnknown(row.getText('tastedAt'));
  const date = isMissing ? askMissingDate(row) : readDateTime(row, 'tastedAt');
  if (date && getPrecision(date) === 'day') {
    const time = readCell(row, 'time', parseTimeOfDay);
    return time ? `${getDatePart(date)}T${time}` : date;
  }
  row.keepInNotes('time');
  return !date || isMissing || row.isExported ? date : askAboutMissingDay(row, date);
}

function findLinkedId(row: RowReader, field: 'pipeId' | 'cellarItemId'): string | null {
  return row.context.findRecord(toIdKey(row.getText(field)))?.id ?? null;
}

/** The rack's pipe of that name, or else a new one. A name that fits several pipes is kept in the notes. */
function readPipeId(row: RowReader): string | null {
  const name = row.getText('pipe');
  if (isUnknown(name)) return null;
  const [pipe, otherPipe] = row.context.findPipesByName(name);
  if (otherPipe) {
    row.keepInNotes('pipe');
    return null;
  }
  const rowKey = `pipe.${hashText(foldText(name))}`;
  return pipe?.id ?? row.addRelatedDraft({ collection: 'pipes', rowKey, input: { ...EMPTY_PIPE, name } });
}

export function readPageRow(row: RowReader): RowReading {
  const tastedAt = readTastedAt(row);
  if (!tastedAt) return { skipReason: 'No usable date' };
  const facts = readBlendFacts(row);
  const match = readBlend(row, facts);
  const defaults = row.isExported ? facts : match.blend;
  const input = {
    blendId: match.blend.id,
    formerName: match.formerName,
    leaf: facts.leaf.length > 0 ? facts.leaf : defaults.leaf,
    cut: facts.cut ?? defaults.cut,
    country: facts.countryMade ?? defaults.countryMade,
    strength: facts.strength ?? defaults.strength,
    pipeId: findLinkedId(row, 'pipeId') ?? readPipeId(row),
    cellarItemId: findLinkedId(row, 'cellarItemId'),
    tastedAt,
    rating: readRating(row),
    flavors: readFlavors(row),
    stampCode:
      pageSchema.shape.stampCode.safeParse(row.getText('stampCode')).data ??
      createStampCode(getMatchName(match).house, getYear(tastedAt), UNASSIGNED_SEQUENCE),
    notes: row.buildNotes(),
  };
  return {
    title: formatBlendName(getMatchName(match)),
    drafts: [{ collection: 'pages', rowKey: '', input }],
  };
}
