import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  buildJournal,
  listQuestionIds,
  listRowInputs,
  previewLines,
} from '../../../../test/support/import-previews';
import { buildPage, buildPipe } from '../../../../test/support/record-builders';
import { findRecordError } from '../../records/collections';
import { createTombstone } from '../../records/record';
import { EMPTY_JOURNAL } from '../import-context';

/** Previews 50 g tins of one blend, with further `headers` and one line of `cells` for each row. */
function previewTins(headers, cells, options?) {
  return previewLines([`Blend;Size;${headers}`, ...cells.map((line) => `Escudo;50g;${line}`)], options);
}

const listValues = (preview, field) =>
  preview.rows.flatMap(({ drafts }) => drafts.map(({ input }) => input[field]));

afterEach(() => vi.unstubAllEnvs());

describe('dates', () => {
  it('keeps calendar dates exact at UTC−8', () => {
    vi.stubEnv('TZ', 'America/Los_Angeles');
    const preview = previewTins('Bought', ['2021-03-01', '3/14/2021', '44197']);
    expect(listValues(preview, 'purchasedAt')).toEqual(['2021-03-01', '2021-03-14', '2021-01-01']);
  });

  it.each([
    ['2017.0', '2017'],
    ['6 сент. 2021 г.', '2021-09-06'],
    ['2021年9月6日', '2021-09-06'],
  ])('reads %s as %s', (cell, expected) => {
    expect(listValues(previewTins('Bought', [cell]), 'purchasedAt')).toEqual([expected]);
  });

  it('asks about an impossible date', () => {
    expect(listQuestionIds(previewTins('Bought', ['2/30/2021']))).toEqual(['cell:purchasedAt:2/30/2021']);
  });

  it('uses a typed correction', () => {
    const replies = { 'cell:purchasedAt:2/30/2021': 'Feb 2021' };
    expect(listValues(previewTins('Bought', ['2/30/2021'], { replies }), 'purchasedAt')).toEqual(['2021-02']);
  });

  it('settles the day and month order from another row', () => {
    expect(listValues(previewTins('Bought', ['03/04/2021', '25/12/2020']), 'purchasedAt')[0]).toBe(
      '2021-04-03',
    );
  });

  it('asks once for an order that no row settles', () => {
    expect(previewTins('Bought', ['03/04/2021', '05/06/2020']).questions).toMatchObject([
      { id: 'dateOrder', mode: 'required', rowNumbers: [2, 3] },
    ]);
  });

  it('asks whether 03/21 is a month and a year', () => {
    expect(listQuestionIds(previewTins('Tin date', ['03/21']))).toEqual(['monthAndYear']);
  });
});

describe('quantities', () => {
  it.each([
    ['Amount', '4 x 50g', [50, 50, 50, 50]],
    ['Size', '100g x 2', [100, 100]],
    ['Qty', '250 g jar', [250]],
    ['Qty;Size', '2 tins;50g', [50, 50]],
    ['Qty;Total weight', '2;200g', [100, 100]],
    ['Weight;Unit', '1;kg', [1000]],
    ['Size', '~50 g', [50]],
    ['Size', '1.000 grams', [1000]],
    ['Ounces', '0', []],
    ['Size (g);Size (kg)', ';1', [1000]],
    ['Lbs;Oz', '1;4', [expect.closeTo(566.99)]],
    ['Lbs;Oz', '1;16', [453.59237]],
    ['50g tins;100g tins;Bulk (g)', '1;2;500', [50, 100, 100, 500]],
  ])('reads %s of %s', (headers, cells, expected) => {
    expect(listValues(previewLines([`Blend;${headers}`, `Escudo;${cells}`]), 'grams')).toEqual(expected);
  });

  it('takes the size from the end of a product name', () => {
    const preview = previewLines(['Item,Qty', 'Peterson Nightcap 50g,1']);
    expect(preview.rows).toMatchObject([{ title: 'Peterson Nightcap', drafts: [{ input: { grams: 50 } }] }]);
  });

  it('takes the size in a product name to be per container', () => {
    expect(listQuestionIds(previewLines(['Item,Qty', 'Peterson Nightcap 100g,2']))).toEqual([]);
  });

  it.each([
    ['50', '250'],
    ['1.76', '8'],
  ])('asks whether quantities of %s and %s are weights', (...cells) => {
    const lines = ['Blend,Quantity', ...cells.map((cell) => `Escudo,${cell}`)];
    expect(listQuestionIds(previewLines(lines))).toContain('countUnit');
    expect(listValues(previewLines(lines, { replies: { countUnit: 'g' } }), 'grams')).toEqual(
      cells.map(Number),
    );
  });

  it('requires an answer for an unreadable count', () => {
    expect(previewTins('Qty', ['3-4']).questions).toMatchObject([{ mode: 'required' }]);
  });

  it('splits a row by its sealed and open counts', () => {
    expect(previewTins('Sealed;Open', ['4;1']).totals).toMatchObject({ sealedCount: 4, openCount: 1 });
  });

  it('asks when open and sealed exceed the total', () => {
    expect(listQuestionIds(previewTins('Qty;Sealed;Open', ['3;3;1']))).toEqual(['countConflict']);
  });

  it('asks whether a large weight is for one container or the row', () => {
    expect(listQuestionIds(previewLines(['Blend,Qty,Weight', 'Escudo,4,200g']))).toEqual(['basis:weight']);
  });
});

