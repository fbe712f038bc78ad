import { getYear } from '../dates/calendar-date';
import { compareText, type Comparator } from '../lists';
import type { Pipe } from '../records/schemas';
import { formatCount } from '../text/format-text';
import { getPipeName } from './pipe-name';

export type RackOrder = 'newest' | 'oldest' | 'name';

const nameCollator = new Intl.Collator('en', { sensitivity: 'base' });

/** A pipe with no acquisition date counts from the day it was added. */
function getSortDate(pipe: Pipe): string {
  return pipe.acquiredAt ?? pipe.createdAt;
}

const COMPARATORS: Record<RackOrder, Comparator<Pipe>> = {
  newest: (left, right) => compareText(getSortDate(right), getSortDate(left)),
  oldest: (left, right) => compareText(getSortDate(left), getSortDate(right)),
  name: (left, right) => nameCollator.compare(getPipeName(left), getPipeName(right)),
};

/** Pipes that were sold, traded or given away come last. */
export function sortPipes(pipes: readonly Pipe[], order: RackOrder): Pipe[] {
  const sortedPipes = [...pipes].sort(COMPARATORS[order]);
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
