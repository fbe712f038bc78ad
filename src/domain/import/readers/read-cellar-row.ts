import { formatBlendName } from '../../catalog/blend-name';
import { MAX_CONTAINER_COUNT, UNDATED } from '../../records/schemas';
import { getMatchName } from '../blend-matcher';
import { readWord } from '../cells/read-cell';
import { readDate } from '../cells/read-date';
import type { RowReader } from '../cells/row-reader';
import { findBoolean, findStatus } from '../cells/vocabulary';
import type { Draft, RowReading } from '../drafts';
import type { Lot } from './lots';
import { readBlend, readBlendFacts } from './read-blend';
import { readLots } from './read-lots';
import { readPrices } from './read-prices';
import { readDisposal, readEventDate, readStatus, SKIPPED_STATUS_REASON } from './read-status';
import { readBlendCell } from './split-quantity';

/** An Opened cell beside a count of five usually means that one of the five is open. */
function askOpenCount(row: RowReader, containerCount: number): number {
  const reply = row.askQuestion({
    id: 'openCount',
    prompt: `A row of ${containerCount} containers is marked as opened. How many are open in such rows?`,
    mode: 'required',
    choices: [
      { value: 'one', label: 'Only one' },
      { value: 'all', label: 'All of them' },
    ],
    fallback: 'one',
  });
  return reply === 'all' ? containerCount : 1;
}

/** Chooses the open containers of a row that is marked as opened, unless the row counts them itself. */
function markOpenContainers(row: RowReader, containers: Lot[], isWholeRowOpen: boolean): Lot[] {
  if (containers.some(({ isOpen }) => isOpen)) return containers;
  const openCount =
    isWholeRowOpen || containers.length === 1 ? containers.length : askOpenCount(row, containers.length);
  return containers.map((container, index) => ({ ...container, isOpen: index < openCount }));
}

/** Reads a row as one cellar item per container. */
export function readCellarRow(row: RowReader): RowReading {
  const status = readStatus(row);
  if (status === 'skip') return { skipReason: SKIPPED_STATUS_REASON };
  const isFinished = status === 'finished' || findStatus(row.getText('openedAt')) === 'finished';
  const finishedAt = readEventDate(row, 'finishedAt') ?? (isFinished ? UNDATED : null);
  const openedAt = readEventDate(row, 'openedAt') ?? (status === 'open' ? UNDATED : null);
  const disposal = readDisposal(row, status);

  const isGone = Boolean(finishedAt ?? disposal);
  const lots = readLots(row, isGone);
  const count = lots.reduce((sum, lot) => sum + lot.count, 0);
  if (count === 0) return { skipReason: 'None in stock' };
  if (count > MAX_CONTAINER_COUNT)
    return { skipReason: `More than ${MAX_CONTAINER_COUNT} containers in one row` };

  const match = readBlend(row, readBlendFacts(row));
  const lotContainers = lots.flatMap((lot) => Array.from({ length: lot.count }, () => lot));
  const containers = openedAt
    ? markOpenContainers(row, lotContainers, isGone || status === 'open')
    : lotContainers;
  const costs = readPrices(row, 'cost', containers);
  const values = readPrices(row, 'value', containers);
  const sharedFields = {
    blendId: match.blend.id,
    formerName: match.formerName,
    location: row.getText('location'),
    tinDate: readDate(row, 'tinDate') ?? (readBlendCell(row).year || null),
    purchasedAt: readDate(row, 'purchasedAt'),
    finishedAt,
    buyAgain: readWord(row, 'buyAgain', findBoolean),
    disposal,
    notes: row.buildNotes(),
  };
  const drafts = containers.map(({ grams, container, cellaredAt, isOpen }, index): Draft => ({
    collection: 'cellarItems',
    rowKey: '',
    input: {
      grams,
      container,
      cellaredAt,
      openedAt: isOpen ? (openedAt ?? UNDATED) : null,
      cost: costs[index] ?? null,
      value: values[index] ?? null,
      ...sharedFields,
    },
  }));
  return { title: formatBlendName(getMatchName(match)), drafts };
}
