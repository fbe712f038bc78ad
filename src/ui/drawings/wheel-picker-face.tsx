import { dequal } from 'dequal';
import { memo, type ReactElement } from 'react';
import { G, Path, Text, type TextAnchor } from 'react-native-svg';
import type { FamilyId, WheelId } from '../../domain/flavors/flavor-wheels';
import { useTheme } from '../theme/theme-context';
import { FONTS } from '../theme/tokens';
import { Drawing } from './drawing';
import { getIntensityLevel, WheelCells, type WheelValues } from './flavor-wheel';
import { buildPlacementTransform, getCenteredPlacement, getPolarPoint, type Point } from './geometry';
import { getWedges, PICKER_BOX_SIZE, type Wedge } from './wheel-geometry';

const LABEL_CENTER_RADIUS = 128;
/** From the center of a radial label to its outer end. */
const RADIAL_LABEL_OFFSET = 32;
const FONT_SIZE = 13;
/** The smallest font size on screen, after scaling. */
const MIN_RENDERED_FONT_SIZE = 11;
const SCORED_TINT_OPACITY = 0.2;

export interface WheelPickerFaceProps extends WheelValues {
  selectedFamilyId: FamilyId | null;
  size: number;
}

interface LabelLayout {
  center: Point;
  rotation: number;
  anchorX: number;
  textAnchor: TextAnchor;
}

interface WedgeLabelProps {
  wheel: WheelId;
  wedge: Wedge;
  isScored: boolean;
  isSelected: boolean;
  fontSize: number;
}

/** Aroma labels are radial, and flipped on the left so that none is upside down. Taste labels are level. */
export function getLabelLayout(wheel: WheelId, angle: number): LabelLayout {
  const center = getPolarPoint(LABEL_CENTER_RADIUS, angle);
  if (wheel === 'tasteFeel') return { center, rotation: 0, anchorX: 0, textAnchor: 'middle' };
  if (angle < 180) return { center, rotation: angle - 90, anchorX: RADIAL_LABEL_OFFSET, textAnchor: 'end' };
  return { center, rotation: angle + 90, anchorX: -RADIAL_LABEL_OFFSET, textAnchor: 'start' };
}

function WedgeLabel({ wheel, wedge, isScored, isSelected, fontSize }: WedgeLabelProps): ReactElement {
  const { colors, familyColors } = useTheme();
  const familyColor = familyColors[wedge.family.id];
  const paths = isSelected ? wedge.selected : wedge.unselected;
  const { center, rotation, anchorX, textAnchor } = getLabelLayout(wheel, wedge.angle);
  return (
    <G>
      <Path d={paths.label} fill={isSelected ? colors.action : colors.page} />
      {isScored && !isSelected && (
        <Path d={paths.label} fill={familyColor} fillOpacity={SCORED_TINT_OPACITY} />
      )}
      <Path d={paths.rim} fill={familyColor} />
      <G transform={`translate(${center.x} ${center.y}) rotate(${rotation})`}>
        <Text
          x={anchorX}
          y={0.35 * fontSize}
          textAnchor={textAnchor}
          fontFamily={isScored || isSelected ? FONTS.sansSemibold : FONTS.sans}
          fontSize={fontSize}
          fill={isSelected ? colors.onAction : colors.ink}
        >
          {wedge.family.label}
        </Text>
      </G>
    </G>
  );
}

/** The picker's artwork, without its controls. */
export const WheelPickerFace = memo(function WheelPickerFace(props: WheelPickerFaceProps): ReactElement {
  const { wheel, intensities, selectedFamilyId, size } = props;
  const fontSize = Math.max(FONT_SIZE, (MIN_RENDERED_FONT_SIZE * PICKER_BOX_SIZE) / size);
  return (
    <Drawing width={size} height={size}>
      <G transform={buildPlacementTransform(getCenteredPlacement(size), PICKER_BOX_SIZE)}>
        <WheelCells wheel={wheel} intensities={intensities} variant="picker" />
        {getWedges(wheel).map((wedge, index) => (
          <WedgeLabel
            key={wedge.family.id}
            wheel={wheel}
            wedge={wedge}
            isScored={getIntensityLevel(intensities, index) > 0}
            isSelected={wedge.family.id === selectedFamilyId}
            fontSize={fontSize}
          />
        ))}
      </G>
    </Drawing>
  );
}, dequal);
