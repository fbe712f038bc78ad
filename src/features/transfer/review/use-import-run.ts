import { useState } from 'react';
import { type Action, useAction } from '../../../data/hooks/use-action';
import type { FinishedImport } from '../../../data/import/import-log';
import { writeImport } from '../../../data/import/write-import';
import { describeTotals } from '../../../domain/import/summary/describe-preview';
import type { ImportPreview } from '../../../domain/import/preview-import';
import { useImportStorage } from '../use-import-storage';

export interface ImportRun extends Action<[preview: ImportPreview]> {
  writtenCount: number;
  isCancelled: boolean;
  cancel: () => void;
}

export function useImportRun(sourceName: string, onImported: (entry: FinishedImport) => void): ImportRun {
  const storage = useImportStorage();
  const [controller, setController] = useState<AbortController | null>(null);
  const [writtenCount, setWrittenCount] = useState(0);
  const [isCancelled, setIsCancelled] = useState(false);

  const action = useAction('Import', async ({ drafts, totals }: ImportPreview) => {
    const newController = new AbortController();
    setController(newController);
    setWrittenCount(0);
    setIsCancelled(false);
    const job = {
      drafts,
      sourceName,
      summary: describeTotals(totals),
      signal: newController.signal,
      onProgress: setWrittenCount,
    };
    const entry = await writeImport(storage, job);
    if (entry) onImported(entry);
    else setIsCancelled(true);
  });

  function cancel(): void {
    controller?.abort();
    setIsCancelled(true);
  }

  return { ...action, writtenCount, isCancelled, cancel };
}
