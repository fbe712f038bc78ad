import type { ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { HeaderBar } from '../../ui/layout/header-bar';
import { Screen } from '../../ui/layout/screen';
import { SIZES, SPACING } from '../../ui/theme/tokens';
import { BackButton } from './back-button';

/** A pushed screen that is one list of rows of any height. */
export function ListScreen<T extends { id: string }>({
  title,
  ...listProps
}: FlatListProps<T> & { title: string }): ReactElement {
  return (
    <Screen>
      <HeaderBar title={title} left={<BackButton />} />
      <FlatList initialNumToRender={16} {...listProps} contentContainerStyle={styles.content} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: SIZES.column,
    alignSelf: 'center',
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.xl,
  },
});
