import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentResponse } from '@/services/api';
import { AmountSummary } from '@/shared/billing/AmountSummary';
import { formatDateTime } from '@/shared/format/dates';
import { joinDetails } from '@/shared/format/text';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Sheet } from '@/shared/overlay/Sheet';
import { PhotoImage } from '@/shared/photos/PhotoImage';
import { PhotoViewer } from '@/shared/photos/PhotoViewer';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Row } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { createStyleHook, radius } from '@/theme';

interface TransferProofSheetProps {
  transfer: PaymentResponse;
  onToggle: () => void;
  onClose: () => void;
}

/** A transfer's proof beside the recorded amount. */
export function TransferProofSheet({ transfer, onToggle, onClose }: TransferProofSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { proofUrl, verifiedAt } = transfer;
  const title = t('billing.form.proof');

  function openReceipt() {
    onClose();
    navigation.navigate('Receipt', { paymentIds: [transfer.id] });
  }

  function toggleAndClose() {
    onClose();
    onToggle();
  }

  const footer = (
    <Row>
      <Button grow variant="neutral" label={t('billing.receipt.title')} onPress={openReceipt} />
      {!transfer.reversedAt && (
        <Button
          grow
          variant={verifiedAt ? 'neutral' : 'primary'}
          label={t(verifiedAt ? 'billingAdmin.transfers.uncheck' : 'billingAdmin.transfers.check')}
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
        details={joinDetails(transfer.receiptNo, formatDateTime(transfer.collectedAt))}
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
