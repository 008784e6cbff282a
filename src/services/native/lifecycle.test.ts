import { AppState } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

import { createLifecycle } from './lifecycle';
import { createFakeCrashReporter } from '../../../dev/fakes/system';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

let lifecycle;

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  lifecycle = createLifecycle(createFakeCrashReporter());
});

function runHeadlessTask(ready, timeout = false) {
  lifecycle.registerBackgroundTask(ready);
  const [executeTask] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return executeTask({ taskId: 'fetch', timeout });
}

it('treats a system prompt over the app as the foreground', () => {
  const listener = jest.fn();
  lifecycle.onForegroundChange(listener);
  const [, changeState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(changeState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('runs a task that the runtime adds while it starts', async () => {
  const task = jest.fn();
  const ready = new Promise(setImmediate).then(() => lifecycle.onBackgroundFetch(task));

  await runHeadlessTask(ready);

  expect(task).toHaveBeenCalledTimes(1);
});

it('finishes the fetch after a failed task', async () => {
  lifecycle.onBackgroundFetch(() => Promise.reject(new Error('storage is full')));

  await runHeadlessTask(Promise.resolve());

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

it('finishes a timed-out fetch without waiting for the runtime', async () => {
  await runHeadlessTask(new Promise(() => {}), true);

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});
