import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useDeviceValue } from '../../data/hooks/use-device-value';
import { usePreferences } from '../../data/hooks/use-preferences';
import { type FinishedImport, RECENT_IMPORTS } from '../../data/import/import-log';
import { formatDate } from '../../domain/dates/format-date';
import { joinDetails } from '../../domain/text/format-text';
import { ConfirmSheet } from '../../ui/overlays/confirm-sheet';
import { Button } from '../../ui/primitives/button';
import { Notice } from '../../ui/primitives/notice';
import { SectionHeading } from '../../ui/primitives/section-heading';
import { EntryRow } from './entry-row';
import { useUndoImport } from './use-undo-import';

export function RecentImports(): ReactElement {
  const entries = useDeviceValue(RECENT_IMPORTS);
  const { locale } = usePreferences();
  const undo = useUndoImport();
  const [entryToUndo, setEntryToUndo] = useState<FinishedImport | null>(null);
  return (
    <>
      <Notice message={undo.isRunning ? 'Undoing the import…' : undo.message} />
      <Notice isError message={undo.error} />
      <View>
        {entries.length > 0 && <SectionHeading title="Recent imports" />}
        {entries.map((entry) => (
          <EntryRow
            key={entry.importId}
            title={entry.sourceName}
            details={joinDetails([entry.summary, formatDate(entry.importedOn, locale)])}
          >
            <Button
              variant="plain"
              label="Undo"
              accessibleLabel={`Undo ${entry.sourceName}`}
              onPress={() => setEntryToUndo(entry)}
            />
          </EntryRow>
        ))}
      </View>
      {entryToUndo && (
        <ConfirmSheet
          isDestructive
          title="Undo this import?"
          message={`This removes ${entryToUndo.summary}. Whatever you have edited or used since stays.`}
          confirmLabel="Undo import"
          onConfirm={() => {
            undo.run(entryToUndo.importId);
            setEntryToUndo(null);
          }}
          onCancel={() => setEntryToUndo(null)}
        />
      )}
    </>
  );
}
