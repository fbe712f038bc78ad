import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePreferences } from '../../../data/hooks/use-preferences';
import { formatNumber } from '../../../domain/quantities/format-number';
import { HeaderBar } from '../../../ui/layout/header-bar';
import { Screen, ScrollColumn } from '../../../ui/layout/screen';
import { Button } from '../../../ui/primitives/button';
import { ProgressBar } from '../../../ui/primitives/progress-bar';
import { Text } from '../../../ui/primitives/text';
import { useUnloadWarning } from '../../../widgets/navigation/use-unload-warning';
import type { ImportRun } from './use-import-run';

export function ProgressStep({ run, totalCount }: { run: ImportRun; totalCount: number }): ReactElement {
  const { locale } = usePreferences();
  usePreventRemove(true, run.cancel);
  useUnloadWarning(true);
  return (
    <Screen>
      <HeaderBar title="Import" />
      <ScrollColumn contentContainerStyle={styles.content}>
        <Text variant="heroSmall" align="center">
          {formatNumber(run.writtenCount, locale)} of {formatNumber(totalCount, locale)}
        </Text>
        <ProgressBar
          label={run.isCancelled ? 'Removing what was added…' : 'Adding your records. Keep the app open.'}
          fraction={run.writtenCount / totalCount}
        />
        {/* Not in the footer, where a double tap on Import would land on it. */}
        <Button variant="plain" label="Cancel import" isDisabled={run.isCancelled} onPress={run.cancel} />
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
