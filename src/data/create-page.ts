import { getYear } from '../domain/dates/calendar-date';
import { createStampCode, getNextStampSequence, getStampCode } from '../domain/journal/stamp';
import { memoizeByIdentity } from '../domain/memoize';
import type { RecordInput } from '../domain/records/edit';
import type { Page } from '../domain/records/schemas';
import type { Database } from './database';
import type { RecordSnapshot } from './record-cache';

export type UnstampedPage = Omit<RecordInput<Page>, 'stampCode'>;

/** Every code issued so far, those of deleted pages included. */
const listStampCodes = memoizeByIdentity(({ byId }: RecordSnapshot<Page>) =>
  Array.from(byId.values(), getStampCode),
);

/** Visits every page now, so that `createPage` need not unless the pages change first. */
export function prepareStampCodes(database: Database): void {
  listStampCodes(database.pages.getSnapshot());
}

/** Saves a new page with the next stamp number of its year. */
export async function createPage(database: Database, page: UnstampedPage, house: string): Promise<Page> {
  const year = getYear(page.tastedAt);
  const sequence = getNextStampSequence(listStampCodes(await database.pages.load()), year);
  return database.pages.create({ ...page, stampCode: createStampCode(house, year, sequence) });
}
