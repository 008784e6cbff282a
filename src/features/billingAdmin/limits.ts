import { moneyRule } from '@/shared/form/rules';

export function positiveMoneyRule({ maximum }: { maximum: number }) {
  return moneyRule({ minimum: 1, maximum });
}
