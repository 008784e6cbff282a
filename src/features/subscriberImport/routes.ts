import type { FeatureRoutes } from '@/shared/navigation/types';

export const subscriberImportRoutes: FeatureRoutes = { screens: {} };
