import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/shared/navigation/useAppNavigation';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';

/** Replaces the detail of a ticket that the user may no longer read, as after a reassignment. */
export function TicketUnavailable() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('tickets.detail.loadingTitle')}>
      <ScrollContent>
        <EmptyState
          icon="account-switch-outline"
          title={t('tickets.unavailable.title')}
          message={t('tickets.unavailable.message')}
        >
          <Button
            variant="secondary"
            label={t('tickets.unavailable.action')}
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
