import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect, useState } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackHandler } from '@/shared/hooks/useAndroidBack';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { spacing, useTheme } from '@/theme';

import { Portal } from './Portal';
import { Toast } from './Toast';
import { useEntranceStyle } from './useEntranceStyle';

interface OverlayProps {
  label: string;
  /** A `fullScreen` panel leaves no room for a toast above it, so its content draws a `Toast`. */
  position: 'center' | 'bottom' | 'fullScreen';
  /** Called for Android's back button, and for a press on the scrim. */
  onClose: () => void;
  /** Ignores a press on the scrim, so that a stray touch cannot discard typed text. */
  hasInput?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * The scrim and panel behind `ConfirmDialog` and `Sheet`. It is open while it is mounted, and hidden
 * while another screen covers its own, such as one opened by a notification.
 */
export function Overlay(props: OverlayProps) {
  const isInsideScreen = useContext(NavigationContext) !== undefined;
  return isInsideScreen ? <ScreenOverlay {...props} /> : <VisibleOverlay {...props} />;
}

function ScreenOverlay(props: OverlayProps) {
  return useIsFocused() ? <VisibleOverlay {...props} /> : null;
}

function VisibleOverlay({ label, position, onClose, hasInput, style, children }: OverlayProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // The room stays after the toast has gone, so that no button moves under a finger.
  const [toastHeight, setToastHeight] = useState(0);
  const paddingTop = insets.top + spacing.lg + toastHeight;
  useAnnouncement(label);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={hasInput ? Keyboard.dismiss : onClose}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.frame, position === 'center' && styles.centered, { paddingTop }]}
        >
          <Panel label={label} onClose={onClose} style={style}>
            {children}
          </Panel>
        </KeyboardAvoidingView>
        {position !== 'fullScreen' && (
          <Toast
            edge="top"
            inset={insets.top}
            onLayout={event => setToastHeight(event.nativeEvent.layout.height)}
          />
        )}
      </View>
    </Portal>
  );
}

function Panel({ label, onClose, style, children }: Omit<OverlayProps, 'position'>) {
  useBackHandler(true, onClose);
  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onClose}
      style={[styles.panel, style, useEntranceStyle(spacing.xxxl)]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centered: { justifyContent: 'center' },
  panel: { flexShrink: 1, overflow: 'hidden' },
});
