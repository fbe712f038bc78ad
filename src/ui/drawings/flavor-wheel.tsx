import { dequal } from 'dequal';
import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { FAMILIES, MAX_INTENSITY, WHEEL_LABELS, type WheelId } from '../../domain/flavors/flavor-wheels';
import { useTheme } from '../theme/theme-context';
import { Drawing } from './drawing';
import { buildPlacementTransform, getCenteredPlacement, type Placement } from './geometry';
import { getWedges, WHEEL_BOX_SIZE, type Wedge } from './wheel-geometry';

export interface WheelValues {
  wheel: WheelId;
  /** From 0 to 3, in the order of `FAMILIES[wheel]`. */
  intensities: readonly number[];
}

/** The number of filled cells. An average or an estimate is rounded to the nearest level. */
export function getIntensityLevel(intensities: readonly number[], familyIndex: number): number {
  return Math.round(intensities[familyIndex] ?? 0);
}

/** For example, "Aroma wheel: Smoky 3 of 3, Woody 2 of 3". */
export function describeWheel({ wheel, intensities }: WheelValues): string {
  const scores = FAMILIES[wheel]
    .map(({ label }, index) => ({ label, level: getIntensityLevel(intensities, index) }))
    .filter(({ level }) => level > 0)
    .sort((left, right) => right.level - left.level)
    .map(({ label, level }) => `${label} ${level} of ${MAX_INTENSITY}`);
  return `${WHEEL_LABELS[wheel]} wheel: ${scores.join(', ') || 'nothing noted'}`;
}

/** The rings of cells, centered on the origin. Cells of one color share a path, to limit native views. */
export function WheelCells({
  wheel,
  intensities,
  variant,
}: WheelValues & { variant: keyof Wedge['cells'] }): ReactElement {
  const { colors, familyColors } = useTheme();
  const paths = getWedges(wheel).map(({ family, cells }, index) => {
    const level = getIntensityLevel(intensities, index);
    return {
      familyId: family.id,
      filled: cells[variant].slice(0, level).join(''),
      empty: cells[variant].slice(level).join(''),
    };
  });
  return (
    <G>
      <Path d={paths.map(({ empty }) => empty).join('')} fill={colors.well} />
      {paths
        .filter(({ filled }) => filled !== '')
        .map(({ familyId, filled }) => (
          <Path key={familyId} d={filled} fill={familyColors[familyId]} />
        ))}
    </G>
  );
}

export function FlavorWheelGraphic({
  wheel,
  intensities,
  ...placement
}: WheelValues & Placement): ReactElement {
  return (
    <G transform={buildPlacementTransform(placement, WHEEL_BOX_SIZE)}>
      <WheelCells wheel={wheel} intensities={intensities} variant="display" />
    </G>
  );
}

export const FlavorWheel = memo(function FlavorWheel({
  size,
  ...values
}: WheelValues & { size: number }): ReactElement {
  return (
    <Drawing width={size} height={size} label={describeWheel(values)}>
      <FlavorWheelGraphic {...values} {...getCenteredPlacement(size)} />
    </Drawing>
  );
}, dequal);
