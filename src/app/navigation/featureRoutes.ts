import type { ComponentType } from 'react';

import { accountRoutes } from '@/features/account/routes';
import { attendanceRoutes } from '@/features/attendance/routes';
import { billingRoutes } from '@/features/billing/routes';
import { billingAdminRoutes } from '@/features/billingAdmin/routes';
import { dashboardRoutes } from '@/features/dashboard/routes';
import { notificationsRoutes } from '@/features/notifications/routes';
import { plansRoutes } from '@/features/plans/routes';
import { routersRoutes } from '@/features/routers/routes';
import { subscriberImportRoutes } from '@/features/subscriberImport/routes';
import { subscribersRoutes } from '@/features/subscribers/routes';
import { syncRoutes } from '@/features/sync/routes';
import { ticketReportRoutes } from '@/features/ticketReport/routes';
import { ticketsRoutes } from '@/features/tickets/routes';
import { trackingRoutes } from '@/features/tracking/routes';
import type { FeatureRoutes, TabRoutes } from '@/shared/navigation/types';

export const FEATURE_ROUTES: FeatureRoutes[] = [
  accountRoutes,
  attendanceRoutes,
  billingRoutes,
  billingAdminRoutes,
  dashboardRoutes,
  notificationsRoutes,
  plansRoutes,
  routersRoutes,
  subscriberImportRoutes,
  subscribersRoutes,
  syncRoutes,
  ticketReportRoutes,
  ticketsRoutes,
  trackingRoutes,
];

export const TAB_COMPONENTS: Record<keyof TabRoutes, ComponentType> = {
  ...accountRoutes.tabs,
  ...attendanceRoutes.tabs,
  ...billingRoutes.tabs,
  ...dashboardRoutes.tabs,
  ...subscribersRoutes.tabs,
  ...ticketsRoutes.tabs,
  ...trackingRoutes.tabs,
};
