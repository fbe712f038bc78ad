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
    ['$', '11.5', 'cost'],
    ['Tin #', '17', 'extra'],
    ['Open by', '2025', 'extra'],
    ['Price/100g', '24', 'extra'],
    ['Tin Wt', '2', 'weight'],
    ['Bulk Wt (oz)', '8', 'totalBulkWeight'],
    ['Tins bought', '10', 'extra'],
    ['Preis/Stück', '12', 'cost'],
    ['Price ($/oz)', '2.50', 'extra'],
    ['Price (pounds)', '15', 'cost'],
    ['Oz per jar', '4', 'weight'],
    ['Qty wanted', '10', 'extra'],
    ['Bowl count', '10', 'extra'],
    ['Date to open', '2025', 'extra'],
    ['Value for money', '4', 'extra'],
    ['Price (current)', '30', 'value'],
    ['Market price', '30', 'value'],
    ['Running total', '$54', 'extra'],
    ['Unopened', 'Yes', 'status'],
    ['Jarred?', 'No', 'extra'],
    ['Year opened', '21', 'openedAt'],
    ['Weeks open', '12', 'extra'],
    ['Gekauft am', '03.04.2021', 'purchasedAt'],
  ])('maps "%s" holding "%s" to %s', (header, cell, expected) => {
    expect(listFields(previewLines([`Blend,Notes,${header}`, `Nightcap,,${cell}`]))[2]).toBe(expected);
  });

  it.each([
    ['Brand,Blend,Qty,Date,Rating', 'cellarItems'],
    ['Date,Tobacco,Notes', 'pages'],
    ['Date,Tobacco,Ounces', 'cellarItems'],
    ['Pipe Maker,Model / Shape,Finish,Year,Purchase Date,Cost,New/Estate,Weight (g)', 'pipes'],
    ['Pipe,Bought,Price,Weight (g),Tobacco', 'pipes'],
    ['Brand,Name,Stem,Weight (g),Price', 'pipes'],
    ['Brand,Name,Style', 'cellarItems'],
    ['Timestamp,What did you smoke?,Rating,Thoughts', 'pages'],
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

  it('takes sizes after Blend for headings', () => {
    expect(previewLines(['Blend,50g,100g', 'Escudo,2,1']).totals.grams).toBe(200);
  });

  it.each(['No.', 'Stock #', 'Cellar #'])('asks whether %s is a count', (header) => {
    expect(listQuestionIds(previewLines([`Blend,Size,${header}`, 'Escudo,50g,4']))).toEqual(['countColumn']);
  });

  it('does not take row numbers for counts', () => {
    const preview = previewLines(['Number,Blend,Size', '1,Escudo,50g', '2,Escudo,50g', '3,Escudo,50g']);
    expect(preview).toMatchObject({ totals: { containerCount: 3 }, questions: [] });
  });

  it('lets a remaining count replace a purchased one', () => {
    const lines = ['Blend,Qty purchased,Qty remaining', 'Escudo,5,2'];
    expect(previewLines(lines, { replies: { countColumn: '2' } }).totals.containerCount).toBe(2);
  });

  it('lets a remaining weight replace a purchased one', () => {
    const lines = ['Blend,Original weight (g),Current weight (g)', 'Escudo,500,120', 'Nightcap,250,0'];
    expect(listQuestionIds(previewLines(lines))).toEqual(['weightColumn']);
    expect(previewLines(lines, { replies: { weightColumn: '2' } }).totals.grams).toBe(120);
  });

  it("takes an invoice's blends from Description, not Item #", () => {
    const preview = previewLines(['Item #,Description,Qty', '003-016,Peterson Nightcap,2']);
    expect(listFields(preview)).toEqual(['extra', 'blend', 'count']);
  });

  it('prefers Tin size to Weight', () => {
    expect(previewLines(['Blend,Qty,Weight,Tin size', 'Escudo,4,200g,50g']).totals.grams).toBe(200);
  });

  it('keeps the second of two equivalent columns in the notes', () => {
    const preview = previewLines(['Maker,Shape,Shape #', 'Dunhill,Billiard,4103']);
    expect(listRowInputs(preview)).toMatchObject([{ shape: 'Billiard', story: 'Shape #: 4103' }]);
  });

  it('refuses tables that sit side by side', () => {
    expect(previewLines(['Blend,Qty,,Blend,Qty', 'Escudo,2,,Nightcap,1']).refusal).toMatch(
      /^Two columns are headed “Blend”/,
    );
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
    ['Total in lbs,,0.22', 'Totals'],
    ['Average,2,', 'Totals'],
    ['Total Qty,2,', 'Totals'],
    ['Escudo Total,2,', 'Totals'],
    ['Sales Tax,1,', 'Shipping, tax or a discount'],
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

  it('asks whether Total Virginia is a subtotal', () => {
    const lines = ['Blend,Qty,Size', 'Escudo,2,50g', 'Total Virginia,2,'];
    expect(listQuestionIds(previewLines(lines))).toContain('namedTotals');
    expect(previewLines(lines, { replies: { namedTotals: 'skip' } }).totals.containerCount).toBe(2);
  });

  it.each(['Average', '3 tins total', 'Discount'])('keeps a known blend after a first cell of %s', (cell) => {
    expect(previewLines(['Notes,Blend,Size', `${cell},Escudo,50g`]).skippedRows).toEqual([]);
  });
});

describe('sections', () => {
  it('applies a status to every line below it in a plain list', () => {
    const preview = previewLines([
      'Open',
      'Escudo 50g',
      'Jar Ends 50g',
      'Penzance 2oz',
      'Sealed',
      'Escudo 50g',
    ]);
    expect(preview.totals).toMatchObject({ openCount: 3, sealedCount: 1 });
  });

  it('does not take a column headed Open for the status of the sheet', () => {
    expect(previewLines(['Tobacco,Tins,Open', 'Escudo,3,']).totals.openCount).toBe(0);
  });

  it('does not end a wish list at a subheading', () => {
    const preview = previewLines(['Blend,Qty', 'Escudo,1', 'Wish list,', 'English,', 'Penzance,2']);
    expect(preview.totals.containerCount).toBe(1);
  });

  it('takes the house from a heading', () => {
    const preview = previewLines(['Blend,Qty,Size', 'MAC BAREN,,', 'Navy Flake,1,100g']);
    expect(preview).toMatchObject({ rows: [{ title: 'Mac Baren Navy Flake' }], questions: [] });
  });

  it('applies the status of a title until the next heading', () => {
    const preview = previewLines([
      'Open tins,,',
      'Blend,Qty,Size',
      'Escudo,1,50g',
      'Cooler 1,,',
      'Escudo,2,50g',
    ]);
    expect(preview.totals).toMatchObject({ openCount: 1, sealedCount: 2 });
  });

  it('skips the rows of a wish list', () => {
    const preview = previewLines(['Blend,Qty,Status', 'Escudo,1,open', 'WISH LIST,,', 'Penzance,2,']);
    expect(preview.totals.containerCount).toBe(1);
  });

  it('can give a row without a blend the blend above', () => {
    const lines = [
      'Brand,Blend,Qty,Size',
      'Peterson,Nightcap,2,50g',
      ',,3,100g',
      'Orlik,Golden Sliced,1,50g',
    ];
    expect(listQuestionIds(previewLines(lines))).toEqual(['blankBlend']);
    expect(previewLines(lines, { replies: { blankBlend: 'above' } }).rows[1].title).toBe('Peterson Nightcap');
  });

  it('can give a custom blend without a house the house above', () => {
    const lines = ['Brand,Blend,Size', 'Corner Shop,Jar Ends,50g', ',Zebra Crossing,50g'];
    const preview = previewLines(lines, { replies: { missingHouse: 'above' } });
    expect(preview.rows[1].title).toBe('Corner Shop Zebra Crossing');
  });

  it('skips a second table that has other columns', () => {
    const preview = previewLines([
      'Brand,Blend,Tins',
      'Peterson,Nightcap,2',
      'Brand,Blend,Ounces',
      'Lane,1-Q,16',
    ]);
    expect(preview.skippedRows.at(-1)).toEqual({
      rowNumber: 4,
      reason: expect.stringMatching(/^Under other headings/),
    });
  });
});

describe("other apps' further layouts", () => {
  it("reads the total weight of PipeKeeper's tobacco report", () => {
    const preview = previewLines([
      'Name,Manufacturer,Tin Quantity (oz),Bulk Quantity (oz),Pouch Quantity (oz),Total (oz),Cellared (oz)',
      'Nightcap,Peterson,4.0,12.0,0.0,16.0,12.0',
    ]);
    expect(preview).toMatchObject({ totals: { grams: 453.59237 }, questions: [] });
  });

  it("reads PipeKeeper's insurance report as pipes without a date", () => {
    const preview = previewLines([
      'Item,Maker,Year,Condition,Purchase Date,Purchase Price,Current Value,Description',
      'Aran,Peterson,2019,Mint,1/14/2025,104.5,90,',
    ]);
    expect(listRowInputs(preview)).toMatchObject([{ maker: 'Peterson', name: 'Aran', acquiredAt: null }]);
  });

  it("reads the bare weights of PipeKeeper's template as ounces", () => {
    const preview = previewLines([
      'name,tin_size_oz,tin_cellared_date,bulk_open,bulk_cellared_date',
      'Escudo,,,16,',
    ]);
    expect(preview.totals.grams).toBe(453.59237);
  });

  it('invents no tin for a blend that an older Tobacco Cellar lists without one', () => {
    const preview = previewLines(['Brand,Blend,Disliked,Container,Quantity', 'Peterson,Nightcap,false,,']);
    expect(preview.skippedRows).toEqual([{ rowNumber: 2, reason: 'None in stock' }]);
  });
});
