import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { useDatabase } from '../../../data/hooks/app-context';
import { useAction } from '../../../data/hooks/use-action';
import { usePreferences } from '../../../data/hooks/use-preferences';
import { useRecords } from '../../../data/hooks/use-records';
import { listLocations } from '../../../domain/cellar/item-filter';
import { createMoneyField, typedNameSchema } from '../../../domain/forms/typed-fields';
import type { Money } from '../../../domain/records/schemas';
import { formatCount } from '../../../domain/text/format-text';
import { FormTextField } from '../../../ui/fields/form-text-field';
import type { TextFieldProps } from '../../../ui/fields/text-field';
import { Sheet } from '../../../ui/overlays/sheet';
import { Button } from '../../../ui/primitives/button';
import { Notice } from '../../../ui/primitives/notice';

interface SelectionSheetProps {
  itemIds: string[];
  onSaved: () => void;
  onCancel: () => void;
}

interface BulkEditSheetProps extends SelectionSheetProps {
  verb: string;
  field: 'location' | 'value';
  schema: z.ZodType<string | Money | null, string>;
  inputProps: Pick<TextFieldProps, 'label' | 'hint' | 'inputMode' | 'suggestions'>;
}

/** Sets `field` to one value on all of `itemIds`. */
function BulkEditSheet({
  itemIds,
  verb,
  field,
  schema,
  inputProps,
  onSaved,
  onCancel,
}: BulkEditSheetProps): ReactElement {
  const { cellarItems } = useDatabase();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ input: schema })),
    defaultValues: { input: '' },
  });
  const save = useAction(
    `${verb} cellar items`,
    handleSubmit(async ({ input }) => {
      await cellarItems.setFields(itemIds, { [field]: input });
      onSaved();
    }),
  );
  return (
    <Sheet title={`${verb} ${formatCount(itemIds.length, 'item')}`} closeLabel="Cancel" onClose={onCancel}>
      <FormTextField control={control} name="input" {...inputProps} onSubmitEditing={() => save.run()} />
      <Notice isError message={save.error} />
      <Button label={verb} onPress={save.run} />
    </Sheet>
  );
}

export function MoveSheet(props: SelectionSheetProps): ReactElement {
  const locations = listLocations(useRecords('cellarItems').active);
  return (
    <BulkEditSheet
      {...props}
      verb="Move"
      field="location"
      schema={typedNameSchema.min(1, 'Enter a location')}
      inputProps={{ label: 'New location', suggestions: locations }}
    />
  );
}

export function RevalueSheet(props: SelectionSheetProps): ReactElement {
  const preferences = usePreferences();
  return (
    <BulkEditSheet
      {...props}
      verb="Revalue"
      field="value"
      schema={createMoneyField(preferences).schema.refine((value) => value !== null, 'Enter a value')}
      inputProps={{ label: 'Current value', hint: `Each, in ${preferences.currency}`, inputMode: 'decimal' }}
    />
  );
}
