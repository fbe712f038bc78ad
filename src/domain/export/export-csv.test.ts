import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { buildJournal, previewBytes } from '../../../test/support/import-previews';
import {
  buildCellarItem,
  buildCustomBlend,
  buildPage,
  buildPipe,
} from '../../../test/support/record-builders';
import { CUTS, STYLES } from '../catalog/blend-facts';
import { listCatalogBlends } from '../catalog/catalog';
import { COUNTRY_CODES } from '../catalog/countries';
import { FLAVORINGS } from '../catalog/flavorings';
import { LEAVES } from '../catalog/leaves';
import { NOTES_BY_ID } from '../flavors/flavor-wheels';
import { listInputs } from '../import/drafts';
import { EMPTY_JOURNAL } from '../import/import-context';
import { MAX_IMPORT_RECORD_COUNT } from '../import/limits';
import { CONTAINERS, DISPOSAL_KINDS, MATERIALS, PROVENANCES } from '../records/schemas';
import { exportCsv } from './export-csv';

const BLEND_REFERENCES = listCatalogBlends().flatMap(({ id, formerNames }) =>
  [null, ...formerNames].map((formerName) => ({ blendId: id, formerName })),
);

const pickOptional = (values) => fc.option(fc.constantFrom(...values));
const fragments = fc.constantFrom('=', '+', '-', '@', "'", '"', ',', ';', '\t', '\n', ' ', 'Total', 'n/a');
const texts = fc.string({ unit: fc.oneof(fragments, fc.string({ unit: 'grapheme', maxLength: 2 })) });
const instants = fc.date({ min: new Date('1950-01-01'), max: new Date('2030-01-01'), noInvalidDate: true });
const sliceInstants = (...lengths) =>
  fc
    .tuple(instants, fc.constantFrom(...lengths))
    .map(([instant, length]) => instant.toISOString().slice(0, length));
const dates = fc.option(sliceInstants(4, 7, 10));
const eventDates = fc.oneof(dates, fc.constantFrom(null, 'undated'));
const amounts = fc.option(
  fc.record({ minorUnits: fc.nat(), currency: fc.constantFrom('USD', 'EUR', 'JPY', 'KWD') }),
);
const disposals = fc.option(fc.record({ kind: fc.constantFrom(...DISPOSAL_KINDS), date: dates }), {
  freq: 2,
});
const blendFacts = {
  leaf: fc.shuffledSubarray([...LEAVES]),
  cut: pickOptional(CUTS),
  strength: pickOptional([1, 2, 3, 4, 5]),
};
const addBlend = (fields) =>
  fc
    .tuple(fc.constantFrom(...BLEND_REFERENCES), fc.record(fields))
    .map(([blend, input]) => ({ ...blend, ...input }));

const cellarItemInputs = addBlend({
  grams: fc.option(fc.oneof(fc.double({ min: 0.01, max: 100_000, noNaN: true }), fc.constant(1.125))),
  cost: amounts,
  value: amounts,
  container: pickOptional(CONTAINERS),
  location: texts,
  tinDate: dates,
  purchasedAt: dates,
  cellaredAt: dates,
  openedAt: eventDates,
  finishedAt: eventDates,
  buyAgain: pickOptional([true, false]),
  disposal: disposals,
  notes: texts,
});

const pipeInputs = fc.record({
  name: texts,
  maker: texts,
  shape: texts,
  material: pickOptional(MATERIALS),
  photoId: fc.constant(null),
  provenance: pickOptional(PROVENANCES),
  story: texts,
  acquiredAt: dates,
  price: amounts,
  disposal: disposals,
});

const pageInputs = addBlend({
  ...blendFacts,
  country: pickOptional(COUNTRY_CODES),
  pipeId: fc.constant(null),
  cellarItemId: fc.constant(null),
  tastedAt: sliceInstants(4, 7, 10, 16),
  rating: pickOptional([1, 2, 3, 4, 5]),
  notes: texts,
  flavors: fc.dictionary(fc.constantFrom(...NOTES_BY_ID.keys()), fc.constantFrom(1, 2, 3)),
  stampCode: fc.constantFrom('PET-2025-014', 'XXX-1999-1203'),
});

function reimport(kind, records, { locale = 'en-US', journal = EMPTY_JOURNAL } = {}) {
  return previewBytes(exportCsv(kind, { ...EMPTY_JOURNAL, ...records }, locale)[0], { journal });
}

function exportCellarText(cellarItems, locale = 'en-US') {
  return Buffer.from(exportCsv('cellarItems', { ...EMPTY_JOURNAL, cellarItems }, locale)[0]).toString();
}

