import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useAction } from '../data/hooks/use-action';
import { usePreferences } from '../data/hooks/use-preferences';
import { useToday } from '../data/hooks/use-today';
import type { PartialDate } from '../domain/dates/calendar-date';
import { createDisposalFormSchema, DISPOSAL_LABELS } from '../domain/disposal';
import { createDateField, TODAY_TEXT } from '../domain/forms/typed-fields';
import { DISPOSAL_KINDS, type Disposal } from '../domain/records/schemas';
import { FormTextField } from '../ui/fields/form-text-field';
import { SegmentedControl } from '../ui/fields/segmented-control';
import { Button } from '../ui/primitives/button';
import { Notice } from '../ui/primitives/notice';
import { Text } from '../ui/primitives/text';
import { FormSheet } from './form-sheet';

const KIND_OPTIONS = DISPOSAL_KINDS.map((kind) => ({ value: kind, label: DISPOSAL_LABELS[kind] }));

interface DisposalSheetProps {
  acquiredAt: PartialDate | null;
  onSave: (disposal: Disposal) => Promise<void>;
  onClose: () => void;
  /** Further fields, shown before the date. */
  children?: ReactNode;
}

/** Marks a tin or a pipe as sold, traded or given away. */
export function DisposalSheet({ acquiredAt, onSave, onClose, children }: DisposalSheetProps): ReactElement {
  const dateField = createDateField(usePreferences(), useToday());
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createDisposalFormSchema(dateField, acquiredAt)),
    defaultValues: { kind: 'sold' as const, date: TODAY_TEXT },
  });
  const save = useAction(
    'Save disposal',
    handleSubmit(async (disposal) => {
      await onSave(disposal);
      onClose();
    }),
  );
  return (
    <FormSheet title="Part with it" hasChanges={formState.isDirty} onClose={onClose}>
      <Text color="ink2">It leaves your totals and stays in your history, with its pages.</Text>
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <SegmentedControl
            label="How"
            options={KIND_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {children}
      <FormTextField
        control={control}
        name="date"
        label="Date"
        autoCorrect={false}
        hint="A day, a month or just a year. Leave it empty if unknown."
      />
      <Notice isError message={save.error} />
      <Button label="Save" onPress={save.run} />
    </FormSheet>
  );
}
