import { MAX_NAME_LENGTH } from '../catalog/blend-facts';
import { MAX_NOTES_LENGTH, MAX_STORY_LENGTH } from '../records/schemas';
import { isCatalogHouse } from './blend-matcher';
import { quoteCell } from './cells/read-cell';
import { createRowReader, type RowReader, type Sheet } from './cells/row-reader';
import { findStyle } from './cells/vocabulary';
import type { Draft, RowReading } from './drafts';
import type { ImportKind } from './layout/fields';
import { findHeading, findHeadingStatus } from './layout/sections';
import { type DataRow, NO_BLEND_REASON, TOTALS_REASON } from './layout/select-rows';
import { readCellarRow } from './readers/read-cellar-row';
import { readPageRow } from './readers/read-page-row';
import { readPipeRow } from './readers/read-pipe-row';

export interface ReadRow {
  reader: RowReader;
  title: string;
  drafts: Draft[];
  /** Set when the row gives no record. */
  skipReason: string | null;
}

const READERS: Record<ImportKind, (row: RowReader) => RowReading> = {
  cellarItems: readCellarRow,
  pipes: readPipeRow,
  pages: readPageRow,
};

const ADD_CHOICE = { value: 'add', label: 'Part of my collection' };
const MAX_LENGTH_BY_FIELD: Record<string, number> = { notes: MAX_NOTES_LENGTH, story: MAX_STORY_LENGTH };

/** Text is never cut to fit, so a row with too much is skipped until it is shortened. */
function findLengthError({ input }: Draft): string | null {
  for (const [field, value] of Object.entries(input)) {
    if (typeof value !== 'string') continue;
    const maxLength = MAX_LENGTH_BY_FIELD[field] ?? MAX_NAME_LENGTH;
    if (value.length <= maxLength) continue;
    const subject = field in MAX_LENGTH_BY_FIELD ? 'Notes' : 'A name';
    return `${subject} of over ${maxLength} characters; shorten the text and import again`;
  }
  return null;
}

function isSectionHeading(row: RowReader): boolean {
  const text = row.isExported ? null : findHeading(row, row.context.matchBlend);
  if (!text) return false;
  if (findHeadingStatus(text)) return true;
  if (!row.conventions.hasDetailedRows) return false;
  const isHouseOrStyle = isCatalogHouse(text) || findStyle(text.replace(/s$/i, '')) !== null;
  if (isHouseOrStyle && row.layout.kind !== 'pipes') return true;
  const reply = row.askQuestion({
    id: 'sectionHeadings',
    prompt: `Some rows have only a name, like ${quoteCell(text)}. What are they?`,
    mode: 'required',
    choices: [{ value: 'skip', label: 'Headings: skip them' }, ADD_CHOICE],
    fallback: 'skip',
  });
  return reply === 'skip';
}

/** Nothing in a file tells a subtotal named Total Virginia from a blend named Total Eclipse. */
function isNamedTotal(row: RowReader): boolean {
  const name = row.getText('blend');
  if (row.layout.format.id !== 'sheet' || row.getText('house') || !/^(sub)?totals? /i.test(name))
    return false;
  const reply = row.askQuestion({
    id: 'namedTotals',
    prompt: `What are rows like ${quoteCell(name)}?`,
    mode: 'required',
    choices: [{ value: 'skip', label: 'Totals: skip them' }, ADD_CHOICE],
    fallback: 'add',
  });
  return reply === 'skip';
}

function isInheritedNameConfirmed(row: RowReader): boolean {
  const reply = row.askQuestion({
    id: 'blankBlend',
    prompt: 'Some rows name no blend. What are they?',
    mode: 'required',
    choices: [
      { value: 'above', label: 'More of the blend above' },
      { value: 'skip', label: 'Skip these rows' },
    ],
    fallback: 'skip',
  });
  return reply === 'above';
}

function readRecords(row: RowReader): RowReading {
  if (isSectionHeading(row)) return { skipReason: 'A section heading' };
  if (isNamedTotal(row)) return { skipReason: TOTALS_REASON };
  if (row.isNameInherited && !isInheritedNameConfirmed(row)) return { skipReason: NO_BLEND_REASON };
  return READERS[row.layout.kind](row);
}

export function readRow(sheet: Sheet, row: DataRow): ReadRow {
  const reader = createRowReader(sheet, row);
  const reading = readRecords(reader);
  if ('skipReason' in reading) return { reader, title: '', drafts: [], ...reading };
  // The drafts of one row share their text.
  const skipReason =
    [...reader.relatedDrafts, ...reading.drafts.slice(0, 1)].map(findLengthError).find(Boolean) ?? null;
  return { reader, title: reading.title, drafts: skipReason ? [] : reading.drafts, skipReason };
}
