import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/services/session/useCurrentUser';
import { TodayHero } from '@/shared/attendance/TodayHero';
import { formatRupiah } from '@/shared/format/money';
import { EMPTY_VALUE } from '@/shared/format/text';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { HeroTiles } from '@/shared/ui/Hero';
import { Icon } from '@/shared/ui/Icon';
import { Column, Row } from '@/shared/ui/Layout';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import type { CollectorToday } from '../hooks/useCollectorToday';

export function TodaySummary({ today }: { today: CollectorToday }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: collectorId } = useCurrentUser();
  const { summary, query, dueCount } = today;
  return (
    <TodayHero>
      <Touchable onPress={() => navigation.navigate('PaymentList')}>
        <Row gap="none">
          <Column grow>
            <Text variant="caption" color="heroSecondaryText">
              {t('billing.today.collected')}
            </Text>
          </Column>
          <Text variant="label" color="onPrimary">
            {t('billing.payment.listTitle')}
          </Text>
          <Icon name="chevron-right" size={20} color="onPrimary" />
        </Row>
        <Text variant="display" color="onPrimary" maxFontSizeMultiplier={1.3}>
          {summary ? formatRupiah(summary.collectedToday) : EMPTY_VALUE}
        </Text>
      </Touchable>
      <HeroTiles
        items={[
          {
            label: t('billing.today.cashBalance'),
            value: summary ? formatRupiah(summary.cashBalance) : EMPTY_VALUE,
            onPress: () => navigation.navigate('CashHistory', { collectorId }),
          },
          {
            label: t('billing.today.visitsLeft', { count: dueCount }),
            value: query.items ? dueCount : EMPTY_VALUE,
          },
        ]}
      />
    </TodayHero>
  );
}
