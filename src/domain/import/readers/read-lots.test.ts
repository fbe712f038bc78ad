import { describe, expect, it } from 'vitest';
import {
  listQuestionIds,
  listRowInputs,
  listValues,
  previewLines,
  previewTins,
} from '../../../../test/support/import-previews';

describe('quantities', () => {
  it.each([
    ['Amount', '4 x 50g', [50, 50, 50, 50]],
    ['Size', '100g x 2', [100, 100]],
    ['Qty', '250 g jar', [250]],
    ['Qty;Size', '2 tins;50g', [50, 50]],
    ['Qty;Total weight', '2;200g', [100, 100]],
    ['Weight;Unit', '1;kg', [1000]],
    ['Size', '~50 g', [50]],
    ['Size', '500g box', [500]],
    ['Size', '100', [100]],
    ['Size', '1.76', [expect.closeTo(49.9)]],
    ['Qty;Pack', '2;100g tin', [100, 100]],
    ['Size', '1.000 grams', [1000]],
    ['Ounces', '0', []],
    ['Size (g);Size (kg)', ';1', [1000]],
    ['Lbs;Oz', '1;4', [expect.closeTo(566.99)]],
    ['Lbs;Oz', '1;16', [453.59237]],
    ['50g tins;100g tins;Bulk (g)', '1;2;500', [50, 100, 100, 500]],
    ['Tins (50g);Tins (100g)', '2;1', [50, 50, 100]],
    ['Number of 50 g tins', '2', [50, 50]],
    ['Qty;Unit', '2;100g tin', [100, 100]],
    ['Qty;Unit;Size', '250;g;', [250]],
    ['Qty;Size;Unit', '2;50;g', [50, 50]],
    ['Tin size;Quantity (g)', '50g;200', [200]],
    ['Sealed (g);Open (g)', '200;25', [200, 25]],
    ['Qty;Size;Sealed (g);Open (g)', '2;50g;50;50', [50, 50]],
    ['Tins;Size;Jarred (g)', '1;50g;250', [50, 250]],
    ['Jars;Total grams', '2;200', [100, 100]],
    ['Cellared;Open', '200 g;25 g', [200, 25]],
    ['Qty (tins/oz);Size', '2;50g', [50, 50]],
    ['Sealed (g);Open (g)', '0;0', []],
    ['Tins (g);Jars (g)', '100;250', [100, 250]],
    ['Grams purchased', '250', [250]],
  ])('reads %s of %s', (headers, cells, expected) => {
    expect(listValues(previewLines([`Blend;${headers}`, `Escudo;${cells}`]), 'grams')).toEqual(expected);
  });

  it('takes the size from the end of a product name', () => {
    const preview = previewLines(['Item,Qty', 'Peterson Nightcap 50g,1']);
    expect(preview.rows).toMatchObject([{ title: 'Peterson Nightcap', drafts: [{ input: { grams: 50 } }] }]);
  });

  it.each([
    '2 x Escudo 50g (2019)',
    'Escudo 50g x 2',
    '2 tins of Escudo 50g',
    'Escudo 2 x 50g',
    '2 x Escudo 50 grams',
  ])('reads the plain line %s', (line) => {
    expect(previewLines([line]).totals).toMatchObject({
      containerCount: 2,
      grams: 100,
      customBlendCount: 0,
    });
  });

  it('keeps a container cell with further words in the notes', () => {
    expect(listRowInputs(previewTins('Container', ['Jar 14']))).toMatchObject([
      { container: 'jar', notes: 'Container: Jar 14' },
    ]);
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

  it.each([
    'Sealed;Open',
    'Sealed qty;Open qty',
    'Qty (cellared);Qty (open)',
    'Unopened tins;Opened tins',
    'Tins in cellar;Tins in rotation',
  ])('splits a row by its counts under %s', (headers) => {
    expect(previewTins(headers, ['4;1']).totals).toMatchObject({ sealedCount: 4, openCount: 1 });
  });

  it('asks when open and sealed exceed the total', () => {
    expect(listQuestionIds(previewTins('Qty;Sealed;Open', ['3;3;1']))).toEqual(['countConflict']);
  });

  it('asks whether a large weight is for one container or the row', () => {
    expect(listQuestionIds(previewLines(['Blend,Qty,Weight', 'Escudo,4,200g']))).toEqual(['basis:weight']);
  });

  it.each(['Jars', 'Sealed'])('asks the same of a weight beside a count under %s', (header) => {
    expect(listQuestionIds(previewLines([`Blend,${header},Weight`, 'Escudo,4,200g']))).toEqual([
      'basis:weight',
    ]);
  });

  it('asks when a size and its total disagree', () => {
    const lines = ['Blend,Tin size (g),Total weight (g)', 'Escudo,50,200'];
    expect(listQuestionIds(previewLines(lines))).toEqual(['totalConflict:weight']);
    expect(previewLines(lines, { replies: { 'totalConflict:weight': 'total' } }).totals.grams).toBe(200);
  });

  it("does not take the size in a heading for the sheet's total weight", () => {
    expect(previewLines(['Brand,Blend,50g tins', ',Escudo,3', 'Total,,3']).sheetTotals.grams).toBeNull();
  });

  it('accepts a rounded total weight', () => {
    expect(listQuestionIds(previewTins('Qty;Total lbs', ['2;0.2']))).toEqual([]);
  });
});
