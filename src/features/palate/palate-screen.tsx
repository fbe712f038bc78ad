import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { FlavorFamily } from '../../domain/flavors/flavor-wheels';
import type { CandidateFilter } from '../../domain/palate/candidates';
import { findEmptyPalateReason } from '../../domain/palate/palate';
import { Screen, ScrollColumn } from '../../ui/layout/screen';
import { SplitView } from '../../ui/layout/split-view';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { Button } from '../../ui/primitives/button';
import { SPACING } from '../../ui/theme/tokens';
import type { TabProps } from '../../widgets/navigation/feature';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';
import { EmptyPalate } from './empty-palate';
import { FamilyDetail } from './family-detail';
import { findFamily } from './find-family';
import { PalateOverview } from './palate-overview';
import { RecommendationsSection } from './recommendations-section';
import { usePalate } from './use-palate';

export function PalateScreen({ route }: TabProps<'Palate'>): ReactElement {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const palate = usePalate();
  const [filter, setFilter] = useState<CandidateFilter>({ style: null, scope: 'all' });
  const selectedFamily = findFamily(route.params?.familyId);

  const emptyReason = findEmptyPalateReason(palate);
  if (emptyReason) return <EmptyPalate reason={emptyReason} />;

  const openFamily = ({ id: familyId }: FlavorFamily): void =>
    isWide ? navigation.setParams({ familyId }) : navigation.navigate('FlavorFamily', { familyId });
  const recommendations = <RecommendationsSection palate={palate} filter={filter} onChange={setFilter} />;
  const overview = (
    <ScrollColumn contentContainerStyle={styles.overview}>
      <PalateOverview palate={palate} selectedFamily={isWide ? selectedFamily : null} onSelect={openFamily} />
      {!isWide && recommendations}
    </ScrollColumn>
  );
  const detail = selectedFamily ? (
    <ScrollColumn key={selectedFamily.id}>
      <Button
        variant="plain"
        icon={ChevronLeft}
        label="Recommendations"
        onPress={() => navigation.setParams({ familyId: undefined })}
        style={styles.backButton}
      />
      <FamilyDetail palate={palate} family={selectedFamily} />
    </ScrollColumn>
  ) : (
    <ScrollColumn contentContainerStyle={styles.recommendations}>{recommendations}</ScrollColumn>
  );
  return (
    <Screen isTab>
      <SplitView list={overview} detail={detail} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { paddingTop: 0 },
  recommendations: { maxWidth: 960, paddingTop: SPACING.gutter, paddingHorizontal: SPACING.xl },
  backButton: { alignSelf: 'flex-start', marginTop: SPACING.md, marginLeft: -6 },
});
