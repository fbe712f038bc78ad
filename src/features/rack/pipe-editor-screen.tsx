import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useDatabase } from '../../data/hooks/app-context';
import { usePreferences } from '../../data/hooks/use-preferences';
import { useRecord } from '../../data/hooks/use-records';
import { useToday } from '../../data/hooks/use-today';
import { savePipe } from '../../data/save-pipe';
import { MAX_NAME_LENGTH } from '../../domain/catalog/blend-facts';
import { TODAY_TEXT } from '../../domain/forms/typed-fields';
import { createEmptyPipeForm, createPipeFormSchema, toPipeForm } from '../../domain/rack/pipe-form';
import { MATERIALS, MAX_STORY_LENGTH, PROVENANCES, type Pipe } from '../../domain/records/schemas';
import { FormChipField } from '../../ui/fields/form-chip-field';
import { FormMoneyField } from '../../ui/fields/form-money-field';
import { FormTextField } from '../../ui/fields/form-text-field';
import { createOptions } from '../../ui/fields/option';
import { FieldPair } from '../../ui/fields/field-pair';
import type { ScreenProps } from '../../widgets/navigation/feature';
import { FormScreen } from '../../widgets/navigation/form-screen';
import { MissingRecordScreen } from '../../widgets/navigation/missing-record-screen';
import { PhotoField } from './photo-field';
import { usePhotoPicker } from './use-photo-picker';

const COMMON_SHAPES = ['Billiard', 'Bent', 'Dublin', 'Bulldog', 'Apple', 'Poker', 'Churchwarden'];
const NAME_PROPS = { autoCapitalize: 'words', lengthLimit: MAX_NAME_LENGTH } as const;

function PipeForm({ base }: { base: Pipe | undefined }): ReactElement {
  const database = useDatabase();
  // Fixed while the form is open, so that its text is read back by the rules that wrote it.
  const [preferences] = useState(usePreferences());
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(createPipeFormSchema(preferences, today, base)),
    defaultValues: base ? toPipeForm(base, preferences, today) : createEmptyPipeForm(preferences),
  });
  const { control } = form;
  const photoPicker = usePhotoPicker((base64) =>
    form.setValue('newPhotoBase64', base64, { shouldDirty: true }),
  );
  return (
    <FormScreen
      title={base ? 'Edit pipe' : 'New pipe'}
      form={form}
      pendingMessage={photoPicker.isRunning ? 'Waiting for the photo…' : undefined}
      onSave={(values) => savePipe(database, base, values)}
    >
      <PhotoField control={control} picker={photoPicker} />
      <FieldPair>
        <FormTextField control={control} name="maker" label="Maker" {...NAME_PROPS} />
        <FormTextField control={control} name="name" label="Name" placeholder="Optional" {...NAME_PROPS} />
      </FieldPair>
      <FormTextField
        control={control}
        name="shape"
        label="Shape"
        suggestions={COMMON_SHAPES}
        {...NAME_PROPS}
      />
      <FormChipField control={control} name="material" label="Material" options={createOptions(MATERIALS)} />
      <FormChipField
        control={control}
        name="provenance"
        label="Provenance"
        options={createOptions(PROVENANCES)}
      />
      <FieldPair>
        <FormTextField
          control={control}
          name="acquiredAt"
          label="Acquired"
          placeholder="Date or year"
          autoCorrect={false}
          suggestions={[TODAY_TEXT]}
        />
        <FormMoneyField control={control} name="price" label="Price" preferences={preferences} />
      </FieldPair>
      <FormTextField
        multiline
        control={control}
        name="story"
        label="Story"
        placeholder="Where did it come from?"
        lengthLimit={MAX_STORY_LENGTH}
      />
    </FormScreen>
  );
}

export function PipeEditorScreen({ route }: ScreenProps<'PipeEditor'>): ReactElement {
  const pipeId = route.params?.pipeId;
  const [base] = useState(useRecord('pipes', pipeId));
  return pipeId && !base ? <MissingRecordScreen noun="pipe" /> : <PipeForm base={base} />;
}
