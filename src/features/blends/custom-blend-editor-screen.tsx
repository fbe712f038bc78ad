import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useDatabase } from '../../data/hooks/app-context';
import { useRecord } from '../../data/hooks/use-records';
import { customBlendFormSchema } from '../../domain/blends/custom-blend-form';
import { FLAVORINGS } from '../../domain/catalog/flavorings';
import type { CustomBlend } from '../../domain/records/schemas';
import { Field } from '../../ui/fields/field';
import { MenuChip } from '../../ui/fields/menu-chip';
import { MultiMenuChip } from '../../ui/fields/multi-menu-chip';
import {
  BlendFactChips,
  STYLE_OPTIONS,
  UNKNOWN_OPTION,
  type BlendFacts,
} from '../../widgets/blend-fact-chips';
import { BlendNameFields } from '../../widgets/blend-name-fields';
import type { ScreenProps } from '../../widgets/navigation/feature';
import { FormScreen } from '../../widgets/navigation/form-screen';
import { MissingRecordScreen } from '../../widgets/navigation/missing-record-screen';

const FLAVORING_OPTIONS = FLAVORINGS.map((flavoring) => ({ value: flavoring, label: flavoring }));

function CustomBlendForm({ base }: { base: CustomBlend }): ReactElement {
  const database = useDatabase();
  const form = useForm({ resolver: zodResolver(customBlendFormSchema), defaultValues: base });
  const { control } = form;
  const { field: style } = useController({ control, name: 'style' });
  const { field: flavorings } = useController({ control, name: 'flavorings' });
  const { field: leaf } = useController({ control, name: 'leaf' });
  const { field: cut } = useController({ control, name: 'cut' });
  const { field: country } = useController({ control, name: 'countryMade' });
  const { field: strength } = useController({ control, name: 'strength' });

  function changeFacts(facts: BlendFacts): void {
    leaf.onChange(facts.leaf);
    cut.onChange(facts.cut);
    country.onChange(facts.country);
    strength.onChange(facts.strength);
  }

  return (
    <FormScreen title="Edit blend" form={form} onSave={(input) => database.customBlends.update(base, input)}>
      <BlendNameFields control={control} />
      <Field label="Facts" hint="These fill in new pages. Pages already written keep their own.">
        <BlendFactChips
          facts={{ leaf: leaf.value, cut: cut.value, country: country.value, strength: strength.value }}
          onChange={changeFacts}
        >
          <MenuChip
            label="Style"
            options={[...STYLE_OPTIONS, UNKNOWN_OPTION]}
            value={style.value}
            onChange={style.onChange}
          />
          <MultiMenuChip
            label="Flavoring"
            options={FLAVORING_OPTIONS}
            values={flavorings.value}
            onChange={flavorings.onChange}
          />
        </BlendFactChips>
      </Field>
    </FormScreen>
  );
}

export function CustomBlendEditorScreen({ route }: ScreenProps<'CustomBlendEditor'>): ReactElement {
  const [base] = useState(useRecord('customBlends', route.params.blendId));
  return base ? <CustomBlendForm base={base} /> : <MissingRecordScreen noun="blend" />;
}
