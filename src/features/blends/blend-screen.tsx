import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';
import { useRecord, useRecords } from '../../data/hooks/use-records';
import { formatBlendName, getDisplayHouse } from '../../domain/catalog/blend-name';
import { findCatalogBlend } from '../../domain/catalog/catalog';
import { Button } from '../../ui/primitives/button';
import { Fact, FactList } from '../../ui/primitives/fact';
import { RecordHeading } from '../../ui/primitives/record-heading';
import { GlossaryFact, StrengthFact } from '../../widgets/glossary-facts';
import { LinkedPages } from '../../widgets/linked-pages';
import { DetailScreen } from '../../widgets/navigation/detail-screen';
import type { ScreenProps } from '../../widgets/navigation/feature';
import { MissingRecordScreen } from '../../widgets/navigation/missing-record-screen';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';
import { AromaProfileSection } from './aroma-profile-section';
import { CellarSection } from './cellar-section';
import { CommunitySection } from './community-section';
import { CustomBlendActions } from './custom-blend-actions';
import { MadeInSection } from './made-in-section';

export function BlendScreen({ route }: ScreenProps<'Blend'>): ReactElement {
  const { blendId } = route.params;
  const navigation = useAppNavigation();
  const catalogBlend = findCatalogBlend(blendId);
  const blend = useRecord('customBlends', blendId) ?? catalogBlend;
  const allPages = useRecords('pages').active;
  const pages = useMemo(() => allPages.filter((page) => page.blendId === blendId), [allPages, blendId]);

  if (!blend) return <MissingRecordScreen noun="blend" />;
  return (
    <DetailScreen
      actions={
        <Button
          variant="plain"
          icon={Plus}
          label="New Page"
          onPress={() => navigation.navigate('PageEditor', { blendId })}
        />
      }
    >
      <RecordHeading overline={getDisplayHouse(blend)} title={blend.name} />
      <FactList>
        {blend.style && <GlossaryFact label="Style" terms={[blend.style]} />}
        <GlossaryFact label="Leaf" terms={blend.leaf} />
        {blend.cut && <GlossaryFact label="Cut" terms={[blend.cut]} />}
        {blend.strength !== null && <StrengthFact strength={blend.strength} />}
        <Fact label="Flavoring" value={blend.flavorings.join(', ')} />
        <Fact label="Formerly" value={catalogBlend?.formerNames.map(formatBlendName).join(', ')} />
      </FactList>
      <MadeInSection blend={blend} />
      {!catalogBlend && <CustomBlendActions blendId={blendId} />}
      <CellarSection blendId={blendId} pages={pages} />
      <LinkedPages
        isSingleBlend
        title="Your pages"
        pages={pages}
        emptyMessage="You have no pages on this blend."
      />
      <AromaProfileSection blend={blend} pages={pages} />
      {catalogBlend && <CommunitySection blendId={blendId} pages={pages} />}
    </DetailScreen>
  );
}
