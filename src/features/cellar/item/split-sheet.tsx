import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useDatabase } from '../../../data/hooks/app-context';
import { useAction } from '../../../data/hooks/use-action';
import { usePreferences } from '../../../data/hooks/use-preferences';
import { splitCellarItem } from '../../../data/save-cellar-items';
import {
  createSplitFormSchema,
  getRemainingGrams,
  type SplitRequest,
} from '../../../domain/cellar/split-item';
import { toWeightInput } from '../../../domain/cellar/weight-input';
import type { Preferences } from '../../../domain/preferences';
import { formatWeight } from '../../../domain/quantities/weight';
import type { CellarItem } from '../../../domain/records/schemas';
import { formatCount } from '../../../domain/text/format-text';
import { FormTextField } from '../../../ui/fields/form-text-field';
import { Button } from '../../../ui/primitives/button';
import { Notice } from '../../../ui/primitives/notice';
import { Text } from '../../../ui/primitives/text';
import { FormSheet } from '../../../widgets/form-sheet';
import { FormWeightField } from '../form-weight-field';

/** "4 jars of 100 g, with 100 g left over". */
function describeSplit(
  { grams }: CellarItem,
  request: SplitRequest,
  { weightSystem, locale }: Preferences,
): string {
  const jars = formatCount(request.jarCount, 'jar');
  if (grams === null) return jars;
  const remainingGrams = getRemainingGrams(grams, request);
  const jarWeight = formatWeight((grams - remainingGrams) / request.jarCount, weightSystem, locale);
  const remainder =
    remainingGrams > 0 ? `, with ${formatWeight(remainingGrams, weightSystem, locale)} left over` : '';
  return `${jars} of ${jarWeight}${remainder}`;
}

export function SplitSheet({ item, onClose }: { item: CellarItem; onClose: () => void }): ReactElement {
  const database = useDatabase();
  const preferences = usePreferences();
  const schema = createSplitFormSchema(item, preferences);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { jarCount: '2', jarWeight: toWeightInput(null, preferences) },
  });
  const preview = schema.safeParse(useWatch({ control })).data;
  const split = useAction(
    'Split cellar item',
    handleSubmit(async (request) => {
      await splitCellarItem(database, item, request);
      onClose();
    }),
  );
  return (
    <FormSheet title="Split into jars" hasChanges={formState.isDirty} onClose={onClose}>
      <Text color="ink2">The jars share its weight, cost and value, and keep its age.</Text>
      <FormTextField
        selectTextOnFocus
        control={control}
        name="jarCount"
        label="How many jars"
        inputMode="numeric"
      />
      {item.grams !== null && (
        <FormWeightField control={control} name="jarWeight" label="In each jar" placeholder="Equal shares" />
      )}
      <Notice message={preview && describeSplit(item, preview, preferences)} />
      <Notice isError message={split.error} />
      <Button label="Split" onPress={split.run} />
    </FormSheet>
  );
}
