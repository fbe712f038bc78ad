import type { ReactElement } from 'react';
import { useBlendLookup } from '../../data/hooks/use-blend-lookup';
import type { BlendReference } from '../../domain/catalog/blend-facts';
import { formatBlendName, getDisplayHouse } from '../../domain/catalog/blend-name';
import { isCatalogBlend } from '../../domain/catalog/catalog';
import { joinDetails } from '../../domain/text/format-text';
import { Fill } from '../../ui/layout/stack';
import { Text } from '../../ui/primitives/text';
import type { TextVariant } from '../../ui/theme/tokens';

/** A blend's name over its house and style. */
export function BlendSummary({
  reference,
  nameVariant,
}: {
  reference: BlendReference;
  nameVariant: TextVariant;
}): ReactElement {
  const { findBlend, getBlendName } = useBlendLookup();
  const blendName = getBlendName(reference);
  const blend = findBlend(reference.blendId);
  return (
    <Fill>
      <Text variant={nameVariant} maxFontSizeMultiplier={1.6}>
        {blendName.name}
      </Text>
      <Text variant="meta" color="ink2">
        {joinDetails([
          getDisplayHouse(blendName),
          blend?.style,
          blend && reference.formerName && `now ${formatBlendName(blend)}`,
          blend && !isCatalogBlend(blend) && 'Custom blend',
        ])}
      </Text>
    </Fill>
  );
}
