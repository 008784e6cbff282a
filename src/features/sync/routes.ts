import { ALL_ROLES, type FeatureRoutes } from '@/shared/navigation/types';

import { SyncQueueScreen } from './screens/SyncQueueScreen';

export const syncRoutes: FeatureRoutes = {
  screens: { SyncQueue: { component: SyncQueueScreen, roles: ALL_ROLES } },
};
