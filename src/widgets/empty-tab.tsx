import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, ScrollColumn } from '../ui/layout/screen';
import { TabHeader } from '../ui/layout/tab-header';
import { Button } from '../ui/primitives/button';
import { EmptyState } from '../ui/primitives/empty-state';
import { SPACING } from '../ui/theme/tokens';
import { useAppNavigation } from './navigation/use-app-navigation';

interface EmptyTabProps extends ComponentProps<typeof EmptyState> {
  tabTitle: string;
  addLabel: string;
  onAdd: () => void;
}

/** The Journal, Cellar or Rack before its first record: add one, or import many. */
export function EmptyTab({
  tabTitle,
  addLabel,
  onAdd,
  children,
  ...emptyState
}: EmptyTabProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen isTab>
      <View style={styles.header}>
        <TabHeader title={tabTitle} />
      </View>
      <ScrollColumn>
        {children}
        <EmptyState {...emptyState}>
          <Button icon={Plus} label={addLabel} onPress={onAdd} />
          <Button
            variant="plain"
            label="Import a spreadsheet"
            onPress={() => navigation.navigate('Import')}
          />
        </EmptyState>
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: SPACING.gutter } });
