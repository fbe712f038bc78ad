import Stamp from 'lucide-react-native/icons/stamp';
import { useMemo, useState, type ReactElement } from 'react';
import { useBlendLookup } from '../../data/hooks/use-blend-lookup';
import { useProfile } from '../../data/hooks/use-profile';
import { useRecords } from '../../data/hooks/use-records';
import { findVolume, type Volume } from '../../domain/journal/volumes';
import { buildRecap } from '../../domain/passport/recap';
import { SwitchRow } from '../../ui/fields/switch-row';
import { EmptyState } from '../../ui/primitives/empty-state';
import { RecapImage } from '../../ui/share-images/recap-image';
import { DetailScreen } from '../../widgets/navigation/detail-screen';
import type { ScreenProps } from '../../widgets/navigation/feature';
import { getStampFacts } from '../../widgets/page-stamp-facts';
import { ShareScreen } from './share-screen';

function VolumeSharing({ volume: { year, label, pages } }: { volume: Volume }): ReactElement {
  const { getBlendName } = useBlendLookup();
  const { signature } = useProfile();
  const [hasSignature, setHasSignature] = useState(true);
  const recap = useMemo(() => {
    const { rankedPages, ...summary } = buildRecap(pages, getBlendName);
    return { ...summary, stamps: rankedPages.map((page) => getStampFacts(page, getBlendName(page))) };
  }, [pages, getBlendName]);
  const content = { ...recap, year, volumeLabel: label, signature: hasSignature ? signature : null };
  return (
    <ShareScreen title="Year recap" fileName={`year-recap-${year}.png`} image={RecapImage} content={content}>
      <SwitchRow label="Signature" isOn={hasSignature} onChange={setHasSignature} />
    </ShareScreen>
  );
}

export function YearRecapScreen({ route }: ScreenProps<'YearRecap'>): ReactElement {
  const { active: pages } = useRecords('pages');
  const year = Number(route.params.year);
  const volume = useMemo(() => findVolume(pages, year), [pages, year]);
  if (volume) return <VolumeSharing volume={volume} />;
  return (
    <DetailScreen title="Year recap">
      <EmptyState
        icon={Stamp}
        title="This volume has no pages"
        message="Choose another one on the Passport tab."
      />
    </DetailScreen>
  );
}
