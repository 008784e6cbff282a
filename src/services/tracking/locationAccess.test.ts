import { flushPersistedState } from '@/services/store/persistence';

import { refreshLocationAccess, resolveAccessProblem } from './locationAccess';
import { launchRuntime, startApp, stopRuntime } from '../../../test/attendance/trackingRuntime';
import { waitUntilIdle } from '../../../test/sync/testRuntime';

it('opens the settings for a refused background permission that iOS reports as undetermined', async () => {
  const { device, store } = await startApp();
  device.location.setAccess({ background: 'denied' });
  await store.dispatch(refreshLocationAccess());
  await store.dispatch(flushPersistedState());
  stopRuntime();
  device.location.setAccess({ background: 'undetermined' });
  const relaunchedStore = await launchRuntime(device);
  await waitUntilIdle();

  await relaunchedStore.dispatch(resolveAccessProblem('backgroundDenied'));

  expect(device.links.openedSettings).toEqual(['app']);
});
