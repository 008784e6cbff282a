import type { FeatureRoutes } from '@/shared/navigation/types';

export const dashboardRoutes: FeatureRoutes = { screens: {} };
