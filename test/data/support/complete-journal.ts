import { applyChanges, createRecord, type RecordInput } from '../../../src/domain/records/edit';
import { createTombstone } from '../../../src/domain/records/record';
import {
  DEFAULT_PROFILE,
  type CellarItem,
  type CustomBlend,
  type Page,
  type Photo,
  type Pipe,
} from '../../../src/domain/records/schemas';
import { buildPageInput } from '../../support/record-builders';

const CREATION_TIME = Date.parse('2025-01-01T00:00:00Z');
const EDIT_TIME = Date.parse('2025-06-01T00:00:00Z');
const importSource = { importId: 'import-1', rowKey: 'row-1' };

const CUSTOM_BLEND: RecordInput<CustomBlend> = {
  name: 'Søndag Mixture',
  house: 'Home',
  leaf: ['Virginia', 'Perique'],
  flavorings: ['Rum'],
  cut: 'flake',
  strength: 3,
  countryMade: 'DK',
  style: 'VaPer',
  importSource,
};

const PIPE: RecordInput<Pipe> = {
  name: 'Evening',
  maker: 'Stanwell',
  shape: 'Billiard',
  material: 'briar',
  photoId: 'photo-1',
  provenance: 'estate',
  story: 'From a show table.',
  acquiredAt: '2016',
  price: { minorUnits: 12_050, currency: 'EUR' },
  disposal: { kind: 'sold', date: '2025-05' },
  importSource,
};

const BLEND_REFERENCE = { blendId: 'blend-1', formerName: { house: 'Home', name: 'Sunday Mixture' } };

const CELLAR_ITEM: RecordInput<CellarItem> = {
  ...BLEND_REFERENCE,
  grams: 56.7,
  cost: { minorUnits: 1250, currency: 'USD' },
  value: { minorUnits: 3000, currency: 'JPY' },
  container: 'jar',
  location: 'Top shelf',
  tinDate: '2019',
  purchasedAt: '2020-02',
  cellaredAt: '2020-02-29',
  openedAt: 'undated',
  finishedAt: '2025-04-01',
  buyAgain: true,
  disposal: { kind: 'given', date: null },
  notes: '=1+1, "quoted"',
  importSource,
};

const PAGE = buildPageInput({
  ...BLEND_REFERENCE,
  pipeId: 'pipe-1',
  cellarItemId: 'item-1',
  notes: 'Hay.',
  flavors: { 'smoky.tar': 3 },
  stampCode: 'HOM-2025-001',
  importSource,
});

/** A small journal that uses every field, with a deleted record, tombstones, two text versions and an unknown field. */
export const COMPLETE_JOURNAL = {
  profile: [
    applyChanges(
      DEFAULT_PROFILE,
      {
        signature: { kind: 'drawn', path: 'M0 40Q30 0 60 20L120 10', width: 120, height: 40 },
        weightSystem: 'imperial',
        currency: 'EUR',
        communityOptIn: true,
        premiumExpiries: { apple: '2030-01-01T00:00:00.000Z' },
        trialUsed: true,
      },
      EDIT_TIME,
    ),
  ],
  customBlends: [createRecord<CustomBlend>('blend-1', CUSTOM_BLEND, CREATION_TIME)],
  pipes: [createRecord<Pipe>('pipe-1', PIPE, CREATION_TIME), createTombstone('pipe-2', 'Peterson Bent')],
  cellarItems: [createRecord<CellarItem>('item-1', CELLAR_ITEM, CREATION_TIME)],
  pages: [
    applyChanges(
      createRecord<Page>('page-1', PAGE, CREATION_TIME),
      {
        notes: { initial: null, first: 'Hay and fig.', second: 'Crème brûlée,\n干し草 🍂' },
        flavors: { 'smoky.peat': 1 },
        fieldOfNewerRelease: { nested: [1, 'two'] },
      },
      EDIT_TIME,
    ),
    applyChanges(
      createRecord<Page>('page-2', buildPageInput({ stampCode: 'PET-2025-002' }), CREATION_TIME),
      { isDeleted: true },
      EDIT_TIME,
    ),
    createTombstone('page-3', 'PET-2025-003'),
  ],
  photos: [
    createRecord<Photo>('photo-1', { base64: '/9j/2Q==' }, CREATION_TIME),
    createTombstone('photo-2', ''),
  ],
};
