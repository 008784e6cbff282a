import type { FeatureRoutes } from '@/shared/navigation/types';

export const billingRoutes: FeatureRoutes = { screens: {} };
