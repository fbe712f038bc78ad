import { useMemo } from 'react';
import { createBlendLookup, type BlendLookup } from '../../domain/blends/blend-lookup';
import { useRecords } from './use-records';

export function useBlendLookup(): BlendLookup {
  const { byId } = useRecords('customBlends');
  return useMemo(() => createBlendLookup(byId), [byId]);
}
