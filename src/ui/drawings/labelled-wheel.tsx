import { dequal } from 'dequal';
import { memo, type ReactElement } from 'react';
import { G, Text, type TextAnchor } from 'react-native-svg';
import type { WheelId } from '../../domain/flavors/flavor-wheels';
import { useTheme } from '../theme/theme-context';
import { FONTS } from '../theme/tokens';
import { Drawing } from './drawing';
import { describeWheel, FlavorWheelGraphic, getIntensityLevel, type WheelValues } from './flavor-wheel';
import { getPolarPoint, toRadians, type Placement, type Point } from './geometry';
import { getWedges } from './wheel-geometry';

/** The standalone drawing is designed at this width and scaled from it. */
const BASE_WIDTH = 320;
const BASE_FONT_SIZE = 12;
const BASE_LAYOUTS: Record<WheelId, { diameter: number; height: number }> = {
  aroma: { diameter: 204, height: 256 },
  tasteFeel: { diameter: 136, height: 184 },
};
/** Labels within this many degrees of the bottom sit side by side under the wheel. */
const BOTTOM_ANGLE_RANGE = 15;

function getLabelPosition(
  angle: number,
  radius: number,
  fontSize: number,
): Point & { textAnchor: TextAnchor } {
  const { x, y } = getPolarPoint(radius + 0.6 * fontSize, angle);
  if (angle === 0) return { x, y: y - 0.25 * fontSize, textAnchor: 'middle' };
  const textAnchor = angle < 180 ? 'start' : 'end';
  if (Math.abs(angle - 180) < BOTTOM_ANGLE_RANGE) return { x: 0.4 * x, y: y + fontSize, textAnchor };
  // Labels near the top and bottom move outward, to clear their neighbors.
  const cosine = Math.cos(toRadians(angle));
  return { x, y: y + fontSize * (0.35 - 0.4 * Math.sign(cosine) * cosine ** 4), textAnchor };
}

/** `size` is the diameter of the wheel; the labels extend beyond it. */
export function LabelledWheelGraphic(props: WheelValues & Placement & { fontSize: number }): ReactElement {
  const { wheel, intensities, x, y, size, fontSize } = props;
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${y})`}>
      <FlavorWheelGraphic wheel={wheel} intensities={intensities} x={0} y={0} size={size} />
      {getWedges(wheel).map(({ family, angle }, index) => {
        const isScored = getIntensityLevel(intensities, index) > 0;
        return (
          <Text
            key={family.id}
            {...getLabelPosition(angle, size / 2, fontSize)}
            fontFamily={isScored ? FONTS.sansSemibold : FONTS.sans}
            fontSize={fontSize}
            fill={isScored ? colors.ink : colors.ink2}
          >
            {family.label}
          </Text>
        );
      })}
    </G>
  );
}

/** The height of a labelled wheel that is `width` wide, and the wheel's placement and label size within it. */
export function getLabelledWheelLayout(
  wheel: WheelId,
  width: number,
): Placement & { fontSize: number; height: number } {
  const scale = width / BASE_WIDTH;
  const height = BASE_LAYOUTS[wheel].height * scale;
  return {
    height,
    x: width / 2,
    y: height / 2,
    size: BASE_LAYOUTS[wheel].diameter * scale,
    fontSize: BASE_FONT_SIZE * scale,
  };
}

export const LabelledWheel = memo(function LabelledWheel({
  width,
  ...values
}: WheelValues & { width: number }): ReactElement {
  const { height, ...layout } = getLabelledWheelLayout(values.wheel, width);
  return (
    <Drawing width={width} height={height} label={describeWheel(values)}>
      <LabelledWheelGraphic {...values} {...layout} />
    </Drawing>
  );
}, dequal);
