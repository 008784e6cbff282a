import { i18n } from '@/i18n';
import type { IsolationReason, SubscriberChange, SubscriberStatus } from '@/services/api';
import { formatDate, formatPeriod } from '@/shared/format/dates';
import { formatRupiah } from '@/shared/format/money';
import { formatPhone } from '@/shared/format/text';

function formatValue(field: SubscriberChange['field'], value: string | number): string {
  switch (field) {
    case 'customPrice':
    case 'arrears':
      return formatRupiah(Number(value));
    case 'phone':
      return formatPhone(String(value));
    case 'billingStartPeriod':
      return formatPeriod(String(value));
    case 'isolationDeferredUntil':
      return formatDate(value);
    case 'isolationExempt':
      return i18n.t(value === 'yes' ? 'subscribers.activity.yes' : 'subscribers.activity.no');
    case 'status':
      return i18n.t(`common.subscriberStatuses.${value as SubscriberStatus}`);
    case 'isolationReason':
      return i18n.t(`subscribers.isolationReasons.${value as IsolationReason}`);
    default:
      return String(value);
  }
}

/** `Plan: Home 10 → Home 20`. */
export function describeChange({ field, previousValue, newValue }: SubscriberChange): string {
  const label = i18n.t(`subscribers.fields.${field}`);
  const previous = previousValue === null ? null : formatValue(field, previousValue);
  if (newValue === null) return i18n.t('subscribers.activity.removed', { label, previous });
  const current = formatValue(field, newValue);
  return previous === null ? `${label}: ${current}` : `${label}: ${previous} → ${current}`;
}
