import type { ValidItemForm } from '../domain/cellar/item-form';
import { planSplit, type SplitRequest } from '../domain/cellar/split-item';
import type { CellarItem } from '../domain/records/schemas';
import type { Database } from './database';

/** Creates `count` identical items in one transaction. */
export async function createCellarItems(database: Database, { count, fields }: ValidItemForm): Promise<void> {
  const input = { ...fields, finishedAt: null, buyAgain: null, disposal: null };
  await database.cellarItems.saveMany({ creations: Array.from({ length: count }, () => input) });
}

/** Writes to each of `bases` the `fields` that differ from it, in one transaction. */
export async function updateCellarItems(
  database: Database,
  bases: CellarItem[],
  fields: ValidItemForm['fields'],
): Promise<void> {
  await database.cellarItems.saveMany({ updates: bases.map((base) => ({ base, input: fields })) });
}

/** One transaction, so that a failure can neither duplicate nor lose weight. */
export async function splitCellarItem(
  database: Database,
  item: CellarItem,
  request: SplitRequest,
): Promise<void> {
  const { original, newJars } = planSplit(item, request);
  await database.cellarItems.saveMany({ creations: newJars, updates: [{ base: item, input: original }] });
}
