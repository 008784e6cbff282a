import type { FeatureRoutes } from '@/shared/navigation/types';

export const notificationsRoutes: FeatureRoutes = { screens: {} };
