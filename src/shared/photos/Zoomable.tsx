import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/theme';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface ZoomableProps {
  /** Called with 1 for a swipe to the left and -1 for one to the right, unless zoomed. */
  onSwipe: (step: number) => void;
  children: ReactNode;
}

/** Zooms `children` with a pinch or a double tap, and pans them while zoomed. */
export function Zoomable({ onSwipe, children }: ZoomableProps) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function clampOffset(offset: number, size: number): number {
    'worklet';
    const maxOffset = (size * (scale.get() - 1)) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  }

  const pinch = Gesture.Pinch().onChange(event => {
    scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan().onChange(event => {
    offsetX.set(clampOffset(offsetX.get() + event.changeX, width));
    offsetY.set(clampOffset(offsetY.get() + event.changeY, height));
  });
  const swipe = Gesture.Pan()
    .maxPointers(1)
    .runOnJS(true)
    .onEnd(({ translationX }, isCompleted) => {
      if (!isCompleted || scale.get() > 1 || Math.abs(translationX) < MIN_SWIPE_DISTANCE) return;
      onSwipe(translationX < 0 ? 1 : -1);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(nextScale, { duration: MOTION_DURATION_MS }));
    });
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width) },
      { translateY: clampOffset(offsetY.get(), height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, swipe, doubleTap)}>
      <Animated.View style={styles.frame}>
        <Animated.View style={[styles.content, transformStyle]}>{children}</Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
