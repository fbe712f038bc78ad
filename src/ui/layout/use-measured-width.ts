import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

interface MeasureProps {
  ref: RefObject<View | null>;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** The width of the view that receives the returned props. It is 0 in the first render, which is never painted. */
export function useMeasuredWidth(): [number, MeasureProps] {
  const ref = useRef<View>(null);
  const [width, setWidth] = useState(0);

  useLayoutEffect(() => setWidth(ref.current?.offsetWidth ?? 0), []);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A covered screen reports a width of 0 in browsers.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }

  return [width, { ref, onLayout: handleLayout }];
}
