import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { startRuntime } from '@/app/runtime';
import { createNativeDevice } from '@/services/native/createNativeDevice';

import { App } from '@/app/App';

// This module also runs without a screen, when the system wakes the app for a background task.
const { device, registerBackgroundTasks } = createNativeDevice();
const runtime = startRuntime(device);
registerBackgroundTasks(runtime);

registerRootComponent(function Root() {
  return createElement(App, { device, runtime });
});
