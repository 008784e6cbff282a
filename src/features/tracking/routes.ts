import { ALL_ROLES, type FeatureRoutes } from '@/shared/navigation/types';

import { StaffMapScreen } from './screens/StaffMapScreen';
import { StaffTrailScreen } from './screens/StaffTrailScreen';

export const trackingRoutes = {
  tabs: { StaffMap: StaffMapScreen },
  screens: { StaffTrail: { component: StaffTrailScreen, roles: ALL_ROLES } },
} satisfies FeatureRoutes;
