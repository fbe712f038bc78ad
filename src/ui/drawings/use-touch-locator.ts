import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';
import type { Point } from './geometry';

interface TouchLocator {
  /** Call it with the first event of each gesture. */
  locateStart: (event: GestureResponderEvent) => Point;
  locateTouch: (event: GestureResponderEvent) => Point;
}

/**
 * Locates touches in the view where their gesture began. After the first event, Android measures `locationX` and
 * `locationY` from whichever view is under the finger.
 */
export function useTouchLocator(): TouchLocator {
  const origin = useRef<Point>({ x: 0, y: 0 });

  function locateTouch({ nativeEvent }: GestureResponderEvent): Point {
    return { x: nativeEvent.pageX - origin.current.x, y: nativeEvent.pageY - origin.current.y };
  }

  function locateStart(event: GestureResponderEvent): Point {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    origin.current = { x: pageX - locationX, y: pageY - locationY };
    return locateTouch(event);
  }

  return { locateStart, locateTouch };
}
