import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { ActionMenu } from '@/shared/overlay/ActionMenu';

import { ReassignmentSheet } from './ReassignmentSheet';

/** The administrator's actions on many invoices. */
export function InvoiceListMenu({ onStartSelection }: { onStartSelection: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isReassigning, setIsReassigning] = useState(false);
  return (
    <>
      <ActionMenu
        title={t('billing.title')}
        actions={[
          {
            icon: 'receipt-text-plus-outline',
            title: t('billing.list.generate'),
            onPress: () => navigation.navigate('GenerateInvoices'),
          },
          {
            icon: 'checkbox-multiple-marked-outline',
            title: t('billing.reassign.select'),
            onPress: onStartSelection,
          },
          {
            icon: 'account-switch-outline',
            title: t('billing.reassign.bulk'),
            onPress: () => setIsReassigning(true),
          },
        ]}
      />
      {isReassigning && <ReassignmentSheet onClose={() => setIsReassigning(false)} />}
    </>
  );
}
