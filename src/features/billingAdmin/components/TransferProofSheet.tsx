import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow, AmountSummary } from '@/shared/billing/AmountSummary';
import { formatInvoiceTitle } from '@/shared/billing/invoices';
import { formatDateTime } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Sheet } from '@/shared/overlay/Sheet';
import { PhotoImage } from '@/shared/photos/PhotoImage';
import { PhotoViewer } from '@/shared/photos/PhotoViewer';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Row } from '@/shared/ui/Layout';
import { ListGroup } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { createStyleHook, radius } from '@/theme';

import { isTransferVerified, type Transfer } from '../hooks/useTransfers';

interface TransferProofSheetProps {
  transfer: Transfer;
  onToggle: () => void;
  onClose: () => void;
}

/** A transfer's proof beside the recorded amount. */
export function TransferProofSheet({ transfer, onToggle, onClose }: TransferProofSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { proofUrl, group } = transfer;
  const isVerified = isTransferVerified(transfer);
  const hasSeveralInvoices = group.length > 1;
  const title = t('billing.form.proof');

  function openReceipt(paymentIds: string[]) {
    onClose();
    navigation.navigate('Receipt', { paymentIds });
  }

  function toggleAndClose() {
    onClose();
    onToggle();
  }

  const footer = (
    <Row>
      <Button
        grow
        variant="neutral"
        label={t('billing.receipt.title')}
        onPress={() => openReceipt(group.map(payment => payment.id))}
      />
      {!transfer.reversedAt && (
        <Button
          grow
          variant={isVerified ? 'neutral' : 'primary'}
          label={t(isVerified ? 'billingAdmin.transfers.uncheck' : 'billingAdmin.transfers.check')}
          onPress={toggleAndClose}
        />
      )}
    </Row>
  );

  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <AmountSummary
        title={transfer.subscriberName}
        amount={transfer.amount}
        details={joinDetails(
          hasSeveralInvoices
            ? t('billing.invoiceCount', { count: group.length })
            : transfer.receiptNo,
          formatDateTime(transfer.collectedAt),
        )}
      />
      {proofUrl ? (
        <Touchable
          aria-label={t('billingAdmin.transfers.enlarge')}
          onPress={() => setIsViewerOpen(true)}
          style={styles.proof}
        >
          <PhotoImage
            uri={proofUrl}
            label={title}
            contentFit="contain"
            fallback={<Text align="center">{t('sync.photos.loadFailed')}</Text>}
          />
        </Touchable>
      ) : (
        <EmptyState
          compact
          icon="image-off-outline"
          tone="warning"
          title={t('billingAdmin.transfers.noProofTitle')}
          message={t('billingAdmin.transfers.noProofMessage')}
        />
      )}
      {hasSeveralInvoices && (
        <ListGroup>
          {group.map(({ id, invoiceKind: kind, period, amount, receiptNo }) => (
            <AmountRow
              key={id}
              title={formatInvoiceTitle({ kind, period })}
              amount={amount}
              details={receiptNo}
              onPress={() => openReceipt([id])}
            />
          ))}
        </ListGroup>
      )}
      {proofUrl && isViewerOpen && (
        <PhotoViewer uris={[proofUrl]} onClose={() => setIsViewerOpen(false)} />
      )}
    </Sheet>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  proof: {
    aspectRatio: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
}));
