import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useBlendLookup } from '../../../data/hooks/use-blend-lookup';
import { usePreferences } from '../../../data/hooks/use-preferences';
import { useRecords } from '../../../data/hooks/use-records';
import { getTimePart } from '../../../domain/dates/calendar-date';
import { formatDate, formatTimeOfDay } from '../../../domain/dates/format-date';
import { getPageLabel } from '../../../domain/journal/volumes';
import type { Page } from '../../../domain/records/schemas';
import { joinDetails } from '../../../domain/text/format-text';
import { GuillocheRosette } from '../../../ui/drawings/guilloche';
import { RatingDiamonds } from '../../../ui/drawings/rating-diamonds';
import { Stack } from '../../../ui/layout/stack';
import { useMeasuredWidth } from '../../../ui/layout/use-measured-width';
import { Text } from '../../../ui/primitives/text';
import { SPACING } from '../../../ui/theme/tokens';
import { getStampFacts } from '../../../widgets/page-stamp-facts';
import { AnimatedStamp } from './animated-stamp';
import { BlendTitle, canFitTitle } from './blend-title';

const STAMP_SIZE = 152;
const NARROW_STAMP_SIZE = 124;
const NARROW_WINDOW_WIDTH = 360;
const ROSETTE_SCALE = 1.42;

/** The page's number, blend, rating and date beside its stamp. A name that does not fit there goes below. */
export function PageHeading({ page }: { page: Page }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const [detailsWidth, measureProps] = useMeasuredWidth();
  const { locale } = usePreferences();
  const { active: pages, isLoaded } = useRecords('pages');
  const blendName = useBlendLookup().getBlendName(page);
  const time = getTimePart(page.tastedAt);
  const stampSize = width < NARROW_WINDOW_WIDTH ? NARROW_STAMP_SIZE : STAMP_SIZE;
  const isTitleBeside = canFitTitle(blendName, detailsWidth / fontScale);
  const title = (
    <BlendTitle
      blendId={page.blendId}
      blendName={blendName}
      width={isTitleBeside ? detailsWidth : detailsWidth + stampSize}
    />
  );
  return (
    <View style={styles.heading}>
      <View style={styles.columns}>
        <View style={[styles.stamp, { width: stampSize, height: stampSize }]}>
          <View style={styles.rosette}>
            <GuillocheRosette size={Math.round(stampSize * ROSETTE_SCALE)} />
          </View>
          <AnimatedStamp pageId={page.id} facts={getStampFacts(page, blendName)} size={stampSize} />
        </View>
        <Stack {...measureProps} gap="sm" style={styles.details}>
          <Text variant="label" color="ink2" style={styles.pageLabel}>
            {isLoaded && getPageLabel(pages, page)}
          </Text>
          {isTitleBeside && title}
          {page.rating !== null && <RatingDiamonds rating={page.rating} size={14} />}
          <Text variant="meta" color="ink2">
            {joinDetails([
              formatDate(page.tastedAt, locale, 'withWeekday'),
              time && formatTimeOfDay(time, locale),
            ])}
          </Text>
        </Stack>
      </View>
      {!isTitleBeside && title}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: SPACING.sm },
  columns: { flexDirection: 'row-reverse' },
  stamp: { alignItems: 'center', justifyContent: 'center', marginRight: -SPACING.sm, marginTop: SPACING.xs },
  rosette: { position: 'absolute' },
  details: { flex: 1, marginRight: SPACING.xs },
  pageLabel: { minHeight: 28 },
});
