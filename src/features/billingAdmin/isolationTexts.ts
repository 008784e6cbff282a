import { i18n } from '@/i18n';
import type { IsolationFailure } from '@/services/api';

/** Translates the code that a run or a restore stored for a router's failure. */
export function describeFailureCode(code: string): string {
  return i18n.t(`billingAdmin.isolation.failureCodes.${code}`, {
    defaultValue: i18n.t('billingAdmin.isolation.failureCodes.other'),
  });
}

/** One line for each failure code. */
export function listFailureLines(failures: IsolationFailure[]): string[] {
  return failures.map(({ code, count }) =>
    i18n.t('billingAdmin.isolation.failure', { count, reason: describeFailureCode(code) }),
  );
}
