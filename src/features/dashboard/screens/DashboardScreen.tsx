import { QueryContent } from '@/shared/ui/QueryContent';
import { Screen } from '@/shared/ui/Screen';

import { AlertList } from '../components/AlertList';
import { DashboardHero } from '../components/DashboardHero';
import { SetupGuide } from '../components/SetupGuide';
import { TicketOverview } from '../components/TicketOverview';
import { isSetupComplete, useDashboard } from '../hooks/useDashboard';

export function DashboardScreen() {
  const query = useDashboard();
  return (
    <Screen>
      <QueryContent
        query={query}
        hero={<DashboardHero dashboard={query.data} isLoading={!query.data && !query.error} />}
      >
        {dashboard => (
          <>
            {!isSetupComplete(dashboard) && <SetupGuide progress={dashboard.setup} />}
            {dashboard.setup.subscribers && <TicketOverview counts={dashboard.ticketCounts} />}
            {(dashboard.setup.subscribers || dashboard.alerts.length > 0) && (
              <AlertList alerts={dashboard.alerts} period={dashboard.currentPeriod} />
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
