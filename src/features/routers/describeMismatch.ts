import { i18n } from '@/i18n';
import type { RouterMismatch, RouterMismatchKind } from '@/services/api';
import { joinDetails } from '@/shared/format/text';
import type { IconName } from '@/shared/ui/Icon';
import type { Tone } from '@/theme';

const APPEARANCES: Record<RouterMismatchKind, { icon: IconName; tone: Tone }> = {
  active_but_blocked: { icon: 'lan-disconnect', tone: 'danger' },
  isolated_but_open: { icon: 'lock-open-alert-outline', tone: 'warning' },
  subscriber_without_secret: { icon: 'account-question-outline', tone: 'accent' },
  secret_without_subscriber: { icon: 'key-outline', tone: 'info' },
};

/** Returns the props of a `Summary` that identifies the subscriber or the secret. */
export function describeMismatch({ kind, subscriber, secret, pppUsername }: RouterMismatch) {
  return {
    ...APPEARANCES[kind],
    title: subscriber?.name ?? pppUsername ?? '',
    subtitle: subscriber
      ? joinDetails(subscriber.number, pppUsername)
      : joinDetails(
          secret?.profile,
          secret?.comment,
          secret?.isBlocked && i18n.t('routers.mismatches.blocked'),
        ),
  };
}

export function getMismatchProblem({ kind, subscriber, pppUsername }: RouterMismatch): string {
  if (subscriber?.status === 'terminated') return i18n.t('routers.mismatches.terminatedButOpen');
  if (!pppUsername) return i18n.t('routers.mismatches.usernameMissing');
  return i18n.t(`routers.mismatches.problems.${kind}`);
}
