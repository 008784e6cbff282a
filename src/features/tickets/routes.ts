import { ALL_ROLES, type FeatureRoutes } from '@/shared/navigation/types';

import { TasksScreen } from './screens/TasksScreen';
import { TechnicianTodayScreen } from './screens/TechnicianTodayScreen';
import { TicketDetailScreen } from './screens/TicketDetailScreen';
import { TicketEditScreen } from './screens/TicketEditScreen';
import { TicketFormScreen } from './screens/TicketFormScreen';
import { TicketListScreen } from './screens/TicketListScreen';
import { TicketsScreen } from './screens/TicketsScreen';

export const ticketsRoutes = {
  tabs: { Tasks: TasksScreen, TechnicianToday: TechnicianTodayScreen, Tickets: TicketsScreen },
  screens: {
    TicketDetail: { component: TicketDetailScreen, roles: ALL_ROLES },
    TicketEdit: { component: TicketEditScreen, roles: ['admin'] },
    TicketForm: { component: TicketFormScreen, roles: ALL_ROLES },
    TicketList: { component: TicketListScreen, roles: ALL_ROLES },
  },
} satisfies FeatureRoutes;
