import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBlendLookup } from '../data/hooks/use-blend-lookup';
import { usePreferences } from '../data/hooks/use-preferences';
import { formatBlendName } from '../domain/catalog/blend-name';
import { formatDate } from '../domain/dates/format-date';
import { describePage, getPageExcerpt } from '../domain/journal/page-summary';
import type { Page } from '../domain/records/schemas';
import { formatCount } from '../domain/text/format-text';
import { RatingDiamonds } from '../ui/drawings/rating-diamonds';
import { StampThumbnail } from '../ui/drawings/stamp-thumbnail';
import { Fill, Row } from '../ui/layout/stack';
import { SectionHeading } from '../ui/primitives/section-heading';
import { Text } from '../ui/primitives/text';
import { Touchable } from '../ui/primitives/touchable';
import { createStylesHook } from '../ui/theme/theme-context';
import { SPACING } from '../ui/theme/tokens';
import { ExpandableList } from './expandable-list';
import { useAppNavigation } from './navigation/use-app-navigation';
import { getStampFacts } from './page-stamp-facts';

interface LinkedPagesProps {
  title: string;
  pages: readonly Page[];
  emptyMessage: string;
  /** Leaves out the blend's name, unless a page keeps a former one. */
  isSingleBlend?: boolean;
}

function LinkedPageRow({ page, isSingleBlend }: { page: Page; isSingleBlend?: boolean }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { locale } = usePreferences();
  const blendName = useBlendLookup().getBlendName(page);
  const excerpt = getPageExcerpt(page);
  return (
    <Touchable
      isNamedByContent
      label={describePage(page, blendName, locale)}
      onPress={() => navigation.push('Page', { pageId: page.id })}
      style={styles.row}
    >
      <Fill>
        {(!isSingleBlend || page.formerName) && <Text variant="row">{formatBlendName(blendName)}</Text>}
        <Row canWrap>
          <Text>{formatDate(page.tastedAt, locale)}</Text>
          {page.rating !== null && <RatingDiamonds rating={page.rating} size={11} />}
        </Row>
        {excerpt !== '' && (
          <Text variant="excerpt" color="ink2" numberOfLines={1}>
            {excerpt}
          </Text>
        )}
      </Fill>
      <StampThumbnail facts={getStampFacts(page, blendName)} size={48} />
    </Touchable>
  );
}

/** A section that lists the pages about one blend, pipe, tin or flavor. */
export function LinkedPages({ title, pages, emptyMessage, isSingleBlend }: LinkedPagesProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <SectionHeading title={title}>
        {pages.length > 0 && (
          <Text variant="meta" color="ink2">
            {formatCount(pages.length, 'page')}
          </Text>
        )}
      </SectionHeading>
      {pages.length === 0 && (
        <Text color="ink2" style={styles.empty}>
          {emptyMessage}
        </Text>
      )}
      <ExpandableList
        rows={pages}
        expandLabel="Show more pages"
        renderRow={(page) => <LinkedPageRow key={page.id} page={page} isSingleBlend={isSingleBlend} />}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  empty: { paddingTop: SPACING.md },
}));
