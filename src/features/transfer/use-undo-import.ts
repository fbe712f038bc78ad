import { useState } from 'react';
import { type Action, useAction } from '../../data/hooks/use-action';
import { undoImport } from '../../data/import/undo-import';
import { formatCount } from '../../domain/text/format-text';
import { useImportStorage } from './use-import-storage';

function describeUndo(sparedCount: number): string {
  if (sparedCount === 0) return 'Everything that the import added has been removed.';
  return `The import has been removed, except for ${formatCount(sparedCount, 'record')} that you edited or used since.`;
}

/** `message` says what the last undo did. */
export function useUndoImport(): Action<[importId: string]> & { message: string | null } {
  const storage = useImportStorage();
  const [message, setMessage] = useState<string | null>(null);
  const action = useAction('Undo import', async (importId: string) => {
    setMessage(describeUndo(await undoImport(storage, importId)));
  });
  return { ...action, message };
}
