import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompanyDate } from '@/shared/hooks/useCompanyDate';
import { DayPicker } from '@/shared/ui/DayPicker';
import { Screen } from '@/shared/ui/Screen';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';

import { TransferList, type TransferView } from '../components/TransferList';
import { useUnverifiedTransferCount } from '../hooks/useTransfers';

export function TransfersScreen() {
  const { t } = useTranslation();
  const today = useCompanyDate();
  const [view, setView] = useState<TransferView>('day');
  const [date, setDate] = useState(today);
  const unverifiedCount = useUnverifiedTransferCount();

  const toolbar = (
    <>
      <SegmentedControl<TransferView>
        options={[
          { value: 'day', label: t('billingAdmin.transfers.byDay') },
          {
            value: 'unverified',
            label: t('billingAdmin.transfers.unverified', { count: unverifiedCount }),
          },
        ]}
        value={view}
        onChange={setView}
      />
      {view === 'day' && <DayPicker value={date} maxDate={today} onChange={setDate} />}
    </>
  );

  return (
    <Screen title={t('billingAdmin.transfers.title')} toolbar={toolbar}>
      <TransferList view={view} date={date} />
    </Screen>
  );
}
