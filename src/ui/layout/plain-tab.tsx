import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { Screen, ScrollColumn } from './screen';
import { TabHeader } from './tab-header';

/** A tab with a title and one column, for when it has no list to show. */
export function PlainTab({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Screen isTab>
      <View style={styles.header}>
        <TabHeader title={title} />
      </View>
      <ScrollColumn>{children}</ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingHorizontal: SPACING.gutter } });
