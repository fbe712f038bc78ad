import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { TextField } from '../../ui/fields/text-field';
import { Stack } from '../../ui/layout/stack';
import { Button } from '../../ui/primitives/button';
import { Intro } from '../../ui/primitives/intro';
import { Notice } from '../../ui/primitives/notice';
import { Rule } from '../../ui/primitives/rule';
import { Text } from '../../ui/primitives/text';
import { DetailScreen } from '../../widgets/navigation/detail-screen';
import { DiscardGuard } from '../../widgets/navigation/discard-guard';
import { RecentImports } from './recent-imports';
import { type ImportSource, useImportSource } from './use-import-source';

interface SourceStepProps {
  pastedText: string;
  onPaste: (text: string) => void;
  onRead: (source: ImportSource) => void;
}

export function SourceStep({ pastedText, onPaste, onRead }: SourceStepProps): ReactElement {
  const reader = useImportSource(onRead);
  const hasPastedText = pastedText.trim() !== '';
  const errorNotice = <Notice isError message={reader.error} />;
  // On a phone the field grows with what is pasted, which would push anything below it out of reach.
  const footer = hasPastedText && (
    <>
      {errorNotice}
      <Button label="Preview pasted cells" onPress={() => reader.readPastedText(pastedText)} />
    </>
  );
  return (
    <DetailScreen title="Import" footer={footer}>
      <Intro title="Bring your collection">
        Your cellar, pipes or tasting log, from your own spreadsheet, Tobacco Cellar or PipeKeeper. You check
        everything before it is added.
      </Intro>
      <Stack gap="sm">
        <Button
          variant={hasPastedText ? 'outline' : 'primary'}
          icon={FileSpreadsheet}
          label={reader.isReading ? 'Opening…' : 'Choose a file'}
          onPress={reader.chooseFile}
        />
        <Text variant="meta" color="ink2" align="center">
          Excel (.xlsx), CSV or TSV. It is read on this device.
        </Text>
      </Stack>
      {!hasPastedText && errorNotice}
      <Rule />
      <TextField
        multiline
        label="Or paste cells"
        hint="Copy the rows in your spreadsheet, with their headings."
        autoCapitalize="none"
        autoCorrect={false}
        value={pastedText}
        onChange={onPaste}
      />
      <RecentImports />
      <DiscardGuard hasChanges={hasPastedText} />
    </DetailScreen>
  );
}
