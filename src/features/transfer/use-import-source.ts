import { useState } from 'react';
import { useDatabase, useServices } from '../../data/hooks/app-context';
import { useAction } from '../../data/hooks/use-action';
import { usePreferences } from '../../data/hooks/use-preferences';
import { useToday } from '../../data/hooks/use-today';
import { loadJournal } from '../../data/import/load-journal';
import { readFileTables, readTextTables, type Tables } from '../../domain/import/files/read-tables';
import { createImportContext, type ImportContext } from '../../domain/import/import-context';
import { IMPORT_KINDS, type ImportKind } from '../../domain/import/layout/fields';
import { MAX_IMPORT_BYTES, TOO_LARGE_MESSAGE } from '../../domain/import/limits';
import { acceptValue, type ParseResult } from '../../domain/quantities/parse-result';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';
import { KIND_DETAILS } from './import-kinds';

export interface ImportSource {
  name: string;
  tables: Tables;
  context: ImportContext;
}

interface SourceReader {
  chooseFile: () => void;
  readPastedText: (text: string) => void;
  /** Opens further sheets of a workbook against the journal as it is now. */
  openSheets: (name: string, tables: Tables) => void;
  isReading: boolean;
  error: string | null;
}

/** The kind that belongs to the tab under this screen. */
function usePreferredKind(): ImportKind {
  const tabState = useAppNavigation().getState().routes[0]?.state;
  const tabName = tabState?.routes[tabState.index ?? 0]?.name;
  return IMPORT_KINDS.find((kind) => KIND_DETAILS[kind].tab === tabName) ?? 'cellarItems';
}

export function useImportSource(onRead: (source: ImportSource) => void): SourceReader {
  const { files } = useServices();
  const database = useDatabase();
  const { locale, currency } = usePreferences();
  const settings = {
    today: useToday(),
    locale,
    defaultCurrency: currency,
    preferredKind: usePreferredKind(),
  };
  const [refusal, setRefusal] = useState<string | null>(null);

  async function openTables(name: string, tables: ParseResult<Tables>): Promise<void> {
    if (!tables.isValid) return setRefusal(tables.message);
    onRead({
      name,
      tables: tables.value,
      context: createImportContext(settings, await loadJournal(database)),
    });
  }

  const chooseFile = useAction('Read import file', async () => {
    setRefusal(null);
    const file = await files.pickFile({ maxBytes: MAX_IMPORT_BYTES });
    if (file.kind === 'too-large') setRefusal(TOO_LARGE_MESSAGE);
    if (file.kind === 'picked') await openTables(file.name, await readFileTables(file.bytes));
  });
  const readPastedText = useAction('Read pasted cells', (text: string) =>
    openTables('Pasted cells', readTextTables(text)),
  );
  const openSheets = useAction('Open sheets', (name: string, tables: Tables) =>
    openTables(name, acceptValue(tables)),
  );

  return {
    chooseFile: chooseFile.run,
    readPastedText: readPastedText.run,
    openSheets: openSheets.run,
    isReading: chooseFile.isRunning,
    error: refusal ?? chooseFile.error ?? readPastedText.error ?? openSheets.error,
  };
}
