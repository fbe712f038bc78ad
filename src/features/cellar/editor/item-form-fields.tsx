import { useMemo, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useRecords } from '../../../data/hooks/use-records';
import { MAX_NAME_LENGTH } from '../../../domain/catalog/blend-facts';
import { UNDATED_TEXT } from '../../../domain/cellar/item-fields';
import { listLocations } from '../../../domain/cellar/item-filter';
import type { ItemFormValues, ValidItemForm } from '../../../domain/cellar/item-form';
import { listUsualSizes } from '../../../domain/cellar/weight-input';
import { TODAY_TEXT } from '../../../domain/forms/typed-fields';
import type { Preferences } from '../../../domain/preferences';
import { CONTAINERS, MAX_NOTES_LENGTH } from '../../../domain/records/schemas';
import { FieldPair } from '../../../ui/fields/field-pair';
import { FormChipField } from '../../../ui/fields/form-chip-field';
import { FormMoneyField } from '../../../ui/fields/form-money-field';
import { FormTextField } from '../../../ui/fields/form-text-field';
import { createOptions } from '../../../ui/fields/option';
import { Stack } from '../../../ui/layout/stack';
import { Rule } from '../../../ui/primitives/rule';
import { Text } from '../../../ui/primitives/text';
import { FormWeightField } from '../form-weight-field';

const CONTAINER_OPTIONS = createOptions(CONTAINERS);

interface ItemFormFieldsProps {
  control: Control<ItemFormValues, unknown, ValidItemForm>;
  preferences: Preferences;
  isNew: boolean;
}

function DateFields({ control }: Pick<ItemFormFieldsProps, 'control'>): ReactElement {
  const dateProps = { control, autoCorrect: false };
  return (
    <Stack>
      <Text variant="excerpt" color="ink2">
        A date can be a day, a month or just a year. Leave it empty if you do not know.
      </Text>
      <FieldPair>
        <FormTextField {...dateProps} name="purchasedAt" label="Purchase date" suggestions={[TODAY_TEXT]} />
        <FormTextField {...dateProps} name="cellaredAt" label="Cellared date" suggestions={[TODAY_TEXT]} />
      </FieldPair>
      <FormTextField
        {...dateProps}
        name="openedAt"
        label="Opened date"
        placeholder="Still sealed"
        suggestions={[TODAY_TEXT, UNDATED_TEXT]}
      />
      <FormTextField {...dateProps} name="tinDate" label="Tin date" placeholder="When the maker packed it" />
    </Stack>
  );
}

/** Every field of the item form except the blend. */
export function ItemFormFields({ control, preferences, isNew }: ItemFormFieldsProps): ReactElement {
  const { active } = useRecords('cellarItems');
  const locations = useMemo(() => listLocations(active), [active]);
  const moneyProps = { control, preferences, suffix: 'each' };
  return (
    <>
      <FormWeightField control={control} name="weight" label="Weight" sizes={listUsualSizes(preferences)} />
      <FormChipField control={control} name="container" label="Container" options={CONTAINER_OPTIONS} />
      {isNew && (
        <FormTextField
          selectTextOnFocus
          control={control}
          name="count"
          label="How many"
          inputMode="numeric"
        />
      )}
      <FieldPair>
        <FormMoneyField {...moneyProps} name="cost" label="Cost" />
        <FormMoneyField {...moneyProps} name="value" label="Current value" placeholder="Same as cost" />
      </FieldPair>
      <Rule />
      <DateFields control={control} />
      <Rule />
      <FormTextField
        control={control}
        name="location"
        label="Location"
        placeholder="A shelf, a box, a room"
        suggestions={locations}
        lengthLimit={MAX_NAME_LENGTH}
      />
      <FormTextField multiline control={control} name="notes" label="Notes" lengthLimit={MAX_NOTES_LENGTH} />
    </>
  );
}
