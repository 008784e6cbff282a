import { View } from 'react-native';

import { Text } from '@/shared/ui/Text';
import { createStyleHook, radius, spacing } from '@/theme';

/** A reminder, drawn like an outgoing WhatsApp message. */
export function ReminderBubble({ message }: { message: string }) {
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <Text>{message}</Text>
    </View>
  );
}

const useStyles = createStyleHook(({ tones }) => ({
  bubble: {
    padding: spacing.md,
    borderRadius: radius.card,
    borderTopRightRadius: spacing.xs,
    backgroundColor: tones.success.background,
  },
}));
