import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone: Tone;
  /** Replaces the dot. */
  icon?: IconName;
}

export function Badge({ label, tone, icon }: BadgeProps) {
  const colors = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors.background }]}>
      {icon ? <Icon name={icon} size={14} tone={tone} /> : <Dot color={colors.text} />}
      <Text variant="badge" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function Dot({ color }: { color: string }) {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm + 1,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  dot: { width: 7, height: 7, borderRadius: radius.pill },
});
