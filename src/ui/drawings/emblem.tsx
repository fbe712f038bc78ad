import { memo, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../theme/theme-context';
import { Drawing } from './drawing';
import { buildPlacementTransform, getCenteredPlacement, LINE_PROPS } from './geometry';
import { GlyphGraphic } from './glyphs';
import { getRosettePath, type Rosette } from './guilloche-paths';

const BOX_SIZE = 200;
const MIN_DETAILED_SIZE = 96;
const OUTER_ROSETTE: Rosette = { radius: 84, amplitude: 13, lobeCount: 17, curveCount: 5 };
const INNER_ROSETTE: Rosette = { radius: 56, amplitude: 9, lobeCount: 17, curveCount: 3 };
const SIMPLE_ROSETTE: Rosette = { radius: 86, amplitude: 10, lobeCount: 17, curveCount: 2 };

const LEAF_OUTLINE = 'M0 -33C10 -24 17 -12 17 1S9 23 0 25C-9 23 -17 14 -17 1S-10 -24 0 -33ZM0 -26V34';
/** Each pair of veins runs from the midrib at `baseY` to the edge of the leaf at (±x, y). */
const LEAF_VEINS = [
  { baseY: 20, x: 15.6, y: 9 },
  { baseY: 12, x: 16.8, y: -1 },
  { baseY: 4, x: 15.2, y: -10 },
  { baseY: -4, x: 11.6, y: -17.5 },
  { baseY: -12, x: 7.6, y: -24 },
]
  .map(
    ({ baseY, x, y }) => `M${-x} ${y}Q${-x * 0.6} ${baseY - 4} 0 ${baseY}Q${x * 0.6} ${baseY - 4} ${x} ${y}`,
  )
  .join('');

function DetailedEmblem(): ReactElement {
  return (
    <G>
      <Path d={getRosettePath(OUTER_ROSETTE)} strokeWidth={0.5} />
      <Circle r={68} strokeWidth={1} />
      <Path d={getRosettePath(INNER_ROSETTE)} strokeWidth={0.5} />
      <Circle r={44} strokeWidth={1} />
      <Path d={LEAF_OUTLINE} strokeWidth={1.3} />
      <Path d={LEAF_VEINS} strokeWidth={0.8} />
    </G>
  );
}

function SimpleEmblem({ color }: { color: string }): ReactElement {
  return (
    <G>
      <Path d={getRosettePath(SIMPLE_ROSETTE)} strokeWidth={2} />
      <GlyphGraphic name="leaf" x={0} y={0} size={96} color={color} strokeWidth={1.4} />
    </G>
  );
}

/** The cover's emblem: foil in a dark theme, including the cover's, and gilt on light paper. */
export const Emblem = memo(function Emblem({ size }: { size: number }): ReactElement {
  const { colors, isDark } = useTheme();
  const color = isDark ? colors.foil : colors.gilt;
  return (
    <Drawing width={size} height={size}>
      <G
        transform={buildPlacementTransform(getCenteredPlacement(size), BOX_SIZE)}
        {...LINE_PROPS}
        stroke={color}
      >
        {size >= MIN_DETAILED_SIZE ? <DetailedEmblem /> : <SimpleEmblem color={color} />}
      </G>
    </Drawing>
  );
});
