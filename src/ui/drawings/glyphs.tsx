import type { ReactElement } from 'react';
import type { ColorValue } from 'react-native';
import { G, Path } from 'react-native-svg';
import { useTheme } from '../theme/theme-context';
import { Drawing } from './drawing';
import { buildPlacementTransform, getCenteredPlacement, LINE_PROPS, type Placement } from './geometry';

const GRID_SIZE = 24;

const GLYPH_PATHS = {
  pipe: 'M2 7h8v6.2c2.2-.3 3.3-1.9 4.6-3.6C16.3 7.4 18.2 6 22.5 6M2 7v7c0 3.2 2 5 5.2 5 4.4 0 6.8-3 8.7-6.7C17.5 9.2 18.8 6.6 22.5 6M13.5 11l2.2 1.7',
  tin: 'M2 8.5a10 4.5 0 1 0 20 0a10 4.5 0 1 0-20 0v3a10 4.5 0 0 0 20 0v-3M3.5 14v2.5a8.5 4 0 0 0 17 0V14',
  leaf: 'M12 2c3.8 2.4 6 5.6 6 9s-2.4 6.4-6 7.5C8.4 17.4 6 14.4 6 11s2.2-6.6 6-9zM12 6v16M7.6 6.3L12 10.5l4.4-4.2M6 10.5l6 4.8 6-4.8',
  house: 'M3 8l9-5.5L21 8zM6 11v7M10 11v7M14 11v7M18 11v7M3 21h18',
  quill: 'M21 3C12 3 6 8 6 18c10 0 14.5-6 15-15zM3 21L15.5 8.5M10 14h7.5',
};

interface GlyphGraphicProps extends Placement {
  name: keyof typeof GLYPH_PATHS;
  color: ColorValue;
  strokeWidth: number | string;
}

/** The props that these icons have in common with Lucide's. */
interface IconProps {
  size?: number | string;
  color?: ColorValue;
  strokeWidth?: number | string;
}

export function GlyphGraphic({ name, color, strokeWidth, ...placement }: GlyphGraphicProps): ReactElement {
  const offset = -GRID_SIZE / 2;
  return (
    <G transform={`${buildPlacementTransform(placement, GRID_SIZE)} translate(${offset} ${offset})`}>
      <Path d={GLYPH_PATHS[name]} {...LINE_PROPS} stroke={color} strokeWidth={strokeWidth} />
    </G>
  );
}

function GlyphIcon(props: IconProps & Pick<GlyphGraphicProps, 'name'>): ReactElement {
  const { colors } = useTheme();
  const { name, color = colors.ink, strokeWidth = 1.6 } = props;
  const size = Number(props.size ?? GRID_SIZE);
  return (
    <Drawing width={size} height={size}>
      <GlyphGraphic name={name} {...getCenteredPlacement(size)} color={color} strokeWidth={strokeWidth} />
    </Drawing>
  );
}

export function PipeIcon(props: IconProps): ReactElement {
  return <GlyphIcon {...props} name="pipe" />;
}

export function TinIcon(props: IconProps): ReactElement {
  return <GlyphIcon {...props} name="tin" />;
}

export function LeafIcon(props: IconProps): ReactElement {
  return <GlyphIcon {...props} name="leaf" />;
}
