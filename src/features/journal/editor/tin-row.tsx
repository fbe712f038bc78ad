import { useMemo, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { usePreferences } from '../../../data/hooks/use-preferences';
import { useRecords, useStoredRecord } from '../../../data/hooks/use-records';
import { useToday } from '../../../data/hooks/use-today';
import { formatBlendName } from '../../../domain/catalog/blend-name';
import { CELLAR_STATE_LABELS, getCellarState } from '../../../domain/cellar/cellar-state';
import type { ItemGroup } from '../../../domain/cellar/item-groups';
import { getDatedContainerName } from '../../../domain/cellar/item-text';
import { listBlendGroups } from '../../../domain/cellar/tin-choices';
import type { Preferences } from '../../../domain/preferences';
import { isTombstone, type Stored } from '../../../domain/records/record';
import type { CellarItem } from '../../../domain/records/schemas';
import { joinDetails } from '../../../domain/text/format-text';
import { TinIcon } from '../../../ui/drawings/glyphs';
import type { Option } from '../../../ui/fields/option';
import { OptionSheet } from '../../../ui/overlays/option-sheet';
import { Text } from '../../../ui/primitives/text';
import { EditorRow } from './editor-row';
import type { PageForm } from './use-page-form';

function getTinLabel(tin: Stored<CellarItem>, preferences: Preferences): string {
  if (isTombstone(tin)) return `${tin.label}, deleted`;
  const state = tin.isDeleted ? 'deleted' : CELLAR_STATE_LABELS[getCellarState(tin)].toLowerCase();
  return `${getDatedContainerName(tin, preferences)}, ${state}`;
}

/** A group is one option, represented by the tin of `linkedId` if it holds that tin. */
function toOption(group: ItemGroup, linkedId: string | null, preferences: Preferences): Option<string> {
  const tin = group.find(({ id }) => id === linkedId) ?? group[0];
  return {
    value: tin.id,
    label: getTinLabel(tin, preferences),
    description: joinDetails([
      tin.formerName && formatBlendName(tin.formerName),
      group.length > 1 && `One of ${group.length}`,
      tin.location,
    ]),
  };
}

export function TinRow({
  form: { control },
  isNewPage,
}: {
  form: PageForm;
  isNewPage: boolean;
}): ReactElement {
  const preferences = usePreferences();
  const today = useToday();
  const { active } = useRecords('cellarItems');
  const blend = useWatch({ control, name: 'blend' });
  const { field } = useController({ control, name: 'cellarItemId' });
  const linkedTin = useStoredRecord('cellarItems', field.value);

  const blendId = blend?.blendId;
  const groups = useMemo(
    () => (blendId ? listBlendGroups(active, blendId, today) : []),
    [active, blendId, today],
  );
  const options = groups.map((group) => toOption(group, field.value, preferences));
  const cellarTin = groups.flat().find(({ id }) => id === field.value);
  // The linked tin remains an option after it is finished, disposed of or deleted.
  if (linkedTin && !cellarTin) {
    options.push({ value: linkedTin.id, label: getTinLabel(linkedTin, preferences) });
  }
  const hasHint = isNewPage && cellarTin !== undefined;
  return (
    <EditorRow
      icon={TinIcon}
      label="Tin"
      value={
        hasHint
          ? getDatedContainerName(cellarTin, preferences)
          : linkedTin && getTinLabel(linkedTin, preferences)
      }
      hint={hasHint ? 'From cellar' : undefined}
      renderSheet={(closeSheet) => (
        <OptionSheet
          label="Tin"
          options={[...options, { value: null, label: 'None' }]}
          value={field.value}
          onChange={field.onChange}
          onClose={closeSheet}
        >
          {options.length === 0 && (
            <Text color="ink2">
              {blend ? 'You have none of this blend in the Cellar.' : 'Choose a blend to see its tins.'}
            </Text>
          )}
        </OptionSheet>
      )}
    />
  );
}
