import { use, useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { ReducedMotionContext } from '@/contexts/ReducedMotionContext';

const ENTER_DURATION_MS = 240;
const EXIT_DURATION_MS = 160;

export interface Transition {
  /** 0 when hidden, 1 when shown. */
  readonly progress: Animated.Value;
  /** True while shown, and until the exit animation has ended. */
  readonly isMounted: boolean;
}

/** Animates in and out as `isVisible` changes. With reduced motion the change is immediate. */
export function useVisibilityTransition(isVisible: boolean): Transition {
  const [progress] = useState(() => new Animated.Value(0));
  const [isMounted, setIsMounted] = useState(isVisible);
  const isMotionReduced = use(ReducedMotionContext);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return undefined;
    const duration = isVisible ? ENTER_DURATION_MS : EXIT_DURATION_MS;
    const animation = Animated.timing(progress, {
      toValue: isVisible ? 1 : 0,
      duration: isMotionReduced ? 0 : duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start(({ finished }) => {
      if (finished && !isVisible) setIsMounted(false);
    });
    return animation.stop;
  }, [isVisible, isMounted, isMotionReduced, progress]);

  return { progress, isMounted };
}
