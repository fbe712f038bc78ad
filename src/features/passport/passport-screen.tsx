import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useRecords } from '../../data/hooks/use-records';
import { useToday } from '../../data/hooks/use-today';
import { getYear } from '../../domain/dates/calendar-date';
import { listVolumes } from '../../domain/journal/volumes';
import { listHonors } from '../../domain/passport/honors';
import { includeCurrentVolume } from '../../domain/passport/passport-volumes';
import { Column, Screen } from '../../ui/layout/screen';
import { Fill, Stack } from '../../ui/layout/stack';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { Text } from '../../ui/primitives/text';
import { SPACING } from '../../ui/theme/tokens';
import type { TabProps } from '../../widgets/navigation/feature';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';
import { HonorSeals } from './honor-seals';
import { Ledger } from './ledger';
import { PassportCover } from './passport-cover';
import { RecapCard } from './recap-card';
import { useTally } from './use-tally';

/** A tab stays mounted behind other screens, so it may override the status bar only while it is focused. */
function CoverStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

export function PassportScreen({ route }: TabProps<'Passport'>): ReactElement {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const coverScrollRef = useRef<ScrollView>(null);
  const { active: pages } = useRecords('pages');
  const currentYear = getYear(useToday());
  const { volumes, currentVolume } = useMemo(
    () => includeCurrentVolume(listVolumes(pages), currentYear),
    [pages, currentYear],
  );
  const selectedVolume = volumes.find(({ year }) => String(year) === route.params?.year) ?? currentVolume;
  // Until the new year has a page, the recap is that of the latest volume.
  const recapVolume =
    [selectedVolume, ...volumes].find((volume) => volume.pages.length > 0) ?? selectedVolume;
  const lifetimeTally = useTally(pages);

  function selectYear(year: number): void {
    navigation.setParams({ year: String(year) });
    coverScrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  const selection = { volumes, selectedVolume, onSelect: selectYear };
  const contents = (
    <Column style={[styles.contents, isWide && styles.wideContents]}>
      <RecapCard volume={recapVolume} />
      <Ledger {...selection} lifetimeTally={lifetimeTally} lifetimePageCount={pages.length} />
      <Stack>
        <Text variant="label" color="ink2" headingLevel={2}>
          Lifetime honors
        </Text>
        <HonorSeals
          honors={listHonors(lifetimeTally, 'lifetime')}
          period="Lifetime"
          sealSize={isWide ? 100 : 76}
        />
      </Stack>
    </Column>
  );
  return (
    <Screen isTab statusBarColor="cover">
      <CoverStatusBar />
      <View style={styles.panes}>
        <Fill>
          {/* A bounce would show paper between the status bar and the cover. */}
          <ScrollView
            ref={coverScrollRef}
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={isWide && styles.fullHeight}
          >
            <PassportCover {...selection} />
            {!isWide && contents}
          </ScrollView>
        </Fill>
        {isWide && (
          <Fill>
            <ScrollView>{contents}</ScrollView>
          </Fill>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  fullHeight: { flexGrow: 1 },
  contents: { gap: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.xl },
  wideContents: { gap: SPACING.xl, paddingTop: SPACING.xl, paddingHorizontal: SPACING.xl },
});
