import type { ReactElement } from 'react';
import { useRecord } from '../../../data/hooks/use-records';
import { Screen } from '../../../ui/layout/screen';
import { BackButton } from '../../../widgets/navigation/back-button';
import type { ScreenProps } from '../../../widgets/navigation/feature';
import { MissingRecordScreen } from '../../../widgets/navigation/missing-record-screen';
import { useAppNavigation } from '../../../widgets/navigation/use-app-navigation';
import { PageView } from './page-view';

export function PageScreen({ route }: ScreenProps<'Page'>): ReactElement {
  const navigation = useAppNavigation();
  const page = useRecord('pages', route.params.pageId);
  if (!page) return <MissingRecordScreen noun="page" />;
  return (
    <Screen>
      <PageView page={page} toolbarStart={<BackButton />} onDeleted={() => navigation.goBack()} />
    </Screen>
  );
}
