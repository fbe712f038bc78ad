import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useDatabase, useServices } from '../../data/hooks/app-context';
import { useAction } from '../../data/hooks/use-action';
import { usePreferences } from '../../data/hooks/use-preferences';
import { useRecords } from '../../data/hooks/use-records';
import { useToday } from '../../data/hooks/use-today';
import { loadJournal } from '../../data/import/load-journal';
import { exportCsv } from '../../domain/export/export-csv';
import type { ImportKind } from '../../domain/import/layout/fields';
import { formatCount } from '../../domain/text/format-text';
import { Button } from '../../ui/primitives/button';
import { Intro } from '../../ui/primitives/intro';
import { Notice } from '../../ui/primitives/notice';
import { Rule } from '../../ui/primitives/rule';
import { Text } from '../../ui/primitives/text';
import { DetailScreen } from '../../widgets/navigation/detail-screen';
import { EntryRow } from './entry-row';
import { KIND_DETAILS } from './import-kinds';

const KINDS_IN_TAB_ORDER: ImportKind[] = ['pages', 'cellarItems', 'pipes'];

function ExportRow({ kind, onExport }: { kind: ImportKind; onExport: () => void }): ReactElement {
  const recordCount = useRecords(kind).active.length;
  const { tab, noun, icon } = KIND_DETAILS[kind];
  return (
    <EntryRow
      icon={icon}
      title={tab}
      details={recordCount === 0 ? `No ${noun}s yet` : formatCount(recordCount, noun)}
    >
      <Button
        isCompact
        variant="outline"
        label="Export"
        accessibleLabel={`Export ${tab}`}
        isDisabled={recordCount === 0}
        onPress={onExport}
      />
    </EntryRow>
  );
}

export function ExportScreen(): ReactElement {
  const { files } = useServices();
  const database = useDatabase();
  const { locale } = usePreferences();
  const today = useToday();
  const [downloadedName, setDownloadedName] = useState<string | null>(null);

  const exportKind = useAction('Export', async (kind: ImportKind) => {
    setDownloadedName(null);
    const parts = exportCsv(kind, await loadJournal(database, { shouldIncludeUndone: true }), locale);
    for (const [index, bytes] of parts.entries()) {
      const partSuffix = parts.length > 1 ? `-part-${index + 1}` : '';
      const name = `${KIND_DETAILS[kind].tab.toLowerCase()}-${today}${partSuffix}.csv`;
      const result = await files.shareFile({ name, mimeType: 'text/csv', bytes });
      if (result.kind === 'downloaded') setDownloadedName(name);
    }
  });

  return (
    <DetailScreen title="Export">
      <Intro title="Take it with you">
        Each list becomes a CSV file that opens in any spreadsheet and can be imported here again.
      </Intro>
      <View>
        <Rule variant="strong" />
        {KINDS_IN_TAB_ORDER.map((kind) => (
          <ExportRow key={kind} kind={kind} onExport={() => exportKind.run(kind)} />
        ))}
      </View>
      <Notice message={downloadedName && `Saved to your downloads as ${downloadedName}`} />
      <Notice isError message={exportKind.error} />
      <Text variant="meta" color="ink2">
        A spreadsheet cannot hold your photos or signature. To keep everything, make a backup in Settings.
      </Text>
    </DetailScreen>
  );
}
