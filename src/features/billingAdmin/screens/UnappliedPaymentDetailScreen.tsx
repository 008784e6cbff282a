import { useTranslation } from 'react-i18next';

import { type UnappliedPaymentDetail, useGetUnappliedPaymentQuery } from '@/services/api';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import { formatPeriod } from '@/shared/format/dates';
import { joinDetails, preventLineBreaks } from '@/shared/format/text';
import type { StackScreenProps } from '@/shared/navigation/types';
import { Photo } from '@/shared/photos/Photo';
import { Banner } from '@/shared/ui/Banner';
import { Card } from '@/shared/ui/Card';
import { Column, Divider, Row } from '@/shared/ui/Layout';
import { QueryContent } from '@/shared/ui/QueryContent';
import { Screen } from '@/shared/ui/Screen';
import { Text } from '@/shared/ui/Text';

import { SettlementHistory } from '../components/SettlementHistory';
import { SettlementOptions } from '../components/SettlementOptions';
import { UnappliedPaymentSummary } from '../components/UnappliedPaymentSummary';

export function UnappliedPaymentDetailScreen(props: StackScreenProps<'UnappliedPaymentDetail'>) {
  const { t } = useTranslation();
  const isAdmin = useCurrentUser().role === 'admin';
  const query = useGetUnappliedPaymentQuery(props.route.params);
  return (
    <Screen title={t('billingAdmin.unapplied.detailTitle')}>
      <QueryContent query={query}>
        {payment => (
          <>
            <Card>
              <UnappliedPaymentSummary payment={payment} />
              <Divider />
              <RefusalDetails payment={payment} />
            </Card>
            {payment.remainingAmount > 0 &&
              (isAdmin ? (
                <SettlementOptions payment={payment} />
              ) : (
                <Banner
                  tone="info"
                  icon="information-outline"
                  message={t('billingAdmin.unapplied.collectorHint')}
                />
              ))}
            <SettlementHistory payment={payment} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function RefusalDetails({ payment }: { payment: UnappliedPaymentDetail }) {
  const { t } = useTranslation();
  const { period, subscriberNumber, proofUrl } = payment;
  return (
    <Row gap="md" align="flex-start">
      <Column grow gap="xs">
        {period && (
          <Text variant="caption">
            {t('billingAdmin.unapplied.intendedFor', {
              invoice: joinDetails(subscriberNumber, preventLineBreaks(formatPeriod(period))),
            })}
          </Text>
        )}
        <Text>
          {t(`billingAdmin.unapplied.refusals.${payment.refusalCode}`, {
            defaultValue: t('billingAdmin.unapplied.refusals.other'),
          })}
        </Text>
      </Column>
      {proofUrl && <Photo uri={proofUrl} label={t('billing.form.proof')} />}
    </Row>
  );
}
