import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useRecord, useRecords } from '../../data/hooks/use-records';
import { useToday } from '../../data/hooks/use-today';
import { sortPipes, summarizeRack, type RackOrder } from '../../domain/rack/rack-list';
import { PipeIcon } from '../../ui/drawings/glyphs';
import { MenuChip } from '../../ui/fields/menu-chip';
import type { Option } from '../../ui/fields/option';
import { LongList } from '../../ui/layout/long-list';
import { Column, Screen } from '../../ui/layout/screen';
import { SplitView } from '../../ui/layout/split-view';
import { Fill, Row } from '../../ui/layout/stack';
import { TabHeader } from '../../ui/layout/tab-header';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { Button } from '../../ui/primitives/button';
import { Rule } from '../../ui/primitives/rule';
import { Text } from '../../ui/primitives/text';
import { EmptyTab } from '../../widgets/empty-tab';
import type { TabProps } from '../../widgets/navigation/feature';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';
import { RecentlyDeletedLink } from '../../widgets/recently-deleted-link';
import { PipeDetail } from './pipe-detail';
import { RACK_ROW_HEIGHT, RackRow } from './rack-row';

const ORDER_OPTIONS: Option<RackOrder>[] = [
  { value: 'newest', label: 'Newest' },
  { value: 'oldest', label: 'Kept longest' },
  { value: 'name', label: 'Name' },
];

export function RackScreen({ route }: TabProps<'Rack'>): ReactElement {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const [order, setOrder] = useState<RackOrder>('newest');
  const { active } = useRecords('pipes');
  const today = useToday();
  const pipes = useMemo(() => sortPipes(active, order, today), [active, order, today]);
  const selectedPipe = useRecord('pipes', route.params?.pipeId) ?? pipes[0];
  const addPipe = (): void => navigation.navigate('PipeEditor');
  const openPipe = (pipeId: string): void =>
    isWide ? navigation.setParams({ pipeId }) : navigation.navigate('Pipe', { pipeId });

  if (!selectedPipe) {
    return (
      <EmptyTab
        tabTitle="Rack"
        icon={PipeIcon}
        title="Your rack is empty"
        message="Keep each pipe with its photo, its provenance and its story."
        addLabel="Add Pipe"
        onAdd={addPipe}
      />
    );
  }
  const list = (
    <>
      <Column>
        <TabHeader title="Rack">
          <Button isCompact variant="outline" icon={Plus} label="Add Pipe" onPress={addPipe} />
        </TabHeader>
        <Row>
          <Fill>
            <Text variant="subtitle" color="ink2">
              {summarizeRack(pipes)}
            </Text>
          </Fill>
          <MenuChip label="Sort" options={ORDER_OPTIONS} value={order} onChange={setOrder} />
        </Row>
        <Rule variant="double" />
      </Column>
      <LongList
        rows={pipes}
        getKey={(pipe) => pipe.id}
        getRowLayout={(index) => ({ length: RACK_ROW_HEIGHT, offset: index * RACK_ROW_HEIGHT })}
        renderRow={(pipe) => (
          <RackRow
            pipe={pipe}
            isSelected={isWide && pipe === selectedPipe}
            onPress={() => openPipe(pipe.id)}
          />
        )}
        scrollResetKey={order}
        ListFooterComponent={<RecentlyDeletedLink collection="pipes" />}
      />
    </>
  );
  return (
    <Screen isTab>
      <SplitView list={list} detail={<PipeDetail key={selectedPipe.id} pipe={selectedPipe} />} />
    </Screen>
  );
}
