import fc from 'fast-check';
import { listCatalogBlends } from '../../src/domain/catalog/catalog';
import { LEAVES } from '../../src/domain/catalog/leaves';
import { NOTES_BY_ID } from '../../src/domain/flavors/flavor-wheels';
import { buildPage } from './record-builders';

/** Few blends and dates, so that repeats and ties are common. */
const arbitraryPage = fc
  .record({
    blendId: fc.constantFrom(
      ...listCatalogBlends()
        .slice(0, 30)
        .map(({ id }) => id),
      'unknown-blend',
    ),
    tastedAt: fc.constantFrom('2024', '2025-03-02', '2025-03-02T20:15'),
    rating: fc.constantFrom(null, 1, 2, 3, 4, 5),
    leaf: fc.subarray([...LEAVES], { maxLength: 3 }),
    notes: fc.constantFrom('', 'x'.repeat(50)),
    flavors: fc.dictionary(fc.constantFrom(...NOTES_BY_ID.keys()), fc.integer({ min: 0, max: 3 })),
  })
  .map(buildPage);

export const arbitraryPages = fc.array(arbitraryPage, { maxLength: 20, size: 'max' });

/** A list of pages and a permutation of it. */
export const arbitraryShuffledPages = arbitraryPages.chain((pages) =>
  fc.tuple(fc.constant(pages), fc.shuffledSubarray(pages, { minLength: pages.length })),
);
