import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role, SubscriberResponse } from '@/services/api';
import { useCurrentUser } from '@/services/session/useCurrentUser';
import { SubscriberInvoices } from '@/shared/billing/SubscriberInvoices';
import { IsolationPolicyCard } from '@/shared/billingAdmin/IsolationPolicyCard';
import { SubscriberTickets } from '@/shared/tickets/SubscriberTickets';
import { Section } from '@/shared/ui/Section';
import { SegmentedControl } from '@/shared/ui/SegmentedControl';

import { ActivitySection } from './ActivitySection';

type Segment = 'invoices' | 'tickets' | 'activity';

const SEGMENTS_BY_ROLE: Record<Role, readonly [Segment, ...Segment[]]> = {
  admin: ['invoices', 'tickets', 'activity'],
  collector: ['invoices', 'tickets'],
  technician: ['tickets'],
};

/** Only the selected segment is mounted, so the others make no request. */
export function HistorySection({ subscriber }: { subscriber: SubscriberResponse }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const segments = SEGMENTS_BY_ROLE[role];
  const [segment, setSegment] = useState(segments[0]);
  const { id: subscriberId, status } = subscriber;

  const content = (
    <>
      {segment === 'invoices' && <SubscriberInvoices subscriberId={subscriberId} />}
      {segment === 'invoices' && role === 'admin' && status !== 'terminated' && (
        <IsolationPolicyCard subscriberId={subscriberId} />
      )}
      {segment === 'tickets' && <SubscriberTickets subscriberId={subscriberId} />}
      {segment === 'activity' && <ActivitySection subscriber={subscriber} />}
    </>
  );
  if (segments.length === 1)
    return <Section title={t(`subscribers.history.${segment}`)}>{content}</Section>;

  return (
    <>
      <SegmentedControl
        accessibilityLabel={t('subscribers.history.title')}
        options={segments.map(value => ({ value, label: t(`subscribers.history.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
      {content}
    </>
  );
}
