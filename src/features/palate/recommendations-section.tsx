import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useBlendLookup } from '../../data/hooks/use-blend-lookup';
import { useRecords } from '../../data/hooks/use-records';
import { listCandidates } from '../../domain/palate/candidates';
import type { Palate } from '../../domain/palate/palate';
import {
  buildRecommendationBasis,
  getNoRecommendationReason,
  recommendBlends,
  type NoRecommendationReason,
} from '../../domain/palate/recommendations';
import { Stack } from '../../ui/layout/stack';
import { Notice } from '../../ui/primitives/notice';
import { Text } from '../../ui/primitives/text';
import { RecommendationCard } from './recommendation-card';
import { RecommendationFilters, type FilterProps } from './recommendation-filters';

const MIN_TWO_COLUMN_WINDOW_WIDTH = 1200;
const CARD_GAP = 10;

const EMPTY_MESSAGES: Record<NoRecommendationReason, string> = {
  noEnjoyedBlend:
    'No blend is rated 4 or more yet. Each recommendation names one that you enjoyed, so they begin with your first 4 or 5.',
  noAromaScore:
    'No aroma stands out yet, and blends are matched by aroma. Mark the aroma wheel on a page that you liked.',
  noEnjoyedProfile:
    'The blends that you rated 4 or more have no leaves or aromas to compare. Add their leaves, or mark their aroma wheels.',
  noCandidates:
    'Your cellar holds no catalog blend that fits this filter. Choose another style, or all blends.',
  allJournaled:
    'Every blend that fits this filter is already in your journal. Choose another style, or all blends.',
  noSimilarBlend:
    'No blend that fits this filter shares an aroma with those that you enjoyed. Choose another style, or all blends.',
};

export function RecommendationsSection({
  palate,
  filter,
  onChange,
}: FilterProps & { palate: Palate }): ReactElement {
  const { active: pages } = useRecords('pages');
  const { active: cellarItems } = useRecords('cellarItems');
  const { findBlend } = useBlendLookup();
  const hasTwoColumns = useWindowDimensions().width >= MIN_TWO_COLUMN_WINDOW_WIDTH;
  const basis = useMemo(() => buildRecommendationBasis(palate, pages, findBlend), [palate, pages, findBlend]);
  const candidates = useMemo(() => listCandidates(filter, cellarItems), [filter, cellarItems]);
  const recommendations = useMemo(() => recommendBlends(basis, candidates), [basis, candidates]);
  return (
    <Stack gap="sm">
      <RecommendationFilters filter={filter} onChange={onChange} />
      {recommendations.length === 0 ? (
        <Notice message={EMPTY_MESSAGES[getNoRecommendationReason(basis, candidates)]} />
      ) : (
        <>
          <View role="list" aria-label="Recommendations" style={styles.cards}>
            {recommendations.map((recommendation) => (
              <View
                key={recommendation.blend.id}
                role="listitem"
                style={[styles.cell, hasTwoColumns && styles.halfCell]}
              >
                <RecommendationCard {...recommendation} />
              </View>
            ))}
          </View>
          <Text variant="meta" color="ink2">
            Matched on this device. A blend’s aromas are estimated from its leaf, flavoring, cut and strength.
          </Text>
        </>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', margin: -CARD_GAP / 2 },
  cell: { width: '100%', padding: CARD_GAP / 2 },
  halfCell: { width: '50%' },
});
