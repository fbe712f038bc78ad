import { formatBlendName } from '../../catalog/blend-name';
import { UNDATED } from '../../records/schemas';
import { readWord } from '../cells/read-cell';
import { readDate } from '../cells/read-date';
import type { RowReader } from '../cells/row-reader';
import { findBoolean, findStatus } from '../cells/vocabulary';
import type { Draft, RowReading } from '../drafts';
import { MAX_CONTAINER_COUNT } from '../../records/schemas';
import { getMatchName, readBlend } from './read-blend';
import { readLots } from './read-lots';
import { readPrices } from './read-prices';
import { readDisposal, readEventDate, readStatus, SKIPPED_STATUS_REASON } from './read-status';

/** Reads a row as one cellar item per container. */
export function readCellarRow(row: RowReader): RowReading {
  const status = readStatus(row);
  if (status === 'skip') return { skipReason: SKIPPED_STATUS_REASON };
  const isFinished = status === 'finished' || findStatus(row.getText('openedAt')) === 'finished';
  const finishedAt = readEventDate(row, 'finishedAt') ?? (isFinished ? UNDATED : null);
  const openedAt = readEventDate(row, 'openedAt') ?? (status === 'open' ? UNDATED : null);
  const disposal = readDisposal(row, status);

  const lots = readLots(row, Boolean(finishedAt ?? disposal));
  const count = lots.reduce((sum, lot) => sum + lot.count, 0);
  if (count === 0) return { skipReason: 'None in stock' };
  if (count > MAX_CONTAINER_COUNT)
    return { skipReason: `More than ${MAX_CONTAINER_COUNT} containers in one row` };

  const match = readBlend(row);
  const containers = lots.flatMap((lot) => Array.from({ length: lot.count }, () => lot));
  const costs = readPrices(row, 'cost', containers);
  const values = readPrices(row, 'value', containers);
  const sharedFields = {
    blendId: match.blend.id,
    formerName: match.formerName,
    location: row.getText('location'),
    tinDate: readDate(row, 'tinDate'),
    purchasedAt: readDate(row, 'purchasedAt'),
    finishedAt,
    buyAgain: readWord(row, 'buyAgain', findBoolean),
    disposal,
    notes: row.buildNotes(),
  };
  // Where the row counts its open containers, the opened date is theirs alone.
  const sealedOpenedAt = containers.some(({ isOpen }) => isOpen) ? null : openedAt;
  const drafts = containers.map(({ grams, container, cellaredAt, isOpen }, index): Draft => ({
    collection: 'cellarItems',
    rowKey: '',
    input: {
      grams,
      container,
      cellaredAt,
      openedAt: isOpen ? (openedAt ?? UNDATED) : sealedOpenedAt,
      cost: costs[index] ?? null,
      value: values[index] ?? null,
      ...sharedFields,
    },
  }));
  return { title: formatBlendName(getMatchName(match)), drafts };
}
