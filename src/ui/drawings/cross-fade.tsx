import { useLayoutEffect, useState, type ReactElement } from 'react';
import { Animated, Platform, StyleSheet } from 'react-native';

const FADE_DURATION_MS = 160;

interface CrossFadeProps {
  /** A change of key starts a fade. */
  contentKey: string;
  children: ReactElement;
}

/** Shows new `children` at once, under a copy of the previous ones that fades out. */
export function CrossFade({ contentKey, children }: CrossFadeProps): ReactElement {
  const [opacity] = useState(() => new Animated.Value(0));
  const [current, setCurrent] = useState({ contentKey, children });
  const [previousChildren, setPreviousChildren] = useState<ReactElement | null>(null);
  if (contentKey !== current.contentKey) {
    setPreviousChildren(current.children);
    setCurrent({ contentKey, children });
  }

  useLayoutEffect(() => {
    if (!previousChildren) return;
    opacity.setValue(1);
    const animation = Animated.timing(opacity, {
      toValue: 0,
      duration: FADE_DURATION_MS,
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [opacity, previousChildren]);

  return (
    <>
      {children}
      <Animated.View style={[styles.overlay, { opacity }]}>{previousChildren}</Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
