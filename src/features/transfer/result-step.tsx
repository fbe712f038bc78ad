import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import type { FinishedImport } from '../../data/import/import-log';
import type { Table } from '../../domain/import/files/table';
import type { ImportPreview } from '../../domain/import/preview-import';
import { Button } from '../../ui/primitives/button';
import { EmptyState } from '../../ui/primitives/empty-state';
import { Intro } from '../../ui/primitives/intro';
import { Notice } from '../../ui/primitives/notice';
import { DetailScreen } from '../../widgets/navigation/detail-screen';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';
import { KIND_DETAILS } from './import-kinds';
import { TotalsLedger } from './review/totals-ledger';
import { type ImportSource, useImportSource } from './use-import-source';
import { useUndoImport } from './use-undo-import';

export interface ImportOutcome extends FinishedImport {
  preview: ImportPreview;
  /** The sheets of the workbook that have not been imported. */
  otherTables: Table[];
}

interface ResultStepProps {
  outcome: ImportOutcome;
  onRead: (source: ImportSource) => void;
  onRestart: () => void;
}

export function ResultStep({ outcome, onRead, onRestart }: ResultStepProps): ReactElement {
  const navigation = useAppNavigation();
  const undo = useUndoImport();
  const reader = useImportSource(onRead);
  if (undo.message) {
    return (
      <DetailScreen title="Import">
        <EmptyState icon={Undo2} title="Import undone" message={undo.message}>
          <Button label="Import a file" onPress={onRestart} />
        </EmptyState>
      </DetailScreen>
    );
  }

  const { importId, sourceName, summary, preview } = outcome;
  const [nextTable, ...laterTables] = outcome.otherTables;
  const { tab } = KIND_DETAILS[preview.layout.kind];
  const footer = (
    <>
      <Notice isError message={undo.error ?? reader.error} />
      <Button
        label={`Open your ${tab.toLowerCase()}`}
        onPress={() => navigation.popTo('Tabs', { screen: tab })}
      />
    </>
  );
  return (
    <DetailScreen title="Import" footer={footer}>
      <Intro title={`Added ${summary}`}>From {sourceName}. You can also undo this later, under Import.</Intro>
      <TotalsLedger preview={preview} />
      {nextTable && (
        <Button
          variant="outline"
          label="Import another of its sheets"
          isDisabled={undo.isRunning}
          onPress={() => reader.openSheets(sourceName, [nextTable, ...laterTables])}
        />
      )}
      <Button
        variant="outline"
        label="Import something else"
        isDisabled={undo.isRunning}
        onPress={onRestart}
      />
      <Button
        variant="plain"
        icon={Undo2}
        label={undo.isRunning ? 'Undoing…' : 'Undo import'}
        onPress={() => undo.run(importId)}
      />
    </DetailScreen>
  );
}
