import type { FeatureRoutes } from '@/shared/navigation/types';

import { PlanFormScreen } from './screens/PlanFormScreen';
import { PlanListScreen } from './screens/PlanListScreen';

export const plansRoutes: FeatureRoutes = {
  screens: {
    PlanList: { component: PlanListScreen, roles: ['admin'] },
    PlanForm: { component: PlanFormScreen, roles: ['admin'] },
  },
};
