import { describe, expect, it } from 'vitest';
import {
  buildJournal,
  listRowInputs,
  previewBytes,
  readImportFixture,
} from '../../../test/support/import-previews';
import { findRecordError } from '../records/collections';

const BLENDS = 'tobacco-cellar-blends.csv';
const US_TINS = 'tobacco-cellar-tins-en-US.csv';
const GERMAN_TINS = 'tobacco-cellar-tins-de-DE.csv';
const PIPEKEEPER = 'pipekeeper-tobacco.csv';
const PIPES = 'pipekeeper-pipes.csv';
const US_SHEET = 'sheet-us.csv';
const GERMAN_SHEET = 'sheet-de-semicolon.csv';
const LOG = 'sheet-tasting-log.csv';

const previewSample = (name, options?) => previewBytes(readImportFixture(name), options);

describe.each([
  BLENDS,
  US_TINS,
  GERMAN_TINS,
  PIPEKEEPER,
  PIPES,
  US_SHEET,
  GERMAN_SHEET,
  LOG,
  'workbook.xlsx',
])('%s', (name) => {
  it('gives records that pass their schemas', async () => {
    const journal = buildJournal(await previewSample(name));
    const errors = Object.entries(journal).flatMap(([collection, records]) =>
      records.map((record) => findRecordError(collection, record)),
    );
    expect(new Set(errors)).toEqual(new Set([null]));
  });

  it('adds and asks nothing the second time', async () => {
    const journal = buildJournal(await previewSample(name));
    expect(await previewSample(name, { journal })).toMatchObject({ drafts: [], questions: [] });
  });

  it('is read alike on a German device', async () => {
    const preview = await previewSample(name, { settings: { locale: 'de-DE' } });
    expect(preview.drafts).toEqual((await previewSample(name)).drafts);
  });
});

