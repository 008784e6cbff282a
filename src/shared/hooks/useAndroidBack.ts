import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useIsTopLayer } from '@/shared/overlay/Portal';

/** While `isEnabled` and no overlay covers the caller, Android's back button calls only `onBack`. */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  const isTopLayer = useIsTopLayer();
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled || !isTopLayer || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, isTopLayer]);
}

/** `useBackHandler` for a screen, which handles the button only while it is focused. */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  const isFocused = useIsFocused();
  useBackHandler(isEnabled && isFocused, onBack);
}
