import { memo, type ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../theme/theme-context';
import { Drawing } from './drawing';
import { buildDiamondPath, buildPlacementTransform, getCenteredPlacement, LINE_PROPS } from './geometry';
import { GlyphGraphic } from './glyphs';
import { getRosettePath, type Rosette } from './guilloche-paths';
import { Lettering, type LetteringLayout } from './lettering';

const BOX_SIZE = 100;
const DOTTED_RING_RADIUS = 48.5;
const DOT_COUNT = 80;
const DOT_LENGTH = 0.1;
const DOT_PITCH = (2 * Math.PI * DOTTED_RING_RADIUS) / DOT_COUNT;
const GLYPHS_BY_HONOR = { explorer: 'leaf', grandTour: 'house', scribe: 'quill' } as const;

const SCALLOPED_EDGE: Rosette = { radius: 49, amplitude: 0.8, lobeCount: 60, curveCount: 1 };
const CENTER_ROSETTE: Rosette = { radius: 21.5, amplitude: 3, lobeCount: 17, curveCount: 2 };
const DIAMONDS = buildDiamondPath(-32, 11, 1.7) + buildDiamondPath(32, 11, 1.7);
const ARC = { radiusX: 33.5, radiusY: 33.5 };
const NAME_LAYOUT: LetteringLayout = {
  y: 0,
  fontSize: 9,
  tracking: 1.8,
  maxWidth: 110,
  arc: { ...ARC, side: 'top' },
};
const CAPTION_LAYOUT: LetteringLayout = {
  y: 0,
  fontSize: 8.5,
  tracking: 2,
  maxWidth: 70,
  arc: { ...ARC, side: 'bottom' },
};

interface SealProps {
  honorKey: keyof typeof GLYPHS_BY_HONOR;
  name: string;
  /** The period, such as "2027" or "Lifetime". */
  caption: string;
  isEarned: boolean;
  size: number;
}

interface SealBaseProps {
  color: string;
}

function FoilDisc({ color }: SealBaseProps): ReactElement {
  const { foil } = useTheme().colors;
  return (
    <G>
      <Path d={getRosettePath(SCALLOPED_EDGE)} fill={foil} />
      <G {...LINE_PROPS} stroke={color}>
        <Circle r={45.5} strokeWidth={0.4} />
        <Circle r={43} strokeWidth={0.8} />
        <Path d={getRosettePath(CENTER_ROSETTE)} strokeWidth={0.3} strokeOpacity={0.55} />
      </G>
    </G>
  );
}

function DottedRing({ color }: SealBaseProps): ReactElement {
  return (
    <G {...LINE_PROPS} stroke={color}>
      <Circle
        r={DOTTED_RING_RADIUS}
        strokeWidth={1.3}
        strokeDasharray={[DOT_LENGTH, DOT_PITCH - DOT_LENGTH]}
      />
      <Circle r={43} strokeWidth={0.6} />
    </G>
  );
}

export const Seal = memo(function Seal({ honorKey, name, caption, isEarned, size }: SealProps): ReactElement {
  const { colors } = useTheme();
  const color = isEarned ? colors.cover : colors.ink2;
  const SealBase = isEarned ? FoilDisc : DottedRing;
  return (
    <Drawing
      width={size}
      height={size}
      label={`${name} seal, ${caption}, ${isEarned ? 'earned' : 'not earned'}`}
    >
      <G transform={buildPlacementTransform(getCenteredPlacement(size), BOX_SIZE)}>
        <SealBase color={color} />
        <Circle r={25} {...LINE_PROPS} stroke={color} strokeWidth={0.6} />
        <Path d={DIAMONDS} fill={color} />
        <Lettering text={name.toUpperCase()} layout={NAME_LAYOUT} color={color} />
        <Lettering text={caption.toUpperCase()} layout={CAPTION_LAYOUT} color={color} />
        <GlyphGraphic
          name={GLYPHS_BY_HONOR[honorKey]}
          x={0}
          y={0}
          size={24}
          color={color}
          strokeWidth={1.25}
        />
      </G>
    </Drawing>
  );
});
