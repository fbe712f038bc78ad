import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useBlendLookup } from '../../../data/hooks/use-blend-lookup';
import { usePreferences } from '../../../data/hooks/use-preferences';
import { useRecords } from '../../../data/hooks/use-records';
import { formatBlendName, getDisplayHouse } from '../../../domain/catalog/blend-name';
import { getTimePart } from '../../../domain/dates/calendar-date';
import { formatDate, formatTimeOfDay } from '../../../domain/dates/format-date';
import { getPageLabel } from '../../../domain/journal/volumes';
import type { Page } from '../../../domain/records/schemas';
import { joinDetails } from '../../../domain/text/format-text';
import { GuillocheRosette } from '../../../ui/drawings/guilloche';
import { RatingDiamonds } from '../../../ui/drawings/rating-diamonds';
import { measureText } from '../../../ui/drawings/text-layout';
import { Stack } from '../../../ui/layout/stack';
import { useMeasuredWidth } from '../../../ui/layout/use-measured-width';
import { Text } from '../../../ui/primitives/text';
import { Touchable } from '../../../ui/primitives/touchable';
import { SPACING, TEXT_STYLES, type TextVariant } from '../../../ui/theme/tokens';
import { useAppNavigation } from '../../../widgets/navigation/use-app-navigation';
import { getStampFacts } from '../../../widgets/page-stamp-facts';
import { AnimatedStamp } from './animated-stamp';

const STAMP_SIZE = 152;
const ROSETTE_SIZE = 216;
/** In a narrower window, at the default text size, the stamp moves above the name. */
const MIN_SIDE_BY_SIDE_WIDTH = 360;

const MAX_HERO_NAME_LENGTH = 8;
const MAX_LARGE_NAME_LENGTH = 30;

/** The largest type in which the longest word of `name` fits in `width`. */
function getNameVariant(name: string, width: number): TextVariant {
  const maxFontSize = width / Math.max(...name.split(' ').map((word) => measureText(word)));
  if (name.length <= MAX_HERO_NAME_LENGTH && maxFontSize >= TEXT_STYLES.hero.fontSize) return 'hero';
  return name.length <= MAX_LARGE_NAME_LENGTH && maxFontSize >= TEXT_STYLES.heroSmall.fontSize
    ? 'heroSmall'
    : 'section';
}

export function PageHeading({ page }: { page: Page }): ReactElement {
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const [nameWidth, measureProps] = useMeasuredWidth();
  const { locale } = usePreferences();
  const { active: pages, isLoaded } = useRecords('pages');
  const blendName = useBlendLookup().getBlendName(page);
  const time = getTimePart(page.tastedAt);
  const isSideBySide = width / fontScale >= MIN_SIDE_BY_SIDE_WIDTH;
  return (
    <View style={isSideBySide && styles.sideBySide}>
      <View style={styles.stamp}>
        <View style={styles.rosette}>
          <GuillocheRosette size={ROSETTE_SIZE} />
        </View>
        <AnimatedStamp pageId={page.id} facts={getStampFacts(page, blendName)} size={STAMP_SIZE} />
      </View>
      <Stack {...measureProps} gap="sm" style={isSideBySide && styles.details}>
        <Text variant="label" color="ink2" style={styles.pageLabel}>
          {isLoaded && getPageLabel(pages, page)}
        </Text>
        <Touchable
          role="link"
          label={`About ${formatBlendName(blendName)}`}
          onPress={() => navigation.push('Blend', { blendId: page.blendId })}
        >
          <Text variant="subtitle" color="ink2">
            {getDisplayHouse(blendName)}
          </Text>
          <Text
            variant={getNameVariant(blendName.name, nameWidth / fontScale)}
            headingLevel={1}
            maxFontSizeMultiplier={1.4}
          >
            {blendName.name}
          </Text>
        </Touchable>
        {page.rating !== null && <RatingDiamonds rating={page.rating} size={14} />}
        <Text variant="meta" color="ink2">
          {joinDetails([
            formatDate(page.tastedAt, locale, 'withWeekday'),
            time && formatTimeOfDay(time, locale),
          ])}
        </Text>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row-reverse', marginBottom: SPACING.sm },
  stamp: {
    width: STAMP_SIZE,
    height: STAMP_SIZE,
    marginLeft: 'auto',
    marginRight: -SPACING.xs,
    marginTop: SPACING.xs,
  },
  rosette: {
    position: 'absolute',
    top: (STAMP_SIZE - ROSETTE_SIZE) / 2,
    left: (STAMP_SIZE - ROSETTE_SIZE) / 2,
  },
  details: { flex: 1, marginRight: SPACING.xs },
  pageLabel: { minHeight: 28 },
});
