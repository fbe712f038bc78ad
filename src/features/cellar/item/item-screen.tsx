import type { ReactElement } from 'react';
import { useRecord } from '../../../data/hooks/use-records';
import { Screen } from '../../../ui/layout/screen';
import { BackButton } from '../../../widgets/navigation/back-button';
import type { ScreenProps } from '../../../widgets/navigation/feature';
import { MissingRecordScreen } from '../../../widgets/navigation/missing-record-screen';
import { useAppNavigation } from '../../../widgets/navigation/use-app-navigation';
import { ItemDetail } from './item-detail';

export function ItemScreen({ route }: ScreenProps<'CellarItem'>): ReactElement {
  const navigation = useAppNavigation();
  const item = useRecord('cellarItems', route.params.itemId);
  if (!item) return <MissingRecordScreen noun="item" />;
  return (
    <Screen>
      <ItemDetail item={item} toolbarStart={<BackButton />} onDeleted={() => navigation.goBack()} />
    </Screen>
  );
}
