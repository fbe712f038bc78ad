import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Button } from '../../ui/primitives/button';
import { EmptyState } from '../../ui/primitives/empty-state';
import { DetailScreen } from './detail-screen';
import { useAppNavigation } from './use-app-navigation';

/** Shown for a URL whose record is deleted or unknown. `noun` is "page", "pipe" and so on. */
export function MissingRecordScreen({ noun }: { noun: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <DetailScreen title="Not found">
      <EmptyState
        icon={SearchX}
        title={`This ${noun} is not here`}
        message="It may have been deleted, or not have reached this device yet."
      >
        <Button
          variant="outline"
          label="Recently deleted"
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
      </EmptyState>
    </DetailScreen>
  );
}