describe('prices', () => {
  it('asks whether a price is for one container or the row', () => {
    expect(listQuestionIds(previewTins('Qty;Price', ['4;48']))).toEqual(['basis:cost']);
  });

  it("lets the sheet's total prove that prices are per container", () => {
    expect(listQuestionIds(previewLines(['Blend,Size,Qty,Price', 'Escudo,50g,4,12', 'Total,,4,48']))).toEqual(
      [],
    );
  });

  it('divides the price of a row exactly', () => {
    const costs = listValues(previewTins('Qty;Total price', ['3;10']), 'cost');
    expect(costs.map(({ minorUnits }) => minorUnits)).toEqual([334, 333, 333]);
  });

  it('asks about a separator that no cell settles', () => {
    expect(listQuestionIds(previewTins('Price', ['1,250']))).toEqual(['decimalSeparator']);
  });

  it.each(['$1,250', '$ -'])('asks nothing about a price of %s', (cell) => {
    expect(listQuestionIds(previewTins('Price', [cell]))).toEqual([]);
  });

  it('takes the currency from the heading', () => {
    expect(listValues(previewTins('Cost (£)', ['12']), 'cost')).toEqual([
      { minorUnits: 1200, currency: 'GBP' },
    ]);
  });

  it('asks whether the price beside a large holding is for all of it', () => {
    expect(listQuestionIds(previewLines(['blend,weight,price', 'Lane 1-Q,20lbs,9']))).toEqual(['packPrice']);
  });
});

describe('status words', () => {
  it('requires an answer for an unknown word', () => {
    expect(previewTins('Status', ['ouverte', 'Ouverte.']).questions).toMatchObject([
      { id: 'status:ouverte', mode: 'required' },
    ]);
  });

  it('asks about Current, which may mean still in production', () => {
    expect(listQuestionIds(previewTins('Status', ['Current']))).toEqual(['status:current']);
  });

  it("reads French Excel's true and false", () => {
    expect(listValues(previewTins('Finished', ['VRAI', 'FAUX']), 'finishedAt')).toEqual(['undated', null]);
  });

  it('takes a filled Date sold for a sale', () => {
    expect(listValues(previewTins('Date sold', ['2023', '']), 'disposal')).toEqual([
      { kind: 'sold', date: '2023' },
      null,
    ]);
  });

  it('does not take $0.00 under Sold for a sale', () => {
    expect(listValues(previewTins('Sold', ['$0.00']), 'disposal')).toEqual([null]);
  });

  it('lets a known word be corrected', () => {
    const preview = previewTins('Status', ['gone'], { replies: { 'status:gone': 'sold' } });
    expect(listRowInputs(preview)).toMatchObject([
      { finishedAt: null, disposal: { kind: 'sold', date: null } },
    ]);
  });
});

describe('tasting logs', () => {
  it('numbers stamps by date, after the pages that exist or were deleted', () => {
    const pages = [buildPage({ stampCode: 'PET-2024-003' }), createTombstone('deleted', 'PET-2024-007')];
    const preview = previewLines(['Date,Blend', '2024-05-01,Escudo', '2024-01-01,Escudo'], {
      journal: { ...EMPTY_JOURNAL, pages },
    });
    expect(listValues(preview, 'stampCode')).toEqual(['ESC-2024-009', 'ESC-2024-008']);
  });

  it('links a pipe that is already in the rack', () => {
    const pipe = buildPipe({ maker: 'Peterson', name: 'Aran 999' });
    const preview = previewLines(['Date,Blend,Pipe', '2024-05-01,Escudo,aran 999'], {
      journal: { ...EMPTY_JOURNAL, pipes: [pipe] },
    });
    expect(listValues(preview, 'pipeId')).toEqual([pipe.id]);
  });

  it('halves a column of ratings out of ten', () => {
    const preview = previewLines(['Date,Blend,Score', '2024-05-01,Escudo,4', '2024-05-02,Escudo,10']);
    expect(listValues(preview, 'rating')).toEqual([2, 5]);
  });

  it('can give a row without a date the day of the row above', () => {
    const lines = ['Date,Blend,Score', '2024-05-01 08:15,Escudo,4', ',Escudo,3'];
    const preview = previewLines(lines, { replies: { missingDate: 'above' } });
    expect(listValues(preview, 'tastedAt')).toEqual(['2024-05-01T08:15', '2024-05-01']);
  });

  it('invents no date for a row without one', () => {
    const preview = previewLines(['Date,Blend,Score', ',Escudo,4']);
    expect(preview).toMatchObject({ drafts: [], questions: [{ id: 'missingDate' }] });
  });
});

describe('any cells', () => {
  it.each([
    'Maker;Blend;Qty;Size;Bought;Opened;Price;Status',
    'Date;Time;Blend;Pipe;Score;Flavors;Stamp;Strength',
    'Maker;Name;Shape;Material;Acquired;Price;Currency;Status',
  ])('under %s give only valid records', (headers) => {
    const fragments = fc.constantFrom(
      '0',
      '2',
      '50',
      '2021',
      '/',
      '.',
      ',',
      '-',
      ' ',
      'x',
      'g',
      '$',
      '★',
      'e9',
      'Escudo',
    );
    const lines = fc
      .array(fc.string({ unit: fragments, maxLength: 3 }), { minLength: 8, maxLength: 8 })
      .map((cells) => cells.join(';'));
    fc.assert(
      fc.property(fc.array(lines), (rows) => {
        for (const [collection, records] of Object.entries(buildJournal(previewLines([headers, ...rows])))) {
          expect(records.map((record) => findRecordError(collection, record)).filter(Boolean)).toEqual([]);
        }
      }),
    );
  });
});
