import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildPage } from '../../../test/support/record-builders';
import { applyChanges, diffRecord } from './edit';
import { mergeRecords } from './merge';
import { createTombstone } from './record';
import { getText, listOtherVersions } from './versioned-text';

const page = buildPage({ notes: 'Original', rating: 3, flavors: { 'smoky.tar': 2 } });

function editPage(base, input, now) {
  return applyChanges(base, diffRecord(base, input, crypto.randomUUID()), now);
}

function listOtherTexts(record) {
  return listOtherVersions(record, 'notes').map(({ text }) => text);
}

test('edits to different fields both survive', () => {
  const merged = mergeRecords(editPage(page, { rating: 5 }, 10), editPage(page, { strength: 1 }, 20));

  expect(merged).toMatchObject({ rating: 5, strength: 1 });
});

test('the later edit of one field wins', () => {
  expect(mergeRecords(editPage(page, { rating: 5 }, 10), editPage(page, { rating: 1 }, 20)).rating).toBe(1);
});

test('a tie goes to the greater JSON text', () => {
  expect(mergeRecords(editPage(page, { rating: 1 }, 10), editPage(page, { rating: 5 }, 10)).rating).toBe(5);
});

test('each flavor note is a field of its own', () => {
  const withoutTar = editPage(page, { flavors: {} }, 10);
  const withFig = editPage(page, { flavors: { 'smoky.tar': 2, 'driedFruit.fig': 1 } }, 20);

  expect(mergeRecords(withoutTar, withFig).flavors).toEqual({ 'smoky.tar': 0, 'driedFruit.fig': 1 });
});

test('an edit made after the clock went back beats the value that it replaced', () => {
  const earlier = editPage(page, { rating: 5 }, 1000);

  expect(mergeRecords(earlier, editPage(earlier, { rating: 1 }, 10)).rating).toBe(1);
});

test('a save from a stale form does not undo a change that arrived meanwhile', () => {
  const current = editPage(page, { rating: 5 }, 10);

  const saved = applyChanges(current, diffRecord(page, { rating: 3, strength: 1 }, 'version'), 20);

  expect(saved).toMatchObject({ rating: 5, strength: 1 });
});

test('unknown fields pass through, entry by entry', () => {
  const left = { ...page, future: { first: 1 }, editTimes: { 'future.first': 10 } };
  const right = { ...page, future: { second: 2 }, editTimes: { 'future.second': 20 } };

  expect(mergeRecords(left, right).future).toEqual({ first: 1, second: 2 });
});

describe('notes', () => {
  const conflicted = mergeRecords(
    editPage(page, { notes: 'Older' }, 1000),
    editPage(page, { notes: 'Newer' }, 2000),
  );

  test('rewritten apart show the newer and offer the other', () => {
    expect([getText(conflicted, 'notes'), listOtherTexts(conflicted)]).toEqual(['Newer', ['Older']]);
  });

  test('rewritten in turn offer no other version', () => {
    const first = editPage(page, { notes: 'First' }, 10);

    expect(listOtherTexts(mergeRecords(first, editPage(first, { notes: 'Second' }, 20)))).toEqual([]);
  });

  test('saved under a clock set back are still the ones shown', () => {
    expect(getText(editPage(conflicted, { notes: 'Latest' }, 10), 'notes')).toBe('Latest');
  });

  test('rewritten identically apart leave no other version after the next edit', () => {
    const merged = mergeRecords(editPage(page, { notes: 'Same' }, 10), editPage(page, { notes: 'Same' }, 20));

    expect(listOtherTexts(editPage(merged, { notes: 'Next' }, 30))).toEqual([]);
  });
});

describe('deletion', () => {
  const deleted = applyChanges(page, { isDeleted: true }, 20);

  test('loses to a later edit', () => {
    expect(mergeRecords(deleted, editPage(page, { rating: 5 }, 30)).isDeleted).toBe(false);
  });

  test('keeps an earlier edit in the deleted record', () => {
    expect(mergeRecords(deleted, editPage(page, { rating: 5 }, 10))).toMatchObject({
      isDeleted: true,
      rating: 5,
    });
  });

  test('forever drops all content, even that of a later edit', () => {
    const tombstone = createTombstone(page.id, page.stampCode);

    expect(mergeRecords({ ...editPage(page, { rating: 5 }, 30), future: 'secret' }, tombstone)).toEqual(
      tombstone,
    );
  });
});

describe('for any replicas, the merge is', () => {
  const inputArbitrary = fc.record(
    {
      rating: fc.integer({ min: 1, max: 5 }),
      notes: fc.constantFrom('', 'One', 'Two'),
      flavors: fc.dictionary(fc.constantFrom('smoky.tar', 'hay.straw'), fc.integer({ min: 1, max: 3 })),
    },
    { requiredKeys: [] },
  );
  const editedArbitrary = fc
    .array(fc.tuple(inputArbitrary, fc.integer({ min: 1, max: 4 })), { maxLength: 4 })
    .map((edits) => edits.reduce((record, [input, now]) => editPage(record, input, now), page));
  const tombstoneArbitrary = fc.constantFrom('A', 'B').map((label) => createTombstone(page.id, label));
  const replica = fc.oneof(
    { arbitrary: editedArbitrary, weight: 9 },
    { arbitrary: tombstoneArbitrary, weight: 1 },
  );

  test('commutative', () => {
    fc.assert(
      fc.property(replica, replica, (left, right) => {
        expect(mergeRecords(left, right)).toEqual(mergeRecords(right, left));
      }),
    );
  });

  test('associative', () => {
    fc.assert(
      fc.property(replica, replica, replica, (first, second, third) => {
        expect(mergeRecords(mergeRecords(first, second), third)).toEqual(
          mergeRecords(first, mergeRecords(second, third)),
        );
      }),
    );
  });

  test('idempotent', () => {
    fc.assert(
      fc.property(replica, (record) => {
        expect(mergeRecords(record, record)).toEqual(record);
      }),
    );
  });
});
