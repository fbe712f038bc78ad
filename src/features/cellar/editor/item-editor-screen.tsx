import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useDatabase } from '../../../data/hooks/app-context';
import { useBlendLookup } from '../../../data/hooks/use-blend-lookup';
import { usePreferences } from '../../../data/hooks/use-preferences';
import { useRecord, useRecords } from '../../../data/hooks/use-records';
import { useToday } from '../../../data/hooks/use-today';
import { createCellarItems, updateCellarItems } from '../../../data/save-cellar-items';
import type { BlendReference } from '../../../domain/catalog/blend-facts';
import {
  createEmptyItemForm,
  createItemFormSchema,
  toItemForm,
  type ValidItemForm,
} from '../../../domain/cellar/item-form';
import { findItemGroup, type ItemGroup } from '../../../domain/cellar/item-groups';
import { BlendPicker } from '../../../widgets/blend-picker/blend-picker';
import type { ScreenProps } from '../../../widgets/navigation/feature';
import { FormScreen } from '../../../widgets/navigation/form-screen';
import { MissingRecordScreen } from '../../../widgets/navigation/missing-record-screen';
import { ScopeField } from '../scope-field';
import { ItemFormFields } from './item-form-fields';

interface ItemFormProps {
  /** The item to edit and those identical to it, as they were when the form opened. Undefined for a new item. */
  group: ItemGroup | undefined;
  initialBlend: BlendReference | null;
}

function ItemForm({ group, initialBlend }: ItemFormProps): ReactElement {
  const database = useDatabase();
  // Fixed while the form is open, so that its text is parsed by the rules that formatted it.
  const [preferences] = useState(usePreferences());
  const today = useToday();
  const [isEditingAll, setIsEditingAll] = useState(true);
  const form = useForm({
    resolver: zodResolver(createItemFormSchema(preferences, today, group?.[0])),
    defaultValues: group
      ? toItemForm(group[0], preferences, today)
      : createEmptyItemForm(initialBlend, preferences),
  });
  const { field: blendField, fieldState } = useController({ control: form.control, name: 'blend' });

  function saveForm(validForm: ValidItemForm): Promise<void> {
    if (!group) return createCellarItems(database, validForm);
    return updateCellarItems(database, isEditingAll ? group : [group[0]], validForm.fields);
  }

  return (
    <FormScreen title={group ? 'Edit item' : 'New item'} form={form} onSave={saveForm}>
      {group && <ScopeField itemCount={group.length} isAll={isEditingAll} onChange={setIsEditingAll} />}
      <BlendPicker
        value={blendField.value}
        error={fieldState.error?.message}
        onPick={(reference) => blendField.onChange(reference)}
        onClear={() => blendField.onChange(null)}
      />
      {/* Hidden until there is a blend, so that the search results and their error are always in view. */}
      {blendField.value && <ItemFormFields control={form.control} preferences={preferences} isNew={!group} />}
    </FormScreen>
  );
}

export function ItemEditorScreen({ route }: ScreenProps<'CellarItemEditor'>): ReactElement {
  const { itemId, blendId } = route.params ?? {};
  const { findBlend } = useBlendLookup();
  const { active } = useRecords('cellarItems');
  const item = useRecord('cellarItems', itemId);
  const [group] = useState(() => item && findItemGroup(active, item));
  if (itemId && !group) return <MissingRecordScreen noun="item" />;
  return (
    <ItemForm
      group={group}
      initialBlend={blendId && findBlend(blendId) ? { blendId, formerName: null } : null}
    />
  );
}
