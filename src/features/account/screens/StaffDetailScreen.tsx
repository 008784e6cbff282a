import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetUserQuery, type UserDetail } from '@/services/api';
import { ContactActions } from '@/shared/contact/ContactActions';
import { formatRelativeTime } from '@/shared/format/dates';
import { EMPTY_VALUE } from '@/shared/format/text';
import type { StackScreenProps } from '@/shared/navigation/types';
import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { IconButton } from '@/shared/ui/IconButton';
import { Divider } from '@/shared/ui/Layout';
import { ListGroup, ListRow } from '@/shared/ui/ListRow';
import { getQueryData, QueryContent } from '@/shared/ui/QueryContent';
import { Screen } from '@/shared/ui/Screen';
import { Section } from '@/shared/ui/Section';
import { Stats } from '@/shared/ui/Stats';

import { ProfileCard } from '../components/ProfileCard';
import { ResetPasswordSheet } from '../components/ResetPasswordSheet';
import { useAccountActions } from '../hooks/useAccountActions';

export function StaffDetailScreen({ route, navigation }: StackScreenProps<'StaffDetail'>) {
  const { t } = useTranslation();
  const query = useGetUserQuery(route.params, { refetchOnMountOrArgChange: true });
  return (
    <Screen
      title={t('account.staff.detailTitle')}
      actions={
        getQueryData(query) && (
          <IconButton
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('StaffForm', route.params)}
          />
        )
      }
    >
      <QueryContent query={query}>
        {user => (
          <>
            <ProfileCard user={user}>
              <ContactActions phone={user.phone} />
              <Divider />
              <Stats
                items={[
                  {
                    label: t('account.staff.lastSeenLabel'),
                    value: user.lastSeenAt ? formatRelativeTime(user.lastSeenAt) : EMPTY_VALUE,
                  },
                  { label: t('account.staff.sessions'), value: user.activeSessionCount },
                  {
                    label: t('account.gpsInterval'),
                    value: t('account.seconds', { count: user.gpsIntervalSec }),
                  },
                ]}
              />
            </ProfileCard>
            {user.role !== 'admin' && <WorkSection user={user} />}
            <AccessSection user={user} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function WorkSection({ user }: { user: UserDetail }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, displayName: title } = user;
  return (
    <Section title={t('account.menu.work')}>
      <ListGroup>
        {user.role === 'technician' && (
          <ListRow
            icon="ticket-confirmation-outline"
            tone="accent"
            title={t('common.tabs.Tickets')}
            subtitle={t('account.staff.work.tickets', { count: user.unfinishedTicketCount })}
            onPress={() =>
              navigation.navigate('TicketList', { title, filters: { assigneeId: id } })
            }
          />
        )}
        {user.role === 'collector' && (
          <ListRow
            icon="receipt-text-outline"
            title={t('common.tabs.Invoices')}
            subtitle={t('account.staff.work.invoices', { count: user.outstandingInvoiceCount })}
            onPress={() =>
              navigation.navigate('InvoiceList', {
                title,
                filters: { collectorId: id, status: 'outstanding' },
              })
            }
          />
        )}
        <ListRow
          icon="clock-check-outline"
          tone="success"
          title={t('common.tabs.Attendance')}
          subtitle={t('account.staff.attendanceHint')}
          onPress={() => navigation.navigate('StaffAttendance', { userId: id })}
        />
      </ListGroup>
    </Section>
  );
}

function AccessSection({ user }: { user: UserDetail }) {
  const { t } = useTranslation();
  const actions = useAccountActions(user);
  const [isResetOpen, setIsResetOpen] = useState(false);
  return (
    <Section title={t('account.staff.access')}>
      <ListGroup>
        <ListRow
          icon="lock-reset"
          title={t('account.staff.resetPassword')}
          subtitle={t('account.staff.resetHint')}
          onPress={() => setIsResetOpen(true)}
        />
        {user.active && (
          <ListRow
            icon="cellphone-remove"
            tone="warning"
            title={t('account.staff.revoke')}
            subtitle={t('account.staff.revokeHint')}
            onPress={actions.confirmRevocation}
          />
        )}
        <ListRow
          icon={user.active ? 'account-off-outline' : 'account-check-outline'}
          tone={user.active ? 'danger' : 'success'}
          title={t(user.active ? 'account.staff.deactivate' : 'account.staff.reactivate')}
          subtitle={t(
            user.active ? 'account.staff.deactivateHint' : 'account.staff.reactivateHint',
          )}
          onPress={user.active ? actions.confirmDeactivation : actions.confirmReactivation}
        />
      </ListGroup>
      {isResetOpen && <ResetPasswordSheet user={user} onClose={() => setIsResetOpen(false)} />}
    </Section>
  );
}
