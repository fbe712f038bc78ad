import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBlendLookup } from '../../../data/hooks/use-blend-lookup';
import { useProfile } from '../../../data/hooks/use-profile';
import { buildPageZoneLines } from '../../../domain/journal/machine-readable-zone';
import type { Page } from '../../../domain/records/schemas';
import { GuillocheBand } from '../../../ui/drawings/guilloche';
import { SignatureImage } from '../../../ui/drawings/signature-image';
import { useMeasuredWidth } from '../../../ui/layout/use-measured-width';
import { Text } from '../../../ui/primitives/text';
import { SPACING } from '../../../ui/theme/tokens';

const PADDING = 18;
const ZONE_LINE_LENGTH = 40;
/** The width of a character of the mono font, as a fraction of its size. */
const MONO_ADVANCE = 0.6;

/** The signature, the guilloche band and the machine-readable zone. */
export function PageFooter({ page }: { page: Page }): ReactElement {
  const { signature } = useProfile();
  const blendName = useBlendLookup().getBlendName(page);
  const [width, measureProps] = useMeasuredWidth();
  const characterWidth = (width - 2 * PADDING) / ZONE_LINE_LENGTH;
  const fontSize = Math.min(12, characterWidth / MONO_ADVANCE);
  const zoneStyle = { fontSize, letterSpacing: characterWidth - fontSize * MONO_ADVANCE };
  return (
    <View {...measureProps}>
      <View style={styles.signatureRow}>
        <Text variant="label" color="ink2" maxFontSizeMultiplier={1.4} style={styles.signatureLabel}>
          Signature of holder
        </Text>
        {signature && <SignatureImage signature={signature} width={150} height={54} />}
      </View>
      {width > 0 && (
        <View aria-hidden>
          <GuillocheBand width={width} height={12} />
          <Text variant="mono" color="ink2" allowFontScaling={false} style={[styles.zone, zoneStyle]}>
            {buildPageZoneLines({ page, blendName }, ZONE_LINE_LENGTH).join('\n')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  signatureRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: PADDING,
    paddingBottom: SPACING.xs,
  },
  signatureLabel: { flex: 1, marginBottom: SPACING.sm },
  zone: { paddingLeft: PADDING, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
