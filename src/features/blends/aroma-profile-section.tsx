import type { ReactElement } from 'react';
import { getBlendProfile } from '../../domain/blends/blend-profile';
import type { Blend } from '../../domain/catalog/blend-facts';
import { MAX_INTENSITY } from '../../domain/flavors/flavor-wheels';
import type { Page } from '../../domain/records/schemas';
import { Stack } from '../../ui/layout/stack';
import { FittedWheel } from '../../ui/primitives/fitted-wheel';
import { SectionHeading } from '../../ui/primitives/section-heading';
import { Text } from '../../ui/primitives/text';

const CAPTIONS = {
  estimate: {
    title: 'Estimated profile',
    note: 'An estimate from leaf, flavoring, cut and strength, not a tasting.',
  },
  pages: { title: 'Aroma profile', note: 'Taken from your own wheels, since this blend lists no leaves.' },
};

export function AromaProfileSection({ blend, pages }: { blend: Blend; pages: Page[] }): ReactElement | null {
  const profile = getBlendProfile(blend, pages);
  if (!profile) return null;
  const { title, note } = CAPTIONS[profile.source];
  return (
    <Stack gap="sm">
      <SectionHeading title={title} />
      <FittedWheel wheel="aroma" intensities={profile.weights.map((weight) => weight * MAX_INTENSITY)} />
      <Text variant="meta" color="ink2" align="center">
        {note}
      </Text>
    </Stack>
  );
}
