import type { FeatureRoutes } from '@/shared/navigation/types';

export const billingAdminRoutes: FeatureRoutes = { screens: {} };
