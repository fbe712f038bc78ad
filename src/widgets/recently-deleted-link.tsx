import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type { CachedCollectionName } from '../data/database';
import { useRecords } from '../data/hooks/use-records';
import { isTombstone } from '../domain/records/record';
import { ScreenFooter } from '../ui/layout/screen';
import { Button } from '../ui/primitives/button';
import { useAppNavigation } from './navigation/use-app-navigation';

/** Ends a list from which something has been deleted. */
export function RecentlyDeletedLink({
  collection,
}: {
  collection: CachedCollectionName;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const { active, byId } = useRecords(collection);
  const hasDeletedRecord =
    byId.size > active.length &&
    [...byId.values()].some((record) => !isTombstone(record) && record.isDeleted);
  if (!hasDeletedRecord) return null;
  return (
    <ScreenFooter>
      <Button
        variant="plain"
        icon={Trash}
        label="Recently deleted"
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    </ScreenFooter>
  );
}
