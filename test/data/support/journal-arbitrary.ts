import fc from 'fast-check';
import { createTombstone } from '../../../src/domain/records/record';
import { COMPLETE_JOURNAL } from './complete-journal';
import type { StoredRecords } from './stored-records';

/** Any UTF-16 text, NUL and lone surrogates included. */
const text = fc.string({
  unit: fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom('\0', '\ud800', '\ufeff', '\n', '"', '\\'),
  ),
});
const versionedText = fc.dictionary(fc.uuid(), fc.option(text), { maxKeys: 3 });
const money = fc.option(fc.record({ minorUnits: fc.maxSafeNat(), currency: fc.constantFrom('USD', 'JPY') }));

/** Tombstones, and copies of `template` with random values for `fields` and for a field of a newer release. */
function createListArbitrary(template: object, fields: Record<string, fc.Arbitrary<unknown>>) {
  const record = fc
    .record({
      ...fields,
      id: fc.uuid(),
      isDeleted: fc.boolean(),
      editTimes: fc.dictionary(fc.constantFrom('isDeleted', ...Object.keys(fields)), fc.maxSafeNat()),
      // Through JSON once, because JSON has no negative zero.
      fieldOfNewerRelease: fc.json({ maxDepth: 2 }).map((json) => JSON.parse(json)),
    })
    .map((values) => ({ ...template, ...values }));
  const tombstone = fc.tuple(fc.uuid(), text).map(([id, label]) => createTombstone(id, label));
  return fc.uniqueArray(fc.oneof({ arbitrary: record, weight: 4 }, tombstone), { selector: ({ id }) => id });
}

export const journalArbitrary = fc.record({
  customBlends: createListArbitrary(COMPLETE_JOURNAL.customBlends[0], { house: text }),
  pipes: createListArbitrary(COMPLETE_JOURNAL.pipes[0], { name: text, story: versionedText, price: money }),
  cellarItems: createListArbitrary(COMPLETE_JOURNAL.cellarItems[0], {
    grams: fc.option(fc.double({ min: 0.001, max: 1e6, noNaN: true })),
    cost: money,
    notes: versionedText,
  }),
  pages: createListArbitrary(COMPLETE_JOURNAL.pages[0], {
    rating: fc.option(fc.integer({ min: 1, max: 5 })),
    notes: versionedText,
    flavors: fc.dictionary(text, fc.nat(3)),
  }),
  photos: createListArbitrary(COMPLETE_JOURNAL.photos[0], { base64: fc.base64String({ minLength: 4 }) }),
}) as fc.Arbitrary<StoredRecords>;
