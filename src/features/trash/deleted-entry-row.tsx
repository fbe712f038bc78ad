import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../ui/layout/stack';
import { Button } from '../../ui/primitives/button';
import { Rule } from '../../ui/primitives/rule';
import { Text } from '../../ui/primitives/text';
import { SPACING } from '../../ui/theme/tokens';
import type { DeletedEntry } from './use-deleted-entries';

interface DeletedEntryRowProps {
  entry: DeletedEntry;
  onRestore: () => void;
  onPurge: () => void;
}

export function DeletedEntryRow({ entry, onRestore, onPurge }: DeletedEntryRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="row">{entry.title}</Text>
      <Text variant="meta" color="ink2">
        {entry.detail}
      </Text>
      <Row canWrap gap="xl">
        <Button
          variant="plain"
          label="Restore"
          accessibleLabel={`Restore ${entry.title}`}
          onPress={onRestore}
        />
        <Button
          variant="plain"
          label="Delete forever"
          accessibleLabel={`Delete forever: ${entry.title}`}
          onPress={onPurge}
        />
      </Row>
      <Rule />
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: SPACING.md } });
