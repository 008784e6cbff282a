import { createContext, type ReactNode, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { getErrorMessage } from '@/shared/format/errors';

const SUCCESS_DURATION_MS = 3000;
const ERROR_DURATION_MS = 6000;

export interface ToastContent {
  message: string;
  isError: boolean;
}

interface Toaster {
  showSuccess: (message: string) => void;
  /** Takes a translated message, or an error to translate. */
  showError: (error: unknown) => void;
}

const ToastContext = createContext<Toaster | null>(null);
const ToastContentContext = createContext<ToastContent | undefined>(undefined);

/** Holds the current toast. The topmost screen or overlay draws it with `Toast`. */
export function ToastProvider({ children }: { children: ReactNode }) {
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
    const hideToast = () => setToast(undefined);
    const timer = setTimeout(hideToast, durationMs);
    // The keyboard would lift the toast onto the focused field.
    const subscription = Keyboard.addListener('keyboardDidShow', hideToast);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [toast]);

  return (
    <ToastContext value={toaster}>
      <ToastContentContext value={toast}>{children}</ToastContentContext>
    </ToastContext>
  );
}

export function useToastContent(): ToastContent | undefined {
  return useContext(ToastContentContext);
}

export function useToast(): Toaster {
  const toaster = useContext(ToastContext);
  if (!toaster) throw new Error('useToast requires a ToastProvider');
  return toaster;
}
