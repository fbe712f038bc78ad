import { useRef, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useDatabase } from '../../../data/hooks/app-context';
import type { Blend, BlendReference } from '../../../domain/catalog/blend-facts';
import { findCatalogBlend } from '../../../domain/catalog/catalog';
import { findDefaultTin } from '../../../domain/cellar/tin-choices';
import { getAutofilledFacts } from '../../../domain/journal/page-form';
import { Stack } from '../../../ui/layout/stack';
import { Text } from '../../../ui/primitives/text';
import { BlendFactChips } from '../../../widgets/blend-fact-chips';
import { BlendPicker } from '../../../widgets/blend-picker/blend-picker';
import type { PageForm } from './use-page-form';

/** The page's blend, and the facts that choosing it fills in. */
export function BlendSection({ form }: { form: PageForm }): ReactElement {
  const database = useDatabase();
  const { field: blendField, fieldState } = useController({ control: form.control, name: 'blend' });
  const { field: factsField } = useController({ control: form.control, name: 'facts' });
  // Outlives Change blend, so that picking the same blend again keeps the page's facts and tin.
  const lastBlendId = useRef(blendField.value?.blendId);

  function pickBlend(reference: BlendReference, blend: Blend): void {
    blendField.onChange(reference);
    if (blend.id === lastBlendId.current) return;
    lastBlendId.current = blend.id;
    factsField.onChange(getAutofilledFacts(blend, database.pages.getSnapshot().active));
    const tin = findDefaultTin(database.cellarItems.getSnapshot().active, reference);
    form.setValue('cellarItemId', tin?.id ?? null);
  }

  return (
    <Stack>
      <BlendPicker
        value={blendField.value}
        error={fieldState.error?.message}
        onPick={pickBlend}
        onClear={() => blendField.onChange(null)}
      />
      {blendField.value && (
        <Stack gap="xs">
          <Text variant="meta" color="ink2">
            {findCatalogBlend(blendField.value.blendId)
              ? 'Filled in from the catalog. Tap to change.'
              : 'Tap to fill in what you know.'}
          </Text>
          <BlendFactChips facts={factsField.value} onChange={factsField.onChange} />
        </Stack>
      )}
    </Stack>
  );
}
