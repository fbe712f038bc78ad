import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePreferences } from '../../../data/hooks/use-preferences';
import type { FamilyComparison } from '../../../domain/community/aroma-comparison';
import { MAX_INTENSITY } from '../../../domain/flavors/flavor-wheels';
import { formatNumber } from '../../../domain/quantities/format-number';
import { Row } from '../../../ui/layout/stack';
import { FamilyDot } from '../../../ui/primitives/family-legend';
import { Text } from '../../../ui/primitives/text';
import { createStylesHook } from '../../../ui/theme/theme-context';
import { SPACING } from '../../../ui/theme/tokens';

const MAX_LISTED_NOTES = 2;
const MEAN_FORMAT = { minimumFractionDigits: 1, maximumFractionDigits: 1 };

function ComparisonRow({ family, communityMean, ownMean, communityNotes }: FamilyComparison): ReactElement {
  const styles = useStyles();
  const { locale } = usePreferences();
  const communityText = formatNumber(communityMean, locale, MEAN_FORMAT);
  const ownText = ownMean === null ? null : formatNumber(ownMean, locale, MEAN_FORMAT);
  const noteText = communityNotes
    .slice(0, MAX_LISTED_NOTES)
    .map((note) => note.label.toLowerCase())
    .join(', ');
  const details = [`community ${communityText} of ${MAX_INTENSITY}`, noteText, ownText && `you ${ownText}`];
  return (
    <Row
      accessible
      role="listitem"
      aria-label={`${family.label}: ${details.filter(Boolean).join('; ')}`}
      style={styles.row}
    >
      <FamilyDot familyId={family.id} />
      <Text variant="metaStrong" style={styles.family}>
        {family.label}
      </Text>
      <Text variant="excerpt" color="ink2" style={styles.notes}>
        {noteText}
      </Text>
      <Text variant="meta" align="right" style={styles.mean}>
        {communityText}
      </Text>
      {ownText !== null && (
        <Text variant="metaStrong" align="right" style={styles.mean}>
          {ownText}
        </Text>
      )}
    </Row>
  );
}

/** The chart's values as text. */
export function ComparisonTable({
  comparisons,
  hasOwnMeans,
}: {
  comparisons: FamilyComparison[];
  hasOwnMeans: boolean;
}): ReactElement {
  const styles = useStyles();
  if (comparisons.length === 0) return <Text align="center">The shared pages note no aromas.</Text>;
  const columnTitles = hasOwnMeans ? ['All', 'You'] : ['All'];
  return (
    <View>
      <Row aria-hidden style={styles.row}>
        <Text variant="label" color="ink2" style={styles.notes}>{`Average, 0 to ${MAX_INTENSITY}`}</Text>
        {columnTitles.map((title) => (
          <Text key={title} variant="label" color="ink2" align="right" style={styles.mean}>
            {title}
          </Text>
        ))}
      </Row>
      <View role="list" aria-label="Community aromas">
        {comparisons.map((comparison) => (
          <ComparisonRow key={comparison.family.id} {...comparison} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { minHeight: 32, paddingVertical: SPACING.xs, borderBottomWidth: 1, borderColor: colors.rule },
  family: { minWidth: 68 },
  notes: { flex: 1 },
  mean: { minWidth: 32, fontVariant: ['tabular-nums'] },
}));
