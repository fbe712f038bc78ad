import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useDatabase } from '../../data/hooks/app-context';
import { useAction } from '../../data/hooks/use-action';
import { customBlendFormSchema, EMPTY_CUSTOM_BLEND } from '../../domain/blends/custom-blend-form';
import type { Blend } from '../../domain/catalog/blend-facts';
import { Button } from '../../ui/primitives/button';
import { Notice } from '../../ui/primitives/notice';
import { BlendNameFields } from '../blend-name-fields';
import { FormSheet } from '../form-sheet';

interface CustomBlendSheetProps {
  initialName: string;
  onCreated: (blend: Blend) => void;
  onClose: () => void;
}

export function CustomBlendSheet({ initialName, onCreated, onClose }: CustomBlendSheetProps): ReactElement {
  const database = useDatabase();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(customBlendFormSchema),
    defaultValues: { ...EMPTY_CUSTOM_BLEND, name: initialName },
  });
  const create = useAction(
    'Create custom blend',
    handleSubmit(async (input) => onCreated(await database.customBlends.create(input))),
  );
  return (
    <FormSheet title="Custom blend" hasChanges={formState.isDirty} onClose={onClose}>
      <BlendNameFields control={control} onSubmitEditing={() => create.run()} />
      <Notice isError message={create.error} />
      <Button label="Add blend" onPress={create.run} />
    </FormSheet>
  );
}
