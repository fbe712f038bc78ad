import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mergeSortedLists } from './lists';

test('merging two sorted lists equals sorting them together', () => {
  const compare = (left, right) => left - right;
  const sortedList = fc.array(fc.nat(20)).map((numbers) => numbers.sort(compare));
  fc.assert(
    fc.property(sortedList, sortedList, (left, right) => {
      expect(mergeSortedLists(left, right, compare)).toEqual([...left, ...right].sort(compare));
    }),
  );
});
