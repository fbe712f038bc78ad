import { scaleLinear } from 'd3-scale';
import { useId, type ReactElement } from 'react';
import { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';
import { MAX_INTENSITY } from '../../domain/flavors/flavor-wheels';
import { useTheme } from '../theme/theme-context';
import { Drawing } from './drawing';
import { FlavorWheelGraphic } from './flavor-wheel';
import { buildPlacementTransform, getCenteredPlacement, getPolarPoint, LINE_PROPS } from './geometry';
import { getLabelledWheelLayout, LabelledWheelGraphic } from './labelled-wheel';
import { getWedges, WHEEL_BOX_SIZE, type Wedge } from './wheel-geometry';

const OUTER_RADIUS = WHEEL_BOX_SIZE / 2;
const HOLE_RADIUS = 0.28 * OUTER_RADIUS;
const toRadius = scaleLinear([0, MAX_INTENSITY], [HOLE_RADIUS, OUTER_RADIUS]).clamp(true);

const ILLUSTRATION_FILL_VALUES = [3, 2, 2, 3, 1, 1, 1, 2, 1, 2, 3, 2, 1, 1, 2, 2, 1];
const ILLUSTRATION_OUTLINE_VALUES = [3, 3, 2, 2, 1, 1, 1, 3, 1, 1, 2, 2, 2, 1, 1, 2, 2];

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

/** A stepped outline at one value per family. Its paper-colored edge keeps it visible on every fill. */
function Outline({ values }: { values: readonly number[] }): ReactElement {
  const { colors } = useTheme();
  const wedges = getWedges('aroma');
  const halfSpan = 180 / wedges.length;
  const arcs = wedges.map(({ angle }, index) => {
    const radius = toRadius(values[index] ?? 0);
    const start = getPolarPoint(radius, angle - halfSpan);
    const end = getPolarPoint(radius, angle + halfSpan);
    return `${start.x} ${start.y}A${radius} ${radius} 0 0 1 ${end.x} ${end.y}`;
  });
  const path = `M${arcs.join('L')}Z`;
  return (
    <G {...LINE_PROPS}>
      <Path d={path} stroke={colors.paper} strokeWidth={2.2} />
      <Path d={path} stroke={colors.ink} strokeWidth={0.9} />
    </G>
  );
}

interface ComparisonWheelProps {
  label: string;
  width: number;
  /** From 0 to 3, one per aroma family in wheel order, as are `outlineValues`. */
  fillValues: readonly number[];
  outlineValues: readonly number[] | null;
}

/** A labelled aroma wheel filled to exact values, with a second set of values drawn over it as an outline. */
export function ComparisonWheel({
  label,
  width,
  fillValues,
  outlineValues,
}: ComparisonWheelProps): ReactElement {
  const { height, fontSize, ...placement } = getLabelledWheelLayout('aroma', width);
  return (
    <Drawing width={width} height={height} label={label}>
      <LabelledWheelGraphic
        {...placement}
        wheel="aroma"
        intensities={fillValues.map(Math.floor)}
        fontSize={fontSize}
      />
      <G transform={buildPlacementTransform(placement, WHEEL_BOX_SIZE)}>
        {getWedges('aroma').map((wedge, index) => (
          <PartialCell key={wedge.family.id} wedge={wedge} value={fillValues[index] ?? 0} />
        ))}
        {outlineValues && <Outline values={outlineValues} />}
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
        <Outline values={ILLUSTRATION_OUTLINE_VALUES} />
      </G>
    </Drawing>
  );
}
