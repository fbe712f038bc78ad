import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, type EasingFunction } from 'react-native';
import { Stamp, type StampProps } from '../../../ui/drawings/stamp';

/** The stages of the animation, as values of `motion`. */
const [RAISED, CONTACT, AT_REST] = [0, 1, 2];

/** A phone first slides the page in, which would hide the stamp's fall. */
const START_DELAY_MS = Platform.select({ native: 350, default: 0 });
const RAISED_OPACITY = 0.15;

/** In memory rather than in the URL, so that neither Back nor a reload replays the animation. */
let pageIdToAnimate: string | null = null;

export function requestStampAnimation(pageId: string): void {
  pageIdToAnimate = pageId;
}

function animateTo(
  value: Animated.Value,
  toValue: number,
  duration: number,
  easing: EasingFunction,
): Promise<unknown> {
  const animation = Animated.timing(value, {
    toValue,
    duration,
    easing,
    useNativeDriver: Platform.OS !== 'web',
  });
  return new Promise((resolve) => animation.start(resolve));
}

async function playAnimation(motion: Animated.Value, opacity: Animated.Value): Promise<void> {
  const isMotionReduced = await AccessibilityInfo.isReduceMotionEnabled();
  const fallEasing = Easing.in(Easing.quad);
  if (isMotionReduced) {
    await animateTo(opacity, 1, 120, Easing.linear);
  } else {
    motion.setValue(RAISED);
    opacity.setValue(RAISED_OPACITY);
    await Promise.all([animateTo(motion, CONTACT, 180, fallEasing), animateTo(opacity, 1, 180, fallEasing)]);
  }
  await Promise.allSettled([
    impactAsync(ImpactFeedbackStyle.Medium),
    animateTo(motion, AT_REST, 140, Easing.out(Easing.quad)),
  ]);
}

/** A page's stamp, which falls onto the page once, just after it is first saved. */
export function AnimatedStamp({ pageId, ...stampProps }: StampProps & { pageId: string }): ReactElement {
  const [motion] = useState(() => new Animated.Value(AT_REST));
  const [shouldAnimate] = useState(pageIdToAnimate === pageId);
  const [opacity] = useState(() => new Animated.Value(shouldAnimate ? 0 : 1));

  useEffect(() => {
    if (!shouldAnimate) return;
    // Never at once, because measuring the page can remount it once.
    const timeout = setTimeout(() => {
      pageIdToAnimate = null;
      void playAnimation(motion, opacity);
    }, START_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [shouldAnimate, motion, opacity]);

  const inputRange = [RAISED, CONTACT, AT_REST];
  const transform = [
    { scale: motion.interpolate({ inputRange, outputRange: [1.35, 0.97, 1] }) },
    { rotate: motion.interpolate({ inputRange, outputRange: ['-6deg', '0deg', '0deg'] }) },
  ];
  return (
    <Animated.View style={{ opacity, transform }}>
      <Stamp {...stampProps} />
    </Animated.View>
  );
}