describe('the sample files', () => {
  it.each([
    [BLENDS, [21, 0, 0], 0, 21],
    [US_TINS, [10, 1, 1], 2079.76, 5],
    [GERMAN_TINS, [5, 1, 1], 1847.69, 0],
    [PIPEKEEPER, [14, 3, 0], 1114.14, 2],
    [US_SHEET, [14, 1, 0], 1583.67, 2],
    [GERMAN_SHEET, [10, 2, 2], 5562.5, 0],
  ])(
    '%s holds %j sealed, open and finished containers',
    async (name, [sealedCount, openCount, goneCount], grams, unweighedCount) => {
      const { totals } = await previewSample(name);
      expect(totals).toMatchObject({
        sealedCount,
        openCount,
        goneCount,
        unweighedCount,
        grams: expect.closeTo(grams),
      });
    },
  );

  it.each([
    [US_TINS, []],
    [PIPES, ['147949 USD']],
    [US_SHEET, ['24912 USD']],
    [GERMAN_SHEET, ['111790 EUR', '3100 GBP']],
  ])('%s costs %j in minor units', async (name, expected) => {
    const { totals } = await previewSample(name);
    expect(totals.cost.map(({ minorUnits, currency }) => `${minorUnits} ${currency}`)).toEqual(expected);
  });

  it.each([
    [BLENDS, { missingWeight: [2, 3, 4, 6, 7] }],
    [US_TINS, { missingWeight: [9, 11] }],
    [GERMAN_TINS, {}],
    [PIPEKEEPER, { missingWeight: [6] }],
    [PIPES, { missingMaker: [5] }],
    [US_SHEET, { 'unit:weight:small': [12], 'cell:purchasedAt:2/30/2022': [12] }],
    [GERMAN_SHEET, {}],
    [LOG, { ratingRounding: [7], missingDay: [8], 'blend:navy flake': [9] }],
  ])('%s asks %j', async (name, expected) => {
    const { questions } = await previewSample(name);
    expect(Object.fromEntries(questions.map(({ id, rowNumbers }) => [id, rowNumbers]))).toEqual(expected);
  });

  it.each([
    [BLENDS, { missingWeight: '50 g' }, 1050],
    [US_TINS, { missingWeight: '50 g' }, 2329.8],
    [PIPEKEEPER, { missingWeight: '2 oz' }, 1227.5],
    [US_SHEET, { 'unit:weight:small': 'oz' }, 1697.1],
  ])('%s answered with %j weighs %d g', async (name, replies, expected) => {
    expect((await previewSample(name, { replies })).totals.grams).toBeCloseTo(expected, 1);
  });

  it.each([
    [BLENDS, [5]],
    [US_TINS, [10]],
    [PIPEKEEPER, [7]],
    [US_SHEET, [1, 2, 3, 9, 13]],
    [GERMAN_SHEET, [1, 2, 10]],
  ])('%s skips rows %j', async (name, expected) => {
    expect((await previewSample(name)).skippedRows.map(({ rowNumber }) => rowNumber)).toEqual(expected);
  });

  it.each([
    [BLENDS, 3, { notes: 'Lid marked "winter".\nSecond shelf.\nRating: 4', cellaredAt: null }],
    [US_TINS, 4, { openedAt: null, notes: expect.stringContaining('Open Date: Sep 5, 2041') }],
    [US_TINS, 6, { finishedAt: 'undated', buyAgain: null }],
    [GERMAN_TINS, 2, { tinDate: '2018-02-01', cellaredAt: '2018-04-03' }],
    [PIPES, 3, { provenance: 'estate', acquiredAt: null }],
    [PIPES, 4, { material: 'cob', provenance: null }],
    [PIPES, 6, { material: 'other', story: expect.stringContaining('Material: Morta') }],
    [US_SHEET, 6, { tinDate: '2021-03', purchasedAt: '2021-06-05' }],
    [US_SHEET, 8, { cost: { minorUnits: 0 }, value: { minorUnits: 105_000 } }],
    [US_SHEET, 12, { tinDate: null, purchasedAt: null, notes: 'Size: 2\nBought: 2/30/2022' }],
    [LOG, 3, { tastedAt: '2023-12-31T23:40', stampCode: 'PET-2023-001', flavors: { 'smoky.tar': 1 } }],
    [LOG, 7, { notes: expect.stringContaining('wet slate') }],
    [LOG, 8, { tastedAt: '2024-04', stampCode: 'LAN-2024-005' }],
  ])('%s row %d has the stated details', async (name, rowNumber, expected) => {
    expect(listRowInputs(await previewSample(name), rowNumber)[0]).toMatchObject(expected);
  });

  it.each([
    [US_SHEET, 5, 'Samuel Gawith St. James Flake'],
    [US_SHEET, 7, 'Cornell & Diehl Old Joe Krantz'],
    [US_SHEET, 10, 'Dunhill Nightcap'],
    [US_SHEET, 11, 'Peterson Nightcap'],
    [GERMAN_SHEET, 5, "Rattray's Old Gowrie"],
    [GERMAN_SHEET, 9, 'W.Ø. Larsen Old Fashioned'],
  ])('%s row %d is %s', async (name, rowNumber, title) => {
    expect((await previewSample(name)).rows).toContainEqual(expect.objectContaining({ rowNumber, title }));
  });

  it("reads a sheet's own totals", async () => {
    expect((await previewSample(US_SHEET)).sheetTotals).toMatchObject({
      containerCount: 15,
      cost: { minorUnits: 24_912 },
    });
  });

  it('links a tin of an unknown blend to a new custom blend', async () => {
    const { customBlends, cellarItems } = buildJournal(await previewSample(BLENDS));
    expect(customBlends).toMatchObject([
      { id: cellarItems.at(-1).blendId, house: 'Home mix', name: 'Jar Ends No. 2' },
    ]);
  });

  it('reads stars, fractions and missing ratings', async () => {
    const { pages } = buildJournal(await previewSample(LOG, { replies: { ratingRounding: 'down' } }));
    expect(pages.map(({ rating }) => rating)).toEqual([4, 5, 4, 4, 3, 2, null]);
  });

  it('adds each pipe that a log names once', async () => {
    expect(buildJournal(await previewSample(LOG)).pipes.map(({ name }) => name)).toEqual(['Aran 999', 'cob']);
  });

  it("reads PipeKeeper's translated headers by position", async () => {
    const headers = Array.from({ length: 32 }, (_value, index) => `export.csv${index}`).join();
    const text = readImportFixture(PIPEKEEPER).toString().replace(/.*/, headers);
    expect((await previewBytes(Buffer.from(text))).drafts).toEqual((await previewSample(PIPEKEEPER)).drafts);
  });
});
