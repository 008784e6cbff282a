import type { FeatureRoutes } from '@/shared/navigation/types';

export const ticketsRoutes: FeatureRoutes = { screens: {} };
