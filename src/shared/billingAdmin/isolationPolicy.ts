import type { IsolationPolicyResponse } from '@/services/api';
import type { IconName } from '@/shared/ui/Icon';
import type { Tone } from '@/theme';

export const POLICY_APPEARANCE = {
  restorePending: { icon: 'lan-pending', tone: 'warning' },
  exempt: { icon: 'shield-check-outline', tone: 'success' },
  deferred: { icon: 'calendar-clock-outline', tone: 'info' },
  disabled: { icon: 'shield-outline', tone: 'neutral' },
  pastGracePeriod: { icon: 'shield-alert-outline', tone: 'danger' },
  standard: { icon: 'shield-outline', tone: 'brand' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

export function getPolicyState(policy: IsolationPolicyResponse): keyof typeof POLICY_APPEARANCE {
  if (policy.isRestorePending) return 'restorePending';
  if (policy.isolationExempt) return 'exempt';
  if (policy.isolationDeferredUntil) return 'deferred';
  if (!policy.automaticIsolationEnabled) return 'disabled';
  return policy.isPastGracePeriod ? 'pastGracePeriod' : 'standard';
}
