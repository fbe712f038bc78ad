import { type ReactElement, useState } from 'react';
import { type ImportOutcome, ResultStep } from './result-step';
import { ReviewStep } from './review/review-step';
import { SourceStep } from './source-step';
import type { ImportSource } from './use-import-source';

export function ImportScreen(): ReactElement {
  const [pastedText, setPastedText] = useState('');
  const [source, setSource] = useState<ImportSource | null>(null);
  const [outcome, setOutcome] = useState<ImportOutcome | null>(null);

  function showOutcome(newOutcome: ImportOutcome): void {
    setPastedText('');
    setSource(null);
    setOutcome(newOutcome);
  }

  if (source) return <ReviewStep source={source} onImported={showOutcome} onClose={() => setSource(null)} />;
  if (outcome) return <ResultStep outcome={outcome} onRead={setSource} onRestart={() => setOutcome(null)} />;
  return <SourceStep pastedText={pastedText} onPaste={setPastedText} onRead={setSource} />;
}
