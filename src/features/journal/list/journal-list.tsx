import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { useBlendLookup } from '../../../data/hooks/use-blend-lookup';
import { usePreferences } from '../../../data/hooks/use-preferences';
import { useRecords } from '../../../data/hooks/use-records';
import { filterPages, type PageFilter } from '../../../domain/journal/page-filter';
import { listVolumes } from '../../../domain/journal/volumes';
import { toggleItem } from '../../../domain/lists';
import { LongList } from '../../../ui/layout/long-list';
import { EmptyState } from '../../../ui/primitives/empty-state';
import { RecentlyDeletedLink } from '../../../widgets/recently-deleted-link';
import { buildJournalRows, isVolume, type JournalRow } from './journal-rows';
import { PageRow } from './page-row';
import { VolumeHeader } from './volume-header';

interface JournalListProps {
  filter: PageFilter;
  selectedPageId: string | null;
  /** The page to scroll into view. */
  scrollTargetId: string | undefined;
  onOpenPage: (pageId: string) => void;
}

export const JournalList = memo(function JournalList({
  filter,
  selectedPageId,
  scrollTargetId,
  onOpenPage,
}: JournalListProps): ReactElement {
  const { active: pages, isLoaded } = useRecords('pages');
  const { locale } = usePreferences();
  const blends = useBlendLookup();
  const [collapsedYears, setCollapsedYears] = useState<number[]>([]);

  const { rows, getRowLayout } = useMemo(() => {
    const volumes = listVolumes(pages)
      .map((volume) => ({ ...volume, pages: filterPages(volume.pages, filter, blends) }))
      .filter((volume) => volume.pages.length > 0);
    return buildJournalRows(volumes, collapsedYears);
  }, [pages, filter, blends, collapsedYears]);

  function renderRow(row: JournalRow): ReactElement {
    if (!isVolume(row)) {
      return (
        <PageRow
          page={row}
          blendName={blends.getBlendName(row)}
          locale={locale}
          isSelected={row.id === selectedPageId}
          onOpen={onOpenPage}
        />
      );
    }
    return (
      <VolumeHeader
        volume={row}
        isLoaded={isLoaded}
        isCollapsed={collapsedYears.includes(row.year)}
        onToggle={() => setCollapsedYears(toggleItem(collapsedYears, row.year))}
      />
    );
  }

  return (
    <LongList
      rows={rows}
      getKey={(row) => (isVolume(row) ? String(row.year) : row.id)}
      getRowLayout={getRowLayout}
      renderRow={renderRow}
      scrollResetKey={filter}
      scrollTargetKey={scrollTargetId}
      ListEmptyComponent={
        <EmptyState icon={SearchX} title="No pages match" message="Try fewer words, or clear the filters." />
      }
      ListFooterComponent={<RecentlyDeletedLink collection="pages" />}
    />
  );
});
