import { ALL_ROLES, type FeatureRoutes } from '@/shared/navigation/types';

import { SubscriberActivityScreen } from './screens/SubscriberActivityScreen';
import { SubscriberDetailScreen } from './screens/SubscriberDetailScreen';
import { SubscriberFormScreen } from './screens/SubscriberFormScreen';
import { SubscriberListScreen, SubscribersTab } from './screens/SubscriberListScreen';

export const subscribersRoutes = {
  tabs: { Subscribers: SubscribersTab },
  screens: {
    SubscriberList: { component: SubscriberListScreen, roles: ['admin'] },
    SubscriberDetail: { component: SubscriberDetailScreen, roles: ALL_ROLES },
    SubscriberActivity: { component: SubscriberActivityScreen, roles: ['admin'] },
    SubscriberForm: { component: SubscriberFormScreen, roles: ['admin'] },
  },
} satisfies FeatureRoutes;
