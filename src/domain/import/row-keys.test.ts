import { describe, expect, it } from 'vitest';
import { buildJournal, listQuestionIds, previewLines } from '../../../test/support/import-previews';
import { applyChanges } from '../records/edit';

const HEADERS = 'Blend,Qty,Size,Where';
const ROW = 'Escudo,2,50g,Attic';
const importLines = (lines) => buildJournal(previewLines(lines));

describe('importing again', () => {
  it('keeps twin rows as separate tins', () => {
    const { drafts } = previewLines([HEADERS, ROW, ROW]);
    expect(new Set(drafts.map(({ rowKey }) => rowKey)).size).toBe(4);
  });

  it('adds only the second of twin rows when the first was imported', () => {
    const preview = previewLines([HEADERS, ROW, ROW], { journal: importLines([HEADERS, ROW]) });
    expect(preview.rows.map(({ rowNumber }) => rowNumber)).toEqual([3]);
  });

  it.each([{ location: 'Desk' }, { isDeleted: true }])('adds nothing after the change %j', (changes) => {
    const journal = importLines([HEADERS, ROW]);
    journal.cellarItems = journal.cellarItems.map((item) => applyChanges(item, changes, 1));
    expect(previewLines([HEADERS, ROW], { journal }).drafts).toEqual([]);
  });

  it('knows a row after its columns are reordered', () => {
    const preview = previewLines(['Where,Size,Qty,Blend', 'Attic,50g,2,Escudo'], {
      journal: importLines([HEADERS, ROW]),
    });
    expect(preview).toMatchObject({ drafts: [], questions: [] });
  });

  it('asks about a row that changed in the sheet', () => {
    const preview = previewLines([HEADERS, 'Escudo,2,50g,Desk'], { journal: importLines([HEADERS, ROW]) });
    expect(listQuestionIds(preview)).toEqual(['changedRows']);
  });

  it.each([
    ['skip', 1],
    ['add', 3],
  ])('answered "%s", adds %d of a count that grew from 2 to 3', (reply, expected) => {
    const options = { journal: importLines([HEADERS, ROW]), replies: { changedRows: reply } };
    expect(previewLines([HEADERS, 'Escudo,3,50g,Attic'], options).totals.containerCount).toBe(expected);
  });

  it('adds nothing unasked when the first import had a column corrected', () => {
    const lines = ['Blend,Size,Fabricant', 'Jar Ends,50g,Corner Shop'];
    const journal = buildJournal(previewLines(lines, { fields: { 2: 'house' } }));
    expect(previewLines(lines, { journal }).drafts).toEqual([]);
  });

  it('asks about an identical row on another sheet of the workbook', () => {
    const journal = buildJournal(previewLines([HEADERS, ROW], { sheetName: '2022' }));
    const preview = previewLines([HEADERS, ROW], { journal, sheetName: '2023' });
    expect(listQuestionIds(preview)).toEqual(['changedRows']);
  });

  it('knows a page whatever was answered about its date', () => {
    const lines = ['Date,Blend', '03/04/2021,Escudo'];
    const journal = buildJournal(previewLines(lines, { replies: { dateOrder: 'dmy' } }));
    expect(previewLines(lines, { journal }).drafts).toEqual([]);
  });
});
