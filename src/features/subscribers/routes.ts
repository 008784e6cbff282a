import type { FeatureRoutes } from '@/shared/navigation/types';

export const subscribersRoutes: FeatureRoutes = { screens: {} };
