import { moneyRule } from '@/shared/form/rules';

/** The server refuses an invoice period that is further ahead. */
export const MAX_MONTHS_AHEAD = 12;

export function positiveMoneyRule({ maximum }: { maximum: number }) {
  return moneyRule({ minimum: 1, maximum });
}
