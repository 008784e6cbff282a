import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useOfflineData } from '@/services/offline/useOfflineData';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import { formatPhone, joinDetails } from '@/shared/format/text';
import type { StackScreenProps } from '@/shared/navigation/types';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { ActionMenu } from '@/shared/overlay/ActionMenu';
import { Photo } from '@/shared/photos/Photo';
import { EmptyState } from '@/shared/ui/EmptyState';
import { QueryGate } from '@/shared/ui/QueryContent';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Section } from '@/shared/ui/Section';
import { useTheme } from '@/theme';

import { ReceiptCard } from '../components/ReceiptCard';
import { ReceiptNotices } from '../components/ReceiptNotices';
import { ReceiptShareButtons } from '../components/ReceiptShareButtons';
import { describeReceipt, formatReceiptText, type ReceiptEntries } from '../describeReceipt';
import { useCorrections } from '../hooks/useCorrections';
import { useReceipt } from '../hooks/useReceipt';
import type { ReceiptEntry } from '../receipts';

function ReceiptMenu({ entry }: { entry: ReceiptEntry }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = useCurrentUser().role === 'admin';
  const { confirmReversal } = useCorrections();
  const isReversible = isAdmin && !entry.queueStatus && !entry.reversedAt;
  return (
    <ActionMenu
      title={t('billing.receipt.title')}
      actions={[
        {
          icon: 'receipt-text-outline',
          title: t('billing.receipt.openInvoice'),
          onPress: () => navigation.popTo('InvoiceDetail', { invoiceId: entry.invoiceId }),
        },
        isReversible && {
          icon: 'undo-variant',
          tone: 'danger',
          title: t('billing.payment.reverse'),
          onPress: () => confirmReversal(entry),
        },
      ]}
    />
  );
}

function LoadedReceipt({ entries }: { entries: ReceiptEntries }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const viewRef = useRef<View>(null);
  const settings = useOfflineData('companySettings').data;
  const [first] = entries;
  const receipt = describeReceipt(entries);
  const signature = joinDetails(
    settings?.companyName,
    settings && formatPhone(settings.phone),
    t('billing.receipt.thanks'),
  );
  const text = formatReceiptText(receipt, signature);

  return (
    <Screen
      title={t('billing.receipt.title')}
      backIcon="close"
      actions={entries.length === 1 && <ReceiptMenu entry={first} />}
      footer={<ReceiptShareButtons entry={first} text={text} viewRef={viewRef} />}
    >
      <ScrollContent>
        <ReceiptNotices entries={entries} />
        <View ref={viewRef} collapsable={false} style={{ backgroundColor: colors.page }}>
          <ReceiptCard receipt={receipt} signature={signature} />
        </View>
        {first.proofUrl ? (
          <Section title={t('billing.form.proof')}>
            <Photo uri={first.proofUrl} label={t('billing.form.proof')} size={96} />
          </Section>
        ) : null}
      </ScrollContent>
    </Screen>
  );
}

export function ReceiptScreen({ route }: StackScreenProps<'Receipt'>) {
  const { t } = useTranslation();
  const query = useReceipt(route.params);
  const title = t('billing.receipt.title');
  if (!query.data && 'actionIds' in route.params) {
    return (
      <Screen title={title}>
        <ScrollContent>
          <EmptyState
            icon="receipt-text-outline"
            title={t('billing.receipt.missingTitle')}
            message={t('billing.receipt.missingMessage')}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <QueryGate title={title} query={query}>
      {entries => <LoadedReceipt entries={entries} />}
    </QueryGate>
  );
}
