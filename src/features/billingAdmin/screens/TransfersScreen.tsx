import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentSummary } from '@/services/api';
import { toLocalDate } from '@/shared/format/dates';
import { EmptyState } from '@/shared/ui/EmptyState';
import { PagedList } from '@/shared/ui/PagedList';
import { Screen } from '@/shared/ui/Screen';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';

import { DayPicker } from '../components/DayPicker';
import { TotalCard } from '../components/TotalCard';
import { TransferCard } from '../components/TransferCard';
import { TransferProofSheet } from '../components/TransferProofSheet';
import { useTransfers } from '../hooks/useTransfers';

type TransferView = 'day' | 'unverified';

export function TransfersScreen() {
  const { t } = useTranslation();
  const [view, setView] = useState<TransferView>('day');
  const [date, setDate] = useState(() => toLocalDate());
  const [selectedId, setSelectedId] = useState<string>();
  const { query, summary, unverifiedCount, updatingIds, toggleVerification } = useTransfers(
    view === 'day' ? date : null,
  );
  const selectedTransfer = query.items?.find(transfer => transfer.id === selectedId);

  const toolbar = (
    <>
      <SegmentedControl<TransferView>
        options={[
          { value: 'day', label: t('billingAdmin.transfers.byDay') },
          {
            value: 'unverified',
            label: t('billingAdmin.transfers.unverified', { count: unverifiedCount ?? 0 }),
          },
        ]}
        value={view}
        onChange={setView}
      />
      {view === 'day' && <DayPicker value={date} onChange={setDate} />}
    </>
  );

  return (
    <Screen title={t('billingAdmin.transfers.title')} toolbar={toolbar}>
      <PagedList
        query={query}
        scrollResetKey={view + date}
        header={summary && <TransferTotal summary={summary} view={view} />}
        renderItem={transfer => (
          <TransferCard
            transfer={transfer}
            isUpdating={updatingIds.includes(transfer.id)}
            onPress={() => setSelectedId(transfer.id)}
            onToggle={() => toggleVerification(transfer)}
          />
        )}
        empty={
          <EmptyState
            icon={view === 'day' ? 'bank-transfer' : 'check-all'}
            tone={view === 'day' ? 'brand' : 'success'}
            title={t(`billingAdmin.transfers.emptyTitles.${view}`)}
            message={t(`billingAdmin.transfers.emptyMessages.${view}`)}
          />
        }
      />
      {selectedTransfer && (
        <TransferProofSheet
          transfer={selectedTransfer}
          onToggle={() => toggleVerification(selectedTransfer)}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </Screen>
  );
}

function TransferTotal({ summary, view }: { summary: PaymentSummary; view: TransferView }) {
  const { t } = useTranslation();
  const { count, total } = summary.transfer;
  const verifiedCount = count - summary.unverified.count;
  if (count === 0) return null;
  return (
    <TotalCard
      label={t(`billingAdmin.transfers.totals.${view}`)}
      amount={total}
      {...(view === 'day' && {
        progress: verifiedCount / count,
        caption: t('billingAdmin.transfers.progress', { verifiedCount, count }),
      })}
    />
  );
}
