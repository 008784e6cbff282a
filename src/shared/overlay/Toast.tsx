import type { ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { createStyleHook, radius, spacing } from '@/theme';

import { useIsTopLayer } from './Portal';
import { type ToastContent, useToastContent } from './ToastProvider';
import { useEntranceStyle } from './useEntranceStyle';

interface ToastProps extends Pick<ViewProps, 'onLayout'> {
  /** The edge of the parent view that the toast is drawn at. */
  edge: 'top' | 'bottom';
  /** The safe area inset at that edge. */
  inset?: number;
}

/** Draws the current toast, unless an overlay covers the parent view and draws it instead. */
export function Toast(props: ToastProps) {
  const content = useToastContent();
  const isTopLayer = useIsTopLayer();
  if (!content || !isTopLayer) return null;
  return <VisibleToast key={content.message} {...content} {...props} />;
}

function VisibleToast({ message, isError, edge, inset = 0, onLayout }: ToastProps & ToastContent) {
  const styles = useStyles();
  return (
    <Animated.View
      role="status"
      onLayout={onLayout}
      style={[
        styles.toast,
        isError && styles.error,
        { [edge]: inset + spacing.sm },
        useEntranceStyle(edge === 'top' ? -spacing.lg : spacing.lg),
      ]}
    >
      <Icon name={isError ? 'alert-circle-outline' : 'check-circle-outline'} color="onPrimary" />
      <Text variant="label" color="onPrimary" style={styles.message}>
        {message}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.toast,
    pointerEvents: 'none',
  },
  error: { backgroundColor: tones.danger.solid },
  message: { flex: 1 },
}));
