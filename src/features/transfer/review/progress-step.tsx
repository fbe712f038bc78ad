import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePreferences } from '../../../data/hooks/use-preferences';
import { formatNumber } from '../../../domain/quantities/format-number';
import { HeaderBar } from '../../../ui/layout/header-bar';
import { Screen, ScrollColumn } from '../../../ui/layout/screen';
import { Button } from '../../../ui/primitives/button';
import { Text } from '../../../ui/primitives/text';
import { createStylesHook } from '../../../ui/theme/theme-context';
import { useUnloadWarning } from '../../../widgets/navigation/use-unload-warning';
import type { ImportRun } from './use-import-run';

export function ProgressStep({ run, totalCount }: { run: ImportRun; totalCount: number }): ReactElement {
  const styles = useStyles();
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
        <View
          accessible
          role="progressbar"
          aria-label="Records added"
          aria-valuemin={0}
          aria-valuemax={totalCount}
          aria-valuenow={run.writtenCount}
          style={styles.track}
        >
          <View style={[styles.bar, { width: `${(100 * run.writtenCount) / totalCount}%` }]} />
        </View>
        <Text color="ink2" align="center" aria-live="polite">
          {run.isCancelled ? 'Removing what was added…' : 'Adding your records. Keep the app open.'}
        </Text>
        {/* Not in the footer, where a double tap on Import would land on it. */}
        <Button variant="plain" label="Cancel import" isDisabled={run.isCancelled} onPress={run.cancel} />
      </ScrollColumn>
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { justifyContent: 'center' },
  track: { height: 4, backgroundColor: colors.rule },
  bar: { height: '100%', backgroundColor: colors.action },
}));
