import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import type { AppNavigation } from './types';

/**
 * `goBack`, `pop` and `replace` act on the top screen, whichever screen calls them. Here they do
 * nothing once the caller has lost the focus, as when the user left it during a slow request.
 */
export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation<AppNavigation>();
  return useMemo(
    () => ({
      ...navigation,
      goBack() {
        if (navigation.isFocused()) navigation.goBack();
      },
      pop(count) {
        if (navigation.isFocused()) navigation.pop(count);
      },
      replace(...args) {
        if (navigation.isFocused()) navigation.replace(...args);
      },
    }),
    [navigation],
  );
}
