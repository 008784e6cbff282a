import { type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';

import { useDevice } from '@/services/device/DeviceContext';
import { buildWhatsAppUrl } from '@/shared/contact/links';
import { useOpenLink } from '@/shared/contact/useOpenLink';
import { useAction } from '@/shared/hooks/useAction';
import { ActionSheet } from '@/shared/overlay/ActionMenu';
import { Button } from '@/shared/ui/Button';
import { Row } from '@/shared/ui/Layout';

import type { ReceiptEntry } from '../receipts';

interface ReceiptShareButtonsProps {
  entry: ReceiptEntry;
  text: string;
  /** The view that is shared as an image. */
  viewRef: RefObject<View | null>;
}

export function ReceiptShareButtons({ entry, text, viewRef }: ReceiptShareButtonsProps) {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const openLink = useOpenLink();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const fileName = `receipt-${entry.receiptNo ?? entry.id}`;
  const imageShare = useAction(() => sharing.shareViewAsImage(viewRef, fileName));
  const textShare = useAction(() => sharing.shareText(text));

  return (
    <Row wrap align="stretch">
      {entry.subscriberPhone !== '' && (
        <Button
          grow
          variant="secondary"
          icon="whatsapp"
          label={t('billing.receipt.whatsApp')}
          onPress={() => openLink(buildWhatsAppUrl(entry.subscriberPhone, text))}
        />
      )}
      <Button
        grow
        icon="share-variant-outline"
        label={t('billing.receipt.share')}
        isLoading={imageShare.isRunning}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <ActionSheet
          title={t('billing.receipt.share')}
          actions={[
            {
              icon: 'image-outline',
              title: t('billing.receipt.shareImage'),
              onPress: imageShare.run,
            },
            {
              icon: 'text-box-outline',
              title: t('billing.receipt.shareText'),
              onPress: textShare.run,
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Row>
  );
}
