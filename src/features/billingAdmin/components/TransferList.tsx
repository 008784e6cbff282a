import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentSummary } from '@/services/api';
import { formatRupiah } from '@/shared/format/money';
import { EmptyState } from '@/shared/ui/EmptyState';
import { PagedList } from '@/shared/ui/PagedList';

import { TotalCard } from './TotalCard';
import { TransferCard } from './TransferCard';
import { TransferProofSheet } from './TransferProofSheet';
import { useTransfers } from '../hooks/useTransfers';

export type TransferView = 'day' | 'unverified';

interface TransferListProps {
  view: TransferView;
  date: string;
}

export function TransferList({ view, date }: TransferListProps) {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string>();
  const { query, summary, updatingIds, toggleVerification } = useTransfers(
    view === 'day' ? date : null,
  );
  const selectedTransfer = query.items?.find(transfer => transfer.id === selectedId);
  return (
    <>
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
    </>
  );
}

function TransferTotal({ summary, view }: { summary: PaymentSummary; view: TransferView }) {
  const { t } = useTranslation();
  const { count, total } = summary.transfer;
  const verifiedTotal = total - summary.unverified.total;
  if (count === 0) return null;
  return (
    <TotalCard
      label={t(`billingAdmin.transfers.totals.${view}`)}
      amount={total}
      {...(view === 'day' && {
        progress: verifiedTotal / total,
        caption: t('billingAdmin.transfers.progress', { amount: formatRupiah(verifiedTotal) }),
      })}
    />
  );
}
