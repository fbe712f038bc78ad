import { scaleLinear } from 'd3-scale';
import { useId, type ReactElement } from 'react';
import { Circle, ClipPath, Defs, G, Path, Polygon } from 'react-native-svg';
import { MAX_INTENSITY } from '../../domain/flavors/flavor-wheels';
import { useTheme } from '../theme/theme-context';
import { Drawing } from './drawing';
import { FlavorWheelGraphic } from './flavor-wheel';
import { buildPlacementTransform, getCenteredPlacement, getPolarPoint, LINE_PROPS } from './geometry';
import { LabelledWheelGraphic } from './labelled-wheel';
import { getWedges, WHEEL_BOX_SIZE, type Wedge } from './wheel-geometry';

/** Proportions of the drawing's width. */
const LAYOUT = { height: 0.8, diameter: 0.6375, fontSize: 0.0375 };
const OUTER_RADIUS = WHEEL_BOX_SIZE / 2;
const HOLE_RADIUS = 0.28 * OUTER_RADIUS;
const toRadius = scaleLinear([0, MAX_INTENSITY], [HOLE_RADIUS, OUTER_RADIUS]).clamp(true);

const ILLUSTRATION_FILL_VALUES = [3, 2, 2, 3, 1, 1, 1, 2, 1, 2, 3, 2, 1, 1, 2, 2, 1];
const ILLUSTRATION_LINE_VALUES = [2.5, 2.6, 1.6, 2, 2, 1.4, 1.5, 2.5, 1.6, 1.5, 2, 2.6, 2, 1.4, 1.5, 2.4, 2];

/** The cell in which a fractional `value` ends, filled up to that value. */
function PartialCell({ wedge, value }: { wedge: Wedge; value: number }): ReactElement | null {
  const { familyColors } = useTheme();
  const clipId = useId();
  if (Number.isInteger(value)) return null;
  return (
    <G>
      <Defs>
        <ClipPath id={clipId}>
          <Circle r={toRadius(value)} />
        </ClipPath>
      </Defs>
      <Path
        d={wedge.cells.display[Math.floor(value)]}
        fill={familyColors[wedge.family.id]}
        clipPath={`url(#${clipId})`}
      />
    </G>
  );
}

/** A closed line through one value per family. Its paper-colored edge keeps it visible on every fill. */
function OverlayLine({ values }: { values: readonly number[] }): ReactElement {
  const { colors } = useTheme();
  const vertices = getWedges('aroma').map(({ family, angle }, index) => {
    const value = values[index] ?? 0;
    return { familyId: family.id, value, ...getPolarPoint(toRadius(value), angle) };
  });
  const points = vertices.map(({ x, y }) => `${x},${y}`).join(' ');
  return (
    <G>
      <Polygon {...LINE_PROPS} points={points} stroke={colors.paper} strokeWidth={2} />
      <Polygon {...LINE_PROPS} points={points} stroke={colors.ink} strokeWidth={0.9} />
      {vertices
        .filter(({ value }) => value > 0)
        .map(({ familyId, x, y }) => (
          <Circle
            key={familyId}
            cx={x}
            cy={y}
            r={2}
            fill={colors.ink}
            stroke={colors.paper}
            strokeWidth={0.7}
          />
        ))}
    </G>
  );
}

interface ComparisonWheelProps {
  label: string;
  width: number;
  /** From 0 to 3, one per aroma family in wheel order, as are `lineValues`. */
  fillValues: readonly number[];
  lineValues: readonly number[] | null;
}

/** A labelled aroma wheel filled to exact values, with a second set of values drawn over it as a line. */
export function ComparisonWheel({
  label,
  width,
  fillValues,
  lineValues,
}: ComparisonWheelProps): ReactElement {
  const height = LAYOUT.height * width;
  const placement = { x: width / 2, y: height / 2, size: LAYOUT.diameter * width };
  return (
    <Drawing width={width} height={height} label={label}>
      <LabelledWheelGraphic
        {...placement}
        wheel="aroma"
        intensities={fillValues.map(Math.floor)}
        fontSize={LAYOUT.fontSize * width}
      />
      <G transform={buildPlacementTransform(placement, WHEEL_BOX_SIZE)}>
        {getWedges('aroma').map((wedge, index) => (
          <PartialCell key={wedge.family.id} wedge={wedge} value={fillValues[index] ?? 0} />
        ))}
        {lineValues && <OverlayLine values={lineValues} />}
      </G>
    </Drawing>
  );
}

/** A decorative `ComparisonWheel` without labels. It shows no real blend. */
export function ComparisonIllustration({ size }: { size: number }): ReactElement {
  const placement = getCenteredPlacement(size);
  return (
    <Drawing width={size} height={size}>
      <FlavorWheelGraphic {...placement} wheel="aroma" intensities={ILLUSTRATION_FILL_VALUES} />
      <G transform={buildPlacementTransform(placement, WHEEL_BOX_SIZE)}>
        <OverlayLine values={ILLUSTRATION_LINE_VALUES} />
      </G>
    </Drawing>
  );
}
