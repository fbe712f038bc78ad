import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDatabase } from '../../../data/hooks/app-context';
import { useAction } from '../../../data/hooks/use-action';
import { usePreferences } from '../../../data/hooks/use-preferences';
import { useToday } from '../../../data/hooks/use-today';
import { createEventDateField, UNDATED_TEXT } from '../../../domain/cellar/item-fields';
import { createFinishFormSchema } from '../../../domain/cellar/item-form';
import { TODAY_TEXT } from '../../../domain/forms/typed-fields';
import type { CellarItem } from '../../../domain/records/schemas';
import { FormTextField } from '../../../ui/fields/form-text-field';
import { Row } from '../../../ui/layout/stack';
import { Button } from '../../../ui/primitives/button';
import { Notice } from '../../../ui/primitives/notice';
import { Text } from '../../../ui/primitives/text';
import { FormSheet } from '../../../widgets/form-sheet';

/** Finishes `item`, or changes the date and verdict of one that is already finished. */
export function FinishSheet({ item, onClose }: { item: CellarItem; onClose: () => void }): ReactElement {
  const { cellarItems } = useDatabase();
  const preferences = usePreferences();
  const today = useToday();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createFinishFormSchema(preferences, today, item)),
    defaultValues: {
      finishedAt: createEventDateField(preferences, today).toText(item.finishedAt) || TODAY_TEXT,
    },
  });
  const finish = useAction('Finish cellar item', (buyAgain: boolean) => {
    const submitForm = handleSubmit(async ({ finishedAt }) => {
      await cellarItems.update(item, { finishedAt, buyAgain });
      onClose();
    });
    return submitForm();
  });
  return (
    <FormSheet title="Buy again?" hasChanges={formState.isDirty} onClose={onClose}>
      <Text color="ink2">
        A finished item leaves your totals and stays in your history, with your answer.
      </Text>
      <FormTextField
        control={control}
        name="finishedAt"
        label="Finished date"
        autoCorrect={false}
        suggestions={[TODAY_TEXT, UNDATED_TEXT]}
      />
      <Notice isError message={finish.error} />
      <Row>
        <Button variant="outline" label="Yes" onPress={() => finish.run(true)} style={styles.answer} />
        <Button variant="outline" label="No" onPress={() => finish.run(false)} style={styles.answer} />
      </Row>
    </FormSheet>
  );
}

const styles = StyleSheet.create({ answer: { flex: 1 } });
