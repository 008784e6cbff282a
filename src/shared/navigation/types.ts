import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { Role } from '@/services/api';

import type { AccountRoutes } from './routes/account';
import type { AttendanceRoutes } from './routes/attendance';
import type { BillingRoutes } from './routes/billing';
import type { BillingAdminRoutes } from './routes/billingAdmin';
import type { PlanRoutes } from './routes/plans';
import type { RouterRoutes } from './routes/routers';
import type { SubscriberRoutes } from './routes/subscribers';
import type { TicketRoutes } from './routes/tickets';
import type { TrackingRoutes } from './routes/tracking';

export type TabRoutes = {
  Attendance: undefined;
  CollectorToday: undefined;
  Dashboard: undefined;
  Invoices: undefined;
  More: undefined;
  StaffMap: undefined;
  Subscribers: undefined;
  Tasks: { segment: 'active' | 'history' } | undefined;
  TechnicianToday: undefined;
  Tickets: undefined;
};

export type StackRoutes = AccountRoutes &
  AttendanceRoutes &
  BillingAdminRoutes &
  BillingRoutes &
  PlanRoutes &
  RouterRoutes &
  SubscriberRoutes &
  TicketRoutes &
  TrackingRoutes & {
    Tabs: NavigatorScreenParams<TabRoutes> | undefined;
    Notifications: undefined;
    SyncQueue: undefined;
  };

export type AppNavigation = NativeStackNavigationProp<StackRoutes>;
export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

/** What a feature's `routes.ts` exports. A screen exists only for the listed roles. */
export interface FeatureRoutes {
  tabs?: Partial<Record<keyof TabRoutes, ComponentType>>;
  screens: {
    [Name in keyof StackRoutes]?: {
      component: ComponentType<StackScreenProps<Name>>;
      roles: readonly Role[];
    };
  };
}

export const ALL_ROLES: readonly Role[] = ['admin', 'collector', 'technician'];
