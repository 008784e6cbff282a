import { describeConnection } from './describeConnection';

it('describes a session in the isolation profile as restricted', () => {
  const connection = { online: true, secret: { isBlocked: true, isDisabled: false } };

  expect(describeConnection({ status: 'online', connection }).title).toBe('Online, restricted');
});
