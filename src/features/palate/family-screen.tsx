import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/primitives/empty-state';
import { DetailScreen } from '../../widgets/navigation/detail-screen';
import type { ScreenProps } from '../../widgets/navigation/feature';
import { FamilyDetail } from './family-detail';
import { findFamily } from './find-family';
import { usePalate } from './use-palate';

export function FamilyScreen({ route }: ScreenProps<'FlavorFamily'>): ReactElement {
  const palate = usePalate();
  const family = findFamily(route.params.familyId);
  if (!family) {
    return (
      <DetailScreen title="Not found">
        <EmptyState icon={SearchX} title="There is no such flavor" message="Choose one on the Palate tab." />
      </DetailScreen>
    );
  }
  return (
    <DetailScreen>
      <FamilyDetail palate={palate} family={family} />
    </DetailScreen>
  );
}
