import { EMPTY_CUSTOM_BLEND } from '../../src/domain/blends/custom-blend-form';
import { createRecord, type RecordInput } from '../../src/domain/records/edit';
import type { CellarItem, CustomBlend, Page, Pipe } from '../../src/domain/records/schemas';

const CREATION_TIME = Date.parse('2025-01-01T00:00:00Z');

export function buildPageInput(overrides: Partial<RecordInput<Page>> = {}): RecordInput<Page> {
  return {
    blendId: 'cat-0001',
    formerName: null,
    leaf: ['Virginia'],
    cut: 'ribbon',
    country: 'DK',
    strength: 3,
    pipeId: null,
    cellarItemId: null,
    tastedAt: '2025-03-02T20:15',
    rating: 4,
    notes: '',
    flavors: {},
    stampCode: 'PET-2025-001',
    ...overrides,
  };
}

export function buildCellarItemInput(
  overrides: Partial<RecordInput<CellarItem>> = {},
): RecordInput<CellarItem> {
  return {
    blendId: 'cat-0001',
    formerName: null,
    grams: 50,
    cost: null,
    value: null,
    container: 'tin',
    location: '',
    tinDate: null,
    purchasedAt: null,
    cellaredAt: null,
    openedAt: null,
    finishedAt: null,
    buyAgain: null,
    disposal: null,
    notes: '',
    ...overrides,
  };
}

export function buildPipeInput(overrides: Partial<RecordInput<Pipe>> = {}): RecordInput<Pipe> {
  return {
    name: '',
    maker: 'Stanwell',
    shape: 'Billiard',
    material: 'briar',
    photoId: null,
    provenance: 'estate',
    story: '',
    acquiredAt: null,
    price: null,
    disposal: null,
    ...overrides,
  };
}

export function buildCustomBlendInput(
  overrides: Partial<RecordInput<CustomBlend>> = {},
): RecordInput<CustomBlend> {
  return { ...EMPTY_CUSTOM_BLEND, name: 'Jar Ends', ...overrides };
}

export function buildPage(overrides: Partial<RecordInput<Page>> = {}): Page {
  return createRecord<Page>(crypto.randomUUID(), buildPageInput(overrides), CREATION_TIME);
}

export function buildCellarItem(overrides: Partial<RecordInput<CellarItem>> = {}): CellarItem {
  return createRecord<CellarItem>(crypto.randomUUID(), buildCellarItemInput(overrides), CREATION_TIME);
}

export function buildPipe(overrides: Partial<RecordInput<Pipe>> = {}): Pipe {
  return createRecord<Pipe>(crypto.randomUUID(), buildPipeInput(overrides), CREATION_TIME);
}

export function buildCustomBlend(overrides: Partial<RecordInput<CustomBlend>> = {}): CustomBlend {
  return createRecord<CustomBlend>(crypto.randomUUID(), buildCustomBlendInput(overrides), CREATION_TIME);
}
