import { type ReactElement, useMemo, useState } from 'react';
import { describeTotals } from '../../../domain/import/summary/describe-preview';
import type { Table } from '../../../domain/import/files/table';
import { chooseTable } from '../../../domain/import/layout/find-header';
import { assignField } from '../../../domain/import/layout/map-columns';
import { previewImport } from '../../../domain/import/preview-import';
import { NO_ANSWERS } from '../../../domain/import/questions';
import { formatCount } from '../../../domain/text/format-text';
import { Button } from '../../../ui/primitives/button';
import { Notice } from '../../../ui/primitives/notice';
import { DetailScreen } from '../../../widgets/navigation/detail-screen';
import { DiscardGuard } from '../../../widgets/navigation/discard-guard';
import type { ImportOutcome } from '../result-step';
import type { ImportSource } from '../use-import-source';
import { ColumnSection } from './column-section';
import { ProgressStep } from './progress-step';
import { QuestionSection } from './question-section';
import { RowSections } from './row-sections';
import { SourceHeading } from './source-heading';
import { TotalsLedger } from './totals-ledger';
import { useImportRun } from './use-import-run';

interface ReviewStepProps {
  source: ImportSource;
  onImported: (outcome: ImportOutcome) => void;
  onClose: () => void;
}

export function ReviewStep({ source, onImported, onClose }: ReviewStepProps): ReactElement {
  const { tables, context } = source;
  const [table, setTable] = useState(() => chooseTable(tables, context.preferredKind));
  const [answers, setAnswers] = useState(NO_ANSWERS);
  const preview = useMemo(() => previewImport(table, context, answers), [table, context, answers]);
  const run = useImportRun(source.name, onImported);
  if (run.isRunning) return <ProgressStep run={run} totalCount={preview.drafts.length} />;

  function changeTable(newTable: Table): void {
    if (newTable !== table) setAnswers(NO_ANSWERS);
    setTable(newTable);
  }

  function setReply(questionId: string, reply: string | null): void {
    setAnswers({ ...answers, replies: { ...answers.replies, [questionId]: reply } });
  }

  const unansweredCount = preview.questions.filter(
    ({ mode, reply }) => mode === 'required' && reply === null,
  ).length;
  const importLabel =
    preview.drafts.length > 0 ? `Import ${describeTotals(preview.totals)}` : 'Nothing to import';
  const footer = (
    <>
      <Notice isError message={run.error} />
      <Notice
        message={run.isCancelled && !run.error ? 'The import was cancelled. Nothing was added.' : null}
      />
      <Button
        label={
          unansweredCount > 0 ? `Answer ${formatCount(unansweredCount, 'question')} to import` : importLabel
        }
        isDisabled={unansweredCount > 0 || preview.drafts.length === 0}
        onPress={() => run.run(preview)}
      />
    </>
  );

  return (
    <DetailScreen
      title="Preview"
      actions={<Button variant="plain" label="Change file" onPress={onClose} />}
      footer={footer}
    >
      <SourceHeading
        source={source}
        table={table}
        layout={preview.layout}
        onChangeTable={changeTable}
        onChangeKind={(kind) => setAnswers({ ...answers, kind, fields: {} })}
      />
      <TotalsLedger preview={preview} />
      <QuestionSection title="Questions" questions={preview.questions} onReply={setReply} />
      <RowSections preview={preview} />
      <ColumnSection
        layout={preview.layout}
        onChange={(index, field) => setAnswers(assignField(answers, index, field))}
      />
      <QuestionSection title="How it was read" questions={preview.settledQuestions} onReply={setReply} />
      <DiscardGuard hasChanges={answers !== NO_ANSWERS} />
    </DetailScreen>
  );
}
