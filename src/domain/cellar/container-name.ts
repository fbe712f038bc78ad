import type { Preferences } from '../preferences';
import { formatWeight } from '../quantities/weight';
import { isTombstone, type Stored } from '../records/record';
import type { CellarItem } from '../records/schemas';
import { capitalizeText } from '../text/format-text';

/** "50 g tin", or "Jar" when the weight is unknown. */
export function getContainerName(item: Stored<CellarItem>, { weightSystem, locale }: Preferences): string {
  if (isTombstone(item)) return item.label;
  const weight = item.grams === null ? '' : formatWeight(item.grams, weightSystem, locale);
  return capitalizeText(`${weight} ${item.container ?? ''}`.trim() || 'container');
}
