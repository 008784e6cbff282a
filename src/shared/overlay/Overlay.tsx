import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect, useEffectEvent } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, useTheme } from '@/theme';

import { Portal } from './Portal';
import { useEntranceStyle } from './useEntranceStyle';

interface OverlayProps {
  label: string;
  position: 'center' | 'flex-end';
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
  const close = useEffectEvent(onClose);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => subscription.remove();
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
          style={[styles.frame, { justifyContent: position, paddingTop: insets.top + spacing.lg }]}
        >
          <Panel label={label} onClose={onClose} style={style}>
            {children}
          </Panel>
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

function Panel({ label, onClose, style, children }: Omit<OverlayProps, 'position'>) {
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
  frame: { flex: 1, pointerEvents: 'box-none' },
  panel: { flexShrink: 1, overflow: 'hidden' },
});
