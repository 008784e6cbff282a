import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS, radius, type Tone, useTheme } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  tone?: Tone | 'hero';
  height?: number;
}

export function ProgressBar({ fraction, label, tone = 'success', height = 8 }: ProgressBarProps) {
  const { colors, tones } = useTheme();
  const percent = Math.round(Math.min(Math.max(fraction || 0, 0), 1) * 100);
  const animatedWidth = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: MOTION_DURATION_MS }),
  }));
  const trackColor = tone === 'hero' ? colors.heroTile : colors.track;
  const fillColor = tone === 'hero' ? colors.heroProgress : tones[tone].graphic;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height, backgroundColor: trackColor }]}
    >
      <Animated.View
        style={[styles.track, { height, backgroundColor: fillColor }, animatedWidth]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ track: { borderRadius: radius.pill, overflow: 'hidden' } });
