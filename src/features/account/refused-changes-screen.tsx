import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useBlendLookup } from '../../data/hooks/use-blend-lookup';
import { useRecords } from '../../data/hooks/use-records';
import { useSubject } from '../../data/hooks/use-subject';
import type { RefusedRecord } from '../../data/sync/sync-status';
import { formatBlendName } from '../../domain/catalog/blend-name';
import { getPipeName } from '../../domain/rack/pipe-name';
import type { CollectionName } from '../../domain/records/collections';
import { isTombstone, type BaseRecord, type Stored } from '../../domain/records/record';
import type { Pipe } from '../../domain/records/schemas';
import { joinDetails } from '../../domain/text/format-text';
import { Stack } from '../../ui/layout/stack';
import { Button } from '../../ui/primitives/button';
import { EmptyState } from '../../ui/primitives/empty-state';
import { Fact } from '../../ui/primitives/fact';
import { Rule } from '../../ui/primitives/rule';
import { Text } from '../../ui/primitives/text';
import { SPACING } from '../../ui/theme/tokens';
import { ListScreen } from '../../widgets/navigation/list-screen';
import type { ServerScreenProps } from './require-server';

const LABEL_BY_COLLECTION: Record<CollectionName, string> = {
  profile: 'Passport',
  customBlends: 'Custom blend',
  pipes: 'Pipe',
  cellarItems: 'Cellar',
  pages: 'Page',
  photos: 'Photo',
};

const MESSAGE_BY_REASON: Record<RefusedRecord['reason'], string> = {
  storageFull: 'Your account is full. Remove some photos, or delete things forever in Recently deleted.',
  tooLarge: 'It is larger than the server accepts. It will be sent again when you shorten it.',
  invalid:
    'The server did not understand it, and may need an update. It is sent again each time the app starts.',
};

function getRecordName<T extends BaseRecord>(
  record: Stored<T> | undefined,
  getName: (record: T) => string,
): string {
  if (!record) return '';
  return isTombstone(record) ? record.label : getName(record);
}

function useRecordName({ collection, id }: RefusedRecord): string {
  const { getBlendName } = useBlendLookup();
  const pages = useRecords('pages');
  const cellarItems = useRecords('cellarItems');
  const pipes = useRecords('pipes');
  const customBlends = useRecords('customBlends');
  switch (collection) {
    case 'pages':
      return getRecordName(pages.byId.get(id), (page) =>
        joinDetails([formatBlendName(getBlendName(page)), page.stampCode]),
      );
    case 'cellarItems':
      return getRecordName(cellarItems.byId.get(id), (item) => formatBlendName(getBlendName(item)));
    case 'pipes':
      return getRecordName(pipes.byId.get(id), getPipeName);
    case 'photos':
      return getRecordName<Pipe>(
        pipes.active.find(({ photoId }) => photoId === id),
        getPipeName,
      );
    case 'customBlends':
      return getRecordName(customBlends.byId.get(id), formatBlendName);
    case 'profile':
      return 'Signature and settings';
  }
}

function RefusedRecordRow({ record }: { record: RefusedRecord }): ReactElement {
  return (
    <Stack gap="xs" style={styles.row}>
      <Fact label={LABEL_BY_COLLECTION[record.collection]} value={useRecordName(record) || 'Unnamed'} />
      <Text variant="meta" color="ink2">
        {MESSAGE_BY_REASON[record.reason]}
      </Text>
    </Stack>
  );
}

export function RefusedChangesScreen({ engine }: ServerScreenProps): ReactElement {
  const { phase, refusedRecords } = useSubject(engine.status);
  const header = (
    <Stack style={styles.row}>
      <Text color="ink2">
        The server refused these changes. They are safe on this device, and everything else goes on syncing.
      </Text>
      <Button
        variant="outline"
        label={phase === 'syncing' ? 'Syncing…' : 'Try again'}
        onPress={() => void engine.requestFullSync()}
      />
    </Stack>
  );
  return (
    <ListScreen
      title="Not synced"
      data={refusedRecords}
      renderItem={({ item }) => <RefusedRecordRow record={item} />}
      ItemSeparatorComponent={Rule}
      ListHeaderComponent={refusedRecords.length > 0 ? header : null}
      ListEmptyComponent={
        <EmptyState
          icon={Check}
          title="Nothing is refused"
          message="The server has accepted every change sent to it."
        />
      }
    />
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
