import { useTranslation } from 'react-i18next';

import { Button } from '@/shared/ui/Button';
import { Row } from '@/shared/ui/Layout';

import type { BillingAccount } from '../hooks/useBillingAccount';
import { useReminder } from '../hooks/useReminder';

interface CollectionActionsProps {
  account: BillingAccount;
  onRecordVisit: () => void;
}

/** What to do when the subscriber does not pay now. */
export function CollectionActions({ account, onRecordVisit }: CollectionActionsProps) {
  const { t } = useTranslation();
  const reminder = useReminder(account);
  return (
    <Row wrap>
      <Button
        grow
        variant="secondary"
        icon="calendar-clock-outline"
        label={t('billing.visit.action')}
        onPress={onRecordVisit}
      />
      {reminder.message ? (
        <Button
          grow
          variant="secondary"
          icon="bell-ring-outline"
          label={t('billing.reminder.action')}
          onPress={reminder.send}
        />
      ) : null}
    </Row>
  );
}
