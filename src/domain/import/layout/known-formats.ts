import { foldText } from '../../text/fold-text';
import type { TableRow } from '../files/table';
import { FIELD_LABELS, type ImportKind } from './fields';
import type { HeaderWords } from './header-words';

export type FormatId =
  | 'own'
  | 'tobaccoCellarTins'
  | 'tobaccoCellarBlends'
  | 'pipeKeeperTobacco'
  | 'pipeKeeperPipes'
  | 'pipeKeeperReport'
  | 'sheet';

export interface Format {
  id: FormatId;
  label: string;
  /** Set where the headers would suggest another kind. */
  kind?: ImportKind;
  /** Headers that mean something else, or nothing, in a home-made sheet. */
  headerWords?: HeaderWords;
}

interface KnownFormat extends Format {
  /** Folded headers that together identify the format. */
  signature: string[];
}

const HOME_MADE_SHEET: Format = { id: 'sheet', label: 'Spreadsheet' };

const KNOWN_FORMATS: KnownFormat[] = [
  { id: 'own', label: 'Export from this journal', signature: [foldText(FIELD_LABELS.recordId)] },
  {
    id: 'tobaccoCellarTins',
    label: 'Tobacco Cellar export',
    signature: ['brand', 'blend', 'disliked', 'container', 'quantity'],
    headerWords: { count: 'no of tins', weight: 'quantity' },
  },
  {
    id: 'tobaccoCellarBlends',
    label: 'Tobacco Cellar export',
    signature: ['brand', 'blend', 'favorite', 'disliked'],
  },
  {
    id: 'pipeKeeperTobacco',
    label: 'PipeKeeper export',
    signature: ['tin size oz', 'tin cellared date', 'bulk cellared date'],
    headerWords: {
      count: 'total tins, tin total tins',
      openCount: 'tins open, tin tins open',
      sealedCount: 'tins cellared, tin tins cellared',
      cellaredAt: 'tin cellared date',
      totalBulkWeight: 'bulk total quantity',
      bulkCellaredAt: '',
      pouchCount: 'pouch total pouches',
      openPouchCount: 'pouch pouches open',
      sealedPouchCount: 'pouch pouches cellared',
      pouchWeight: '',
      pouchCellaredAt: '',
      // PipeKeeper derives these, and they can be stale.
      ignored:
        'tin total weight, pouch total weight, overall total weight, overall open weight, overall cellared weight',
    },
  },
  {
    id: 'pipeKeeperPipes',
    label: 'PipeKeeper export',
    signature: ['chamber volume', 'bowl depth mm', 'year made'],
  },
  {
    id: 'pipeKeeperReport',
    label: 'PipeKeeper tobacco report',
    signature: ['tin quantity oz', 'bulk quantity oz', 'pouch quantity oz', 'total oz'],
    // The report counts no containers, so a blend is one holding of its total weight.
    headerWords: {
      totalWeight: 'total',
      cellaredAt: '',
      extra: 'rating, tin quantity, bulk quantity, pouch quantity, cellared',
    },
  },
  {
    id: 'pipeKeeperReport',
    label: 'PipeKeeper insurance report',
    kind: 'pipes',
    signature: ['item', 'maker', 'year', 'condition', 'purchase date', 'current value', 'description'],
    // Its Purchase Date is the day on which the record was created.
    headerWords: { name: 'item', ignored: 'purchase date' },
  },
];

const PIPEKEEPER_TOBACCO_HEADERS =
  `Name,Manufacturer,Blend Type,Cut,Strength,Room Note,Tobacco Components,Flavor Notes,
Production Status,Aging Potential,Rating,Is Favorite,Total Tins,Tin Size (oz),Tins Open,Tins Cellared,
Tin Cellared Date,Tin Total Weight (oz),Total Bulk (oz),Bulk Open (oz),Bulk Cellared (oz),Bulk Cellared Date,
Total Pouches,Pouch Size (oz),Pouches Open,Pouches Cellared,Pouch Cellared Date,Pouch Total Weight (oz),
Overall Total Weight (oz),Overall Open Weight (oz),Overall Cellared Weight (oz),Notes`.split(/,\n?/);

/** PipeKeeper translates its headers but keeps their order, so its export is also known by where its numbers are. */
export function restorePipeKeeperHeaders(headers: string[], firstRow: TableRow | undefined): string[] {
  const hasPipeKeeperShape =
    headers.length === PIPEKEEPER_TOBACCO_HEADERS.length &&
    !headers.some((header) => /^\d/.test(header)) &&
    PIPEKEEPER_TOBACCO_HEADERS.every(
      (header, index) =>
        !/Tins|Pouches|\(oz\)/.test(header) || /^[\d.,]+$/.test(firstRow?.cells[index] ?? ''),
    );
  return hasPipeKeeperShape ? PIPEKEEPER_TOBACCO_HEADERS : headers;
}

export function recognizeFormat(headers: string[]): Format {
  const foldedHeaders = new Set(headers.map(foldText));
  return (
    KNOWN_FORMATS.find(({ signature }) => signature.every((header) => foldedHeaders.has(header))) ??
    HOME_MADE_SHEET
  );
}
