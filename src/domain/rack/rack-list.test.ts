import { expect, test } from 'vitest';
import { buildPipe } from '../../../test/support/record-builders';
import { sortPipes } from './rack-list';

const TODAY = '2027-06-15';

function sortByField(order, field, values) {
  const pipes = values.map((value) => buildPipe({ [field]: value }));
  return sortPipes(pipes, order, TODAY).map((pipe) => pipe[field]);
}

test.each([
  ['oldest', ['2019-06-01', '2019', '2020-01', null]],
  ['newest', ['2020-01', '2019', '2019-06-01', null]],
])('%s sorts a partial date by its last day, and an unknown date last', (order, expected) => {
  expect(sortByField(order, 'acquiredAt', [null, '2019', '2020-01', '2019-06-01'])).toEqual(expected);
});

test('name compares numbers by value', () => {
  expect(sortByField('name', 'name', ['Aran 106', 'Aran 80'])).toEqual(['Aran 80', 'Aran 106']);
});

test('a pipe that was sold sorts last', () => {
  const disposal = { kind: 'sold', date: null };
  expect(sortByField('name', 'disposal', [disposal, null])).toEqual([null, disposal]);
});
