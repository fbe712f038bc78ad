import { resolveDay } from '../cellar/item-age';
import { getYear, type CalendarDate } from '../dates/calendar-date';
import { compareText, sortByKey } from '../lists';
import type { Pipe } from '../records/schemas';
import { compareNames } from '../text/compare-names';
import { formatCount } from '../text/format-text';
import { getPipeName } from './pipe-name';

export type RackOrder = 'newest' | 'oldest' | 'name';

function sortByAcquisition(pipes: Pipe[], order: 'newest' | 'oldest', today: CalendarDate): Pipe[] {
  const direction = order === 'newest' ? -1 : 1;
  return sortByKey(
    pipes,
    ({ acquiredAt }) => acquiredAt && resolveDay(acquiredAt, today),
    (left, right) => direction * compareText(left, right),
  );
}

/** Equal and unknown dates sort by name. Pipes that were sold, traded or given away come last. */
export function sortPipes(pipes: readonly Pipe[], order: RackOrder, today: CalendarDate): Pipe[] {
  const pipesByName = sortByKey(pipes, getPipeName, compareNames);
  const sortedPipes = order === 'name' ? pipesByName : sortByAcquisition(pipesByName, order, today);
  return [...sortedPipes.filter((pipe) => !pipe.disposal), ...sortedPipes.filter((pipe) => pipe.disposal)];
}

/** "5 pipes, kept since 2016", counting those still owned. */
export function summarizeRack(pipes: readonly Pipe[]): string {
  const ownedPipes = pipes.filter((pipe) => !pipe.disposal);
  const years = ownedPipes.flatMap((pipe) => (pipe.acquiredAt ? getYear(pipe.acquiredAt) : []));
  return (
    formatCount(ownedPipes.length, 'pipe') + (years.length > 0 ? `, kept since ${Math.min(...years)}` : '')
  );
}
