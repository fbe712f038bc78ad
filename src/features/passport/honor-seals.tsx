import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePreferences } from '../../data/hooks/use-preferences';
import { formatDate } from '../../domain/dates/format-date';
import type { Honor } from '../../domain/passport/honors';
import { Seal } from '../../ui/drawings/seal';
import { Row } from '../../ui/layout/stack';
import { Text } from '../../ui/primitives/text';
import { Touchable } from '../../ui/primitives/touchable';
import { ThemeContext, useTheme } from '../../ui/theme/theme-context';
import { COVER_THEME } from '../../ui/theme/themes';
import { SPACING } from '../../ui/theme/tokens';
import { HonorSheet } from './honor-sheet';

interface HonorSealsProps {
  honors: Honor[];
  /** "2027" or "Lifetime". */
  period: string;
  sealSize: number;
  isOnCover?: boolean;
}

/** A row of seals. Each opens a sheet that explains its honor. */
export function HonorSeals({ honors, period, sealSize, isOnCover }: HonorSealsProps): ReactElement {
  const theme = useTheme();
  const { locale } = usePreferences();
  const [openKey, setOpenKey] = useState<Honor['key'] | null>(null);
  const openHonor = honors.find(({ key }) => key === openKey);

  function describeProgress({ earningPage, entries, threshold, unit }: Honor): string {
    if (!earningPage) return `${entries.length} of ${threshold} ${unit}`;
    // The cover already shows the year.
    return isOnCover
      ? `${threshold} ${unit} · ${formatDate(earningPage.tastedAt, locale, 'withoutYear')}`
      : formatDate(earningPage.tastedAt, locale);
  }

  function renderSeal(honor: Honor): ReactElement {
    const { key, name } = honor;
    const isEarned = honor.earningPage !== null;
    const progress = describeProgress(honor);
    return (
      <Touchable
        isNamedByContent
        key={key}
        label={`${name}, ${period}, ${isEarned ? 'earned' : 'not earned'}: ${progress}`}
        onPress={() => setOpenKey(key)}
        style={styles.honor}
      >
        <Seal honorKey={key} name={name} caption={period} isEarned={isEarned} size={sealSize} />
        <Text
          variant={isOnCover ? 'row' : 'metaStrong'}
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.name}
        >
          {name}
        </Text>
        <Text variant="caption" color="ink2" align="center">
          {progress}
        </Text>
      </Touchable>
    );
  }

  return (
    <>
      <ThemeContext value={isOnCover ? COVER_THEME : theme}>
        <Row gap="xs" style={styles.honors}>
          {honors.map(renderSeal)}
        </Row>
      </ThemeContext>
      {openHonor && <HonorSheet honor={openHonor} period={period} onClose={() => setOpenKey(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  honors: { alignItems: 'flex-start', marginHorizontal: -SPACING.sm },
  honor: { flex: 1, alignItems: 'center' },
  name: { marginTop: SPACING.sm },
});
