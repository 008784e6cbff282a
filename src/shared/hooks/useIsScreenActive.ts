import { useIsFocused } from '@react-navigation/native';

import { selectIsForeground } from '@/services/store/deviceStatusSlice';
import { useAppSelector } from '@/services/store/hooks';

/** True while the user can see this screen. Polling and timers should run only then. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  return useAppSelector(selectIsForeground) && isFocused;
}
