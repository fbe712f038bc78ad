import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  buildJournal,
  listQuestionIds,
  listRowInputs,
  listValues,
  previewLines,
  previewTins,
} from '../../../../test/support/import-previews';
import { findRecordError } from '../../records/collections';

afterEach(() => vi.unstubAllEnvs());

describe('dates', () => {
  it('keeps calendar dates exact at UTC−8', () => {
    vi.stubEnv('TZ', 'America/Los_Angeles');
    const preview = previewTins('Bought', ['2021-03-01', '3/14/2021', '44197']);
    expect(listValues(preview, 'purchasedAt')).toEqual(['2021-03-01', '2021-03-14', '2021-01-01']);
  });

  it.each([
    ['2017.0', '2017'],
    ['Summer 2018', '2018'],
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

  it('does not take a date code for a serial', () => {
    const preview = previewTins('Tin date', ['101519', '41216']);
    expect(listValues(preview, 'tinDate')).toEqual(['2019-10-15', '2016-04-12']);
    expect(listQuestionIds(preview)).toEqual(['dateCode:tinDate']);
  });

  it('asks whether 03/21 is a month and a year', () => {
    expect(listQuestionIds(previewTins('Tin date', ['03/21']))).toEqual(['monthAndYear']);
  });

  it("asks once about all of German Excel's short months", () => {
    const preview = previewTins('Tin date', ['Mai 20', 'Mrz 21']);
    expect(listQuestionIds(preview)).toEqual(['monthAndYear']);
    expect(listValues(preview, 'tinDate')).toEqual(['2020-05', '2021-03']);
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

  it('lets a column of products prove that prices are per container', () => {
    expect(listQuestionIds(previewTins('Qty;Price;Total', ['3;12;36', '2;15;30']))).toEqual([]);
  });

  it('lets a column of unit prices prove that costs are per row', () => {
    expect(previewTins('Qty;Unit price;Cost', ['3;12;36'])).toMatchObject({
      totals: { cost: [{ minorUnits: 3600 }] },
      questions: [],
    });
  });

  it('divides the price of a row exactly', () => {
    const costs = listValues(previewTins('Qty;Total price', ['3;10']), 'cost');
    expect(costs.map(({ minorUnits }) => minorUnits)).toEqual([334, 333, 333]);
  });

  it('asks when a price and its total disagree', () => {
    const previewRow = (replies) => previewTins('Qty;Price;Total paid', ['10;14;112'], { replies });
    expect(listQuestionIds(previewRow({}))).toEqual(['totalConflict:cost']);
    expect(previewRow({ 'totalConflict:cost': 'total' }).totals.cost[0].minorUnits).toBe(11200);
  });

  it('does not give bulk the price of a tin', () => {
    const costs = listValues(previewTins('Tins;Bulk (g);Price per tin', ['1;500;11']), 'cost');
    expect(costs).toEqual([{ minorUnits: 1100, currency: 'USD' }, null]);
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

  it('asks whether a unit price beside a weight is for all of it', () => {
    const lines = ['Blend,Quantity,Unit price', 'Escudo,8 oz,$2.50'];
    expect(listQuestionIds(previewLines(lines))).toEqual(['packPrice']);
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

  it.each([
    ['one', 1],
    ['all', 5],
  ])('opens %s of a row that is marked as opened, as answered', (reply, openCount) => {
    const preview = previewTins('Qty;Opened', ['5;yes'], { replies: { openCount: reply } });
    expect(preview).toMatchObject({ totals: { openCount }, questions: [{ mode: 'required' }] });
  });

  it('reads the counts in a status', () => {
    expect(previewTins('Status', ['3 sealed, 1 open']).totals).toMatchObject({
      sealedCount: 3,
      openCount: 1,
    });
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
