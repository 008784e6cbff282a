import type { FeatureRoutes } from '@/shared/navigation/types';

export const syncRoutes: FeatureRoutes = { screens: {} };
