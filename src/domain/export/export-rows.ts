import { type BlendLookup, createBlendLookup } from '../blends/blend-lookup';
import type { BlendReference } from '../catalog/blend-facts';
import { getCountryName } from '../catalog/countries';
import { getCellarState } from '../cellar/cellar-state';
import { getDatePart, getTimePart } from '../dates/calendar-date';
import { type Flavors, NOTES_BY_ID } from '../flavors/flavor-wheels';
import { type JournalRecords, omitDeleted } from '../import/import-context';
import type { Field, ImportKind } from '../import/layout/fields';
import { compareText } from '../lists';
import { toMajorUnits } from '../quantities/money';
import { getPipeName } from '../rack/pipe-name';
import { type CellarItem, type Page, type Pipe, UNDATED } from '../records/schemas';
import { getText } from '../records/versioned-text';

/** Cells by field, in column order. */
export type ExportRow = Partial<Record<Field, string | number | null>>;

const NOTES = [...NOTES_BY_ID.values()];

function getBlendCells(reference: BlendReference, blends: BlendLookup): ExportRow {
  const { house, name } = blends.getBlendName(reference);
  return { house, blend: name };
}

function formatEventDate(date: string | null): string | null {
  return date === UNDATED ? 'yes' : date;
}

function formatBoolean(value: boolean | null): string | null {
  if (value === null) return null;
  return value ? 'yes' : 'no';
}

function formatFlavors(flavors: Flavors): string {
  return NOTES.filter(({ id }) => flavors[id])
    .map(({ id, label }) => `${label} ${flavors[id]}`)
    .join(', ');
}

function toCellarRow(item: CellarItem, blends: BlendLookup): ExportRow {
  const blend = blends.findBlend(item.blendId);
  return {
    ...getBlendCells(item, blends),
    status: getCellarState(item),
    weight: item.grams,
    container: item.container,
    location: item.location,
    cost: item.cost && toMajorUnits(item.cost),
    currency: item.cost?.currency,
    value: item.value && toMajorUnits(item.value),
    valueCurrency: item.value?.currency,
    tinDate: item.tinDate,
    purchasedAt: item.purchasedAt,
    cellaredAt: item.cellaredAt,
    openedAt: formatEventDate(item.openedAt),
    finishedAt: formatEventDate(item.finishedAt),
    buyAgain: formatBoolean(item.buyAgain),
    disposedAt: item.disposal?.date,
    notes: getText(item, 'notes'),
    style: blend?.style,
    leaf: blend?.leaf.join(', '),
    flavorings: blend?.flavorings.join(', '),
    cut: blend?.cut,
    strength: blend?.strength,
    country: getCountryName(blend?.countryMade ?? ''),
    recordId: item.id,
  };
}

function toPipeRow(pipe: Pipe): ExportRow {
  return {
    maker: pipe.maker,
    name: pipe.name,
    shape: pipe.shape,
    material: pipe.material,
    provenance: pipe.provenance,
    acquiredAt: pipe.acquiredAt,
    cost: pipe.price && toMajorUnits(pipe.price),
    currency: pipe.price?.currency,
    status: pipe.disposal?.kind,
    disposedAt: pipe.disposal?.date,
    notes: getText(pipe, 'story'),
    recordId: pipe.id,
  };
}

function toPageRow(page: Page, blends: BlendLookup, pipeName: string | undefined): ExportRow {
  return {
    tastedAt: getDatePart(page.tastedAt),
    time: getTimePart(page.tastedAt),
    stampCode: page.stampCode,
    ...getBlendCells(page, blends),
    rating: page.rating,
    pipe: pipeName,
    flavors: formatFlavors(page.flavors),
    notes: getText(page, 'notes'),
    leaf: page.leaf.join(', '),
    cut: page.cut,
    strength: page.strength,
    country: getCountryName(page.country ?? ''),
    recordId: page.id,
    pipeId: page.pipeId,
    cellarItemId: page.cellarItemId,
  };
}

function listUnsortedRows(kind: ImportKind, journal: JournalRecords): ExportRow[] {
  if (kind === 'pipes') return omitDeleted(journal.pipes).map(toPipeRow);
  const blends = createBlendLookup(new Map(journal.customBlends.map((blend) => [blend.id, blend])));
  if (kind === 'cellarItems')
    return omitDeleted(journal.cellarItems).map((item) => toCellarRow(item, blends));
  const pipeNamesById = new Map<string | null, string>(
    journal.pipes.map((pipe) => [pipe.id, getPipeName(pipe)]),
  );
  return omitDeleted(journal.pages).map((page) => toPageRow(page, blends, pipeNamesById.get(page.pipeId)));
}

/** One row per record that is not deleted, sorted by the first two columns: by name, or pages by time. */
export function listExportRows(kind: ImportKind, journal: JournalRecords): ExportRow[] {
  return listUnsortedRows(kind, journal)
    .map((row) => ({ row, sortKey: Object.values(row).slice(0, 2).join('\n').toLowerCase() }))
    .sort((left, right) => compareText(left.sortKey, right.sortKey))
    .map(({ row }) => row);
}
