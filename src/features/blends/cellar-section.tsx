import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePreferences } from '../../data/hooks/use-preferences';
import { useRecords } from '../../data/hooks/use-records';
import { useToday } from '../../data/hooks/use-today';
import { computeTotals } from '../../domain/cellar/cellar-totals';
import { formatAge } from '../../domain/cellar/item-age';
import { formatAmounts } from '../../domain/cellar/item-text';
import { listRatingsByAge } from '../../domain/cellar/ratings-by-age';
import { listBlendGroups, listFinishedGroups } from '../../domain/cellar/tin-choices';
import type { Preferences } from '../../domain/preferences';
import { formatNumber } from '../../domain/quantities/format-number';
import { formatWeight } from '../../domain/quantities/weight';
import type { CellarItem, Page } from '../../domain/records/schemas';
import { capitalizeText, formatCount, joinDetails } from '../../domain/text/format-text';
import { RatingAgeChart } from '../../ui/drawings/rating-age-chart';
import { Button } from '../../ui/primitives/button';
import { SectionHeading } from '../../ui/primitives/section-heading';
import { Text } from '../../ui/primitives/text';
import { SPACING } from '../../ui/theme/tokens';
import { CellarGroupLinks } from '../../widgets/cellar-group-links';
import { ChartFigure } from '../../widgets/chart-figure';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';

function summarizeStock(items: CellarItem[], { weightSystem, locale }: Preferences): string {
  if (items.length === 0) return 'You have none of this blend.';
  const { grams, values, unvaluedCount } = computeTotals(items);
  return joinDetails([
    formatCount(items.length, 'item'),
    grams > 0 && formatWeight(grams, weightSystem, locale),
    formatAmounts(values, locale),
    unvaluedCount > 0 && `${unvaluedCount} without a value`,
  ]);
}

function RatingsByAge({ pages }: { pages: Page[] }): ReactElement | null {
  const { locale } = usePreferences();
  const { byId } = useRecords('cellarItems');
  const points = useMemo(() => listRatingsByAge(pages, byId), [pages, byId]);
  if (points.length === 0) return null;
  return (
    <ChartFigure
      title="Your rating against tin age"
      entries={points.map(({ age, rating, pageCount }) => ({
        name: capitalizeText(formatAge(age)),
        value: `${formatNumber(rating, locale, { maximumFractionDigits: 1 })} of 5 on ${formatCount(pageCount, 'page')}`,
      }))}
      renderChart={(width) => <RatingAgeChart points={points} width={width} />}
    />
  );
}

export function CellarSection({ blendId, pages }: { blendId: string; pages: Page[] }): ReactElement {
  const navigation = useAppNavigation();
  const preferences = usePreferences();
  const today = useToday();
  const { active } = useRecords('cellarItems');
  const groups = listBlendGroups(active, blendId, today);
  const finishedGroups = listFinishedGroups(active, blendId, today);
  return (
    <>
      <RatingsByAge pages={pages} />
      <View>
        <SectionHeading title="In your cellar">
          <Button
            variant="plain"
            icon={Plus}
            label="Add Item"
            onPress={() => navigation.push('CellarItemEditor', { blendId })}
          />
        </SectionHeading>
        <Text color="ink2" style={styles.summary}>
          {summarizeStock(groups.flat(), preferences)}
        </Text>
        <CellarGroupLinks groups={groups} />
      </View>
      {finishedGroups.length > 0 && (
        <View>
          <SectionHeading title="Finished" />
          <CellarGroupLinks groups={finishedGroups} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ summary: { paddingTop: SPACING.md } });
