import { type ReactNode, useEffect } from 'react';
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
const VALUE_WIDTHS = ['45%', '30%', '55%', '35%'] as const;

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

function SkeletonSection() {
  return (
    <Card style={{ gap: spacing.xl }}>
      {VALUE_WIDTHS.map(width => (
        <Row key={width} justify="space-between">
          <SkeletonBlock width="25%" height={12} />
          <SkeletonBlock width={width} height={14} />
        </Row>
      ))}
    </Card>
  );
}

function Pulse({ children }: { children: ReactNode }) {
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
      {children}
    </Animated.View>
  );
}

/** Stands in for a list. */
export function Skeleton({ cardCount = 5 }: { cardCount?: number }) {
  return (
    <Pulse>
      {Array.from({ length: cardCount }, (_, index) => (
        <SkeletonCard key={index} />
      ))}
    </Pulse>
  );
}

/** Stands in for a record or a report: a heading with figures, then labelled values. */
export function DetailSkeleton() {
  return (
    <Pulse>
      <Card>
        <Row gap="md">
          <SkeletonBlock width={48} height={48} />
          <Column grow gap="sm">
            <SkeletonBlock width="65%" height={18} />
            <SkeletonBlock width="40%" height={12} />
          </Column>
        </Row>
        <Row justify="space-between">
          <SkeletonBlock width="31%" height={48} />
          <SkeletonBlock width="31%" height={48} />
          <SkeletonBlock width="31%" height={48} />
        </Row>
      </Card>
      <SkeletonSection />
      <SkeletonSection />
    </Pulse>
  );
}
