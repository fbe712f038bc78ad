import { useMemo } from 'react';
import { useBlendLookup } from '../../data/hooks/use-blend-lookup';
import { tallyPages, type Tally } from '../../domain/passport/tally';
import type { Page } from '../../domain/records/schemas';

export function useTally(pages: readonly Page[]): Tally {
  const { getBlendName } = useBlendLookup();
  return useMemo(() => tallyPages(pages, getBlendName), [pages, getBlendName]);
}
