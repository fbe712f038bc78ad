import { dequal } from 'dequal';
import { memo, useId, useMemo, type ReactElement } from 'react';
import { Defs, G, Mask, Path, Rect } from 'react-native-svg';
import { getCountryName } from '../../domain/catalog/countries';
import type { WallClockTime } from '../../domain/dates/calendar-date';
import { useTheme } from '../theme/theme-context';
import { Drawing } from './drawing';
import { buildPlacementTransform, getCenteredPlacement, LINE_PROPS, type Placement } from './geometry';
import { GlyphGraphic } from './glyphs';
import { Lettering } from './lettering';
import { getStampShape, type StampShape } from './stamp-shapes';
import {
  buildWearPath,
  formatStampCountry,
  formatStampDate,
  formatStampHouse,
  getStampInk,
  getStampTilt,
  STAMP_BOX_SIZE,
  STAMP_CAPTION,
  STAMP_OVERFLOW_RATIO,
} from './stamp-style';

const MASK_BOX = { x: -105, y: -105, width: 210, height: 210 };

export interface StampFacts {
  code: string;
  /** Empty when the blend has no house. */
  house: string;
  /** An ISO 3166-1 alpha-2 code. */
  country: string | null;
  tastedAt: WallClockTime;
}

export interface StampProps {
  facts: StampFacts;
  size: number;
}

function WornLines({ shape, code, color }: { shape: StampShape; code: string; color: string }): ReactElement {
  const maskId = useId();
  const wearPath = useMemo(() => buildWearPath(code), [code]);
  return (
    <G>
      <Defs>
        <Mask id={maskId} maskUnits="userSpaceOnUse" {...MASK_BOX}>
          <Rect {...MASK_BOX} fill="white" />
          <Path d={wearPath} fill="black" />
        </Mask>
      </Defs>
      <G mask={`url(#${maskId})`} {...LINE_PROPS} stroke={color}>
        <Path d={shape.border.outer} strokeWidth={3.4} />
        <Path d={shape.border.inner} strokeWidth={1} />
        <Path d={shape.rules} strokeWidth={1.2} />
      </G>
    </G>
  );
}

export function StampGraphic({ facts, ...placement }: StampProps & Placement): ReactElement {
  const color = useTheme().stampInks[getStampInk(facts.house)];
  const shape = getStampShape(facts.country);
  return (
    <G
      transform={`${buildPlacementTransform(placement, STAMP_BOX_SIZE)} rotate(${getStampTilt(facts.code)})`}
    >
      <WornLines shape={shape} code={facts.code} color={color} />
      {shape.diamonds !== undefined && <Path d={shape.diamonds} fill={color} />}
      {shape.leaf && <GlyphGraphic name="leaf" {...shape.leaf} color={color} strokeWidth={1.2} />}
      {shape.caption && <Lettering text={STAMP_CAPTION} layout={shape.caption} color={color} />}
      <Lettering text={formatStampHouse(facts.house)} layout={shape.house} color={color} />
      <Lettering text={formatStampDate(facts.tastedAt)} layout={shape.date} color={color} />
      <Lettering text={facts.code} layout={shape.code} color={color} />
      <Lettering text={formatStampCountry(facts.country)} layout={shape.country} color={color} />
    </G>
  );
}

function describeStamp({ code, house, country, tastedAt }: StampFacts): string {
  const parts = [`Stamp ${code}`, house, country && getCountryName(country), formatStampDate(tastedAt)];
  return parts.filter(Boolean).join(', ');
}

export const Stamp = memo(function Stamp({ facts, size }: StampProps): ReactElement {
  return (
    <Drawing width={size} height={size} overflow={size * STAMP_OVERFLOW_RATIO} label={describeStamp(facts)}>
      <StampGraphic facts={facts} {...getCenteredPlacement(size)} />
    </Drawing>
  );
}, dequal);
