import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePreferences } from '../../../data/hooks/use-preferences';
import {
  compareAromas,
  rankComparisons,
  type CommunityMeans,
} from '../../../domain/community/aroma-comparison';
import { formatNumber } from '../../../domain/quantities/format-number';
import type { Page } from '../../../domain/records/schemas';
import { ComparisonWheel } from '../../../ui/drawings/comparison-wheel';
import { Stack } from '../../../ui/layout/stack';
import { useMeasuredWidth } from '../../../ui/layout/use-measured-width';
import { SectionHeading } from '../../../ui/primitives/section-heading';
import { Text } from '../../../ui/primitives/text';
import { ComparisonTable } from './comparison-table';

const MAX_WHEEL_WIDTH = 340;

interface CommunityChartProps {
  means: CommunityMeans;
  pageCount: number;
  ownPages: Page[];
}

export function CommunityChart({ means, pageCount, ownPages }: CommunityChartProps): ReactElement {
  const { locale } = usePreferences();
  const [width, measureProps] = useMeasuredWidth();
  const comparisons = useMemo(() => {
    const ownFlavors = ownPages.map((page) => page.flavors);
    return compareAromas(means, ownFlavors);
  }, [means, ownPages]);
  const hasOwnMeans = comparisons.some(({ ownMean }) => ownMean !== null);
  return (
    <Stack gap="sm">
      <SectionHeading title="Community">
        <Text variant="meta" color="ink2">{`From ${formatNumber(pageCount, locale)} shared pages`}</Text>
      </SectionHeading>
      <View {...measureProps} style={styles.wheel}>
        {width > 0 && (
          <ComparisonWheel
            label="Community aroma chart. Its values follow."
            width={Math.min(width, MAX_WHEEL_WIDTH)}
            fillValues={comparisons.map(({ communityMean }) => communityMean)}
            outlineValues={hasOwnMeans ? comparisons.map(({ ownMean }) => ownMean ?? 0) : null}
          />
        )}
      </View>
      <Text variant="meta" color="ink2" align="center">
        {hasOwnMeans
          ? 'The community in color, your pages in outline.'
          : 'Your own aromas will be laid over this chart.'}
      </Text>
      <ComparisonTable comparisons={rankComparisons(comparisons)} hasOwnMeans={hasOwnMeans} />
    </Stack>
  );
}

const styles = StyleSheet.create({ wheel: { alignItems: 'center' } });
