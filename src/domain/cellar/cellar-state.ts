import type { CellarItem, Disposal } from '../records/schemas';

export type CellarState = 'sealed' | 'open' | 'finished' | Disposal['kind'];

export function getCellarState(item: Pick<CellarItem, 'openedAt' | 'finishedAt' | 'disposal'>): CellarState {
  if (item.disposal) return item.disposal.kind;
  if (item.finishedAt) return 'finished';
  return item.openedAt ? 'open' : 'sealed';
}
