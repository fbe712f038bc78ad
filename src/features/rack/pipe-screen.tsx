import type { ReactElement } from 'react';
import { useRecord } from '../../data/hooks/use-records';
import { Screen } from '../../ui/layout/screen';
import { BackButton } from '../../widgets/navigation/back-button';
import type { ScreenProps } from '../../widgets/navigation/feature';
import { MissingRecordScreen } from '../../widgets/navigation/missing-record-screen';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';
import { PipeDetail } from './pipe-detail';

export function PipeScreen({ route }: ScreenProps<'Pipe'>): ReactElement {
  const navigation = useAppNavigation();
  const pipe = useRecord('pipes', route.params.pipeId);
  if (!pipe) return <MissingRecordScreen noun="pipe" />;
  return (
    <Screen>
      <PipeDetail pipe={pipe} toolbarStart={<BackButton />} onDeleted={() => navigation.goBack()} />
    </Screen>
  );
}
