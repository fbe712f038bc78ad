import { type ReactElement, useMemo, useState } from 'react';
import { describeTotals } from '../../../domain/import/summary/describe-preview';
import type { Table } from '../../../domain/import/files/table';
import { chooseTable } from '../../../domain/import/layout/find-header';
import { assignField } from '../../../domain/import/layout/map-columns';
import { previewImport } from '../../../domain/import/preview-import';
import { type ImportAnswers, isBlocking, NO_ANSWERS } from '../../../domain/import/questions';
import { formatCount } from '../../../domain/text/format-text';
import { Button } from '../../../ui/primitives/button';
import { Notice } from '../../../ui/primitives/notice';
import { DetailScreen } from '../../../widgets/navigation/detail-screen';
import type { ImportOutcome } from '../result-step';
import type { ImportSource } from '../use-import-source';
import { BackGuard } from './back-guard';
import { ColumnSection } from './column-section';
import { ProgressStep } from './progress-step';
import { OpenQuestionSections, QuestionSection } from './question-sections';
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
  const run = useImportRun(source.name, (entry) =>
    onImported({ ...entry, preview, otherTables: tables.filter((other) => other !== table) }),
  );
  if (run.isRunning) return <ProgressStep run={run} totalCount={preview.drafts.length} />;

  function changeTable(newTable: Table): void {
    if (newTable !== table) setAnswers(NO_ANSWERS);
    setTable(newTable);
  }

  function addReplies(replies: ImportAnswers['replies']): void {
    setAnswers({ ...answers, replies: { ...answers.replies, ...replies } });
  }

  const unansweredCount = preview.questions.filter(isBlocking).length;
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
    <DetailScreen title="Preview" footer={footer}>
      <SourceHeading
        source={source}
        table={table}
        layout={preview.layout}
        onChangeTable={changeTable}
        onChangeKind={(kind) => setAnswers({ ...answers, kind, fields: {} })}
      />
      <TotalsLedger preview={preview} />
      <OpenQuestionSections key={table.name} questions={preview.questions} onReply={addReplies} />
      <RowSections preview={preview} />
      <ColumnSection
        layout={preview.layout}
        onChange={(index, field) => setAnswers(assignField(answers, index, field))}
      />
      <QuestionSection title="How it was read" questions={preview.settledQuestions} onReply={addReplies} />
      <BackGuard hasAnswers={answers !== NO_ANSWERS} onBack={onClose} />
    </DetailScreen>
  );
}
