import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { BlendName } from '../../../domain/catalog/blend-facts';
import { getDisplayHouse } from '../../../domain/catalog/blend-name';
import { getStampDateParts } from '../../../domain/dates/format-date';
import { describePage, getPageExcerpt } from '../../../domain/journal/page-summary';
import type { Page } from '../../../domain/records/schemas';
import { listOtherVersions } from '../../../domain/records/versioned-text';
import { RatingDiamonds } from '../../../ui/drawings/rating-diamonds';
import { StampThumbnail } from '../../../ui/drawings/stamp-thumbnail';
import { Fill, Row } from '../../../ui/layout/stack';
import { LedgerRow } from '../../../ui/primitives/ledger-row';
import { Text } from '../../../ui/primitives/text';
import { createStylesHook } from '../../../ui/theme/theme-context';
import { SPACING, TEXT_STYLES } from '../../../ui/theme/tokens';
import { getStampFacts } from '../../../widgets/page-stamp-facts';

interface PageRowProps {
  page: Page;
  blendName: BlendName;
  locale: string;
  isSelected: boolean;
  onOpen: (pageId: string) => void;
}

export const PageRow = memo(function PageRow({
  page,
  blendName,
  locale,
  isSelected,
  onOpen,
}: PageRowProps): ReactElement {
  const styles = useStyles();
  const { day, month } = getStampDateParts(page.tastedAt);
  const house = getDisplayHouse(blendName);
  const hasOtherVersion = listOtherVersions(page, 'notes').length > 0;
  const excerpt = hasOtherVersion ? 'These notes have two versions' : getPageExcerpt(page);
  return (
    <LedgerRow
      label={describePage(page, blendName, locale)}
      isSelected={isSelected}
      onPress={() => onOpen(page.id)}
    >
      <View style={styles.margin}>
        <Text variant="section">{day || '–'}</Text>
        <Text variant="label" color="ink2">
          {month}
        </Text>
      </View>
      <Fill>
        <Text variant="row" numberOfLines={1}>
          {blendName.name}
        </Text>
        <Row style={styles.details}>
          {house !== '' && (
            <Text variant="meta" color="ink2" numberOfLines={1} style={styles.house}>
              {house}
            </Text>
          )}
          {page.rating !== null && <RatingDiamonds rating={page.rating} size={10} />}
        </Row>
        {excerpt !== '' && (
          <Text variant="excerpt" color={hasOtherVersion ? 'red' : 'ink2'} numberOfLines={1}>
            {excerpt}
          </Text>
        )}
      </Fill>
      <StampThumbnail facts={getStampFacts(page, blendName)} size={56} />
    </LedgerRow>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  margin: {
    minWidth: 42,
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingRight: 10,
    borderRightWidth: 1,
    borderColor: colors.marginLine,
  },
  // Keeps the line's height when it holds the rating alone.
  details: { minHeight: TEXT_STYLES.meta.lineHeight },
  house: { flexShrink: 1 },
}));
