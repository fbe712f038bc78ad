import type { Blend } from '../../src/domain/catalog/blend-facts';
import { countDaysBetween, type CalendarDate } from '../../src/domain/dates/calendar-date';
import type { RecordInput } from '../../src/domain/records/edit';
import { UNDATED, type CellarItem } from '../../src/domain/records/schemas';
import type { Random } from './random';

const LOCATIONS = ['Cooler 1', 'Cooler 2', 'Closet', 'Desk'];

/** One purchase: several identical tins, of which the first may be open or finished. */
export function createSampleTins(
  random: Random,
  blend: Blend,
  purchasedAt: CalendarDate,
  today: CalendarDate,
): RecordInput<CellarItem>[] {
  const costDollars = random.pickInteger(11, 19);
  const valueDollars = costDollars + Math.floor(countDaysBetween(purchasedAt, today) / 120);
  const tin: RecordInput<CellarItem> = {
    blendId: blend.id,
    formerName: null,
    grams: random.pickItem([50, 50, 100]),
    cost: { minorUnits: costDollars * 100, currency: 'USD' },
    value: { minorUnits: valueDollars * 100, currency: 'USD' },
    container: 'tin',
    location: random.pickItem(LOCATIONS),
    tinDate: null,
    purchasedAt,
    cellaredAt: purchasedAt,
    openedAt: null,
    finishedAt: null,
    buyAgain: null,
    disposal: null,
    notes: 'Sample tin.',
  };
  const finishedTin = { ...tin, openedAt: UNDATED, finishedAt: UNDATED, buyAgain: random.hasChance(0.7) };
  const firstTin = random.pickItem([tin, tin, { ...tin, openedAt: UNDATED }, finishedTin]);
  return [firstTin, ...Array.from({ length: random.pickInteger(0, 4) }, () => tin)];
}
