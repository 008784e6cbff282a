import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { formatTimeOrDateTime } from '@/shared/format/dates';
import { formatRupiah } from '@/shared/format/money';
import { joinDetails } from '@/shared/format/text';
import { PhotoImage } from '@/shared/photos/PhotoImage';
import { Badge } from '@/shared/ui/Badge';
import { Card, CARD_PADDING } from '@/shared/ui/Card';
import { Icon } from '@/shared/ui/Icon';
import { Column, Row } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';
import { createStyleHook, radius, spacing, useTheme } from '@/theme';

import { isTransferVerified, type Transfer } from '../hooks/useTransfers';

interface TransferCardProps {
  transfer: Transfer;
  isUpdating: boolean;
  onPress: () => void;
  onToggle: () => void;
}

export function TransferCard({ transfer, isUpdating, onPress, onToggle }: TransferCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { subscriberName, proofUrl, reversedAt, group } = transfer;
  const amount = formatRupiah(transfer.amount);
  const isVerified = isTransferVerified(transfer);
  const noProofIcon = <Icon name="image-off-outline" color="secondaryText" />;

  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.details}>
        <View aria-hidden style={styles.thumbnail}>
          {proofUrl ? (
            <PhotoImage uri={proofUrl} label="" contentFit="cover" fallback={noProofIcon} />
          ) : (
            noProofIcon
          )}
        </View>
        <Column grow>
          <Row wrap>
            <Text variant="subheading" style={reversedAt !== null && styles.reversed}>
              {amount}
            </Text>
            {group.length > 1 && (
              <Text variant="caption">{t('billing.invoiceCount', { count: group.length })}</Text>
            )}
            {reversedAt && <Badge tone="neutral" label={t('billing.payment.reversed')} />}
          </Row>
          <Text variant="label" numberOfLines={2}>
            {subscriberName}
          </Text>
          <Text variant="caption">
            {joinDetails(formatTimeOrDateTime(transfer.collectedAt), transfer.collectedByName)}
          </Text>
        </Column>
      </Touchable>
      {!reversedAt && (
        <Touchable
          role="checkbox"
          aria-checked={isVerified}
          aria-busy={isUpdating}
          aria-label={t('billingAdmin.transfers.checkLabel', { amount, name: subscriberName })}
          onPress={onToggle}
          style={styles.checkbox}
        >
          {isUpdating ? (
            <ActivityIndicator aria-hidden color={colors.link} />
          ) : (
            <Icon
              name={isVerified ? 'check-circle' : 'circle-outline'}
              size={30}
              color={isVerified ? 'link' : 'inputBorder'}
            />
          )}
        </Touchable>
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { flexDirection: 'row', padding: 0, gap: 0 },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: CARD_PADDING,
    paddingRight: spacing.xs,
  },
  thumbnail: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  reversed: { textDecorationLine: 'line-through' },
  checkbox: { width: 60, alignItems: 'center', justifyContent: 'center' },
}));
