import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Pipe } from '../../domain/records/schemas';
import { Text } from '../../ui/primitives/text';
import { useTheme } from '../../ui/theme/theme-context';
import type { StampInk } from '../../ui/theme/themes';
import { FONTS } from '../../ui/theme/tokens';

const INK_BY_PROVENANCE: Record<NonNullable<Pipe['provenance']>, StampInk> = {
  new: 'green',
  estate: 'sepia',
  gift: 'carmine',
  show: 'violet',
  trade: 'teal',
  other: 'blue',
};

export function ProvenanceTag({ provenance }: Pick<Pipe, 'provenance'>): ReactElement | null {
  const { stampInks } = useTheme();
  if (!provenance) return null;
  const color = stampInks[INK_BY_PROVENANCE[provenance]];
  return (
    <Text variant="label" style={[styles.tag, { color, borderColor: color }]}>
      {provenance}
    </Text>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: 3,
    borderWidth: 1,
    fontFamily: FONTS.monoSemibold,
  },
});
