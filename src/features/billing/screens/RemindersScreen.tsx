import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/services/session/useCurrentUser';
import { InvoiceRow } from '@/shared/billing/InvoiceRow';
import { isOutstanding } from '@/shared/billing/invoices';
import { ReminderBubble } from '@/shared/billing/ReminderBubble';
import type { StackScreenProps } from '@/shared/navigation/types';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Row } from '@/shared/ui/Layout';
import { ListGroup } from '@/shared/ui/ListRow';
import { QueryContent, QueryFallback } from '@/shared/ui/QueryContent';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Section } from '@/shared/ui/Section';

import { SubscriberCard } from '../components/SubscriberCard';
import { useBillingAccount } from '../hooks/useBillingAccount';
import { useInvoiceList } from '../hooks/useInvoiceList';
import { useReminder } from '../hooks/useReminder';

interface ReminderStepProps {
  subscriberId: string;
  onNext: () => void;
}

function ReminderStep({ subscriberId, onNext }: ReminderStepProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = useCurrentUser().role === 'admin';
  const query = useBillingAccount(subscriberId);
  const reminder = useReminder(query.data, onNext);
  const edit = { label: t('common.edit'), onPress: () => navigation.navigate('ReminderSettings') };

  return (
    <Screen
      title={t('billing.reminder.title')}
      footer={
        <Row gap="md" align="stretch">
          <Button grow variant="neutral" label={t('billing.reminder.skip')} onPress={onNext} />
          <Button
            grow
            icon="whatsapp"
            label={t('billing.reminder.next')}
            disabled={!reminder.message}
            isLoading={reminder.isRunning}
            onPress={reminder.send}
          />
        </Row>
      }
    >
      <QueryContent query={query}>
        {({ subscriber, invoices }) => (
          <>
            <SubscriberCard subscriber={subscriber} />
            <ListGroup>
              {invoices.filter(isOutstanding).map(invoice => (
                <InvoiceRow key={invoice.id} invoice={invoice} />
              ))}
            </ListGroup>
            <Section title={t('billing.reminder.message')} action={isAdmin ? edit : undefined}>
              {reminder.message ? (
                <Card>
                  <ReminderBubble message={reminder.message} />
                </Card>
              ) : null}
            </Section>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

export function RemindersScreen({ route, navigation }: StackScreenProps<'Reminders'>) {
  const { t } = useTranslation();
  const query = useInvoiceList({ ...route.params.filters, reminded: false });
  const [handledIds, setHandledIds] = useState<string[]>([]);
  const subscriberId = query.items?.find(
    invoice =>
      isOutstanding(invoice) &&
      invoice.remindedAt === null &&
      invoice.subscriberPhone !== '' &&
      !handledIds.includes(invoice.subscriberId),
  )?.subscriberId;

  const { hasNextPage, fetchNextPage, error } = query;
  useEffect(() => {
    if (!subscriberId && !error) fetchNextPage?.();
  }, [subscriberId, error, fetchNextPage]);

  if (subscriberId) {
    const handleNext = () => setHandledIds(ids => [...ids, subscriberId]);
    return <ReminderStep subscriberId={subscriberId} onNext={handleNext} />;
  }
  return (
    <Screen title={t('billing.reminder.title')}>
      <ScrollContent>
        {!query.items || hasNextPage ? (
          <QueryFallback query={query} />
        ) : (
          <EmptyState
            icon="check-all"
            tone="success"
            title={t('billing.reminder.doneTitle')}
            message={t('billing.reminder.doneMessage')}
          >
            <Button label={t('common.done')} onPress={navigation.goBack} />
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}
