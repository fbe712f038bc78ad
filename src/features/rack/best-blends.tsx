import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBlendLookup } from '../../data/hooks/use-blend-lookup';
import { getReferenceKey } from '../../domain/blends/suggested-blends';
import { formatBlendName } from '../../domain/catalog/blend-name';
import { rankBlendsByRating } from '../../domain/journal/best-blends';
import type { Page } from '../../domain/records/schemas';
import { formatCount } from '../../domain/text/format-text';
import { ListRow } from '../../ui/primitives/list-row';
import { SectionHeading } from '../../ui/primitives/section-heading';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';

const MAX_BLEND_COUNT = 3;

export function BestBlends({ pages }: { pages: Page[] }): ReactElement | null {
  const navigation = useAppNavigation();
  const { getBlendName } = useBlendLookup();
  const bestBlends = rankBlendsByRating(pages).slice(0, MAX_BLEND_COUNT);
  if (bestBlends.length === 0) return null;
  return (
    <View>
      <SectionHeading title="Rated best in it" />
      {bestBlends.map(({ reference, meanRating, pageCount }) => (
        <ListRow
          key={getReferenceKey(reference)}
          label={formatBlendName(getBlendName(reference))}
          hint={`${Math.round(meanRating * 10) / 10} of 5 · ${formatCount(pageCount, 'page')}`}
          onPress={() => navigation.push('Blend', { blendId: reference.blendId })}
        />
      ))}
    </View>
  );
}
