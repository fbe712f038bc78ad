import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  buildCellarItem,
  buildCustomBlend,
  buildPage,
  buildPipe,
} from '../../../test/support/record-builders';
import { applyChanges } from '../records/edit';
import { createTombstone } from '../records/record';
import { DEFAULT_PROFILE } from '../records/schemas';
import { fromWireRow, toWireRow } from './wire-row';

const copyAsJson = (value) => JSON.parse(JSON.stringify(value));

const fieldNames = fc
  .oneof(
    fc.string(),
    fc.stringMatching(/^[aA_1]{1,5}$/),
    fc.constantFrom('updatedAt', 'updated_at', 'updatedAt_', 'blend_id', 'flavors'),
  )
  .filter((name) => name !== '__proto__');

const records = fc
  .record({
    sample: fc.constantFrom(
      ['pages', buildPage()],
      ['cellarItems', buildCellarItem({ cost: { minorUnits: 1250, currency: 'USD' } })],
      ['pipes', buildPipe()],
      ['customBlends', buildCustomBlend()],
      ['profile', DEFAULT_PROFILE],
    ),
    unknownFields: fc.dictionary(fieldNames, fc.jsonValue()),
    editTimes: fc.dictionary(fieldNames, fc.maxSafeNat()),
    flavors: fc.dictionary(fc.string(), fc.nat(3)),
  })
  .map(({ sample: [collection, record], unknownFields, editTimes, flavors }) => ({
    collection,
    record: copyAsJson({
      ...unknownFields,
      ...record,
      editTimes,
      ...(collection === 'pages' && { flavors }),
    }),
  }));

const tombstones = fc.string().map((label) => ({ collection: 'pages', record: createTombstone('a', label) }));

describe('wire rows', () => {
  it('have snake_case names, a flavor list and the time of the latest edit', () => {
    const editTime = Date.parse('2025-03-02T20:15:00Z');
    const page = applyChanges(buildPage({ blendId: 'cat-0412' }), { flavors: { 'smoky.tar': 2 } }, editTime);

    expect(toWireRow('pages', page)).toMatchObject({
      id: page.id,
      blend_id: 'cat-0412',
      rating: 4,
      flavors: [{ noteId: 'smoky.tar', intensity: 2 }],
      updated_at: '2025-03-02T20:15:00.000Z',
      edit_times: { 'flavors.smoky.tar': editTime },
    });
  });

  it('convert back to the same record, with unknown fields and tombstones', () => {
    fc.assert(
      fc.property(fc.oneof(records, tombstones), ({ collection, record }) => {
        expect(fromWireRow(collection, copyAsJson(toWireRow(collection, record)))).toEqual(record);
      }),
      { numRuns: 1000 },
    );
  });

  it('convert without throwing, whatever they hold', () => {
    fc.assert(
      fc.property(fc.dictionary(fieldNames, fc.jsonValue()), (row) => {
        expect(() => fromWireRow('pages', row)).not.toThrow();
      }),
    );
  });

  it('cannot set the prototype of a record', () => {
    expect(fromWireRow('pages', { ____proto____: { rating: 5 } }).rating).toBeUndefined();
  });
});
