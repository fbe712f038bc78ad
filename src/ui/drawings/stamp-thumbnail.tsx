import { dequal } from 'dequal';
import { memo, type ReactElement, type ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import { getCountryAlpha3 } from '../../domain/catalog/countries';
import { formatStampSequence, parseStampCode } from '../../domain/journal/stamp';
import { useTheme } from '../theme/theme-context';
import { Drawing } from './drawing';
import { buildPlacementTransform, getCenteredPlacement, LINE_PROPS } from './geometry';
import { Lettering, type LetteringLayout } from './lettering';
import type { StampProps } from './stamp';
import { getStampShape } from './stamp-shapes';
import { getStampInk, getStampTilt, STAMP_OVERFLOW_RATIO } from './stamp-style';

const BOX_SIZE = 48;
const LETTERS_LAYOUT: LetteringLayout = { y: -0.4, fontSize: 12, tracking: 0.6, maxWidth: 30 };
const SEQUENCE_LAYOUT: LetteringLayout = { y: 9.2, fontSize: 8.5, tracking: 0.6, maxWidth: 26 };
const COUNTRY_LAYOUT: LetteringLayout = { ...LETTERS_LAYOUT, y: 4.2 };
const COUNTRY_TILT = -5;

interface ThumbnailFrameProps {
  country: string | null;
  size: number;
  tilt: number;
  color: string;
  children: ReactNode;
}

function ThumbnailFrame({ country, size, tilt, color, children }: ThumbnailFrameProps): ReactElement {
  const { thumbnailBorder, thumbnailTextOffset = 0 } = getStampShape(country);
  return (
    <Drawing width={size} height={size} overflow={size * STAMP_OVERFLOW_RATIO}>
      <G transform={`${buildPlacementTransform(getCenteredPlacement(size), BOX_SIZE)} rotate(${tilt})`}>
        <Path d={thumbnailBorder.outer} {...LINE_PROPS} stroke={color} strokeWidth={1.4} />
        <Path d={thumbnailBorder.inner} {...LINE_PROPS} stroke={color} strokeWidth={0.5} />
        <G transform={`translate(0 ${thumbnailTextOffset})`}>{children}</G>
      </G>
    </Drawing>
  );
}

export const StampThumbnail = memo(function StampThumbnail({ facts, size }: StampProps): ReactElement {
  const color = useTheme().stampInks[getStampInk(facts.house)];
  const { letters, sequence } = parseStampCode(facts.code);
  return (
    <ThumbnailFrame country={facts.country} size={size} tilt={getStampTilt(facts.code)} color={color}>
      <Lettering text={letters} layout={LETTERS_LAYOUT} color={color} />
      <Lettering text={formatStampSequence(sequence)} layout={SEQUENCE_LAYOUT} color={color} />
    </ThumbnailFrame>
  );
}, dequal);

/** The stamp shape of `country` (an alpha-2 code) around its alpha-3 code. Decorative. */
export function CountryStamp({ country, size }: { country: string; size: number }): ReactElement {
  const color = useTheme().stampInks.blue;
  return (
    <ThumbnailFrame country={country} size={size} tilt={COUNTRY_TILT} color={color}>
      <Lettering text={getCountryAlpha3(country)} layout={COUNTRY_LAYOUT} color={color} />
    </ThumbnailFrame>
  );
}
