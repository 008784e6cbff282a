import type { FeatureRoutes } from '@/shared/navigation/types';

export const trackingRoutes: FeatureRoutes = { screens: {} };
