import { getYear } from '../domain/dates/calendar-date';
import { createStampCode, getNextStampSequence } from '../domain/journal/stamp';
import type { RecordInput } from '../domain/records/edit';
import { isTombstone } from '../domain/records/record';
import type { Page } from '../domain/records/schemas';
import type { Database } from './database';

export type UnstampedPage = Omit<RecordInput<Page>, 'stampCode'>;

/** Every code issued so far, those of deleted pages included. */
async function listStampCodes(database: Database): Promise<string[]> {
  await database.pages.load();
  const codes: string[] = [];
  database.pages.recordsById.forEach((page) => codes.push(isTombstone(page) ? page.label : page.stampCode));
  return codes;
}

/** Saves a new page with the next stamp number of its year. */
export async function createPage(database: Database, page: UnstampedPage, house: string): Promise<Page> {
  const year = getYear(page.tastedAt);
  const sequence = getNextStampSequence(await listStampCodes(database), year);
  return database.pages.create({ ...page, stampCode: createStampCode(house, year, sequence) });
}
