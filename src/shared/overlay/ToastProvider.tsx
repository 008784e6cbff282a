import { createContext, type ReactNode, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorMessage } from '@/shared/format/errors';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { createStyleHook, radius, spacing } from '@/theme';

import { useEntranceStyle } from './useEntranceStyle';

const SUCCESS_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;
// Clears a tab bar or a form's footer.
const BOTTOM_OFFSET = 88;

interface ToastContent {
  message: string;
  isError: boolean;
}

interface Toaster {
  showSuccess: (message: string) => void;
  /** Takes a translated message, or an error to translate. */
  showError: (error: unknown) => void;
}

const ToastContext = createContext<Toaster | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [toast, setToast] = useState<ToastContent>();
  const toaster = useMemo<Toaster>(
    () => ({
      showSuccess: message => setToast({ message, isError: false }),
      showError: error => {
        const message = typeof error === 'string' ? error : getErrorMessage(error);
        setToast({ message, isError: true });
      },
    }),
    [],
  );
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS;
    const timer = setTimeout(() => setToast(undefined), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={toaster}>
      {children}
      {/* It stays mounted, because it misses a keyboard that opened before its mount. */}
      <KeyboardAvoidingView behavior="padding" style={styles.frame}>
        {toast && <Toast key={toast.message} {...toast} />}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

function Toast({ message, isError }: ToastContent) {
  const styles = useStyles();
  const marginBottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  return (
    <Animated.View
      role="status"
      style={[
        styles.toast,
        isError && styles.error,
        { marginBottom },
        useEntranceStyle(spacing.lg),
      ]}
    >
      <Icon name={isError ? 'alert-circle-outline' : 'check-circle-outline'} color="onPrimary" />
      <Text variant="label" color="onPrimary" style={styles.message}>
        {message}
      </Text>
    </Animated.View>
  );
}

export function useToast(): Toaster {
  const toaster = useContext(ToastContext);
  if (!toaster) throw new Error('useToast requires a ToastProvider');
  return toaster;
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  frame: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', pointerEvents: 'none' },
  toast: {
    marginHorizontal: spacing.lg,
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
