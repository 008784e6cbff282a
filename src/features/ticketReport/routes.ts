import type { FeatureRoutes } from '@/shared/navigation/types';

import { TicketReportScreen } from './screens/TicketReportScreen';

export const ticketReportRoutes: FeatureRoutes = {
  screens: { TicketReport: { component: TicketReportScreen, roles: ['admin'] } },
};
