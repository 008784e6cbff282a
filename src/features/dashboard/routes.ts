import type { FeatureRoutes } from '@/shared/navigation/types';

import { DashboardScreen } from './screens/DashboardScreen';

export const dashboardRoutes = {
  tabs: { Dashboard: DashboardScreen },
  screens: {},
} satisfies FeatureRoutes;
