import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm, type FieldValues, type UseFormHandleSubmit } from 'react-hook-form';
import * as z from 'zod';
import { useDatabase } from '../../../data/hooks/app-context';
import { useAction } from '../../../data/hooks/use-action';
import { usePreferences } from '../../../data/hooks/use-preferences';
import { useRecords } from '../../../data/hooks/use-records';
import { listLocations } from '../../../domain/cellar/item-filter';
import { createMoneySchema, toMoneyInput } from '../../../domain/forms/money-input';
import { typedNameSchema } from '../../../domain/forms/typed-fields';
import type { Fields } from '../../../domain/records/edit';
import { formatCount } from '../../../domain/text/format-text';
import { FormMoneyField } from '../../../ui/fields/form-money-field';
import { FormTextField } from '../../../ui/fields/form-text-field';
import { Button } from '../../../ui/primitives/button';
import { Notice } from '../../../ui/primitives/notice';
import { FormSheet } from '../../../widgets/form-sheet';

interface SelectionSheetProps {
  itemIds: string[];
  onSaved: () => void;
  onCancel: () => void;
}

interface BulkEditSheetProps extends SelectionSheetProps {
  verb: string;
  hasChanges: boolean;
  handleSubmit: UseFormHandleSubmit<FieldValues, Fields>;
  renderField: (submitForm: () => void) => ReactNode;
}

/** Writes the output of a form to all of `itemIds`. */
function BulkEditSheet({
  itemIds,
  verb,
  hasChanges,
  handleSubmit,
  renderField,
  onSaved,
  onCancel,
}: BulkEditSheetProps): ReactElement {
  const { cellarItems } = useDatabase();
  const save = useAction(
    `${verb} cellar items`,
    handleSubmit(async (changes) => {
      await cellarItems.setFields(itemIds, changes);
      onSaved();
    }),
  );
  return (
    <FormSheet
      title={`${verb} ${formatCount(itemIds.length, 'item')}`}
      hasChanges={hasChanges}
      onClose={onCancel}
    >
      {renderField(() => save.run())}
      <Notice isError message={save.error} />
      <Button label={verb} onPress={save.run} />
    </FormSheet>
  );
}

export function MoveSheet(props: SelectionSheetProps): ReactElement {
  const locations = listLocations(useRecords('cellarItems').active);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ location: typedNameSchema.min(1, 'Enter a location') })),
    defaultValues: { location: '' },
  });
  return (
    <BulkEditSheet
      {...props}
      verb="Move"
      hasChanges={formState.isDirty}
      handleSubmit={handleSubmit}
      renderField={(submitForm) => (
        <FormTextField
          control={control}
          name="location"
          label="New location"
          suggestions={locations}
          onSubmitEditing={submitForm}
        />
      )}
    />
  );
}

export function RevalueSheet(props: SelectionSheetProps): ReactElement {
  const preferences = usePreferences();
  const valueSchema = createMoneySchema(preferences).refine((value) => value !== null, 'Enter a value');
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ value: valueSchema })),
    defaultValues: { value: toMoneyInput(null, preferences) },
  });
  return (
    <BulkEditSheet
      {...props}
      verb="Revalue"
      hasChanges={formState.isDirty}
      handleSubmit={handleSubmit}
      renderField={(submitForm) => (
        <FormMoneyField
          control={control}
          name="value"
          label="Current value"
          preferences={preferences}
          suffix="each"
          onSubmitEditing={submitForm}
        />
      )}
    />
  );
}
