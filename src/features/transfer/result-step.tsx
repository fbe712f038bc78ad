import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import type { FinishedImport } from '../../data/import/import-log';
import type { ImportKind } from '../../domain/import/layout/fields';
import { Button } from '../../ui/primitives/button';
import { EmptyState } from '../../ui/primitives/empty-state';
import { Notice } from '../../ui/primitives/notice';
import { DetailScreen } from '../../widgets/navigation/detail-screen';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';
import { KIND_DETAILS } from './import-kinds';
import { useUndoImport } from './use-undo-import';

export interface ImportOutcome extends FinishedImport {
  kind: ImportKind;
}

export function ResultStep({
  outcome,
  onRestart,
}: {
  outcome: ImportOutcome;
  onRestart: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const undo = useUndoImport();
  const { tab, icon } = KIND_DETAILS[outcome.kind];
  if (undo.message) {
    return (
      <DetailScreen title="Import">
        <EmptyState icon={Undo2} title="Import undone" message={undo.message}>
          <Button label="Import a file" onPress={onRestart} />
        </EmptyState>
      </DetailScreen>
    );
  }
  const footer = (
    <>
      <Notice isError message={undo.error} />

      <Button
        variant="outline"
        label={undo.isRunning ? 'Undoing…' : 'Undo import'}
        onPress={() => undo.run(outcome.importId)}
      />
      <Button
        label={`Open your ${tab.toLowerCase()}`}
        onPress={() => navigation.popTo('Tabs', { screen: tab })}
      />
    </>
  );
  return (
    <DetailScreen title="Import" footer={footer}>
      <EmptyState
        icon={icon}
        title={`Added ${outcome.summary}`}
        message={`From ${outcome.sourceName}. You can also undo this later, under Import.`}
      >
        <Button variant="plain" label="Import something else" onPress={onRestart} />
      </EmptyState>
    </DetailScreen>
  );
}
