import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';

import { ENTRANCE_SPRING, ENTRANCE_START_SCALE } from '@/constants/motion';

/** Uses React Native's own Animated, which keeps Reanimated out of the web start-up bundle. */
export function SpringEntrance({ children }: { children: ReactNode }): ReactNode {
  const [scale] = useState(() => new Animated.Value(1));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      if (isMotionReduced) return;
      scale.setValue(ENTRANCE_START_SCALE);
      Animated.spring(scale, {
        ...ENTRANCE_SPRING,
        toValue: 1,
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    });
    return () => scale.stopAnimation();
  }, [scale]);
  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
}
