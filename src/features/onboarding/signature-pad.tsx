import type { Dispatch, ReactElement, SetStateAction } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import {
  buildStrokesPath,
  extendStroke,
  startStroke,
  type Stroke,
} from '../../domain/onboarding/signature-strokes';
import { LINE_PROPS } from '../../ui/drawings/geometry';
import { useTouchLocator } from '../../ui/drawings/use-touch-locator';
import { Text } from '../../ui/primitives/text';
import { createStylesHook, useTheme } from '../../ui/theme/theme-context';
import { RADII, SPACING } from '../../ui/theme/tokens';

interface SignaturePadProps {
  strokes: Stroke[];
  setStrokes: Dispatch<SetStateAction<Stroke[]>>;
  /** A scroll view around the pad must stop scrolling meanwhile: on iOS it would take over a vertical stroke. */
  onDrawingChange: (isDrawing: boolean) => void;
}

export function SignaturePad({ strokes, setStrokes, onDrawingChange }: SignaturePadProps): ReactElement {
  const styles = useStyles();
  const { stampInks } = useTheme();
  const { locateStart, locateTouch } = useTouchLocator();

  function handleGrant(event: GestureResponderEvent): boolean {
    const point = locateStart(event);
    setStrokes((current) => startStroke(current, point));
    onDrawingChange(true);
    // True blocks Android's native scrolling.
    return true;
  }

  function handleMove(event: GestureResponderEvent): void {
    const point = locateTouch(event);
    setStrokes((current) => extendStroke(current, point));
  }

  return (
    <View
      accessible
      role="img"
      aria-label="Signature pad"
      style={styles.pad}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
      onResponderRelease={() => onDrawingChange(false)}
      onResponderTerminate={() => onDrawingChange(false)}
    >
      <View style={styles.baseline}>
        <Text variant="label" color="ink2">
          Signature of holder
        </Text>
      </View>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Path d={buildStrokesPath(strokes)} {...LINE_PROPS} stroke={stampInks.blue} strokeWidth={2.4} />
      </Svg>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  pad: {
    height: 220,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADII.page,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.page,
    // Touch coordinates are relative to the touched view, which must therefore be the pad itself.
    pointerEvents: 'box-only',
    touchAction: 'none',
    userSelect: 'none',
  },
  baseline: { margin: SPACING.gutter, paddingTop: SPACING.sm, borderTopWidth: 1, borderColor: colors.rule },
}));
