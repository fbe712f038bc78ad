import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { WHEEL_LABELS, type FlavorFamily, type WheelId } from '../../domain/flavors/flavor-wheels';
import { sortByScore, type FamilyScore } from '../../domain/palate/palate';
import { Row } from '../../ui/layout/stack';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { Rule } from '../../ui/primitives/rule';
import { Text } from '../../ui/primitives/text';
import { Touchable } from '../../ui/primitives/touchable';
import { createStylesHook } from '../../ui/theme/theme-context';
import { RADII, SIZES, SPACING, TEXT_STYLES } from '../../ui/theme/tokens';
import { formatScore, LabelledBar } from './labelled-bar';

const COLLAPSED_ROW_COUNTS = { phone: 5, wide: 12 };
/** At the default text size. With larger text the two charts wrap into one column. */
const MIN_CHART_WIDTH = 128;

export interface FamilySelection {
  selectedFamily: FlavorFamily | null;
  onSelect: (family: FlavorFamily) => void;
}

interface WheelChartProps extends FamilySelection {
  wheel: WheelId;
  scores: FamilyScore[];
}

function ChartHeading({ title, actionLabel }: { title: string; actionLabel?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Row canWrap gap="xs" style={styles.headerText}>
        <Text variant="label" color="ink2">
          {title}
        </Text>
        {actionLabel !== undefined && (
          <Text variant="metaStrong" color="action">
            {actionLabel}
          </Text>
        )}
      </Row>
      <Rule variant="strong" />
    </View>
  );
}

/** The strongest families of one wheel as a bar chart, which expands to all of them. */
export function WheelChart({ wheel, scores, selectedFamily, onSelect }: WheelChartProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedRowCount = COLLAPSED_ROW_COUNTS[useIsWide() ? 'wide' : 'phone'];
  const allRows = sortByScore(scores);
  const topRows = allRows.filter(({ score }) => score > 0).slice(0, collapsedRowCount);
  const rows = isExpanded ? allRows : topRows;
  const title = WHEEL_LABELS[wheel];
  const toggleLabel = isExpanded ? 'Fewer' : `All ${scores.length}`;
  return (
    <View style={[styles.chart, { minWidth: Math.min(fontScale, 2) * MIN_CHART_WIDTH }]}>
      {topRows.length === allRows.length ? (
        <ChartHeading title={title} />
      ) : (
        <Touchable
          label={`${title}: ${toggleLabel}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <ChartHeading title={title} actionLabel={toggleLabel} />
        </Touchable>
      )}
      {rows.map(({ family, score }) => (
        <Touchable
          key={family.id}
          label={`${family.label} ${formatScore(score)}`}
          onPress={() => onSelect(family)}
          style={[styles.row, family === selectedFamily && styles.selectedRow]}
        >
          <LabelledBar label={family.label} family={family} score={score} />
        </Touchable>
      ))}
      {rows.length === 0 && (
        <Text variant="excerpt" color="ink2">
          Nothing stands out on this wheel yet.
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chart: { flex: 1 },
  header: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    marginBottom: SPACING.xs,
  },
  headerText: { minHeight: TEXT_STYLES.metaStrong.lineHeight, justifyContent: 'space-between' },
  row: { marginHorizontal: -SPACING.sm, paddingHorizontal: SPACING.sm, borderRadius: RADII.chip },
  selectedRow: { backgroundColor: colors.well },
}));
