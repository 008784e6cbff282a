import { useTranslation } from 'react-i18next';

import type { SubscriberResponse } from '@/services/api';
import { formatDate, formatPeriod } from '@/shared/format/dates';
import { formatRupiah } from '@/shared/format/money';
import { formatPhone, joinDetails } from '@/shared/format/text';
import { Column } from '@/shared/ui/Layout';
import { DetailRow, ListGroup } from '@/shared/ui/ListRow';
import { Section } from '@/shared/ui/Section';
import { Text } from '@/shared/ui/Text';
import { spacing } from '@/theme';

interface DetailsSectionProps {
  subscriber: SubscriberResponse;
  showsBilling: boolean;
}

/** The fields that have a value and are not shown further up. */
export function DetailsSection({ subscriber, showsBilling }: DetailsSectionProps) {
  const { t } = useTranslation();
  const { planSpeedMbps: speed, customPrice, billingStartPeriod, isolationReason } = subscriber;
  const billingRows = [
    [
      'customPrice',
      customPrice !== null &&
        t('subscribers.detail.customPriceValue', {
          price: formatRupiah(customPrice),
          planPrice: formatRupiah(subscriber.planMonthlyPrice),
        }),
    ],
    ['collector', subscriber.collectorName],
    ['billingStartPeriod', billingStartPeriod && formatPeriod(billingStartPeriod)],
  ] as const;
  const rows = [
    ['phone', formatPhone(subscriber.phone)],
    ['area', subscriber.area],
    ['odp', subscriber.odp],
    ['plan', joinDetails(subscriber.planName, speed > 0 && t('plans.speedValue', { speed }))],
    ...(showsBilling ? billingRows : []),
    ['isolationReason', isolationReason && t(`subscribers.isolationReasons.${isolationReason}`)],
  ] as const;

  return (
    <Section title={t('subscribers.sections.details')}>
      <ListGroup>
        {rows.map(([field, value]) =>
          value ? (
            <DetailRow key={field} label={t(`subscribers.fields.${field}`)} value={value} />
          ) : null,
        )}
        <DetailRow label={t('subscribers.detail.added')} value={formatDate(subscriber.createdAt)} />
        {subscriber.notes !== '' && (
          <Column gap="xs" style={{ paddingVertical: spacing.md }}>
            <Text color="secondaryText">{t('subscribers.fields.notes')}</Text>
            <Text selectable>{subscriber.notes}</Text>
          </Column>
        )}
      </ListGroup>
    </Section>
  );
}
