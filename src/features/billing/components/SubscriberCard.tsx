import type { ReactNode } from 'react';

import type { BilledSubscriber } from '@/services/api';
import { formatPhone, joinDetails } from '@/shared/format/text';
import { SubscriberStatusBadge } from '@/shared/subscribers/SubscriberStatusBadge';
import { Card } from '@/shared/ui/Card';
import { Avatar } from '@/shared/ui/IconSquare';
import { Summary } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';

interface SubscriberCardProps {
  subscriber: BilledSubscriber;
  children?: ReactNode;
}

export function SubscriberCard({ subscriber, children }: SubscriberCardProps) {
  const contactDetails = joinDetails(formatPhone(subscriber.phone), subscriber.address);
  return (
    <Card>
      <Summary
        leading={<Avatar name={subscriber.name} />}
        title={subscriber.name}
        subtitle={subscriber.number}
        badge={<SubscriberStatusBadge status={subscriber.status} />}
      />
      {contactDetails !== '' && <Text variant="caption">{contactDetails}</Text>}
      {children}
    </Card>
  );
}
