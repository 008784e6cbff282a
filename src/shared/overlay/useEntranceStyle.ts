import { useEffect } from 'react';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/theme';

/** Fades a view in on mount while it rises by `distance`. Reduced motion skips the animation. */
export function useEntranceStyle(distance: number) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: MOTION_DURATION_MS })), [progress]);
  return useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));
}
