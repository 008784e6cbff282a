import { getErrorMessage } from '@/shared/format/errors';

import { explainRouterError } from './failureReason';

// The store freezes the errors that it holds.
const UNREACHABLE_ERROR = Object.freeze({
  status: 504,
  code: 'router_unreachable',
  fieldErrors: {},
  details: Object.freeze({ reason: 'certificate_changed' }),
});

it('translates the error of the store as "Router unreachable"', () => {
  expect(getErrorMessage(UNREACHABLE_ERROR)).toBe('Router unreachable');
});

it('puts the reason beside "Router unreachable"', () => {
  expect(getErrorMessage(explainRouterError(UNREACHABLE_ERROR))).toBe(
    'Router unreachable. Its certificate has changed.',
  );
});

it('leaves any other error unchanged', () => {
  const error = { ...UNREACHABLE_ERROR, status: 409, code: 'ppp_secret_not_found' };

  expect(explainRouterError(error)).toBe(error);
});
