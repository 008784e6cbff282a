import { i18n } from '@/i18n';
import { getErrorMessage } from '@/shared/format/errors';
import type { IconName } from '@/shared/ui/Icon';
import type { Tone } from '@/theme';

import type { ConnectionState } from './useConnection';

const APPEARANCES = {
  checking: { icon: 'access-point-network', tone: 'neutral' },
  online: { icon: 'access-point-network', tone: 'success' },
  restricted: { icon: 'web-cancel', tone: 'warning' },
  offline: { icon: 'access-point-network-off', tone: 'danger' },
  unreachable: { icon: 'router-network', tone: 'warning' },
  unlinked: { icon: 'link-variant-off', tone: 'neutral' },
  deviceOffline: { icon: 'cloud-off-outline', tone: 'neutral' },
  failed: { icon: 'cloud-alert-outline', tone: 'warning' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

/** Returns the `icon`, `tone` and `title` of a `Summary`. */
export function describeConnection(state: ConnectionState) {
  // A session in the isolation profile is connected, but has no internet access.
  const secret = state.status === 'online' ? state.connection.secret : null;
  const key = secret?.isBlocked && !secret.isDisabled ? 'restricted' : state.status;
  return { ...APPEARANCES[key], title: i18n.t(`routers.connection.states.${key}`) };
}

/** Returns why `state` has no session data, or undefined if it has or is still loading. */
export function getConnectionProblem(state: ConnectionState): string | undefined {
  switch (state.status) {
    case 'unreachable':
      return i18n.t(`routers.reasons.${state.reason}`);
    case 'failed':
      return getErrorMessage(state.error);
    case 'unlinked':
    case 'deviceOffline':
      return i18n.t(`routers.connection.${state.status}Message`);
    default:
      return undefined;
  }
}
