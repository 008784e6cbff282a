import { StyleSheet } from 'react-native';

import { radius, spacing, type Tone, TOUCH_TARGET_SIZE, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  tone: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, tone, icon = 'alert-circle-outline', action }: BannerProps) {
  const backgroundColor = useTheme().tones[tone].background;
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      gap="md"
      style={[styles.banner, { backgroundColor }]}
    >
      <Icon name={icon} tone={tone} />
      <Text variant="label" tone={tone} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="action" tone={tone} align="right" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: radius.button },
  message: { flex: 1, paddingVertical: spacing.sm + 2 },
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '36%',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
