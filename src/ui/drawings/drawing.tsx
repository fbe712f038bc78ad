import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

interface DrawingProps {
  width: number;
  height: number;
  /** The accessible name. Without one, the drawing is decorative and hidden from screen readers. */
  label?: string;
  /** How far the content may extend past each edge, without affecting layout. */
  overflow?: number;
  children: ReactNode;
}

/** An SVG canvas in layout units, with its origin at the top left. */
export function Drawing({ width, height, label, overflow = 0, children }: DrawingProps): ReactElement {
  // A native Svg clips to its bounds, and truncates its width and height to integers.
  const canvasWidth = Math.ceil(width + 2 * overflow);
  const canvasHeight = Math.ceil(height + 2 * overflow);
  const canvas = (
    <View aria-hidden style={[styles.canvas, { top: -overflow, left: -overflow }]}>
      <Svg
        width={canvasWidth}
        height={canvasHeight}
        viewBox={`${-overflow} ${-overflow} ${canvasWidth} ${canvasHeight}`}
      >
        {children}
      </Svg>
    </View>
  );

  if (!label) return <View style={[styles.decorative, { width, height }]}>{canvas}</View>;
  return (
    <View accessible role="img" aria-label={label} style={{ width, height }}>
      {canvas}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', pointerEvents: 'none', userSelect: 'none' },
  decorative: { pointerEvents: 'none' },
});
