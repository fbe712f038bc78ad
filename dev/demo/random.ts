import { randomLcg } from 'd3-random';
import { MILLISECONDS_PER_DAY, type CalendarDate } from '../../src/domain/dates/calendar-date';

export interface Random {
  /** From `min` to `max`, both included. */
  pickInteger(min: number, max: number): number;
  pickItem<T>(items: readonly T[]): T;
  hasChance(probability: number): boolean;
  pickDateBefore(date: CalendarDate, maxDayCount: number): CalendarDate;
  /** As long as a UUID, so that records have their real size. */
  createId(): string;
}

export function createRandom(seed: number): Random {
  const getNext = randomLcg(seed);
  const pickInteger = (min: number, max: number): number => min + Math.floor(getNext() * (max - min + 1));
  return {
    pickInteger,
    pickItem: <T>(items: readonly T[]) => items[pickInteger(0, items.length - 1)] as T,
    hasChance: (probability) => getNext() < probability,
    pickDateBefore: (date, maxDayCount) =>
      new Date(Date.parse(date) - pickInteger(1, maxDayCount) * MILLISECONDS_PER_DAY)
        .toISOString()
        .slice(0, 10),
    createId: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => pickInteger(0, 15).toString(16)),
  };
}
