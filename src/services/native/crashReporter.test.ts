import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const ERROR = new Error('render failed');

beforeEach(() => jest.resetAllMocks());

it('records an error in Crashlytics', () => {
  getCrashlytics.mockReturnValue('instance');

  createCrashReporter(true).reportError(ERROR);

  expect(recordError).toHaveBeenCalledWith('instance', ERROR);
});

it('does not load Crashlytics in a build without Firebase', () => {
  createCrashReporter(false).reportError(ERROR);

  expect(getCrashlytics).not.toHaveBeenCalled();
});

it('does not throw when Crashlytics fails to load', () => {
  getCrashlytics.mockImplementation(() => {
    throw new Error('no Firebase app');
  });

  expect(() => createCrashReporter(true).reportError(ERROR)).not.toThrow();
});
