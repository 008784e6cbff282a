import type { FeatureRoutes } from '@/shared/navigation/types';

export const ticketReportRoutes: FeatureRoutes = { screens: {} };
