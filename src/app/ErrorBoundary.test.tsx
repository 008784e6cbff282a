import { render, screen } from '@testing-library/react-native';

import { ErrorBoundary } from './ErrorBoundary';
import { createFakeCrashReporter } from '../../dev/fakes/system';

const RENDER_ERROR = new Error('Render failed');

function FailingScreen(): never {
  throw RENDER_ERROR;
}

function renderFailingScreen() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const crashReporter = createFakeCrashReporter();
  render(
    <ErrorBoundary crashReporter={crashReporter}>
      <FailingScreen />
    </ErrorBoundary>,
  );
  return crashReporter;
}

it('offers a restart after a render error', () => {
  renderFailingScreen();

  expect(screen.getByRole('button', { name: 'Open again' })).toBeOnTheScreen();
});

it('reports a render error', () => {
  expect(renderFailingScreen().reportedErrors).toEqual([RENDER_ERROR]);
});
