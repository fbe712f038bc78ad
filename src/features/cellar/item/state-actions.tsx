import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useDatabase } from '../../../data/hooks/app-context';
import { useAction } from '../../../data/hooks/use-action';
import { usePreferences } from '../../../data/hooks/use-preferences';
import { useToday } from '../../../data/hooks/use-today';
import { getCellarState, isInCellar } from '../../../domain/cellar/cellar-state';
import type { ItemGroup } from '../../../domain/cellar/item-groups';
import { describeState } from '../../../domain/cellar/item-text';
import type { RecordInput } from '../../../domain/records/edit';
import type { CellarItem } from '../../../domain/records/schemas';
import { Row, Stack } from '../../../ui/layout/stack';
import { Button } from '../../../ui/primitives/button';
import { Notice } from '../../../ui/primitives/notice';
import { FinishSheet } from './finish-sheet';

/** Opens or finishes the first item of `group`, or undoes its last change of state. */
export function StateActions({ group }: { group: ItemGroup }): ReactElement {
  const { cellarItems } = useDatabase();
  const { locale } = usePreferences();
  const today = useToday();
  const [isFinishing, setIsFinishing] = useState(false);
  const [isJustOpened, setIsJustOpened] = useState(false);
  const [item] = group;
  const state = getCellarState(item);
  const labelSuffix = group.length > 1 ? ' one' : '';
  const update = useAction('Change cellar item state', (input: Partial<RecordInput<CellarItem>>) =>
    cellarItems.update(item, input),
  );

  function openItem(): void {
    setIsJustOpened(true);
    update.run({ openedAt: today });
  }

  function returnToCellar(): void {
    update.run(item.disposal ? { disposal: null } : { finishedAt: null, buyAgain: null });
  }

  return (
    <Stack gap="sm">
      {state === 'open' && isJustOpened && (
        <Notice
          message="Marked as open."
          action={{ label: 'Undo', onPress: () => update.run({ openedAt: null }) }}
        />
      )}
      {isInCellar(item) ? (
        <Row>
          {state === 'sealed' && (
            <Button label={`Open${labelSuffix}`} onPress={openItem} style={styles.button} />
          )}
          <Button
            variant="outline"
            label={`Finish${labelSuffix}`}
            onPress={() => setIsFinishing(true)}
            style={styles.button}
          />
        </Row>
      ) : (
        <Notice message={describeState(item, locale)} action={{ label: 'Undo', onPress: returnToCellar }} />
      )}
      <Notice isError message={update.error} />
      {isFinishing && <FinishSheet item={item} onClose={() => setIsFinishing(false)} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
