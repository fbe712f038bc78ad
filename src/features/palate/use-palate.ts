import { useMemo } from 'react';
import { useRecords } from '../../data/hooks/use-records';
import { computePalate, type Palate } from '../../domain/palate/palate';

export function usePalate(): Palate {
  const { active: pages } = useRecords('pages');
  return useMemo(() => computePalate(pages), [pages]);
}
