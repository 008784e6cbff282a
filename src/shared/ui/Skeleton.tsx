import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { spacing, useTheme } from '@/theme';

import { Card } from './Card';
import { Column, Row } from './Layout';

const PULSE_DURATION_MS = 800;

function SkeletonBlock({ width, height }: { width: DimensionValue; height: number }) {
  const backgroundColor = useTheme().colors.track;
  return (
    <View style={{ width, height, backgroundColor, borderRadius: Math.min(height / 2, 10) }} />
  );
}

export function SkeletonCard() {
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <SkeletonBlock width={40} height={40} />
        <Column grow gap="sm">
          <SkeletonBlock width="55%" height={14} />
          <SkeletonBlock width="40%" height={12} />
          <SkeletonBlock width="80%" height={12} />
        </Column>
      </Row>
    </Card>
  );
}

/** Pulsing placeholder cards. */
export function Skeleton({ cardCount = 5 }: { cardCount?: number }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: spacing.sm }, pulse]}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <SkeletonCard key={index} />
      ))}
    </Animated.View>
  );
}
