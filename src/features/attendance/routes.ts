import type { FeatureRoutes } from '@/shared/navigation/types';

export const attendanceRoutes: FeatureRoutes = { screens: {} };
