import { describe, expect, it } from 'vitest';
import { buildPage } from '../../../test/support/record-builders';
import { createBlendLookup } from '../blends/blend-lookup';
import { buildRecap } from './recap';

describe('buildRecap', () => {
  const pages = [
    buildPage({ blendId: 'cat-0001', rating: 3, country: 'DK', leaf: ['Virginia', 'Latakia'] }),
    buildPage({ blendId: 'cat-0002', rating: null, country: null, leaf: ['Oriental'] }),
    buildPage({ blendId: 'cat-0003', rating: 5, country: 'DK', leaf: ['Virginia'] }),
  ];
  const recap = buildRecap(pages, createBlendLookup(new Map()).getBlendName);

  it('counts distinct leaves, houses and known countries', () => {
    expect(recap.counts).toEqual({ leaves: 3, houses: 2, origins: 1 });
  });

  it('names the highest-rated blends', () => {
    expect(recap.highestRatedBlends.map(({ name }) => name)).toEqual(['Full Virginia Flake', 'Nightcap']);
  });

  it('ranks unrated pages last', () => {
    expect(recap.rankedPages.map(({ rating }) => rating)).toEqual([5, 3, null]);
  });
});
