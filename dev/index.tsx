/** The browser preview: the real app, with fakes in place of the phone's services. */
import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';

import { App } from '@/app/App';
import { type Runtime, startRuntime } from '@/app/runtime';

import { type BrowserDevice, createBrowserDevice } from './fakes/browser/createBrowserDevice';
import { recordStoredTexts } from './storedTexts';

const MAX_PHONE_WIDTH = 600;

declare global {
  /** For the end-to-end tests and the browser's console. */
  interface Window {
    fakeDevice: BrowserDevice;
    runtime: Promise<Runtime>;
    storedTexts: ReturnType<typeof recordStoredTexts>;
  }
}

function PhoneFrame() {
  return <iframe title="Sambung" src={location.href} />;
}

function startApp(): void {
  const serverUrl =
    new URLSearchParams(location.search).get('server') ?? process.env.EXPO_PUBLIC_SERVER_URL ?? '';
  const device = createBrowserDevice({ serverUrl });
  const runtime = startRuntime(device);
  window.fakeDevice = device;
  window.runtime = runtime;
  window.storedTexts = recordStoredTexts();
  void loadAsync({ MaterialDesignIcons: iconFont });
  registerRootComponent(() => <App device={device} runtime={runtime} />);
}

if (window.innerWidth > MAX_PHONE_WIDTH) registerRootComponent(PhoneFrame);
else startApp();
