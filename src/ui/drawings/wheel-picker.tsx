import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import { G, Path } from 'react-native-svg';
import { MAX_INTENSITY, WHEEL_LABELS, type FamilyId, type WheelId } from '../../domain/flavors/flavor-wheels';
import { Touchable } from '../primitives/touchable';
import { useTheme } from '../theme/theme-context';
import { RADII } from '../theme/tokens';
import { CrossFade } from './cross-fade';
import { Drawing } from './drawing';
import { getIntensityLevel } from './flavor-wheel';
import { buildPlacementTransform, getCenteredPlacement, type Point } from './geometry';
import { useTouchLocator } from './use-touch-locator';
import { findFamilyAtPoint, getWedges, PICKER_BOX_SIZE, type Wedge } from './wheel-geometry';
import { getLabelLayout, WheelPickerFace, type WheelPickerFaceProps } from './wheel-picker-face';

/** A tab covers its label and stays inside its wedge, so it cannot take a touch from a neighbor. */
const TAB_WIDTH = 76;
const TAB_HEIGHT = 32;
const PRESSED_OPACITY = 0.14;

interface WheelPickerProps extends WheelPickerFaceProps {
  onSelectFamily: (familyId: FamilyId) => void;
}

function getTabStyle(wheel: WheelId, angle: number, size: number): ViewStyle {
  const scale = size / PICKER_BOX_SIZE;
  const { center, rotation } = getLabelLayout(wheel, angle);
  return {
    left: size / 2 + (center.x - TAB_WIDTH / 2) * scale,
    top: size / 2 + (center.y - TAB_HEIGHT / 2) * scale,
    width: TAB_WIDTH * scale,
    height: TAB_HEIGHT * scale,
    transform: [{ rotate: `${rotation}deg` }],
  };
}

function PressHighlight({ wedge, size }: { wedge: Wedge; size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.passThrough]}>
      <Drawing width={size} height={size}>
        <G transform={buildPlacementTransform(getCenteredPlacement(size), PICKER_BOX_SIZE)}>
          <Path d={wedge.unselected.label} fill={colors.ink} fillOpacity={PRESSED_OPACITY} />
        </G>
      </Drawing>
    </View>
  );
}

/**
 * Views are rectangular, so one surface resolves a touch to a wedge by its angle. A tab over each label
 * exposes the same choice to keyboards and screen readers.
 */
export function WheelPicker({ onSelectFamily, ...faceProps }: WheelPickerProps): ReactElement {
  const { wheel, intensities, selectedFamilyId, size } = faceProps;
  const [pressedFamilyId, setPressedFamilyId] = useState<FamilyId>();
  const { locateStart, locateTouch } = useTouchLocator();
  const wedges = getWedges(wheel);
  const pressedWedge = wedges.find(({ family }) => family.id === pressedFamilyId);

  function findFamilyId(point: Point): FamilyId | undefined {
    return findFamilyAtPoint(wheel, point, size)?.id;
  }

  function handleRelease(event: GestureResponderEvent): void {
    setPressedFamilyId(undefined);
    const familyId = findFamilyId(locateTouch(event));
    if (familyId) onSelectFamily(familyId);
  }

  return (
    <View style={{ width: size, height: size }}>
      <CrossFade key={size} contentKey={`${wheel}/${selectedFamilyId}/${intensities.join()}`}>
        <WheelPickerFace {...faceProps} />
      </CrossFade>
      {pressedWedge && <PressHighlight wedge={pressedWedge} size={size} />}
      <View
        collapsable={false}
        style={[StyleSheet.absoluteFill, styles.touchSurface]}
        onStartShouldSetResponder={() => true}
        onResponderGrant={(event) => setPressedFamilyId(findFamilyId(locateStart(event)))}
        onResponderMove={(event) => setPressedFamilyId(findFamilyId(locateTouch(event)))}
        onResponderRelease={handleRelease}
        onResponderTerminate={() => setPressedFamilyId(undefined)}
      />
      <View
        role="tablist"
        aria-label={`${WHEEL_LABELS[wheel]} families`}
        style={[StyleSheet.absoluteFill, styles.passThrough]}
      >
        {wedges.map(({ family, angle }, index) => (
          <Touchable
            key={family.id}
            role="tab"
            label={family.label}
            aria-selected={family.id === selectedFamilyId}
            accessibilityHint={`Scored ${getIntensityLevel(intensities, index)} of ${MAX_INTENSITY}`}
            onPressIn={() => setPressedFamilyId(family.id)}
            onPressOut={() => setPressedFamilyId(undefined)}
            onPress={() => onSelectFamily(family.id)}
            style={[styles.tab, getTabStyle(wheel, angle, size)]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'box-none' },
  touchSurface: { cursor: 'pointer' },
  tab: { position: 'absolute', borderRadius: RADII.chip },
});
