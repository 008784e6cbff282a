import { i18n } from '@/i18n';
import type { CashBalanceResponse, CashRemittanceResponse } from '@/services/api';
import { formatRelativeTime } from '@/shared/format/dates';
import { formatRupiah } from '@/shared/format/money';

const OUTCOME_APPEARANCE = {
  exact: { tone: 'success', icon: 'check-circle-outline' },
  shortfall: { tone: 'warning', icon: 'arrow-down-circle-outline' },
  surplus: { tone: 'info', icon: 'arrow-up-circle-outline' },
} as const;

export function getRemittanceKind({ amount }: CashRemittanceResponse) {
  return amount < 0 ? 'reimbursement' : 'remittance';
}

/** Classifies the cash balance that a remittance leaves. `amount` is its formatted magnitude. */
export function describeRemittanceOutcome(balanceAfter: number) {
  const inexactKind = balanceAfter > 0 ? 'shortfall' : 'surplus';
  const kind = balanceAfter === 0 ? 'exact' : inexactKind;
  return {
    kind,
    amount: formatRupiah(Math.abs(balanceAfter)),
    ...OUTCOME_APPEARANCE[kind],
  } as const;
}

export function describeLastRemittance({ lastRemittedAt }: CashBalanceResponse): string {
  if (!lastRemittedAt) return i18n.t('billingAdmin.cash.neverRemitted');
  return i18n.t('billingAdmin.cash.lastRemitted', { time: formatRelativeTime(lastRemittedAt) });
}
