import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Path, Rect, Text } from 'react-native-svg';
import type { ZoneLines } from '../../domain/journal/machine-readable-zone';
import { GuillocheBandGraphic } from '../drawings/guilloche';
import { measureMonoCharacter } from '../drawings/text-layout';
import { ThemeContext } from '../theme/theme-context';
import { LIGHT_THEME } from '../theme/themes';
import { FONTS } from '../theme/tokens';
import { TextLines } from './image-text';

const { colors } = LIGHT_THEME;

export const IMAGE_SIZE = { width: 540, height: 675 };
export const CONTENT = { left: 42, center: 270, right: 498, width: 456 };
export const ZONE_LINE_LENGTH = 44;

const PAPER = { left: 14, right: 526, bottom: 645, width: 512 };
/** Ends under the cover, so that antialiasing leaves no light fringe around the image. */
const BACKGROUND_BOX = { x: 7, y: 7, width: 526, height: 661 };
const ZONE_FONT_SIZE = 12;
const HEALTH_STATEMENT = 'A private record, for adults. Tobacco is addictive and harms health.';

export interface ShareImageProps {
  /** The width on screen. A multiple of 4 gives a whole-number height, which a native Svg requires. */
  width: number;
  ref?: Ref<Svg>;
}

interface ImageFrameProps extends ShareImageProps {
  label: string;
  paperTop: number;
  zoneLines: ZoneLines;
  /** Drawn on the cover, above `paperTop`. */
  header?: ReactNode;
  children: ReactNode;
}

/** The cover with a cutout for the paper. Drawn over the content, it also crops the guilloche. */
function buildCoverPath(paperTop: number): string {
  const { left, right, bottom } = PAPER;
  return (
    `M0 0H${IMAGE_SIZE.width}V${IMAGE_SIZE.height}H0Z` +
    `M${left + 4} ${paperTop}H${right - 16}a16 16 0 0 1 16 16V${bottom - 16}a16 16 0 0 1 -16 16` +
    `H${left + 4}a4 4 0 0 1 -4 -4V${paperTop + 4}a4 4 0 0 1 4 -4Z`
  );
}

function MachineReadableZone({ lines }: { lines: ZoneLines }): ReactElement {
  const lettersWidth = ZONE_LINE_LENGTH * ZONE_FONT_SIZE * measureMonoCharacter('<');
  const letterSpacing = (CONTENT.width - lettersWidth) / (ZONE_LINE_LENGTH - 1);
  return (
    <G>
      <GuillocheBandGraphic x={PAPER.left} y={583} width={PAPER.width} height={12} />
      {lines.map((line, index) => (
        <Text
          key={index}
          x={CONTENT.left}
          y={614 + index * 17}
          fontFamily={FONTS.mono}
          fontSize={ZONE_FONT_SIZE}
          letterSpacing={letterSpacing}
          fill={colors.ink2}
        >
          {line}
        </Text>
      ))}
    </G>
  );
}

export function Perforation({ y }: { y: number }): ReactElement {
  return (
    <Line x1={PAPER.left} x2={PAPER.right} y1={y} y2={y} stroke={colors.edge} strokeDasharray={[6, 5]} />
  );
}

/** The single Svg of a share image, always in the light theme. */
export function ImageFrame({
  ref,
  width,
  label,
  paperTop,
  zoneLines,
  header,
  children,
}: ImageFrameProps): ReactElement {
  const height = (width * IMAGE_SIZE.height) / IMAGE_SIZE.width;
  return (
    <ThemeContext value={LIGHT_THEME}>
      <View accessible role="img" aria-label={label} style={{ width, height }}>
        <Svg ref={ref} width={width} height={height} viewBox={`0 0 ${IMAGE_SIZE.width} ${IMAGE_SIZE.height}`}>
          <Rect {...BACKGROUND_BOX} fill={colors.page} />
          {children}
          <MachineReadableZone lines={zoneLines} />
          <Path d={buildCoverPath(paperTop)} fill={colors.cover} fillRule="evenodd" />
          {header}
          <TextLines
            lines={[HEALTH_STATEMENT]}
            x={CONTENT.center}
            y={664}
            textAnchor="middle"
            fontFamily={FONTS.sans}
            fontSize={11}
            fill={colors.foil}
          />
        </Svg>
      </View>
    </ThemeContext>
  );
}
