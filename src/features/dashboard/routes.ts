import type { FeatureRoutes } from '@/shared/navigation/types';

import { DashboardScreen } from './screens/DashboardScreen';

export const dashboardRoutes: FeatureRoutes = { tabs: { Dashboard: DashboardScreen }, screens: {} };
