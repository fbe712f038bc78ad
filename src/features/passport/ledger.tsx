import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Volume } from '../../domain/journal/volumes';
import { MIN_COUNTED_NOTES_LENGTH, type Tally } from '../../domain/passport/tally';
import { formatCount } from '../../domain/text/format-text';
import { useIsWide } from '../../ui/layout/use-is-wide';
import { Button } from '../../ui/primitives/button';
import { Rule } from '../../ui/primitives/rule';
import { Text, type TextProps } from '../../ui/primitives/text';
import { Touchable } from '../../ui/primitives/touchable';
import { createStylesHook } from '../../ui/theme/theme-context';
import { SIZES, SPACING } from '../../ui/theme/tokens';
import { useTally } from './use-tally';
import type { VolumeSelection } from './volume-selection';

const COLUMN_LABELS = ['Leaves', 'Houses', 'Notes', 'Pages'];
const COLLAPSED_ROW_COUNTS = { phone: 3, wide: 7 };
/** Five columns must fit across a phone. */
const MAX_FONT_SCALE = 1.3;

interface LedgerProps extends VolumeSelection {
  lifetimeTally: Tally;
  lifetimePageCount: number;
}

interface TableRowProps extends Pick<TextProps, 'variant' | 'color'> {
  heading: ReactNode;
  cells: (string | number)[];
}

interface VolumeRowProps {
  volume: Volume;
  isSelected: boolean;
  onPress: () => void;
}

function listCounts({ leaves, houses, notes }: Tally, pageCount: number): number[] {
  return [leaves.length, houses.length, notes.length, pageCount];
}

function describeCounts({ leaves, houses, notes }: Tally, pageCount: number): string {
  return [
    formatCount(leaves.length, 'leaf', 'leaves'),
    formatCount(houses.length, 'house'),
    formatCount(notes.length, 'note'),
    formatCount(pageCount, 'page'),
  ].join(', ');
}

function TableRow({ heading, cells, ...textProps }: TableRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.rowHeading}>
        <Text {...textProps} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {heading}
        </Text>
      </View>
      {cells.map((cell, index) => (
        <Text
          key={index}
          {...textProps}
          align="right"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.cell, index === cells.length - 1 && styles.pagesCell]}
        >
          {cell}
        </Text>
      ))}
    </View>
  );
}

function VolumeRow({ volume: { year, pages }, isSelected, onPress }: VolumeRowProps): ReactElement {
  const styles = useStyles();
  const tally = useTally(pages);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={`${year}: ${describeCounts(tally, pages.length)}`}
      onPress={onPress}
      style={styles.countsRow}
    >
      <TableRow
        heading={year}
        cells={listCounts(tally, pages.length)}
        variant={isSelected ? 'row' : 'prose'}
        color={isSelected ? 'ink' : 'ink2'}
      />
      <Rule />
    </Touchable>
  );
}

/** One row for each volume, above the lifetime totals. A row selects its volume. */
export function Ledger({
  volumes,
  selectedVolume,
  onSelect,
  lifetimeTally,
  lifetimePageCount,
}: LedgerProps): ReactElement {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedRowCount = COLLAPSED_ROW_COUNTS[useIsWide() ? 'wide' : 'phone'];
  // The button takes the space of one row, so it never replaces a single volume.
  const isCollapsed = !isExpanded && volumes.length > collapsedRowCount + 1;
  return (
    <View>
      <Text variant="section" headingLevel={2}>
        Ledger
      </Text>
      <View aria-hidden>
        <TableRow heading="Volume" cells={COLUMN_LABELS} variant="captionStrong" color="ink2" />
      </View>
      <Rule variant="strong" />
      <View role="radiogroup" aria-label="Volumes">
        {(isCollapsed ? volumes.slice(0, collapsedRowCount) : volumes).map((volume) => (
          <VolumeRow
            key={volume.year}
            volume={volume}
            isSelected={volume === selectedVolume}
            onPress={() => onSelect(volume.year)}
          />
        ))}
      </View>
      {isCollapsed && (
        <>
          <Button
            variant="plain"
            label={`Show all ${volumes.length} volumes`}
            onPress={() => setIsExpanded(true)}
          />
          <Rule />
        </>
      )}
      <View
        accessible
        role="group"
        aria-label={`Lifetime: ${describeCounts(lifetimeTally, lifetimePageCount)}`}
        style={styles.countsRow}
      >
        <TableRow heading="Lifetime" cells={listCounts(lifetimeTally, lifetimePageCount)} variant="row" />
      </View>
      <Rule variant="double" />
      <Text variant="caption" color="ink2" align="right" style={styles.footnote}>
        Notes count from {MIN_COUNTED_NOTES_LENGTH} characters.
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  countsRow: { minHeight: SIZES.touchTarget },
  row: { minHeight: 26, flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  rowHeading: {
    width: 88,
    alignSelf: 'stretch',
    justifyContent: 'center',
    borderRightWidth: 1,
    borderColor: colors.marginLine,
  },
  footnote: { marginTop: SPACING.xs },
  cell: { flex: 1, fontVariant: ['tabular-nums'] },
  // Fits five digits on a 320-point screen.
  pagesCell: { minWidth: 60 },
}));
