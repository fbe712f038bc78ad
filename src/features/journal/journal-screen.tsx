import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRecord, useRecords } from '../../data/hooks/use-records';
import { EMPTY_PAGE_FILTER } from '../../domain/journal/page-filter';
import { Column, Screen } from '../../ui/layout/screen';
import { SplitView } from '../../ui/layout/split-view';
import { Stack } from '../../ui/layout/stack';
import { TabHeader } from '../../ui/layout/tab-header';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { Button } from '../../ui/primitives/button';
import { SPACING } from '../../ui/theme/tokens';
import type { TabProps } from '../../widgets/navigation/feature';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';
import { useFocusRestoration } from '../../widgets/navigation/use-focus-restoration';
import { DraftNotice } from './draft-notice';
import { EmptyJournal } from './list/empty-journal';
import { JournalFilters } from './list/journal-filters';
import { JournalList } from './list/journal-list';
import { PagePane } from './page/page-pane';

export function JournalScreen({ route }: TabProps<'Journal'>): ReactElement {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const newestPage = useRecords('pages').active[0];
  const requestedPage = useRecord('pages', route.params?.pageId);
  const selectedPage = requestedPage ?? newestPage;
  const [filter, setFilter] = useState(EMPTY_PAGE_FILTER);
  // Typing stays instant while a long journal is filtered.
  const deferredFilter = useDeferredValue(filter);
  useFocusRestoration();

  const openPage = useCallback(
    (pageId: string) => (isWide ? navigation.setParams({ pageId }) : navigation.navigate('Page', { pageId })),
    [isWide, navigation],
  );

  if (!selectedPage) return <EmptyJournal />;
  return (
    <Screen isTab>
      <SplitView
        list={
          <>
            <Column style={styles.header}>
              <TabHeader title="Journal">
                <Button
                  isCompact
                  icon={Plus}
                  label="New Page"
                  onPress={() => navigation.navigate('PageEditor')}
                />
              </TabHeader>
              <Stack gap="sm">
                <DraftNotice message="You have an unfinished page." />
                <JournalFilters filter={filter} onChange={setFilter} />
              </Stack>
            </Column>
            <JournalList
              filter={deferredFilter}
              selectedPageId={isWide ? selectedPage.id : null}
              scrollTargetId={requestedPage?.id}
              onOpenPage={openPage}
            />
          </>
        }
        detail={<PagePane page={selectedPage} onSelectPage={openPage} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACING.xs } });
