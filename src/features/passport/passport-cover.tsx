import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { listHonors } from '../../domain/passport/honors';
import { formatCount, joinDetails } from '../../domain/text/format-text';
import { Emblem } from '../../ui/drawings/emblem';
import { GuillocheBand } from '../../ui/drawings/guilloche';
import { Column } from '../../ui/layout/screen';
import { Row } from '../../ui/layout/stack';
import { TabHeader } from '../../ui/layout/tab-header';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { useMeasuredWidth } from '../../ui/layout/use-measured-width';
import { OptionSheet } from '../../ui/overlays/option-sheet';
import { Icon } from '../../ui/primitives/icon';
import { IconButton } from '../../ui/primitives/icon-button';
import { Text } from '../../ui/primitives/text';
import { Touchable } from '../../ui/primitives/touchable';
import { ThemeContext } from '../../ui/theme/theme-context';
import { COVER_THEME } from '../../ui/theme/themes';
import { SIZES, SPACING } from '../../ui/theme/tokens';
import { useAppNavigation } from '../../widgets/navigation/use-app-navigation';
import { HonorSeals } from './honor-seals';
import { useTally } from './use-tally';
import type { VolumeSelection } from './volume-selection';

/** The largest size at which three seals fit across the cover. */
function getSealSize(windowWidth: number): number {
  if (windowWidth >= 1200) return 148;
  return windowWidth >= 360 ? 100 : 84;
}

function CoverHeader({
  caption,
  onChooseVolume,
}: {
  caption: string;
  onChooseVolume: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  // On a wide window the rail has the Settings button.
  const isWide = useIsWide();
  const [bandWidth, measureProps] = useMeasuredWidth();
  return (
    <View>
      <TabHeader title="Passport">
        {!isWide && (
          <View style={styles.settingsButton}>
            <IconButton label="Settings" icon={Settings} onPress={() => navigation.navigate('Settings')} />
          </View>
        )}
      </TabHeader>
      <Row style={styles.captionRow}>
        <Touchable label={`Choose a volume: ${caption}`} onPress={onChooseVolume} style={styles.volumeButton}>
          <Text variant="label" color="foil" style={styles.caption}>
            {caption}
          </Text>
          <Icon icon={ChevronDown} size={14} color="foil" />
        </Touchable>
        <View {...measureProps} style={styles.band}>
          {bandWidth > 0 && <GuillocheBand width={bandWidth} height={12} />}
        </View>
      </Row>
    </View>
  );
}

/** The navy cover, with the honors of the selected volume. */
export function PassportCover({ volumes, selectedVolume, onSelect }: VolumeSelection): ReactElement {
  const isWide = useIsWide();
  const sealSize = getSealSize(useWindowDimensions().width);
  const [isChoosingVolume, setIsChoosingVolume] = useState(false);
  const honors = listHonors(useTally(selectedVolume.pages), 'volume');
  const period = String(selectedVolume.year);
  const options = volumes.map(({ year, label, pages }) => ({
    value: year,
    label: String(year),
    description: joinDetails([label, formatCount(pages.length, 'page')]),
  }));
  return (
    <View style={[styles.cover, isWide && styles.wideCover]}>
      <Column style={styles.content}>
        <ThemeContext value={COVER_THEME}>
          <CoverHeader
            caption={joinDetails(['Honors', selectedVolume.label, period])}
            onChooseVolume={() => setIsChoosingVolume(true)}
          />
          {isWide && (
            <View style={styles.emblem}>
              <Emblem size={240} />
            </View>
          )}
        </ThemeContext>
        <HonorSeals isOnCover honors={honors} period={period} sealSize={sealSize} />
      </Column>
      {isChoosingVolume && (
        <OptionSheet
          label="Volume"
          options={options}
          value={selectedVolume.year}
          onChange={onSelect}
          onClose={() => setIsChoosingVolume(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { paddingBottom: SPACING.gutter, backgroundColor: COVER_THEME.colors.cover },
  wideCover: { flexGrow: 1, paddingBottom: 88, borderLeftWidth: 1, borderColor: COVER_THEME.colors.well },
  content: { flexGrow: 1 },
  settingsButton: { marginRight: -10 },
  captionRow: { marginTop: -SPACING.md },
  volumeButton: {
    minHeight: SIZES.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  caption: { flexShrink: 1 },
  band: { flex: 1, overflow: 'hidden' },
  emblem: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: SPACING.xl },
});
