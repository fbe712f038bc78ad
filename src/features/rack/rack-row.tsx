import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { usePhoto } from '../../data/hooks/use-photo';
import { usePreferences } from '../../data/hooks/use-preferences';
import { getYear } from '../../domain/dates/calendar-date';
import { describeDisposal } from '../../domain/disposal';
import { formatCompactMoney } from '../../domain/quantities/money';
import { getPipeName } from '../../domain/rack/pipe-name';
import type { Pipe } from '../../domain/records/schemas';
import { getText } from '../../domain/records/versioned-text';
import { capitalizeText, joinDetails } from '../../domain/text/format-text';
import { Fill, Stack } from '../../ui/layout/stack';
import { LedgerRow } from '../../ui/primitives/ledger-row';
import { Text } from '../../ui/primitives/text';
import { SPACING } from '../../ui/theme/tokens';
import { PipePicture } from './pipe-picture';
import { ProvenanceTag } from './provenance-tag';

export const RACK_ROW_HEIGHT = 124;
const MAX_PICTURE_WIDTH = 120;

function describePipe(pipe: Pipe, locale: string): string {
  if (pipe.disposal) return describeDisposal(pipe.disposal, locale);
  return joinDetails([
    pipe.material && capitalizeText(pipe.material),
    pipe.acquiredAt && String(getYear(pipe.acquiredAt)),
    pipe.price && formatCompactMoney(pipe.price, locale),
  ]);
}

export function RackRow({
  pipe,
  isSelected,
  onPress,
}: {
  pipe: Pipe;
  isSelected: boolean;
  onPress: () => void;
}): ReactElement {
  const details = describePipe(pipe, usePreferences().locale);
  const photoBase64 = usePhoto(pipe.photoId);
  const pictureWidth = Math.min(MAX_PICTURE_WIDTH, useWindowDimensions().width * 0.31);
  const label = [getPipeName(pipe), details, pipe.provenance].filter(Boolean).join(', ');
  return (
    <LedgerRow label={label} isSelected={isSelected} onPress={onPress}>
      <Stack gap="sm" style={styles.picture}>
        <PipePicture
          shape={pipe.shape}
          material={pipe.material}
          photoBase64={photoBase64}
          width={pictureWidth}
        />
        <ProvenanceTag provenance={pipe.provenance} />
      </Stack>
      <Fill>
        <Text variant="row" numberOfLines={2}>
          {getPipeName(pipe)}
        </Text>
        <Text variant="meta" color="ink2" numberOfLines={1}>
          {details}
        </Text>
        <Text variant="excerpt" numberOfLines={2} style={styles.story}>
          {getText(pipe, 'story')}
        </Text>
      </Fill>
    </LedgerRow>
  );
}

const styles = StyleSheet.create({
  picture: { marginRight: SPACING.sm },
  story: { marginTop: SPACING.xs },
});
