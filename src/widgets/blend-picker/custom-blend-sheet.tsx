import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useDatabase } from '../../data/hooks/app-context';
import { useAction } from '../../data/hooks/use-action';
import { customBlendFormSchema, EMPTY_CUSTOM_BLEND } from '../../domain/blends/custom-blend-form';
import { MAX_NAME_LENGTH, type Blend } from '../../domain/catalog/blend-facts';
import { FormTextField } from '../../ui/fields/form-text-field';
import { Sheet } from '../../ui/overlays/sheet';
import { Button } from '../../ui/primitives/button';
import { Notice } from '../../ui/primitives/notice';

interface CustomBlendSheetProps {
  initialName: string;
  onCreated: (blend: Blend) => void;
  onClose: () => void;
}

export function CustomBlendSheet({ initialName, onCreated, onClose }: CustomBlendSheetProps): ReactElement {
  const database = useDatabase();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(customBlendFormSchema),
    defaultValues: { ...EMPTY_CUSTOM_BLEND, name: initialName },
  });
  const create = useAction(
    'Create custom blend',
    handleSubmit(async (input) => onCreated(await database.customBlends.create(input))),
  );
  return (
    <Sheet title="Custom blend" closeLabel="Cancel" onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        lengthLimit={MAX_NAME_LENGTH}
      />
      <FormTextField
        control={control}
        name="house"
        label="House"
        hint="Optional. Its first letters go on the stamp. Leaf and style can be added later."
        autoCapitalize="words"
        lengthLimit={MAX_NAME_LENGTH}
      />
      <Notice isError message={create.error} />
      <Button label="Add blend" onPress={create.run} />
    </Sheet>
  );
}
