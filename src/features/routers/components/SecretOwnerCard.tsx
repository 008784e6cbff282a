import { useTranslation } from 'react-i18next';

import { type SubscriberResponse } from '@/services/api';
import { joinDetails } from '@/shared/format/text';
import { Card } from '@/shared/ui/Card';
import { Avatar } from '@/shared/ui/IconSquare';
import { Summary } from '@/shared/ui/ListRow';
import { Stats } from '@/shared/ui/Stats';

export function SecretOwnerCard({ subscriber }: { subscriber: SubscriberResponse }) {
  const { t } = useTranslation();
  const { name, routerName, pppUsername, planName, planSpeedMbps: speed } = subscriber;
  const speedStats =
    speed > 0
      ? [{ label: t('routers.secret.speed'), value: t('plans.speedValue', { speed }) }]
      : [];
  return (
    <Card>
      <Summary
        leading={<Avatar name={name} />}
        title={name}
        subtitle={joinDetails(routerName, pppUsername)}
      />
      <Stats items={[{ label: t('routers.import.plan'), value: planName }, ...speedStats]} />
    </Card>
  );
}
