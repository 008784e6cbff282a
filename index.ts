import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/App';
import { startRuntime } from '@/app/runtime';
import { createNativeDevice } from '@/services/native/createNativeDevice';

// This module also runs without a screen, when the system wakes the app for a background task.
const { device, registerBackgroundTasks } = createNativeDevice();
const runtime = startRuntime(device);
registerBackgroundTasks(runtime);

registerRootComponent(function Root() {
  return createElement(App, { device, runtime });
});