describe('export then import', () => {
  it.each([
    ['cellarItems', cellarItemInputs, buildCellarItem],
    ['pipes', pipeInputs, buildPipe],
    ['pages', pageInputs, buildPage],
  ])('returns every field of %s', async (kind, arbitrary, buildRecord) => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(arbitrary, { minLength: 1, maxLength: 4 }),
        fc.constantFrom('en-US', 'de-DE'),
        async (inputs, locale) => {
          const { drafts, questions } = await reimport(
            kind,
            { [kind]: inputs.map((input) => buildRecord(input)) },
            { locale },
          );
          expect(drafts.map(({ input }) => input)).toEqual(expect.arrayContaining(inputs));
          expect([drafts.length, questions]).toEqual([inputs.length, []]);
        },
      ),
    );
  });

  it('returns the facts of a custom blend', async () => {
    const customBlendInputs = fc.record({
      ...blendFacts,
      house: fc.constantFrom('', 'Peterson'),
      name: fc.constantFrom('Nightcapp', 'Jar Ends 50g', '=Mix'),
      flavorings: fc.shuffledSubarray([...FLAVORINGS]),
      countryMade: pickOptional(COUNTRY_CODES),
      style: pickOptional(STYLES),
    });
    await fc.assert(
      fc.asyncProperty(customBlendInputs, async (input) => {
        const blend = buildCustomBlend(input);
        const { drafts } = await reimport('cellarItems', {
          customBlends: [blend],
          cellarItems: [buildCellarItem({ blendId: blend.id })],
        });
        expect(listInputs(drafts, 'customBlends')).toEqual([input]);
      }),
    );
  });

  it('returns every catalog blend under each of its names', async () => {
    const cellarItems = BLEND_REFERENCES.map((reference) =>
      buildCellarItem({ ...reference, notes: JSON.stringify(reference) }),
    );
    const inputs = listInputs((await reimport('cellarItems', { cellarItems })).drafts, 'cellarItems');
    const changedInputs = inputs.filter(
      ({ blendId, formerName, notes }) => JSON.stringify({ blendId, formerName }) !== notes,
    );
    expect([inputs.length, changedInputs]).toEqual([cellarItems.length, []]);
  });

  it('links a page to the pipe and tin imported before it', async () => {
    const [pipe, item] = [buildPipe(), buildCellarItem()];
    const records = {
      pipes: [pipe],
      cellarItems: [item],
      pages: [buildPage({ pipeId: pipe.id, cellarItemId: item.id })],
    };
    const { pipes } = buildJournal(await reimport('pipes', records));
    const { cellarItems } = buildJournal(await reimport('cellarItems', records));
    const { drafts } = await reimport('pages', records, {
      journal: { ...EMPTY_JOURNAL, pipes, cellarItems },
    });
    expect(drafts).toMatchObject([{ input: { pipeId: pipes[0].id, cellarItemId: cellarItems[0].id } }]);
  });

  it('adds one item when one row was added', async () => {
    const cellarItems = [buildCellarItem(), buildCellarItem()];
    const text = `${exportCellarText(cellarItems)}\r\nOrlik,Golden Sliced,,100`;
    const { drafts } = await previewBytes(Buffer.from(text), { journal: { ...EMPTY_JOURNAL, cellarItems } });
    expect(drafts).toMatchObject([{ input: { grams: 100 } }]);
  });

  it('adds one item when a row was copied with its id and changed', async () => {
    const cellarItems = [buildCellarItem({ location: 'Attic' })];
    const [headers, row] = exportCellarText(cellarItems).split('\r\n');
    const text = [headers, row.replace('Attic', 'Desk'), row].join('\r\n');
    const { drafts } = await previewBytes(Buffer.from(text), { journal: { ...EMPTY_JOURNAL, cellarItems } });
    expect(drafts).toMatchObject([{ input: { location: 'Desk' } }]);
  });
});

describe('exportCsv', () => {
  it.each(['=1+1', '+1', '-1', '@A1', '=1\n+1', ' =1'])(
    'keeps the note %j from running as a formula',
    (notes) => {
      const { data } = Papa.parse(exportCellarText([buildCellarItem({ notes })]), { header: true });
      expect(data[0].Notes).toBe(`'${notes}`);
    },
  );

  it('starts with a byte order mark', () => {
    expect(exportCellarText([buildCellarItem()])).toMatch(/^\ufeffHouse,Blend,/);
  });

  it('uses semicolons and decimal commas for a German spreadsheet', () => {
    expect(exportCellarText([buildCellarItem({ grams: 62.5 })], 'de-DE')).toContain(';62,5;');
  });

  it('leaves out deleted records', () => {
    const deletedItem = { ...buildCellarItem(), isDeleted: true };
    expect(exportCellarText([buildCellarItem(), deletedItem])).not.toContain(deletedItem.id);
  });

  it('splits what would be too many records to import', () => {
    const pipes = Array(MAX_IMPORT_RECORD_COUNT + 1).fill(buildPipe());
    expect(exportCsv('pipes', { ...EMPTY_JOURNAL, pipes }, 'en-US')).toHaveLength(2);
  });
});
