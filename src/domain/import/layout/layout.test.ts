import { describe, expect, it } from 'vitest';
import { listQuestionIds, listRowInputs, previewLines } from '../../../../test/support/import-previews';

const listFields = (preview) => preview.layout.columns.map(({ field }) => field);

describe('guessing columns', () => {
  it.each([
    ['# of Tins', '3', 'count'],
    ['Number of tins in cellar', '3', 'count'],
    ['Quantity', '50 g', 'weight'],
    ['Ounces', '2', 'weight'],
    ['Total oz', '6', 'totalWeight'],
    ['Price/Tin', '12', 'cost'],
    ['Price per oz', '$6.82', 'extra'],
    ['Est. Market Value (each)', '20', 'value'],
    ['Date of purchase', '2020', 'purchasedAt'],
    ['Purchased From', 'A show', 'extra'],
    ['Year', '2020', 'tinDate'],
    ['Date Jarred', '2020', 'cellaredAt'],
    ['Open', '1', 'openCount'],
    ['Open?', 'Y', 'openedAt'],
    ['Finished', '1', 'status'],
    ['Type', 'jar', 'container'],
    ['Brand / Maker', 'Peterson', 'house'],
    ['Age', '2 years', 'ignored'],
  ])('maps "%s" holding "%s" to %s', (header, cell, expected) => {
    expect(listFields(previewLines([`Blend,Notes,${header}`, `Nightcap,,${cell}`]))[2]).toBe(expected);
  });

  it.each([
    ['Brand,Blend,Qty,Date,Rating', 'cellarItems'],
    ['Date,Tobacco,Notes', 'pages'],
    ['Pipe Maker,Model / Shape,Finish,Year,Purchase Date,Cost,New/Estate,Weight (g)', 'pipes'],
  ])('takes the headings %s for %s', (headers, expected) => {
    expect(previewLines([headers]).layout.kind).toBe(expected);
  });

  it('lets the list that it was opened from settle headings that fit several kinds', () => {
    expect(previewLines(['Brand,Name,Price'], { settings: { preferredKind: 'pipes' } }).layout.kind).toBe(
      'pipes',
    );
  });

  it('guesses pasted cells that have no headings', () => {
    expect(listFields(previewLines(['Peterson\tNightcap\t50g\t$12']))).toEqual([
      'house',
      'blend',
      'weight',
      'cost',
    ]);
  });

  it('asks about small numbers under an unknown heading', () => {
    const lines = ['Marque;Mélange;Quantité;Poids (g)', 'Peterson;Nightcap;3;50'];
    expect(listQuestionIds(previewLines(lines))).toEqual(['countColumn']);
    expect(previewLines(lines, { replies: { countColumn: '2' } }).totals.containerCount).toBe(3);
  });

  it('prefers a corrected column to a guessed one', () => {
    const preview = previewLines(['Blend,Year,Millésime', 'Escudo,2020,1998'], { fields: { 2: 'tinDate' } });
    expect(listRowInputs(preview)).toMatchObject([{ tinDate: '1998', notes: 'Year: 2020' }]);
  });

  it('refuses a table until a column names the blend', () => {
    expect(previewLines(['Qty,Size', '3,50g']).refusal).toBe('Choose the column that names the blend.');
  });
});

describe('rows that are not records', () => {
  it.each([
    ['Total: 12 tins,,', 'Totals'],
    ['Peterson Total,2,', 'Totals'],
    [',2,', 'Totals'],
    ['VIRGINIAS,,', 'A section heading'],
    ['Blend,Qty,Size', 'Repeats the headings'],
    ['Example Blend,1,50g', 'An example from the template'],
    ['Escudo,0,50g', 'None in stock'],
    ['Escudo,1,1,76 oz', expect.stringMatching(/^More cells than headings/)],
  ])('skips %s as "%s"', (line, reason) => {
    expect(previewLines(['Blend,Qty,Size', 'Escudo,2,50g', line]).skippedRows).toEqual([
      { rowNumber: 3, reason },
    ]);
  });

  it('keeps a blend whose name starts with Total', () => {
    expect(previewLines(['Blend,Qty', 'Total Eclipse,2']).totals.containerCount).toBe(2);
  });
});
