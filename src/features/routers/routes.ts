import type { FeatureRoutes } from '@/shared/navigation/types';

export const routersRoutes: FeatureRoutes = { screens: {} };
