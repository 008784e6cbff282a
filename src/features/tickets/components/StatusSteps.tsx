import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { TicketStatus } from '@/services/api';
import { Row } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';
import { createStyleHook, MOTION_DURATION_MS, radius, spacing } from '@/theme';

import { WORK_STEPS } from '../ticketRules';

/** How far the assignee has come. Screen readers skip it, since the status is given in words. */
export function StatusSteps({ status }: { status: TicketStatus }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentIndex = WORK_STEPS.findIndex(step => step === status);
  return (
    <Row aria-hidden gap="xs">
      {WORK_STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <StepBar isFilled={index <= currentIndex} />
          <Text
            variant={index === currentIndex ? 'badge' : 'small'}
            color={index === currentIndex ? 'link' : 'secondaryText'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
          >
            {t(`tickets.statuses.${step}`)}
          </Text>
        </View>
      ))}
    </Row>
  );
}

function StepBar({ isFilled }: { isFilled: boolean }) {
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(
    () => ({
      transform: [{ scaleX: withTiming(isFilled ? 1 : 0, { duration: 2 * MOTION_DURATION_MS }) }],
    }),
    [isFilled],
  );
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  step: { flexGrow: 1, flexShrink: 1, minWidth: '20%', gap: spacing.xs + 2 },
  track: {
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
    overflow: 'hidden',
  },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: tones.brand.graphic },
}));
