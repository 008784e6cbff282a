import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { DeviceContext } from '@/services/device/DeviceContext';
import type { DeviceServices } from '@/services/device/types';
import { selectUser } from '@/services/session/sessionSlice';
import { CurrentUserContext } from '@/services/session/useCurrentUser';
import { useAppSelector } from '@/services/store/hooks';
import { ConfirmProvider } from '@/shared/overlay/ConfirmProvider';
import { PortalHost } from '@/shared/overlay/Portal';
import { ToastProvider } from '@/shared/overlay/ToastProvider';
import { Logo } from '@/shared/ui/Logo';
import { useTheme } from '@/theme';

import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import type { Runtime } from './runtime';

interface AppProps {
  device: DeviceServices;
  runtime: Promise<Runtime>;
}

export function App({ device, runtime }: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <ErrorBoundary crashReporter={device.crashReporter}>
            <RuntimeGate runtime={runtime} />
          </ErrorBoundary>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Waits in state, not in Suspense, which would hold the launch screen for at least 300 ms. */
function RuntimeGate({ runtime }: Pick<AppProps, 'runtime'>) {
  const [result, setResult] = useState<{ store?: Runtime['store']; error?: unknown }>({});
  useEffect(() => {
    runtime.then(setResult, error => setResult({ error }));
  }, [runtime]);
  if (result.error) throw result.error;
  if (!result.store) return <LaunchScreen />;
  return (
    <Provider store={result.store}>
      <StartedApp />
    </Provider>
  );
}

function StartedApp() {
  const user = useAppSelector(selectUser);
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  return (
    // The key discards every screen, dialog and toast of the previous user or role.
    <CurrentUserContext key={`${user?.id}:${user?.role}`} value={user}>
      <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
        <ToastProvider>
          <PortalHost>
            <ConfirmProvider>
              <RootNavigator />
            </ConfirmProvider>
          </PortalHost>
        </ToastProvider>
      </NavigationContainer>
    </CurrentUserContext>
  );
}

/** Continues the native splash screen while the stored state loads. */
function LaunchScreen() {
  const { isDark, colors } = useTheme();
  const backgroundColor = isDark ? colors.page : colors.hero;
  return (
    <View style={{ flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor }}>
      <Logo size={96} />
    </View>
  );
}
