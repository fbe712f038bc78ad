import { listCatalogBlends } from '../../src/domain/catalog/catalog';
import { getYear, toCalendarDate, type CalendarDate } from '../../src/domain/dates/calendar-date';
import { getAutofilledFacts } from '../../src/domain/journal/page-form';
import { createStampCode } from '../../src/domain/journal/stamp';
import { groupBy } from '../../src/domain/lists';
import type { CollectionName, RecordOf } from '../../src/domain/records/collections';
import { applyChanges, createRecord, type RecordInput } from '../../src/domain/records/edit';
import type { BaseRecord } from '../../src/domain/records/record';
import { DEFAULT_PROFILE, type CellarItem, type Page, type Pipe } from '../../src/domain/records/schemas';
import { createRandom } from './random';
import { createSampleTasting } from './sample-pages';
import { createSamplePipe } from './sample-pipes';
import { createSampleTins } from './sample-tins';

export type JournalRecords = { [C in CollectionName]: RecordOf<C>[] };

const DEFAULT_OPTIONS = { seed: 1792, pageCount: 90, tinCount: 48, pipeCount: 6, yearCount: 3 };

/** Generated records about real blends, each marked as a sample. The same options and day give the same records. */
export function createSampleJournal(
  options: Partial<typeof DEFAULT_OPTIONS> = {},
  today: CalendarDate = toCalendarDate(new Date()),
): JournalRecords {
  const { seed, pageCount, tinCount, pipeCount, yearCount } = { ...DEFAULT_OPTIONS, ...options };
  const random = createRandom(seed);
  const blends = listCatalogBlends().slice(0, 30 + Math.floor(pageCount / 8));
  const pickDate = (years: number): CalendarDate => random.pickDateBefore(today, years * 365);
  const toRecord = <T extends BaseRecord>(input: RecordInput<T>): T =>
    createRecord(random.createId(), input, Date.parse(today));

  const pipes = Array.from({ length: pipeCount }, (_, index) =>
    toRecord<Pipe>(createSamplePipe(random, index, pickDate(yearCount + 6))),
  );

  const tins: RecordInput<CellarItem>[] = [];
  while (tins.length < tinCount)
    tins.push(...createSampleTins(random, random.pickItem(blends), pickDate(yearCount + 4), today));
  const cellarItems = tins.slice(0, tinCount).map((tin) => toRecord<CellarItem>(tin));
  const openedTinsByBlend = groupBy(
    cellarItems.filter((item) => item.openedAt),
    (item) => item.blendId,
  );

  function createSamplePage(tastedAt: string, indexInYear: number): Page {
    const blend = random.pickItem(blends);
    return toRecord<Page>({
      blendId: blend.id,
      formerName: null,
      ...getAutofilledFacts(blend),
      ...createSampleTasting(random, blend),
      tastedAt,
      pipeId: pipes.length > 0 ? random.pickItem(pipes).id : null,
      cellarItemId:
        openedTinsByBlend.get(blend.id)?.find((item) => (item.cellaredAt ?? '') < tastedAt)?.id ?? null,
      stampCode: createStampCode(blend.house, getYear(tastedAt), indexInYear + 1),
    });
  }

  const times = Array.from(
    { length: pageCount },
    () => `${pickDate(yearCount)}T${random.pickInteger(16, 22)}:${random.pickInteger(10, 59)}`,
  );
  const pages = [...groupBy(times.sort(), getYear).values()].flatMap((yearTimes) =>
    yearTimes.map(createSamplePage),
  );
  const profile = applyChanges(
    DEFAULT_PROFILE,
    { signature: { kind: 'typed', name: 'Sample Journal' } },
    Date.parse(today),
  );
  return { profile: [profile], customBlends: [], pipes, cellarItems, pages, photos: [] };
}
