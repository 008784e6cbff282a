import { getErrorMessage } from '@/shared/format/errors';

import { describeConnection } from './describeConnection';

function buildUnreachableError(details: object) {
  return { status: 504, code: 'router_unreachable', fieldErrors: {}, details };
}

it('puts the reason beside "Router unreachable"', () => {
  expect(getErrorMessage(buildUnreachableError({ reason: 'certificate_changed' }))).toBe(
    'Router unreachable. Its certificate has changed.',
  );
});

it('shows "Router unreachable" alone for an error without a reason', () => {
  expect(getErrorMessage(buildUnreachableError({})).trim()).toBe('Router unreachable.');
});

it('describes a session in the isolation profile as restricted', () => {
  const connection = { online: true, secret: { isBlocked: true, isDisabled: false } };

  expect(describeConnection({ status: 'online', connection }).title).toBe('Online, restricted');
});
