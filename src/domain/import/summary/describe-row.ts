import { getCellarState } from '../../cellar/cellar-state';
import { getContainerName } from '../../cellar/container-name';
import { formatDate } from '../../dates/format-date';
import { groupBy } from '../../lists';
import type { Preferences } from '../../preferences';
import { formatMoney } from '../../quantities/money';
import { createRecord, type RecordInput } from '../../records/edit';
import type { CellarItem, Page, Pipe } from '../../records/schemas';
import { capitalizeText, joinDetails } from '../../text/format-text';
import { type Draft, listInputs } from '../drafts';

function describeContainers(item: RecordInput<CellarItem>, count: number, preferences: Preferences): string {
  const { locale } = preferences;
  const state = getCellarState(item);
  return joinDetails([
    `${count} × ${getContainerName(createRecord('', item, 0), preferences).toLowerCase()}`,
    state !== 'sealed' && state,
    item.cost && `${formatMoney(item.cost, locale)}${count > 1 ? ' each' : ''}`,
    item.tinDate && `tinned ${formatDate(item.tinDate, locale)}`,
    item.purchasedAt && `bought ${formatDate(item.purchasedAt, locale)}`,
    item.cellaredAt && `cellared ${formatDate(item.cellaredAt, locale)}`,
    item.location,
  ]);
}

function describePipe(
  { shape, material, provenance, price, acquiredAt }: RecordInput<Pipe>,
  locale: string,
): string {
  return capitalizeText(
    joinDetails([
      shape,
      material,
      provenance,
      price && formatMoney(price, locale),
      acquiredAt && formatDate(acquiredAt, locale),
    ]),
  );
}

function describePage({ tastedAt, rating, stampCode }: RecordInput<Page>, locale: string): string {
  return joinDetails([
    formatDate(tastedAt, locale),
    rating ? `rated ${rating} of 5` : 'not rated',
    stampCode,
  ]);
}

/** What was read from one row, with a line for each kind of container in it. */
export function describeRow(drafts: Draft[], preferences: Preferences): string {
  const itemGroups = groupBy(
    listInputs(drafts, 'cellarItems'),
    (item) => `${item.grams} ${item.container} ${item.openedAt}`,
  );
  return [
    ...[...itemGroups.values()].map((items) => describeContainers(items[0], items.length, preferences)),
    ...listInputs(drafts, 'pipes').map((pipe) => describePipe(pipe, preferences.locale)),
    ...listInputs(drafts, 'pages').map((page) => describePage(page, preferences.locale)),
  ].join('\n');
}
