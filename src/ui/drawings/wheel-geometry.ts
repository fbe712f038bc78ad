import { arc } from 'd3-shape';
import { FAMILIES, MAX_INTENSITY, type FlavorFamily, type WheelId } from '../../domain/flavors/flavor-wheels';
import { memoizeByIdentity } from '../../domain/memoize';
import { toDegrees, toRadians, type Point } from './geometry';

/** An annulus centered on the origin, with a constant `gap` between its sectors. */
interface Ring {
  innerRadius: number;
  outerRadius: number;
  gap: number;
}

export const WHEEL_BOX_SIZE = 116;
export const PICKER_BOX_SIZE = 358;

const DISPLAY_CELLS: Ring = { innerRadius: 16.25, outerRadius: 58, gap: 1.5 };
const PICKER_CELLS: Ring = { innerRadius: 28, outerRadius: 85, gap: 2 };
const PICKER_LABEL: Ring = { innerRadius: 89, outerRadius: 167, gap: 2 };
const PICKER_RIM: Ring = { innerRadius: 168, outerRadius: 173, gap: 2 };
const SELECTED_LABEL: Ring = { innerRadius: 89, outerRadius: 173, gap: 2 };
const SELECTED_RIM: Ring = { innerRadius: 174, outerRadius: 179, gap: 2 };

/** The paths of one family. */
export interface Wedge {
  family: FlavorFamily;
  /** The center line, in degrees clockwise from the top. */
  angle: number;
  /** One path per intensity level, from the center outward. */
  cells: { display: string[]; picker: string[] };
  unselected: { label: string; rim: string };
  selected: { label: string; rim: string };
}

function buildSectorPath({ innerRadius, outerRadius, gap }: Ring, angle: number, span: number): string {
  const startAngle = toRadians(angle - span / 2);
  const endAngle = toRadians(angle + span / 2);
  const buildArc = arc().padRadius(outerRadius);
  return buildArc({ innerRadius, outerRadius, startAngle, endAngle, padAngle: gap / outerRadius }) ?? '';
}

function splitRing({ innerRadius, outerRadius, gap }: Ring): Ring[] {
  const pitch = (outerRadius - innerRadius + gap) / MAX_INTENSITY;
  return Array.from({ length: MAX_INTENSITY }, (_, level) => ({
    innerRadius: innerRadius + level * pitch,
    outerRadius: innerRadius + (level + 1) * pitch - gap,
    gap,
  }));
}

const getFamilyWedges = memoizeByIdentity((families: FlavorFamily[]): Wedge[] => {
  const span = 360 / families.length;
  return families.map((family, index) => {
    const angle = index * span;
    const buildPath = (ring: Ring): string => buildSectorPath(ring, angle, span);
    return {
      family,
      angle,
      cells: {
        display: splitRing(DISPLAY_CELLS).map(buildPath),
        picker: splitRing(PICKER_CELLS).map(buildPath),
      },
      unselected: { label: buildPath(PICKER_LABEL), rim: buildPath(PICKER_RIM) },
      selected: { label: buildPath(SELECTED_LABEL), rim: buildPath(SELECTED_RIM) },
    };
  });
});

export function getWedges(wheel: WheelId): Wedge[] {
  return getFamilyWedges(FAMILIES[wheel]);
}

/** The family under `point`, which is relative to the top left corner of a picker of `size`. */
export function findFamilyAtPoint(wheel: WheelId, point: Point, size: number): FlavorFamily | undefined {
  const x = point.x - size / 2;
  const y = point.y - size / 2;
  const radius = (Math.hypot(x, y) * PICKER_BOX_SIZE) / size;
  if (radius < PICKER_CELLS.innerRadius || radius > SELECTED_RIM.outerRadius) return undefined;
  const families = FAMILIES[wheel];
  const angle = toDegrees(Math.atan2(x, -y)) + 360;
  return families[Math.round((angle / 360) * families.length) % families.length];
}
