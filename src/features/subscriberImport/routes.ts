import type { FeatureRoutes } from '@/shared/navigation/types';

import { SubscriberImportScreen } from './screens/SubscriberImportScreen';

export const subscriberImportRoutes: FeatureRoutes = {
  screens: { SubscriberImport: { component: SubscriberImportScreen, roles: ['admin'] } },
};
