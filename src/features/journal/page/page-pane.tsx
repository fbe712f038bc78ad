import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { useRecords } from '../../../data/hooks/use-records';
import { getYear } from '../../../domain/dates/calendar-date';
import { findVolume } from '../../../domain/journal/volumes';
import type { Page } from '../../../domain/records/schemas';
import { Row } from '../../../ui/layout/stack';
import { IconButton } from '../../../ui/primitives/icon-button';
import { Text } from '../../../ui/primitives/text';
import { PageView } from './page-view';

interface PagePaneProps {
  page: Page;
  onSelectPage: (pageId: string) => void;
}

function PageStepper({ page, onSelectPage }: PagePaneProps): ReactElement {
  const { active: pages, isLoaded } = useRecords('pages');
  const volumePages = findVolume(pages, getYear(page.tastedAt))?.pages ?? [];
  const pageIndex = pages.indexOf(page);
  const [olderPage, newerPage] = [pages[pageIndex + 1], pages[pageIndex - 1]];
  return (
    <Row gap="xs">
      <IconButton
        label="Previous page"
        icon={ChevronLeft}
        isDisabled={!olderPage}
        onPress={() => olderPage && onSelectPage(olderPage.id)}
      />
      <Text variant="meta" color="ink2">
        {isLoaded && `Page ${volumePages.length - volumePages.indexOf(page)} of ${volumePages.length}`}
      </Text>
      <IconButton
        label="Next page"
        icon={ChevronRight}
        isDisabled={!newerPage}
        onPress={() => newerPage && onSelectPage(newerPage.id)}
      />
    </Row>
  );
}

/** The selected page beside the list, on a wide window. */
export const PagePane = memo(function PagePane(props: PagePaneProps): ReactElement {
  return <PageView page={props.page} toolbarStart={<PageStepper {...props} />} />;
});
