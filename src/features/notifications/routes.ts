import { ALL_ROLES, type FeatureRoutes } from '@/shared/navigation/types';

import { NotificationsScreen } from './screens/NotificationsScreen';

export const notificationsRoutes: FeatureRoutes = {
  screens: { Notifications: { component: NotificationsScreen, roles: ALL_ROLES } },
};
